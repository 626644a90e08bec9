import {
  AndroidImportance,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type Notification,
} from 'expo-notifications';

import { nativeModule } from '@/modules/hotspot-service';
import { createNotificationService } from '@/services/notification-service';

jest.mock('@/modules/hotspot-service', () => ({ nativeModule: { postAlert: jest.fn() } }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTICE = { id: 'ended:1', title: 'Hotspot off', body: 'The timer ended.' };

beforeEach(() => jest.resetAllMocks());

test('a notice is shown while the app is in the foreground', async () => {
  createNotificationService();
  const handler = jest.mocked(setNotificationHandler).mock.lastCall?.[0];
  const behavior = await handler?.handleNotification({} as Notification);
  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('a notice is posted at once, under its id, on the notices channel', async () => {
  await createNotificationService().postNotice(NOTICE);
  expect(scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'ended:1',
    content: { title: NOTICE.title, body: NOTICE.body },
    trigger: { channelId: 'notices' },
  });
});

test('the notices channel has default importance', async () => {
  await createNotificationService().postNotice(NOTICE);
  expect(setNotificationChannelAsync).toHaveBeenCalledWith(
    'notices',
    expect.objectContaining({ importance: AndroidImportance.DEFAULT }),
  );
});

test('a notice is not posted before its channel exists', async () => {
  jest.mocked(setNotificationChannelAsync).mockReturnValue(new Promise(() => undefined));
  void createNotificationService().postNotice(NOTICE);
  await Promise.resolve();
  expect(scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('an alert is posted by the native module', async () => {
  const alert = { ...NOTICE, tapAction: 'openSystemPage' as const };
  await createNotificationService().postAlert(alert);
  expect(nativeModule.postAlert).toHaveBeenCalledWith(alert);
});
