import { addDays } from 'date-fns/addDays';
import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/icon-button';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import type { BillingCycle } from '@/domain/billing-cycle';
import type { BytesByDay } from '@/domain/daily-bytes';
import { createUsageBars, getDaysPerBar } from '@/domain/usage-chart';
import { formatBytes } from '@/utils/format';

import { UsageBars } from './usage-bars';
import { formatDayRange } from './usage-text';

type UsageChartCardProps = { bytesByDay: BytesByDay; period: BillingCycle; today: Date };

/** The chart, under the value of its selected bar. The arrows reach every bar without aiming or seeing. */
export function UsageChartCard({ bytesByDay, period, today }: UsageChartCardProps) {
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const bars = createUsageBars(bytesByDay, period);
  const barUnit = getDaysPerBar(period) === 1 ? 'day' : 'week';
  const todayIndex = bars.findLastIndex(({ firstDay }) => firstDay <= today);
  const selectedIndex = Math.min(chosenIndex ?? todayIndex, todayIndex);
  const selectedBar = bars[selectedIndex];
  if (!selectedBar) return null;

  const dayText = formatDayRange(selectedBar.firstDay, selectedBar.lastDay, today);
  const bytesText = formatBytes(selectedBar.bytes);

  function selectBar(index: number) {
    playSelectionHaptic();
    setChosenIndex(Math.min(index, todayIndex));
  }

  return (
    <Card>
      <SectionHeading
        title={`Data per ${barUnit}`}
        accessory={
          <Text variant="caption" tone="muted">
            {formatDayRange(period.start, addDays(period.end, -1), today)}
          </Text>
        }
      />
      <UsageBars bars={bars} selectedIndex={selectedIndex} onSelect={selectBar} />
      <View className="flex-row items-center rounded-button bg-raised">
        <IconButton
          icon="chevron-back"
          label={`Previous ${barUnit}`}
          tone="default"
          size={20}
          disabled={selectedIndex === 0}
          onPress={() => selectBar(selectedIndex - 1)}
        />
        <View
          accessible
          aria-label={`${dayText}: ${bytesText}`}
          aria-live={chosenIndex === null ? 'off' : 'polite'}
          className="flex-1 flex-row flex-wrap justify-center gap-x-2"
        >
          <Text>{dayText}</Text>
          <Text variant="bodyStrong" tabular>
            {bytesText}
          </Text>
        </View>
        <IconButton
          icon="chevron-forward"
          label={`Next ${barUnit}`}
          tone="default"
          size={20}
          disabled={selectedIndex === todayIndex}
          onPress={() => selectBar(selectedIndex + 1)}
        />
      </View>
    </Card>
  );
}
