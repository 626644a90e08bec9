import { EmptyState } from '@/components/ui/empty-state';
import { selectIsRecordUnreadable } from '@/controllers/selectors';
import { useRuntime } from '@/hooks/use-runtime';
import { useCapabilities, useStores } from '@/hooks/use-stores';

type NoSchedulesProps = {
  onAdd: () => void;
};

export function NoSchedules({ onAdd }: NoSchedulesProps) {
  const { commands } = useRuntime();
  const { canToggleHotspot } = useCapabilities();
  const isUnreadable = useStores((stores) => selectIsRecordUnreadable(stores, 'schedules'));

  if (isUnreadable) {
    return (
      <EmptyState
        icons={['sunny-outline', 'help-outline', 'moon-outline']}
        title="Schedules couldn’t be read"
        message="They aren’t deleted, but they can’t run until Spotkeeper can read them."
        action={{ label: 'Try again', icon: 'refresh-outline', onPress: () => void commands.refreshState() }}
      />
    );
  }
  return (
    <EmptyState
      icons={['sunny-outline', 'calendar-outline', 'moon-outline']}
      title="No schedules"
      message={
        canToggleHotspot
          ? 'Have the hotspot turn on for your commute, or off at bedtime.'
          : 'Get an alert to turn the hotspot on for your commute, or off at bedtime.'
      }
      action={{ label: 'Add a schedule', icon: 'add', onPress: onAdd }}
    />
  );
}
