import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';

type UnsavedChangesGuardProps = { hasUnsavedChanges: boolean };

/** Asks before the back button or gesture removes the screen. */
export function UnsavedChangesGuard({ hasUnsavedChanges }: UnsavedChangesGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      visible={blockedAction !== null}
      title="Discard your changes?"
      message="Your limits will stay as they were."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
