import type { NetworkConfig } from '@/domain/hotspot-config';
import type { Capabilities, Client, TetherKind } from '@/domain/system';
import type { RequestResult } from '@/modules/hotspot-service/types';
import type { HotspotService } from '@/services/hotspot-service';

import type { AccessPoint } from './access-point';
import { getCapabilities, getConnectedClients, getPermissions, getSystemState } from './phone-state';
import { openPage, waitForVirtualTime, type Platform } from './platform';

const BINDER_TIMEOUT_MS = 5000;
const PROBE_DURATION_MS = 4600;
const TETHER_DELAY_MS = 800;

function waitForever(): Promise<never> {
  return new Promise(() => undefined);
}

/** One instance per process. */
export function createFakeHotspotService(platform: Platform, accessPoint: AccessPoint): HotspotService {
  const { store, clock, host, counters } = platform;
  let hasWaitedForBinder = false;

  function readCapabilities(): Capabilities {
    return getCapabilities(store.getState());
  }

  async function waitForCapabilities(): Promise<Capabilities> {
    const { shizukuStatus, binderDelayMs } = store.getState();
    if (!hasWaitedForBinder) {
      hasWaitedForBinder = true;
      if (shizukuStatus === 'notRunning') await waitForVirtualTime(clock, BINDER_TIMEOUT_MS);
      if (shizukuStatus === 'ready' && binderDelayMs > 0) await waitForVirtualTime(clock, binderDelayMs);
    }
    return readCapabilities();
  }

  function writeConfig(systemConfig: NetworkConfig): RequestResult {
    if (!readCapabilities().canConfigureHotspot) return 'permissionDenied';
    const { configWriteError } = store.getState();
    if (configWriteError === null) store.setState({ systemConfig });
    return configWriteError;
  }

  async function start(config: NetworkConfig | null): Promise<RequestResult> {
    const writeError = config && writeConfig(config);
    if (writeError) return writeError;
    const answer = accessPoint.requestStart();
    return answer ? answer.result : waitForever();
  }

  async function getClients(): Promise<Client[] | null> {
    const isProbe = !readCapabilities().canReadMacAddresses;
    if (isProbe) await waitForVirtualTime(clock, PROBE_DURATION_MS);
    if (store.getState().isClientListUnavailable) return null;
    const clients = getConnectedClients(store.getState());
    return isProbe
      ? clients.filter(({ ip }) => ip !== null).map(({ ip }) => ({ mac: null, ip, hostname: null }))
      : clients;
  }

  async function setTether(kind: TetherKind, on: boolean): Promise<RequestResult> {
    const state = store.getState();
    const tether = getSystemState(state).tethers.find((candidate) => candidate.kind === kind);
    if (!readCapabilities().canToggleHotspot) return 'permissionDenied';
    if (!tether?.supported) return 'unsupported';
    if (on && tether.unmetRequirement !== null) return 'serviceUnavailable';
    if (state.tetherBehavior === 'stall') return waitForever();
    if (state.tetherBehavior !== 'confirm') return state.tetherBehavior;
    clock.scheduleTask(TETHER_DELAY_MS, () => {
      const otherKinds = store.getState().activeTethers.filter((other) => other !== kind);
      store.setState({ activeTethers: on ? [...otherKinds, kind] : otherKinds });
    });
    return null;
  }

  return {
    getCapabilities: waitForCapabilities,
    start,
    stop: async () => accessPoint.requestStop(),
    async getState() {
      if (store.getState().isStateUnreadable) throw new Error('simulated failure of getState');
      return getSystemState(store.getState());
    },
    getClients,
    getDataCounters: async () => counters.readCounters(),
    getBattery: async () => store.getState().battery,
    setTether,
    openTetherSettings: async () => openPage(platform, 'tetherSettings'),
    getConfig: async () => (readCapabilities().canConfigureHotspot ? store.getState().systemConfig : null),
    setConfig: async (config) => writeConfig(config),
    getBlockedClients: async () =>
      readCapabilities().canConfigureHotspot ? store.getState().blockedMacs : null,
    async setBlockedClients(blockedMacs) {
      const errorCode = readCapabilities().canBlockClients
        ? store.getState().configWriteError
        : 'unsupported';
      if (errorCode === null) store.setState({ blockedMacs });
      return errorCode;
    },
    async requestShizukuPermission() {
      const { shizukuStatus, grantsRequestedPermissions } = store.getState();
      if (shizukuStatus === 'notGranted' && grantsRequestedPermissions)
        store.setState({ shizukuStatus: 'ready' });
    },
    openShizuku: async () => openPage(platform, 'shizuku'),
    async getPairedBluetoothDevices() {
      const state = store.getState();
      return state.isBluetoothEnabled && getPermissions(state).bluetooth !== 'denied'
        ? state.pairedDevices
        : null;
    },
    async requestBluetoothEnable() {
      if (store.getState().grantsRequestedPermissions) store.setState({ isBluetoothEnabled: true });
    },
    addListener: (name, listener) => host.addListener(name, listener),
  };
}
