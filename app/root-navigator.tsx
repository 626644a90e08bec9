import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useStores } from '@/hooks/use-stores';

import type { RootStackParamList } from './routes';
import { AboutScreen } from './screens/about-screen';
import { AutomationScreen } from './screens/automation-screen';
import { ControlModeScreen } from './screens/control-mode-screen';
import { LicensesScreen } from './screens/licenses-screen';
import { LimitsScreen } from './screens/limits-screen';
import { OnboardingScreen } from './screens/onboarding-screen';
import { PermissionsScreen } from './screens/permissions-screen';
import { ShareWifiScreen } from './screens/share-wifi-screen';
import { TetheringScreen } from './screens/tethering-screen';
import { UsageScreen } from './screens/usage-screen';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const isOnboardingComplete = useStores((stores) => stores.settings.getValue().isOnboardingComplete);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isOnboardingComplete ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Limits" component={LimitsScreen} />
          <Stack.Screen name="ShareWifi" component={ShareWifiScreen} />
          <Stack.Screen name="ControlMode" component={ControlModeScreen} />
          <Stack.Screen name="Tethering" component={TetheringScreen} />
          <Stack.Screen name="Usage" component={UsageScreen} />
          <Stack.Screen name="Automation" component={AutomationScreen} />
          <Stack.Screen name="Permissions" component={PermissionsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
