import { screen } from '@testing-library/react-native';

import { LAPTOP } from '@/dev/sample-data';
import { RECORD_FORMATS } from '@/store/records';

import { advanceTime, enterText, performAction, pressControl, renderApp } from '../support/app';
import { expectStillOnAlert, expectStopped, waitForStop } from '../support/limits';
import { getSession, MB, MINUTE_MS, setUpPhone, startSharing } from '../support/phone';

const LIMITS_KEY = RECORD_FORMATS.limits.key;
const CUSTOM_LIMITS = {
  timerEnabled: true,
  timerMinutes: 45,
  dataEnabled: true,
  dataMb: 2048,
  batteryEnabled: true,
  batteryPercent: 25,
  planEnabled: true,
  idleEnabled: true,
  idleMinutes: 7,
};

async function openLimits(setup) {
  const phone = setUpPhone(setup);
  await renderApp(phone, 'Limits');
  return phone;
}

/** The hotspot has been on since 9:30, for 11 minutes and 62 MB. */
async function openLimitsWhileSharing(setup) {
  const phone = setUpPhone({ state: { clients: [LAPTOP] }, ...setup });
  await startSharing(phone);
  phone.counters.addBytes(62 * MB);
  await phone.advanceTime(11 * MINUTE_MS);
  await renderApp(phone, 'Limits');
  return phone;
}

function getStoredLimits(phone) {
  return JSON.parse(phone.storage.get(LIMITS_KEY));
}

function queryLimitsHeading() {
  return screen.queryByRole('heading', { name: 'Limits' });
}

describe('the form', () => {
  test('opens with the stored presets and custom amounts', async () => {
    await openLimits({ limits: { timerEnabled: true, timerMinutes: 15, dataEnabled: true, dataMb: 2048 } });

    expect(screen.getByRole('radio', { name: '15 min' })).toBeChecked();
    expect(screen.getByLabelText('Data limit in MB')).toHaveDisplayValue('2048');
    expect(screen.getByText('MB · 2 GB')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Battery' })).not.toBeChecked();
  });

  test.each([
    ['Timer in minutes', '', 'Enter a number from 1 to 1440 minutes.'],
    ['Timer in minutes', '1441', 'That’s out of range. Choose from 1 to 1440 minutes.'],
    ['Timer in minutes', '1,5', 'Use a whole number, without decimals.'],
    ['Data limit in MB', '1.024', 'This could mean thousands or decimals. Leave out the separator.'],
    ['Data limit in MB', '2 GB', 'Use digits only.'],
    ['Battery level in percent', '100', 'That’s out of range. Choose from 1 to 99%.'],
    ['Data per cycle', '0', 'That’s out of range. Choose from 0.1 to 10000 GB.'],
    ['Starts on day', '32', 'That’s out of range. Choose from 1 to 31.'],
    ['Idle time in minutes', '0', 'That’s out of range. Choose from 1 to 1440 minutes.'],
  ])('blocks Save and names the cause when "%s" is "%s"', async (label, text, expectedMessage) => {
    const phone = await openLimits({ limits: CUSTOM_LIMITS });

    await enterText(phone, label, text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('saves a number with spaces and leading zeros', async () => {
    const phone = await openLimits({ limits: CUSTOM_LIMITS });

    await enterText(phone, 'Timer in minutes', ' 090 ');
    await pressControl(phone, 'Save');

    expect(getStoredLimits(phone).timerMinutes).toBe(90);
  });

  test('keeps the stored amount of an invalid limit that is switched off', async () => {
    const phone = await openLimits({ limits: CUSTOM_LIMITS });

    await enterText(phone, 'Timer in minutes', 'abc');
    await pressControl(phone, 'Timer', 'switch');
    await pressControl(phone, 'Save');

    expect(getStoredLimits(phone)).toMatchObject({ timerEnabled: false, timerMinutes: 45 });
  });

  test('says that the phone’s own traffic and the speed test count', async () => {
    await openLimits();

    expect(screen.getByText(/this phone’s own traffic and the speed test/)).toBeOnTheScreen();
  });

  test('asks for exact alarms only while the timer is enabled', async () => {
    const phone = await openLimits({ state: { deniedPermissions: ['exactAlarms'] } });
    expect(screen.queryByText('Allow alarms and reminders')).toBeNull();

    await pressControl(phone, 'Timer', 'switch');

    expect(screen.getByText('Allow alarms and reminders')).toBeOnTheScreen();
  });

  test('warns when the battery is already at the chosen level', async () => {
    const phone = await openLimits({ state: { battery: { percent: 14, isCharging: false } } });

    await pressControl(phone, 'Battery', 'switch');

    expect(screen.getByText(/The battery is already at 14%/)).toBeOnTheScreen();
  });

  test('says "alerts you" and never "turns off" in manual mode', async () => {
    await openLimits({ mode: 'manual' });

    expect(screen.getAllByText(/^Alerts you/)).toHaveLength(5);
    expect(screen.queryByText(/turns off/i)).toBeNull();
  });
});

describe('during a session', () => {
  test('shows the deadline of the chosen timer and the data used', async () => {
    const phone = await openLimitsWhileSharing({ limits: { timerEnabled: true } });

    await pressControl(phone, '15 min', 'radio');

    expect(screen.getByText('Turns off at 09:45')).toBeOnTheScreen();
    expect(screen.getByText('62 MB used so far')).toBeOnTheScreen();
  });

  test('a saved timer counts from the session’s start', async () => {
    const phone = await openLimitsWhileSharing({ limits: { timerEnabled: true } });

    await pressControl(phone, '15 min', 'radio');
    await pressControl(phone, 'Save');
    await advanceTime(phone, 4 * MINUTE_MS);
    await waitForStop(phone);

    expectStopped(phone, 'timer');
  });

  test('an exceeded limit stops the hotspot once it is confirmed', async () => {
    const phone = await openLimitsWhileSharing({ limits: { dataEnabled: true } });
    await pressControl(phone, '50 MB', 'radio');
    await pressControl(phone, 'Save');
    expect(screen.getByText('This turns the hotspot off now')).toBeOnTheScreen();

    await pressControl(phone, 'Save and turn off');
    await waitForStop(phone);

    expectStopped(phone, 'data');
    expect(screen.getByText('Off')).toBeOnTheScreen();
  });

  test('cancelling the confirmation saves nothing and keeps the form', async () => {
    const phone = await openLimitsWhileSharing({ limits: { dataEnabled: true } });
    await pressControl(phone, '50 MB', 'radio');
    await pressControl(phone, 'Save');

    await pressControl(phone, 'Cancel');

    expect(getSession(phone)).toMatchObject({ state: 'on', limits: { dataMb: 150 } });
    expect(screen.getByRole('radio', { name: '50 MB' })).toBeChecked();
  });

  test('an exceeded limit announces an alert in manual mode', async () => {
    const phone = await openLimitsWhileSharing({ mode: 'manual', limits: { dataEnabled: true } });
    await pressControl(phone, '50 MB', 'radio');
    await pressControl(phone, 'Save');
    expect(screen.getByText('This alerts you now')).toBeOnTheScreen();

    await pressControl(phone, 'Save anyway');

    expectStillOnAlert(phone, '50 MB data limit');
  });
});

describe('leaving', () => {
  test('asks nothing after a change is undone', async () => {
    const phone = await openLimits();
    await pressControl(phone, 'Timer', 'switch');
    await pressControl(phone, 'Timer', 'switch');

    await pressControl(phone, 'Back');

    expect(screen.getByRole('switch', { name: 'Hotspot' })).toBeOnTheScreen();
  });

  test('"Keep editing" keeps an unsaved change', async () => {
    const phone = await openLimits();
    await pressControl(phone, 'Timer', 'switch');
    await pressControl(phone, 'Back');

    await pressControl(phone, 'Keep editing');

    expect(screen.getByRole('switch', { name: 'Timer' })).toBeChecked();
  });

  test('"Discard" drops an unsaved change', async () => {
    const phone = await openLimits();
    await pressControl(phone, 'Timer', 'switch');
    await pressControl(phone, 'Back');

    await pressControl(phone, 'Discard');

    expect(screen.getByText('No limits set')).toBeOnTheScreen();
  });
});

describe('storage failures', () => {
  test('a failed save keeps the form, and can be repeated', async () => {
    const phone = await openLimits({ state: { unwritableKeys: [LIMITS_KEY] } });
    await pressControl(phone, 'Timer', 'switch');
    await pressControl(phone, 'Save');
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Timer' })).toBeChecked();

    await performAction(phone, () => phone.updateState({ unwritableKeys: [] }));
    await pressControl(phone, 'Try saving again');

    expect(getStoredLimits(phone).timerEnabled).toBe(true);
    expect(queryLimitsHeading()).toBeNull();
  });

  test('the notice about corrupt limits lasts until they are saved', async () => {
    const phone = setUpPhone();
    phone.storage.set(LIMITS_KEY, '{"timerEnabled":');
    await renderApp(phone, 'Limits');
    expect(screen.getByText('Your saved limits couldn’t be read')).toBeOnTheScreen();

    await pressControl(phone, 'Save');

    expect(screen.queryByText('Your saved limits couldn’t be read')).toBeNull();
  });

  test('limits that are read on a retry replace the defaults in the form', async () => {
    const phone = await openLimits({ limits: CUSTOM_LIMITS, state: { unreadableKeys: [LIMITS_KEY] } });
    await performAction(phone, () => phone.updateState({ unreadableKeys: [] }));

    await pressControl(phone, 'Try again');

    expect(screen.getByLabelText('Timer in minutes')).toHaveDisplayValue('45');
  });
});
