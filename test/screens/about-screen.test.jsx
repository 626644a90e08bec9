import { screen } from '@testing-library/react-native';

import { LAPTOP } from '@/dev/sample-data';

import { pressControl, renderApp } from '../support/app';
import { runCommand, setUpPhone, startSharing } from '../support/phone';

async function openAbout(phone = setUpPhone()) {
  await renderApp(phone, 'About');
  return phone;
}

test('About shows the version and the privacy statement', async () => {
  await openAbout();

  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
  expect(screen.getByText(/stay on this phone/)).toBeOnTheScreen();
});

test('Copy diagnostics copies the version, the control mode and recent state changes', async () => {
  const phone = setUpPhone();
  await startSharing(phone);
  await openAbout(phone);

  await pressControl(phone, 'Copy diagnostics');

  expect(phone.getState().clipboard.text).toMatch(/^Spotkeeper 1\.0\.0.*state=on mode=privileged/s);
  expect(screen.getByText('Diagnostics copied')).toBeOnTheScreen();
});

test('the diagnostics have no password, network name or MAC address, even from an error', async () => {
  const phone = setUpPhone({ state: { clients: [LAPTOP] } });
  const factoryConfig = phone.getState().systemConfig;
  await startSharing(phone);
  const { ssid, password } = phone.getState().systemConfig;
  const secrets = [ssid, password, factoryConfig.ssid, factoryConfig.password, LAPTOP.mac];
  phone.addCallListener((name) => {
    if (name === 'network.getNetworkType') throw new Error(`simulated failure: ${secrets.join(' ')}`);
  });
  await runCommand(phone, 'startSpeedTest', false);
  await openAbout(phone);

  await pressControl(phone, 'Copy diagnostics');

  const report = phone.getState().clipboard.text.toLowerCase();
  expect(report).toContain('simulated failure');
  expect(secrets.filter((secret) => report.includes(secret.toLowerCase()))).toEqual([]);
});

test('a failed copy is reported', async () => {
  const phone = await openAbout();
  phone.addCallListener((name) => {
    if (name === 'clipboard.copyText') throw new Error('simulated failure');
  });

  await pressControl(phone, 'Copy diagnostics');

  expect(screen.getByText(/couldn’t be copied/)).toBeOnTheScreen();
});

test('a library in the license list opens its copyright line and license text', async () => {
  const phone = await openAbout();
  await pressControl(phone, 'Open-source licenses');

  await pressControl(phone, '@expo/vector-icons');

  expect(screen.getByText(/Joel Arvidsson/)).toBeOnTheScreen();
  expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
});
