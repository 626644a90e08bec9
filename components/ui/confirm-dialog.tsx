import { Button } from './button';
import { Dialog, DialogActions } from './dialog';
import { Text } from './text';

type ConfirmDialogProps = {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  return (
    <Dialog visible={visible} title={title} onDismiss={onCancel}>
      <Text tone="muted">{message}</Text>
      <DialogActions>
        <Button label={cancelLabel} variant="outline" onPress={onCancel} className="grow" />
        <Button
          label={confirmLabel}
          variant={destructive ? 'danger' : 'primary'}
          onPress={onConfirm}
          className="grow"
        />
      </DialogActions>
    </Dialog>
  );
}
