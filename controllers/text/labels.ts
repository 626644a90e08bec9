import type { NetworkConfig } from '@/domain/hotspot-config';
import { getDataLimitBytes, getEnabledLimits, type LimitKind, type LimitSettings } from '@/domain/limits';
import type { EndReason, SessionState } from '@/domain/session';
import type { StartBlocker } from '@/domain/start-blocker';
import type { ControlMode, SystemErrorCode, TetherKind } from '@/domain/system';
import { formatBytes, formatMinutes } from '@/utils/format';

export const STATE_LABELS: Record<SessionState, string> = {
  off: 'Off',
  starting: 'Starting',
  on: 'On',
  stopping: 'Stopping',
  error: 'Error',
};

export const CHECKING_LABEL = 'Checking…';

export const CONTROL_MODE_LABELS: Record<ControlMode, string> = {
  privileged: 'Full control',
  standard: 'Standard',
  manual: 'Alerts only',
};

export const SECURITY_LABELS: Record<NetworkConfig['security'], string> = {
  open: 'Open',
  wpa2: 'WPA2',
  wpa3Transition: 'WPA2/WPA3',
  wpa3: 'WPA3',
};

export const TETHER_LABELS: Record<TetherKind, string> = {
  bluetooth: 'Bluetooth',
  usb: 'USB',
  ethernet: 'Ethernet',
};

export const END_REASON_LABELS: Record<EndReason, string> = {
  user: 'You turned it off',
  timer: 'The timer ended',
  data: 'Data limit reached',
  battery: 'Battery limit reached',
  plan: 'Plan limit reached',
  idle: 'No devices connected',
  schedule: 'Scheduled stop',
  bluetooth: 'Bluetooth device disconnected',
  system: 'Turned off outside Spotkeeper',
  error: 'Couldn’t start',
};

export type FailureCause = SystemErrorCode | 'timeout' | 'serviceRefused';

export const SYSTEM_ERROR_MESSAGES: Record<FailureCause, string> = {
  permissionDenied: 'Android doesn’t let Spotkeeper do this. Use its hotspot settings instead.',
  carrierRefused: 'Your carrier only allows sharing from Android’s hotspot settings.',
  unsupported: 'This phone doesn’t support it.',
  noChannel: 'No Wi-Fi channel is free on this band. Try another band.',
  invalidConfig: 'Android rejected these hotspot settings. Try another band or security type.',
  serviceUnavailable:
    'Android’s sharing service isn’t available. Check that airplane mode is off, then try again.',
  internalError: 'Android reported a problem. Try again.',
  timeout: 'Android didn’t answer within 15 seconds. Try again.',
  serviceRefused: 'Android didn’t let Spotkeeper run in the background. Check Permissions in Settings.',
};

export const RESTART_FAILED_MESSAGE = 'It couldn’t restart with your new settings.';
export const STILL_ON_MESSAGE = 'The hotspot is still on';

export function describeStartBlocker(blocker: StartBlocker, isNearbyDevicesLocation: boolean): string {
  const descriptions: Record<StartBlocker, string> = {
    onboarding: 'Finish setting up Spotkeeper first',
    nearbyDevices: `Can’t start without the ${isNearbyDevicesLocation ? 'location' : 'nearby devices'} permission`,
    notifications: 'Can’t start without the notifications permission',
    writeSettings: 'Can’t start without permission to modify system settings',
    exactAlarms: 'Can’t start a timer without the alarms permission',
    limitsUnreadable: 'Your saved limits couldn’t be read',
    battery: 'Can’t start: the battery is at or below your limit',
    plan: 'Can’t start: this cycle’s plan limit is used up',
  };
  return descriptions[blocker];
}

/** One short phrase per enabled limit, such as "30 min" or "20% battery". */
export function describeLimits(limits: LimitSettings): string[] {
  const descriptions: Record<LimitKind, string> = {
    timer: formatMinutes(limits.timerMinutes),
    data: formatBytes(getDataLimitBytes(limits)),
    battery: `${limits.batteryPercent}% battery`,
    plan: `${limits.planGb} GB plan`,
    idle: `${formatMinutes(limits.idleMinutes)} idle`,
  };
  return getEnabledLimits(limits).map((kind) => descriptions[kind]);
}
