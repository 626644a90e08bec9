import { CAR, LAPTOP } from '@/dev/sample-data';

import { setUpPhone } from '../support/phone';

/**
 * A simulated phone, and what an outside observer knows about it: the true traffic, the confirmed saves, and the
 * sessions that the app has shown. It does not call the app's rules.
 */
export function createModel({ mode, limits, freezesCachedProcess, binderDelayMs }) {
  const phone = setUpPhone({
    mode,
    limits,
    startTime: new Date(2027, 0, 11, 23, 58),
    settings: { isBluetoothTriggerEnabled: true, bluetoothTriggerDevices: [CAR] },
    state: { clients: [LAPTOP], trafficMbps: 50, widgetCount: 1, freezesCachedProcess, binderDelayMs },
  });
  let observedRuntime = null;

  const model = {
    phone,
    /** Breaches that are visible only at the moment they happen, as [invariant, message]. */
    violations: [],
    /** By session id. */
    sessions: new Map(),
    attemptedLimits: [limits],
    limitsCandidates: [limits],
    laptopNameCandidates: [null],
    savedScheduleIds: [],
    attemptedScheduleCount: 0,
    killCountdown: null,
    /** A storage fault excuses the loss of what the app could not save, never the loss of what it did save. */
    hasHadStorageFault: false,
    /** The true total at the first counter reading that the current session can count from. */
    byteBaseline: null,
    hasCounterGap: false,
    /** The session that covers the current uninterrupted On period. */
    continuousSessionId: null,
    /** The current On period began with a request of the app, however late the system confirmed it. */
    isStartedByApp: false,

    invalidateByteBaseline() {
      model.byteBaseline = null;
      model.hasCounterGap = true;
    },
    killProcess() {
      if (model.hasCounterGap || model.hasHadStorageFault) model.byteBaseline = null;
      phone.killProcess();
    },
    async runCommand(name, parameters, onResult) {
      await phone.updateState({ isScreenOn: true });
      const runtime = await phone.openApp();
      void runtime.commands[name](...parameters).then(onResult);
      await phone.advanceTime(0);
    },
  };

  function observeSession(session, previous) {
    if (session === null) return;
    const record = model.sessions.get(session.id) ?? { storedBytes: 0 };
    model.sessions.set(session.id, Object.assign(record, { latest: session }));
    if (previous?.id !== session.id) return;
    if (session.usage.usedBytes < previous.usage.usedBytes) {
      model.violations.push(['usage', `usedBytes of ${session.id} fell to ${session.usage.usedBytes}`]);
    }
    const isOn = phone.getState().wifiState === 'on';
    const isSameBoot = session.bootCount === phone.clock.getBootCount();
    const hasBecome = (state) => session.state === state && previous.state !== state;
    if ((hasBecome('on') && !isOn) || (hasBecome('off') && isOn && isSameBoot)) {
      model.violations.push([
        'state',
        `state became ${session.state} while wifiState was ${phone.getState().wifiState}`,
      ]);
    }
    if (previous.startedElapsedMs === null && session.startedElapsedMs !== null) {
      model.hasCounterGap = phone.getState().areCountersUnavailable;
      model.byteBaseline = model.hasCounterGap ? null : phone.counters.getTotalBytes();
    }
  }

  function observeStoredSession() {
    const session = JSON.parse(phone.storage.get('session.v1') ?? 'null');
    const record = model.sessions.get(session?.id);
    if (!record) return;
    if (session.usage.usedBytes < record.storedBytes) {
      model.violations.push([
        'usage',
        `stored usedBytes of ${session.id} fell to ${session.usage.usedBytes}`,
      ]);
    }
    record.storedBytes = session.usage.usedBytes;
    const isRunning = session.state === 'on' && session.bootCount === phone.clock.getBootCount();
    if (!isRunning || phone.getState().wifiState !== 'on' || model.hasHadStorageFault) return;
    model.continuousSessionId ??= session.id;
    if (model.continuousSessionId !== session.id) {
      model.violations.push([
        'storage',
        `${session.id} replaced ${model.continuousSessionId} while the hotspot stayed on`,
      ]);
    }
  }

  phone.store.subscribe((state, previous) => {
    if (state.unreadableKeys.length + state.unwritableKeys.length > 0) model.hasHadStorageFault = true;
    if (state.wifiState === previous.wifiState) return;
    model.continuousSessionId = null;
    model.isStartedByApp = state.wifiState === 'on' && previous.wifiState === 'changing';
  });

  phone.addCallListener((name) => {
    const runtime = phone.getRuntime();
    if (runtime !== observedRuntime) {
      observedRuntime = runtime;
      runtime?.stores.session.subscribe((state, previous) => {
        if (phone.getRuntime() === runtime) observeSession(state.value, previous.value);
      });
    }
    if (name === 'storage.setItem') observeStoredSession();
    if (
      model.killCountdown &&
      name.startsWith(model.killCountdown.prefix) &&
      model.killCountdown.callCount-- === 0
    ) {
      model.killCountdown = null;
      model.killProcess();
    } else if (name === 'hotspot.getDataCounters' && !phone.getState().areCountersUnavailable) {
      model.byteBaseline ??= phone.counters.getTotalBytes();
    }
  });

  return model;
}
