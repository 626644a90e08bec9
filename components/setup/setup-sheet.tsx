import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useDiscardGuard } from '@/hooks/use-discard-guard';

import { SetupForm } from './setup-form';

type SetupSheetProps = {
  visible: boolean;
  onClose: () => void;
};

export function SetupSheet({ visible, onClose }: SetupSheetProps) {
  const { setIsDirty, close, requestClose, dialogProps } = useDiscardGuard(onClose);

  return (
    <BottomSheet visible={visible} title="Hotspot setup" onDismiss={requestClose}>
      <SetupForm onDirtyChange={setIsDirty} onSaved={close} />
      <ConfirmDialog
        {...dialogProps}
        title="Discard your changes?"
        message="The name and password in this form haven’t been saved."
      />
    </BottomSheet>
  );
}
