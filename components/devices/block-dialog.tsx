import { ConfirmDialog } from '@/components/ui/confirm-dialog';

import { describeBlocking, identifyDevice } from './device-text';
import { useDevice } from './use-device';
import { useDeviceBlocking } from './use-device-blocking';

type BlockDialogProps = {
  visible: boolean;
  mac: string;
  onClose: () => void;
};

export function BlockDialog({ visible, mac, onClose }: BlockDialogProps) {
  const device = useDevice(mac);
  const setDeviceBlocked = useDeviceBlocking();

  function blockDevice() {
    onClose();
    void setDeviceBlocked(mac, true);
  }

  return (
    <ConfirmDialog
      visible={visible}
      title={`Block ${identifyDevice(mac, device)}?`}
      message={describeBlocking(mac)}
      confirmLabel="Block"
      destructive
      onConfirm={blockDevice}
      onCancel={onClose}
    />
  );
}
