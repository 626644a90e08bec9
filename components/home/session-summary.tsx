import { Text } from '@/components/ui/text';
import { selectOpenSession } from '@/controllers/selectors';
import { END_REASON_LABELS } from '@/controllers/text/labels';
import { describeClientCount } from '@/controllers/text/surfaces';
import { getUsedBytes } from '@/domain/data-usage';
import { MS_PER_MINUTE } from '@/domain/units';
import { useClockFormat } from '@/hooks/use-clock-format';
import { useNow } from '@/hooks/use-now';
import { useRecord, useStores } from '@/hooks/use-stores';
import { formatBytes, formatDayAndTime, formatDuration } from '@/utils/format';

export function OpenSessionSummary() {
  const { elapsedMs } = useNow(1000);
  const startedElapsedMs = useStores((stores) => selectOpenSession(stores)?.startedElapsedMs ?? null);
  const clientCountText = useStores((stores) => describeClientCount(stores.clients.getState()));
  const durationText = formatDuration(elapsedMs - (startedElapsedMs ?? elapsedMs));

  return (
    <Text tone="muted" className="text-center">
      Sharing for {durationText} · {clientCountText ?? 'Looking for devices…'}
    </Text>
  );
}

/** Why the latest session ended. It does not depend on a notification, which the owner may have muted. */
export function LastSessionSummary() {
  const { uses24HourClock } = useClockFormat();
  const { time } = useNow(MS_PER_MINUTE);
  const session = useRecord('session');
  if (!session?.endedAt || !session.endReason || session.startedElapsedMs === null) return null;

  const endText = formatDayAndTime(new Date(session.endedAt), time, uses24HourClock);
  return (
    <Text variant="caption" tone="muted" className="pt-1 text-center">
      {END_REASON_LABELS[session.endReason]} · {endText} · {formatBytes(getUsedBytes(session.usage))}
    </Text>
  );
}
