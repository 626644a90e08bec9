import {
  AndroidImportance,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';

import { nativeModule } from '@/modules/hotspot-service';
import type { Alert, NotificationContent } from '@/modules/hotspot-service/types';

export type NotificationService = {
  /** A notice reports something that has happened. A tap opens the app. */
  postNotice(notice: NotificationContent): Promise<void>;
  /** An alert has high priority and asks the owner to act. */
  postAlert(alert: Alert): Promise<void>;
  dismissAlert(id: string): Promise<void>;
};

const NOTICE_CHANNEL_ID = 'notices';

async function postNotice({ id, title, body }: NotificationContent): Promise<void> {
  await setNotificationChannelAsync(NOTICE_CHANNEL_ID, {
    name: 'Stops, warnings and schedules',
    importance: AndroidImportance.DEFAULT,
  });
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body },
    trigger: { channelId: NOTICE_CHANNEL_ID },
  });
}

export function createNotificationService(): NotificationService {
  // Without a handler, expo-notifications drops notifications while the app is in the foreground.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    postNotice,
    postAlert: (alert) => nativeModule.postAlert(alert),
    dismissAlert: (id) => nativeModule.dismissAlert(id),
  };
}
