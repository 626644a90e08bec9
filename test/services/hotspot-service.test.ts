import { BatteryState, getPowerStateAsync } from 'expo-battery';

import type { Battery } from '@/domain/system';
import { createHotspotService } from '@/services/hotspot-service';

jest.mock('@/modules/hotspot-service', () => ({ nativeModule: {} }));
jest.mock('expo-battery', () => ({ ...jest.requireActual('expo-battery'), getPowerStateAsync: jest.fn() }));

function readBattery(batteryLevel: number, batteryState: BatteryState): Promise<Battery> {
  jest.mocked(getPowerStateAsync).mockResolvedValue({ batteryLevel, batteryState, lowPowerMode: false });
  return createHotspotService().getBattery();
}

test('every level survives its conversion to a 32-bit float', async () => {
  for (let percent = 0; percent <= 100; percent++) {
    const battery = await readBattery(Math.fround(percent / 100), BatteryState.UNPLUGGED);
    expect(battery.percent).toBe(percent);
  }
});

test('an unknown level is null', async () => {
  expect((await readBattery(-1, BatteryState.UNKNOWN)).percent).toBeNull();
});

test.each([
  ['CHARGING', true],
  ['FULL', true],
  ['NOT_CHARGING', false],
  ['UNPLUGGED', false],
  ['UNKNOWN', false],
] as const)('state %s gives isCharging %s', async (stateName, isCharging) => {
  expect((await readBattery(0.5, BatteryState[stateName])).isCharging).toBe(isCharging);
});
