import { Divider } from '@/components/ui/divider';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { PlanProgress } from '@/components/usage/plan-progress';
import { useCapabilities } from '@/hooks/use-stores';

import { BillingCycleFields } from './billing-cycle-fields';
import { LimitCard, type LimitSectionProps } from './limit-card';
import { describeFieldError, describeLimitEffect } from './limit-text';

export function PlanSection({ form }: LimitSectionProps) {
  const effect = describeLimitEffect(useCapabilities().canToggleHotspot);

  return (
    <LimitCard form={form} kind="plan" subtitle={`${effect} at a total per billing cycle`}>
      <TextField
        label="Data per cycle"
        value={form.draft.plan.gbText}
        onChangeText={(gbText) => form.updateDraft('plan', { gbText })}
        inputMode="decimal"
        suffix="GB"
        error={describeFieldError(form.errors, 'planGb')}
      />
      <BillingCycleFields form={form} />
      <Divider />
      {!form.invalidKinds.includes('plan') && <PlanProgress limits={form.limits} />}
      <Text variant="caption" tone="muted">
        Counts only the time that the hotspot was on, so your carrier’s total can be higher.
      </Text>
    </LimitCard>
  );
}
