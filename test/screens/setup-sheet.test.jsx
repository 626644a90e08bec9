import { fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_CONFIG } from '@/dev/sample-data';
import { createHomeScenario } from '@/dev/scenarios/home';
import { toNetworkConfig } from '@/domain/hotspot-config';

import { advanceTime, enterText, performAction, pressControl, renderApp } from '../support/app';
import { getSession, SECOND_MS, setUpPhone, startSharing } from '../support/phone';

async function openSheet(setup = createHomeScenario(), prepare = undefined) {
  const phone = setUpPhone(setup);
  await prepare?.(phone);
  await renderApp(phone);
  await pressControl(phone, /Spotkeeper-7K4M|your network/i);
  return phone;
}

function dismissSheet(phone) {
  return performAction(phone, () =>
    fireEvent.press(screen.getByLabelText('Close Hotspot setup', { includeHiddenElements: true })),
  );
}

function getStoredConfig(phone) {
  return phone.getRuntime().stores.config.getValue();
}

describe('fields', () => {
  test.each([
    ['Network name', 'Д'.repeat(17), /^Use a shorter name/],
    ['Network name', '   ', 'Enter a network name.'],
    ['Network name', 'a\tb', /^Remove tabs/],
    ['Password', '', 'Enter a password.'],
    ['Password', 'pässword1', /^Use only English letters/],
    ['Password', 'x'.repeat(64), 'Use at most 63 characters.'],
  ])('%s %j shows an error and disables Save', async (label, text, expectedError) => {
    const phone = await openSheet();

    await enterText(phone, label, text);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test.each([
    ['Network name', ' Cabin', /^This starts with a space/],
    ['Password', 'password ', /^This ends with a space/],
  ])('%s %j shows a hint', async (label, text, expectedHint) => {
    const phone = await openSheet();

    await enterText(phone, label, text);

    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
  });

  test.each(['Network name', 'Password'])('%s is not autocorrected', async (label) => {
    await openSheet();

    expect(screen.getByLabelText(label).props).toMatchObject({ autoCorrect: false, autoCapitalize: 'none' });
  });

  test('the password is hidden until it is revealed', async () => {
    const phone = await openSheet();
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressControl(phone, 'Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  test('"Generate" replaces the password with 12 characters', async () => {
    const phone = await openSheet();
    await enterText(phone, 'Password', 'short');

    await pressControl(phone, 'Generate');

    expect(screen.getByLabelText('Password')).toHaveDisplayValue(/^[A-Za-z2-9]{12}$/);
  });

  test('switching to Open clears the field but not the record', async () => {
    const phone = await openSheet();

    await pressControl(phone, 'Open', 'radio');
    await pressControl(phone, 'WPA2', 'radio');

    expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
    expect(getStoredConfig(phone).password).toBe(SAMPLE_CONFIG.password);
  });

  test('an adopted WPA3 stays selectable', async () => {
    const phone = await openSheet(
      createHomeScenario({ state: { systemConfig: { ...SAMPLE_CONFIG, security: 'wpa3' } } }),
    );

    await pressControl(phone, 'WPA2', 'radio');

    expect(screen.getByRole('radio', { name: 'WPA3' })).toBeOnTheScreen();
  });

  test('the band is not offered where the system has no choice', async () => {
    await openSheet(createHomeScenario({ state: { supportsBandSelection: false } }));

    expect(screen.queryByText('Band')).toBeNull();
  });
});

describe('with full control', () => {
  test('Save writes the fields to the system untrimmed', async () => {
    const phone = await openSheet();
    await enterText(phone, 'Network name', ' Cabin ');
    await enterText(phone, 'Password', ' pass word ');
    await pressControl(phone, '2.4 GHz', 'radio');

    await pressControl(phone, 'Save');

    expect(phone.getState().systemConfig).toEqual({
      ssid: ' Cabin ',
      security: 'wpa2',
      password: ' pass word ',
      band: '2g',
    });
  });

  test('a running hotspot shows the restart note', async () => {
    await openSheet(createHomeScenario(), startSharing);

    expect(screen.getByText(/restarts the hotspot/)).toBeOnTheScreen();
  });

  test('Home shows the restart, which keeps the session', async () => {
    const phone = await openSheet(createHomeScenario(), startSharing);
    const sessionId = getSession(phone).id;
    await enterText(phone, 'Network name', 'Cabin');

    await pressControl(phone, 'Save');
    expect(screen.getByText('Restarting with your new settings')).toBeOnTheScreen();
    await advanceTime(phone, 3 * SECOND_MS);

    expect(getSession(phone)).toMatchObject({ id: sessionId, state: 'on' });
  });

  test('the phone’s previous configuration can be restored', async () => {
    const previousConfig = { ssid: 'AndroidAP', security: 'wpa3', password: 'factory-pass', band: 'auto' };
    const phone = await openSheet(createHomeScenario({ records: { previousConfig } }));

    await pressControl(phone, /^Restore/);
    await pressControl(phone, 'Save');

    expect(phone.getState().systemConfig).toEqual(previousConfig);
  });

  test('a refused save shows the reason and keeps the form', async () => {
    const phone = await openSheet(createHomeScenario({ state: { configWriteError: 'invalidConfig' } }));
    await enterText(phone, 'Network name', 'Cabin');

    await pressControl(phone, 'Save');

    expect(screen.getByText(/^Android rejected/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Network name')).toHaveDisplayValue('Cabin');
  });

  test('typed text survives the loss of Shizuku', async () => {
    const phone = await openSheet();
    await enterText(phone, 'Network name', 'Cabin');

    await performAction(phone, () => phone.updateState({ shizukuStatus: 'notRunning' }));

    expect(screen.getByRole('radio', { name: 'Use current' })).toBeChecked();
    expect(screen.getByLabelText('Network name')).toHaveDisplayValue('Cabin');
  });
});

describe.each(['standard', 'manual'])('in %s mode', (mode) => {
  test('a blank form shows no error', async () => {
    await openSheet({ mode });

    expect(screen.queryByText(/^Enter a/)).toBeNull();
  });

  test('typed credentials are stored as confirmed', async () => {
    const phone = await openSheet({ mode });
    await enterText(phone, 'Network name', 'Cabin');
    await enterText(phone, 'Password', 'password1');

    await pressControl(phone, 'Save');

    expect(getStoredConfig(phone)).toMatchObject({ ssid: 'Cabin', password: 'password1' });
  });

  test('generated credentials are stored only when the owner confirms them', async () => {
    const phone = await openSheet({ mode });
    await pressControl(phone, 'Create new', 'radio');
    await pressControl(phone, 'Copy password');
    await pressControl(phone, 'Open hotspot settings');
    expect(getStoredConfig(phone)).toBeNull();

    await pressControl(phone, 'I’ve pasted both');

    expect(phone.getState().clipboard).toEqual({ text: getStoredConfig(phone).password, isSensitive: true });
  });
});

describe('closing', () => {
  test('an unchanged form closes without a question', async () => {
    const phone = await openSheet();

    await dismissSheet(phone);

    expect(screen.queryByText(/^Hotspot setup$|^Discard your changes/)).toBeNull();
  });

  test('"Keep editing" keeps typed text', async () => {
    const phone = await openSheet();
    await enterText(phone, 'Network name', 'Cabin');

    await dismissSheet(phone);
    await pressControl(phone, 'Keep editing');

    expect(screen.getByLabelText('Network name')).toHaveDisplayValue('Cabin');
  });

  test('"Discard" closes the sheet and leaves the record unchanged', async () => {
    const phone = await openSheet();
    await enterText(phone, 'Network name', 'Cabin');

    await dismissSheet(phone);
    await pressControl(phone, 'Discard');

    expect(screen.queryByText('Hotspot setup')).toBeNull();
    expect(getStoredConfig(phone)).toMatchObject(toNetworkConfig(SAMPLE_CONFIG));
  });

  test('copied credentials are not dropped without a question', async () => {
    const phone = await openSheet({ mode: 'standard' });
    await pressControl(phone, 'Create new', 'radio');
    await pressControl(phone, 'Copy network name');

    await dismissSheet(phone);

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
