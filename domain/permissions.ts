/** In onboarding order. */
export const ONBOARDING_PERMISSIONS = [
  'nearbyDevices',
  'notifications',
  'writeSettings',
  'exactAlarms',
] as const;

export type OnboardingPermission = (typeof ONBOARDING_PERMISSIONS)[number];
export type PermissionName = OnboardingPermission | 'bluetooth' | 'batteryExemption';

/** `notRequired`: this Android version does not have the permission, or it grants nothing there. */
export type PermissionStatus = 'granted' | 'denied' | 'notRequired';

export type Permissions = Record<PermissionName, PermissionStatus> & {
  /** Android 11 and 12 have no nearby devices permission; `nearbyDevices` is fine location there. */
  isNearbyDevicesLocation: boolean;
};
