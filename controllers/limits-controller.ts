import { findReachedLimit, limitSettingsSchema, type LimitKind, type LimitSettings } from '@/domain/limits';
import {
  ALERT_INTERVAL_MS,
  applyLimits,
  canExtendTimer,
  extendTimer,
  getTimerDeadlineElapsedMs,
  type Session,
} from '@/domain/session';

import { toTimeouts, type Context, type Wakeup } from './context';
import type { MeterController } from './meter-controller';
import { selectCapabilities, selectOpenSession } from './selectors';
import type { SessionController } from './session-controller';
import type { SessionWriter } from './session-writer';
import type { SystemController } from './system-controller';
import { createStillOnAlert, getStillOnAlertId, getWarningId } from './text/notifications';

export type LimitsController = {
  /** Stops the hotspot at a reached limit; without control, alerts every minute instead. */
  enforceLimits(): Promise<void>;
  /** The limit that `limits` would reach at once in the open session. */
  findExceededLimit(limits: LimitSettings): LimitKind | null;
  saveLimits(limits: LimitSettings): Promise<boolean>;
  extendTimer(sessionId: string): Promise<void>;
  getWakeups(): Wakeup[];
};

type Dependencies = {
  sessionWriter: SessionWriter;
  session: SessionController;
  system: SystemController;
  meter: MeterController;
};

export function createLimitsController(
  { services, stores }: Context,
  dependencies: Dependencies,
): LimitsController {
  const { clock, notifications } = services;
  const { sessionWriter, system, meter } = dependencies;

  function findLimit(session: Session): LimitKind | null {
    return findReachedLimit(session.limits, meter.getReadings(session));
  }

  /** No traffic flows while starting, and a session that is already stopping has its reason. */
  function isEnforceable(session: Session): boolean {
    return session.state === 'on' || (session.state !== 'starting' && session.isRestarting);
  }

  async function alertOwner(session: Session, limit: LimitKind): Promise<void> {
    await notifications.postAlert(createStillOnAlert(session, limit));
    const change = {
      stopReason: limit,
      isRestarting: false,
      actionDeadlineElapsedMs: clock.getElapsedMs() + ALERT_INTERVAL_MS,
    };
    if (session.stopReason === limit) sessionWriter.stageChange(change);
    else await sessionWriter.saveChange(change);
  }

  async function withdrawAlert(session: Session): Promise<void> {
    await sessionWriter.saveChange({ stopReason: null, actionDeadlineElapsedMs: null });
    await notifications.dismissAlert(getStillOnAlertId(session));
  }

  async function enforceLimits(): Promise<void> {
    const session = selectOpenSession(stores);
    if (!session || !isEnforceable(session)) return;
    const limit = findLimit(session);
    const isAlerting = session.stopReason !== null;
    if (limit === null) {
      if (isAlerting) await withdrawAlert(session);
      return;
    }
    const isAlertDue = !isAlerting || clock.getElapsedMs() >= (session.actionDeadlineElapsedMs ?? 0);
    if (isAlertDue) await system.readCapabilities();
    if (selectCapabilities(stores).canToggleHotspot) await dependencies.session.stopSession(limit);
    else if (isAlertDue) await alertOwner(session, limit);
  }

  function findExceededLimit(limits: LimitSettings): LimitKind | null {
    const session = selectOpenSession(stores);
    return session && findLimit(applyLimits(session, limits));
  }

  async function saveLimits(input: LimitSettings): Promise<boolean> {
    const limits = limitSettingsSchema.parse(input);
    const isSaved = await stores.limits.updateValue(() => limits);
    if (selectOpenSession(stores)) await sessionWriter.saveChange((session) => applyLimits(session, limits));
    return isSaved;
  }

  async function extendSessionTimer(sessionId: string): Promise<void> {
    const session = selectOpenSession(stores);
    if (session?.id !== sessionId || !canExtendTimer(session)) return;
    const elapsedMs = clock.getElapsedMs();
    await sessionWriter.saveChange((current) => extendTimer(current, elapsedMs));
    await notifications.dismissAlert(getWarningId(session));
  }

  function getWakeups(): Wakeup[] {
    const session = selectOpenSession(stores);
    const isTimerPending = session !== null && isEnforceable(session) && session.stopReason === null;
    return isTimerPending ? toTimeouts([getTimerDeadlineElapsedMs(session)]) : [];
  }

  return { enforceLimits, findExceededLimit, saveLimits, extendTimer: extendSessionTimer, getWakeups };
}
