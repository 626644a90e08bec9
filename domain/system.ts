import { z } from 'zod/v3';

export const capabilitiesSchema = z.object({
  controlMode: z.enum(['privileged', 'standard', 'manual']),
  canToggleHotspot: z.boolean(),
  canConfigureHotspot: z.boolean(),
  canReadMacAddresses: z.boolean(),
  canBlockClients: z.boolean(),
  canSelectBand: z.boolean(),
  shizukuStatus: z.enum(['notInstalled', 'notRunning', 'notGranted', 'ready']),
});

export type Capabilities = z.infer<typeof capabilitiesSchema>;
export type ControlMode = Capabilities['controlMode'];
export type ShizukuStatus = Capabilities['shizukuStatus'];

export const MINIMUM_CAPABILITIES: Capabilities = {
  controlMode: 'manual',
  canToggleHotspot: false,
  canConfigureHotspot: false,
  canReadMacAddresses: false,
  canBlockClients: false,
  canSelectBand: false,
  shizukuStatus: 'notInstalled',
};

export type SystemErrorCode =
  | 'permissionDenied'
  | 'carrierRefused'
  | 'unsupported'
  | 'noChannel'
  | 'invalidConfig'
  | 'serviceUnavailable'
  | 'internalError';

export const TETHER_KINDS = ['bluetooth', 'usb', 'ethernet'] as const;
export type TetherKind = (typeof TETHER_KINDS)[number];

export type TetherState = {
  kind: TetherKind;
  /** Null when Android does not reveal the state. */
  active: boolean | null;
  supported: boolean;
  unmetRequirement: 'bluetoothPermission' | 'bluetoothEnabled' | 'cable' | null;
};

export type SystemState = {
  /** `on`: a Wi-Fi interface is tethered. `changing`: none is, and the access point is enabling or disabling. */
  wifiState: 'on' | 'off' | 'changing';
  upstream: 'cellular' | 'wifi' | 'other' | 'none';
  tethers: TetherState[];
};

export type Client = {
  /** Null without `canReadMacAddresses`. */
  mac: string | null;
  /** Null until the client has a DHCP lease. */
  ip: string | null;
  hostname: string | null;
};

export type Battery = {
  /** A whole percent, or null when the level is unknown. */
  percent: number | null;
  isCharging: boolean;
};

export type BluetoothDevice = { address: string; name: string };
