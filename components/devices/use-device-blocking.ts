import { showToast } from '@/components/ui/toast';
import { SYSTEM_ERROR_MESSAGES } from '@/controllers/text/labels';
import { useRuntime } from '@/hooks/use-runtime';

/** Returns a function that blocks or unblocks a device, and shows a refusal as a toast. */
export function useDeviceBlocking(): (mac: string, isBlocked: boolean) => Promise<void> {
  const { commands } = useRuntime();

  return async function setDeviceBlocked(mac, isBlocked) {
    const errorCode = await commands.setDeviceBlocked(mac, isBlocked);
    if (!errorCode) return;
    // The shared message for invalidConfig advises another band, which does not apply here.
    const reason = SYSTEM_ERROR_MESSAGES[errorCode === 'invalidConfig' ? 'internalError' : errorCode];
    showToast(`Couldn’t ${isBlocked ? 'block' : 'unblock'} the device. ${reason}`, { severity: 'error' });
  };
}
