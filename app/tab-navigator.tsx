import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import type { IconName } from '@/components/ui/icon';
import { TabBar } from '@/components/ui/tab-bar';

import type { TabParamList } from './routes';
import { DevicesScreen } from './screens/devices-screen';
import { HomeScreen } from './screens/home-screen';
import { SchedulesScreen } from './screens/schedules-screen';
import { SettingsScreen } from './screens/settings-screen';
import { SpeedScreen } from './screens/speed-screen';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'wifi',
  Devices: 'laptop-outline',
  Schedules: 'calendar-outline',
  Speed: 'speedometer-outline',
  Settings: 'settings-outline',
};

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} icons={TAB_ICONS} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Devices" component={DevicesScreen} />
      <Tab.Screen name="Schedules" component={SchedulesScreen} />
      <Tab.Screen name="Speed" component={SpeedScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
