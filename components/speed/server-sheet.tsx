import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useDiscardGuard } from '@/hooks/use-discard-guard';

import { ServerForm } from './server-form';

type ServerSheetProps = {
  visible: boolean;
  onClose: () => void;
  /** Runs after a new address is saved. With it, the form offers to start a test. */
  onStartTest?: () => void;
};

export function ServerSheet({ visible, onClose, onStartTest }: ServerSheetProps) {
  const { setIsDirty, close, requestClose, dialogProps } = useDiscardGuard(onClose);

  function handleSaved() {
    close();
    onStartTest?.();
  }

  return (
    <BottomSheet visible={visible} title="Speed test server" onDismiss={requestClose}>
      <ServerForm
        saveLabel={onStartTest ? 'Save and start' : 'Save'}
        onDirtyChange={setIsDirty}
        onSaved={handleSaved}
        onRemoved={close}
      />
      <ConfirmDialog
        {...dialogProps}
        title="Discard this address?"
        message="What you typed hasn’t been saved."
      />
    </BottomSheet>
  );
}
