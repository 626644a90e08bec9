import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Switch } from '@/components/ui/switch';
import type { LimitKind } from '@/domain/limits';
import type { LimitsForm } from '@/hooks/use-limits-draft';

import { LIMIT_TITLES } from './limit-text';

export const LIMIT_ICONS: Record<LimitKind, IconName> = {
  timer: 'timer-outline',
  data: 'swap-vertical-outline',
  battery: 'battery-half-outline',
  plan: 'pie-chart-outline',
  idle: 'moon-outline',
};

export type LimitSectionProps = { form: LimitsForm };

type LimitCardProps = LimitSectionProps & {
  kind: LimitKind;
  subtitle: string;
  /** Shown while the limit is enabled. */
  children: ReactNode;
};

export function LimitCard({ form, kind, subtitle, children }: LimitCardProps) {
  const title = LIMIT_TITLES[kind];
  const { isEnabled } = form.draft[kind];

  return (
    <Card>
      <ListRow
        icon={LIMIT_ICONS[kind]}
        title={title}
        subtitle={subtitle}
        accessory={
          <Switch
            label={title}
            value={isEnabled}
            onValueChange={(value) => form.updateDraft(kind, { isEnabled: value })}
          />
        }
      />
      {isEnabled && children}
    </Card>
  );
}
