import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Permissions } from '@/domain/permissions';
import type { Battery, SystemState } from '@/domain/system';

/** The latest readings of the phone. They are never persisted. */
export type SystemStoreState = SystemState & {
  /** `loading`: the records are unread. `checking`: the stored session is not yet reconciled with the system. */
  startupPhase: 'loading' | 'checking' | 'ready';
  permissions: Permissions;
  battery: Battery;
  isForeground: boolean;
  hasWidget: boolean;
};

export function createSystemStore(): StoreApi<SystemStoreState> {
  return createStore<SystemStoreState>(() => ({
    startupPhase: 'loading',
    wifiState: 'changing',
    upstream: 'none',
    tethers: [],
    permissions: {
      nearbyDevices: 'denied',
      notifications: 'denied',
      writeSettings: 'denied',
      exactAlarms: 'denied',
      bluetooth: 'denied',
      batteryExemption: 'denied',
      isNearbyDevicesLocation: false,
    },
    battery: { percent: null, isCharging: false },
    isForeground: false,
    hasWidget: false,
  }));
}
