import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/components/ui/tone';
import { describeLimits } from '@/controllers/text/labels';
import { getNextRunTime, isOverriddenByStop, type ScheduleDraft } from '@/domain/schedule';
import { useClockFormat } from '@/hooks/use-clock-format';
import { useCapabilities, useRecord } from '@/hooks/use-stores';
import { capitalizeText, formatList } from '@/utils/format';

import { describeRun } from './schedule-text';

type ScheduleSummaryProps = {
  id: string;
  draft: ScheduleDraft;
  now: Date;
};

/** What saving `draft` will do. Renders nothing for a draft that would never run. */
export function ScheduleSummary({ id, draft, now }: ScheduleSummaryProps) {
  const { canToggleHotspot } = useCapabilities();
  const { uses24HourClock } = useClockFormat();
  const limitDescriptions = describeLimits(useRecord('limits'));
  const otherSchedules = useRecord('schedules').filter((schedule) => schedule.id !== id);
  const runTime = getNextRunTime(draft, now);
  if (runTime === null) return null;

  const runText = describeRun({ action: draft.action, runTime }, { now, uses24HourClock, canToggleHotspot });

  return (
    <Card accessible aria-live="polite" className="gap-2">
      <SummaryLine icon="alarm-outline" text={`${capitalizeText(runText)}.`} />
      {draft.action === 'on' && (
        <SummaryLine icon="timer-outline" text={describeStartLimits(limitDescriptions, canToggleHotspot)} />
      )}
      {isOverriddenByStop(draft, otherSchedules) && (
        <SummaryLine
          icon="alert-circle-outline"
          tone="warning"
          text="Another schedule turns it off at the same time. On days they share, off wins."
        />
      )}
    </Card>
  );
}

function describeStartLimits(limitDescriptions: string[], canToggleHotspot: boolean): string {
  if (limitDescriptions.length === 0) return 'No limits are set, so it stays on until it’s turned off.';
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
