import { screen } from '@testing-library/react-native';

import { advanceTime, performAction, pressControl, renderApp } from '../support/app';
import { SECOND_MS, setUpPhone } from '../support/phone';

async function pressToggleOnFreshInstall(mode) {
  const phone = setUpPhone({ mode });
  const originalConfig = phone.getState().systemConfig;
  await renderApp(phone);
  await pressControl(phone, 'Hotspot', 'switch');
  await advanceTime(phone, 2 * SECOND_MS);
  return { phone, originalConfig };
}

test('check 1: in privileged mode, the first tap starts a generated WPA2 network and shows On', async () => {
  const { phone } = await pressToggleOnFreshInstall('privileged');

  const { wifiState, systemConfig } = phone.getState();
  expect(wifiState).toBe('on');
  expect(systemConfig).toMatchObject({
    ssid: expect.stringMatching(/^Spotkeeper-[A-Z2-9]{4}$/),
    security: 'wpa2',
    password: expect.stringMatching(/^[A-Za-z2-9]{12}$/),
  });
  expect(screen.getByText('On')).toBeOnTheScreen();
  expect(screen.getByText(systemConfig.ssid)).toBeOnTheScreen();
});

test('check 1: in standard mode, the first tap starts Android’s own network and shows no credentials', async () => {
  const { phone, originalConfig } = await pressToggleOnFreshInstall('standard');

  expect(phone.getState()).toMatchObject({ wifiState: 'on', systemConfig: originalConfig });
  expect(screen.getByText('On')).toBeOnTheScreen();
  expect(screen.getByText('Confirm your network')).toBeOnTheScreen();
});

test('check 1: in manual mode, the first tap opens the system page, and On follows the owner’s change', async () => {
  const { phone } = await pressToggleOnFreshInstall('manual');
  expect(phone.getState().openedPages).toEqual(['tetherSettings']);
  expect(screen.getByText('Off')).toBeOnTheScreen();

  await performAction(phone, () => phone.setHotspotOn(true));

  expect(screen.getByText('On')).toBeOnTheScreen();
});
