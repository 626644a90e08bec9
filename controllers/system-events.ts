import type { HeadlessEvent } from '@/domain/system-event';

import type { Context } from './context';
import type { Controllers } from './create-controllers';
import type { Reconciler } from './reconciler';
import { selectOpenSession } from './selectors';

/** Routes an event that can start the process. The caller has reconciled, and settles afterwards. */
export async function routeHeadlessEvent(
  event: HeadlessEvent,
  { stores }: Context,
  controllers: Controllers,
): Promise<void> {
  const { toggle, limits, watch, bluetoothTrigger } = controllers;
  switch (event.type) {
    case 'toggleRequested':
      return toggle.toggle('widget');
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

/** Queues the events of a running process. Settling reads the new state, so some handlers are empty. */
export function subscribeToSystemEvents(
  context: Context,
  controllers: Controllers,
  { reconcile, refresh }: Reconciler,
): void {
  const { services, stores, dispatch } = context;
  const { hotspot, lifecycle } = services;
  const { session, system, devices, speedTest } = controllers;

  hotspot.addListener('stateChanged', ({ errorCode }) =>
    dispatch('stateChanged', () => errorCode && session.failStart(errorCode)),
  );
  hotspot.addListener('clientsChanged', () => dispatch('clientsChanged', devices.invalidateClients));
  hotspot.addListener('capabilitiesChanged', () => dispatch('capabilitiesChanged', reconcile));
  hotspot.addListener('batteryChanged', () => dispatch('batteryChanged', system.readBattery));
  hotspot.addListener('timerFired', () => dispatch('timerFired', () => undefined));

  stores.system.setState({ isForeground: lifecycle.isForeground() });
  lifecycle.addForegroundListener((isForeground) => {
    stores.system.setState({ isForeground });
    // JavaScript timers stop in the background, so the test's own timeout would not fire.
    if (!isForeground) speedTest.cancelTest('backgrounded');
    void dispatch('foregroundChanged', () => (isForeground ? refresh() : undefined));
  });
}
