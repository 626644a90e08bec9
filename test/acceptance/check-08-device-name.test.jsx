import { fireEvent, screen } from '@testing-library/react-native';

import { LAPTOP } from '@/dev/sample-data';

import { advanceTime, enterText, performAction, pressControl, renderApp } from '../support/app';
import { SECOND_MS, setUpPhone, startSharing } from '../support/phone';

const RECONNECTED_LAPTOP = { ...LAPTOP, mac: LAPTOP.mac.toLowerCase(), ip: '192.168.43.80' };

async function connectLaptop(mode) {
  const phone = setUpPhone({ mode });
  await startSharing(phone);
  await phone.updateState({ clients: [LAPTOP] });
  await renderApp(phone, 'Devices');
  await advanceTime(phone, 5 * SECOND_MS);
  return phone;
}

async function renameAndDisconnectLaptop(phone) {
  await performAction(phone, () => fireEvent.press(screen.getByText('Unnamed')));
  await enterText(phone, 'Name', 'Work laptop');
  await pressControl(phone, 'Save');
  await performAction(phone, () => phone.updateState({ clients: [] }));
  expect(screen.getByText('No devices connected yet')).toBeOnTheScreen();
}

test('check 8: a name persists when the laptop reconnects in privileged mode', async () => {
  const phone = await connectLaptop('privileged');
  await renameAndDisconnectLaptop(phone);

  await performAction(phone, () => phone.updateState({ clients: [RECONNECTED_LAPTOP] }));

  expect(screen.getByText('Work laptop')).toBeOnTheScreen();
});

test('check 8: a name persists across a process restart and a new session in privileged mode', async () => {
  const phone = await connectLaptop('privileged');
  await renameAndDisconnectLaptop(phone);
  screen.unmount();
  await phone.setHotspotOn(false);
  phone.killProcess();

  await startSharing(phone);
  await phone.updateState({ clients: [RECONNECTED_LAPTOP] });
  await renderApp(phone, 'Devices');

  expect(screen.getByText('Work laptop')).toBeOnTheScreen();
});

test.each(['standard', 'manual'])(
  'check 8: the laptop is listed by IP address, and a note replaces renaming in %s mode',
  async (mode) => {
    const phone = await connectLaptop(mode);

    await performAction(phone, () => fireEvent.press(screen.getByText(LAPTOP.ip)));

    expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
    expect(screen.getByText(/only IP addresses, so devices can’t be named/)).toBeOnTheScreen();
  },
);
