import { screen } from '@testing-library/react-native';

import { getTetherView } from '@/components/tethering/tether-view';

import { advanceTime, performAction, pressControl, renderApp } from '../support/app';
import { SECOND_MS, setUpPhone } from '../support/phone';

const LABELS = { bluetooth: 'Bluetooth', usb: 'USB', ethernet: 'Ethernet' };

async function openTethering(setup) {
  const phone = setUpPhone(setup);
  await renderApp(phone, 'Tethering');
  return phone;
}

function querySwitch(label) {
  return screen.queryByRole('switch', { name: `${label} tethering` });
}

function pressSwitch(phone, label) {
  return pressControl(phone, `${label} tethering`, 'switch');
}

describe.each(Object.entries(LABELS))('%s', (kind, label) => {
  test('is turned on by its switch', async () => {
    const phone = await openTethering();

    await pressSwitch(phone, label);
    await advanceTime(phone, SECOND_MS);

    expect(phone.getState().activeTethers).toEqual([kind]);
    expect(querySwitch(label)).toBeChecked();
  });

  test('is turned off by its switch', async () => {
    const phone = await openTethering({ mode: 'standard', state: { activeTethers: [kind] } });

    await pressSwitch(phone, label);
    await advanceTime(phone, SECOND_MS);

    expect(screen.getByLabelText(`${label}: Off`)).toBeOnTheScreen();
  });

  test('has the system page instead of a switch when it is unsupported', async () => {
    const phone = await openTethering({ state: { unsupportedTethers: [kind] } });

    await pressControl(phone, 'Open hotspot settings');

    expect(querySwitch(label)).not.toBeOnTheScreen();
    expect(phone.getState().openedPages).toEqual(['tetherSettings']);
  });
});

test('a request is pending until the system confirms it', async () => {
  const phone = await openTethering();

  await pressSwitch(phone, 'USB');

  expect(screen.getByLabelText('USB: Turning on…')).toBeOnTheScreen();
});

test('a change made outside the app is shown', async () => {
  const phone = await openTethering();

  await performAction(phone, () => phone.updateState({ activeTethers: ['ethernet'] }));

  expect(screen.getByLabelText('Ethernet: On')).toBeOnTheScreen();
});

test('a refusal shows the reason and the system page, and leaves the switch off', async () => {
  const phone = await openTethering({ state: { tetherBehavior: 'carrierRefused' } });

  await pressSwitch(phone, 'USB');

  expect(screen.getByText(/Couldn’t turn it on. Your carrier/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open hotspot settings' })).toBeOnTheScreen();
  expect(querySwitch('USB')).not.toBeChecked();
});

test('an "unsupported" refusal removes the switch', async () => {
  const phone = await openTethering({ state: { tetherBehavior: 'unsupported' } });

  await pressSwitch(phone, 'Ethernet');

  expect(screen.getByLabelText('Ethernet: Not supported')).toBeOnTheScreen();
  expect(querySwitch('Ethernet')).not.toBeOnTheScreen();
});

test('an unconfirmed stop is still On after 15 s, with an error', async () => {
  const phone = await openTethering({ state: { activeTethers: ['usb'], tetherBehavior: 'stall' } });

  await pressSwitch(phone, 'USB');
  await advanceTime(phone, 15 * SECOND_MS);

  expect(screen.getByLabelText('USB: On')).toBeOnTheScreen();
  expect(screen.getByText(/Couldn’t turn it off. Android didn’t answer/)).toBeOnTheScreen();
});

test('a late confirmation clears the error', async () => {
  const phone = await openTethering({ state: { tetherBehavior: 'stall' } });
  await pressSwitch(phone, 'USB');
  await advanceTime(phone, 15 * SECOND_MS);

  await performAction(phone, () => phone.updateState({ activeTethers: ['usb'] }));

  expect(screen.queryByText(/Couldn’t turn it/)).not.toBeOnTheScreen();
});

test('with Bluetooth off, its switch is disabled until the button turns Bluetooth on', async () => {
  const phone = await openTethering({ state: { isBluetoothEnabled: false } });
  expect(querySwitch('Bluetooth')).toBeDisabled();

  await pressControl(phone, 'Turn on Bluetooth');

  expect(querySwitch('Bluetooth')).toBeEnabled();
});

test('without the Bluetooth permission, the state is unknown until the button obtains it', async () => {
  const phone = await openTethering({
    state: { deniedPermissions: ['bluetooth'], activeTethers: ['bluetooth'] },
  });
  expect(screen.getByLabelText('Bluetooth: Unknown')).toBeOnTheScreen();

  await pressControl(phone, 'Allow Bluetooth');

  expect(screen.getByLabelText('Bluetooth: On')).toBeOnTheScreen();
});

test('a state that Android does not reveal has the system page instead of a switch', () => {
  const tether = { kind: 'bluetooth', active: null, supported: true, unmetRequirement: null };

  expect(getTetherView(tether, null, true)).toMatchObject({
    status: 'Unknown',
    control: 'none',
    action: 'openSettings',
  });
});

test.each([
  ['USB', 'Connect a computer with a USB cable first.'],
  ['Ethernet', 'Plug in an Ethernet adapter first.'],
])('without a cable, the %s switch is disabled with the reason', async (label, expectedMessage) => {
  await openTethering({ state: { isCableConnected: false } });

  expect(querySwitch(label)).toBeDisabled();
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('manual mode shows the states and the system page, without switches', async () => {
  const phone = await openTethering({ mode: 'manual', state: { activeTethers: ['usb'] } });

  await pressControl(phone, 'Open hotspot settings');

  expect(screen.getByLabelText('USB: On')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  expect(phone.getState().openedPages).toEqual(['tetherSettings']);
});

test('no state is shown before the phone has been read', async () => {
  await openTethering({ state: { binderDelayMs: 3000 } });

  expect(screen.getByText('Checking your phone…')).toBeOnTheScreen();
});

test('opening the screen reads the permissions again', async () => {
  const phone = setUpPhone({ state: { deniedPermissions: ['bluetooth'] } });
  await phone.openApp();
  await phone.updateState({ deniedPermissions: [] });

  await renderApp(phone, 'Tethering');

  expect(phone.getRuntime().stores.system.getState().permissions.bluetooth).toBe('granted');
});

test('the screen says that limits do not cover these', async () => {
  await openTethering();

  expect(screen.getByText('Limits watch only the Wi-Fi hotspot')).toBeOnTheScreen();
});
