import { format } from 'date-fns/format';
import { useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { joinClassNames } from '@/components/ui/class-names';
import { Text } from '@/components/ui/text';
import { AXIS_STEP_COUNT, DAYS_PER_WEEK, getAxisStepBytes, type UsageBar } from '@/domain/usage-chart';
import { useThemeColors } from '@/hooks/use-theme';
import { formatBytes } from '@/utils/format';

const PLOT_HEIGHT = 128;
const AXIS_WIDTH = 52;
const MAX_BAR_WIDTH = 28;
const BAR_WIDTH_FRACTION = 0.66;
/** Keeps a day with little data distinct from a day with none. */
const MIN_BAR_HEIGHT = 2;

type UsageBarsProps = {
  bars: UsageBar[];
  selectedIndex: number;
  onSelect: (index: number) => void;
};

/** The plot and its axes. Its card provides the values and the selection to TalkBack. */
export function UsageBars({ bars, selectedIndex, onSelect }: UsageBarsProps) {
  const colors = useThemeColors();
  const { fontScale } = useWindowDimensions();
  const [plotWidth, setPlotWidth] = useState(0);
  const stepBytes = getAxisStepBytes(bars);
  const columnWidth = plotWidth / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_FRACTION);
  const spacing = columnWidth - barWidth;
  const maxBytes = stepBytes * AXIS_STEP_COUNT;
  const minBytes = (maxBytes * MIN_BAR_HEIGHT) / PLOT_HEIGHT;
  const data = bars.map(({ bytes }, index) => ({
    value: bytes === 0 ? 0 : Math.max(bytes, minBytes),
    frontColor: index === selectedIndex ? colors.selected : colors.primaryGradientStart,
  }));

  return (
    <View aria-hidden className="flex-row">
      <ValueAxis stepBytes={stepBytes} width={AXIS_WIDTH * fontScale} />
      <View className="flex-1 gap-1.5">
        <View testID="usage-plot" onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}>
          <View className="h-[140px] overflow-hidden">
            {plotWidth > 0 && (
              <BarChart
                data={data}
                width={plotWidth}
                height={PLOT_HEIGHT}
                maxValue={maxBytes}
                noOfSections={AXIS_STEP_COUNT}
                barWidth={barWidth}
                spacing={spacing}
                initialSpacing={spacing / 2}
                endSpacing={0}
                barBorderTopLeftRadius={barWidth / 5}
                barBorderTopRightRadius={barWidth / 5}
                rulesType="solid"
                rulesColor={colors.border}
                xAxisColor={colors.disabled}
                yAxisThickness={0}
                yAxisLabelWidth={0}
                hideYAxisText
                disablePress
                disableScroll
              />
            )}
          </View>
          {/* A whole column is the touch target, because a bar can be a few dp high. */}
          <View className="absolute inset-0 flex-row">
            {bars.map((_bar, index) => (
              <Pressable key={index} tabIndex={-1} onPress={() => onSelect(index)} className="flex-1" />
            ))}
          </View>
        </View>
        <DayAxis bars={bars} />
      </View>
    </View>
  );
}

type ValueAxisProps = { stepBytes: number; width: number };

function ValueAxis({ stepBytes, width }: ValueAxisProps) {
  const labels = Array.from({ length: AXIS_STEP_COUNT + 1 }, (_, index) =>
    index === 0 ? '0' : formatBytes(index * stepBytes),
  );

  return (
    <View className="h-[147px] flex-col-reverse justify-between pr-1.5 pt-0.5" style={{ width }}>
      {labels.map((label) => (
        <Text key={label} variant="caption" tone="muted" className="text-right">
          {label}
        </Text>
      ))}
    </View>
  );
}

/** Names each weekday of a short period, or else the first, middle and last day. */
function DayAxis({ bars }: Pick<UsageBarsProps, 'bars'>) {
  const { fontScale } = useWindowDimensions();
  const hasLabelPerBar = bars.length <= DAYS_PER_WEEK;
  const hasLargeText = fontScale > 1.2;
  const middleDay = hasLargeText ? undefined : bars[Math.floor(bars.length / 2)]?.firstDay;
  const days = hasLabelPerBar
    ? bars.map(({ firstDay }) => firstDay)
    : [bars[0]?.firstDay, middleDay, bars.at(-1)?.lastDay].filter((day) => day !== undefined);
  const weekdayPattern = hasLargeText ? 'EEEEE' : 'EEE';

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
