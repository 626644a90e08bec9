import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/components/ui/tone';
import { selectIsRecordUnreadable } from '@/controllers/selectors';
import { getBillingCycle, projectCycleBytes } from '@/domain/billing-cycle';
import { getPlanLimitBytes, type LimitSettings } from '@/domain/limits';
import { sumBytes } from '@/domain/usage-history';
import { useBytesByDay } from '@/hooks/use-bytes-by-day';
import { useCurrentDay } from '@/hooks/use-current-day';
import { useStores } from '@/hooks/use-stores';
import { formatBytes, formatDay } from '@/utils/format';

type PlanProgressProps = { limits: LimitSettings };

/** What is left of the plan limit in the current billing cycle, and the projected total. */
export function PlanProgress({ limits }: PlanProgressProps) {
  const today = useCurrentDay();
  const cycle = getBillingCycle(limits.planCycle, today);
  const usedBytes = sumBytes(useBytesByDay(cycle));
  const isUsageUnreadable = useStores((stores) => selectIsRecordUnreadable(stores, 'dailyUsage'));

  if (isUsageUnreadable) {
    return <Text tone="warning">Your usage history couldn’t be read, so what’s left isn’t known.</Text>;
  }

  const limitBytes = getPlanLimitBytes(limits);
  const projectedBytes = projectCycleBytes(usedBytes, cycle, today);
  const isUsedUp = usedBytes >= limitBytes;
  const isProjectedOverLimit = projectedBytes > limitBytes;
  const paceTone: Tone = isProjectedOverLimit ? 'warning' : 'primary';

  return (
    <View className="gap-2">
      <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="subtitle" tone={isUsedUp ? 'error' : 'default'} tabular>
          {isUsedUp ? 'Used up' : `${formatBytes(limitBytes - usedBytes)} left`}
        </Text>
        <Text variant="caption" tone="muted" tabular>
          {`${formatBytes(usedBytes)} of ${limits.planGb} GB used`}
        </Text>
      </View>
      <ProgressBar
        label="Plan limit used"
        progress={usedBytes / limitBytes}
        tone={isUsedUp ? 'error' : paceTone}
      />
      <View accessible className="flex-row flex-wrap justify-between gap-x-3 gap-y-0.5">
        {isUsedUp ? (
          <Text variant="caption" tone="muted">
            Raise the limit to share again
          </Text>
        ) : (
          <Text variant="caption" tone={isProjectedOverLimit ? 'warning' : 'muted'} tabular>
            Projected total: {formatBytes(projectedBytes)}
            {isProjectedOverLimit && ', over the limit'}
          </Text>
        )}
        <Text variant="caption" tone="muted">
          Renews {formatDay(cycle.end, today)}
        </Text>
      </View>
    </View>
  );
}
