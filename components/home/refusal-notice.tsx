import { getPermissionText } from '@/components/permissions/permission-text';
import { NoticeCard } from '@/components/ui/notice-card';
import type { StartTrigger } from '@/domain/session';
import type { StartBlocker } from '@/domain/start-blocker';
import { MS_PER_MINUTE } from '@/domain/units';
import { useClockFormat } from '@/hooks/use-clock-format';
import { useNow } from '@/hooks/use-now';
import { useRuntime } from '@/hooks/use-runtime';
import { useStores } from '@/hooks/use-stores';
import { capitalizeText, formatDayAndTime } from '@/utils/format';

const TITLES: Partial<Record<StartTrigger, string>> = {
  schedule: 'A scheduled start didn’t run',
  bluetooth: 'A Bluetooth start didn’t run',
};

/** In the past tense, because the blocker may have cleared since. */
function describeCause(blocker: StartBlocker, isNearbyDevicesLocation: boolean): string {
  switch (blocker) {
    case 'onboarding':
      return 'Spotkeeper wasn’t set up yet';
    case 'limitsUnreadable':
      return 'Your saved limits couldn’t be read';
    case 'battery':
      return 'The battery was at or below your limit';
    case 'plan':
      return 'Your plan limit was used up';
    default:
      return `The “${getPermissionText(blocker, isNearbyDevicesLocation).label}” permission was off`;
  }
}

/** The latest start that was refused while the app was closed. */
export function RefusalNotice() {
  const { commands } = useRuntime();
  const { uses24HourClock } = useClockFormat();
  const { time } = useNow(MS_PER_MINUTE);
  const refusal = useStores((stores) => stores.status.getValue().lastRefusal);
  const isLocation = useStores((stores) => stores.system.getState().permissions.isNearbyDevicesLocation);
  if (refusal === null) return null;

  const timeText = formatDayAndTime(new Date(refusal.at), time, uses24HourClock);
  return (
    <NoticeCard
      title={TITLES[refusal.trigger] ?? 'A widget or tile start didn’t run'}
      message={`${capitalizeText(timeText)} · ${describeCause(refusal.blocker, isLocation)}.`}
      onDismiss={commands.dismissRefusal}
    />
  );
}
