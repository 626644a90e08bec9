import { Text } from '@/components/ui/text';
import { findNextRun } from '@/domain/schedule';
import { useClockFormat } from '@/hooks/use-clock-format';
import { useNow } from '@/hooks/use-now';
import { useCapabilities, useRecord, useStores } from '@/hooks/use-stores';

import { describeRun } from './schedule-text';

const UPDATE_INTERVAL_MS = 10_000;

export function NextRunLine() {
  const schedules = useRecord('schedules');
  const { canToggleHotspot } = useCapabilities();
  const { uses24HourClock } = useClockFormat();
  const isAlarmInexact = useStores((stores) => stores.system.getState().permissions.exactAlarms === 'denied');
  const now = useNow(UPDATE_INTERVAL_MS).time;
  const nextRun = findNextRun(schedules, now);
  if (nextRun === null) return <Text tone="muted">No schedule is switched on</Text>;

  return (
    <Text aria-live="polite" tone="muted">
      Next: {describeRun(nextRun, { now, uses24HourClock, canToggleHotspot })}
      {isAlarmInexact && ', but may be missed'}
    </Text>
  );
}
