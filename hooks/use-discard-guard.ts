import { useState } from 'react';

type DiscardGuard = {
  setIsDirty: (isDirty: boolean) => void;
  /** Closes without asking: after a save, or for an explicit Cancel. */
  close: () => void;
  /** For the back gesture and the backdrop. Asks first while the form is dirty. */
  requestClose: () => void;
  /**
   * Props for a ConfirmDialog, which also needs a title and a message. Render it inside the sheet: Paper can draw
   * a sibling portal behind the sheet.
   */
  dialogProps: {
    visible: boolean;
    confirmLabel: string;
    cancelLabel: string;
    destructive: boolean;
    onConfirm: () => void;
    onCancel: () => void;
  };
};

/** Keeps the form in a sheet or dialog from losing changes to an accidental dismissal. */
export function useDiscardGuard(onClose: () => void): DiscardGuard {
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  function close() {
    setIsDirty(false);
    setIsConfirming(false);
    onClose();
  }

  return {
    setIsDirty,
    close,
    requestClose: isDirty ? () => setIsConfirming(true) : close,
    dialogProps: {
      visible: isConfirming,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
      onConfirm: close,
      onCancel: () => setIsConfirming(false),
    },
  };
}
