import { format } from 'date-fns/format';
import { useWindowDimensions, View } from 'react-native';

import { joinClassNames } from '@/components/ui/class-names';
import { Text } from '@/components/ui/text';
import { AXIS_STEP_COUNT, DAYS_PER_WEEK, type UsageBar } from '@/domain/usage-chart';
import { formatBytes } from '@/utils/format';

export const PLOT_HEIGHT = 128;

const STEP_HEIGHT = PLOT_HEIGHT / AXIS_STEP_COUNT;
const MAX_FULL_LABEL_FONT_SCALE = 1.2;

type ValueAxisProps = { stepBytes: number; labelWidth: number };

/** The labeled grid lines behind the plot. Each line is centered in a row that is one step high. */
export function ValueAxis({ stepBytes, labelWidth }: ValueAxisProps) {
  const labels = Array.from({ length: AXIS_STEP_COUNT + 1 }, (_, index) =>
    index === 0 ? '0' : formatBytes(index * stepBytes),
  ).reverse();

  return (
    <View className="pointer-events-none absolute inset-x-0 mt-2" style={{ top: -STEP_HEIGHT / 2 }}>
      {labels.map((label) => (
        <View key={label} className="flex-row items-center" style={{ height: STEP_HEIGHT }}>
          <View className="items-end pr-1.5" style={{ width: labelWidth }}>
            <Text variant="caption" tone="muted">
              {label}
            </Text>
          </View>
          <View className="h-px flex-1 bg-border" />
        </View>
      ))}
    </View>
  );
}

type DayAxisProps = { bars: UsageBar[] };

/** Names each weekday of a short period, or else the first, middle and last day. */
export function DayAxis({ bars }: DayAxisProps) {
  const { fontScale } = useWindowDimensions();
  const hasLabelPerBar = bars.length <= DAYS_PER_WEEK;
  const hasShortLabels = fontScale > MAX_FULL_LABEL_FONT_SCALE;
  const middleDay = hasShortLabels ? undefined : bars[Math.floor(bars.length / 2)]?.firstDay;
  const days = hasLabelPerBar
    ? bars.map(({ firstDay }) => firstDay)
    : [bars[0]?.firstDay, middleDay, bars.at(-1)?.lastDay].filter((day) => day !== undefined);
  const weekdayPattern = hasShortLabels ? 'EEEEE' : 'EEE';

  return (
    <View className="flex-row justify-between">
      {days.map((day) => (
        <Text
          key={day.getTime()}
          variant="caption"
          tone="muted"
          className={joinClassNames(hasLabelPerBar && 'flex-1 text-center')}
        >
          {format(day, hasLabelPerBar ? weekdayPattern : 'd MMM')}
        </Text>
      ))}
    </View>
  );
}
