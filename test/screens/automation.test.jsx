import { screen } from '@testing-library/react-native';

import { CAR, HEADPHONES } from '@/dev/sample-data';

import { performAction, pressControl, renderApp } from '../support/app';
import { expectStillOnAlert, expectStopped } from '../support/limits';
import { getNotificationTexts, MINUTE_MS, SECOND_MS, setUpPhone, TOGGLING_MODES } from '../support/phone';

const TRIGGER_SWITCH = 'On with a Bluetooth device';
const MONITORING_SWITCH = 'Always apply limits';
const CAR_CHOSEN = { isBluetoothTriggerEnabled: true, bluetoothTriggerDevices: [CAR] };

async function openAutomation({ state, ...setup } = {}) {
  const phone = setUpPhone({
    state: { pairedDevices: [CAR, HEADPHONES], deniedPermissions: [], ...state },
    ...setup,
  });
  await renderApp(phone, 'Automation');
  return phone;
}

async function closeApp(phone) {
  screen.unmount();
  await phone.leaveApp();
}

describe('the Bluetooth trigger', () => {
  async function chooseCarAndConnect(mode, device = CAR) {
    const phone = await openAutomation({ mode });
    await pressControl(phone, TRIGGER_SWITCH, 'switch');
    await pressControl(phone, CAR.name, 'checkbox');
    await closeApp(phone);
    phone.killProcess();
    await phone.setBluetoothConnected(device.address, true);
    await phone.advanceTime(2 * SECOND_MS);
    return phone;
  }

  test.each(TOGGLING_MODES)('follows the chosen device with the app closed in %s mode', async (mode) => {
    const phone = await chooseCarAndConnect(mode);
    expect(phone.getState().wifiState).toBe('on');

    await phone.setBluetoothConnected(CAR.address, false);
    await phone.advanceTime(MINUTE_MS + SECOND_MS);

    expectStopped(phone, 'bluetooth');
  });

  test('only notifies in manual mode', async () => {
    const phone = await chooseCarAndConnect('manual');

    expect(phone.getState().wifiState).toBe('off');
    expect(getNotificationTexts(phone)).toEqual([expect.stringContaining('Your Bluetooth device connected')]);
  });

  test('ignores a device that is not chosen', async () => {
    const phone = await chooseCarAndConnect('privileged', HEADPHONES);

    expect(phone.getState().wifiState).toBe('off');
  });

  test('says that it notifies in manual mode', async () => {
    await openAutomation({ mode: 'manual' });

    expect(screen.getByText(/^Sends you a notification/)).toBeOnTheScreen();
  });

  test('requests the Bluetooth permission when it is switched on, then lists the devices', async () => {
    const phone = await openAutomation({ state: { deniedPermissions: ['bluetooth'] } });

    await pressControl(phone, TRIGGER_SWITCH, 'switch');

    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });

  test('offers the settings page after the Bluetooth permission is refused', async () => {
    const phone = await openAutomation({
      state: { deniedPermissions: ['bluetooth'], grantsRequestedPermissions: false },
    });

    await pressControl(phone, TRIGGER_SWITCH, 'switch');
    await pressControl(phone, 'Open settings');

    expect(phone.getState().openedPages).toEqual(['permission:bluetooth']);
  });

  test('asks for the battery exemption', async () => {
    const phone = await openAutomation({
      settings: CAR_CHOSEN,
      state: { deniedPermissions: ['batteryExemption'] },
    });
    expect(screen.getByText('Needs unrestricted battery use')).toBeOnTheScreen();

    await pressControl(phone, 'Open settings');

    expect(phone.getState().openedPages).toEqual(['permission:batteryExemption']);
  });

  test('lists the devices once Bluetooth is turned on', async () => {
    const phone = await openAutomation({ settings: CAR_CHOSEN, state: { isBluetoothEnabled: false } });

    await pressControl(phone, 'Turn on Bluetooth');

    expect(screen.getByRole('checkbox', { name: HEADPHONES.name })).toBeOnTheScreen();
  });

  test('does not call a chosen device unpaired while Bluetooth is off', async () => {
    await openAutomation({ settings: CAR_CHOSEN, state: { isBluetoothEnabled: false } });

    expect(screen.getByRole('checkbox', { name: CAR.name })).toBeChecked();
    expect(screen.queryByText(/No longer paired/)).toBeNull();
  });

  test('lists a device that was paired while the app was in the background', async () => {
    const phone = await openAutomation({
      settings: { isBluetoothTriggerEnabled: true },
      state: { pairedDevices: [] },
    });
    expect(screen.getByText('No paired devices')).toBeOnTheScreen();

    await performAction(phone, () => phone.leaveApp());
    await performAction(phone, () => phone.updateState({ pairedDevices: [CAR] }));
    await performAction(phone, () => phone.openApp());

    expect(screen.getByRole('checkbox', { name: CAR.name })).toBeOnTheScreen();
  });

  test('removes a chosen device that is no longer paired', async () => {
    const phone = await openAutomation({ settings: CAR_CHOSEN, state: { pairedDevices: [HEADPHONES] } });

    await pressControl(phone, `${CAR.name}, No longer paired. Pair it again or untick it.`, 'checkbox');

    expect(screen.queryByText(CAR.name)).toBeNull();
    expect(phone.getState().bluetoothTriggerAddresses).toEqual([]);
  });
});

describe('monitoring', () => {
  const limits = { timerEnabled: true, timerMinutes: 1 };

  async function enableMonitoringAndShareElsewhere(phone) {
    await pressControl(phone, MONITORING_SWITCH, 'switch');
    await closeApp(phone);
    await phone.setHotspotOn(true);
    await phone.advanceTime(MINUTE_MS + SECOND_MS);
  }

  test.each(TOGGLING_MODES)('stops a hotspot that was turned on elsewhere in %s mode', async (mode) => {
    const phone = await openAutomation({ mode, limits });

    await enableMonitoringAndShareElsewhere(phone);

    expectStopped(phone, 'timer');
  });

  test.each(['Automation', 'Limits'])('alerts in manual mode when enabled on %s', async (route) => {
    const phone = setUpPhone({ mode: 'manual', limits });
    await renderApp(phone, route);

    await enableMonitoringAndShareElsewhere(phone);

    expectStillOnAlert(phone, 'timer');
  });

  test('stops the foreground service when it is switched off', async () => {
    const phone = await openAutomation({ settings: { isMonitoringEnabled: true } });
    expect(phone.getState().ongoingNotification).not.toBeNull();

    await pressControl(phone, MONITORING_SWITCH, 'switch');

    expect(phone.getState().ongoingNotification).toBeNull();
  });
});

test('the limits that apply follow a save on Limits', async () => {
  const phone = await openAutomation({ limits: { timerEnabled: true } });

  await pressControl(phone, /Limits that apply/);
  await pressControl(phone, 'Battery', 'switch');
  await pressControl(phone, 'Save');

  expect(screen.getByText('30 min · 20% battery')).toBeOnTheScreen();
});
