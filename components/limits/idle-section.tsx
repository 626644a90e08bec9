import { Text } from '@/components/ui/text';
import { useCapabilities, useStores } from '@/hooks/use-stores';

import { AmountPicker } from './amount-picker';
import { LimitCard, type LimitSectionProps } from './limit-card';
import { describeLimitEffect } from './limit-text';

export function IdleSection({ form }: LimitSectionProps) {
  const effect = describeLimitEffect(useCapabilities().canToggleHotspot);
  const isClientListUnavailable = useStores((stores) => stores.clients.getState().status === 'unavailable');

  return (
    <LimitCard form={form} kind="idle" subtitle={`${effect} if nobody is connected`}>
      <AmountPicker form={form} kind="idle" />
      {isClientListUnavailable && (
        <Text variant="caption" tone="warning">
          Spotkeeper can’t list devices right now, so this time doesn’t count as idle.
        </Text>
      )}
    </LimitCard>
  );
}
