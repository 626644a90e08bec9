import { NoticeCard } from '@/components/ui/notice-card';
import { describeStartBlocker } from '@/controllers/text/labels';
import type { StartTrigger } from '@/domain/session';
import { MS_PER_MINUTE } from '@/domain/units';
import { useNow } from '@/hooks/use-now';
import { useRuntime } from '@/hooks/use-runtime';
import { useStores } from '@/hooks/use-stores';
import { capitalizeText, formatDayAndTime } from '@/utils/format';

const TITLES: Partial<Record<StartTrigger, string>> = {
  schedule: 'A scheduled start didn’t run',
  bluetooth: 'A Bluetooth start didn’t run',
};

/** The latest start that was refused while the app was closed. */
export function RefusalNotice() {
  const { commands, services } = useRuntime();
  const { time } = useNow(MS_PER_MINUTE);
  const refusal = useStores((stores) => stores.status.getValue().lastRefusal);
  const isLocation = useStores((stores) => stores.system.getState().permissions.isNearbyDevicesLocation);
  if (refusal === null) return null;

  const timeText = formatDayAndTime(new Date(refusal.at), time, services.clock.uses24HourClock());
  return (
    <NoticeCard
      title={TITLES[refusal.trigger] ?? 'A quick start didn’t run'}
      message={`${capitalizeText(timeText)} · ${describeStartBlocker(refusal.blocker, isLocation)}.`}
      onDismiss={commands.dismissRefusal}
    />
  );
}
