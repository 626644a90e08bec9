import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/components/ui/tone';
import { describeLimits } from '@/controllers/text/labels';
import { findScheduleError, getNextRunTime, isOverriddenByStop, type ScheduleDraft } from '@/domain/schedule';
import { useClockFormat } from '@/hooks/use-clock-format';
import { useCapabilities, useRecord } from '@/hooks/use-stores';
import { capitalizeText, formatList } from '@/utils/format';

import { describeRun, SCHEDULE_ERROR_MESSAGES } from './schedule-text';

type ScheduleSummaryProps = {
  id: string;
  draft: ScheduleDraft;
  now: Date;
};

/** What saving `draft` will do. An error replaces the first line, so that the sheet keeps its height. */
export function ScheduleSummary({ id, draft, now }: ScheduleSummaryProps) {
  const { canToggleHotspot } = useCapabilities();
  const limitDescriptions = describeLimits(useRecord('limits'));

  return (
    <Card accessible aria-live="polite" className="gap-2">
      <OutcomeLine id={id} draft={draft} now={now} />
      {draft.action === 'on' && (
        <SummaryLine icon="timer-outline" text={describeStartLimits(limitDescriptions, canToggleHotspot)} />
      )}
    </Card>
  );
}

function OutcomeLine({ id, draft, now }: ScheduleSummaryProps) {
  const { canToggleHotspot } = useCapabilities();
  const { uses24HourClock } = useClockFormat();
  const otherSchedules = useRecord('schedules').filter((schedule) => schedule.id !== id);
  const error = findScheduleError(draft, now);
  const runTime = getNextRunTime(draft, now);

  if (error !== null || runTime === null) {
    return (
      <SummaryLine icon="warning-outline" tone="error" text={SCHEDULE_ERROR_MESSAGES[error ?? 'pastTime']} />
    );
  }
  if (isOverriddenByStop(draft, otherSchedules)) {
    const text = 'Another schedule turns it off at the same time. On days they share, off wins.';
    return <SummaryLine icon="alert-circle-outline" tone="warning" text={text} />;
  }
  const runText = describeRun({ action: draft.action, runTime }, { now, uses24HourClock, canToggleHotspot });
  return <SummaryLine icon="alarm-outline" text={`${capitalizeText(runText)}.`} />;
}

function describeStartLimits(limitDescriptions: string[], canToggleHotspot: boolean): string {
  if (limitDescriptions.length === 0) return 'No limits are set, so none will apply.';
  const limitList = formatList(limitDescriptions);
  return canToggleHotspot ? `Your limits apply: ${limitList}.` : `Your limits alert you: ${limitList}.`;
}

type SummaryLineProps = {
  icon: IconName;
  text: string;
  tone?: Tone;
};

function SummaryLine({ icon, text, tone = 'muted' }: SummaryLineProps) {
  return (
    <View className="flex-row items-start gap-2.5">
      <Icon name={icon} size={18} tone={tone} />
      <Text tone={tone} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
