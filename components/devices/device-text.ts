import type { IconName } from '@/components/ui/icon';
import {
  getDeviceNameLength,
  isRandomizedMac,
  MAX_DEVICE_NAME_LENGTH,
  type ConnectedDevice,
} from '@/domain/devices';

export const UNKNOWN_DEVICE_ICON: IconName = 'wifi-outline';

/** Tablets come first: "Galaxy-Tab" also matches the phone pattern. */
const ICON_PATTERNS: [RegExp, IconName][] = [
  [/ipad|tablet|\btab\b|kindle/i, 'tablet-portrait-outline'],
  [/laptop|book|thinkpad|desktop|computer|\bpc\b/i, 'laptop-outline'],
  [/phone|android|pixel|galaxy|redmi|oneplus/i, 'phone-portrait-outline'],
];

export const RANDOMIZED_ADDRESS_NOTE =
  'A device that randomizes its address can come back under a new one. To keep it out for good, change the password.';

/** Tells unnamed devices apart, in a title or a TalkBack label. A hostname can have 255 characters. */
export function identifyDevice(mac: string, device: ConnectedDevice | undefined): string {
  const name = device?.customName ?? device?.hostname;
  return name && getDeviceNameLength(name) <= MAX_DEVICE_NAME_LENGTH ? name : formatMac(mac);
}

export function formatMac(mac: string): string {
  return mac.toUpperCase();
}

/** Android does not report a device's type, so only its name or hostname can suggest one. */
export function getDeviceIcon(device: ConnectedDevice | undefined): IconName {
  const names = `${device?.customName ?? ''} ${device?.hostname ?? ''}`;
  return ICON_PATTERNS.find(([pattern]) => pattern.test(names))?.[1] ?? UNKNOWN_DEVICE_ICON;
}

export function describeBlocking(mac: string): string {
  const effect = 'It will be disconnected, and can’t join until you unblock it.';
  return isRandomizedMac(mac)
    ? `${effect} This device uses a randomized address, so it can come back under a new one.`
    : effect;
}
