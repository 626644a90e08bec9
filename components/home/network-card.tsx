import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { BAND_LABELS } from '@/components/setup/setup-text';
import { SetupSheet } from '@/components/setup/setup-sheet';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { SECURITY_LABELS } from '@/controllers/text/labels';
import type { NetworkConfig } from '@/domain/hotspot-config';
import { useCapabilities, useRecord } from '@/hooks/use-stores';

type NetworkDescription = { icon: IconName; title: string; subtitle: string };

function describeNetwork(config: NetworkConfig | null, canConfigure: boolean): NetworkDescription {
  if (config === null) {
    return canConfigure
      ? {
          icon: 'key-outline',
          title: 'Your network',
          subtitle: 'Named on first start, or set it up now',
        }
      : { icon: 'key-outline', title: 'Confirm your network', subtitle: 'Needed for the QR code' };
  }
  // Without `canConfigure`, the band in use is unknown.
  const bandText = canConfigure && config.band !== 'auto' ? ` · ${BAND_LABELS[config.band]}` : '';
  const isOpen = config.security === 'open';
  return {
    icon: isOpen ? 'lock-open-outline' : 'lock-closed-outline',
    title: config.ssid,
    subtitle: `${SECURITY_LABELS[config.security]}${isOpen ? ', no password' : ''}${bandText}`,
  };
}

export function NetworkCard() {
  const navigation = useNavigation();
  const config = useRecord('config');
  const { canConfigureHotspot } = useCapabilities();
  const [isSetupVisible, setIsSetupVisible] = useState(false);

  return (
    <>
      <Card>
        <ListRow
          {...describeNetwork(config, canConfigureHotspot)}
          accessibilityHint="Opens hotspot setup"
          onPress={() => setIsSetupVisible(true)}
          accessory={
            <IconButton
              icon="qr-code-outline"
              label="Show QR code"
              variant="primary"
              onPress={() => navigation.navigate('ShareWifi')}
            />
          }
        />
      </Card>
      <SetupSheet visible={isSetupVisible} onClose={() => setIsSetupVisible(false)} />
    </>
  );
}
