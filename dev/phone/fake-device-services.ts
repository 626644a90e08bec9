import type { Services } from '@/services/create-services';
import type { PermissionService } from '@/services/permission-service';
import type { PickerService } from '@/services/picker-service';
import type { RandomService } from '@/services/random-service';
import type { StorageService } from '@/services/storage-service';

import { addNotification, getPermissions, type PickerRequest, type PostedNotification } from './phone-state';
import { openPage, waitForVirtualTime, type Platform } from './platform';

/** What outlives a process and is not worth showing in the panel. */
export type PhoneRecords = {
  storage: Map<string, string>;
  /** Every post, including those that replaced an earlier one or that Android dropped. */
  notificationLog: PostedNotification[];
  storageWriteLog: string[];
};

function createFakeStorage({ store }: Platform, records: PhoneRecords): StorageService {
  return {
    async getItem(key) {
      if (store.getState().unreadableKeys.some((prefix) => key.startsWith(prefix))) {
        throw new Error(`simulated read failure for key ${key}`);
      }
      return records.storage.get(key) ?? null;
    },
    async setItem(key, text) {
      if (store.getState().unwritableKeys.some((prefix) => key.startsWith(prefix))) {
        throw new Error(`simulated write failure for key ${key}`);
      }
      records.storage.set(key, text);
      records.storageWriteLog.push(key);
    },
  };
}

function createFakePermissions(platform: Platform): PermissionService {
  const { store } = platform;
  return {
    getPermissions: async () => getPermissions(store.getState()),
    async requestPermission(name) {
      const { grantsRequestedPermissions, deniedPermissions } = store.getState();
      if (grantsRequestedPermissions)
        store.setState({ deniedPermissions: deniedPermissions.filter((other) => other !== name) });
    },
    openPermissionSettings: async (name) => openPage(platform, `permission:${name}`),
  };
}

function createFakePicker({ store }: Platform): PickerService {
  function openPicker(mode: PickerRequest['mode'], initialValue: Date): Promise<Date | null> {
    return new Promise((resolve) => store.setState({ pickerRequest: { mode, initialValue, resolve } }));
  }
  return { pickTime: (time) => openPicker('time', time), pickDate: (date) => openPicker('date', date) };
}

/** A Lehmer generator, so that tests and screenshots are repeatable. */
function createSeededRandom(): RandomService {
  let seed = 20_270_110;
  let idCount = 0;
  return {
    getRandomBytes: (byteCount) =>
      Uint8Array.from({ length: byteCount }, () => {
        seed = (seed * 48_271) % 2_147_483_647;
        return seed % 256;
      }),
    createId: () => `id-${++idCount}`,
  };
}

export function createFakeDeviceServices(
  platform: Platform,
  records: PhoneRecords,
): Omit<Services, 'hotspot' | 'background' | 'speedTest'> {
  const { store, clock, host } = platform;

  async function postNotification(notification: PostedNotification, delayMs = 0): Promise<void> {
    records.notificationLog.push(notification);
    if (delayMs > 0) await waitForVirtualTime(clock, delayMs);
    store.setState((state) => addNotification(state, notification));
  }

  return {
    appInfo: {
      appVersion: '1.0.0',
      androidVersion: 'simulated',
      phoneModel: 'Simulated phone',
      defaultSpeedTestUrl: null,
    },
    clipboard: {
      copyText: async (text, isSensitive) => store.setState({ clipboard: { text, isSensitive } }),
    },
    clock: {
      getTime: clock.getTime,
      getElapsedMs: clock.getElapsedMs,
      getBootCount: clock.getBootCount,
      uses24HourClock: () => store.getState().uses24HourClock,
      getFirstWeekday: () => store.getState().firstWeekday,
    },
    lifecycle: {
      isForeground: host.isForeground,
      addForegroundListener: (listener) => host.addListener('foregroundChanged', listener),
    },
    network: {
      async getNetworkType() {
        const { upstream } = store.getState();
        return upstream === 'none' ? null : upstream;
      },
    },
    notifications: {
      postNotice: (notice) =>
        postNotification({ ...notice, kind: 'notice', tapAction: 'openApp' }, store.getState().noticeDelayMs),
      postAlert: (alert) => postNotification({ ...alert, kind: 'alert' }),
      dismissAlert: async (id) =>
        store.setState(({ notifications }) => ({
          notifications: notifications.filter((other) => other.id !== id),
        })),
    },
    permissions: createFakePermissions(platform),
    picker: createFakePicker(platform),
    random: createSeededRandom(),
    sharing: {
      shareViewImage: async () =>
        store.setState(({ sharedImageCount }) => ({ sharedImageCount: sharedImageCount + 1 })),
    },
    storage: createFakeStorage(platform, records),
  };
}
