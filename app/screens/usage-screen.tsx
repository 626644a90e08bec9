import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { UsageList } from '@/components/usage/usage-list';
import { selectHistoryStatus } from '@/components/usage/usage-selectors';
import { selectActiveLimits } from '@/controllers/selectors';
import { useRuntime } from '@/hooks/use-runtime';
import { useStores } from '@/hooks/use-stores';

export function UsageScreen() {
  const navigation = useNavigation();
  const { commands } = useRuntime();
  const status = useStores(selectHistoryStatus);
  const hasPlanLimit = useStores((stores) => selectActiveLimits(stores).planEnabled);

  return (
    <Screen title="Usage" onBack={navigation.goBack} scrollable={status !== 'available'}>
      {status === 'available' && <UsageList />}
      {status === 'empty' && (
        <EmptyState
          icons={['calendar-outline', 'bar-chart-outline', 'pie-chart-outline']}
          title="No usage yet"
          message="Turn the hotspot on, and you’ll see its data per day and each session here."
          action={{
            label: hasPlanLimit ? 'Review your plan limit' : 'Set a plan limit',
            onPress: () => navigation.navigate('Limits', { section: 'plan' }),
          }}
        />
      )}
      {status === 'unreadable' && (
        <EmptyState
          icons={['calendar-outline', 'alert-circle-outline', 'bar-chart-outline']}
          title="Usage couldn’t be read"
          message="Nothing has been deleted. If trying again doesn’t help, restart your phone."
          action={{ label: 'Try again', onPress: commands.refreshState }}
        />
      )}
    </Screen>
  );
}
