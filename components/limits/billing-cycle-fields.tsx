import { format } from 'date-fns/format';

import { ListRow } from '@/components/ui/list-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TextField } from '@/components/ui/text-field';
import { usePicker } from '@/components/ui/use-picker';
import { parseLocalDate, toLocalDate } from '@/domain/local-date';

import type { LimitSectionProps } from './limit-card';
import { describeFieldError } from './limit-text';

const SHORTEST_MONTH_DAY_COUNT = 28;

const CYCLE_OPTIONS = [
  { value: 'monthly', label: 'Monthly' },
  { value: 'interval', label: 'Other length' },
] as const;

export function BillingCycleFields({ form }: LimitSectionProps) {
  const { cycleKind } = form.draft.plan;

  return (
    <>
      <SegmentedControl
        label="Billing cycle"
        showLabel
        options={CYCLE_OPTIONS}
        value={cycleKind}
        onChange={(value) => form.updateDraft('plan', { cycleKind: value })}
      />
      {cycleKind === 'monthly' ? <MonthlyFields form={form} /> : <IntervalFields form={form} />}
    </>
  );
}

function MonthlyFields({ form }: LimitSectionProps) {
  const { planCycle } = form.limits;
  const isClamped = planCycle.kind === 'monthly' && planCycle.startDay > SHORTEST_MONTH_DAY_COUNT;

  return (
    <TextField
      label="Starts on day"
      value={form.draft.plan.startDayText}
      onChangeText={(startDayText) => form.updateDraft('plan', { startDayText })}
      inputMode="numeric"
      suffix="of the month"
      hint={isClamped ? 'In a shorter month, it starts on the last day.' : undefined}
      error={describeFieldError(form.errors, 'startDay')}
    />
  );
}

function IntervalFields({ form }: LimitSectionProps) {
  const picker = usePicker();
  const startDate = parseLocalDate(form.draft.plan.startDate);

  async function pickStartDate() {
    const date = await picker.pickDate(startDate);
    if (date) form.updateDraft('plan', { startDate: toLocalDate(date) });
  }

  return (
    <>
      <TextField
        label="Renews every"
        value={form.draft.plan.dayCountText}
        onChangeText={(dayCountText) => form.updateDraft('plan', { dayCountText })}
        inputMode="numeric"
        suffix="days"
        error={describeFieldError(form.errors, 'dayCount')}
      />
      <ListRow
        icon="calendar-outline"
        title={format(startDate, 'EEE d MMM yyyy')}
        subtitle="First day of a cycle"
        onPress={() => void pickStartDate()}
      />
    </>
  );
}
