import { useNavigation } from '@react-navigation/native';

import { CurrentModeCard } from '@/components/control-mode/current-mode-card';
import { ModeComparison } from '@/components/control-mode/mode-comparison';
import { ShizukuGuide } from '@/components/control-mode/shizuku-guide';
import { PermissionCard } from '@/components/permissions/permission-card';
import { LoadingState } from '@/components/ui/loading-state';
import { Screen } from '@/components/ui/screen';
import { SectionHeading } from '@/components/ui/section-heading';
import { useIsPhoneChecked } from '@/hooks/use-is-phone-checked';
import { useCapabilities } from '@/hooks/use-stores';

export function ControlModeScreen() {
  const navigation = useNavigation();
  const isPhoneChecked = useIsPhoneChecked();
  const { controlMode, shizukuStatus } = useCapabilities();

  return (
    <Screen title="Control mode" onBack={navigation.goBack}>
      {isPhoneChecked ? (
        <>
          <CurrentModeCard mode={controlMode} />
          <PermissionCard name="writeSettings" />
          <SectionHeading title={shizukuStatus === 'ready' ? 'Shizuku is ready' : 'Get full control'} />
          <ShizukuGuide status={shizukuStatus} />
          <SectionHeading title="What each mode can do" />
          <ModeComparison currentMode={controlMode} />
        </>
      ) : (
        <LoadingState label="Checking what this phone allows…" />
      )}
    </Screen>
  );
}
