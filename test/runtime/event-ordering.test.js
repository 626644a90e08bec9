import { CAR, LAPTOP, SAMPLE_CONFIG } from '@/dev/sample-data';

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

const HOUR_MS = 60 * MINUTE_MS;
const FIFTY_MB = { dataEnabled: true, dataMb: 50 };
const ONE_MINUTE_TIMER = { timerEnabled: true, timerMinutes: 1 };

function addSchedule(phone, action, time) {
  return runCommand(phone, 'saveSchedule', `${action}-${time}`, {
    action,
    time,
    weekdays: [1],
    oneOffDate: null,
  });
}

function killBeforeCall(phone, callName) {
  let isKilled = false;
  phone.addCallListener((name) => {
    if (name !== callName || isKilled) return;
    isKilled = true;
    phone.killProcess();
  });
}

/** A kill after which Android does not restart the service. */
async function forceStop(phone) {
  await phone.updateState({ ongoingNotification: null });
  phone.killProcess();
}

describe('a restart by Android', () => {
  test.each(['standard', 'manual'])(
    'is adopted with limits from the background, in %s mode',
    async (mode) => {
      const phone = setUpPhone({ mode, limits: FIFTY_MB });
      await startSharing(phone);
      await phone.leaveApp();

      await phone.setHotspotOn(false);
      await phone.advanceTime(30 * SECOND_MS);
      await phone.setHotspotOn(true);

      expect(getSession(phone)).toMatchObject({ state: 'on', limits: FIFTY_MB });
    },
  );
});

describe('a restart for a new setup', () => {
  async function saveSetupWhileOn(state) {
    const phone = setUpPhone({ state });
    await startSharing(phone);
    await runCommand(phone, 'saveConfig', SAMPLE_CONFIG);
    return phone;
  }

  test('does not start again after the owner has acted on the still-on alert', async () => {
    const phone = await saveSetupWhileOn({ stopBehavior: 'stall' });
    await phone.advanceTime(16 * SECOND_MS);

    await phone.tapNotification(phone.getState().notifications[0].id);
    await phone.setHotspotOn(false);
    await phone.advanceTime(MINUTE_MS);

    expect(getSession(phone)).toMatchObject({ state: 'off', endReason: 'user' });
  });

  test('does not start again hours after the process died', async () => {
    const phone = await saveSetupWhileOn();
    await forceStop(phone);
    await phone.advanceTime(10 * HOUR_MS);

    await phone.openApp();
    await phone.advanceTime(MINUTE_MS);

    expect(phone.getState().wifiState).toBe('off');
  });
});

describe('a late confirmation', () => {
  test('of a start that was cancelled is stopped again', async () => {
    const phone = setUpPhone({ state: { startBehavior: 'stall' } });
    await startSharing(phone);
    await phone.tapOngoingAction('stopRequested');

    await phone.setHotspotOn(true);
    await phone.advanceTime(SECOND_MS);

    expect(phone.getState().wifiState).toBe('off');
  });

  test('keeps its trigger and withdraws the failure notice', async () => {
    const phone = setUpPhone({
      settings: { isBluetoothTriggerEnabled: true, bluetoothTriggerDevices: [CAR] },
      state: { startDelayMs: 17 * SECOND_MS },
    });

    await phone.dispatchHeadlessEvent({ type: 'bluetoothConnected', address: CAR.address });
    await phone.advanceTime(20 * SECOND_MS);

    expect(getSession(phone)).toMatchObject({ state: 'on', trigger: 'bluetooth' });
    expect(phone.getState().notifications).toEqual([]);
  });
});

describe('a tap that means off', () => {
  test('on Home does not start a hotspot that the system has just dropped', async () => {
    const phone = setUpPhone();
    await startSharing(phone);

    phone.store.setState({ wifiState: 'off' });
    await runCommand(phone, 'toggleHotspot');
    await phone.advanceTime(5 * SECOND_MS);

    expect(phone.getState().wifiState).toBe('off');
  });

  test('on the widget is not undone by a double tap after a fast stop', async () => {
    const phone = setUpPhone({ state: { stopDelayMs: 100 } });
    await startSharing(phone);

    await phone.tapWidget();
    await phone.advanceTime(400);
    await phone.tapWidget();
    await phone.advanceTime(5 * SECOND_MS);

    expect(phone.getState()).toMatchObject({ wifiState: 'off', isWidgetAcknowledgingTap: false });
  });
});

describe('a schedule', () => {
  test('that is due during Stopping starts the hotspot afterwards', async () => {
    const phone = setUpPhone({ state: { stopDelayMs: 4 * SECOND_MS } });
    await startSharing(phone);
    await addSchedule(phone, 'on', '09:31');
    await phone.advanceTime(57 * SECOND_MS);

    await runCommand(phone, 'toggleHotspot');
    await phone.advanceTime(10 * SECOND_MS);

    expect(getSession(phone)).toMatchObject({ state: 'on', trigger: 'schedule' });
  });

  test('that is due without control stops the hotspot when control returns in time', async () => {
    const phone = setUpPhone();
    await startSharing(phone);
    await addSchedule(phone, 'off', '09:31');
    await phone.updateState({ shizukuStatus: 'notRunning' });
    await phone.advanceTime(2 * MINUTE_MS);

    await phone.updateState({ shizukuStatus: 'ready' });
    await phone.advanceTime(SECOND_MS);

    expect(getSession(phone)).toMatchObject({ state: 'off', endReason: 'schedule' });
  });

  test('runs from a poll when its alarm is late', async () => {
    const phone = setUpPhone({ state: { deniedPermissions: ['exactAlarms'] } });
    await startSharing(phone);
    await addSchedule(phone, 'off', '09:31');

    await phone.advanceTime(75 * SECOND_MS);

    expect(getSession(phone)).toMatchObject({ state: 'off', endReason: 'schedule' });
  });

  test('whose start a killed process never sent is started by the next process', async () => {
    const phone = setUpPhone();
    await phone.openApp();
    await addSchedule(phone, 'on', '09:31');
    killBeforeCall(phone, 'hotspot.start');

    await phone.advanceTime(70 * SECOND_MS);

    expect(phone.getState().wifiState).toBe('on');
  });
});

test('a notice that Android is slow to post does not delay a limit', async () => {
  const phone = setUpPhone({
    limits: FIFTY_MB,
    state: { clients: [LAPTOP], trafficMbps: 100, noticeDelayMs: 20 * SECOND_MS },
  });
  await startSharing(phone);

  await phone.advanceTime(30 * SECOND_MS);

  expect(phone.counters.getTotalBytes()).toBeLessThan(57 * MB);
  expect(getNotificationTexts(phone).at(-1)).toContain('data limit was reached');
});

test('a session that could not be read continues once it can', async () => {
  const phone = setUpPhone({ limits: FIFTY_MB, state: { clients: [LAPTOP] } });
  await startSharing(phone);
  const { id } = getSession(phone);
  phone.counters.addBytes(44 * MB);
  await phone.advanceTime(11 * SECOND_MS);
  await phone.updateState({ unreadableKeys: ['session'] });
  phone.killProcess();
  await phone.advanceTime(2 * SECOND_MS);

  await phone.updateState({ unreadableKeys: [] });
  await phone.advanceTime(11 * SECOND_MS);

  expect(getSession(phone)).toMatchObject({ id, state: 'on', usage: { usedBytes: 44 * MB } });
});

test('a session that ended unobserved is not charged the phone’s later traffic', async () => {
  const phone = setUpPhone();
  await startSharing(phone);
  await forceStop(phone);
  await phone.setHotspotOn(false);
  phone.counters.addBytes(3000 * MB);
  await phone.advanceTime(48 * HOUR_MS);

  await phone.openApp();

  expect(getSession(phone)).toMatchObject({ state: 'off', usage: { usedBytes: 0 } });
});

test('an adopted session reads the battery again', async () => {
  const state = { freezesCachedProcess: false, battery: { percent: 15, isCharging: false } };
  const phone = setUpPhone({ state, limits: { batteryEnabled: true } });
  await phone.openApp();
  await phone.leaveApp();
  await phone.updateState({ battery: { percent: 90, isCharging: false } });

  await phone.setHotspotOn(true);

  expect(getSession(phone).state).toBe('on');
});

test('a generated configuration is discarded when Shizuku dies before writing it', async () => {
  const phone = setUpPhone({ state: { apiLevel: 34 } });
  phone.addCallListener(
    (name) => name === 'hotspot.start' && phone.store.setState({ shizukuStatus: 'notRunning' }),
  );

  await startSharing(phone);

  expect(phone.getRuntime().stores.config.getValue()).toBeNull();
});

test('a start times out while the state cannot be read', async () => {
  const phone = setUpPhone();
  await phone.openApp();
  await runCommand(phone, 'toggleHotspot');

  await phone.updateState({ isStateUnreadable: true });
  await phone.advanceTime(15 * SECOND_MS);

  expect(getSession(phone).state).toBe('error');
});

test('"+15 min" counts from now when the timer is long overdue', async () => {
  const phone = setUpPhone({ mode: 'manual', limits: ONE_MINUTE_TIMER });
  await startSharing(phone);
  await phone.advanceTime(30 * MINUTE_MS);

  await phone.tapOngoingAction('extendRequested');

  expect(phone.getState().deadlineAlarm.deadlineElapsedMs).toBe(phone.clock.getElapsedMs() + 15 * MINUTE_MS);
});

test('a warning is withdrawn when its session ends', async () => {
  const phone = setUpPhone({ limits: { timerEnabled: true, timerMinutes: 5 } });
  await startSharing(phone);

  await phone.advanceTime(6 * MINUTE_MS);

  expect(getNotificationTexts(phone)).toEqual(['Hotspot turned off: Your 5 min timer ended.']);
});
