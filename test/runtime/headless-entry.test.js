import { AppRegistry } from 'react-native';

const mockEvaluatedModules = [];

function mockUiModule(name) {
  mockEvaluatedModules.push(name);
  return { AppRoot: () => null };
}

jest.mock('@/app/app-root', () => mockUiModule('app-root'));
jest.mock('@/components/ui/text', () => mockUiModule('text'));
jest.mock('@/components/ui/toast', () => mockUiModule('toast'));
jest.mock('@react-navigation/native', () => mockUiModule('navigation'));
jest.mock('react-native-paper', () => mockUiModule('paper'));
jest.mock('react-native-reanimated', () => mockUiModule('reanimated'));
jest.mock('react-native-gifted-charts', () => mockUiModule('charts'));
jest.mock('react-native-svg', () => mockUiModule('svg'));
jest.mock('react-native-view-shot', () => mockUiModule('view-shot'));
jest.mock('@react-native-community/datetimepicker', () => mockUiModule('datetimepicker'));

// The production entry and the real adapters run; only the native code under them is replaced.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-battery', () => ({
  addBatteryStateListener: jest.fn(),
  BatteryState: {},
  getPowerStateAsync: async () => ({ batteryLevel: 0.5, batteryState: 1 }),
}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: async () => ({ granted: true }),
}));
jest.mock('@/modules/hotspot-service', () => {
  const { DEFAULT_PHONE_STATE, getCapabilities, getSystemState } = require('@/dev/phone/phone-state');
  const nativeModule = {
    addListener: jest.fn(),
    clearTimer: jest.fn(),
    dismissAlert: jest.fn(),
    getBlockedClients: async () => [],
    getBootCount: () => 1,
    getCapabilities: async () => getCapabilities(DEFAULT_PHONE_STATE),
    getElapsedMs: () => 0,
    getSpecialPermissions: async () => ({}),
    getState: async () => getSystemState(DEFAULT_PHONE_STATE),
    getWidgetCount: async () => 1,
    setBluetoothTriggerAddresses: jest.fn(),
    setDeadlineAlarm: jest.fn(),
    setForegroundService: jest.fn(),
    setScheduleAlarm: jest.fn(),
    setWidgetState: jest.fn(),
  };
  return { nativeModule };
});

test('a headless start evaluates no screen, navigation, Paper, Reanimated or chart module', async () => {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  require('@/index');
  const [[taskKey, getTask]] = registerHeadlessTask.mock.calls;

  await getTask()({ type: 'reconcileRequested' });

  expect(taskKey).toBe('SpotkeeperEvent');
  expect(require('@/modules/hotspot-service').nativeModule.setWidgetState).toHaveBeenCalledWith(
    expect.objectContaining({ state: 'off' }),
  );
  expect(mockEvaluatedModules).toEqual([]);
});
