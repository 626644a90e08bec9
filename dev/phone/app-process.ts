import type { StoreApi } from 'zustand/vanilla';

import { createRuntime, type Runtime } from '@/controllers/create-runtime';
import type { HeadlessEvent, ModuleEvents } from '@/domain/system-event';
import type { Services } from '@/services/create-services';

import { getPermissions, type PhoneState } from './phone-state';
import type { VirtualClock } from './virtual-clock';

const SERVICE_RESTART_DELAY_MS = 1000;

type EventName = keyof ModuleEvents | 'foregroundChanged';
type Listener = (payload: never) => void;

/** Android's view of the app's process: started by an activity or a headless event, and killed at any time. */
export type ProcessHost = {
  /** Null while the process is dead. */
  getRuntime(): Runtime | null;
  isForeground(): boolean;
  /** Whether Android would let the process start a foreground service now. */
  canStartService(): boolean;
  /** Starts the process if it is dead. */
  bringToForeground(): Runtime;
  sendToBackground(): void;
  /** For a source that Android allows to start the foreground service, such as an exact alarm or a tap. */
  dispatchHeadlessEvent(event: HeadlessEvent): void;
  /** For an inexact alarm, a widget update or a Bluetooth broadcast: the task may run without the service. */
  dispatchUnexemptEvent(event: HeadlessEvent): void;
  addListener(name: EventName, listener: Listener): void;
  emitEvent(name: EventName, payload?: unknown): void;
  /** Android restarts the sticky foreground service, if it was running. */
  killProcess(): void;
};

/** Service calls that a dead process would make: synchronous ones do nothing, and the others never return. */
const SYNCHRONOUS_METHODS = ['setTimer', 'clearTimer', 'addListener', 'addForegroundListener', 'cancel'];
const SIDE_EFFECT_FREE_SERVICES = ['appInfo', 'clock', 'random', 'lifecycle'];

function guardServices(services: Services, isAlive: () => boolean, onCall: (name: string) => void): Services {
  function guardMethod(
    serviceName: string,
    name: string,
    method: (...parameters: unknown[]) => unknown,
  ): unknown {
    return (...parameters: unknown[]) => {
      if (isAlive() && name !== 'addListener') onCall(`${serviceName}.${name}`);
      if (isAlive()) return method(...parameters);
      return SYNCHRONOUS_METHODS.includes(name) ? undefined : new Promise(() => undefined);
    };
  }
  const entries = Object.entries(services).map(([serviceName, service]) => {
    if (SIDE_EFFECT_FREE_SERVICES.includes(serviceName)) return [serviceName, service];
    const methods = Object.entries(service).map(([name, method]) => [
      name,
      guardMethod(serviceName, name, method),
    ]);
    return [serviceName, Object.fromEntries(methods)];
  });
  return Object.fromEntries(entries);
}

type Options = {
  store: StoreApi<PhoneState>;
  clock: VirtualClock;
  createServices(): Services;
  /** Runs before each service call of a living process, and may kill it. */
  onCall(name: string): void;
  onKill(): void;
};

export function createProcessHost({ store, clock, createServices, onCall, onKill }: Options): ProcessHost {
  let runtime: Runtime | null = null;
  let processId = 0;
  let isForeground = false;
  let headlessTaskCount = 0;
  let listeners: { name: EventName; listener: Listener }[] = [];
  let frozenEvents: (() => void)[] = [];

  function isServiceRunning(): boolean {
    return headlessTaskCount > 0 || store.getState().ongoingNotification !== null;
  }

  function startOrThaw(): Runtime {
    const ownId = processId;
    runtime ??= createRuntime(guardServices(createServices(), () => ownId === processId, onCall));
    frozenEvents.splice(0).forEach((deliver) => deliver());
    return runtime;
  }

  function emitEvent(name: EventName, payload?: unknown): void {
    const { freezesCachedProcess, isJavaScriptHung } = store.getState();
    if (isJavaScriptHung) return;
    const isFrozen =
      freezesCachedProcess && !isForeground && !isServiceRunning() && name !== 'foregroundChanged';
    for (const { listener } of listeners.filter((entry) => entry.name === name)) {
      if (isFrozen) frozenEvents.push(() => listener(payload as never));
      else listener(payload as never);
    }
  }

  function setForeground(value: boolean): void {
    if (isForeground === value) return;
    isForeground = value;
    emitEvent('foregroundChanged', value);
  }

  function dispatchHeadlessEvent(event: HeadlessEvent): void {
    if (store.getState().isJavaScriptHung) return;
    const ownId = processId;
    headlessTaskCount += 1;
    void startOrThaw()
      .handleHeadlessEvent(event)
      .then(() => {
        if (ownId === processId) headlessTaskCount -= 1;
      });
  }

  function canStartService(): boolean {
    return (
      isForeground || isServiceRunning() || getPermissions(store.getState()).batteryExemption !== 'denied'
    );
  }

  function dispatchUnexemptEvent(event: HeadlessEvent): void {
    if (canStartService()) dispatchHeadlessEvent(event);
    else void startOrThaw().handleHeadlessEvent(event);
  }

  function killProcess(): void {
    if (isServiceRunning()) {
      clock.scheduleTask(SERVICE_RESTART_DELAY_MS, () =>
        dispatchHeadlessEvent({ type: 'reconcileRequested' }),
      );
    }
    processId += 1;
    runtime = null;
    isForeground = false;
    headlessTaskCount = 0;
    listeners = [];
    frozenEvents = [];
    onKill();
    store.setState({ ongoingNotification: null });
  }

  return {
    getRuntime: () => runtime,
    isForeground: () => isForeground,
    canStartService,
    bringToForeground() {
      setForeground(true);
      return startOrThaw();
    },
    sendToBackground: () => setForeground(false),
    dispatchHeadlessEvent,
    dispatchUnexemptEvent,
    addListener: (name, listener) => listeners.push({ name, listener }),
    emitEvent,
    killProcess,
  };
}
