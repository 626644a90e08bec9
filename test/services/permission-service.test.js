jest.mock('@/modules/hotspot-service', () => ({
  nativeModule: {
    getSpecialPermissions: async () => ({ writeSettings: 'denied' }),
    openSpecialPermissionSettings: jest.fn(),
  },
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  getNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(),
}));

const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const NEARBY_WIFI_DEVICES = 'android.permission.NEARBY_WIFI_DEVICES';

/** The adapter reads the API level when it loads, so each test loads its own copy, with fresh mocks. */
function loadService(apiLevel, grantedPermissions = []) {
  jest.resetModules();
  const { PermissionsAndroid, Platform } = require('react-native');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async (name) => grantedPermissions.includes(name));
  return {
    service: require('@/services/permission-service').createPermissionService(),
    requestMultiple: jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({}),
    notifications: require('expo-notifications'),
    openSettings: require('expo-linking').openSettings,
    nativeModule: require('@/modules/hotspot-service').nativeModule,
  };
}

describe('nearby devices', () => {
  test.each([
    [30, [FINE_LOCATION, COARSE_LOCATION]],
    [32, [FINE_LOCATION, COARSE_LOCATION]],
    [33, [NEARBY_WIFI_DEVICES]],
  ])('API %i requests %j', async (apiLevel, expectedPermissions) => {
    const { service, requestMultiple } = loadService(apiLevel);
    await service.requestPermission('nearbyDevices');
    expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions);
  });

  test.each([
    [32, FINE_LOCATION, 'granted'],
    [32, COARSE_LOCATION, 'denied'],
    [33, FINE_LOCATION, 'denied'],
    [33, NEARBY_WIFI_DEVICES, 'granted'],
  ])('API %i with %s is %s', async (apiLevel, permission, expectedStatus) => {
    const { service } = loadService(apiLevel, [permission]);
    expect((await service.getPermissions()).nearbyDevices).toBe(expectedStatus);
  });

  test.each([
    ['denied', 0],
    ['never_ask_again', 1],
  ])('the answer %s opens settings %i times', async (answer, expectedCount) => {
    const { service, requestMultiple, openSettings } = loadService(33);
    requestMultiple.mockResolvedValue({ [NEARBY_WIFI_DEVICES]: answer });
    await service.requestPermission('nearbyDevices');
    expect(openSettings).toHaveBeenCalledTimes(expectedCount);
  });
});

test.each([
  [30, 'notRequired'],
  [31, 'denied'],
])('on API %i, Bluetooth without a grant is %s', async (apiLevel, expectedStatus) => {
  const { service } = loadService(apiLevel);
  expect((await service.getPermissions()).bluetooth).toBe(expectedStatus);
});

describe('notifications', () => {
  test('are granted before the alerts channel exists', async () => {
    const { service } = loadService(33);
    expect((await service.getPermissions()).notifications).toBe('granted');
  });

  test('are denied without the permission', async () => {
    const { service, notifications } = loadService(33);
    notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
    expect((await service.getPermissions()).notifications).toBe('denied');
  });

  test('are denied while the alerts channel is blocked', async () => {
    const { service, notifications } = loadService(33);
    notifications.getNotificationChannelAsync.mockResolvedValue({
      importance: notifications.AndroidImportance.NONE,
    });
    expect((await service.getPermissions()).notifications).toBe('denied');
  });

  test('a request shows the prompt from API 33', async () => {
    const { service, notifications } = loadService(33);
    notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    await service.requestPermission('notifications');
    expect(notifications.requestPermissionsAsync).toHaveBeenCalled();
  });

  test.each([
    ['before API 33', 32, { granted: false, canAskAgain: true }],
    ['when Android no longer prompts', 33, { granted: false, canAskAgain: false }],
    ['when only a channel is blocked', 33, { granted: true, canAskAgain: true }],
  ])('a request opens settings %s', async (_situation, apiLevel, response) => {
    const { service, notifications, openSettings } = loadService(apiLevel);
    notifications.getPermissionsAsync.mockResolvedValue(response);
    await service.requestPermission('notifications');
    expect(openSettings).toHaveBeenCalled();
  });
});

test.each(['writeSettings', 'exactAlarms', 'batteryExemption'])(
  'a request for %s opens its settings page',
  async (name) => {
    const { service, nativeModule } = loadService(34);
    await service.requestPermission(name);
    expect(nativeModule.openSpecialPermissionSettings).toHaveBeenCalledWith(name);
  },
);
