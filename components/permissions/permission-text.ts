import type { IconName } from '@/components/ui/icon';
import type { PermissionName } from '@/domain/permissions';

export type PermissionText = {
  icon: IconName;
  /** What Android's settings call the permission. */
  label: string;
  title: string;
  reason: string;
};

const PERMISSION_TEXTS: Record<PermissionName, PermissionText> = {
  nearbyDevices: {
    icon: 'wifi-outline',
    label: 'Nearby devices',
    title: 'Allow nearby devices',
    reason: 'Android asks for this before an app may control Wi-Fi. Your location is never read.',
  },
  notifications: {
    icon: 'notifications-outline',
    label: 'Notifications',
    title: 'Allow notifications',
    reason: 'They tell you when a limit is reached, and warn you if the hotspot is still on.',
  },
  writeSettings: {
    icon: 'toggle-outline',
    label: 'Modify system settings',
    title: 'Allow modifying system settings',
    reason: 'This lets Spotkeeper turn the hotspot on and off. It changes no other setting.',
  },
  exactAlarms: {
    icon: 'alarm-outline',
    label: 'Alarms and reminders',
    title: 'Allow alarms and reminders',
    reason: 'The timer and schedules need this to run on time while your phone sleeps.',
  },
  bluetooth: {
    icon: 'bluetooth-outline',
    label: 'Bluetooth',
    title: 'Allow Bluetooth access',
    reason:
      'Needed to share over Bluetooth and to notice your paired devices. Android lists it under Nearby devices.',
  },
  batteryExemption: {
    icon: 'battery-charging-outline',
    label: 'Unrestricted battery use',
    title: 'Allow unrestricted battery use',
    reason: 'Keeps battery saving from stopping Spotkeeper while it works in the background.',
  },
};

const LOCATION_TEXT: PermissionText = {
  icon: 'location-outline',
  label: 'Location',
  title: 'Allow precise location',
  reason: 'Android 11 and 12 ask for this before an app may control Wi-Fi. Your location is never read.',
};

export function getPermissionText(name: PermissionName, isNearbyDevicesLocation: boolean): PermissionText {
  return name === 'nearbyDevices' && isNearbyDevicesLocation ? LOCATION_TEXT : PERMISSION_TEXTS[name];
}
