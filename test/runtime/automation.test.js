import { CAR, HEADPHONES, LAPTOP } from '@/dev/sample-data';

import {
  CONTROL_MODES,
  getNotificationTexts,
  getSession,
  MINUTE_MS,
  runCommand,
  SECOND_MS,
  setUpPhone,
  startSharing,
  TOGGLING_MODES,
} from '../support/phone';

describe.each(CONTROL_MODES)('the idle shut-off in %s mode, with no screen', (mode) => {
  async function startIdleSession(state) {
    const phone = setUpPhone({ mode, state, limits: { idleEnabled: true, idleMinutes: 5 } });
    await startSharing(phone);
    await phone.leaveApp();
    await phone.updateState({ isScreenOn: false });
    return phone;
  }

  test('acts after the time without a device, and names its reason', async () => {
    const phone = await startIdleSession({});

    await phone.advanceTime(5 * MINUTE_MS - SECOND_MS);
    expect(phone.notificationLog).toEqual([]);

    await phone.advanceTime(15 * SECOND_MS);
    expect(getNotificationTexts(phone)).toEqual([
      expect.stringContaining('No device was connected for 5 min'),
    ]);
    expect(phone.getState().wifiState).toBe(mode === 'manual' ? 'on' : 'off');
  });

  test('counts again from zero after a device has left', async () => {
    const phone = await startIdleSession({});
    await phone.advanceTime(3 * MINUTE_MS);
    await phone.updateState({ clients: [LAPTOP] });
    await phone.advanceTime(2 * MINUTE_MS);

    await phone.updateState({ clients: [] });
    await phone.advanceTime(4 * MINUTE_MS);

    expect(phone.notificationLog).toEqual([]);
  });

  test('never counts an unavailable client list as idle', async () => {
    const phone = await startIdleSession({ isClientListUnavailable: true });

    await phone.advanceTime(30 * MINUTE_MS);

    expect(getSession(phone)).toMatchObject({ state: 'on', stopReason: null });
  });
});

describe('the Bluetooth trigger', () => {
  /** The process is dead when the first device connects. */
  async function setUpTrigger(setup, bluetoothTriggerDevices = [CAR]) {
    const phone = setUpPhone({
      state: { deniedPermissions: [] },
      ...setup,
      settings: { isBluetoothTriggerEnabled: true, bluetoothTriggerDevices },
    });
    await phone.openApp();
    phone.killProcess();
    return phone;
  }

  async function connectCar(setup, devices) {
    const phone = await setUpTrigger(setup, devices);
    await phone.setBluetoothConnected(CAR.address, true);
    await phone.advanceTime(2 * SECOND_MS);
    return phone;
  }

  test.each(TOGGLING_MODES)('starts with limits when the device connects, in %s mode', async (mode) => {
    const phone = await connectCar({ mode, limits: { dataEnabled: true } });

    expect(getSession(phone)).toMatchObject({ state: 'on', limits: { dataEnabled: true } });
  });

  test('alerts with a link to the system page in manual mode', async () => {
    const phone = await connectCar({ mode: 'manual' });

    expect(phone.getState().notifications).toMatchObject([
      { title: 'Turn on your hotspot', tapAction: 'openSystemPage' },
    ]);
  });

  test.each(TOGGLING_MODES)(
    'stops 60 s after the disconnect, across a process restart, in %s mode',
    async (mode) => {
      const phone = await connectCar({ mode });

      await phone.setBluetoothConnected(CAR.address, false);
      phone.killProcess();

      await phone.advanceTime(59 * SECOND_MS);
      expect(getSession(phone).state).toBe('on');
      await phone.advanceTime(2 * SECOND_MS);
      expect(getNotificationTexts(phone)).toEqual([
        'Hotspot turned off: Your Bluetooth device disconnected.',
      ]);
    },
  );

  test('does not stop when the device reconnects in time', async () => {
    const phone = await connectCar();
    await phone.setBluetoothConnected(CAR.address, false);
    await phone.advanceTime(59 * SECOND_MS);

    await phone.setBluetoothConnected(CAR.address, true);
    await phone.advanceTime(5 * MINUTE_MS);

    expect(getSession(phone).state).toBe('on');
  });

  test('does not stop while another chosen device is connected', async () => {
    const phone = await connectCar({}, [CAR, HEADPHONES]);
    await phone.setBluetoothConnected(HEADPHONES.address, true);

    await phone.setBluetoothConnected(CAR.address, false);
    await phone.advanceTime(5 * MINUTE_MS);

    expect(getSession(phone).state).toBe('on');
  });

  test('does not stop a session that it did not start', async () => {
    const phone = await setUpTrigger();
    await startSharing(phone);

    await phone.setBluetoothConnected(CAR.address, true);
    await phone.setBluetoothConnected(CAR.address, false);
    await phone.advanceTime(5 * MINUTE_MS);

    expect(getSession(phone).state).toBe('on');
  });

  test('ignores a device that was not chosen', async () => {
    const phone = await setUpTrigger();

    await phone.dispatchHeadlessEvent({ type: 'bluetoothConnected', address: HEADPHONES.address });

    expect(getSession(phone)).toBeNull();
  });

  test('does not stop after the trigger has been switched off', async () => {
    const phone = await connectCar();
    await phone.setBluetoothConnected(CAR.address, false);

    await runCommand(phone, 'updateSettings', { isBluetoothTriggerEnabled: false });
    await phone.advanceTime(5 * MINUTE_MS);

    expect(getSession(phone).state).toBe('on');
  });

  test('does not start when Android refuses the foreground service', async () => {
    const phone = await connectCar({ state: { deniedPermissions: ['batteryExemption'] } });

    expect(phone.getState().wifiState).toBe('off');
    expect(getNotificationTexts(phone)).toEqual([expect.stringContaining('run in the background')]);
  });

  test('checks the start preconditions', async () => {
    const phone = await connectCar({ limits: { batteryEnabled: true, batteryPercent: 80 } });

    expect(getNotificationTexts(phone)).toEqual([
      expect.stringContaining('battery is at or below your limit'),
    ]);
  });
});

describe.each(CONTROL_MODES)('monitoring in %s mode', (mode) => {
  async function leaveMonitoringOn() {
    const phone = setUpPhone({
      mode,
      settings: { isMonitoringEnabled: true },
      limits: { timerEnabled: true, timerMinutes: 1 },
    });
    await phone.openApp();
    await phone.leaveApp();
    return phone;
  }

  test('applies the limits to a hotspot turned on elsewhere', async () => {
    const phone = await leaveMonitoringOn();

    await phone.setHotspotOn(true);
    await phone.advanceTime(61 * SECOND_MS);

    expect(getNotificationTexts(phone)).toEqual([expect.stringContaining('timer ended')]);
  });

  test('neither polls nor holds a wake lock while the hotspot is off', async () => {
    const phone = await leaveMonitoringOn();
    const calls = [];
    phone.addCallListener((name) => calls.push(name));

    await phone.advanceTime(60 * MINUTE_MS);

    expect(calls).toEqual([]);
    expect(phone.getState().isWakeLockHeld).toBe(false);
  });

  test('resumes after a reboot', async () => {
    const phone = await leaveMonitoringOn();

    await phone.rebootPhone();
    await phone.advanceTime(5 * SECOND_MS);

    expect(phone.getState().ongoingNotification).toMatchObject({ title: 'Watching for your hotspot' });
  });
});
