import { FlatList, View } from 'react-native';

import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { useCurrentDay } from '@/hooks/use-current-day';
import { useRecord, useStores } from '@/hooks/use-stores';

import { PeriodSummary } from './period-summary';
import { PlanCard } from './plan-card';
import { EndedSessionRow, OpenSessionRow } from './session-row';
import { selectConfirmedSession } from './usage-selectors';

const FIRST_PAINT_ROW_COUNT = 3;

/** The whole Usage screen scrolls as one list, so that its 200 sessions are virtualized. */
export function UsageList() {
  const summaries = useRecord('sessionHistory');
  const hasOpenSession = useStores((stores) => selectConfirmedSession(stores) !== null);
  const today = useCurrentDay();

  return (
    <FlatList
      data={summaries}
      initialNumToRender={FIRST_PAINT_ROW_COUNT}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <EndedSessionRow summary={item} today={today} />}
      contentContainerClassName="gap-2 px-4 pb-4"
      ListHeaderComponent={
        <View className="gap-3">
          <PeriodSummary />
          <PlanCard />
          <View className="gap-2">
            <SectionHeading title="Recent sessions" />
            <OpenSessionRow today={today} />
          </View>
        </View>
      }
      ListEmptyComponent={
        hasOpenSession ? null : <Text tone="muted">The next time you share, the session appears here.</Text>
      }
    />
  );
}
