import { z } from 'zod/v3';

import type { Client } from './system';

export const MAX_DEVICE_COUNT = 1000;
export const MAX_DEVICE_NAME_LENGTH = 40;

export const connectedDeviceSchema = z.object({
  /** Lower case. */
  mac: z.string(),
  ip: z.string().nullable(),
  hostname: z.string().nullable(),
  customName: z.string().nullable(),
  firstSeen: z.string().datetime(),
  /** Updated when the device joins or leaves, so that an unchanged refresh writes nothing. */
  lastSeen: z.string().datetime(),
  connected: z.boolean(),
});

export type ConnectedDevice = z.infer<typeof connectedDeviceSchema>;

/** Lower-cases MAC addresses and sorts, so that equal lists compare equal and rows keep their order. */
export function normalizeClients(clients: Client[]): Client[] {
  const getSortKey = ({ mac, ip }: Client): string => mac ?? (ip ?? '').padStart(15);
  return clients
    .map(({ mac, ip, hostname }) => ({ mac: mac?.toLowerCase() ?? null, ip, hostname: hostname || null }))
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

/** The trimmed length in code points. */
export function getDeviceNameLength(name: string): number {
  return [...name.trim()].length;
}

/** A randomized address has the locally administered bit set. */
export function isRandomizedMac(mac: string): boolean {
  return (parseInt(mac.slice(0, 2), 16) & 0b10) !== 0;
}

function updateDevice(device: ConnectedDevice, client: Client | undefined, now: Date): ConnectedDevice {
  const connected = client !== undefined;
  const ip = client?.ip ?? device.ip;
  const hostname = client?.hostname ?? device.hostname;
  if (connected === device.connected && ip === device.ip && hostname === device.hostname) return device;
  return { ...device, connected, ip, hostname, lastSeen: now.toISOString() };
}

function evictDevices(devices: ConnectedDevice[]): ConnectedDevice[] {
  if (devices.length <= MAX_DEVICE_COUNT) return devices;
  const evictedDevices = new Set(
    devices
      .filter((device) => device.customName === null)
      .sort(
        (first, second) =>
          Number(first.connected) - Number(second.connected) ||
          Date.parse(first.lastSeen) - Date.parse(second.lastSeen),
      )
      .slice(0, devices.length - MAX_DEVICE_COUNT),
  );
  return devices.filter((device) => !evictedDevices.has(device));
}

/** Merges normalized `clients` into the remembered devices. Returns the same array when nothing changed. */
export function recordClients(devices: ConnectedDevice[], clients: Client[], now: Date): ConnectedDevice[] {
  const clientsByMac = new Map(clients.map((client) => [client.mac, client]));
  const knownMacs = new Set(devices.map((device) => device.mac));
  const seenAt = now.toISOString();
  const newDevices = [...clientsByMac.values()].flatMap(({ mac, ip, hostname }) =>
    mac === null || knownMacs.has(mac)
      ? []
      : [{ mac, ip, hostname, customName: null, firstSeen: seenAt, lastSeen: seenAt, connected: true }],
  );
  const updatedDevices = devices.map((device) => updateDevice(device, clientsByMac.get(device.mac), now));
  const result = evictDevices([...updatedDevices, ...newDevices]);
  const isUnchanged =
    result.length === devices.length && result.every((device, index) => device === devices[index]);
  return isUnchanged ? devices : result;
}

/** A blank `name` clears the name. */
export function renameDevice(devices: ConnectedDevice[], mac: string, name: string): ConnectedDevice[] {
  return devices.map((device) =>
    device.mac === mac ? { ...device, customName: name.trim() || null } : device,
  );
}
