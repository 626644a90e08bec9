import {
  getNotificationTexts,
  getSession,
  runCommand,
  SECOND_MS,
  setUpPhone,
  startSharing,
} from '../support/phone';

async function attemptStart(state, limits) {
  const phone = setUpPhone({ state, limits });
  await startSharing(phone);
  return phone.getState().wifiState;
}

test.each(['nearbyDevices', 'notifications', 'writeSettings'])(
  'denied %s blocks a start, with Shizuku too',
  async (name) => {
    expect(await attemptStart({ apiLevel: 35, deniedPermissions: [name] })).toBe('off');
  },
);

test('Android 16 starts without the permission to modify system settings', async () => {
  expect(await attemptStart({ apiLevel: 36, deniedPermissions: ['writeSettings'] })).toBe('on');
});

test.each([
  [true, 'off'],
  [false, 'on'],
])('with exact alarms denied and timerEnabled %p, the hotspot is %s', async (timerEnabled, expected) => {
  expect(await attemptStart({ deniedPermissions: ['exactAlarms'] }, { timerEnabled })).toBe(expected);
});

test('a denied permission never blocks a stop', async () => {
  const phone = setUpPhone();
  await startSharing(phone);
  await phone.updateState({ deniedPermissions: ['nearbyDevices', 'notifications'] });

  await runCommand(phone, 'toggleHotspot');
  await phone.advanceTime(SECOND_MS);

  expect(getSession(phone).state).toBe('off');
});

test('permissions are read again when the app returns to the foreground', async () => {
  const phone = setUpPhone({ state: { deniedPermissions: ['nearbyDevices'] } });
  await phone.openApp();
  await phone.leaveApp();
  await phone.updateState({ deniedPermissions: [] });

  const { stores } = await phone.openApp();

  expect(stores.system.getState().permissions.nearbyDevices).toBe('granted');
});

test('a refused widget start is notified with its reason', async () => {
  const phone = setUpPhone({ state: { deniedPermissions: ['nearbyDevices'] } });

  await phone.dispatchHeadlessEvent({ type: 'toggleRequested' });

  expect(getNotificationTexts(phone)).toEqual([
    expect.stringContaining('without the nearby devices permission'),
  ]);
});

test('a refusal is stored for Home when notifications are denied', async () => {
  const phone = setUpPhone({ state: { deniedPermissions: ['notifications'] } });
  await phone.dispatchHeadlessEvent({ type: 'toggleRequested' });
  phone.killProcess();

  const { stores } = await phone.openApp();

  expect(stores.status.getValue().lastRefusal).toMatchObject({ blocker: 'notifications', trigger: 'widget' });
});
