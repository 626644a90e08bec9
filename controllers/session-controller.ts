import type { NetworkConfig } from '@/domain/hotspot-config';
import {
  beginMetering,
  CONFIRMATION_TIMEOUT_MS,
  createSession,
  endSession,
  getMeteredDurationMs,
  getStopRetryDelayMs,
  getTimerDeadlineElapsedMs,
  meterSession,
  type EndReason,
  type Session,
  type StartTrigger,
  type StopReason,
} from '@/domain/session';
import type { SystemErrorCode } from '@/domain/system';
import type { RequestResult } from '@/modules/hotspot-service/types';

import type { ConfigController } from './config-controller';
import { toTimeouts, type Context, type Wakeup } from './context';
import type { HistoryController } from './history-controller';
import type { MeterController } from './meter-controller';
import {
  selectAreLimitsReadable,
  selectCapabilities,
  selectIsOnSystemPage,
  selectOpenSession,
} from './selectors';
import type { SessionWriter } from './session-writer';
import type { SystemController } from './system-controller';
import { STILL_ON_MESSAGE, SYSTEM_ERROR_MESSAGES, type FailureCause } from './text/labels';
import { createStillOnAlert, LIMITS_UNREADABLE_ALERT, MANUAL_START_ALERT_ID } from './text/notifications';
import type { WatchController } from './watch-controller';

/** The session state machine. It issues requests, and changes to On or Off only on the system's word. */
export type SessionController = {
  /** Requires `canToggleHotspot` and no open session. */
  start(trigger: StartTrigger): Promise<void>;
  /** Requires `canToggleHotspot` and an open session. A null `reason` restarts the hotspot within the session. */
  stop(reason: StopReason | null): Promise<void>;
  /** Fails the start in progress, if there is one. */
  failStart(cause: FailureCause): Promise<void>;
  /** Brings the session in line with the latest system state, and handles its timeouts. */
  followSystem(): Promise<void>;
  /** Repeats the stop request that an earlier process may not have sent. */
  resumeStop(): void;
  dismissError(): Promise<void>;
  getWakeups(): Wakeup[];
};

type Dependencies = {
  sessionWriter: SessionWriter;
  system: SystemController;
  watch: WatchController;
  config: ConfigController;
  history: HistoryController;
  meter: MeterController;
  publishForegroundService(): Promise<boolean>;
};

export function createSessionController(context: Context, dependencies: Dependencies): SessionController {
  const { services, stores, getNow } = context;
  const { hotspot, clock, notifications } = services;
  const { sessionWriter, system, watch, config, history, meter } = dependencies;

  function getConfirmationDeadline(): number {
    return clock.getElapsedMs() + CONFIRMATION_TIMEOUT_MS;
  }

  /** A refusal is a later event, and is ignored once its session has ended. */
  function observeRequest(
    request: Promise<RequestResult>,
    onRefusal: (code: SystemErrorCode) => Promise<void>,
  ): void {
    const sessionId = selectOpenSession(stores)?.id;
    void request
      .catch((): RequestResult => 'internalError')
      .then((errorCode) => {
        if (errorCode === null) return;
        void context.dispatch('requestRefused', async () => {
          if (selectOpenSession(stores)?.id === sessionId) await onRefusal(errorCode);
        });
      });
  }

  function requestStart(networkConfig: NetworkConfig | null): void {
    observeRequest(hotspot.start(networkConfig), failStart);
  }

  function requestStop(): void {
    observeRequest(hotspot.stop(), async () => {
      // A refusal only brings the timeout forward: `followSystem` checks that the hotspot is still on.
      if (selectOpenSession(stores)?.state === 'stopping') {
        sessionWriter.stage({ actionDeadlineElapsedMs: clock.getElapsedMs() });
      }
    });
  }

  async function openSession(trigger: StartTrigger): Promise<Session> {
    const options = { id: services.random.createId(), trigger, limits: stores.limits.getValue() };
    const session = createSession({ ...options, bootCount: clock.getBootCount() }, getNow());
    await sessionWriter.replace(session);
    stores.status.stage((status) =>
      status.hasStartedBefore && !status.lastRefusal
        ? status
        : { ...status, hasStartedBefore: true, lastRefusal: null },
    );
    return session;
  }

  async function adoptSession(): Promise<Session> {
    const { loadStatus } = stores.session.getState();
    const mayReplaceLostSession = loadStatus === 'corrupt' || loadStatus === 'unreadable';
    if (mayReplaceLostSession || !selectAreLimitsReadable(stores))
      await notifications.postAlert(LIMITS_UNREADABLE_ALERT);
    return openSession('external');
  }

  async function start(trigger: StartTrigger): Promise<void> {
    const firstConfig = await config.prepareFirstStart();
    await openSession(trigger);
    // Without the service nothing would enforce the limits, so the hotspot is not started.
    if (await dependencies.publishForegroundService()) requestStart(firstConfig);
    else await failStart('serviceRefused');
  }

  async function stop(reason: StopReason | null): Promise<void> {
    if (selectOpenSession(stores)?.state === 'starting') await watch.beginWatch('lateStart');
    await sessionWriter.save({
      state: 'stopping',
      stopReason: reason,
      isRestarting: reason === null,
      errorMessage: null,
      actionDeadlineElapsedMs: getConfirmationDeadline(),
    });
    requestStop();
  }

  async function closeSession(change: (session: Session) => Session): Promise<void> {
    await sessionWriter.save(change);
    if (selectIsOnSystemPage(stores)) watch.endWatch();
    await history.finalizeSession();
  }

  async function failStart(cause: FailureCause): Promise<void> {
    if (selectOpenSession(stores)?.state !== 'starting') return;
    if (cause === 'timeout') await watch.beginWatch('lateStart');
    const { time } = getNow();
    await closeSession((session) => ({
      ...endSession(session, 'error', time),
      errorMessage: SYSTEM_ERROR_MESSAGES[cause],
    }));
    // A first start can fail before its generated configuration reaches the system.
    await config.adoptSystemConfig();
  }

  /** The session stays open and metered, and the stop is retried with backoff. */
  async function failStop(session: Session): Promise<void> {
    const failedStopCount = session.failedStopCount + 1;
    const change = {
      state: 'error' as const,
      errorMessage: STILL_ON_MESSAGE,
      failedStopCount,
      actionDeadlineElapsedMs: clock.getElapsedMs() + getStopRetryDelayMs(failedStopCount),
    };
    // A retry is not a state change, so it waits for the periodic write.
    if (session.state === 'error') sessionWriter.stage(change);
    else await sessionWriter.save(change);
    await system.readCapabilities();
    resumeStop();
    await notifications.postAlert(createStillOnAlert(session, session.stopReason));
  }

  function resumeStop(): void {
    const state = selectOpenSession(stores)?.state;
    if ((state === 'stopping' || state === 'error') && selectCapabilities(stores).canToggleHotspot)
      requestStop();
  }

  async function confirmOn(session: Session): Promise<void> {
    if (session.startedElapsedMs !== null && session.state !== 'starting') return;
    if (session.startedElapsedMs === null) {
      const counters = await meter.readCounters();
      const now = getNow();
      sessionWriter.stage((current) => beginMetering(current, counters, now));
    }
    watch.endWatch();
    await sessionWriter.save(
      session.state === 'starting' ? { state: 'on', isRestarting: false, actionDeadlineElapsedMs: null } : {},
    );
    await notifications.dismissAlert(MANUAL_START_ALERT_ID);
    await config.adoptSystemConfig();
  }

  function inferEndReason(session: Session): EndReason {
    if (session.stopReason) return session.stopReason;
    if (clock.getElapsedMs() >= (getTimerDeadlineElapsedMs(session) ?? Infinity)) return 'timer';
    return selectIsOnSystemPage(stores) ? 'user' : 'system';
  }

  async function confirmOff(session: Session): Promise<void> {
    if (session.state === 'starting') return;
    if (session.isRestarting) {
      await sessionWriter.save({
        state: 'starting',
        errorMessage: null,
        failedStopCount: 0,
        actionDeadlineElapsedMs: getConfirmationDeadline(),
      });
      requestStart(null);
      return;
    }
    const counters = await meter.readCounters();
    const now = getNow();
    const reason = inferEndReason(session);
    await closeSession((current) => endSession(meterSession(current, counters, now), reason, now.time));
  }

  /** Counters and monotonic times of an earlier boot mean nothing now, so the session ends at its last reading. */
  function endSessionOfEarlierBoot(session: Session): Promise<void> {
    const endTime = new Date(Date.parse(session.startedAt) + getMeteredDurationMs(session));
    return closeSession((current) => endSession(current, 'system', endTime));
  }

  async function handleActionDeadline(session: Session): Promise<void> {
    if (clock.getElapsedMs() < (session.actionDeadlineElapsedMs ?? Infinity)) return;
    if (session.state === 'starting') await failStart('timeout');
    else if (session.state !== 'on') await failStop(session);
  }

  async function followSystem(): Promise<void> {
    const storedSession = selectOpenSession(stores);
    if (storedSession && storedSession.bootCount !== clock.getBootCount())
      await endSessionOfEarlierBoot(storedSession);

    const { wifiState } = stores.system.getState();
    const session = selectOpenSession(stores);
    if (wifiState === 'on') await confirmOn(session ?? (await adoptSession()));
    else if (wifiState === 'off' && session) await confirmOff(session);

    const pendingSession = selectOpenSession(stores);
    if (pendingSession) await handleActionDeadline(pendingSession);
  }

  async function dismissError(): Promise<void> {
    if (stores.session.getValue()?.endReason === 'error') await sessionWriter.save({ state: 'off' });
  }

  return {
    start,
    stop,
    failStart,
    followSystem,
    resumeStop,
    dismissError,
    getWakeups: () => toTimeouts([selectOpenSession(stores)?.actionDeadlineElapsedMs]),
  };
}
