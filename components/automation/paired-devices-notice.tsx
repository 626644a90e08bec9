import { PermissionCard } from '@/components/permissions/permission-card';
import { useEnableBluetoothAction } from '@/components/tethering/use-enable-bluetooth-action';
import { NoticeCard } from '@/components/ui/notice-card';
import type { PairedDevices } from '@/hooks/use-paired-devices';

type PairedDevicesNoticeProps = { pairedDevices: PairedDevices; onRetry: () => void };

/** Says why there is no device to choose. Renders nothing when there is one. */
export function PairedDevicesNotice({ pairedDevices, onRetry }: PairedDevicesNoticeProps) {
  const enableBluetoothAction = useEnableBluetoothAction();

  switch (pairedDevices.status) {
    case 'loading':
      return null;
    case 'permissionDenied':
      return <PermissionCard name="bluetooth" />;
    case 'bluetoothOff':
      return (
        <NoticeCard
          severity="warning"
          title="Bluetooth is off"
          message="Turn it on to choose a device and to let it connect."
          action={enableBluetoothAction}
        />
      );
    case 'failed':
      return (
        <NoticeCard
          severity="error"
          title="Paired devices couldn’t be listed"
          secondaryAction={{ label: 'Try again', onPress: onRetry }}
        />
      );
    case 'available':
      return pairedDevices.devices.length > 0 ? null : (
        <NoticeCard
          title="No paired devices"
          message="Pair your car or another device in Android’s Bluetooth settings, then come back here."
        />
      );
  }
}
