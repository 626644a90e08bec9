import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, RefreshControl } from 'react-native';

import { GUEST_PHONE, LAPTOP } from '@/dev/sample-data';

import { advanceTime, enterText, performAction, pressControl, renderApp } from '../support/app';
import { createClient, createDevices, recordClientReads } from '../support/devices';
import { SECOND_MS, setUpPhone, startSharing } from '../support/phone';

const REFRESH_INTERVAL_MS = 5 * SECOND_MS;

async function openDevices({ state, ...setup } = {}) {
  const phone = setUpPhone({ ...setup, state: { clients: [LAPTOP], ...state } });
  await startSharing(phone);
  await renderApp(phone, 'Devices');
  return phone;
}

function updatePhone(phone, changes) {
  return performAction(phone, () => phone.updateState(changes));
}

function openRenameDialog(phone, name = 'Unnamed') {
  return performAction(phone, () => fireEvent.press(screen.getByText(name)));
}

describe('states', () => {
  test('says that the hotspot is off', async () => {
    await renderApp(setUpPhone(), 'Devices');

    expect(screen.getByText('The hotspot is off')).toBeOnTheScreen();
  });

  test('does not call a starting hotspot off', async () => {
    const phone = setUpPhone();
    await renderApp(phone, 'Devices');

    await performAction(phone, () => void phone.getRuntime().commands.toggleHotspot());

    expect(screen.getByText('Waiting for the hotspot…')).toBeOnTheScreen();
  });

  test('is looking until the first probe has finished', async () => {
    await openDevices({ mode: 'standard', state: { clients: [] } });

    expect(screen.getByText('Looking for devices…')).toBeOnTheScreen();
  });

  test('offers the QR code when no device is connected', async () => {
    const phone = await openDevices({ state: { clients: [] } });
    expect(screen.getByText('No devices connected yet')).toBeOnTheScreen();

    await pressControl(phone, 'Show QR code');

    expect(screen.getByRole('heading', { name: 'Share Wi-Fi' })).toBeOnTheScreen();
  });

  test.each(['privileged', 'standard', 'manual'])(
    'never shows an unreadable list as empty or as a count in %s mode',
    async (mode) => {
      const phone = await openDevices({ mode, state: { isClientListUnavailable: true } });

      await advanceTime(phone, REFRESH_INTERVAL_MS);

      expect(screen.getByText('Can’t list devices')).toBeOnTheScreen();
      expect(screen.queryByText(/No devices|\d connected/)).not.toBeOnTheScreen();
    },
  );

  test('"Try again" reads the list again', async () => {
    const phone = await openDevices({ state: { isClientListUnavailable: true } });
    await updatePhone(phone, { isClientListUnavailable: false });

    await pressControl(phone, 'Try again');

    expect(screen.getByText('1 connected')).toBeOnTheScreen();
  });
});

describe('a row', () => {
  test('shows the name, hostname, addresses and first sighting', async () => {
    await openDevices();

    for (const text of ['Unnamed', 'ThinkPad-X1', LAPTOP.ip, LAPTOP.mac, 'First seen today, 09:30']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('shows a pending IP address instead of the remembered one', async () => {
    await openDevices({
      state: { clients: [{ ...createClient(0), ip: null }] },
      records: { devices: createDevices(1) },
    });

    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  test.each([
    ['markup', '<b>bold</b><script>alert(1)</script>'],
    ['emoji', '📱 Zoë’s phone'],
    ['255 characters', 'h'.repeat(255)],
  ])('shows a hostname with %s as one line of text', async (_description, hostname) => {
    await openDevices({ state: { clients: [{ ...LAPTOP, hostname }] } });

    expect(screen.getByText(hostname)).toHaveProp('numberOfLines', 1);
  });

  test('with only an IP address has a note that opens the control mode screen', async () => {
    const phone = await openDevices({ mode: 'standard' });
    await advanceTime(phone, REFRESH_INTERVAL_MS);

    await pressControl(phone, /can’t be named/);

    expect(screen.getByRole('heading', { name: 'Control mode' })).toBeOnTheScreen();
  });
});

describe('refreshing', () => {
  test('happens every 5 s while the list is visible', async () => {
    const phone = await openDevices();
    const readTimes = recordClientReads(phone);

    await advanceTime(phone, 3 * REFRESH_INTERVAL_MS);

    expect(readTimes).toHaveLength(3);
  });

  test('stops on another tab', async () => {
    const phone = await openDevices();
    await pressControl(phone, 'Schedules', 'tab');
    const readTimes = recordClientReads(phone);

    await advanceTime(phone, 3 * REFRESH_INTERVAL_MS);

    expect(readTimes).toEqual([]);
  });

  test('happens on a pull', async () => {
    const phone = await openDevices();
    const readTimes = recordClientReads(phone);

    await performAction(phone, () => void fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

    expect(readTimes).toHaveLength(1);
    expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
  });
});

describe('the rename dialog', () => {
  test('clears the name when it is saved empty', async () => {
    const phone = await openDevices({
      state: { clients: [createClient(0)] },
      records: { devices: createDevices(1, { customName: 'Work laptop' }) },
    });
    await openRenameDialog(phone, 'Work laptop');

    await enterText(phone, 'Name', '');
    await pressControl(phone, 'Save');

    expect(screen.getByText('Unnamed')).toBeOnTheScreen();
  });

  test('rejects 41 characters', async () => {
    const phone = await openDevices();
    await openRenameDialog(phone);

    await enterText(phone, 'Name', 'a'.repeat(41));

    expect(screen.getByText('Use at most 40 characters. This name has 41.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('saves nothing on Cancel', async () => {
    const phone = await openDevices();
    await openRenameDialog(phone);
    await enterText(phone, 'Name', 'Work laptop');

    await pressControl(phone, 'Cancel');

    expect(screen.getByText('Unnamed')).toBeOnTheScreen();
  });

  test('asks before the back gesture discards a typed name', async () => {
    const phone = await openDevices();
    await openRenameDialog(phone);
    await enterText(phone, 'Name', 'Work lap');

    await performAction(phone, () => DeviceEventEmitter.emit('hardwareBackPress'));
    await pressControl(phone, 'Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Work lap');
  });

  test.each([
    ['an unchanged refresh', {}],
    ['another device joining', { clients: [GUEST_PHONE, LAPTOP] }],
    ['its device leaving', { clients: [] }],
    ['the hotspot stopping', { wifiState: 'off' }],
  ])('keeps the typed name through %s', async (_description, changes) => {
    const phone = await openDevices();
    await openRenameDialog(phone);
    await enterText(phone, 'Name', 'Work lap');

    await updatePhone(phone, changes);
    await advanceTime(phone, REFRESH_INTERVAL_MS);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Work lap');
  });

  test('stays open and says so when the name cannot be written', async () => {
    const phone = await openDevices();
    await openRenameDialog(phone);
    await enterText(phone, 'Name', 'Work laptop');
    await updatePhone(phone, { unwritableKeys: ['devices'] });

    await pressControl(phone, 'Save');

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Work laptop');
  });

  test('explains that 1,000 named devices leave no room', async () => {
    const phone = await openDevices({ records: { devices: createDevices(1000, { customName: 'Named' }) } });

    await openRenameDialog(phone);

    expect(screen.getByText(/can’t remember more devices/)).toBeOnTheScreen();
  });
});

describe('blocking', () => {
  test('moves the device to the blocked list, with the note on randomized addresses', async () => {
    const phone = await openDevices();

    await pressControl(phone, 'Block ThinkPad-X1');
    await pressControl(phone, 'Block');

    expect(screen.getByText('No devices connected yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Unblock ThinkPad-X1' })).toBeOnTheScreen();
    expect(screen.getByText(/can come back under a new one/)).toBeOnTheScreen();
  });

  test('warns first when the device has a randomized address', async () => {
    const phone = await openDevices({ state: { clients: [GUEST_PHONE] } });

    await pressControl(phone, `Block ${GUEST_PHONE.mac}`);

    expect(screen.getByText(/This device uses a randomized address/)).toBeOnTheScreen();
    expect(phone.getState().blockedMacs).toEqual([]);
  });

  test('is undone by Unblock', async () => {
    const phone = await openDevices({ state: { blockedMacs: [LAPTOP.mac.toLowerCase()] } });

    await pressControl(phone, `Unblock ${LAPTOP.mac}`);

    expect(screen.getByText('1 connected')).toBeOnTheScreen();
    expect(screen.queryByText('Blocked')).not.toBeOnTheScreen();
  });

  test('shows a refusal, and does not list the device as blocked', async () => {
    const phone = await openDevices();
    await updatePhone(phone, { configWriteError: 'internalError' });

    await pressControl(phone, 'Block ThinkPad-X1');
    await pressControl(phone, 'Block');

    expect(screen.getByText(/Couldn’t block the device/)).toBeOnTheScreen();
    expect(screen.queryByText('Blocked')).not.toBeOnTheScreen();
  });

  test('is hidden where the phone does not support it', async () => {
    await openDevices({ state: { supportsBlocking: false } });

    expect(screen.queryByRole('button', { name: /^Block/ })).not.toBeOnTheScreen();
  });
});
