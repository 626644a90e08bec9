import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { StatusDot } from '@/components/ui/status-dot';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import type { Schedule } from '@/domain/schedule';

import { ACTION_LABELS, describeRepeat, identifySchedule } from './schedule-text';
import { SwipeToDelete } from './swipe-to-delete';
import { TimeText } from './time-text';
import { WeekdayStrip } from './weekday-strip';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

export type ScheduleHandlers = {
  onEdit: (schedule: Schedule) => void;
  onEnabledChange: (schedule: Schedule, enabled: boolean) => void;
  onDelete: (schedule: Schedule) => void;
};

type ScheduleRowProps = ScheduleHandlers & {
  schedule: Schedule;
  today: Date;
  uses24HourClock: boolean;
  firstWeekday: number;
};

export function ScheduleRow({
  schedule,
  today,
  uses24HourClock,
  firstWeekday,
  onEdit,
  onEnabledChange,
  onDelete,
}: ScheduleRowProps) {
  const { action, time, weekdays, oneOffDate, enabled } = schedule;
  const repeatText = describeRepeat(schedule, today, firstWeekday);
  const label = `${identifySchedule(schedule, uses24HourClock)}, ${repeatText}`;
  const tone = enabled ? 'default' : 'muted';

  return (
    <SwipeToDelete label={`Delete ${label}`} onDelete={() => onDelete(schedule)}>
      <View>
        <Pressable
          role="button"
          aria-label={label}
          accessibilityHint="Edits this schedule"
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => onDelete(schedule)}
          onPress={() => onEdit(schedule)}
          className="active:opacity-70"
        >
          <Card className="gap-2">
            <View className="min-h-10 flex-row flex-wrap content-center items-center gap-x-3 pr-14">
              <TimeText time={time} uses24HourClock={uses24HourClock} tone={tone} />
              <View className="flex-row items-center gap-1.5">
                <StatusDot tone={enabled && action === 'on' ? 'success' : 'muted'} />
                <Text tone={tone}>{ACTION_LABELS[action]}</Text>
              </View>
            </View>
            {oneOffDate === null ? (
              <WeekdayStrip weekdays={weekdays} firstWeekday={firstWeekday} isMuted={!enabled} />
            ) : (
              <Text tone="muted">{repeatText}</Text>
            )}
          </Card>
        </Pressable>
        <View className="absolute right-3.5 top-2">
          <Switch label={label} value={enabled} onValueChange={(value) => onEnabledChange(schedule, value)} />
        </View>
      </View>
    </SwipeToDelete>
  );
}
