import type { HeadlessEvent } from '@/domain/system-event';
import type { DeadlineAlarm } from '@/modules/hotspot-service/types';

import type { AccessPoint } from './access-point';
import { addNotification, getPermissions, type PostedNotification } from './phone-state';
import type { Platform } from './platform';
import type { ScheduledTask } from './virtual-clock';

const WATCHDOG_TIMEOUT_MS = 20_000;
const WATCHDOG_CONFIRMATION_MS = 5000;
/** How late an alarm fires without the exact alarm permission. */
const INEXACT_ALARM_DELAY_MS = 9 * 60_000;

/** The two alarms, which outlive the app's process, and the watchdog of the deadline alarm. */
export type AlarmManager = {
  setDeadlineAlarm(alarm: DeadlineAlarm | null): void;
  setScheduleAlarm(epochMs: number | null): void;
};

export function createAlarmManager({ store, clock, host }: Platform, accessPoint: AccessPoint): AlarmManager {
  let deadlineTask: ScheduledTask | null = null;
  let scheduleTask: ScheduledTask | null = null;

  function isExact(): boolean {
    return getPermissions(store.getState()).exactAlarms !== 'denied';
  }

  function dispatchAlarmEvent(event: HeadlessEvent): void {
    if (isExact()) host.dispatchHeadlessEvent(event);
    else host.dispatchUnexemptEvent(event);
  }

  function scheduleAlarm(delayMs: number, fire: () => void): ScheduledTask {
    return clock.scheduleTask(delayMs + (isExact() ? 0 : INEXACT_ALARM_DELAY_MS), fire);
  }

  function runWatchdog({ stoppedNotice, stillOnAlert }: DeadlineAlarm): void {
    accessPoint.requestStop();
    deadlineTask = clock.scheduleTask(WATCHDOG_CONFIRMATION_MS, () => {
      const state = store.getState();
      const notification: PostedNotification =
        state.wifiState === 'on'
          ? { ...stillOnAlert, kind: 'alert' }
          : { ...stoppedNotice, kind: 'notice', tapAction: 'openApp' };
      store.setState({ ...addNotification(state, notification), widget: null });
      host.dispatchHeadlessEvent({ type: 'reconcileRequested' });
    });
  }

  function fireDeadlineAlarm(alarm: DeadlineAlarm): void {
    store.setState({ deadlineAlarm: null });
    deadlineTask = clock.scheduleTask(WATCHDOG_TIMEOUT_MS, () => runWatchdog(alarm));
    dispatchAlarmEvent({ type: 'deadlineReached', sessionId: alarm.sessionId });
  }

  function fireScheduleAlarm(): void {
    store.setState({ scheduleAlarmEpochMs: null });
    dispatchAlarmEvent({ type: 'scheduleDue' });
  }

  return {
    setDeadlineAlarm(alarm) {
      deadlineTask?.cancel();
      deadlineTask =
        alarm &&
        scheduleAlarm(alarm.deadlineElapsedMs - clock.getElapsedMs(), () => fireDeadlineAlarm(alarm));
      store.setState({ deadlineAlarm: alarm });
    },
    setScheduleAlarm(epochMs) {
      scheduleTask?.cancel();
      scheduleTask =
        epochMs === null ? null : scheduleAlarm(epochMs - clock.getTime().getTime(), fireScheduleAlarm);
      store.setState({ scheduleAlarmEpochMs: epochMs });
    },
  };
}
