import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { MetricRow } from '@/components/ui/metric-card';
import { selectActiveLimits } from '@/controllers/selectors';
import { getEnabledLimits } from '@/domain/limits';
import { useCapabilities, useStores } from '@/hooks/use-stores';

import { IdleLine, PlanLine } from './limit-lines';
import { BatteryTile, DataTile, TimerTile } from './limit-tiles';

export function ActiveLimits() {
  const navigation = useNavigation();
  const limits = useStores(selectActiveLimits);
  const canStop = useCapabilities().canToggleHotspot;

  function openLimits() {
    navigation.navigate('Limits');
  }

  if (getEnabledLimits(limits).length === 0) {
    return (
      <Card>
        <ListRow
          icon="timer-outline"
          title="No limits set"
          subtitle={canStop ? 'Turn off by time, data or battery' : 'Get alerts by time, data or battery'}
          onPress={openLimits}
        />
      </Card>
    );
  }

  const viewProps = { limits, canStop, onPress: openLimits };
  return (
    <View className="gap-2">
      {(limits.timerEnabled || limits.dataEnabled || limits.batteryEnabled) && (
        <MetricRow>
          {limits.timerEnabled && <TimerTile {...viewProps} />}
          {limits.dataEnabled && <DataTile {...viewProps} />}
          {limits.batteryEnabled && <BatteryTile {...viewProps} />}
        </MetricRow>
      )}
      {limits.planEnabled && (
        <PlanLine {...viewProps} onPress={() => navigation.navigate('Limits', { section: 'plan' })} />
      )}
      {limits.idleEnabled && <IdleLine {...viewProps} />}
    </View>
  );
}
