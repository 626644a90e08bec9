import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/ui/list-row';
import { CONTROL_MODE_LABELS } from '@/controllers/text/labels';
import { ONBOARDING_PERMISSIONS } from '@/domain/permissions';
import { getBluetoothTriggerAddresses, type Settings } from '@/domain/settings';
import { useIsPhoneChecked } from '@/hooks/use-is-phone-checked';
import { useCapabilities, useRecord, useStores } from '@/hooks/use-stores';
import { formatCount } from '@/utils/format';

const CHECKING_LABEL = 'Checking…';

function describeAutomation(settings: Settings): string {
  const deviceCount = getBluetoothTriggerAddresses(settings).length;
  const descriptions = [
    deviceCount > 0 && `On with ${formatCount(deviceCount, 'Bluetooth device')}`,
    settings.isMonitoringEnabled && 'Limits always apply',
  ];
  return descriptions.filter(Boolean).join(' · ') || 'Off · Can start with your car';
}

/** Rows that open another screen, each with that screen's current status. */
export function HotspotRows() {
  const navigation = useNavigation();
  const settings = useRecord('settings');
  const { controlMode } = useCapabilities();
  const isPhoneChecked = useIsPhoneChecked();
  const permissions = useStores((stores) => stores.system.getState().permissions);
  const deniedCount = ONBOARDING_PERMISSIONS.filter((name) => permissions[name] === 'denied').length;
  const needsPermission = isPhoneChecked && deniedCount > 0;
  const permissionStatus = needsPermission
    ? `${formatCount(deniedCount, 'permission')} missing`
    : 'Everything needed is allowed';

  return (
    <>
      <ListRow
        icon="options-outline"
        title="Control mode"
        subtitle={isPhoneChecked ? CONTROL_MODE_LABELS[controlMode] : CHECKING_LABEL}
        onPress={() => navigation.navigate('ControlMode')}
      />
      <ListRow
        icon={needsPermission ? 'alert-circle-outline' : 'shield-checkmark-outline'}
        iconTone={needsPermission ? 'warning' : 'default'}
        title="Permissions"
        subtitle={isPhoneChecked ? permissionStatus : CHECKING_LABEL}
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
