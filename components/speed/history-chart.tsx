import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { FONT_FAMILIES, TYPE_SCALE } from '@/constants/theme';
import type { SpeedResult } from '@/domain/speed-result';
import { useThemeColors } from '@/hooks/use-theme';

import { formatMbps } from './speed-text';

const PLOT_HEIGHT = 84;
const AXIS_WIDTH = 34;
const EDGE_SPACING = 2;
const SECTION_COUNT = 2;

/** The next round number above `mbps` whose half, the middle axis label, is an integer. */
function getAxisMaximum(mbps: number): number {
  const step = SECTION_COUNT * 10 ** Math.floor(Math.log10(Math.max(mbps / 5, 1)));
  return (Math.floor(mbps / step) + 1) * step;
}

function describeRange(rates: number[]): string {
  return `${formatMbps(Math.min(...rates))} to ${formatMbps(Math.max(...rates))} Mbps`;
}

type HistoryChartProps = {
  /** At least two, oldest first. */
  results: SpeedResult[];
};

export function HistoryChart({ results }: HistoryChartProps) {
  const colors = useThemeColors();
  const [width, setWidth] = useState(0);
  const { fontScale } = useWindowDimensions();
  const axisWidth = AXIS_WIDTH * fontScale;
  const plotWidth = width - axisWidth;
  const downloadRates = results.map((result) => result.downloadMbps);
  const uploadRates = results.map((result) => result.uploadMbps);

  return (
    <View
      accessible
      role="img"
      aria-label={`Chart: download ${describeRange(downloadRates)}, upload ${describeRange(uploadRates)}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      className="pointer-events-none h-[112px] overflow-hidden pt-2"
    >
      {plotWidth > 0 && (
        <LineChart
          data={downloadRates.map((value) => ({ value }))}
          data2={uploadRates.map((value) => ({ value }))}
          color1={colors.download}
          color2={colors.upload}
          width={plotWidth}
          height={PLOT_HEIGHT}
          spacing={(plotWidth - 2 * EDGE_SPACING) / (results.length - 1)}
          initialSpacing={EDGE_SPACING}
          endSpacing={0}
          maxValue={getAxisMaximum(Math.max(...downloadRates, ...uploadRates))}
          noOfSections={SECTION_COUNT}
          curved
          hideDataPoints
          disableScroll
          rulesColor={colors.border}
          xAxisColor={colors.border}
          yAxisThickness={0}
          yAxisLabelWidth={axisWidth}
          yAxisTextStyle={{
            ...TYPE_SCALE.caption,
            fontFamily: FONT_FAMILIES.regular,
            color: colors.textMuted,
          }}
        />
      )}
    </View>
  );
}
