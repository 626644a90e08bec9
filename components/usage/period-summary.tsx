import { useState } from 'react';

import { MetricCard, MetricRow } from '@/components/ui/metric-card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { selectActiveLimits } from '@/controllers/selectors';
import { getBillingCycle, type BillingCycle } from '@/domain/billing-cycle';
import { getDailyAverageBytes, getLastWeek } from '@/domain/usage-chart';
import { sumBytes } from '@/domain/usage-history';
import { useBytesByDay } from '@/hooks/use-bytes-by-day';
import { useCurrentDay } from '@/hooks/use-current-day';
import { useStores } from '@/hooks/use-stores';
import { formatBytes } from '@/utils/format';

import { UsageChartCard } from './usage-chart-card';

const PERIOD_OPTIONS = [
  { value: 'week', label: 'Last 7 days' },
  { value: 'cycle', label: 'Billing cycle' },
] as const;

export function PeriodSummary() {
  const [periodKind, setPeriodKind] = useState<'week' | 'cycle'>('week');
  const today = useCurrentDay();
  const billingRule = useStores((stores) => selectActiveLimits(stores).planCycle);
  const period = periodKind === 'week' ? getLastWeek(today) : getBillingCycle(billingRule, today);

  return (
    <>
      <SegmentedControl label="Period" options={PERIOD_OPTIONS} value={periodKind} onChange={setPeriodKind} />
      {/* The key resets the chart's selection. */}
      <PeriodFigures key={periodKind} period={period} today={today} />
    </>
  );
}

type PeriodFiguresProps = { period: BillingCycle; today: Date };

function PeriodFigures({ period, today }: PeriodFiguresProps) {
  const bytesByDay = useBytesByDay(period);
  const totalBytes = sumBytes(bytesByDay);
  const averageBytes = getDailyAverageBytes(totalBytes, period, today);
  const peakBytes = Math.max(0, ...Object.values(bytesByDay));

  return (
    <>
      <MetricRow>
        <MetricCard label="Total" value={formatBytes(totalBytes)} tone="primary" />
        <MetricCard label="Per day" value={formatBytes(averageBytes)} tone="download" />
        <MetricCard label="Top day" value={formatBytes(peakBytes)} tone="upload" />
      </MetricRow>
      <UsageChartCard bytesByDay={bytesByDay} period={period} today={today} />
    </>
  );
}
