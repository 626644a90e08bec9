import { Text } from '@/components/ui/text';
import { findNextRun } from '@/domain/schedule';
import { useClockFormat } from '@/hooks/use-clock-format';
import { useNow } from '@/hooks/use-now';
import { useCapabilities, useRecord } from '@/hooks/use-stores';

import { describeRun } from './schedule-text';

const UPDATE_INTERVAL_MS = 10_000;

export function NextRunLine() {
  const schedules = useRecord('schedules');
  const { canToggleHotspot } = useCapabilities();
  const { uses24HourClock } = useClockFormat();
  const now = useNow(UPDATE_INTERVAL_MS).time;
  const nextRun = findNextRun(schedules, now);

  return (
    <Text aria-live="polite" tone="muted">
      {nextRun
        ? `Next: ${describeRun(nextRun, { now, uses24HourClock, canToggleHotspot })}`
        : 'No schedule is switched on'}
    </Text>
  );
}
