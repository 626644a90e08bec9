import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import type { Schedule, ScheduleDraft } from '@/domain/schedule';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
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
  const { setIsDirty, close, requestClose, dialogProps } = useDiscardGuard(onClose);

  function deleteSchedule() {
    close();
    if (schedule) onDelete(schedule);
  }

  return (
    <BottomSheet
      visible={visible}
      title={schedule ? 'Edit schedule' : 'New schedule'}
      onDismiss={requestClose}
    >
      <ScheduleForm
        key={id}
        id={id}
        initialDraft={initialDraft}
        now={now}
        onDirtyChange={setIsDirty}
        onSaved={close}
        onDelete={schedule ? deleteSchedule : undefined}
      />
      <ConfirmDialog
        {...dialogProps}
        title="Discard your changes?"
        message="This schedule hasn’t been saved."
      />
    </BottomSheet>
  );
}
