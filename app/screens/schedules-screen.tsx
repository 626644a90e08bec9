import { useState } from 'react';

import { NoSchedules } from '@/components/schedules/no-schedules';
import { createDefaultDraft } from '@/components/schedules/schedule-fields';
import { ScheduleList } from '@/components/schedules/schedule-list';
import { ScheduleNotices } from '@/components/schedules/schedule-notices';
import { ScheduleSheet, type EditorTarget } from '@/components/schedules/schedule-sheet';
import { SCHEDULE_ERROR_MESSAGES } from '@/components/schedules/schedule-text';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import { MAX_SCHEDULE_COUNT, type Schedule } from '@/domain/schedule';
import { useRuntime } from '@/hooks/use-runtime';
import { useRecord } from '@/hooks/use-stores';

function showTooManyToast() {
  showToast(SCHEDULE_ERROR_MESSAGES.tooMany, { severity: 'warning' });
}

export function SchedulesScreen() {
  const { commands, services } = useRuntime();
  const schedules = useRecord('schedules');
  // The target outlives `isEditorOpen`, so that the sheet keeps its content while it closes.
  const [editorTarget, setEditorTarget] = useState<EditorTarget | null>(null);
  const [isEditorOpen, setIsEditorOpen] = useState(false);

  function addSchedule() {
    if (schedules.length >= MAX_SCHEDULE_COUNT) return showTooManyToast();
    const initialDraft = createDefaultDraft(services.clock.getTime());
    setEditorTarget({ id: services.random.createId(), initialDraft, schedule: null });
    setIsEditorOpen(true);
  }

  function editSchedule(schedule: Schedule) {
    setEditorTarget({ id: schedule.id, initialDraft: schedule, schedule });
    setIsEditorOpen(true);
  }

  async function setScheduleEnabled(schedule: Schedule, enabled: boolean) {
    // A one-off in the past needs a new date, and the editor says so.
    if ((await commands.setScheduleEnabled(schedule.id, enabled)) === 'pastTime') editSchedule(schedule);
  }

  async function restoreSchedule(schedule: Schedule) {
    if ((await commands.restoreSchedule(schedule)) === 'tooMany') showTooManyToast();
  }

  async function deleteSchedule(schedule: Schedule) {
    if ((await commands.deleteSchedule(schedule.id)) !== 'saved') return;
    showToast('Schedule deleted', {
      action: { label: 'Undo', onPress: () => void restoreSchedule(schedule) },
    });
  }

  const hasSchedules = schedules.length > 0;

  return (
    <>
      <Screen
        title="Schedules"
        headerAccessory={<Button label="Add" icon="add" compact onPress={addSchedule} />}
        scrollable={!hasSchedules}
      >
        {hasSchedules ? (
          <ScheduleList
            schedules={schedules}
            onEdit={editSchedule}
            onEnabledChange={setScheduleEnabled}
            onDelete={deleteSchedule}
          />
        ) : (
          <>
            <ScheduleNotices />
            <NoSchedules onAdd={addSchedule} />
          </>
        )}
      </Screen>
      {editorTarget && (
        <ScheduleSheet
          visible={isEditorOpen}
          target={editorTarget}
          onClose={() => setIsEditorOpen(false)}
          onDelete={deleteSchedule}
        />
      )}
    </>
  );
}
