import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { enterText, pressControl, renderApp } from '../support/app';
import { CONTROL_MODES, setUpPhone } from '../support/phone';

// test/browser/qr-code.spec.js decodes the rendered code with an independent decoder.

test.each(CONTROL_MODES)('check 7: in %s mode, an open network’s QR code has no password', async (mode) => {
  const phone = setUpPhone({ mode });
  await renderApp(phone);
  await pressControl(phone, /your network/i);
  await enterText(phone, 'Network name', 'Guest');
  await enterText(phone, 'Password', 'discarded-password');
  await pressControl(phone, 'Open', 'radio');
  await pressControl(phone, 'Save');

  await pressControl(phone, 'Show QR code');

  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe('WIFI:T:nopass;S:Guest;;');
});

test.each(['standard', 'manual'])(
  'check 7: in %s mode, an unconfirmed network has no QR code',
  async (mode) => {
    const phone = setUpPhone({ mode });
    await renderApp(phone);

    await pressControl(phone, 'Show QR code');

    expect(screen.getByText('No QR code yet')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByType(QRCode)).toBeNull();
  },
);
