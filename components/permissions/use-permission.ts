import { showToast } from '@/components/ui/toast';
import type { PermissionName, PermissionStatus } from '@/domain/permissions';
import { useRuntime } from '@/hooks/use-runtime';
import { useStores } from '@/hooks/use-stores';

import { getPermissionText, type PermissionText } from './permission-text';

type Permission = PermissionText & {
  status: PermissionStatus;
  /** Resolves when Android's prompt is answered, or when its settings page has opened. */
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
};

function showSettingsError(): void {
  showToast('That page couldn’t be opened. In your phone’s settings, go to Apps, then Spotkeeper.', {
    severity: 'error',
  });
}

export function usePermission(name: PermissionName): Permission {
  const { commands, services } = useRuntime();
  const status = useStores((stores) => stores.system.getState().permissions[name]);
  const isLocation = useStores((stores) => stores.system.getState().permissions.isNearbyDevicesLocation);

  return {
    ...getPermissionText(name, isLocation),
    status,
    requestPermission: () => commands.requestPermission(name).catch(showSettingsError),
    openSettings: () => services.permissions.openPermissionSettings(name).catch(showSettingsError),
  };
}
