import { screen } from '@testing-library/react-native';
import { performAndroidHapticsAsync } from 'expo-haptics';

import { HOME_SCENARIOS } from '@/dev/scenarios/home';

import { advanceTime, performAction, pressControl, renderApp } from '../support/app';
import { MINUTE_MS, SECOND_MS, setUpPhone } from '../support/phone';

async function renderScenario(name) {
  const scenario = HOME_SCENARIOS[name];
  const phone = setUpPhone(scenario);
  await scenario.prepare?.(phone);
  await renderApp(phone);
  return phone;
}

function getToggle() {
  return screen.getByRole('switch', { name: 'Hotspot' });
}

function pressToggle(phone) {
  return pressControl(phone, 'Hotspot', 'switch');
}

describe('state', () => {
  test.each([
    ['home-checking', 'Checking…', { checked: false, disabled: true, busy: true }],
    ['home-off', 'Off', { checked: false, disabled: false, busy: false }],
    ['home-starting', 'Starting', { checked: false, disabled: true, busy: true }],
    ['home-on', 'On', { checked: true, disabled: false, busy: false }],
    ['home-stopping', 'Stopping', { checked: true, disabled: true, busy: true }],
    ['home-start-failed', 'Error', { checked: false, disabled: false, busy: false }],
    ['home-stop-failed', 'Error', { checked: true, disabled: false, busy: false }],
  ])('%s shows %s', async (scenarioName, label, toggleState) => {
    await renderScenario(scenarioName);

    expect(screen.getByText(label)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Hotspot', ...toggleState })).toBeOnTheScreen();
  });

  test('a stored session is not shown as On before the system confirms it', async () => {
    const scenario = HOME_SCENARIOS['home-on'];
    const phone = setUpPhone(scenario);
    await scenario.prepare(phone);
    phone.killProcess();
    await phone.updateState({ binderDelayMs: 3 * SECOND_MS });

    await renderApp(phone);

    expect(screen.getByText('Checking…')).toBeOnTheScreen();
    expect(screen.queryByText(/^On$|Sharing for|left of|\+15 min|Spotkeeper-7K4M/)).toBeNull();
  });

  test('the toggle gives haptic feedback', async () => {
    const phone = await renderScenario('home-off');
    performAndroidHapticsAsync.mockClear();

    await pressToggle(phone);

    expect(performAndroidHapticsAsync).toHaveBeenCalledTimes(1);
  });

  test('Off says why the last session ended', async () => {
    await renderScenario('home-ended');

    expect(screen.getByText(/^Data limit reached · today, 09:38 · 50 MB$/)).toBeOnTheScreen();
  });

  test('a running hotspot without an upstream says that there is no internet', async () => {
    await renderScenario('home-offline');

    expect(screen.getByText('No internet to share')).toBeOnTheScreen();
  });
});

describe('device count', () => {
  test('is shown with the duration', async () => {
    await renderScenario('home-on');

    expect(screen.getByText('Sharing for 11 min · 2 devices')).toBeOnTheScreen();
  });

  test('is not 0 when devices cannot be listed', async () => {
    await renderScenario('home-wifi-upstream');

    expect(screen.getByText('Sharing for 1 min · Can’t list devices')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test('"Try again" repeats a failed start', async () => {
    const phone = await renderScenario('home-start-failed');
    await phone.updateState({ startBehavior: 'confirm' });

    await pressControl(phone, 'Try again');
    await advanceTime(phone, 2 * SECOND_MS);

    expect(getToggle()).toBeChecked();
  });

  test('dismissing a failed start shows Off', async () => {
    const phone = await renderScenario('home-start-failed');

    await pressControl(phone, 'Dismiss The hotspot didn’t start');

    expect(screen.getByText('Off')).toBeOnTheScreen();
  });

  test('a failed stop says that the hotspot is still on', async () => {
    await renderScenario('home-stop-failed');

    expect(screen.getByText('The hotspot is still on')).toBeOnTheScreen();
  });

  test.each(['home-start-failed', 'home-stop-failed', 'home-manual-limit'])(
    '%s links to the system page',
    async (scenarioName) => {
      const phone = await renderScenario(scenarioName);
      await phone.updateState({ openedPages: [] });

      await pressControl(phone, 'Open hotspot settings');

      expect(phone.getState().openedPages).toEqual(['tetherSettings']);
    },
  );

  test('a start that was refused in the background is shown until it is dismissed', async () => {
    const phone = await renderScenario('home-start-refused');
    expect(screen.getByText(/^Today, 09:30 · .*battery/)).toBeOnTheScreen();

    await pressControl(phone, /^Dismiss/);

    expect(screen.queryByText(/^Today, 09:30/)).toBeNull();
  });

  test('unreadable limits are reported without disabling the toggle', async () => {
    await renderScenario('home-limits-unreadable');

    expect(screen.getByText('Your saved limits couldn’t be read')).toBeOnTheScreen();
    expect(getToggle()).toBeEnabled();
  });
});

describe('start blockers', () => {
  test.each(['home-battery-low', 'home-plan-used'])('%s disables the toggle', async (scenarioName) => {
    await renderScenario(scenarioName);

    expect(getToggle()).toBeDisabled();
  });

  test.each(['home-battery-low', 'home-plan-used'])('%s links to Limits', async (scenarioName) => {
    const phone = await renderScenario(scenarioName);

    await pressControl(phone, 'Open limits');

    expect(screen.getByRole('heading', { name: 'Limits' })).toBeOnTheScreen();
  });

  test('an unconfirmed On reads as Checking, and can still be stopped', async () => {
    const phone = await renderScenario('home-on');

    await performAction(phone, () => phone.updateState({ wifiState: 'changing' }));

    expect(screen.getByText('Checking…')).toBeOnTheScreen();
    expect(getToggle()).toBeEnabled();
  });

  test('plugging the phone in enables the toggle', async () => {
    const phone = await renderScenario('home-battery-low');

    await performAction(phone, () => phone.updateState({ battery: { percent: 17, isCharging: true } }));

    expect(getToggle()).toBeEnabled();
  });

  test('a permission granted in the settings enables the toggle on return', async () => {
    const phone = await renderScenario('home-permission-denied');

    await performAction(phone, async () => {
      await phone.leaveApp();
      await phone.updateState({ deniedPermissions: [] });
      await phone.openApp();
    });

    expect(getToggle()).toBeEnabled();
  });

  test('a denied permission does not disable stopping', async () => {
    const phone = await renderScenario('home-on');
    await performAction(phone, async () => {
      await phone.leaveApp();
      await phone.updateState({ deniedPermissions: ['notifications'] });
      await phone.openApp();
    });

    await pressToggle(phone);
    await advanceTime(phone, SECOND_MS);

    expect(phone.getState().wifiState).toBe('off');
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with timerEnabled %s, denied alarms show %i card', async (timerEnabled, expectedCount) => {
    await renderApp(setUpPhone({ limits: { timerEnabled }, state: { deniedPermissions: ['exactAlarms'] } }));

    expect(screen.queryAllByText('Allow alarms and reminders')).toHaveLength(expectedCount);
  });
});

describe('limits', () => {
  test.each([
    ['home-off', 'Timer 30 min then stops'],
    ['home-on', 'Timer 18:42 left of 30 min'],
    ['home-on', 'Data 62 MB of 150 MB'],
    ['home-on', 'Battery 64% stops at 20%'],
    ['home-all-limits', 'Plan 3.26 GB of 10 GB this cycle'],
    ['home-all-limits', 'Idle 10 min with no devices, then stops'],
    ['home-wifi-upstream', /^Data .*no mobile data in use$/s],
    ['home-manual-limit', 'Data 54 MB alerts at 50 MB'],
    ['home-manual-limit', 'Battery 64% alerts at 20%'],
  ])('%s shows %s', async (scenarioName, name) => {
    await renderScenario(scenarioName);

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('a disabled limit has no tile', async () => {
    await renderApp(setUpPhone({ limits: { dataEnabled: true } }));

    expect(screen.queryByRole('button', { name: /^(Timer|Battery|Plan|Idle)/ })).toBeNull();
  });

  test('the countdown follows the clock', async () => {
    const phone = await renderScenario('home-on');

    await advanceTime(phone, MINUTE_MS);

    expect(screen.getByText('17:42')).toBeOnTheScreen();
  });

  test('"+15 min" extends the timer', async () => {
    const phone = await renderScenario('home-on');

    await pressControl(phone, 'Add 15 minutes to the timer');

    expect(screen.getByRole('button', { name: 'Timer 33:42 left of 45 min' })).toBeOnTheScreen();
  });

  test('the first countdown after a start is not longer than the timer', async () => {
    const phone = await renderScenario('home-off');

    await pressToggle(phone);
    await advanceTime(phone, phone.getState().startDelayMs);

    expect(screen.getByText('30:00')).toBeOnTheScreen();
  });
});

describe('control mode', () => {
  test('is not named with full control', async () => {
    await renderScenario('home-off');

    expect(screen.queryByText(/^(Full control|Standard|Alerts only)/)).toBeNull();
  });

  test('manual mode waits for the owner for 2 minutes', async () => {
    const phone = await renderScenario('home-manual-waiting');
    expect(screen.getByText(/^Waiting for you to turn it on/)).toBeOnTheScreen();

    await advanceTime(phone, 2 * MINUTE_MS);

    expect(screen.getByText('Tap to open Android’s hotspot settings')).toBeOnTheScreen();
  });

  test('a limit reached in manual mode says that only the owner can stop the hotspot', async () => {
    await renderScenario('home-manual-limit');

    expect(screen.getByText(/50 MB data limit was reached\. Only you can turn it off/)).toBeOnTheScreen();
  });
});

test.each([
  ['home-first-run', /^No limits set/, 'Limits'],
  ['home-off', /^Timer/, 'Limits'],
  ['home-off', 'Show QR code', 'Share Wi-Fi'],
  ['home-off', /^Other ways to share/, 'Other ways to share'],
  ['home-off', /^Usage/, 'Usage'],
  ['home-standard', /^Standard/, 'Control mode'],
])('in %s, the button %s opens %s', async (scenarioName, buttonName, title) => {
  const phone = await renderScenario(scenarioName);

  await pressControl(phone, buttonName);

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});
