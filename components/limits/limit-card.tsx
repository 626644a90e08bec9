import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Switch } from '@/components/ui/switch';
import type { LimitKind } from '@/domain/limits';
import type { LimitsForm } from '@/hooks/use-limits-draft';

import { LIMIT_ICONS } from './limit-icons';
import { LIMIT_TITLES } from './limit-text';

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
