import { openSettings } from 'expo-linking';
import {
  AndroidImportance,
  getNotificationChannelAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications';
import { PermissionsAndroid, Platform, type Permission } from 'react-native';

import type { PermissionName, Permissions, PermissionStatus } from '@/domain/permissions';
import { nativeModule } from '@/modules/hotspot-service';
import type { SpecialPermission } from '@/modules/hotspot-service/types';

export type PermissionService = {
  getPermissions(): Promise<Permissions>;
  /** Shows Android's prompt, or the settings page where Android has no prompt or no longer shows it. */
  requestPermission(name: PermissionName): Promise<void>;
  openPermissionSettings(name: PermissionName): Promise<void>;
};

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, NEARBY_WIFI_DEVICES } =
  PermissionsAndroid.PERMISSIONS;
/** The native module creates this channel. */
const ALERTS_CHANNEL_ID = 'alerts';
const API_LEVEL = Number(Platform.Version);
const IS_NEARBY_DEVICES_LOCATION = API_LEVEL < 33;

const RUNTIME_PERMISSIONS: Record<'nearbyDevices' | 'bluetooth', Permission[]> = {
  // Android 12 ignores a request for fine location that does not include coarse location.
  nearbyDevices: IS_NEARBY_DEVICES_LOCATION
    ? [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]
    : [NEARBY_WIFI_DEVICES],
  bluetooth: API_LEVEL < 31 ? [] : [BLUETOOTH_CONNECT],
};

function isSpecialPermission(name: PermissionName): name is SpecialPermission {
  return name === 'writeSettings' || name === 'exactAlarms' || name === 'batteryExemption';
}

async function getRuntimeStatus([permission]: Permission[]): Promise<PermissionStatus> {
  if (!permission) return 'notRequired';
  return (await PermissionsAndroid.check(permission)) ? 'granted' : 'denied';
}

/** Android drops the alerts of a blocked channel, and in `manual` mode they are all that enforces a limit. */
async function getNotificationStatus(): Promise<PermissionStatus> {
  const [{ granted }, channel] = await Promise.all([
    getPermissionsAsync(),
    getNotificationChannelAsync(ALERTS_CHANNEL_ID),
  ]);
  return granted && channel?.importance !== AndroidImportance.NONE ? 'granted' : 'denied';
}

async function getPermissions(): Promise<Permissions> {
  const [nearbyDevices, bluetooth, notifications, specialPermissions] = await Promise.all([
    getRuntimeStatus(RUNTIME_PERMISSIONS.nearbyDevices),
    getRuntimeStatus(RUNTIME_PERMISSIONS.bluetooth),
    getNotificationStatus(),
    nativeModule.getSpecialPermissions(),
  ]);
  return {
    ...specialPermissions,
    nearbyDevices,
    bluetooth,
    notifications,
    isNearbyDevicesLocation: IS_NEARBY_DEVICES_LOCATION,
  };
}

function openPermissionSettings(name: PermissionName): Promise<void> {
  return isSpecialPermission(name) ? nativeModule.openSpecialPermissionSettings(name) : openSettings();
}

async function requestPermission(name: PermissionName): Promise<void> {
  if (isSpecialPermission(name)) return openPermissionSettings(name);
  if (name === 'notifications') {
    // Only settings can unblock a channel, and before Android 13 there is no prompt at all.
    const { granted, canAskAgain } = await getPermissionsAsync();
    const canPrompt = API_LEVEL >= 33 && !granted && canAskAgain;
    await (canPrompt ? requestPermissionsAsync() : openSettings());
    return;
  }
  const results = await PermissionsAndroid.requestMultiple(RUNTIME_PERMISSIONS[name]);
  if (Object.values(results).includes(PermissionsAndroid.RESULTS.NEVER_ASK_AGAIN)) await openSettings();
}

export function createPermissionService(): PermissionService {
  return { getPermissions, requestPermission, openPermissionSettings };
}
