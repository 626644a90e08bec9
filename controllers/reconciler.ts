import { RECORD_NAMES } from '@/store/create-stores';

import type { Context } from './context';
import type { Controllers } from './create-controllers';
import { selectIsRecordUnreadable } from './selectors';
import { AUTOMATION_UNREADABLE_ALERT } from './text/notifications';

/** A wakeup that is still overdue after settling, because its step failed, must not spin in a busy loop. */
const OVERDUE_RETRY_MS = 250;

type Steps = Record<string, () => unknown>;

export type Reconciler = {
  /** Reads the records and the phone, and brings the session in line. It precedes every decision to start or stop. */
  reconcileState(): Promise<void>;
  /** Reconciles, and then runs the schedules that are due. */
  refreshState(): Promise<void>;
  /** Follows every event: does whatever is due, publishes the result and sets the timer. */
  settleState(): Promise<void>;
};

export function createReconciler({ services, stores }: Context, controllers: Controllers): Reconciler {
  const { system, session, sessionSync, sessionWriter, history, config, devices, meter, limits, warnings } =
    controllers;
  const { watch, toggle, schedules, bluetoothTrigger, tethering, surfaces, diagnostics } = controllers;

  /** One failing system call must not keep a later step from enforcing a limit. */
  async function runSteps(steps: Steps): Promise<void> {
    for (const [name, step] of Object.entries(steps)) {
      try {
        await step();
      } catch (error) {
        diagnostics.logError(name, error);
      }
    }
  }

  async function loadRecords(): Promise<void> {
    await Promise.all(RECORD_NAMES.map((name) => stores[name].loadValue()));
  }

  /** In the foreground, a toast says so. */
  function reportUnreadableAutomation(): Promise<void> {
    const isUnreadable =
      selectIsRecordUnreadable(stores, 'schedules') || selectIsRecordUnreadable(stores, 'settings');
    return isUnreadable && !stores.system.getState().isForeground
      ? services.notifications.postAlert(AUTOMATION_UNREADABLE_ALERT)
      : services.notifications.dismissAlert(AUTOMATION_UNREADABLE_ALERT.id);
  }

  function advanceStartupPhase(from: 'loading' | 'checking', to: 'checking' | 'ready'): void {
    if (stores.system.getState().startupPhase === from) stores.system.setState({ startupPhase: to });
  }

  async function reconcileState(): Promise<void> {
    surfaces.invalidatePublishedValues();
    await runSteps({
      loadRecords,
      reportUnreadableAutomation,
      readPermissions: system.readPermissions,
      readBattery: system.readBattery,
      readWidgetCount: system.readWidgetCount,
      // Screens appear before the capabilities are known, which can take 5 s on a cold start.
      markChecking: () => advanceStartupPhase('loading', 'checking'),
      readCapabilities: system.readCapabilities,
      finalizeSession: history.finalizeSession,
      syncSession: sessionSync.syncSession,
      // A first start writes its configuration while it is starting.
      adoptSystemConfig: () => stores.session.getValue()?.state !== 'starting' && config.adoptSystemConfig(),
      readBlockedClients: devices.readBlockedClients,
      markReady: () => advanceStartupPhase('checking', 'ready'),
    });
  }

  async function refreshState(): Promise<void> {
    await reconcileState();
    await schedules.runDueSchedules();
  }

  /** Writes staged changes and retries failed writes. The session has its own write policy. */
  async function flushRecords(): Promise<void> {
    for (const name of RECORD_NAMES) {
      if (name !== 'session') await stores[name].flushChanges();
    }
  }

  function setTimer(): void {
    const wakeups = [watch, session, meter, limits, warnings, bluetoothTrigger, devices, tethering].flatMap(
      (controller) => controller.getWakeups(),
    );
    if (wakeups.length === 0) return services.background.clearTimer();
    const delayMs = Math.min(...wakeups.map((wakeup) => wakeup.elapsedMs)) - services.clock.getElapsedMs();
    const keepsCpuAwake = wakeups.some((wakeup) => wakeup.keepsCpuAwake);
    services.background.setTimer(delayMs > 0 ? Math.ceil(delayMs) : OVERDUE_RETRY_MS, keepsCpuAwake);
  }

  async function settleState(): Promise<void> {
    await runSteps({
      syncSession: sessionSync.syncSession,
      refreshClients: devices.refreshClientsIfDue,
      pollCounters: meter.pollIfDue,
      enforceLimits: limits.enforceLimits,
      stopAfterDisconnect: bluetoothTrigger.stopIfDue,
      runOverdueSchedules: () => schedules.isAlarmOverdue() && refreshState(),
      runDeferredRequest: toggle.runDeferredRequest,
      postWarnings: warnings.postDueWarnings,
      syncTethers: tethering.syncRequests,
      publishDeadlineAlarm: surfaces.publishDeadlineAlarm,
      publishWidget: surfaces.publishWidget,
      publishBluetoothTrigger: surfaces.publishBluetoothTrigger,
      logChanges: diagnostics.logChanges,
      saveUsage: sessionWriter.saveUsageIfDue,
      flushRecords,
      // Last, because stopping the service lets Android freeze the process.
      publishForegroundService: surfaces.publishForegroundService,
    });
    setTimer();
  }

  return { reconcileState, refreshState, settleState };
}
