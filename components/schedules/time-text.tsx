import { Text } from '@/components/ui/text';
import type { Tone } from '@/components/ui/tone';

import { formatScheduleTime } from './schedule-text';

type TimeTextProps = {
  /** `HH:mm`. */
  time: string;
  uses24HourClock: boolean;
  tone?: Tone;
};

/** Large digits, with a smaller AM or PM. */
export function TimeText({ time, uses24HourClock, tone }: TimeTextProps) {
  const [digits, dayPeriod] = formatScheduleTime(time, uses24HourClock).split(' ');

  return (
    <Text variant="display" tone={tone}>
      {digits}
      {dayPeriod ? (
        <Text variant="label" tone={tone}>
          {` ${dayPeriod}`}
        </Text>
      ) : null}
    </Text>
  );
}
