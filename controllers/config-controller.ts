import { generateNetworkConfig } from '@/domain/credentials';
import {
  isSameNetwork,
  toNetworkConfig,
  validateHotspotConfig,
  type NetworkConfig,
} from '@/domain/hotspot-config';
import type { SystemErrorCode } from '@/domain/system';

import type { Context } from './context';
import { selectCapabilities } from './selectors';

export type ConfigWriteResult = 'written' | 'unchanged' | 'invalid' | 'storageFailed' | SystemErrorCode;

/** The stored configuration is always a confirmed one: read from the system, written to it, or vouched for by the owner. */
export type ConfigController = {
  adoptSystemConfig(): Promise<void>;
  /** On the first start of a fresh install, stores and returns a generated configuration to start with. */
  prepareFirstStart(): Promise<NetworkConfig | null>;
  /** Follows a confirmed start. */
  confirmStartedConfig(): Promise<void>;
  /** Follows a failed start, whose generated configuration may never have reached the system. */
  discardUnconfirmedConfig(): Promise<void>;
  /** Writes `config` to the system and stores it. */
  writeConfig(config: NetworkConfig): Promise<ConfigWriteResult>;
  /** Stores what the owner says Android's hotspot page shows. */
  confirmConfig(config: NetworkConfig): Promise<'saved' | 'invalid' | 'storageFailed'>;
};

function isValid(config: NetworkConfig): boolean {
  return Object.keys(validateHotspotConfig(config)).length === 0;
}

export function createConfigController({ services, stores }: Context): ConfigController {
  const { hotspot, random, clock } = services;
  let isStoredConfigUnconfirmed = false;

  function storeConfig(config: NetworkConfig): Promise<boolean> {
    const record = {
      ...toNetworkConfig(config),
      id: random.createId(),
      updatedAt: clock.getTime().toISOString(),
    };
    return stores.config.updateValue((stored) => (stored && isSameNetwork(stored, config) ? stored : record));
  }

  function storePreviousConfig(systemConfig: NetworkConfig): Promise<boolean> {
    return stores.previousConfig.updateValue((stored) => stored ?? systemConfig);
  }

  function isFreshInstall(): boolean {
    const { value, loadStatus } = stores.config.getState();
    return value === null && loadStatus === 'missing' && !stores.status.getValue().hasStartedBefore;
  }

  async function adoptSystemConfig(): Promise<void> {
    if (!selectCapabilities(stores).canConfigureHotspot || isFreshInstall()) return;
    const systemConfig = await hotspot.getConfig();
    if (systemConfig) await storeConfig(systemConfig);
  }

  async function prepareFirstStart(): Promise<NetworkConfig | null> {
    if (!selectCapabilities(stores).canConfigureHotspot || !isFreshInstall()) return null;
    // The phone's own name and password are never overwritten unless they are stored first.
    const systemConfig = await hotspot.getConfig();
    if (!systemConfig || !(await storePreviousConfig(systemConfig))) return null;
    const config = generateNetworkConfig(random.getRandomBytes);
    isStoredConfigUnconfirmed = true;
    return (await storeConfig(config)) ? config : null;
  }

  function confirmStartedConfig(): Promise<void> {
    isStoredConfigUnconfirmed = false;
    return adoptSystemConfig();
  }

  async function discardUnconfirmedConfig(): Promise<void> {
    if (!isStoredConfigUnconfirmed) return;
    isStoredConfigUnconfirmed = false;
    await stores.config.updateValue(() => null);
    await adoptSystemConfig();
  }

  async function writeConfig(config: NetworkConfig): Promise<ConfigWriteResult> {
    if (!isValid(config)) return 'invalid';
    if (!selectCapabilities(stores).canConfigureHotspot) return 'permissionDenied';
    const systemConfig = await hotspot.getConfig();
    if (!systemConfig) return 'serviceUnavailable';
    if (isSameNetwork(systemConfig, config))
      return (await storeConfig(config)) ? 'unchanged' : 'storageFailed';
    if (!(await storePreviousConfig(systemConfig))) return 'storageFailed';
    const errorCode = await hotspot.setConfig(toNetworkConfig(config));
    if (errorCode) return errorCode;
    // The system holds the configuration now, so a failed write here is repaired by the next adoption.
    await storeConfig(config);
    return 'written';
  }

  async function confirmConfig(config: NetworkConfig): Promise<'saved' | 'invalid' | 'storageFailed'> {
    if (!isValid(config)) return 'invalid';
    return (await storeConfig(config)) ? 'saved' : 'storageFailed';
  }

  return {
    adoptSystemConfig,
    prepareFirstStart,
    confirmStartedConfig,
    discardUnconfirmedConfig,
    writeConfig,
    confirmConfig,
  };
}
