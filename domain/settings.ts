import { z } from 'zod/v3';

export const settingsSchema = z.object({
  isOnboardingComplete: z.boolean(),
  /** False mutes routine notices, never alerts. */
  areNoticesEnabled: z.boolean(),
  speedTestUrl: z.string().nullable(),
  /** Keeps the foreground service running, so that a hotspot turned on elsewhere gets its limits. */
  isMonitoringEnabled: z.boolean(),
  isBluetoothTriggerEnabled: z.boolean(),
  bluetoothTriggerDevices: z.array(z.object({ address: z.string(), name: z.string() })),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  isOnboardingComplete: false,
  areNoticesEnabled: true,
  speedTestUrl: null,
  isMonitoringEnabled: false,
  isBluetoothTriggerEnabled: false,
  bluetoothTriggerDevices: [],
};

export function getBluetoothTriggerAddresses(settings: Settings): string[] {
  return settings.isBluetoothTriggerEnabled
    ? settings.bluetoothTriggerDevices.map(({ address }) => address)
    : [];
}
