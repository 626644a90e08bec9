import { LIMIT_ICONS } from '@/components/limits/limit-icons';
import { MetricCard } from '@/components/ui/metric-card';
import { selectOpenSession } from '@/controllers/selectors';
import { getUsedBytes } from '@/domain/data-usage';
import { getDataLimitBytes, type LimitSettings } from '@/domain/limits';
import { getTimerDeadlineElapsedMs, getTimerMinutes } from '@/domain/session';
import { MS_PER_MINUTE } from '@/domain/units';
import { useNow } from '@/hooks/use-now';
import { useStores } from '@/hooks/use-stores';
import { formatBytes, formatCountdown, formatMinutes } from '@/utils/format';

export type LimitViewProps = {
  limits: LimitSettings;
  /** False when a reached limit only alerts the owner. */
  canStop: boolean;
  onPress: () => void;
};

export const LIMIT_ACCESSIBILITY_HINT = 'Opens limits';

const TIMER_PROPS = {
  label: 'Timer',
  icon: LIMIT_ICONS.timer,
  tone: 'primary',
  accessibilityHint: LIMIT_ACCESSIBILITY_HINT,
} as const;

function CountdownTile({ limits, canStop, onPress, deadlineMs }: LimitViewProps & { deadlineMs: number }) {
  const { elapsedMs } = useNow(1000);
  const totalMinutes = useStores((stores) => {
    const session = selectOpenSession(stores);
    return session ? getTimerMinutes(session) : limits.timerMinutes;
  });
  const remainingMs = deadlineMs - elapsedMs;

  return (
    <MetricCard
      {...TIMER_PROPS}
      value={formatCountdown(remainingMs)}
      caption={`${canStop ? 'left of' : 'alerts at'} ${formatMinutes(totalMinutes)}`}
      progress={1 - remainingMs / (totalMinutes * MS_PER_MINUTE)}
      onPress={onPress}
    />
  );
}

export function TimerTile({ limits, canStop, onPress }: LimitViewProps) {
  const deadlineMs = useStores((stores) => {
    const session = selectOpenSession(stores);
    return session && getTimerDeadlineElapsedMs(session);
  });
  if (deadlineMs !== null)
    return <CountdownTile limits={limits} canStop={canStop} onPress={onPress} deadlineMs={deadlineMs} />;

  return (
    <MetricCard
      {...TIMER_PROPS}
      value={formatMinutes(limits.timerMinutes)}
      caption={canStop ? 'then stops' : 'then alerts'}
      progress={0}
      onPress={onPress}
    />
  );
}

export function DataTile({ limits, canStop, onPress }: LimitViewProps) {
  const usedBytes = useStores((stores) => {
    const session = selectOpenSession(stores);
    return session && getUsedBytes(session.usage);
  });
  const isUpstreamWifi = useStores((stores) => stores.system.getState().upstream === 'wifi');
  const limitBytes = getDataLimitBytes(limits);

  function getCaption(): string {
    if (usedBytes === null) return canStop ? 'then stops' : 'then alerts';
    const limitText = `${canStop ? 'of' : 'alerts at'} ${formatBytes(limitBytes)}`;
    return isUpstreamWifi ? `${limitText}\nno mobile data in use` : limitText;
  }

  return (
    <MetricCard
      label="Data"
      icon={LIMIT_ICONS.data}
      tone="download"
      value={formatBytes(usedBytes ?? limitBytes)}
      caption={getCaption()}
      progress={(usedBytes ?? 0) / limitBytes}
      accessibilityHint={LIMIT_ACCESSIBILITY_HINT}
      onPress={onPress}
    />
  );
}

export function BatteryTile({ limits, canStop, onPress }: LimitViewProps) {
  const { percent, isCharging } = useStores((stores) => stores.system.getState().battery);
  const limitText = `${canStop ? 'stops' : 'alerts'} at ${limits.batteryPercent}%`;
  const isLow = percent !== null && percent <= limits.batteryPercent;

  return (
    <MetricCard
      label="Battery"
      icon={isCharging ? 'battery-charging-outline' : LIMIT_ICONS.battery}
      tone={isLow ? 'warning' : 'success'}
      value={percent === null ? 'Unknown' : `${percent}%`}
      caption={isCharging ? `${limitText} if unplugged` : limitText}
      progress={(percent ?? 0) / 100}
      accessibilityHint={LIMIT_ACCESSIBILITY_HINT}
      onPress={onPress}
    />
  );
}
