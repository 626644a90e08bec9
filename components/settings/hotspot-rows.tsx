import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/ui/list-row';
import { CONTROL_MODE_LABELS } from '@/controllers/text/labels';
import { ONBOARDING_PERMISSIONS } from '@/domain/permissions';
import { getBluetoothTriggerAddresses, type Settings } from '@/domain/settings';
import { useCapabilities, useRecord, useStores } from '@/hooks/use-stores';
import { formatCount } from '@/utils/format';

const CHECKING_LABEL = 'Checking…';

function describeAutomation(settings: Settings): string {
  const deviceCount = getBluetoothTriggerAddresses(settings).length;
  const descriptions = [
    deviceCount > 0 && `On with ${formatCount(deviceCount, 'Bluetooth device')}`,
    settings.isMonitoringEnabled && 'Watching for a hotspot turned on elsewhere',
  ];
  return descriptions.filter(Boolean).join(' · ') || 'Off';
}

/** Rows that open another screen, each with that screen's current status. */
export function HotspotRows() {
  const navigation = useNavigation();
  const settings = useRecord('settings');
  const { controlMode } = useCapabilities();
  const isReady = useStores((stores) => stores.system.getState().startupPhase === 'ready');
  const permissions = useStores((stores) => stores.system.getState().permissions);
  const deniedCount = ONBOARDING_PERMISSIONS.filter((name) => permissions[name] === 'denied').length;
  const needsPermission = isReady && deniedCount > 0;
  const permissionStatus = needsPermission
    ? `${formatCount(deniedCount, 'permission')} missing`
    : 'Everything needed is allowed';

  return (
    <>
      <ListRow
        icon="options-outline"
        title="Control mode"
        subtitle={isReady ? CONTROL_MODE_LABELS[controlMode] : CHECKING_LABEL}
        onPress={() => navigation.navigate('ControlMode')}
      />
      <ListRow
        icon={needsPermission ? 'alert-circle-outline' : 'shield-checkmark-outline'}
        iconTone={needsPermission ? 'warning' : 'default'}
        title="Permissions"
        subtitle={isReady ? permissionStatus : CHECKING_LABEL}
        onPress={() => navigation.navigate('Permissions')}
      />
      <ListRow
        icon="car-outline"
        title="Automation"
        subtitle={describeAutomation(settings)}
        onPress={() => navigation.navigate('Automation')}
      />
    </>
  );
}
