import type { ButtonAction } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { useRuntime } from '@/hooks/use-runtime';

export function useEnableBluetoothAction(): ButtonAction {
  const { hotspot } = useRuntime().services;

  function enableBluetooth(): void {
    hotspot.requestBluetoothEnable().catch(() => {
      showToast('Bluetooth couldn’t be turned on. Turn it on in Quick Settings.', { severity: 'error' });
    });
  }

  return { label: 'Turn on Bluetooth', onPress: enableBluetooth };
}
