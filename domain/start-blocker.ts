import { getPlanLimitBytes, isBatteryLow, type LimitSettings } from './limits';
import { ONBOARDING_PERMISSIONS, type OnboardingPermission, type Permissions } from './permissions';
import type { Battery } from './system';

export const START_BLOCKERS = [
  'onboarding',
  ...ONBOARDING_PERMISSIONS,
  'limitsUnreadable',
  'battery',
  'plan',
] as const;

export type StartBlocker = (typeof START_BLOCKERS)[number];

export type StartConditions = {
  isOnboardingComplete: boolean;
  permissions: Permissions;
  limits: LimitSettings;
  areLimitsReadable: boolean;
  battery: Battery;
  planUsedBytes: number;
};

/** Exact alarms block a start only while the timer is enabled. */
export function getBlockingPermissions(
  permissions: Permissions,
  limits: LimitSettings,
): OnboardingPermission[] {
  return ONBOARDING_PERMISSIONS.filter(
    (name) => permissions[name] === 'denied' && (name !== 'exactAlarms' || limits.timerEnabled),
  );
}

export function findStartBlocker(conditions: StartConditions): StartBlocker | null {
  const { permissions, limits } = conditions;
  if (!conditions.isOnboardingComplete) return 'onboarding';
  const [blockingPermission] = getBlockingPermissions(permissions, limits);
  if (blockingPermission) return blockingPermission;
  if (!conditions.areLimitsReadable) return 'limitsUnreadable';
  if (limits.batteryEnabled && isBatteryLow(limits, conditions.battery)) return 'battery';
  if (limits.planEnabled && conditions.planUsedBytes >= getPlanLimitBytes(limits)) return 'plan';
  return null;
}
