import { View } from 'react-native';

import { CheckboxRow } from '@/components/ui/checkbox-row';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import type { BluetoothDevice } from '@/domain/system';
import type { PairedDevices } from '@/hooks/use-paired-devices';
import { useRuntime } from '@/hooks/use-runtime';
import { useStores } from '@/hooks/use-stores';

const UNPAIRED_NOTE = 'No longer paired. Pair it again or untick it.';

export function includesDevice(devices: BluetoothDevice[], { address }: BluetoothDevice): boolean {
  return devices.some((device) => device.address === address);
}

type TriggerDeviceListProps = { pairedDevices: PairedDevices };

/** The paired devices, then the chosen ones that Android does not list. */
export function TriggerDeviceList({ pairedDevices }: TriggerDeviceListProps) {
  const { commands } = useRuntime();
  const chosenDevices = useStores((stores) => stores.settings.getValue().bluetoothTriggerDevices);
  const isListAvailable = pairedDevices.status === 'available';
  const listedDevices = isListAvailable ? pairedDevices.devices : [];
  const unlistedDevices = chosenDevices.filter((device) => !includesDevice(listedDevices, device));
  const devices = [...listedDevices, ...unlistedDevices];

  function toggleDevice(device: BluetoothDevice) {
    const bluetoothTriggerDevices = includesDevice(chosenDevices, device)
      ? chosenDevices.filter(({ address }) => address !== device.address)
      : [...chosenDevices, device];
    void commands.updateSettings({ bluetoothTriggerDevices });
  }

  if (pairedDevices.status === 'loading') {
    return (
      <View accessible aria-busy className="min-h-touch flex-row items-center gap-3 px-3">
        <Spinner />
        <Text tone="muted">Looking for paired devices</Text>
      </View>
    );
  }
  if (devices.length === 0) return null;

  return (
    <View className="border-y border-border px-2.5 py-1">
      {devices.map((device) => (
        <CheckboxRow
          key={device.address}
          title={device.name}
          checked={includesDevice(chosenDevices, device)}
          subtitle={isListAvailable && includesDevice(unlistedDevices, device) ? UNPAIRED_NOTE : undefined}
          subtitleTone="warning"
          onChange={() => toggleDevice(device)}
        />
      ))}
    </View>
  );
}
