import { useNavigation } from '@react-navigation/native';

import { PermissionRow } from '@/components/permissions/permission-row';
import { Screen } from '@/components/ui/screen';
import { SectionHeading } from '@/components/ui/section-heading';
import { ONBOARDING_PERMISSIONS } from '@/domain/permissions';

export function PermissionsScreen() {
  const navigation = useNavigation();

  return (
    <Screen title="Permissions" onBack={navigation.goBack}>
      <SectionHeading title="For the hotspot" />
      {ONBOARDING_PERMISSIONS.map((name) => (
        <PermissionRow key={name} name={name} />
      ))}
      <SectionHeading title="Optional" />
      <PermissionRow name="bluetooth" isOptional />
      <PermissionRow name="batteryExemption" isOptional />
    </Screen>
  );
}
