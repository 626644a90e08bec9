import { MAX_LATENESS_MS } from '@/domain/schedule';
import type { Session, StartTrigger, StopReason } from '@/domain/session';
import type { StartBlocker } from '@/domain/start-blocker';

import type { Context } from './context';
import {
  selectCapabilities,
  selectOpenSession,
  selectStartBlocker,
  selectUnattendedStartBlocker,
} from './selectors';
import type { SessionController } from './session-controller';
import { describeStartBlocker } from './text/labels';
import { createManualStartAlert, createRefusalNotice, createStillOnAlert } from './text/notifications';
import type { WatchController } from './watch-controller';

/**
 * Turns a request from any trigger into a start, a stop, a refusal or a prompt, by preconditions and control mode.
 * Callers reconcile with the system first.
 */
export type ToggleController = {
  toggleHotspot(trigger: 'app' | 'widget'): Promise<void>;
  turnOn(trigger: StartTrigger): Promise<void>;
  turnOff(reason: StopReason): Promise<void>;
  /** Carries out a start that arrived during Stopping, or a stop that arrived without control, once it can. */
  runDeferredRequest(): Promise<void>;
  /** Opens Android's hotspot page and watches for the owner's change. */
  openSystemPage(): Promise<void>;
  dismissRefusal(): void;
};

/** A request is dropped once it is later than a schedule may be. */
type DeferredRequest = ({ trigger: StartTrigger } | { reason: StopReason }) & { endElapsedMs: number };

type Dependencies = {
  session: SessionController;
  watch: WatchController;
  publishForegroundService(): Promise<boolean>;
};

/** Stopping for good, as opposed to the first half of a restart. */
function isEnding(session: Session | null): boolean {
  return session?.state === 'stopping' && !session.isRestarting;
}

export function createToggleController(
  { services, stores, postNotice }: Context,
  dependencies: Dependencies,
): ToggleController {
  const { clock, notifications } = services;
  const { session, watch } = dependencies;
  let deferredRequest: DeferredRequest | null = null;

  async function openSystemPage(): Promise<void> {
    await watch.beginWatch('systemPage');
    // Android allows the service to start only while the app is still in the foreground.
    await dependencies.publishForegroundService();
    await services.hotspot.openTetherSettings();
  }

  async function refuseStart(blocker: StartBlocker, trigger: StartTrigger): Promise<void> {
    const lastRefusal = { blocker, trigger, at: clock.getTime().toISOString() };
    await stores.status.updateValue((status) => ({ ...status, lastRefusal }));
    const { isNearbyDevicesLocation } = stores.system.getState().permissions;
    void postNotice(createRefusalNotice(trigger, describeStartBlocker(blocker, isNearbyDevicesLocation)));
  }

  async function turnOn(trigger: StartTrigger): Promise<void> {
    const openSession = selectOpenSession(stores);
    deferredRequest = isEnding(openSession)
      ? { trigger, endElapsedMs: clock.getElapsedMs() + MAX_LATENESS_MS }
      : null;
    if (openSession) return;
    const isFromHome = trigger === 'app';
    const blocker = (isFromHome ? selectStartBlocker : selectUnattendedStartBlocker)(stores, clock.getTime());
    if (blocker) {
      // Home derives the blocker from the same stores, and shows it beside the toggle.
      if (!isFromHome) await refuseStart(blocker, trigger);
    } else if (selectCapabilities(stores).canToggleHotspot) {
      await session.startSession(trigger);
    } else if (isFromHome) {
      await openSystemPage();
    } else {
      await notifications.postAlert(createManualStartAlert(trigger));
    }
  }

  async function turnOff(reason: StopReason): Promise<void> {
    deferredRequest = null;
    const openSession = selectOpenSession(stores);
    if (!openSession) return;
    if (selectCapabilities(stores).canToggleHotspot) {
      if (!isEnding(openSession)) await session.stopSession(openSession.stopReason ?? reason);
    } else if (reason === 'user' && stores.system.getState().isForeground) {
      await openSystemPage();
    } else {
      deferredRequest = { reason, endElapsedMs: clock.getElapsedMs() + MAX_LATENESS_MS };
      // Android does not let a background process open a page, so the alert's tap does.
      await notifications.postAlert(createStillOnAlert(openSession, reason));
    }
  }

  async function toggleHotspot(trigger: 'app' | 'widget'): Promise<void> {
    const openSession = selectOpenSession(stores);
    if (!openSession) return turnOn(trigger);
    if (openSession.state === 'starting' || openSession.state === 'stopping') return;
    const canRetryRestart = openSession.isRestarting && selectCapabilities(stores).canToggleHotspot;
    return canRetryRestart ? session.stopSession(null) : turnOff('user');
  }

  async function runDeferredRequest(): Promise<void> {
    if (deferredRequest === null) return;
    const openSession = selectOpenSession(stores);
    if (clock.getElapsedMs() > deferredRequest.endElapsedMs) deferredRequest = null;
    else if ('trigger' in deferredRequest) {
      if (openSession?.state !== 'stopping') await turnOn(deferredRequest.trigger);
    } else if (!openSession || selectCapabilities(stores).canToggleHotspot)
      await turnOff(deferredRequest.reason);
  }

  function dismissRefusal(): void {
    stores.status.stageChange((status) => ({ ...status, lastRefusal: null }));
  }

  return { toggleHotspot, turnOn, turnOff, runDeferredRequest, openSystemPage, dismissRefusal };
}
