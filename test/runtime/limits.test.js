import { LAPTOP } from '@/dev/sample-data';
import { DEFAULT_LIMITS } from '@/domain/limits';

import {
  getNotificationTexts,
  getSession,
  MB,
  MINUTE_MS,
  runCommand,
  SECOND_MS,
  setUpPhone,
  startSharing,
} from '../support/phone';

async function startWithLimits(limits, state) {
  const phone = setUpPhone({ limits, state: { clients: [LAPTOP], ...state } });
  await startSharing(phone);
  return phone;
}

async function countCalls(phone, callName, durationMs) {
  let callCount = 0;
  phone.addCallListener((name) => name === callName && callCount++);
  await phone.advanceTime(durationMs);
  return callCount;
}

describe('the timer', () => {
  const FIVE_MINUTES = { timerEnabled: true, timerMinutes: 5 };

  test('counts from the confirmation', async () => {
    const phone = await startWithLimits(FIVE_MINUTES, { startDelayMs: 10 * SECOND_MS });

    await phone.advanceTime(5 * MINUTE_MS - 1);
    expect(getSession(phone).state).toBe('on');

    await phone.advanceTime(1);
    expect(getSession(phone).state).toBe('stopping');
  });

  test.each([-120, 120])('does not move when the clock changes by %p minutes', async (minutes) => {
    const phone = await startWithLimits(FIVE_MINUTES);

    await phone.setWallClock(new Date(phone.clock.getTime().getTime() + minutes * MINUTE_MS));

    await phone.advanceTime(5 * MINUTE_MS - 1);
    expect(getSession(phone).state).toBe('on');
    await phone.advanceTime(SECOND_MS);
    expect(getSession(phone).endReason).toBe('timer');
  });

  test('applies again, from zero, to the next start', async () => {
    const phone = await startWithLimits(FIVE_MINUTES);
    await phone.advanceTime(6 * MINUTE_MS);

    await startSharing(phone);

    expect(phone.getState().deadlineAlarm.deadlineElapsedMs).toBe(phone.clock.getElapsedMs() + 5 * MINUTE_MS);
  });

  test('is enforced by the watchdog when JavaScript hangs, and reconciles with one notification', async () => {
    const phone = await startWithLimits({ timerEnabled: true, timerMinutes: 1 });
    await phone.updateState({ isJavaScriptHung: true });

    await phone.advanceTime(90 * SECOND_MS);
    expect(phone.getState().wifiState).toBe('off');

    phone.killProcess();
    await phone.updateState({ isJavaScriptHung: false });
    await phone.openApp();
    expect(getSession(phone).endReason).toBe('timer');
    expect(getNotificationTexts(phone)).toEqual(['Hotspot turned off: Your 1 min timer ended.']);
  });

  test('warns once, a minute before it ends', async () => {
    const phone = await startWithLimits(FIVE_MINUTES);

    await phone.advanceTime(4 * MINUTE_MS - 1);
    expect(phone.notificationLog).toEqual([]);

    await phone.advanceTime(59 * SECOND_MS);
    expect(phone.notificationLog).toMatchObject([{ title: '1 minute left' }]);
  });

  test('does not warn when it is shorter than 5 minutes', async () => {
    const phone = await startWithLimits({ timerEnabled: true, timerMinutes: 4 });

    await phone.advanceTime(5 * MINUTE_MS);

    expect(phone.notificationLog).toMatchObject([{ title: 'Hotspot turned off' }]);
  });
});

describe('the data limit', () => {
  const FIFTY_MB = { dataEnabled: true, dataMb: 50 };

  test('stops at exactly dataMb × 1,048,576 bytes', async () => {
    const phone = await startWithLimits(FIFTY_MB);

    phone.counters.addBytes(50 * MB - 1);
    await phone.advanceTime(MINUTE_MS);
    expect(getSession(phone).state).toBe('on');

    phone.counters.addBytes(1);
    await phone.advanceTime(SECOND_MS);
    expect(getSession(phone)).toMatchObject({ state: 'off', endReason: 'data' });
  });

  test('holds with the app closed and the screen off', async () => {
    const phone = await startWithLimits(FIFTY_MB);
    await phone.leaveApp();

    await phone.updateState({ isScreenOn: false, trafficMbps: 10 });
    await phone.advanceTime(45 * SECOND_MS);

    expect(phone.getState().wifiState).toBe('off');
  });

  test('counts the usage from before it was enabled', async () => {
    const phone = await startWithLimits({});
    phone.counters.addBytes(60 * MB);
    await phone.advanceTime(10 * SECOND_MS);

    await runCommand(phone, 'saveLimits', { ...DEFAULT_LIMITS, ...FIFTY_MB });

    expect(getSession(phone).stopReason).toBe('data');
  });

  test('keeps the bytes already counted when the counter is reset', async () => {
    const phone = await startWithLimits(FIFTY_MB);
    phone.counters.addBytes(40 * MB);
    await phone.advanceTime(SECOND_MS);

    phone.counters.resetCounter(MB);
    await phone.advanceTime(SECOND_MS);

    const { currentBytes, startBytes } = getSession(phone);
    expect(currentBytes - startBytes).toBe(40 * MB);
  });

  test('warns once at 90%', async () => {
    const phone = await startWithLimits(FIFTY_MB);

    phone.counters.addBytes(45 * MB);
    await phone.advanceTime(MINUTE_MS);

    expect(phone.notificationLog).toMatchObject([{ title: '90% of your data limit used' }]);
  });

  test('says when its stop leaves other tethering on', async () => {
    const phone = await startWithLimits(FIFTY_MB, { activeTethers: ['bluetooth', 'usb'] });

    phone.counters.addBytes(50 * MB);
    await phone.advanceTime(SECOND_MS);

    expect(getNotificationTexts(phone)).toEqual([
      expect.stringContaining('Bluetooth and USB tethering is still on'),
    ]);
  });

  test('alerts when the counters stay unreadable', async () => {
    const phone = await startWithLimits(FIFTY_MB, { areCountersUnavailable: true });

    await phone.advanceTime(31 * SECOND_MS);

    expect(phone.notificationLog).toMatchObject([
      { kind: 'alert', title: 'Spotkeeper can’t measure your data' },
    ]);
  });

  test('does not alert about counters while the upstream is Wi-Fi', async () => {
    const phone = await startWithLimits(FIFTY_MB, { upstream: 'wifi' });

    await phone.advanceTime(5 * MINUTE_MS);

    expect(phone.notificationLog).toEqual([]);
  });
});

describe('polling', () => {
  test('is every 10 s while the system reports no client', async () => {
    const phone = await startWithLimits({ dataEnabled: true, dataMb: 1 }, { clients: [] });

    expect(await countCalls(phone, 'hotspot.getDataCounters', MINUTE_MS)).toBe(6);
  });

  test('speeds up as soon as a client connects', async () => {
    const phone = await startWithLimits({ dataEnabled: true, dataMb: 1 }, { clients: [] });

    await phone.updateState({ clients: [LAPTOP] });

    expect(await countCalls(phone, 'hotspot.getDataCounters', SECOND_MS)).toBe(4);
  });

  test('writes the session at most every 10 s', async () => {
    const phone = await startWithLimits({ dataEnabled: true, dataMb: 50 }, { trafficMbps: 1 });

    expect(await countCalls(phone, 'storage.setItem', MINUTE_MS)).toBeLessThanOrEqual(6);
  });

  test.each([
    [{}, false],
    [{ batteryEnabled: true }, false],
    [{ dataEnabled: true }, true],
    [{ timerEnabled: true }, true],
  ])('with the limits %j, isWakeLockHeld is %p', async (limits, expected) => {
    const phone = await startWithLimits(limits);

    expect(phone.getState().isWakeLockHeld).toBe(expected);
  });

  test('ends with the session, and so does the service', async () => {
    const phone = await startWithLimits({ timerEnabled: true, timerMinutes: 1 });
    await phone.advanceTime(61 * SECOND_MS);

    expect(await countCalls(phone, 'hotspot.getState', 60 * MINUTE_MS)).toBe(0);
    expect(phone.getState()).toMatchObject({
      ongoingNotification: null,
      isWakeLockHeld: false,
      deadlineAlarm: null,
    });
  });
});

describe('the battery limit', () => {
  const TWENTY_PERCENT = { batteryEnabled: true, batteryPercent: 20 };

  test.each([
    [{ percent: null, isCharging: false }, 'on'],
    [{ percent: 5, isCharging: true }, 'on'],
    [{ percent: 21, isCharging: false }, 'on'],
    [{ percent: 20, isCharging: false }, 'stopping'],
  ])('with the battery at %j, the state is %s', async (battery, expected) => {
    const phone = await startWithLimits(TWENTY_PERCENT);

    await phone.updateState({ battery });

    expect(getSession(phone).state).toBe(expected);
  });

  test('stops on unplugging below the threshold, with the screen off', async () => {
    const phone = await startWithLimits(TWENTY_PERCENT, { battery: { percent: 10, isCharging: true } });
    await phone.leaveApp();

    await phone.updateState({ isScreenOn: false, battery: { percent: 10, isCharging: false } });
    await phone.advanceTime(SECOND_MS);

    expect(getNotificationTexts(phone)).toEqual(['Hotspot turned off: The battery reached your 20% limit.']);
  });

  test('refuses a start at the threshold', async () => {
    const phone = await startWithLimits(TWENTY_PERCENT, { battery: { percent: 20, isCharging: false } });

    expect(getSession(phone)).toBeNull();
  });
});
