import { useDeferredValue } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { MAX_SPEED_RESULT_COUNT, type SpeedResult } from '@/domain/speed-result';
import { MS_PER_MINUTE } from '@/domain/units';
import { useClockFormat } from '@/hooks/use-clock-format';
import { useNow } from '@/hooks/use-now';
import { useRecord } from '@/hooks/use-stores';
import { capitalizeText, formatDayAndTime } from '@/utils/format';

import { HistoryChart } from './history-chart';
import { HistoryRow } from './history-row';

const CHART_RESULT_COUNT = 12;
const FIRST_PAINT_ROW_COUNT = 5;

export function SpeedHistory() {
  const results = useRecord('speedResults');
  const chartResults = results.slice(0, CHART_RESULT_COUNT).reverse();
  const hasChart = chartResults.length > 1;

  return (
    <Card>
      <SectionHeading
        title="History"
        accessory={
          hasChart && (
            <Text variant="caption" tone="muted">
              Last {chartResults.length} tests, in Mbps
            </Text>
          )
        }
      />
      {hasChart && <HistoryChart results={chartResults} />}
      {results.length > 0 ? (
        <HistoryList results={results} />
      ) : (
        <ListRow
          icon="analytics-outline"
          title="No tests yet"
          subtitle={`Start a test. Your last ${MAX_SPEED_RESULT_COUNT} results appear here.`}
        />
      )}
    </Card>
  );
}

type HistoryListProps = {
  results: SpeedResult[];
};

function HistoryList({ results }: HistoryListProps) {
  const { uses24HourClock } = useClockFormat();
  const now = useNow(MS_PER_MINUTE).time;
  // The rows below the first screenful are rendered after the tab has appeared.
  const rowCount = useDeferredValue(MAX_SPEED_RESULT_COUNT, FIRST_PAINT_ROW_COUNT);

  return (
    <View className="gap-3 pb-1">
      {results.slice(0, rowCount).map((result) => (
        <HistoryRow
          key={result.id}
          result={result}
          timeLabel={capitalizeText(formatDayAndTime(new Date(result.at), now, uses24HourClock))}
        />
      ))}
    </View>
  );
}
