import { screen } from '@testing-library/react-native';

import { SAMPLE_CONFIG } from '@/dev/sample-data';
import { createHomeScenario } from '@/dev/scenarios/home';

import { enterText, pressControl, renderApp } from '../support/app';
import { setUpPhone, startSharing } from '../support/phone';

async function renderShareScreen(setup = createHomeScenario(), prepare = undefined) {
  const phone = setUpPhone(setup);
  await prepare?.(phone);
  await renderApp(phone, 'ShareWifi');
  return phone;
}

test('says when the hotspot is off', async () => {
  await renderShareScreen();

  expect(screen.getByText('The hotspot is off')).toBeOnTheScreen();
});

test('shows no notice while the hotspot is on', async () => {
  await renderShareScreen(createHomeScenario(), startSharing);

  expect(screen.queryByText(/^The hotspot is/)).toBeNull();
});

test('shows no code before the stored configuration is checked', async () => {
  await renderShareScreen(createHomeScenario({ state: { binderDelayMs: 3000 } }));

  expect(screen.getByText('Checking your network…')).toBeOnTheScreen();
  expect(screen.queryByRole('img')).toBeNull();
});

test('hides the password until it is revealed', async () => {
  const phone = await renderShareScreen();
  expect(screen.queryByText(SAMPLE_CONFIG.password)).toBeNull();

  await pressControl(phone, 'Show password');

  expect(screen.getByText(SAMPLE_CONFIG.password)).toBeOnTheScreen();
});

test('copies the password as sensitive text', async () => {
  const phone = await renderShareScreen();

  await pressControl(phone, 'Copy password');

  expect(phone.getState().clipboard).toEqual({ text: SAMPLE_CONFIG.password, isSensitive: true });
});

test('"Share image" opens the share sheet', async () => {
  const phone = await renderShareScreen();

  await pressControl(phone, 'Share image');

  expect(phone.getState().sharedImageCount).toBe(1);
});

test('a failed share is reported and can be repeated', async () => {
  const phone = await renderShareScreen();
  jest
    .spyOn(phone.getRuntime().services.sharing, 'shareViewImage')
    .mockRejectedValue(new Error('capture failed'));

  await pressControl(phone, 'Share image');

  expect(screen.getByText(/^The image couldn’t be shared/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share image' })).toBeEnabled();
});

test('confirming the network replaces the empty state with its code', async () => {
  const phone = await renderShareScreen({ mode: 'standard' });

  await pressControl(phone, 'Confirm network');
  await enterText(phone, 'Network name', 'Cabin');
  await enterText(phone, 'Password', 'password1');
  await pressControl(phone, 'Save');

  expect(screen.getByRole('img', { name: 'QR code to join Cabin' })).toBeOnTheScreen();
});
