import { ControlModeNote } from '@/components/control-mode/control-mode-note';
import { PermissionCard } from '@/components/permissions/permission-card';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import type { Permissions } from '@/domain/permissions';
import type { Settings } from '@/domain/settings';
import { usePairedDevices, type PairedDevices } from '@/hooks/use-paired-devices';
import { useRuntime } from '@/hooks/use-runtime';
import { useCapabilities, useRecord, useStores } from '@/hooks/use-stores';
import { formatCount } from '@/utils/format';

import { PairedDevicesNotice } from './paired-devices-notice';
import { includesDevice, TriggerDeviceList } from './trigger-device-list';

const TITLE = 'On with a Bluetooth device';

function describeTrigger(settings: Settings, pairedDevices: PairedDevices, permissions: Permissions): string {
  if (!settings.isBluetoothTriggerEnabled) return 'Such as your car';
  if (pairedDevices.status === 'permissionDenied') return 'Needs Bluetooth access';
  if (pairedDevices.status === 'bluetoothOff') return 'Paused while Bluetooth is off';
  if (pairedDevices.status !== 'available') return 'Such as your car';
  const chosenCount = pairedDevices.devices.filter((device) =>
    includesDevice(settings.bluetoothTriggerDevices, device),
  ).length;
  if (chosenCount === 0) return 'Choose a paired device';
  if (permissions.batteryExemption === 'denied') return 'Needs unrestricted battery use';
  return `${formatCount(chosenCount, 'device')} chosen`;
}

export function BluetoothTriggerSection() {
  const { commands } = useRuntime();
  const { canToggleHotspot } = useCapabilities();
  const settings = useRecord('settings');
  const permissions = useStores((stores) => stores.system.getState().permissions);
  const { pairedDevices, reload } = usePairedDevices();
  const isEnabled = settings.isBluetoothTriggerEnabled;

  async function setEnabled(isBluetoothTriggerEnabled: boolean) {
    await commands.updateSettings({ isBluetoothTriggerEnabled });
    if (isBluetoothTriggerEnabled && permissions.bluetooth === 'denied')
      await commands.requestPermission('bluetooth');
  }

  return (
    <>
      {!canToggleHotspot && (
        <ControlModeNote message="Spotkeeper can only alert you here. You turn the hotspot on and off." />
      )}
      <Card>
        <ListRow
          icon="bluetooth-outline"
          title={TITLE}
          subtitle={describeTrigger(settings, pairedDevices, permissions)}
          accessory={<Switch label={TITLE} value={isEnabled} onValueChange={setEnabled} />}
        />
        {isEnabled && <TriggerDeviceList pairedDevices={pairedDevices} />}
        <Text variant="caption" tone="muted">
          {canToggleHotspot
            ? 'Turns the hotspot on when a chosen device connects, and off a minute after it disconnects. A hotspot that you turned on yourself stays on.'
            : 'Sends you a notification when a chosen device connects. Tap it to open Android’s hotspot settings.'}
        </Text>
      </Card>
      {isEnabled && <PairedDevicesNotice pairedDevices={pairedDevices} onRetry={reload} />}
      {isEnabled && <PermissionCard name="batteryExemption" />}
    </>
  );
}
