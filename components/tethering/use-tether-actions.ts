import type { ButtonAction } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { useRuntime } from '@/hooks/use-runtime';

import type { TetherAction } from './tether-view';

export function useTetherActions(): Record<TetherAction, ButtonAction> {
  const { commands, services } = useRuntime();

  function openSettings() {
    services.hotspot.openTetherSettings().catch(() => {
      showToast('Couldn’t open the page. Look for “Tethering” in your phone’s settings.', {
        severity: 'error',
      });
    });
  }

  function enableBluetooth() {
    services.hotspot.requestBluetoothEnable().catch(() => {
      showToast('Couldn’t turn on Bluetooth. Turn it on in your phone’s settings.', { severity: 'error' });
    });
  }

  return {
    openSettings: { label: 'Open system settings', icon: 'open-outline', onPress: openSettings },
    enableBluetooth: { label: 'Turn on Bluetooth', onPress: enableBluetooth },
    allowBluetooth: { label: 'Allow Bluetooth', onPress: () => void commands.requestPermission('bluetooth') },
  };
}
