import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../support/app';
import { setUpPhone } from '../support/phone';

async function renderPermissions(mode, deniedPermissions) {
  const phone = setUpPhone({ mode, state: { deniedPermissions } });
  await renderApp(phone, 'Permissions');
  return phone;
}

test('allowing a permission updates its status', async () => {
  const phone = await renderPermissions('standard', ['exactAlarms']);
  expect(screen.getByLabelText('Alarms and reminders: Not allowed')).toBeOnTheScreen();

  await pressControl(phone, 'Allow alarms and reminders');

  expect(screen.getByLabelText('Alarms and reminders: Allowed')).toBeOnTheScreen();
});

test('a granted permission opens its settings page', async () => {
  const phone = await renderPermissions('standard', []);

  await pressControl(phone, 'Change Notifications');

  expect(phone.getState().openedPages).toEqual(['permission:notifications']);
});

test('a permission that the phone does not require is not listed', async () => {
  await renderPermissions('manual', []);

  expect(screen.queryByText('Modify system settings')).toBeNull();
});

test('a settings page that cannot be opened is reported', async () => {
  const phone = await renderPermissions('standard', []);
  const { permissions } = phone.getRuntime().services;
  jest.spyOn(permissions, 'openPermissionSettings').mockRejectedValue(new Error('no activity'));

  await pressControl(phone, 'Change Notifications');

  expect(screen.getByText(/^That page couldn’t be opened/)).toBeOnTheScreen();
});
