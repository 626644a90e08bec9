import { addBatteryStateListener, BatteryState, getPowerStateAsync } from 'expo-battery';

import type { Battery } from '@/domain/system';
import type { ModuleEvents } from '@/domain/system-event';
import { nativeModule } from '@/modules/hotspot-service';
import type { BluetoothFunctions, HotspotFunctions } from '@/modules/hotspot-service/types';

export type HotspotService = HotspotFunctions &
  BluetoothFunctions & {
    getBattery(): Promise<Battery>;
    /** Listeners last as long as the process. */
    addListener<Name extends keyof ModuleEvents>(name: Name, listener: ModuleEvents[Name]): void;
  };

async function getBattery(): Promise<Battery> {
  const { batteryLevel, batteryState } = await getPowerStateAsync();
  return {
    // The level is a 32-bit float: 20% arrives as 0.20000000298. An unknown level is -1.
    percent: batteryLevel < 0 ? null : Math.round(batteryLevel * 100),
    isCharging: batteryState === BatteryState.CHARGING || batteryState === BatteryState.FULL,
  };
}

function addListener<Name extends keyof ModuleEvents>(name: Name, listener: ModuleEvents[Name]): void {
  nativeModule.addListener(name, listener);
  // The module reports the battery only while the service runs; this covers plugging in with the hotspot off.
  if (name === 'batteryChanged') addBatteryStateListener(listener as ModuleEvents['batteryChanged']);
}

export function createHotspotService(): HotspotService {
  return {
    getCapabilities: () => nativeModule.getCapabilities(),
    start: (config) => nativeModule.start(config),
    stop: () => nativeModule.stop(),
    getState: () => nativeModule.getState(),
    getClients: () => nativeModule.getClients(),
    getDataCounters: () => nativeModule.getDataCounters(),
    getBattery,
    setTether: (kind, on) => nativeModule.setTether(kind, on),
    openTetherSettings: () => nativeModule.openTetherSettings(),
    getConfig: () => nativeModule.getConfig(),
    setConfig: (config) => nativeModule.setConfig(config),
    getBlockedClients: () => nativeModule.getBlockedClients(),
    setBlockedClients: (macs) => nativeModule.setBlockedClients(macs),
    requestShizukuPermission: () => nativeModule.requestShizukuPermission(),
    openShizuku: () => nativeModule.openShizuku(),
    getPairedBluetoothDevices: () => nativeModule.getPairedBluetoothDevices(),
    requestBluetoothEnable: () => nativeModule.requestBluetoothEnable(),
    addListener,
  };
}
