import { usePermission } from '@/components/permissions/use-permission';
import type { ButtonAction } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { useRuntime } from '@/hooks/use-runtime';

import type { TetherAction } from './tether-view';
import { useEnableBluetoothAction } from './use-enable-bluetooth-action';

export function useTetherActions(): Record<TetherAction, ButtonAction> {
  const { services } = useRuntime();
  const enableBluetooth = useEnableBluetoothAction();
  const bluetoothPermission = usePermission('bluetooth');

  function openSettings() {
    services.hotspot.openTetherSettings().catch(() => {
      showToast('Couldn’t open the page. Look for “Tethering” in your phone’s settings.', {
        severity: 'error',
      });
    });
  }

  return {
    openSettings: { label: 'Open hotspot settings', icon: 'open-outline', onPress: openSettings },
    enableBluetooth,
    allowBluetooth: { label: 'Allow Bluetooth', onPress: bluetoothPermission.requestPermission },
  };
}
