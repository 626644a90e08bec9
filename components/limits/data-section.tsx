import { selectConfirmedSession } from '@/components/usage/usage-selectors';
import { getUsedBytes } from '@/domain/data-usage';
import { useCapabilities, useStores } from '@/hooks/use-stores';
import { formatBytes } from '@/utils/format';

import { AmountPicker } from './amount-picker';
import { LimitCard, type LimitSectionProps } from './limit-card';
import { describeLimitEffect } from './limit-text';

export function DataSection({ form }: LimitSectionProps) {
  const effect = describeLimitEffect(useCapabilities().canToggleHotspot);
  const usedText = useStores((stores) => {
    const session = selectConfirmedSession(stores);
    return session && formatBytes(getUsedBytes(session.usage));
  });

  return (
    <LimitCard
      form={form}
      kind="data"
      subtitle={usedText ? `${usedText} used so far` : `${effect} after a set amount`}
    >
      <AmountPicker form={form} kind="data" />
    </LimitCard>
  );
}
