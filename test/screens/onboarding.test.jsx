import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { ONBOARDING_PERMISSIONS } from '@/domain/permissions';

import { performAction, pressControl, renderApp } from '../support/app';
import { setUpPhone } from '../support/phone';

async function beginOnboarding(mode, state) {
  const phone = setUpPhone({
    mode,
    settings: { isOnboardingComplete: false },
    state: { deniedPermissions: [...ONBOARDING_PERMISSIONS], ...state },
  });
  await renderApp(phone);
  await pressControl(phone, 'Get started');
  return phone;
}

function getHeading() {
  return screen.getByRole('heading').children.join('');
}

async function skipPages(phone) {
  const headings = [];
  while (screen.queryByRole('button', { name: 'Not now' })) {
    headings.push(getHeading());
    await pressControl(phone, 'Not now');
  }
  return headings;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [30, ['Allow precise location', 'Allow notifications', 'Allow modifying system settings']],
  [
    34,
    [
      'Allow nearby devices',
      'Allow notifications',
      'Allow modifying system settings',
      'Allow alarms and reminders',
    ],
  ],
  [36, ['Allow nearby devices', 'Allow notifications', 'Allow alarms and reminders']],
])('API level %i has one page per permission that it requires', async (apiLevel, expectedHeadings) => {
  const phone = await beginOnboarding('privileged', { apiLevel });

  expect(await skipPages(phone)).toEqual(expectedHeadings);
});

test('allowing every permission leads to Home with the toggle enabled', async () => {
  const phone = await beginOnboarding('standard');

  for (const name of ['Allow', 'Allow', 'Allow in settings', 'Allow in settings'])
    await pressControl(phone, name);

  expect(screen.getByRole('switch', { name: 'Hotspot' })).toBeEnabled();
});

test('skipping every permission leads to Home with a card for each one that blocks a start', async () => {
  const phone = await beginOnboarding('standard');

  await skipPages(phone);

  expect(screen.getAllByRole('button', { name: 'Open settings' })).toHaveLength(3);
});

test('a refused prompt stays on its page', async () => {
  const phone = await beginOnboarding('standard', { grantsRequestedPermissions: false });

  await pressControl(phone, 'Allow');

  expect(getHeading()).toBe('Allow nearby devices');
});

test('a grant on a settings page advances when the app returns', async () => {
  const phone = await beginOnboarding('standard', { grantsRequestedPermissions: false });
  await pressControl(phone, 'Allow');

  await performAction(phone, async () => {
    await phone.leaveApp();
    await phone.updateState({ deniedPermissions: ['notifications'] });
    await phone.openApp();
  });

  expect(getHeading()).toBe('Allow notifications');
});

test('Android’s back gesture returns to the previous page, which stays', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const phone = await beginOnboarding('standard');
  await pressControl(phone, 'Allow');
  const [, handleBackPress] = addListener.mock.lastCall;

  await performAction(phone, handleBackPress);

  expect(getHeading()).toBe('Allow nearby devices');
  expect(screen.getByText('Allowed')).toBeOnTheScreen();
});

test('a phone in manual mode is told so before Home', async () => {
  const phone = await beginOnboarding('manual');
  await skipPages(phone);
  expect(getHeading()).toBe('Alerts only on this phone');

  await pressControl(phone, 'Got it');

  expect(getHeading()).toBe('Hotspot');
});
