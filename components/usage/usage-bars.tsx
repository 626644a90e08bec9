import { useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { AXIS_STEP_COUNT, getAxisStepBytes, type UsageBar } from '@/domain/usage-chart';
import { useThemeColors } from '@/hooks/use-theme';

import { DayAxis, PLOT_HEIGHT, ValueAxis } from './usage-axes';

const AXIS_WIDTH = 54;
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
  const axisWidth = AXIS_WIDTH * fontScale;

  return (
    <View aria-hidden className="gap-1.5 pt-2" style={{ paddingLeft: axisWidth }}>
      <ValueAxis stepBytes={stepBytes} labelWidth={axisWidth} />
      <View
        testID="usage-plot"
        onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}
        className="overflow-hidden"
        // The padding centers each bar in its column. The library applies `initialSpacing` twice.
        style={{ height: PLOT_HEIGHT, paddingLeft: spacing / 2 }}
      >
        {plotWidth > 0 && (
          <BarChart
            data={data}
            width={plotWidth}
            height={PLOT_HEIGHT}
            maxValue={maxBytes}
            barWidth={barWidth}
            spacing={spacing}
            initialSpacing={0}
            endSpacing={0}
            barBorderTopLeftRadius={barWidth / 5}
            barBorderTopRightRadius={barWidth / 5}
            yAxisExtraHeight={0}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            hideYAxisText
            hideRules
            disablePress
            disableScroll
          />
        )}
        {/* A whole column is the touch target, because a bar can be a few dp high. */}
        <View className="absolute inset-0 flex-row">
          {bars.map((_bar, index) => (
            <Pressable key={index} tabIndex={-1} onPress={() => onSelect(index)} className="flex-1" />
          ))}
        </View>
      </View>
      <DayAxis bars={bars} />
    </View>
  );
}
