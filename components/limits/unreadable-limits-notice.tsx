import { NoticeCard } from '@/components/ui/notice-card';
import { useRuntime } from '@/hooks/use-runtime';
import { useStores } from '@/hooks/use-stores';

const TITLE = 'Your saved limits couldn’t be read';

/** Renders nothing while the stored limits are intact. */
export function UnreadableLimitsNotice() {
  const { commands } = useRuntime();
  const loadStatus = useStores((stores) => stores.limits.getState().loadStatus);

  if (loadStatus === 'corrupt') {
    return (
      <NoticeCard
        severity="warning"
        title={TITLE}
        message="Check the limits below and save them. Until then, the widget, schedules and Bluetooth won’t start the hotspot."
      />
    );
  }
  if (loadStatus === 'unreadable') {
    return (
      <NoticeCard
        severity="warning"
        title={TITLE}
        message="Until they can be read, the widget, schedules and Bluetooth won’t start the hotspot."
        secondaryAction={{ label: 'Try again', onPress: commands.refreshState }}
      />
    );
  }
  return null;
}
