import { Text } from '@/components/ui/text';
import { isBatteryLow } from '@/domain/limits';
import { useCapabilities, useStores } from '@/hooks/use-stores';

import { AmountPicker } from './amount-picker';
import { LimitCard, type LimitSectionProps } from './limit-card';
import { describeLimitEffect } from './limit-text';

export function BatterySection({ form }: LimitSectionProps) {
  const effect = describeLimitEffect(useCapabilities().canToggleHotspot);
  const battery = useStores((stores) => stores.system.getState().battery);
  const isReached = !form.errors.batteryPercent && isBatteryLow(form.limits, battery);

  return (
    <LimitCard
      form={form}
      kind="battery"
      subtitle={form.limits.batteryEnabled ? 'Ignored while charging' : `${effect} at a low level`}
    >
      <AmountPicker form={form} kind="battery" />
      {isReached && (
        <Text variant="caption" tone="warning" aria-live="polite">
          The battery is already at {battery.percent}%. To share, charge the phone or choose a lower level.
        </Text>
      )}
    </LimitCard>
  );
}
