import { z } from 'zod/v3';

import { addBytesOverInterval } from './daily-bytes';
import { createDataUsage, dataUsageSchema, getUsedBytes, recordCounters } from './data-usage';
import { LIMIT_KINDS, limitSettingsSchema, type LimitSettings } from './limits';
import { MS_PER_MINUTE } from './units';

export const CONFIRMATION_TIMEOUT_MS = 15_000;
export const ALERT_INTERVAL_MS = MS_PER_MINUTE;
export const TIMER_EXTENSION_MINUTES = 15;

export const startTriggerSchema = z.enum(['app', 'widget', 'schedule', 'bluetooth', 'external']);
export const stopReasonSchema = z.enum(['user', ...LIMIT_KINDS, 'schedule', 'bluetooth']);
export const endReasonSchema = z.enum([...stopReasonSchema.options, 'system', 'error']);

/** Fields that end in `ElapsedMs` are monotonic times, valid only within the boot `bootCount`. */
export const sessionSchema = z.object({
  id: z.string(),
  /** `error` is a failed start when `endedAt` is set, and a failed stop when it is not. */
  state: z.enum(['off', 'starting', 'on', 'stopping', 'error']),
  trigger: startTriggerSchema,
  /** The time of the request until the system confirms On, then the time of the confirmation. */
  startedAt: z.string().datetime(),
  endedAt: z.string().datetime().nullable(),
  endReason: endReasonSchema.nullable(),
  errorMessage: z.string().nullable(),
  bootCount: z.number(),
  /** Null until the system confirms On. */
  startedElapsedMs: z.number().nullable(),

  limits: limitSettingsSchema,
  extensionMinutes: z.number(),
  postedWarningKeys: z.array(z.string()),

  startBytes: z.number(),
  currentBytes: z.number(),
  usage: dataUsageSchema,
  bytesByDay: z.record(z.number()),
  meteredElapsedMs: z.number(),

  /** Set from the moment a stop is due. In state `on`, the app cannot stop and is alerting instead. */
  stopReason: stopReasonSchema.nullable(),
  isRestarting: z.boolean(),
  /** When the pending request times out, or the next retry or alert is due. */
  actionDeadlineElapsedMs: z.number().nullable(),
  failedStopCount: z.number(),

  /** The trigger devices that are connected, in a session that Bluetooth started. */
  bluetoothAddresses: z.array(z.string()),
  bluetoothStopElapsedMs: z.number().nullable(),

  isEndNotified: z.boolean(),
  isArchived: z.boolean(),
});

export type Session = z.infer<typeof sessionSchema>;
export type SessionState = Session['state'];
export type StartTrigger = z.infer<typeof startTriggerSchema>;
export type StopReason = z.infer<typeof stopReasonSchema>;
export type EndReason = z.infer<typeof endReasonSchema>;

/** One instant on the wall clock and on the monotonic clock. */
export type Instant = { time: Date; elapsedMs: number };

type SessionOptions = { id: string; trigger: StartTrigger; limits: LimitSettings; bootCount: number };

export function createSession(options: SessionOptions, now: Instant): Session {
  return {
    ...options,
    state: 'starting',
    startedAt: now.time.toISOString(),
    endedAt: null,
    endReason: null,
    errorMessage: null,
    startedElapsedMs: null,
    extensionMinutes: 0,
    postedWarningKeys: [],
    startBytes: 0,
    currentBytes: 0,
    usage: createDataUsage(),
    bytesByDay: {},
    meteredElapsedMs: now.elapsedMs,
    stopReason: null,
    isRestarting: false,
    actionDeadlineElapsedMs: now.elapsedMs + CONFIRMATION_TIMEOUT_MS,
    failedStopCount: 0,
    bluetoothAddresses: [],
    bluetoothStopElapsedMs: null,
    isEndNotified: false,
    isArchived: false,
  };
}

export function isSessionOpen(session: Session | null): session is Session {
  return session !== null && session.endedAt === null;
}

/** Starts the session's clock and takes its counter baselines, unless that has been done. */
export function beginMetering(session: Session, counters: Record<string, number>, now: Instant): Session {
  if (session.startedElapsedMs !== null) return session;
  const usage = recordCounters(createDataUsage(), counters);
  const startBytes = Object.values(usage.baselines).reduce((sum, bytes) => sum + bytes, 0);
  return {
    ...session,
    startedAt: now.time.toISOString(),
    startedElapsedMs: now.elapsedMs,
    meteredElapsedMs: now.elapsedMs,
    usage,
    startBytes,
    currentBytes: startBytes,
  };
}

export function meterSession(session: Session, counters: Record<string, number>, now: Instant): Session {
  const usage = recordCounters(session.usage, counters);
  const newBytes = getUsedBytes(usage) - getUsedBytes(session.usage);
  const intervalStart = new Date(now.time.getTime() - (now.elapsedMs - session.meteredElapsedMs));
  return {
    ...session,
    usage,
    currentBytes: session.startBytes + getUsedBytes(usage),
    bytesByDay: addBytesOverInterval(session.bytesByDay, newBytes, intervalStart, now.time),
    meteredElapsedMs: now.elapsedMs,
  };
}

/** The monotonic time between the confirmation and the latest counter reading. */
export function getMeteredDurationMs({ startedElapsedMs, meteredElapsedMs }: Session): number {
  return startedElapsedMs === null ? 0 : meteredElapsedMs - startedElapsedMs;
}

export function endSession(session: Session, endReason: EndReason, time: Date): Session {
  return {
    ...session,
    state: endReason === 'error' ? 'error' : 'off',
    endedAt: time.toISOString(),
    endReason,
    errorMessage: null,
    stopReason: null,
    isRestarting: false,
    actionDeadlineElapsedMs: null,
  };
}

export function getTimerMinutes(session: Session): number {
  return session.limits.timerMinutes + session.extensionMinutes;
}

/** Null without a timer, and before the system confirms On. */
export function getTimerDeadlineElapsedMs(session: Session): number | null {
  if (!session.limits.timerEnabled || session.startedElapsedMs === null) return null;
  return session.startedElapsedMs + getTimerMinutes(session) * MS_PER_MINUTE;
}

export function canExtendTimer(session: Session): boolean {
  return session.state === 'on' && session.limits.timerEnabled;
}

/** Adds 15 minutes to the deadline, or to the current time when the deadline has passed. */
export function extendTimer(session: Session, elapsedMs: number): Session {
  const overdueMs = Math.max(0, elapsedMs - (getTimerDeadlineElapsedMs(session) ?? elapsedMs));
  const addedMinutes = Math.floor(overdueMs / MS_PER_MINUTE) + TIMER_EXTENSION_MINUTES;
  return { ...session, extensionMinutes: session.extensionMinutes + addedMinutes };
}

/** An extension belongs to the timer that it extended, so a changed timer drops it. */
export function applyLimits(session: Session, limits: LimitSettings): Session {
  const isSameTimer = limits.timerEnabled && limits.timerMinutes === session.limits.timerMinutes;
  return { ...session, limits, extensionMinutes: isSameTimer ? session.extensionMinutes : 0 };
}

/** 15 s after the first failure, then 30 s, then every minute. */
export function getStopRetryDelayMs(failedStopCount: number): number {
  return Math.min(ALERT_INTERVAL_MS, CONFIRMATION_TIMEOUT_MS * 2 ** (failedStopCount - 1));
}
