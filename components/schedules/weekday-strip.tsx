import { View } from 'react-native';

import { joinClassNames } from '@/components/ui/class-names';
import { Text } from '@/components/ui/text';

import { getOrderedWeekdays } from './schedule-text';

type WeekdayStripProps = {
  weekdays: number[];
  firstWeekday: number;
  isMuted: boolean;
};

/** Decorative: the row's label names the days. */
export function WeekdayStrip({ weekdays, firstWeekday, isMuted }: WeekdayStripProps) {
  return (
    <View aria-hidden className="flex-row flex-wrap gap-1.5">
      {getOrderedWeekdays(firstWeekday).map(({ weekday, name }) => {
        const isSelected = weekdays.includes(weekday);
        return (
          <View
            key={weekday}
            className={joinClassNames(
              'min-h-[26px] min-w-[30px] items-center justify-center overflow-hidden rounded-md px-1',
              isSelected && 'bg-raised',
            )}
          >
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              tone={isSelected && !isMuted ? 'default' : 'muted'}
            >
              {name.charAt(0)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
