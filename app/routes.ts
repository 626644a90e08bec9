import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  Home: undefined;
  Devices: undefined;
  Schedules: undefined;
  Speed: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `section` is scrolled into view when the screen opens. */
  Limits: { section?: 'plan' } | undefined;
  ShareWifi: undefined;
  ControlMode: undefined;
  Tethering: undefined;
  Usage: undefined;
  Automation: undefined;
  Permissions: undefined;
  About: undefined;
  Licenses: undefined;
};

// Types `useNavigation()` everywhere.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
