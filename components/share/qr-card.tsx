import type { Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Text } from '@/components/ui/text';
import type { NetworkConfig } from '@/domain/hotspot-config';
import { buildWifiQrPayload } from '@/domain/wifi-qr';
import { useThemeColors } from '@/hooks/use-theme';

const SCREEN_PADDING = 16;
const MAX_WINDOW_HEIGHT_FRACTION = 0.45;
/** Keeps a generated network name from breaking inside a word. */
const MAX_NAME_FONT_SCALE = 1.25;
/** Four modules of the smallest code, which has 21, and so at least four of any other. */
const QUIET_ZONE_FRACTION = 4 / 21;

type QrCardProps = {
  config: NetworkConfig;
  /** The view to share as an image. It has square corners, because some apps show transparent pixels as black. */
  imageRef: Ref<View>;
};

export function QrCard({ config, imageRef }: QrCardProps) {
  const colors = useThemeColors();
  const { width, height } = useWindowDimensions();
  const size = Math.floor(Math.min(width - 2 * SCREEN_PADDING, height * MAX_WINDOW_HEIGHT_FRACTION));

  return (
    <View className="overflow-hidden rounded-sheet">
      <View ref={imageRef} collapsable={false} className="items-center bg-qr-background pb-6">
        <View accessible role="img" aria-label={`QR code to join ${config.ssid}`}>
          <QRCode
            value={buildWifiQrPayload(config)}
            size={size}
            quietZone={size * QUIET_ZONE_FRACTION}
            color={colors.qrForeground}
            backgroundColor={colors.qrBackground}
          />
        </View>
        <Text
          variant="headline"
          tone="qrForeground"
          maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
          className="max-w-full px-4 text-center"
        >
          {config.ssid}
        </Text>
        <Text tone="qrCaption" className="px-4 text-center">
          Point a camera here to join
        </Text>
      </View>
    </View>
  );
}
