import {
  getDeviceNameLength,
  MAX_DEVICE_NAME_LENGTH,
  normalizeClients,
  recordClients,
  renameDevice,
} from '@/domain/devices';
import type { Client } from '@/domain/system';
import { MS_PER_MINUTE } from '@/domain/units';
import type { RequestResult } from '@/modules/hotspot-service/types';
import type { ClientListStatus } from '@/store/clients-store';
import { setChangedFields } from '@/store/set-changed-fields';

import type { Context, Wakeup } from './context';
import { selectCapabilities, selectOpenSession } from './selectors';

const VISIBLE_REFRESH_INTERVAL_MS = 5000;
const FOREGROUND_PROBE_INTERVAL_MS = 15_000;
const BACKGROUND_PROBE_INTERVAL_MS = MS_PER_MINUTE;
/** Probes pause while the CPU sleeps. An older result no longer counts as the current list. */
const MAX_PROBE_AGE_MS = 2 * BACKGROUND_PROBE_INTERVAL_MS;

export type RenameResult = 'saved' | 'tooLong' | 'notRemembered' | 'storageFailed';

export type DevicesController = {
  /** Reads the client list outside the queue, because a probe takes seconds. Reads never overlap. */
  refreshClients(): Promise<void>;
  refreshClientsIfDue(): Promise<void>;
  /** The system reports a change, so the list is read again even if a read is in progress. */
  invalidateClients(): void;
  setListVisible(isVisible: boolean): void;
  readBlockedClients(): Promise<void>;
  setDeviceBlocked(mac: string, isBlocked: boolean): Promise<RequestResult>;
  setDeviceName(mac: string, name: string): Promise<RenameResult>;
  getIdleMs(): number;
  getWakeups(): Wakeup[];
};

export function createDevicesController(context: Context): DevicesController {
  const { services, stores } = context;
  const { hotspot, clock } = services;
  let pendingRead: Promise<void> | null = null;
  /** The source of the latest read; null when that read is outdated. */
  let readSource: string | null = null;
  let readStartElapsedMs = -Infinity;
  let emptyInterval: { startElapsedMs: number; endElapsedMs: number } | null = null;
  let isListVisible = false;

  /** With MAC addresses, the system pushes every change. Without, the list is only as fresh as its probe. */
  function isListEventDriven(): boolean {
    return selectCapabilities(stores).canReadMacAddresses;
  }

  /** Identifies the session and the method that a reading belongs to. Null while the hotspot is not on. */
  function getSource(): string | null {
    const session = selectOpenSession(stores);
    return session && stores.system.getState().wifiState === 'on'
      ? `${session.id}:${isListEventDriven()}`
      : null;
  }

  /** Infinity when nothing needs a periodic read. */
  function getRefreshIntervalMs(): number {
    const { isForeground, hasWidget } = stores.system.getState();
    if (isForeground && isListVisible) return VISIBLE_REFRESH_INTERVAL_MS;
    if (isListEventDriven())
      return stores.clients.getState().status === 'available' ? Infinity : BACKGROUND_PROBE_INTERVAL_MS;
    if (isForeground) return FOREGROUND_PROBE_INTERVAL_MS;
    return hasWidget || selectOpenSession(stores)?.limits.idleEnabled
      ? BACKGROUND_PROBE_INTERVAL_MS
      : Infinity;
  }

  function getNextReadElapsedMs(): number {
    if (getSource() === null || pendingRead) return Infinity;
    const intervalMs = getRefreshIntervalMs();
    const canReadAtOnce = isListEventDriven() || stores.system.getState().isForeground;
    if (canReadAtOnce && readSource !== getSource()) return clock.getElapsedMs();
    return intervalMs === Infinity ? Infinity : readStartElapsedMs + intervalMs;
  }

  async function storeClients(status: ClientListStatus, clients: Client[]): Promise<void> {
    const { time, elapsedMs } = context.getNow();
    const isEmpty = status === 'available' && clients.length === 0;
    emptyInterval = isEmpty
      ? { startElapsedMs: emptyInterval?.startElapsedMs ?? elapsedMs, endElapsedMs: elapsedMs }
      : null;
    setChangedFields(stores.clients, { status, clients });
    if (status === 'available' || status === 'hotspotOff') {
      await stores.devices.updateValue((devices) => recordClients(devices, clients, time));
    }
  }

  async function readClients(source: string): Promise<void> {
    const clients = await hotspot.getClients().catch(() => null);
    await context.dispatchEvent('clientsRead', async () => {
      pendingRead = null;
      if (source !== getSource()) return;
      await (clients
        ? storeClients('available', normalizeClients(clients))
        : storeClients('unavailable', []));
    });
  }

  function refreshClients(): Promise<void> {
    const source = getSource();
    if (source !== null && pendingRead === null) {
      readSource = source;
      readStartElapsedMs = clock.getElapsedMs();
      pendingRead = readClients(source);
    }
    return pendingRead ?? Promise.resolve();
  }

  async function refreshClientsIfDue(): Promise<void> {
    const source = getSource();
    const { status } = stores.clients.getState();
    if (source === null) {
      readSource = null;
      if (status !== 'hotspotOff') await storeClients('hotspotOff', []);
      return;
    }
    const isFromOtherSource = readSource !== null && readSource !== source;
    const isProbeExpired = clock.getElapsedMs() - readStartElapsedMs > MAX_PROBE_AGE_MS;
    const hasNoConsumer = !isListEventDriven() && (getRefreshIntervalMs() === Infinity || isProbeExpired);
    if (status === 'hotspotOff' || isFromOtherSource || hasNoConsumer) {
      readSource = null;
      await storeClients('unknown', []);
    }
    if (clock.getElapsedMs() >= getNextReadElapsedMs()) void refreshClients();
  }

  async function readBlockedClients(): Promise<void> {
    const macs = selectCapabilities(stores).canBlockClients ? await hotspot.getBlockedClients() : null;
    setChangedFields(stores.clients, { blockedMacs: macs?.map((mac) => mac.toLowerCase()) ?? [] });
  }

  async function setDeviceBlocked(mac: string, isBlocked: boolean): Promise<RequestResult> {
    const blockedMacs = await hotspot.getBlockedClients();
    if (blockedMacs === null) return 'serviceUnavailable';
    const otherMacs = blockedMacs.filter((blockedMac) => blockedMac.toLowerCase() !== mac);
    const errorCode = await hotspot.setBlockedClients(isBlocked ? [...otherMacs, mac] : otherMacs);
    await readBlockedClients();
    return errorCode;
  }

  async function setDeviceName(mac: string, name: string): Promise<RenameResult> {
    if (getDeviceNameLength(name) > MAX_DEVICE_NAME_LENGTH) return 'tooLong';
    if (!stores.devices.getValue().some((device) => device.mac === mac)) return 'notRemembered';
    return (await stores.devices.updateValue((devices) => renameDevice(devices, mac, name)))
      ? 'saved'
      : 'storageFailed';
  }

  function getIdleMs(): number {
    if (emptyInterval === null) return 0;
    const isCurrent = isListEventDriven() && readSource === getSource() && pendingRead === null;
    return (isCurrent ? clock.getElapsedMs() : emptyInterval.endElapsedMs) - emptyInterval.startElapsedMs;
  }

  function getWakeups(): Wakeup[] {
    const elapsedMs = getNextReadElapsedMs();
    return elapsedMs === Infinity ? [] : [{ elapsedMs, keepsCpuAwake: false }];
  }

  return {
    refreshClients,
    refreshClientsIfDue,
    invalidateClients: () => {
      readSource = null;
    },
    setListVisible: (isVisible) => {
      isListVisible = isVisible;
    },
    readBlockedClients,
    setDeviceBlocked,
    setDeviceName,
    getIdleMs,
    getWakeups,
  };
}
