import { useState } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import type { Schedule, ScheduleDraft } from '@/domain/schedule';
import { useNow } from '@/hooks/use-now';

import { ScheduleForm } from './schedule-form';

const UPDATE_INTERVAL_MS = 5000;

export type EditorTarget = {
  id: string;
  initialDraft: ScheduleDraft;
  /** Null for a new schedule. */
  schedule: Schedule | null;
};

type ScheduleSheetProps = {
  visible: boolean;
  target: EditorTarget;
  onClose: () => void;
  onDelete: (schedule: Schedule) => void;
};

export function ScheduleSheet({ visible, target, onClose, onDelete }: ScheduleSheetProps) {
  const { id, initialDraft, schedule } = target;
  const now = useNow(UPDATE_INTERVAL_MS).time;
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function closeSheet() {
    setIsDirty(false);
    setIsConfirmingDiscard(false);
    onClose();
  }

  function deleteSchedule() {
    closeSheet();
    if (schedule) onDelete(schedule);
  }

  return (
    <>
      <BottomSheet
        visible={visible}
        title={schedule ? 'Edit schedule' : 'New schedule'}
        onDismiss={isDirty ? () => setIsConfirmingDiscard(true) : closeSheet}
      >
        <ScheduleForm
          key={id}
          id={id}
          initialDraft={initialDraft}
          now={now}
          onDirtyChange={setIsDirty}
          onSaved={closeSheet}
          onDelete={schedule ? deleteSchedule : undefined}
        />
      </BottomSheet>
      <ConfirmDialog
        visible={isConfirmingDiscard}
        title="Discard changes?"
        message="This schedule has changes that aren’t saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        destructive
        onConfirm={closeSheet}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
