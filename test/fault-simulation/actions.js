import * as fc from 'fast-check';

import { CAR, GUEST_PHONE, LAPTOP } from '@/dev/sample-data';
import { DEFAULT_LIMITS } from '@/domain/limits';

import { MB, MINUTE_MS, SECOND_MS } from '../support/phone';

export const limitsArbitrary = fc
  .record({
    timerEnabled: fc.boolean(),
    timerMinutes: fc.constantFrom(1, 2, 5),
    dataEnabled: fc.boolean(),
    dataMb: fc.constantFrom(50, 500, 4000),
    batteryEnabled: fc.boolean(),
    planEnabled: fc.constantFrom(false, false, true),
    planGb: fc.constantFrom(1, 20),
    idleEnabled: fc.constantFrom(false, false, true),
    idleMinutes: fc.constant(2),
  })
  .map((changes) => ({ ...DEFAULT_LIMITS, ...changes }));

const storageKeysArbitrary = fc.constantFrom(
  [],
  [],
  [''],
  ['session'],
  ['limits'],
  ['schedules'],
  ['daily'],
  ['devices'],
);

function updatePhone(field, arbitrary, weight = 1) {
  return { weight, arbitrary, run: (model, value) => model.phone.updateState({ [field]: value }) };
}

function defineAction(weight, arbitrary, run) {
  return { weight, arbitrary, run };
}

const noValue = fc.constant(null);

async function addSchedule(model, { action, delayMinutes }) {
  const runTime = new Date(model.phone.clock.getTime().getTime() + delayMinutes * MINUTE_MS);
  const time = runTime.toTimeString().slice(0, 5);
  const id = `schedule-${model.attemptedScheduleCount++}`;
  const draft = { action, time, weekdays: [0, 1, 2, 3, 4, 5, 6], oneOffDate: null };
  await model.runCommand(
    'saveSchedule',
    [id, draft],
    (result) => result === 'saved' && model.savedScheduleIds.push(id),
  );
}

/** A save that was interrupted or that failed may or may not have taken effect; a confirmed one must have. */
async function saveValue(model, candidates, value, commandName, parameters, expectedResult) {
  candidates.push(value);
  await model.runCommand(commandName, parameters, (result) => {
    if (result === expectedResult) candidates.splice(0, candidates.lastIndexOf(value));
  });
}

function tapOngoingAction({ phone }, index) {
  const action = phone.getState().ongoingNotification?.actions[index];
  return action && phone.tapOngoingAction(action.eventType);
}

const ACTIONS = {
  wait: defineAction(
    12,
    fc.constantFrom(100, 600, 2 * SECOND_MS, 6 * SECOND_MS, 16 * SECOND_MS, 65 * SECOND_MS),
    ({ phone }, ms) => phone.advanceTime(ms),
  ),
  tapToggle: defineAction(6, noValue, (model) => model.runCommand('toggleHotspot', [])),
  tapWidget: defineAction(4, noValue, ({ phone }) => phone.tapWidget()),
  tapOngoingAction: defineAction(2, fc.nat(1), tapOngoingAction),
  leaveApp: defineAction(4, noValue, ({ phone }) => phone.leaveApp()),
  saveLimits: defineAction(2, limitsArbitrary, (model, limits) => {
    model.attemptedLimits.push(limits);
    return saveValue(model, model.limitsCandidates, limits, 'saveLimits', [limits], true);
  }),
  saveConfig: defineAction(1, fc.constantFrom('First', 'Second'), (model, ssid) =>
    model.runCommand('saveConfig', [{ ssid, security: 'open', password: null, band: 'auto' }]),
  ),
  renameLaptop: defineAction(1, fc.constantFrom('Work', 'Home'), (model, name) =>
    saveValue(
      model,
      model.laptopNameCandidates,
      name,
      'setDeviceName',
      [LAPTOP.mac.toLowerCase(), name],
      'saved',
    ),
  ),
  addSchedule: defineAction(
    2,
    fc.record({ action: fc.constantFrom('on', 'off'), delayMinutes: fc.constantFrom(1, 2) }),
    addSchedule,
  ),
  // Also a late confirmation, when a stalled start precedes it.
  setHotspotElsewhere: defineAction(4, fc.boolean(), ({ phone }, isOn) => phone.setHotspotOn(isOn)),
  connectCar: defineAction(1, fc.boolean(), ({ phone }, isConnected) =>
    phone.setBluetoothConnected(CAR.address, isConnected),
  ),
  setClients: updatePhone('clients', fc.constantFrom([], [LAPTOP], [LAPTOP, GUEST_PHONE])),
  setTraffic: updatePhone('trafficMbps', fc.constantFrom(0, 20, 300, 1000), 2),
  setBattery: updatePhone(
    'battery',
    fc.record({ percent: fc.constantFrom(null, 19, 20, 21, 80), isCharging: fc.boolean() }),
  ),
  setScreenOn: updatePhone('isScreenOn', fc.boolean()),
  setStartBehavior: updatePhone(
    'startBehavior',
    fc.constantFrom('confirm', 'stall', 'noChannel', 'internalError'),
  ),
  setStartDelay: updatePhone('startDelayMs', fc.constantFrom(200, 1500, 20 * SECOND_MS)),
  setStopBehavior: updatePhone('stopBehavior', fc.constantFrom('confirm', 'stall', 'internalError')),
  setShizukuStatus: updatePhone('shizukuStatus', fc.constantFrom('ready', 'notRunning'), 2),
  setDeniedPermissions: updatePhone(
    'deniedPermissions',
    fc.constantFrom([], ['batteryExemption'], ['batteryExemption', 'exactAlarms']),
  ),
  setNoticeDelay: updatePhone('noticeDelayMs', fc.constantFrom(0, 3 * SECOND_MS)),
  setCountersUnavailable: updatePhone('areCountersUnavailable', fc.boolean()),
  setUnreadableKeys: updatePhone('unreadableKeys', storageKeysArbitrary),
  setUnwritableKeys: updatePhone('unwritableKeys', storageKeysArbitrary),
  resetCounters: defineAction(1, noValue, (model) => {
    model.phone.counters.resetCounter(MB);
    model.invalidateByteBaseline();
  }),
  killProcess: defineAction(2, noValue, (model) => model.killProcess()),
  killBeforeCall: defineAction(
    2,
    fc.nat(40),
    (model, callCount) => (model.killCountdown = { prefix: '', callCount }),
  ),
  killBeforeWrite: defineAction(
    3,
    fc.nat(5),
    (model, callCount) => (model.killCountdown = { prefix: 'storage.setItem', callCount }),
  ),
  reboot: defineAction(1, noValue, (model) => {
    model.killProcess();
    return model.phone.rebootPhone();
  }),
  shiftClock: defineAction(1, fc.constantFrom(-1500, -10, 10, 900), ({ phone }, minutes) =>
    phone.setWallClock(new Date(phone.clock.getTime().getTime() + minutes * MINUTE_MS)),
  ),
};

export const actionArbitrary = fc.oneof(
  ...Object.entries(ACTIONS).map(([name, { weight, arbitrary }]) => ({
    weight,
    arbitrary: fc.tuple(fc.constant(name), arbitrary),
  })),
);

export async function runAction(model, [name, value]) {
  await ACTIONS[name].run(model, value);
}
