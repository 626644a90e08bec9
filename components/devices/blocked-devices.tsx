import { Fragment } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { joinClassNames } from '@/components/ui/class-names';
import { Divider } from '@/components/ui/divider';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { useHasLargeText } from '@/hooks/use-scaled-window-width';
import { useStores } from '@/hooks/use-stores';

import { formatMac, identifyDevice, RANDOMIZED_ADDRESS_NOTE } from './device-text';
import { useDevice } from './use-device';
import { useDeviceBlocking } from './use-device-blocking';

export function BlockedDevices() {
  const blockedMacs = useStores((stores) => stores.clients.getState().blockedMacs);
  if (blockedMacs.length === 0) return null;

  return (
    <>
      <SectionHeading title="Blocked" />
      <Card className="gap-2.5">
        {blockedMacs.map((mac, index) => (
          <Fragment key={mac}>
            {index > 0 && <Divider />}
            <BlockedDeviceRow mac={mac} />
          </Fragment>
        ))}
      </Card>
      <Text variant="caption" tone="muted" className="px-1">
        {RANDOMIZED_ADDRESS_NOTE}
      </Text>
    </>
  );
}

type BlockedDeviceRowProps = {
  mac: string;
};

function BlockedDeviceRow({ mac }: BlockedDeviceRowProps) {
  const device = useDevice(mac);
  const setDeviceBlocked = useDeviceBlocking();
  const hasLargeText = useHasLargeText();

  return (
    <View className={joinClassNames('gap-3', !hasLargeText && 'flex-row items-center')}>
      <View accessible className={joinClassNames(!hasLargeText && 'flex-1')}>
        <Text variant="label" numberOfLines={2}>
          {device?.customName ?? device?.hostname ?? 'Unnamed'}
        </Text>
        <Text variant="caption" tone="muted">
          {formatMac(mac)}
        </Text>
      </View>
      <Button
        label="Unblock"
        accessibilityLabel={`Unblock ${identifyDevice(mac, device)}`}
        variant="outline"
        compact
        onPress={() => void setDeviceBlocked(mac, false)}
      />
    </View>
  );
}
