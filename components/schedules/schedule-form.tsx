import { useState } from 'react';
import { View } from 'react-native';

import { SheetContent } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { showToast } from '@/components/ui/toast';
import { findScheduleError, type ScheduleDraft } from '@/domain/schedule';
import { useRuntime } from '@/hooks/use-runtime';
import { isEqualJson } from '@/utils/is-equal-json';

import { toDraft, toFields, type ScheduleFields } from './schedule-fields';
import { ScheduleSummary } from './schedule-summary';
import { ACTION_LABELS, SCHEDULE_ERROR_MESSAGES } from './schedule-text';
import { TimingFields } from './timing-fields';

const ACTION_OPTIONS = (['on', 'off'] as const).map((value) => ({ value, label: ACTION_LABELS[value] }));

type ScheduleFormProps = {
  id: string;
  initialDraft: ScheduleDraft;
  now: Date;
  onDirtyChange: (isDirty: boolean) => void;
  onSaved: () => void;
  /** Omitted for a new schedule. */
  onDelete?: () => void;
};

export function ScheduleForm({ id, initialDraft, now, onDirtyChange, onSaved, onDelete }: ScheduleFormProps) {
  const { commands } = useRuntime();
  const [fields, setFields] = useState(() => toFields(initialDraft));
  const [isSaving, setIsSaving] = useState(false);
  const draft = toDraft(fields, now);
  const error = findScheduleError(draft, now);

  function changeFields(changes: Partial<ScheduleFields>) {
    const nextFields = { ...fields, ...changes };
    setFields(nextFields);
    onDirtyChange(!isEqualJson(nextFields, toFields(initialDraft)));
  }

  async function saveSchedule() {
    setIsSaving(true);
    const result = await commands.saveSchedule(id, draft);
    setIsSaving(false);
    if (result === 'saved') onSaved();
    else if (result && result !== 'storageFailed')
      showToast(SCHEDULE_ERROR_MESSAGES[result], { severity: 'error' });
  }

  return (
    <SheetContent
      footer={
        <View className="flex-row flex-wrap-reverse gap-2">
          {onDelete && (
            <Button
              label="Delete"
              icon="trash-outline"
              variant="outline"
              onPress={onDelete}
              className="grow"
            />
          )}
          <Button
            label="Save"
            disabled={error !== null}
            loading={isSaving}
            onPress={saveSchedule}
            className="grow-[4]"
          />
        </View>
      }
    >
      <SegmentedControl
        label="Action"
        options={ACTION_OPTIONS}
        value={fields.action}
        onChange={(action) => changeFields({ action })}
      />
      <TimingFields fields={fields} now={now} onChange={changeFields} />
      <ScheduleSummary id={id} draft={draft} now={now} />
    </SheetContent>
  );
}
