import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Runtime } from '@/controllers/create-runtime';
import type { HeadlessEvent } from '@/domain/system-event';
import type { OngoingNotification, WidgetState } from '@/modules/hotspot-service/types';
import type { RecordName, RecordValue } from '@/store/create-stores';
import { RECORD_FORMATS } from '@/store/records';

import { createAccessPoint } from './access-point';
import { createAlarmManager } from './alarm-manager';
import { createProcessHost } from './app-process';
import { createFakeBackgroundService } from './fake-background-service';
import { createFakeDeviceServices, type PhoneRecords } from './fake-device-services';
import { createFakeHotspotService } from './fake-hotspot-service';
import { createFakeSpeedTestService } from './fake-speed-test-service';
import { createMobileCounters, type MobileCounters } from './mobile-counters';
import { DEFAULT_PHONE_STATE, type PhoneState } from './phone-state';
import { openPage, type Platform } from './platform';
import { broadcastStateChanges } from './system-broadcasts';
import { createVirtualClock, type VirtualClock } from './virtual-clock';

export type StoredRecords = { [Name in RecordName]?: RecordValue<Name> };

export type PhoneOptions = {
  startTime: Date;
  state?: Partial<PhoneState>;
  /** What the app's storage holds before its first process starts. */
  records?: StoredRecords;
};

/** A phone with the app installed. Each action resolves once the app has reacted, without any time passing. */
export type SimulatedPhone = PhoneRecords & {
  store: StoreApi<PhoneState>;
  clock: VirtualClock;
  counters: MobileCounters;
  getState(): PhoneState;
  /** Null while the process is dead. */
  getRuntime(): Runtime | null;
  /** `listener` runs before each service call, with a name such as `storage.setItem`. It may kill the process. */
  addCallListener(listener: (name: string) => void): void;

  updateState(changes: Partial<PhoneState>): Promise<void>;
  advanceTime(durationMs: number): Promise<void>;
  setWallClock(time: Date): Promise<void>;
  /** Turns the hotspot on or off outside the app. */
  setHotspotOn(isOn: boolean): Promise<void>;
  setBluetoothConnected(address: string, isConnected: boolean): Promise<void>;

  openApp(): Promise<Runtime>;
  leaveApp(): Promise<void>;
  killProcess(): void;
  /** Shizuku does not survive a reboot. */
  rebootPhone(downtimeMs?: number): Promise<void>;
  dispatchHeadlessEvent(event: HeadlessEvent): Promise<void>;

  tapWidget(): Promise<void>;
  /** On a locked phone, the tile only stops; anything else waits for an unlock, which this does not perform. */
  tapTile(): Promise<void>;
  tapNotification(id: string): Promise<void>;
  tapOngoingAction(eventType: OngoingNotification['actions'][number]['eventType']): Promise<void>;
  answerPicker(value: Date | null): Promise<void>;
};

export function createSimulatedPhone({ startTime, state, records = {} }: PhoneOptions): SimulatedPhone {
  const store = createStore<PhoneState>(() => ({ ...DEFAULT_PHONE_STATE, ...state }));
  const clock = createVirtualClock(startTime);
  const counters = createMobileCounters(store, clock);
  const callListeners: ((name: string) => void)[] = [];
  const host = createProcessHost({
    store,
    clock,
    createServices: () => ({
      ...deviceServices,
      background,
      hotspot: createFakeHotspotService(platform, accessPoint),
      speedTest: createFakeSpeedTestService(platform),
    }),
    onCall: (name) => callListeners.forEach((listener) => listener(name)),
    onKill: () => background.clearTimer(),
  });
  const platform: Platform = { store, clock, host, counters };
  const storedEntries = Object.entries(records).map(
    ([name, value]) => [RECORD_FORMATS[name as RecordName].key, JSON.stringify(value)] as const,
  );
  const phoneRecords: PhoneRecords = {
    storage: new Map(storedEntries),
    notificationLog: [],
    storageWriteLog: [],
  };
  const accessPoint = createAccessPoint(platform);
  const alarms = createAlarmManager(platform, accessPoint);
  const background = createFakeBackgroundService(platform, alarms);
  const deviceServices = createFakeDeviceServices(platform, phoneRecords);
  broadcastStateChanges(platform);

  /** Wraps an action so that it resolves once the app has reacted. */
  function createAction<Parameters extends unknown[], Result>(
    action: (...parameters: Parameters) => Result,
  ): (...parameters: Parameters) => Promise<Result> {
    return async (...parameters) => {
      const result = action(...parameters);
      await clock.advanceTime(0);
      return result;
    };
  }

  function performTap(tapAction: WidgetState['tapAction']): void {
    if (tapAction === 'openApp') {
      host.bringToForeground();
    } else if (tapAction === 'openSystemPage') {
      openPage(platform, 'tetherSettings');
      host.dispatchHeadlessEvent({ type: 'systemPageOpened' });
    } else {
      store.setState({ isWidgetAcknowledgingTap: true });
      host.dispatchHeadlessEvent({ type: 'toggleRequested' });
    }
  }

  function tapWidget(): void {
    performTap(store.getState().widget?.tapAction ?? 'openApp');
  }

  function tapTile(): void {
    const { isLocked, widget } = store.getState();
    if (!isLocked) tapWidget();
    else if (widget?.state === 'on') host.dispatchHeadlessEvent({ type: 'stopRequested', sessionId: null });
  }

  function tapNotification(id: string): void {
    const { notifications } = store.getState();
    const notification = notifications.find((candidate) => candidate.id === id);
    if (!notification) throw new Error(`no notification has id ${id}`);
    store.setState({ notifications: notifications.filter((other) => other !== notification) });
    performTap(notification.tapAction);
  }

  function tapOngoingAction(type: OngoingNotification['actions'][number]['eventType']): void {
    const notification = store.getState().ongoingNotification;
    if (!notification?.sessionId || !notification.actions.some((action) => action.eventType === type)) {
      throw new Error(`the ongoing notification has no action with eventType ${type}`);
    }
    if (type === 'systemPageOpened') performTap('openSystemPage');
    else host.dispatchHeadlessEvent({ type, sessionId: notification.sessionId });
  }

  function setWallClock(time: Date): void {
    clock.setTime(time);
    alarms.setScheduleAlarm(store.getState().scheduleAlarmEpochMs);
    host.dispatchHeadlessEvent({ type: 'reconcileRequested' });
  }

  function setBluetoothConnected(address: string, isConnected: boolean): void {
    const { bluetoothTriggerAddresses, deniedPermissions } = store.getState();
    if (!bluetoothTriggerAddresses.includes(address) || deniedPermissions.includes('bluetooth')) return;
    host.dispatchUnexemptEvent({
      type: isConnected ? 'bluetoothConnected' : 'bluetoothDisconnected',
      address,
    });
  }

  function rebootPhone(downtimeMs = 60_000): void {
    host.killProcess();
    store.setState(({ shizukuStatus }) => ({
      shizukuStatus: shizukuStatus === 'notInstalled' ? shizukuStatus : 'notRunning',
      wifiState: 'off',
      activeTethers: [],
      hasRememberedCarrierRefusal: false,
      notifications: [],
      widget: null,
      isWidgetAcknowledgingTap: false,
      deadlineAlarm: null,
      scheduleAlarmEpochMs: null,
    }));
    clock.beginBoot(downtimeMs);
    counters.resetAfterReboot();
    host.dispatchHeadlessEvent({ type: 'reconcileRequested' });
  }

  function answerPicker(value: Date | null): void {
    const { pickerRequest } = store.getState();
    if (!pickerRequest) throw new Error('answerPicker requires an open picker, but pickerRequest is null');
    store.setState({ pickerRequest: null });
    pickerRequest.resolve(value);
  }

  return {
    ...phoneRecords,
    store,
    clock,
    counters,
    getState: store.getState,
    getRuntime: host.getRuntime,
    addCallListener: (listener) => callListeners.push(listener),
    updateState: createAction((changes: Partial<PhoneState>) => store.setState(changes)),
    advanceTime: clock.advanceTime,
    setWallClock: createAction(setWallClock),
    setHotspotOn: createAction(accessPoint.setOn),
    setBluetoothConnected: createAction(setBluetoothConnected),
    openApp: createAction(host.bringToForeground),
    leaveApp: createAction(host.sendToBackground),
    killProcess: host.killProcess,
    rebootPhone: createAction(rebootPhone),
    dispatchHeadlessEvent: createAction(host.dispatchHeadlessEvent),
    tapWidget: createAction(tapWidget),
    tapTile: createAction(tapTile),
    tapNotification: createAction(tapNotification),
    tapOngoingAction: createAction(tapOngoingAction),
    answerPicker: createAction(answerPicker),
  };
}
