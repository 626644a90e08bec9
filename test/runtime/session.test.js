import { LAPTOP, SAMPLE_CONFIG } from '@/dev/sample-data';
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
  TOGGLING_MODES,
} from '../support/phone';

async function tapToggle(phone) {
  await phone.openApp();
  await runCommand(phone, 'toggleHotspot');
}

function recordCalls(phone) {
  const calls = [];
  phone.addCallListener((name) => calls.push(name));
  return calls;
}

describe.each(TOGGLING_MODES)('in %s mode', (mode) => {
  test('the state is Starting until the system confirms', async () => {
    const phone = setUpPhone({ mode });

    await tapToggle(phone);
    expect(getSession(phone).state).toBe('starting');

    await phone.advanceTime(1500);
    expect(getSession(phone)).toMatchObject({ state: 'on', startedAt: phone.clock.getTime().toISOString() });
  });

  test('the state is Stopping until the system confirms', async () => {
    const phone = setUpPhone({ mode });
    await startSharing(phone);

    await tapToggle(phone);
    expect(getSession(phone).state).toBe('stopping');

    await phone.advanceTime(500);
    expect(getSession(phone)).toMatchObject({ state: 'off', endReason: 'user' });
  });

  test('the foreground service is started before the hotspot', async () => {
    const phone = setUpPhone({ mode });
    let notificationAtStart = null;
    phone.addCallListener(
      (name) => name === 'hotspot.start' && (notificationAtStart = phone.getState().ongoingNotification),
    );

    await tapToggle(phone);

    expect(notificationAtStart).toMatchObject({ title: 'Hotspot is starting' });
  });
});

describe('a start', () => {
  test('that is refused goes to Error with the message', async () => {
    const phone = setUpPhone({ state: { startBehavior: 'unsupported' } });

    await tapToggle(phone);

    expect(getSession(phone)).toMatchObject({
      state: 'error',
      endReason: 'error',
      errorMessage: 'This phone doesn’t support it.',
    });
  });

  test('that fails after it was accepted goes to Error with the cause', async () => {
    const phone = setUpPhone({ state: { startBehavior: 'noChannel' } });

    await startSharing(phone);

    expect(getSession(phone)).toMatchObject({
      state: 'error',
      errorMessage: expect.stringContaining('No Wi-Fi channel'),
    });
  });

  test('that is unconfirmed goes to Error after 15 s', async () => {
    const phone = setUpPhone({ state: { startBehavior: 'stall' } });
    await tapToggle(phone);

    await phone.advanceTime(15 * SECOND_MS - 1);
    expect(getSession(phone).state).toBe('starting');

    await phone.advanceTime(1);
    expect(getSession(phone).state).toBe('error');
  });

  test('that is confirmed after the timeout is adopted with limits, with the app in the background', async () => {
    const phone = setUpPhone({
      state: { startDelayMs: 40 * SECOND_MS },
      limits: { timerEnabled: true, timerMinutes: 1 },
    });
    await tapToggle(phone);
    await phone.leaveApp();

    await phone.advanceTime(101 * SECOND_MS);

    expect(getSession(phone)).toMatchObject({ state: 'off', endReason: 'timer' });
  });

  test('that the carrier refuses changes the mode to manual', async () => {
    const phone = setUpPhone({ mode: 'standard', state: { isCarrierRefusing: true } });

    await tapToggle(phone);

    expect(getSession(phone).errorMessage).toContain('carrier');
    expect(phone.getRuntime().stores.status.getValue().capabilities.controlMode).toBe('manual');
  });

  test('is retried by a tap in Error', async () => {
    const phone = setUpPhone({ state: { startBehavior: 'internalError' } });
    await tapToggle(phone);
    await phone.updateState({ startBehavior: 'confirm' });

    await startSharing(phone);

    expect(getSession(phone).state).toBe('on');
  });

  test('that stalls does not hold up a stop', async () => {
    const phone = setUpPhone({ state: { startBehavior: 'stall' } });
    await tapToggle(phone);
    const calls = recordCalls(phone);

    await phone.tapOngoingAction('stopRequested');

    expect(calls).toContain('hotspot.stop');
  });
});

describe('a tap is ignored', () => {
  test('during Starting', async () => {
    const phone = setUpPhone();
    await tapToggle(phone);

    await tapToggle(phone);
    await phone.advanceTime(5 * SECOND_MS);

    expect(getSession(phone).state).toBe('on');
  });

  test('during Stopping', async () => {
    const phone = setUpPhone();
    await startSharing(phone);
    await tapToggle(phone);

    await tapToggle(phone);
    await phone.advanceTime(5 * SECOND_MS);

    expect(getSession(phone).state).toBe('off');
  });
});

describe('a failed stop', () => {
  async function failStop(stopBehavior, state) {
    const phone = setUpPhone({ state: { stopBehavior, ...state } });
    await startSharing(phone);
    await tapToggle(phone);
    await phone.advanceTime(stopBehavior === 'stall' ? 15 * SECOND_MS : 0);
    return phone;
  }

  test.each(['stall', 'internalError'])(
    'with behavior %s shows Error and keeps the session open',
    async (behavior) => {
      const phone = await failStop(behavior);

      expect(getSession(phone)).toMatchObject({
        state: 'error',
        errorMessage: 'The hotspot is still on',
        endedAt: null,
      });
    },
  );

  test('alerts with a link to the system page', async () => {
    const phone = await failStop('stall');

    expect(phone.getState().notifications).toMatchObject([
      { kind: 'alert', title: 'The hotspot is still on', tapAction: 'openSystemPage' },
    ]);
  });

  test('is still metered', async () => {
    const phone = await failStop('stall', { clients: [LAPTOP] });

    phone.counters.addBytes(7 * MB);
    await phone.advanceTime(10 * SECOND_MS);

    expect(getSession(phone).usage.usedBytes).toBe(7 * MB);
  });

  test('is retried after 15, 30, 60 and 60 s', async () => {
    const phone = await failStop('stall');
    const startMs = phone.clock.getElapsedMs();
    const retrySeconds = [];
    phone.addCallListener(
      (name) => name === 'hotspot.stop' && retrySeconds.push((phone.clock.getElapsedMs() - startMs) / 1000),
    );

    await phone.advanceTime(3 * MINUTE_MS);

    expect(retrySeconds).toEqual([15, 45, 105, 165]);
  });

  test('is retried by a tap, and its alert goes once the system confirms', async () => {
    const phone = await failStop('stall');
    await phone.updateState({ stopBehavior: 'confirm' });

    await tapToggle(phone);
    await phone.advanceTime(500);

    expect(getSession(phone)).toMatchObject({ state: 'off', endReason: 'user', errorMessage: null });
    expect(phone.getState().notifications).toEqual([]);
  });
});

test('an alarm from an earlier session is ignored', async () => {
  const phone = setUpPhone({ limits: { timerEnabled: true } });
  await startSharing(phone);

  await phone.dispatchHeadlessEvent({ type: 'deadlineReached', sessionId: 'earlier-session' });

  expect(getSession(phone).state).toBe('on');
});

test('a stop that a killed process never sent is sent by the next process', async () => {
  const phone = setUpPhone();
  await startSharing(phone);
  let isKilled = false;
  phone.addCallListener((name) => {
    if (name !== 'hotspot.stop' || isKilled) return;
    isKilled = true;
    phone.killProcess();
  });

  void phone.getRuntime().commands.toggleHotspot();
  await phone.advanceTime(2 * SECOND_MS);

  expect(getSession(phone)).toMatchObject({ state: 'off', endReason: 'user' });
});

describe('saving the setup while on', () => {
  const NEW_CONFIG = { ...SAMPLE_CONFIG, ssid: 'Renamed' };

  test('restarts the hotspot and keeps the session, deadline and usage', async () => {
    const phone = setUpPhone({ limits: { timerEnabled: true } });
    await startSharing(phone);
    const { id, startedAt } = getSession(phone);
    const { deadlineAlarm } = phone.getState();
    phone.counters.addBytes(4 * MB);
    const calls = recordCalls(phone);

    await runCommand(phone, 'saveConfig', NEW_CONFIG);
    await phone.advanceTime(10 * SECOND_MS);

    expect(calls.filter((name) => /\.(setConfig|stop|start)$/.test(name))).toEqual([
      'hotspot.setConfig',
      'hotspot.stop',
      'hotspot.start',
    ]);
    expect(getSession(phone)).toMatchObject({ id, startedAt, state: 'on', usage: { usedBytes: 4 * MB } });
    expect(phone.getState().deadlineAlarm).toEqual(deadlineAlarm);
  });

  test('does not restart when nothing has changed', async () => {
    const phone = setUpPhone();
    await startSharing(phone);

    const result = await runCommand(phone, 'saveConfig', phone.getState().systemConfig);

    expect(result).toBe('unchanged');
    expect(getSession(phone).state).toBe('on');
  });

  test('does not start again when a limit is reached during the restart', async () => {
    const phone = setUpPhone();
    await startSharing(phone);
    await runCommand(phone, 'saveConfig', NEW_CONFIG);

    await runCommand(phone, 'saveLimits', { ...DEFAULT_LIMITS, batteryEnabled: true, batteryPercent: 99 });
    await phone.advanceTime(10 * SECOND_MS);

    expect(getSession(phone)).toMatchObject({ state: 'off', endReason: 'battery' });
  });
});

describe('with notices muted', () => {
  const setup = { settings: { areNoticesEnabled: false }, limits: { timerEnabled: true, timerMinutes: 5 } };

  test('a routine stop posts nothing', async () => {
    const phone = setUpPhone(setup);
    await startSharing(phone);

    await phone.advanceTime(6 * MINUTE_MS);

    expect(getSession(phone).endReason).toBe('timer');
    expect(phone.notificationLog).toEqual([]);
  });

  test('a failed stop still alerts', async () => {
    const phone = setUpPhone({ ...setup, state: { stopBehavior: 'stall' } });
    await startSharing(phone);

    await phone.advanceTime(6 * MINUTE_MS);

    expect(getNotificationTexts(phone)).toEqual([expect.stringContaining('The hotspot is still on')]);
  });
});
