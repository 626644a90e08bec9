import {
  beginMetering,
  endSession,
  getMeteredDurationMs,
  getTimerDeadlineElapsedMs,
  meterSession,
  stopReasonSchema,
  type EndReason,
  type Session,
} from '@/domain/session';
import { MS_PER_MINUTE } from '@/domain/units';

import type { ConfigController } from './config-controller';
import type { Context } from './context';
import type { MeterController } from './meter-controller';
import {
  selectAreLimitsReadable,
  selectIsOnSystemPage,
  selectIsRecordDamaged,
  selectOpenSession,
} from './selectors';
import type { SessionController } from './session-controller';
import type { SessionWriter } from './session-writer';
import type { SystemController } from './system-controller';
import { RESTART_FAILED_MESSAGE } from './text/labels';
import { getEndNoticeId, LIMITS_UNREADABLE_ALERT, MANUAL_START_ALERT_ID } from './text/notifications';
import type { WatchController } from './watch-controller';

/** A session that ended unobserved is charged the counters' growth only if its last reading is at most this old. */
const MAX_UNOBSERVED_MS = 15 * MS_PER_MINUTE;

/** The half of the session state machine that follows the system: On and Off are set only on its word. */
export type SessionSyncController = {
  /** Reads the hotspot's state, and then adopts, confirms, ends or times out the session. */
  syncSession(): Promise<void>;
};

type Dependencies = {
  sessionWriter: SessionWriter;
  session: SessionController;
  system: SystemController;
  watch: WatchController;
  config: ConfigController;
  meter: MeterController;
};

export function createSessionSyncController(
  { services, stores, getNow }: Context,
  dependencies: Dependencies,
): SessionSyncController {
  const { clock, notifications } = services;
  const { sessionWriter, session: requests, system, watch, config, meter } = dependencies;
  let hasProcessSeenOn = false;

  async function confirmOn(session: Session): Promise<void> {
    if (session.startedElapsedMs !== null && session.state !== 'starting') return;
    if (session.startedElapsedMs === null) {
      const counters = await meter.readCounters();
      const now = getNow();
      sessionWriter.stageChange((current) => beginMetering(current, counters, now));
    }
    watch.endWatch();
    await sessionWriter.saveChange(
      session.state === 'starting' ? { state: 'on', isRestarting: false, actionDeadlineElapsedMs: null } : {},
    );
    await notifications.dismissAlert(MANUAL_START_ALERT_ID);
    await config.confirmStartedConfig();
  }

  /** The late confirmation of a start keeps that start's trigger, and a stop that was requested in the meantime. */
  async function adoptLateStart(previous: Session): Promise<void> {
    const session = await requests.openSession(previous.trigger);
    sessionWriter.stageChange({ bluetoothAddresses: previous.bluetoothAddresses });
    await confirmOn(session);
    const stopReason = stopReasonSchema.safeParse(previous.endReason).data;
    if (stopReason) await requests.stopSession(stopReason);
    else await notifications.dismissAlert(getEndNoticeId(previous));
  }

  async function adoptHotspot(): Promise<void> {
    // Battery events stop between sessions, so the stored level can be hours old.
    await system.readBattery();
    const previous = stores.session.getValue();
    if (previous && stores.status.getValue().watch?.reason === 'lateStart') return adoptLateStart(previous);
    if (selectIsRecordDamaged(stores, 'session') || !selectAreLimitsReadable(stores)) {
      await notifications.postAlert(LIMITS_UNREADABLE_ALERT);
    }
    await confirmOn(await requests.openSession('external'));
  }

  function inferEndReason(session: Session): EndReason {
    if (session.stopReason) return session.stopReason;
    if (clock.getElapsedMs() >= (getTimerDeadlineElapsedMs(session) ?? Infinity)) return 'timer';
    if (selectIsOnSystemPage(stores)) return 'user';
    return session.isRestarting ? 'error' : 'system';
  }

  /** For a session whose end nobody saw: what the counters have added since may be the phone's own traffic. */
  function endAtLastReading(session: Session, reason: EndReason): Promise<void> {
    const endTime = new Date(Date.parse(session.startedAt) + getMeteredDurationMs(session));
    return requests.closeSession((current) => endSession(current, reason, endTime));
  }

  async function confirmOff(session: Session): Promise<void> {
    if (session.state === 'starting') return;
    const isStopPending =
      session.state === 'stopping' && clock.getElapsedMs() < (session.actionDeadlineElapsedMs ?? 0);
    if (session.isRestarting && isStopPending) return requests.startAgain();

    const reason = inferEndReason(session);
    if (!hasProcessSeenOn && clock.getElapsedMs() - session.meteredElapsedMs > MAX_UNOBSERVED_MS) {
      return endAtLastReading(session, reason === 'error' ? 'system' : reason);
    }
    // Android turns the hotspot off and on again when its name or password is edited there.
    if (session.state !== 'stopping') await watch.beginWatch('externalStop');
    const counters = await meter.readCounters();
    const now = getNow();
    await requests.closeSession((current) => ({
      ...endSession(meterSession(current, counters, now), reason, now.time),
      errorMessage: reason === 'error' ? RESTART_FAILED_MESSAGE : null,
    }));
  }

  async function syncSession(): Promise<void> {
    const storedSession = selectOpenSession(stores);
    if (storedSession && storedSession.bootCount !== clock.getBootCount())
      await endAtLastReading(storedSession, 'system');
    watch.expireWatch();

    await system.readState();
    const { wifiState } = stores.system.getState();
    const session = selectOpenSession(stores);
    if (wifiState === 'on') {
      hasProcessSeenOn = true;
      await (session ? confirmOn(session) : adoptHotspot());
    } else if (wifiState === 'off' && session) {
      await confirmOff(session);
    }
    await requests.handleActionDeadline();
  }

  return { syncSession };
}
