import { useState } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';

import { SetupForm } from './setup-form';

type SetupSheetProps = {
  visible: boolean;
  onClose: () => void;
};

export function SetupSheet({ visible, onClose }: SetupSheetProps) {
  const [isDirty, setIsDirty] = useState(false);
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);

  function closeSheet() {
    setIsDirty(false);
    setIsDiscardVisible(false);
    onClose();
  }

  function requestClose() {
    if (isDirty) setIsDiscardVisible(true);
    else closeSheet();
  }

  return (
    <BottomSheet visible={visible} title="Hotspot setup" onDismiss={requestClose}>
      <SetupForm onDirtyChange={setIsDirty} onSaved={closeSheet} />
      {/* Inside the sheet, so that its portal mounts later and is drawn on top. */}
      <ConfirmDialog
        visible={isDiscardVisible}
        title="Discard your changes?"
        message="The name and password in this form haven’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        destructive
        onConfirm={closeSheet}
        onCancel={() => setIsDiscardVisible(false)}
      />
    </BottomSheet>
  );
}
