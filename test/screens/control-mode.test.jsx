import { screen } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from '../support/app';
import { SECOND_MS, setUpPhone } from '../support/phone';

const BINDER_TIMEOUT_MS = 5 * SECOND_MS;

async function renderGuide(shizukuStatus) {
  const phone = setUpPhone({ mode: 'manual', state: { shizukuStatus } });
  await renderApp(phone, 'ControlMode');
  await advanceTime(phone, BINDER_TIMEOUT_MS);
  return phone;
}

test.each([
  ['notInstalled', 'Get Shizuku'],
  ['notRunning', 'Open Shizuku'],
])('with Shizuku %s, "%s" opens it', async (shizukuStatus, buttonName) => {
  const phone = await renderGuide(shizukuStatus);

  await pressControl(phone, buttonName);

  expect(phone.getState().openedPages).toEqual(['shizuku']);
});

test('granting access completes the guide', async () => {
  const phone = await renderGuide('notGranted');

  await pressControl(phone, 'Allow access');

  expect(screen.getByText('Shizuku is ready')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Step \d.*: done$/)).toHaveLength(3);
});

test('a ready Shizuku still comes with the restart warning', async () => {
  await renderGuide('ready');

  expect(screen.getByText(/^Start Shizuku again after each restart/)).toBeOnTheScreen();
});

test('a failure to open Shizuku is reported', async () => {
  const phone = await renderGuide('notInstalled');
  jest.spyOn(phone.getRuntime().services.hotspot, 'openShizuku').mockRejectedValue(new Error('no activity'));

  await pressControl(phone, 'Get Shizuku');

  expect(screen.getByText(/^Shizuku couldn’t be opened/)).toBeOnTheScreen();
});

test('TalkBack reads a comparison row with each mode', async () => {
  await renderGuide('notInstalled');

  expect(
    screen.getByLabelText('Turn off at a limit. Alerts only: alerts you. Standard: yes. Full control: yes'),
  ).toBeOnTheScreen();
});
