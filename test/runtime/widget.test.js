import { LAPTOP, SAMPLE_CONFIG } from '@/dev/sample-data';

import {
  getNotificationTexts,
  getSession,
  MB,
  MINUTE_MS,
  SECOND_MS,
  setUpPhone,
  startSharing,
} from '../support/phone';

/** Adds the widget, and then lets the process die. */
async function addWidget(setup) {
  const phone = setUpPhone(setup);
  await phone.updateState({ widgetCount: 1 });
  await phone.advanceTime(5 * SECOND_MS);
  phone.killProcess();
  return phone;
}

test('a double tap during a cold start leaves the hotspot on', async () => {
  const phone = await addWidget({ state: { binderDelayMs: 3000 } });

  await phone.tapWidget();
  await phone.advanceTime(200);
  await phone.tapWidget();
  await phone.advanceTime(10 * SECOND_MS);

  expect(phone.getState()).toMatchObject({
    wifiState: 'on',
    widget: { state: 'on' },
    isWidgetAcknowledgingTap: false,
  });
});

test('a tap toggles from the real state, not from the state that the widget shows', async () => {
  const phone = await addWidget();
  await phone.setHotspotOn(true);
  expect(phone.getState().widget.state).toBe('off');

  await phone.tapWidget();
  await phone.advanceTime(SECOND_MS);

  expect(phone.getState().wifiState).toBe('off');
});

test('the widget passes through Starting, On, Stopping and Off', async () => {
  const phone = await addWidget();
  const states = new Set();
  await phone.tapWidget();
  states.add(phone.getState().widget.state);
  phone.store.subscribe(({ widget }) => states.add(widget.state));

  await phone.advanceTime(2 * SECOND_MS);
  await phone.tapWidget();
  await phone.advanceTime(SECOND_MS);

  expect([...states]).toEqual(['starting', 'on', 'stopping', 'off']);
});

test('On is not shown while the state cannot be read', async () => {
  const phone = setUpPhone();
  await startSharing(phone);

  await phone.updateState({ isStateUnreadable: true });
  await phone.advanceTime(10 * SECOND_MS);

  expect(phone.getState().widget).toMatchObject({ stateLabel: 'Checking…', detail: 'Last seen on' });
});

test('a failed start shows Error and is notified', async () => {
  const phone = await addWidget({ state: { startBehavior: 'internalError' } });

  await phone.tapWidget();

  expect(phone.getState().widget.state).toBe('error');
  expect(getNotificationTexts(phone)).toEqual([expect.stringContaining('The hotspot didn’t start')]);
});

test.each([
  ['onboarding is unfinished', { settings: { isOnboardingComplete: false } }, 'openApp'],
  ['a permission is denied', { state: { deniedPermissions: ['nearbyDevices'] } }, 'openApp'],
  ['the mode is manual', { mode: 'manual' }, 'openSystemPage'],
])('when %s, a tap opens a page', async (_, setup, tapAction) => {
  const phone = await addWidget(setup);

  expect(phone.getState().widget.tapAction).toBe(tapAction);
});

test('a tap after Shizuku died with the process posts an alert that opens the system page', async () => {
  const phone = await addWidget();
  await phone.updateState({ shizukuStatus: 'notRunning' });

  await phone.tapWidget();
  await phone.advanceTime(5 * SECOND_MS);

  expect(phone.getState().notifications).toMatchObject([{ kind: 'alert', tapAction: 'openSystemPage' }]);
});

test.each([
  [{ clients: [LAPTOP] }, '1 device'],
  [{ clients: [] }, 'No devices yet'],
  [{ isClientListUnavailable: true }, 'Can’t list devices'],
])('with %j the detail is %p', async (state, expected) => {
  const phone = await addWidget({ state });

  await phone.tapWidget();
  await phone.advanceTime(2 * SECOND_MS);

  expect(phone.getState().widget.detail).toBe(expected);
});

test('the wide size names the network and the nearest limit', async () => {
  const limits = { timerEnabled: true, dataEnabled: true, dataMb: 100 };
  const phone = await addWidget({ mode: 'standard', limits, records: { config: SAMPLE_CONFIG } });
  await phone.tapWidget();
  await phone.advanceTime(2 * SECOND_MS);

  phone.counters.addBytes(70 * MB);
  await phone.advanceTime(10 * SECOND_MS);

  expect(phone.getState().widget).toMatchObject({ networkName: 'Spotkeeper-7K4M', limitLabel: '30 MB left' });
});

describe('the tile', () => {
  test('starts the hotspot on an unlocked phone', async () => {
    const phone = await addWidget();

    await phone.tapTile();
    await phone.advanceTime(2 * SECOND_MS);

    expect(phone.getState().wifiState).toBe('on');
  });

  test('on a locked phone never starts the hotspot, even from a stale On', async () => {
    const phone = await addWidget();

    await phone.dispatchHeadlessEvent({ type: 'stopRequested', sessionId: null });
    await phone.advanceTime(2 * SECOND_MS);

    expect(phone.getState().wifiState).toBe('off');
  });

  test('on a locked phone stops the hotspot', async () => {
    const phone = setUpPhone({ state: { isLocked: true } });
    await startSharing(phone);

    await phone.tapTile();

    expect(getSession(phone).state).toBe('stopping');
  });
});

describe('the ongoing notification', () => {
  async function startInBackground(setup) {
    const phone = setUpPhone({
      limits: { timerEnabled: true, timerMinutes: 5 },
      state: { clients: [LAPTOP] },
      ...setup,
    });
    await startSharing(phone);
    await phone.leaveApp();
    return phone;
  }

  test('shows the time left, the data used and the devices', async () => {
    const phone = await startInBackground();
    const deadline = phone.clock.getElapsedMs() + 5 * MINUTE_MS;

    phone.counters.addBytes(12 * MB);
    await phone.advanceTime(10 * SECOND_MS);

    expect(phone.getState().ongoingNotification).toMatchObject({
      body: '12 MB used · 1 device',
      countdownEndElapsedMs: deadline,
    });
  });

  test('"Turn off" stops the hotspot', async () => {
    const phone = await startInBackground();

    await phone.tapOngoingAction('stopRequested');
    await phone.advanceTime(SECOND_MS);

    expect(getSession(phone)).toMatchObject({ state: 'off', endReason: 'user' });
  });

  test('"Turn off" from an earlier session is ignored', async () => {
    const phone = await startInBackground();

    await phone.dispatchHeadlessEvent({ type: 'stopRequested', sessionId: 'earlier-session' });

    expect(getSession(phone).state).toBe('on');
  });

  test('"+15 min" moves the deadline', async () => {
    const phone = await startInBackground();

    await phone.tapOngoingAction('extendRequested');

    await phone.advanceTime(20 * MINUTE_MS - 1);
    expect(getSession(phone).state).toBe('on');
    await phone.advanceTime(SECOND_MS);
    expect(getSession(phone).endReason).toBe('timer');
  });

  test('"+15 min" does not carry over to the next session', async () => {
    const phone = await startInBackground();
    await phone.tapOngoingAction('extendRequested');
    await phone.setHotspotOn(false);

    await startSharing(phone);
    await phone.advanceTime(5 * MINUTE_MS + SECOND_MS);

    expect(getSession(phone).endReason).toBe('timer');
  });

  test('offers no extension without a timer', async () => {
    const phone = await startInBackground({ limits: {} });

    expect(phone.getState().ongoingNotification.actions.map(({ label }) => label)).toEqual(['Turn off']);
  });
});
