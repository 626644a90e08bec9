import type { NetworkConfig } from '@/domain/hotspot-config';
import {
  CONFIRMATION_TIMEOUT_MS,
  createSession,
  endSession,
  getStopRetryDelayMs,
  type Session,
  type StartTrigger,
  type StopReason,
} from '@/domain/session';
import type { SystemErrorCode } from '@/domain/system';
import type { RequestResult } from '@/modules/hotspot-service/types';

import type { ConfigController } from './config-controller';
import { toTimeouts, type Context, type Wakeup } from './context';
import type { HistoryController } from './history-controller';
import { selectCapabilities, selectOpenSession } from './selectors';
import type { SessionWriter } from './session-writer';
import type { SystemController } from './system-controller';
import { STILL_ON_MESSAGE, SYSTEM_ERROR_MESSAGES, type FailureCause } from './text/labels';
import { createStillOnAlert } from './text/notifications';
import type { WatchController } from './watch-controller';

/** The requests of the session state machine, and their failures. Only `SessionSyncController` sets On and Off. */
export type SessionController = {
  /** Stores a new session in state `starting`, without a request. */
  openSession(trigger: StartTrigger): Promise<Session>;
  closeSession(change: (session: Session) => Session): Promise<void>;
  /** Requires `canToggleHotspot` and no open session. */
  startSession(trigger: StartTrigger): Promise<void>;
  /** Requires `canToggleHotspot` and an open session. A null `reason` restarts the hotspot within the session. */
  stopSession(reason: StopReason | null): Promise<void>;
  /** The second half of a restart. */
  startAgain(): Promise<void>;
  /** Fails the start in progress, if there is one. */
  failStart(cause: FailureCause): Promise<void>;
  /** Fails the pending request once it has timed out, or retries a failed stop. */
  handleActionDeadline(): Promise<void>;
  /** Repeats the request that an earlier process may not have sent. */
  resumeRequest(): Promise<void>;
  dismissError(): Promise<void>;
  getWakeups(): Wakeup[];
};

type Dependencies = {
  sessionWriter: SessionWriter;
  system: SystemController;
  watch: WatchController;
  config: ConfigController;
  history: HistoryController;
  publishForegroundService(): Promise<boolean>;
};

export function createSessionController(context: Context, dependencies: Dependencies): SessionController {
  const { services, stores, getNow } = context;
  const { hotspot, clock, notifications } = services;
  const { sessionWriter, system, watch, config, history } = dependencies;

  function getConfirmationDeadline(): number {
    return clock.getElapsedMs() + CONFIRMATION_TIMEOUT_MS;
  }

  /** A refusal is a later event, and is ignored once its session has ended. */
  function observeRequest(
    request: Promise<RequestResult>,
    onRefusal: (code: SystemErrorCode) => unknown,
  ): void {
    const sessionId = selectOpenSession(stores)?.id;
    void request
      .catch((): RequestResult => 'internalError')
      .then((errorCode) => {
        if (errorCode === null) return;
        void context.dispatchEvent('requestRefused', async () => {
          if (selectOpenSession(stores)?.id === sessionId) await onRefusal(errorCode);
        });
      });
  }

  /** Without the service nothing would enforce the limits, so the hotspot is not started. */
  async function requestStart(networkConfig: NetworkConfig | null): Promise<void> {
    if (await dependencies.publishForegroundService())
      observeRequest(hotspot.start(networkConfig), failStart);
    else await failStart('serviceRefused');
  }

  function requestStop(): void {
    if (!selectCapabilities(stores).canToggleHotspot) return;
    observeRequest(hotspot.stop(), () => {
      // A refusal only brings the timeout forward, so that the hotspot is first checked to be still on.
      if (selectOpenSession(stores)?.state === 'stopping') {
        sessionWriter.stageChange({ actionDeadlineElapsedMs: clock.getElapsedMs() });
      }
    });
  }

  async function openSession(trigger: StartTrigger): Promise<Session> {
    const options = { id: services.random.createId(), trigger, limits: stores.limits.getValue() };
    const session = createSession({ ...options, bootCount: clock.getBootCount() }, getNow());
    await sessionWriter.replaceSession(session);
    stores.status.stageChange((status) =>
      status.hasStartedBefore && !status.lastRefusal
        ? status
        : { ...status, hasStartedBefore: true, lastRefusal: null },
    );
    return session;
  }

  async function closeSession(change: (session: Session) => Session): Promise<void> {
    await sessionWriter.saveChange(change);
    await history.finalizeSession();
  }

  async function startSession(trigger: StartTrigger): Promise<void> {
    const firstConfig = await config.prepareFirstStart();
    await openSession(trigger);
    await requestStart(firstConfig);
  }

  async function stopSession(reason: StopReason | null): Promise<void> {
    if (selectOpenSession(stores)?.state === 'starting') await watch.beginWatch('lateStart');
    await sessionWriter.saveChange({
      state: 'stopping',
      stopReason: reason,
      isRestarting: reason === null,
      errorMessage: null,
      actionDeadlineElapsedMs: getConfirmationDeadline(),
    });
    requestStop();
  }

  async function startAgain(): Promise<void> {
    await sessionWriter.saveChange({
      state: 'starting',
      failedStopCount: 0,
      actionDeadlineElapsedMs: getConfirmationDeadline(),
    });
    await requestStart(null);
  }

  async function failStart(cause: FailureCause): Promise<void> {
    if (selectOpenSession(stores)?.state !== 'starting') return;
    if (cause === 'timeout') await watch.beginWatch('lateStart');
    const { time } = getNow();
    await closeSession((session) => ({
      ...endSession(session, 'error', time),
      errorMessage: SYSTEM_ERROR_MESSAGES[cause],
    }));
    await config.discardUnconfirmedConfig();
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
    if (session.state === 'error') sessionWriter.stageChange(change);
    else await sessionWriter.saveChange(change);
    await system.readCapabilities();
    requestStop();
    await notifications.postAlert(createStillOnAlert(session, session.stopReason));
  }

  async function handleActionDeadline(): Promise<void> {
    const session = selectOpenSession(stores);
    if (!session || clock.getElapsedMs() < (session.actionDeadlineElapsedMs ?? Infinity)) return;
    if (session.state === 'starting') await failStart('timeout');
    else if (session.state !== 'on') await failStop(session);
  }

  async function resumeRequest(): Promise<void> {
    const state = selectOpenSession(stores)?.state;
    if (state === 'stopping' || state === 'error') requestStop();
    else if (state === 'starting' && stores.system.getState().wifiState === 'off') await requestStart(null);
  }

  async function dismissError(): Promise<void> {
    if (stores.session.getValue()?.endReason === 'error') await sessionWriter.saveChange({ state: 'off' });
  }

  return {
    openSession,
    closeSession,
    startSession,
    stopSession,
    startAgain,
    failStart,
    handleActionDeadline,
    resumeRequest,
    dismissError,
    getWakeups: () => toTimeouts([selectOpenSession(stores)?.actionDeadlineElapsedMs]),
  };
}
