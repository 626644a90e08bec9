import type { NetworkConfig } from '@/domain/hotspot-config';
import type { PermissionName, Permissions, PermissionStatus } from '@/domain/permissions';
import type { SpeedMeasurement, SpeedTestFailure } from '@/domain/speed-test';
import {
  TETHER_KINDS,
  type Battery,
  type BluetoothDevice,
  type Capabilities,
  type ControlMode,
  type ShizukuStatus,
  type SystemErrorCode,
  type SystemState,
  type TetherKind,
  type TetherState,
} from '@/domain/system';
import type {
  Alert,
  DeadlineAlarm,
  NotificationContent,
  OngoingNotification,
  WidgetState,
} from '@/modules/hotspot-service/types';

export type SimulatedClient = { mac: string; ip: string | null; hostname: string | null };
export type PostedNotification = NotificationContent & {
  kind: 'notice' | 'alert';
  tapAction: Alert['tapAction'];
};
export type PickerRequest = { mode: 'time' | 'date'; initialValue: Date; resolve(value: Date | null): void };

/** How the system answers a request: normally, never, or with an error code. */
export type RequestBehavior = 'confirm' | 'stall' | SystemErrorCode;

export type PhoneState = {
  // The phone and its owner's choices.
  apiLevel: number;
  shizukuStatus: ShizukuStatus;
  isCarrierRefusing: boolean;
  deniedPermissions: PermissionName[];
  /** What the owner answers to a permission prompt. */
  grantsRequestedPermissions: boolean;
  supportsBlocking: boolean;
  supportsBandSelection: boolean;
  unsupportedTethers: TetherKind[];
  uses24HourClock: boolean;
  firstWeekday: number;
  widgetCount: number;
  isScreenOn: boolean;
  isLocked: boolean;
  /** Android 14 and later freeze a process that has neither an activity nor a service. */
  freezesCachedProcess: boolean;
  battery: Battery;
  isBluetoothEnabled: boolean;
  pairedDevices: BluetoothDevice[];
  isCableConnected: boolean;

  // Networking.
  wifiState: SystemState['wifiState'];
  upstream: SystemState['upstream'];
  activeTethers: TetherKind[];
  systemConfig: NetworkConfig;
  blockedMacs: string[];
  /** Devices in range. They are connected while the hotspot is on and they are not blocked. */
  clients: SimulatedClient[];
  /** The clients' combined rate. */
  trafficMbps: number;
  speedTestOutcome: SpeedMeasurement | SpeedTestFailure;

  // Delays and faults.
  startBehavior: RequestBehavior;
  stopBehavior: RequestBehavior;
  tetherBehavior: RequestBehavior;
  configWriteError: SystemErrorCode | null;
  startDelayMs: number;
  stopDelayMs: number;
  binderDelayMs: number;
  counterLagMs: number;
  noticeDelayMs: number;
  isStateUnreadable: boolean;
  areCountersUnavailable: boolean;
  isClientListUnavailable: boolean;
  /** Storage keys that start with one of these prefixes fail; the empty string matches every key. */
  unreadableKeys: string[];
  unwritableKeys: string[];
  /** JavaScript runs no event, which leaves the timer deadline to the watchdog. */
  isJavaScriptHung: boolean;

  // What the app has done to the phone.
  hasRememberedCarrierRefusal: boolean;
  ongoingNotification: OngoingNotification | null;
  /** The notification shade, oldest first. */
  notifications: PostedNotification[];
  widget: WidgetState | null;
  isWidgetAcknowledgingTap: boolean;
  deadlineAlarm: DeadlineAlarm | null;
  scheduleAlarmEpochMs: number | null;
  bluetoothTriggerAddresses: string[];
  isWakeLockHeld: boolean;
  /** Such as `tetherSettings`, `shizuku` or `permission:nearbyDevices`, oldest first. */
  openedPages: string[];
  clipboard: { text: string; isSensitive: boolean } | null;
  sharedImageCount: number;
  pickerRequest: PickerRequest | null;
};

export const CONTROL_MODE_PRESETS: Record<ControlMode, Pick<PhoneState, 'apiLevel' | 'shizukuStatus'>> = {
  privileged: { apiLevel: 36, shizukuStatus: 'ready' },
  standard: { apiLevel: 34, shizukuStatus: 'notInstalled' },
  manual: { apiLevel: 36, shizukuStatus: 'notInstalled' },
};

export const DEFAULT_PHONE_STATE: PhoneState = {
  ...CONTROL_MODE_PRESETS.privileged,
  isCarrierRefusing: false,
  deniedPermissions: ['batteryExemption'],
  grantsRequestedPermissions: true,
  supportsBlocking: true,
  supportsBandSelection: true,
  unsupportedTethers: [],
  uses24HourClock: true,
  firstWeekday: 1,
  widgetCount: 0,
  isScreenOn: true,
  isLocked: false,
  freezesCachedProcess: true,
  battery: { percent: 64, isCharging: false },
  isBluetoothEnabled: true,
  pairedDevices: [],
  isCableConnected: true,

  wifiState: 'off',
  upstream: 'cellular',
  activeTethers: [],
  systemConfig: { ssid: 'AndroidAP_4821', security: 'wpa2', password: 'factory-pass-4821', band: 'auto' },
  blockedMacs: [],
  clients: [],
  trafficMbps: 0,
  speedTestOutcome: {
    downloadMbps: 86.2,
    uploadMbps: 21.4,
    latencyMs: 34,
    durationMs: 6000,
    transferredBytes: 19_000_000,
    isApproximate: false,
  },

  startBehavior: 'confirm',
  stopBehavior: 'confirm',
  tetherBehavior: 'confirm',
  configWriteError: null,
  startDelayMs: 1500,
  stopDelayMs: 500,
  binderDelayMs: 0,
  counterLagMs: 0,
  noticeDelayMs: 0,
  isStateUnreadable: false,
  areCountersUnavailable: false,
  isClientListUnavailable: false,
  unreadableKeys: [],
  unwritableKeys: [],
  isJavaScriptHung: false,

  hasRememberedCarrierRefusal: false,
  ongoingNotification: null,
  notifications: [],
  widget: null,
  isWidgetAcknowledgingTap: false,
  deadlineAlarm: null,
  scheduleAlarmEpochMs: null,
  bluetoothTriggerAddresses: [],
  isWakeLockHeld: false,
  openedPages: [],
  clipboard: null,
  sharedImageCount: 0,
  pickerRequest: null,
};

export function getPermissions({ apiLevel, deniedPermissions }: PhoneState): Permissions {
  function getStatus(name: PermissionName, isRequired = true): PermissionStatus {
    if (!isRequired) return 'notRequired';
    return deniedPermissions.includes(name) ? 'denied' : 'granted';
  }
  return {
    nearbyDevices: getStatus('nearbyDevices'),
    notifications: getStatus('notifications'),
    writeSettings: getStatus('writeSettings', apiLevel < 36),
    exactAlarms: getStatus('exactAlarms', apiLevel >= 31),
    bluetooth: getStatus('bluetooth', apiLevel >= 31),
    batteryExemption: getStatus('batteryExemption', apiLevel >= 31),
    isNearbyDevicesLocation: apiLevel < 33,
  };
}

export function getCapabilities(state: PhoneState): Capabilities {
  const isPrivileged = state.shizukuStatus === 'ready';
  const isStandard = getPermissions(state).writeSettings === 'granted' && !state.hasRememberedCarrierRefusal;
  const fallbackMode = isStandard ? 'standard' : 'manual';
  return {
    controlMode: isPrivileged ? 'privileged' : fallbackMode,
    canToggleHotspot: isPrivileged || isStandard,
    canConfigureHotspot: isPrivileged,
    canReadMacAddresses: isPrivileged,
    canBlockClients: isPrivileged && state.supportsBlocking,
    canSelectBand: isPrivileged && state.supportsBandSelection,
    shizukuStatus: state.shizukuStatus,
  };
}

function getUnmetRequirement(state: PhoneState, kind: TetherKind): TetherState['unmetRequirement'] {
  if (kind !== 'bluetooth') return state.isCableConnected ? null : 'cable';
  if (getPermissions(state).bluetooth === 'denied') return 'bluetoothPermission';
  return state.isBluetoothEnabled ? null : 'bluetoothEnabled';
}

export function getSystemState(state: PhoneState): SystemState {
  const tethers = TETHER_KINDS.map((kind) => {
    const unmetRequirement = getUnmetRequirement(state, kind);
    return {
      kind,
      active: unmetRequirement === 'bluetoothPermission' ? null : state.activeTethers.includes(kind),
      supported: !state.unsupportedTethers.includes(kind),
      unmetRequirement,
    };
  });
  return { wifiState: state.wifiState, upstream: state.upstream, tethers };
}

export function getConnectedClients({ wifiState, clients, blockedMacs }: PhoneState): SimulatedClient[] {
  return wifiState === 'on' ? clients.filter(({ mac }) => !blockedMacs.includes(mac.toLowerCase())) : [];
}

export function addNotification(state: PhoneState, notification: PostedNotification): Partial<PhoneState> {
  // Android drops the notifications of an app that may not post them, without an error.
  if (state.deniedPermissions.includes('notifications')) return {};
  return { notifications: [...state.notifications.filter(({ id }) => id !== notification.id), notification] };
}
