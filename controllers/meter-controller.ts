import { getUsedBytes, isValidReading } from '@/domain/data-usage';
import {
  getEnabledLimits,
  getPollIntervalMs,
  getRemainingBytes,
  MAX_POLL_INTERVAL_MS,
  type LimitReadings,
  type LimitSettings,
} from '@/domain/limits';
import { meterSession, type Session } from '@/domain/session';
import { MS_PER_MINUTE } from '@/domain/units';

import type { Context, Wakeup } from './context';
import type { DevicesController } from './devices-controller';
import { selectCapabilities, selectClientCount, selectOpenSession, selectPlanUsedBytes } from './selectors';
import type { SessionWriter } from './session-writer';
import { METERING_FAILED_ALERT, METERING_FAILED_ALERT_ID } from './text/notifications';

const METERING_FAILURE_TIMEOUT_MS = 30_000;

/** Polls the mobile data counters, for the session limit, the plan limit and the usage history alike. */
export type MeterController = {
  /** A failed read is an empty reading, so that it holds up no state change. */
  readCounters(): Promise<Record<string, number>>;
  /** Alerts when a byte limit has had no valid reading for 30 s. */
  pollIfDue(): Promise<void>;
  getReadings(session: Session): LimitReadings;
  getWakeups(): Wakeup[];
};

function hasByteLimit(limits: LimitSettings): boolean {
  return limits.dataEnabled || limits.planEnabled;
}

export function createMeterController(
  { services, stores, getNow, logError }: Context,
  { sessionWriter, devices }: { sessionWriter: SessionWriter; devices: DevicesController },
): MeterController {
  const { clock, notifications } = services;
  let meteringFailure: { sessionId: string; startElapsedMs: number; isAlerted: boolean } | null = null;

  function readCounters(): Promise<Record<string, number>> {
    return services.hotspot.getDataCounters().catch((error) => {
      logError('getDataCounters', error);
      return {};
    });
  }

  function getReadings(session: Session): LimitReadings {
    const { limits, startedElapsedMs, extensionMinutes } = session;
    const { time, elapsedMs } = getNow();
    return {
      timerMs: elapsedMs - (startedElapsedMs ?? elapsedMs) - extensionMinutes * MS_PER_MINUTE,
      usedBytes: getUsedBytes(session.usage),
      battery: stores.system.getState().battery,
      planUsedBytes: limits.planEnabled ? selectPlanUsedBytes(stores, limits, time) : 0,
      idleMs: devices.getIdleMs(),
    };
  }

  /** A subnet probe is too stale to rule traffic out; only the system's own client list does. */
  function hasNoClient(): boolean {
    const hasOtherTether = stores.system.getState().tethers.some((tether) => tether.active);
    return (
      selectCapabilities(stores).canReadMacAddresses && selectClientCount(stores) === 0 && !hasOtherTether
    );
  }

  function getNextPollElapsedMs(session: Session): number {
    const canExceedLimit = session.stopReason === null && !hasNoClient();
    const remainingBytes = getRemainingBytes(session.limits, getReadings(session));
    return (
      session.meteredElapsedMs + (canExceedLimit ? getPollIntervalMs(remainingBytes) : MAX_POLL_INTERVAL_MS)
    );
  }

  function getMeteredSession(): Session | null {
    const session = selectOpenSession(stores);
    return session?.startedElapsedMs === null ? null : session;
  }

  async function trackFailure(session: Session, counters: Record<string, number>): Promise<void> {
    const isExpectingReading =
      hasByteLimit(session.limits) && stores.system.getState().upstream === 'cellular';
    if (!isExpectingReading || Object.values(counters).some(isValidReading)) return clearFailure();
    if (meteringFailure?.sessionId !== session.id) {
      meteringFailure = { sessionId: session.id, startElapsedMs: clock.getElapsedMs(), isAlerted: false };
    }
    if (
      meteringFailure.isAlerted ||
      clock.getElapsedMs() - meteringFailure.startElapsedMs < METERING_FAILURE_TIMEOUT_MS
    )
      return;
    await notifications.postAlert(METERING_FAILED_ALERT);
    meteringFailure.isAlerted = true;
  }

  async function clearFailure(): Promise<void> {
    if (meteringFailure?.isAlerted) await notifications.dismissAlert(METERING_FAILED_ALERT_ID);
    meteringFailure = null;
  }

  async function pollIfDue(): Promise<void> {
    const session = getMeteredSession();
    if (!session) return clearFailure();
    if (clock.getElapsedMs() < getNextPollElapsedMs(session)) return;
    const counters = await readCounters();
    const now = getNow();
    sessionWriter.stageChange((current) => meterSession(current, counters, now));
    await trackFailure(session, counters);
  }

  function getWakeups(): Wakeup[] {
    const session = getMeteredSession();
    if (!session) return [];
    // The battery limit is driven by broadcasts, and a wake lock would drain what it protects.
    const keepsCpuAwake = getEnabledLimits(session.limits).some((kind) => kind !== 'battery');
    return [{ elapsedMs: getNextPollElapsedMs(session), keepsCpuAwake }];
  }

  return { readCounters, pollIfDue, getReadings, getWakeups };
}
