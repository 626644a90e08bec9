import type { IconName } from '@/components/ui/icon';
import type { LimitKind } from '@/domain/limits';

export const LIMIT_ICONS: Record<LimitKind, IconName> = {
  timer: 'timer-outline',
  data: 'swap-vertical-outline',
  battery: 'battery-half-outline',
  plan: 'pie-chart-outline',
  idle: 'moon-outline',
};
