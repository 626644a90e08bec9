import Constants from 'expo-constants';
import { Platform, type PlatformAndroidStatic } from 'react-native';

export type AppInfo = {
  appVersion: string;
  androidVersion: string;
  phoneModel: string;
  /** The build-time default for the speed test server, as it was typed. */
  defaultSpeedTestUrl: string | null;
};

export function readAppInfo(): AppInfo {
  const { Manufacturer, Model, Release, Version } = (Platform as PlatformAndroidStatic).constants;
  return {
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    androidVersion: `${Release} (API ${Version})`,
    phoneModel: `${Manufacturer} ${Model}`,
    defaultSpeedTestUrl: process.env.EXPO_PUBLIC_SPEED_TEST_URL ?? null,
  };
}
