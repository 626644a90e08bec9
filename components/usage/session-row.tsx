import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { LIMIT_ICONS } from '@/components/limits/limit-icons';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/components/ui/tone';
import { END_REASON_LABELS } from '@/controllers/text/labels';
import { getUsedBytes } from '@/domain/data-usage';
import { getMeteredDurationMs, type EndReason } from '@/domain/session';
import type { SessionSummary } from '@/domain/usage-history';
import { useClockFormat } from '@/hooks/use-clock-format';
import { useStores } from '@/hooks/use-stores';
import type { Stores } from '@/store/create-stores';
import { capitalizeText, formatBytes, formatDayAndTime, formatDuration } from '@/utils/format';

import { selectConfirmedSession } from './usage-selectors';

const END_REASON_ICONS: Record<EndReason, IconName> = {
  ...LIMIT_ICONS,
  user: 'power-outline',
  schedule: 'calendar-outline',
  bluetooth: 'bluetooth-outline',
  system: 'phone-portrait-outline',
  error: 'warning-outline',
};

type SessionRowProps = {
  icon: IconName;
  iconTone?: Tone;
  startedAt: string;
  today: Date;
  status: string;
  /** Null for a start that failed. */
  totals: { bytesText: string; durationText: string } | null;
};

function SessionRow({ icon, iconTone, startedAt, today, status, totals }: SessionRowProps) {
  const { uses24HourClock } = useClockFormat();
  const title = capitalizeText(formatDayAndTime(new Date(startedAt), today, uses24HourClock));
  const label = [title, totals?.durationText, totals?.bytesText, status].filter(Boolean).join(', ');

  return (
    <Card accessible aria-label={label} className="flex-row items-center">
      <IconTile icon={icon} tone={iconTone} />
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="bodyStrong">{title}</Text>
          {totals && (
            <Text variant="bodyStrong" tabular>
              {totals.bytesText}
            </Text>
          )}
        </View>
        <View className="flex-row items-start justify-between gap-x-2">
          <Text variant="caption" tone="muted" className="shrink">
            {status}
          </Text>
          {totals && (
            <Text variant="caption" tone="muted">
              {totals.durationText}
            </Text>
          )}
        </View>
      </View>
    </Card>
  );
}

type EndedSessionRowProps = { summary: SessionSummary; today: Date };

export function EndedSessionRow({ summary, today }: EndedSessionRowProps) {
  const { startedAt, endReason, usedBytes, durationMs } = summary;
  const isFailedStart = endReason === 'error' && durationMs === 0;

  return (
    <SessionRow
      icon={END_REASON_ICONS[endReason]}
      iconTone={endReason === 'error' ? 'error' : 'default'}
      startedAt={startedAt}
      today={today}
      status={END_REASON_LABELS[endReason]}
      totals={
        isFailedStart ? null : { bytesText: formatBytes(usedBytes), durationText: formatDuration(durationMs) }
      }
    />
  );
}

function selectOpenSessionFields(stores: Stores) {
  const session = selectConfirmedSession(stores);
  return (
    session && {
      startedAt: session.startedAt,
      bytesText: formatBytes(getUsedBytes(session.usage)),
      durationText: formatDuration(getMeteredDurationMs(session)),
    }
  );
}

export function OpenSessionRow({ today }: Pick<SessionRowProps, 'today'>) {
  const fields = useStores(useShallow(selectOpenSessionFields));
  if (!fields) return null;

  return (
    <SessionRow
      icon="wifi-outline"
      iconTone="success"
      startedAt={fields.startedAt}
      today={today}
      status="In progress"
      totals={fields}
    />
  );
}
