import { z } from 'zod/v3';

import { billingRuleSchema } from './billing-cycle';
import type { NumberRange } from './number-input';
import type { Battery } from './system';
import { BYTES_PER_GB, BYTES_PER_MB, MS_PER_MINUTE } from './units';

export const LIMIT_RANGES = {
  timerMinutes: { min: 1, max: 1440 },
  dataMb: { min: 1, max: 102_400 },
  batteryPercent: { min: 1, max: 99 },
  planGb: { min: 0.1, max: 10_000 },
  idleMinutes: { min: 1, max: 1440 },
};

export const LIMIT_PRESETS = {
  timerMinutes: [5, 15, 30],
  dataMb: [50, 100, 150],
  batteryPercent: [10, 15, 20],
  idleMinutes: [5, 10, 30],
};

function createRangeSchema({ min, max }: NumberRange): z.ZodNumber {
  return z.number().min(min).max(max);
}

export const limitSettingsSchema = z.object({
  timerEnabled: z.boolean(),
  timerMinutes: createRangeSchema(LIMIT_RANGES.timerMinutes).int(),
  dataEnabled: z.boolean(),
  dataMb: createRangeSchema(LIMIT_RANGES.dataMb).int(),
  batteryEnabled: z.boolean(),
  batteryPercent: createRangeSchema(LIMIT_RANGES.batteryPercent).int(),
  planEnabled: z.boolean(),
  planGb: createRangeSchema(LIMIT_RANGES.planGb),
  planCycle: billingRuleSchema,
  idleEnabled: z.boolean(),
  idleMinutes: createRangeSchema(LIMIT_RANGES.idleMinutes).int(),
});

export type LimitSettings = z.infer<typeof limitSettingsSchema>;

export const DEFAULT_LIMITS: LimitSettings = {
  timerEnabled: false,
  timerMinutes: 30,
  dataEnabled: false,
  dataMb: 150,
  batteryEnabled: false,
  batteryPercent: 20,
  planEnabled: false,
  planGb: 10,
  planCycle: { kind: 'monthly', startDay: 1 },
  idleEnabled: false,
  idleMinutes: 10,
};

/** In evaluation order. */
export const LIMIT_KINDS = ['timer', 'data', 'battery', 'plan', 'idle'] as const;
export type LimitKind = (typeof LIMIT_KINDS)[number];

export type LimitReadings = {
  /** Time since the start, less the extensions granted to the session. */
  timerMs: number;
  usedBytes: number;
  battery: Battery;
  planUsedBytes: number;
  /** How long the client list has been confirmed empty; 0 when it is unavailable. */
  idleMs: number;
};

export const MAX_POLL_INTERVAL_MS = 10_000;
const MIN_POLL_INTERVAL_MS = 250;
/** 1,000 Mbps. */
const MAX_BYTES_PER_MS = 125_000;

export function getEnabledLimits(limits: LimitSettings): LimitKind[] {
  return LIMIT_KINDS.filter((kind) => limits[`${kind}Enabled`]);
}

export function getDataLimitBytes(limits: LimitSettings): number {
  return limits.dataMb * BYTES_PER_MB;
}

export function getPlanLimitBytes(limits: LimitSettings): number {
  return Math.round(limits.planGb * BYTES_PER_GB);
}

export function isBatteryLow(limits: LimitSettings, { percent, isCharging }: Battery): boolean {
  return percent !== null && percent <= limits.batteryPercent && !isCharging;
}

/** The consumed fraction of each limit, enabled or not. A limit is reached at 1. */
export function getLimitProgress(limits: LimitSettings, readings: LimitReadings): Record<LimitKind, number> {
  const { percent, isCharging } = readings.battery;
  return {
    timer: readings.timerMs / (limits.timerMinutes * MS_PER_MINUTE),
    data: readings.usedBytes / getDataLimitBytes(limits),
    battery: percent === null || isCharging ? 0 : (100 - percent) / (100 - limits.batteryPercent),
    plan: readings.planUsedBytes / getPlanLimitBytes(limits),
    idle: readings.idleMs / (limits.idleMinutes * MS_PER_MINUTE),
  };
}

export function findReachedLimit(limits: LimitSettings, readings: LimitReadings): LimitKind | null {
  const progress = getLimitProgress(limits, readings);
  return getEnabledLimits(limits).find((kind) => progress[kind] >= 1) ?? null;
}

export function findNearestLimit(limits: LimitSettings, readings: LimitReadings): LimitKind | null {
  const progress = getLimitProgress(limits, readings);
  return getEnabledLimits(limits).sort((first, second) => progress[second] - progress[first])[0] ?? null;
}

/** Bytes until the nearer of the data limit and the plan limit; Infinity when both are off. */
export function getRemainingBytes(limits: LimitSettings, readings: LimitReadings): number {
  return Math.min(
    limits.dataEnabled ? getDataLimitBytes(limits) - readings.usedBytes : Infinity,
    limits.planEnabled ? getPlanLimitBytes(limits) - readings.planUsedBytes : Infinity,
  );
}

/** The time that `remainingBytes` would take at 1,000 Mbps, between 250 ms and 10 s. */
export function getPollIntervalMs(remainingBytes: number): number {
  const transferMs = Math.floor(remainingBytes / MAX_BYTES_PER_MS);
  return Math.min(MAX_POLL_INTERVAL_MS, Math.max(MIN_POLL_INTERVAL_MS, transferMs));
}
