import type { BackgroundService } from '@/services/background-service';

import type { AlarmManager } from './alarm-manager';
import type { Platform } from './platform';
import type { ScheduledTask } from './virtual-clock';

export function createFakeBackgroundService(
  { store, clock, host }: Platform,
  alarms: AlarmManager,
): BackgroundService {
  let timerTask: ScheduledTask | null = null;
  let isWaitingForScreen = false;

  function clearTimer(): void {
    timerTask?.cancel();
    isWaitingForScreen = false;
    if (store.getState().isWakeLockHeld) store.setState({ isWakeLockHeld: false });
  }

  function setTimer(delayMs: number, keepsCpuAwake: boolean): void {
    timerTask?.cancel();
    isWaitingForScreen = false;
    if (store.getState().isWakeLockHeld !== keepsCpuAwake) store.setState({ isWakeLockHeld: keepsCpuAwake });
    timerTask = clock.scheduleTask(delayMs, () => {
      // With the screen off and no wake lock, the CPU sleeps.
      isWaitingForScreen = !keepsCpuAwake && !store.getState().isScreenOn;
      if (!isWaitingForScreen) host.emitEvent('timerFired');
    });
  }

  store.subscribe(({ isScreenOn }) => {
    if (isScreenOn && isWaitingForScreen) setTimer(0, false);
  });

  return {
    setTimer,
    clearTimer,
    setDeadlineAlarm: async (alarm) => alarms.setDeadlineAlarm(alarm),
    setScheduleAlarm: async (epochMs) => alarms.setScheduleAlarm(epochMs),
    async setForegroundService(ongoingNotification) {
      if (ongoingNotification !== null && !host.canStartService()) return false;
      store.setState({ ongoingNotification });
      return true;
    },
    setWidgetState: async (widget) => store.setState({ widget, isWidgetAcknowledgingTap: false }),
    getWidgetCount: async () => store.getState().widgetCount,
    setBluetoothTriggerAddresses: async (bluetoothTriggerAddresses) =>
      store.setState({ bluetoothTriggerAddresses }),
  };
}
