import {
  getNotificationTexts,
  getSession,
  MINUTE_MS,
  runCommand,
  SECOND_MS,
  setUpPhone,
  startSharing,
} from '../support/phone';

const ONE_MINUTE_TIMER = { timerEnabled: true, timerMinutes: 1 };

describe('in manual mode', () => {
  async function openSystemPage() {
    const phone = setUpPhone({ mode: 'manual' });
    await phone.openApp();
    await runCommand(phone, 'toggleHotspot');
    await phone.leaveApp();
    return phone;
  }

  test('the toggle opens the system page and shows no state change', async () => {
    const phone = await openSystemPage();

    expect(phone.getState().openedPages).toEqual(['tetherSettings']);
    expect(getSession(phone)).toBeNull();
  });

  test('a change within 2 minutes is seen from the background', async () => {
    const phone = await openSystemPage();
    await phone.advanceTime(119 * SECOND_MS);

    await phone.setHotspotOn(true);

    expect(getSession(phone).state).toBe('on');
  });

  test('the watch survives a process restart', async () => {
    const phone = await openSystemPage();
    phone.killProcess();
    await phone.advanceTime(30 * SECOND_MS);

    await phone.setHotspotOn(true);

    expect(getSession(phone).state).toBe('on');
  });

  test('the service and the wake lock end after 2 minutes', async () => {
    const phone = await openSystemPage();

    await phone.advanceTime(2 * MINUTE_MS);

    expect(phone.getState()).toMatchObject({ ongoingNotification: null, isWakeLockHeld: false });
  });

  test('turning off through the toggle ends the session with the reason user', async () => {
    const phone = setUpPhone({ mode: 'manual' });
    await startSharing(phone);

    await runCommand(phone, 'toggleHotspot');
    await phone.setHotspotOn(false);

    expect(getSession(phone).endReason).toBe('user');
  });

  test('a reached limit alerts each minute while the hotspot stays on', async () => {
    const phone = setUpPhone({ mode: 'manual', limits: ONE_MINUTE_TIMER });
    await startSharing(phone);

    await phone.advanceTime(3 * MINUTE_MS);

    expect(phone.notificationLog).toMatchObject(
      Array(3).fill({ kind: 'alert', tapAction: 'openSystemPage' }),
    );
    expect(getSession(phone).state).toBe('on');
  });

  test('turning off after an alert ends the session with the limit as its reason', async () => {
    const phone = setUpPhone({ mode: 'manual', limits: ONE_MINUTE_TIMER });
    await startSharing(phone);
    await phone.advanceTime(MINUTE_MS);

    await phone.setHotspotOn(false);

    expect(getNotificationTexts(phone)).toEqual(['Hotspot turned off: Your 1 min timer ended.']);
  });

  test('an alert is withdrawn when its limit no longer holds', async () => {
    const phone = setUpPhone({ mode: 'manual', limits: { batteryEnabled: true } });
    await startSharing(phone);
    await phone.updateState({ battery: { percent: 20, isCharging: false } });

    await phone.updateState({ battery: { percent: 20, isCharging: true } });

    expect(phone.notificationLog).toHaveLength(1);
    expect(phone.getState().notifications).toEqual([]);
  });
});

describe('when Shizuku dies', () => {
  async function loseShizuku(setup) {
    const phone = setUpPhone(setup);
    await startSharing(phone);
    await phone.leaveApp();
    await phone.updateState({ shizukuStatus: 'notRunning' });
    return phone;
  }

  test('an unenforceable limit is notified at once, even with notices muted', async () => {
    const phone = await loseShizuku({ limits: ONE_MINUTE_TIMER, settings: { areNoticesEnabled: false } });

    expect(phone.getState().notifications).toMatchObject([{ id: 'control-lost', kind: 'alert' }]);
  });

  test('nothing is notified without a limit or a schedule', async () => {
    const phone = await loseShizuku({});

    expect(phone.notificationLog).toEqual([]);
  });

  test('Android 15 falls back to standard mode and still stops', async () => {
    const phone = await loseShizuku({ limits: ONE_MINUTE_TIMER, state: { apiLevel: 35 } });

    await phone.advanceTime(61 * SECOND_MS);

    expect(getNotificationTexts(phone)).toEqual(['Hotspot turned off: Your 1 min timer ended.']);
  });

  test('its return stops a hotspot that is past its limit, and clears the alerts', async () => {
    const phone = await loseShizuku({ limits: ONE_MINUTE_TIMER });
    await phone.advanceTime(90 * SECOND_MS);

    await phone.updateState({ shizukuStatus: 'ready' });
    await phone.advanceTime(SECOND_MS);

    expect(getNotificationTexts(phone)).toEqual(['Hotspot turned off: Your 1 min timer ended.']);
  });
});

test('a session that Android keeps from running in the background alerts', async () => {
  const phone = setUpPhone({
    mode: 'standard',
    limits: ONE_MINUTE_TIMER,
    state: { freezesCachedProcess: false },
  });
  await phone.openApp();
  await phone.leaveApp();

  await phone.setHotspotOn(true);

  expect(phone.getState().notifications).toMatchObject([{ id: 'service-refused' }]);
});
