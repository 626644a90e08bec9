import { readAppInfo, type AppInfo } from './app-info';
import { createBackgroundService, type BackgroundService } from './background-service';
import { createClipboardService, type ClipboardService } from './clipboard-service';
import { createClockService, type ClockService } from './clock-service';
import { createHotspotService, type HotspotService } from './hotspot-service';
import { createLifecycleService, type LifecycleService } from './lifecycle-service';
import { createNetworkService, type NetworkService } from './network-service';
import { createNotificationService, type NotificationService } from './notification-service';
import { createPermissionService, type PermissionService } from './permission-service';
import { createPickerService, type PickerService } from './picker-service';
import { createRandomService, type RandomService } from './random-service';
import { createSharingService, type SharingService } from './sharing-service';
import { createSpeedTestService, type SpeedTestService } from './speed-test-service';
import { createStorageService, type StorageService } from './storage-service';

/** Everything that needs the phone. An entry point hands one set to `createRuntime`. */
export type Services = {
  appInfo: AppInfo;
  background: BackgroundService;
  clipboard: ClipboardService;
  clock: ClockService;
  hotspot: HotspotService;
  lifecycle: LifecycleService;
  network: NetworkService;
  notifications: NotificationService;
  permissions: PermissionService;
  picker: PickerService;
  random: RandomService;
  sharing: SharingService;
  speedTest: SpeedTestService;
  storage: StorageService;
};

export function createServices(): Services {
  return {
    appInfo: readAppInfo(),
    background: createBackgroundService(),
    clipboard: createClipboardService(),
    clock: createClockService(),
    hotspot: createHotspotService(),
    lifecycle: createLifecycleService(),
    network: createNetworkService(),
    notifications: createNotificationService(),
    permissions: createPermissionService(),
    picker: createPickerService(),
    random: createRandomService(),
    sharing: createSharingService(),
    speedTest: createSpeedTestService(),
    storage: createStorageService(),
  };
}
