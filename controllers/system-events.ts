import type { HeadlessEvent } from '@/domain/system-event';

import type { Context } from './context';
import type { Controllers } from './create-controllers';
import type { Reconciler } from './reconciler';
import { selectOpenSession } from './selectors';

const DOUBLE_TAP_INTERVAL_MS = 1000;

async function routeHeadlessEvent(
  event: HeadlessEvent,
  { stores }: Context,
  controllers: Controllers,
): Promise<void> {
  const { toggle, limits, watch, bluetoothTrigger } = controllers;
  switch (event.type) {
    case 'toggleRequested':
      return toggle.toggleHotspot('widget');
    case 'stopRequested':
      if (event.sessionId === null || event.sessionId === selectOpenSession(stores)?.id)
        await toggle.turnOff('user');
      return;
    case 'extendRequested':
      return limits.extendTimer(event.sessionId);
    case 'systemPageOpened':
      return watch.beginWatch('systemPage');
    case 'bluetoothConnected':
      return bluetoothTrigger.handleConnected(event.address);
    case 'bluetoothDisconnected':
      return bluetoothTrigger.handleDisconnected(event.address);
    // These only wake the process. What is due follows from the stores and the clock, so a stale one changes nothing.
    case 'deadlineReached':
    case 'scheduleDue':
    case 'reconcileRequested':
      return;
  }
}

/** Returns the function that queues an event that can start the process. */
export function createHeadlessDispatcher(
  context: Context,
  controllers: Controllers,
  { reconcileState }: Reconciler,
): (event: HeadlessEvent) => void {
  const { clock } = context.services;
  let nextTapElapsedMs = 0;

  async function queueEvent(event: HeadlessEvent): Promise<void> {
    await context.dispatchEvent(event.type, async () => {
      await reconcileState();
      await routeHeadlessEvent(event, context, controllers);
      await controllers.schedules.runDueSchedules();
    });
  }

  /** A fast stop would let the second tap of a double tap start the hotspot again, so that tap only redraws. */
  async function dispatchTap(event: HeadlessEvent): Promise<void> {
    if (clock.getElapsedMs() < nextTapElapsedMs) return queueEvent({ type: 'reconcileRequested' });
    nextTapElapsedMs = Infinity;
    await queueEvent(event);
    nextTapElapsedMs = clock.getElapsedMs() + DOUBLE_TAP_INTERVAL_MS;
  }

  return (event) => void (event.type === 'toggleRequested' ? dispatchTap(event) : queueEvent(event));
}

/** Queues the events of a running process. Settling reads the new state, so some handlers are empty. */
export function subscribeToSystemEvents(
  context: Context,
  controllers: Controllers,
  { reconcileState, refreshState }: Reconciler,
): void {
  const { services, stores, dispatchEvent } = context;
  const { hotspot, lifecycle } = services;
  const { session, system, devices, speedTest } = controllers;

  hotspot.addListener('stateChanged', ({ errorCode }) =>
    dispatchEvent('stateChanged', () => errorCode && session.failStart(errorCode)),
  );
  hotspot.addListener('clientsChanged', () => dispatchEvent('clientsChanged', devices.invalidateClients));
  hotspot.addListener('capabilitiesChanged', () => dispatchEvent('capabilitiesChanged', reconcileState));
  hotspot.addListener('batteryChanged', () => dispatchEvent('batteryChanged', system.readBattery));
  hotspot.addListener('timerFired', () => dispatchEvent('timerFired', () => undefined));

  stores.system.setState({ isForeground: lifecycle.isForeground() });
  lifecycle.addForegroundListener((isForeground) => {
    stores.system.setState({ isForeground });
    // JavaScript timers stop in the background, so the test's own timeout would not fire.
    if (!isForeground) speedTest.cancelTest('backgrounded');
    void dispatchEvent('foregroundChanged', () => (isForeground ? refreshState() : undefined));
  });
}
