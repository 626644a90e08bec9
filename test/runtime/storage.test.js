import { DEFAULT_LIMITS } from '@/domain/limits';

import {
  getNotificationTexts,
  getSession,
  MINUTE_MS,
  runCommand,
  SECOND_MS,
  setUpPhone,
  startSharing,
} from '../support/phone';

const TIMER_LIMITS = { ...DEFAULT_LIMITS, timerEnabled: true, timerMinutes: 1 };
const SCHEDULE_DRAFT = { action: 'on', time: '07:00', weekdays: [1], oneOffDate: null };

function getProblems(phone) {
  return phone.getRuntime().stores.status.getValue().pendingProblems;
}

async function createPhoneWithSchedule() {
  const phone = setUpPhone();
  await phone.openApp();
  await runCommand(phone, 'saveSchedule', 'first', SCHEDULE_DRAFT);
  phone.killProcess();
  return phone;
}

test('a missing key gives the default and no problem', async () => {
  const phone = setUpPhone();

  const { stores } = await phone.openApp();

  expect(stores.limits.getValue()).toEqual(DEFAULT_LIMITS);
  expect(getProblems(phone)).toEqual([]);
});

test.each(['{"timerEn', 'null', '[]', JSON.stringify({ ...DEFAULT_LIMITS, dataMb: -1 })])(
  'the corrupt text %s gives the default and a problem',
  async (text) => {
    const phone = setUpPhone();
    phone.storage.set('limits.v1', text);

    const { stores } = await phone.openApp();

    expect(stores.limits.getValue()).toEqual(DEFAULT_LIMITS);
    expect(getProblems(phone)).toEqual(['readFailed']);
  },
);

test('an unreadable key gives the default and a problem', async () => {
  const phone = setUpPhone({ limits: TIMER_LIMITS, state: { unreadableKeys: ['limits'] } });

  const { stores } = await phone.openApp();

  expect(stores.limits.getValue()).toEqual(DEFAULT_LIMITS);
  expect(getProblems(phone)).toEqual(['readFailed']);
});

test('a problem in the background is kept for the next process', async () => {
  const phone = setUpPhone({ state: { unreadableKeys: ['devices'] } });
  await phone.dispatchHeadlessEvent({ type: 'reconcileRequested' });
  phone.killProcess();
  await phone.updateState({ unreadableKeys: [] });

  await phone.openApp();

  expect(getProblems(phone)).toEqual(['readFailed']);
});

test('nothing is written before every key has been read', async () => {
  const phone = setUpPhone();
  const calls = [];
  phone.addCallListener((name) => calls.push(name));

  await phone.dispatchHeadlessEvent({ type: 'toggleRequested' });

  expect(calls.indexOf('storage.setItem')).toBeGreaterThan(calls.lastIndexOf('storage.getItem'));
});

test('corrupt text is backed up before its key is written again', async () => {
  const phone = setUpPhone();
  phone.storage.set('limits.v1', '{"timerEn');
  await phone.openApp();

  await runCommand(phone, 'saveLimits', TIMER_LIMITS);

  expect(phone.storage.get('limits.v1.backup')).toBe('{"timerEn');
  expect(phone.storageWriteLog.filter((key) => key.startsWith('limits'))).toEqual([
    'limits.v1.backup',
    'limits.v1',
  ]);
});

test('corrupt text is kept when it cannot be backed up', async () => {
  const phone = setUpPhone({ state: { unwritableKeys: ['limits.v1.backup'] } });
  phone.storage.set('limits.v1', '{"timerEn');
  await phone.openApp();

  expect(await runCommand(phone, 'saveLimits', TIMER_LIMITS)).toBe(false);
  expect(phone.storage.get('limits.v1')).toBe('{"timerEn');
});

test('the valid items of a damaged list are kept', async () => {
  const phone = await createPhoneWithSchedule();
  phone.storage.set(
    'schedules.v1',
    JSON.stringify([{ time: '25:00' }, ...JSON.parse(phone.storage.get('schedules.v1'))]),
  );

  const { stores } = await phone.openApp();

  expect(stores.schedules.getValue()).toMatchObject([{ id: 'first' }]);
});

test('an acknowledged problem is not reported by the next process', async () => {
  const phone = setUpPhone();
  phone.storage.set('speed-results.v1', 'not json');
  await phone.openApp();
  await runCommand(phone, 'acknowledgeProblems');
  phone.killProcess();

  await phone.openApp();

  expect(getProblems(phone)).toEqual([]);
});

describe('a key that could not be read', () => {
  async function addScheduleWhileUnreadable() {
    const phone = await createPhoneWithSchedule();
    await phone.updateState({ unreadableKeys: ['schedules'] });
    await phone.openApp();
    await runCommand(phone, 'saveSchedule', 'second', SCHEDULE_DRAFT);
    return phone;
  }

  test('alerts when a schedule alarm finds it so', async () => {
    const phone = await createPhoneWithSchedule();
    await phone.updateState({ unreadableKeys: ['schedules'] });

    await phone.dispatchHeadlessEvent({ type: 'scheduleDue' });

    expect(phone.getState().notifications).toMatchObject([{ id: 'automation-unreadable' }]);
  });

  test('is not overwritten', async () => {
    const phone = await addScheduleWhileUnreadable();

    expect(JSON.parse(phone.storage.get('schedules.v1'))).toMatchObject([{ id: 'first' }]);
  });

  test('gets the changes made in the meantime once it can be read', async () => {
    const phone = await addScheduleWhileUnreadable();

    await phone.updateState({ unreadableKeys: [] });
    await runCommand(phone, 'refreshState');

    expect(JSON.parse(phone.storage.get('schedules.v1'))).toMatchObject([{ id: 'first' }, { id: 'second' }]);
  });
});

describe('a failed write', () => {
  async function failToSaveLimits() {
    const phone = setUpPhone({ state: { unwritableKeys: ['limits'] } });
    await phone.openApp();
    await runCommand(phone, 'saveLimits', TIMER_LIMITS);
    return phone;
  }

  test('is reported', async () => {
    expect(getProblems(await failToSaveLimits())).toEqual(['writeFailed']);
  });

  test('is retried with the next event', async () => {
    const phone = await failToSaveLimits();

    await phone.updateState({ unwritableKeys: [] });
    await phone.leaveApp();

    expect(JSON.parse(phone.storage.get('limits.v1'))).toEqual(TIMER_LIMITS);
  });

  test('does not keep a limit from stopping the hotspot', async () => {
    const phone = setUpPhone({ limits: TIMER_LIMITS, state: { unwritableKeys: [''] } });
    await startSharing(phone);

    await phone.advanceTime(61 * SECOND_MS);

    expect(phone.getState().wifiState).toBe('off');
  });
});

describe('while the stored limits are corrupt', () => {
  test('a running session keeps its own copy', async () => {
    const phone = setUpPhone({ limits: TIMER_LIMITS });
    await startSharing(phone);
    phone.storage.set('limits.v1', 'not json');
    phone.killProcess();

    await phone.advanceTime(2 * MINUTE_MS);

    expect(getSession(phone).endReason).toBe('timer');
  });

  test('the widget does not start the hotspot, and notifies', async () => {
    const phone = setUpPhone();
    phone.storage.set('limits.v1', 'not json');

    await phone.dispatchHeadlessEvent({ type: 'toggleRequested' });

    expect(phone.getState().wifiState).toBe('off');
    expect(getNotificationTexts(phone)).toEqual([expect.stringContaining('limits couldn’t be read')]);
  });

  test('a hotspot that is found on alerts', async () => {
    const phone = setUpPhone({ state: { wifiState: 'on' } });
    phone.storage.set('limits.v1', 'not json');

    await phone.dispatchHeadlessEvent({ type: 'reconcileRequested' });

    expect(phone.getState().notifications).toMatchObject([{ id: 'limits-unreadable' }]);
  });
});

test('corrupt daily usage keeps the widget from starting under a plan limit', async () => {
  const phone = setUpPhone({ limits: { planEnabled: true } });
  phone.storage.set('daily-usage.v1', '[{"date":"2027-01');

  await phone.dispatchHeadlessEvent({ type: 'toggleRequested' });

  expect(phone.getState().wifiState).toBe('off');
});

test('daily usage is not cleared while the limits are unreadable', async () => {
  const dailyUsage = [{ date: '2027-01-05', bytes: 5, lastSessionId: 'earlier' }];
  const phone = setUpPhone({
    limits: { planEnabled: true },
    records: { dailyUsage },
    state: { unreadableKeys: ['limits'] },
  });
  await phone.openApp();

  await runCommand(phone, 'clearHistory', ['dailyUsage']);

  expect(JSON.parse(phone.storage.get('daily-usage.v1'))).toEqual(dailyUsage);
});

test('unreadable settings do not disable the Bluetooth trigger', async () => {
  const phone = setUpPhone({
    state: { unreadableKeys: ['settings'], bluetoothTriggerAddresses: ['00:1A:7D:DA:71:13'] },
  });

  await phone.dispatchHeadlessEvent({ type: 'reconcileRequested' });

  expect(phone.getState().bluetoothTriggerAddresses).toHaveLength(1);
});
