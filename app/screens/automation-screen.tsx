import { useNavigation } from '@react-navigation/native';

import { AppliedLimitsCard } from '@/components/automation/applied-limits-card';
import { BluetoothTriggerSection } from '@/components/automation/bluetooth-trigger-section';
import { MonitoringCard } from '@/components/automation/monitoring-card';
import { Screen } from '@/components/ui/screen';

export function AutomationScreen() {
  const navigation = useNavigation();

  return (
    <Screen title="Automation" onBack={navigation.goBack}>
      <BluetoothTriggerSection />
      <MonitoringCard />
      <AppliedLimitsCard />
    </Screen>
  );
}
