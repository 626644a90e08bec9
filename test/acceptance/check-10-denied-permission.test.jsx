import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../support/app';
import { CONTROL_MODES, setUpPhone } from '../support/phone';

async function renderWithDeniedPermission(mode, state) {
  const phone = setUpPhone({ mode, state: { deniedPermissions: ['nearbyDevices'], ...state } });
  await renderApp(phone);
  return phone;
}

describe.each(CONTROL_MODES)('in %s mode', (mode) => {
  test('check 10: a denied nearby devices permission disables the toggle, with the reason', async () => {
    await renderWithDeniedPermission(mode);

    expect(screen.getByRole('switch', { name: 'Hotspot' })).toBeDisabled();
    expect(screen.getByText('Can’t start without the nearby devices permission')).toBeOnTheScreen();
  });

  test('check 10: the card’s button opens the system settings', async () => {
    const phone = await renderWithDeniedPermission(mode);

    await pressControl(phone, 'Open settings');

    expect(phone.getState().openedPages).toEqual(['permission:nearbyDevices']);
  });
});

test('check 10: on Android 12, the reason and the card name the location permission', async () => {
  await renderWithDeniedPermission('standard', { apiLevel: 31 });

  expect(screen.getByText('Can’t start without the location permission')).toBeOnTheScreen();
  expect(screen.getByText('Allow precise location')).toBeOnTheScreen();
});
