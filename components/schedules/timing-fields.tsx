import { max } from 'date-fns/max';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { usePicker } from '@/components/ui/use-picker';
import { parseLocalDate, toLocalDate } from '@/domain/local-date';
import { useClockFormat } from '@/hooks/use-clock-format';
import { capitalizeText, formatDay } from '@/utils/format';

import { PickerField } from './picker-field';
import { getDefaultDate, type ScheduleFields } from './schedule-fields';
import { formatScheduleTime, parseScheduleTime, toScheduleTime } from './schedule-text';
import { TimeText } from './time-text';
import { WeekdayChips } from './weekday-chips';

const REPEAT_OPTIONS = [
  { value: 'weekly', label: 'Every week' },
  { value: 'once', label: 'Once' },
] as const;

type TimingFieldsProps = {
  fields: ScheduleFields;
  now: Date;
  onChange: (changes: Partial<ScheduleFields>) => void;
};

export function TimingFields({ fields, now, onChange }: TimingFieldsProps) {
  const picker = usePicker();
  const { uses24HourClock, firstWeekday } = useClockFormat();
  const date = parseLocalDate(fields.date ?? getDefaultDate(fields.time, now));
  const dateText = capitalizeText(formatDay(date, now));

  async function pickTime() {
    const time = await picker.pickTime(parseScheduleTime(fields.time), uses24HourClock);
    if (time) onChange({ time: toScheduleTime(time) });
  }

  async function pickDate() {
    const pickedDate = await picker.pickDate(max([date, now]), now);
    if (pickedDate) onChange({ date: toLocalDate(pickedDate) });
  }

  return (
    <>
      <View className="gap-1.5">
        <Text variant="bodyStrong">Time</Text>
        <PickerField
          label={`Time, ${formatScheduleTime(fields.time, uses24HourClock)}`}
          icon="time-outline"
          onPress={pickTime}
        >
          <TimeText time={fields.time} uses24HourClock={uses24HourClock} />
        </PickerField>
      </View>
      <View className="gap-2">
        <SegmentedControl
          label="Repeat"
          showLabel
          options={REPEAT_OPTIONS}
          value={fields.repeat}
          onChange={(repeat) => onChange({ repeat })}
        />
        {fields.repeat === 'weekly' ? (
          <WeekdayChips
            weekdays={fields.weekdays}
            firstWeekday={firstWeekday}
            onChange={(weekdays) => onChange({ weekdays })}
          />
        ) : (
          <PickerField label={`Date, ${dateText}`} icon="calendar-outline" onPress={pickDate}>
            <Text variant="label" className="shrink">
              {dateText}
            </Text>
          </PickerField>
        )}
      </View>
    </>
  );
}
