import { selectConfirmedSession } from '@/components/usage/usage-selectors';
import { applyLimits, getTimerDeadlineElapsedMs, type Instant } from '@/domain/session';
import { useClockFormat } from '@/hooks/use-clock-format';
import { useNow } from '@/hooks/use-now';
import { useCapabilities, useStores } from '@/hooks/use-stores';
import { formatDay, formatMinutes, formatTime } from '@/utils/format';

import { AmountPicker } from './amount-picker';
import { LimitCard, type LimitSectionProps } from './limit-card';
import { describeLimitEffect } from './limit-text';

const CLOCK_INTERVAL_MS = 5000;

/** "at 10:00" or "tomorrow at 10:00". */
function formatDeadline(deadlineElapsedMs: number, now: Instant, uses24HourClock: boolean): string {
  const deadline = new Date(now.time.getTime() + deadlineElapsedMs - now.elapsedMs);
  const day = formatDay(deadline, now.time);
  const time = `at ${formatTime(deadline, uses24HourClock)}`;
  return day === 'today' ? time : `${day} ${time}`;
}

export function TimerSection({ form }: LimitSectionProps) {
  const { uses24HourClock } = useClockFormat();
  const effect = describeLimitEffect(useCapabilities().canToggleHotspot);
  const now = useNow(CLOCK_INTERVAL_MS);
  const { limits, errors } = form;
  const deadlineElapsedMs = useStores((stores) => {
    const session = selectConfirmedSession(stores);
    return session && getTimerDeadlineElapsedMs(applyLimits(session, limits));
  });

  function describeTimer(): string {
    if (!limits.timerEnabled || errors.timerMinutes) return `${effect} after a set time`;
    if (deadlineElapsedMs === null) return `${effect} after ${formatMinutes(limits.timerMinutes)}`;
    if (deadlineElapsedMs <= now.elapsedMs) return 'Already on for longer than this';
    return `${effect} ${formatDeadline(deadlineElapsedMs, now, uses24HourClock)}`;
  }

  return (
    <LimitCard form={form} kind="timer" subtitle={describeTimer()}>
      <AmountPicker form={form} kind="timer" />
    </LimitCard>
  );
}
