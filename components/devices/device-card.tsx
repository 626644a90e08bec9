import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { joinClassNames } from '@/components/ui/class-names';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { formatDayAndTime } from '@/utils/format';

import { formatMac, getDeviceIcon, identifyDevice } from './device-text';
import { useDevice } from './use-device';

type DeviceCardProps = {
  mac: string;
  ip: string | null;
  today: Date;
  uses24HourClock: boolean;
  onRename: (mac: string) => void;
  /** Omitted where the phone cannot block devices. */
  onBlock?: (mac: string) => void;
};

export function DeviceCard({ mac, ip, today, uses24HourClock, onRename, onBlock }: DeviceCardProps) {
  const device = useDevice(mac);

  return (
    <View>
      <Pressable
        role="button"
        accessibilityHint="Renames this device"
        onPress={() => onRename(mac)}
        className="active:opacity-70"
      >
        <Card>
          <View className={joinClassNames('flex-row items-start gap-3', onBlock && 'pr-10')}>
            <IconTile icon={getDeviceIcon(device)} />
            <View className="min-h-11 flex-1 justify-center">
              <Text variant="label">{device?.customName ?? 'Unnamed'}</Text>
              {device?.hostname ? (
                <Text variant="caption" tone="muted" numberOfLines={1}>
                  {device.hostname}
                </Text>
              ) : null}
              {device && (
                <Text variant="caption" tone="muted">
                  First seen {formatDayAndTime(new Date(device.firstSeen), today, uses24HourClock)}
                </Text>
              )}
            </View>
            <View className="h-11 justify-center">
              <Icon name="create-outline" size={20} tone="muted" />
            </View>
          </View>
          <Divider />
          <View className="flex-row flex-wrap gap-x-3 gap-y-2">
            <AddressField label="IP address" address={ip} />
            <AddressField label="MAC address" address={formatMac(mac)} />
          </View>
        </Card>
      </Pressable>
      {onBlock && (
        <IconButton
          icon="ban-outline"
          size={20}
          label={`Block ${identifyDevice(mac, device)}`}
          onPress={() => onBlock(mac)}
          className="absolute right-0.5 top-2.5"
        />
      )}
    </View>
  );
}

type AddressFieldProps = {
  label: string;
  /** Null until the phone has assigned it. */
  address: string | null;
};

function AddressField({ label, address }: AddressFieldProps) {
  return (
    <View className="min-w-[40%]">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text tone={address === null ? 'muted' : 'default'}>{address ?? 'Pending'}</Text>
    </View>
  );
}
