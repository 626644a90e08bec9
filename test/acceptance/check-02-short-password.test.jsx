import { screen } from '@testing-library/react-native';

import { enterText, pressControl, renderApp } from '../support/app';
import { CONTROL_MODES, setUpPhone } from '../support/phone';

async function enterWpa2Password(mode, password) {
  const phone = setUpPhone({ mode });
  await renderApp(phone);
  await pressControl(phone, /your network/i);
  await enterText(phone, 'Network name', 'Cabin');
  await pressControl(phone, 'Open', 'radio');
  await pressControl(phone, 'WPA2', 'radio');
  await enterText(phone, 'Password', password);
}

test.each(CONTROL_MODES)(
  'check 2: in %s mode, a 7-character password disables Save with an error',
  async (mode) => {
    await enterWpa2Password(mode, '1234567');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  },
);

test.each(CONTROL_MODES)('check 2: in %s mode, an 8-character password enables Save', async (mode) => {
  await enterWpa2Password(mode, '12345678');

  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});
