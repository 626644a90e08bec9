import { FlatList, View } from 'react-native';

import { sortSchedules, type Schedule } from '@/domain/schedule';
import { useClockFormat } from '@/hooks/use-clock-format';
import { useCurrentDay } from '@/hooks/use-current-day';

import { NextRunLine } from './next-run-line';
import { ScheduleNotices } from './schedule-notices';
import { ScheduleRow, type ScheduleHandlers } from './schedule-row';

/** In screen heights. Each row has its own gestures and animations, so the default of 21 mounts too many. */
const WINDOW_SIZE = 5;
const FIRST_PAINT_ROW_COUNT = 6;

type ScheduleListProps = ScheduleHandlers & {
  schedules: Schedule[];
};

export function ScheduleList({ schedules, onEdit, onEnabledChange, onDelete }: ScheduleListProps) {
  const today = useCurrentDay();
  const { uses24HourClock, firstWeekday } = useClockFormat();

  return (
    <FlatList
      data={sortSchedules(schedules)}
      keyExtractor={(schedule) => schedule.id}
      initialNumToRender={FIRST_PAINT_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      contentContainerClassName="gap-3 pb-4"
      ListHeaderComponent={
        <View className="gap-3 px-4">
          <NextRunLine />
          <ScheduleNotices />
        </View>
      }
      renderItem={({ item: schedule }) => (
        <ScheduleRow
          schedule={schedule}
          today={today}
          uses24HourClock={uses24HourClock}
          firstWeekday={firstWeekday}
          onEdit={onEdit}
          onEnabledChange={onEnabledChange}
          onDelete={onDelete}
        />
      )}
    />
  );
}
