import { useState } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';

import { ServerForm } from './server-form';

type ServerSheetProps = {
  visible: boolean;
  onClose: () => void;
  /** Runs after a new address is saved. With it, the form offers to start a test. */
  onStartTest?: () => void;
};

export function ServerSheet({ visible, onClose, onStartTest }: ServerSheetProps) {
  const [hasChanges, setHasChanges] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function closeSheet() {
    setHasChanges(false);
    setIsConfirmingDiscard(false);
    onClose();
  }

  function handleSaved() {
    closeSheet();
    onStartTest?.();
  }

  return (
    <>
      <BottomSheet
        visible={visible}
        title="Speed test server"
        onDismiss={hasChanges ? () => setIsConfirmingDiscard(true) : closeSheet}
      >
        <ServerForm
          saveLabel={onStartTest ? 'Save and start' : 'Save'}
          onEdit={setHasChanges}
          onSaved={handleSaved}
          onRemoved={closeSheet}
        />
      </BottomSheet>
      <ConfirmDialog
        visible={isConfirmingDiscard}
        title="Discard this address?"
        message="What you typed hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        destructive
        onConfirm={closeSheet}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
