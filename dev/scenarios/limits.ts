import type { LimitSettings } from '@/domain/limits';
import { BYTES_PER_MB, MS_PER_MINUTE } from '@/domain/units';
import { RECORD_FORMATS } from '@/store/records';

import { startSharing } from '../phone/set-up-phone';
import type { SimulatedPhone } from '../phone/simulated-phone';
import { CAR, HEADPHONES, LAPTOP } from '../sample-data';
import type { Scenario } from './scenario';
import { USAGE_RECORDS } from './usage';

const SESSION_LIMITS: Partial<LimitSettings> = {
  timerEnabled: true,
  dataEnabled: true,
  dataMb: 2048,
  batteryEnabled: true,
};

async function shareForElevenMinutes(phone: SimulatedPhone): Promise<void> {
  await startSharing(phone);
  phone.counters.addBytes(62 * BYTES_PER_MB);
  await phone.advanceTime(11 * MS_PER_MINUTE);
}

const LIMITS_ON: Scenario = {
  route: 'Limits',
  limits: SESSION_LIMITS,
  state: { clients: [LAPTOP] },
  prepare: shareForElevenMinutes,
};

const TRIGGER_READY: Scenario = {
  route: 'Automation',
  limits: SESSION_LIMITS,
  settings: { isBluetoothTriggerEnabled: true, bluetoothTriggerDevices: [CAR] },
  state: { pairedDevices: [CAR, HEADPHONES], deniedPermissions: [] },
};

function createTriggerScenario(state: Scenario['state'], overrides: Scenario = {}): Scenario {
  return { ...TRIGGER_READY, state: { ...TRIGGER_READY.state, ...state }, ...overrides };
}

export const LIMITS_SCENARIOS: Record<string, Scenario> = {
  'limits-none': { route: 'Limits' },
  'limits-on': LIMITS_ON,
  'limits-manual': { ...LIMITS_ON, mode: 'manual' },
  'limits-plan': {
    route: 'Limits',
    limits: { planEnabled: true, planGb: 12.5, planCycle: { kind: 'monthly', startDay: 31 } },
    records: USAGE_RECORDS,
  },
  'limits-plan-interval': {
    route: 'Limits',
    limits: {
      planEnabled: true,
      planGb: 2,
      planCycle: { kind: 'interval', startDate: '2026-12-21', dayCount: 28 },
      idleEnabled: true,
    },
    records: USAGE_RECORDS,
  },
  'limits-cannot-start': {
    route: 'Limits',
    limits: { timerEnabled: true, batteryEnabled: true },
    state: { deniedPermissions: ['exactAlarms'], battery: { percent: 14, isCharging: false } },
  },
  'limits-corrupt': {
    route: 'Limits',
    prepare: async (phone) => phone.storage.set(RECORD_FORMATS.limits.key, '{"timerEnabled":'),
  },
  'limits-unreadable': { route: 'Limits', state: { unreadableKeys: [RECORD_FORMATS.limits.key] } },
  'limits-save-failed': { route: 'Limits', state: { unwritableKeys: [RECORD_FORMATS.limits.key] } },

  'automation-off': { route: 'Automation', state: { pairedDevices: [CAR, HEADPHONES] } },
  'automation-ready': TRIGGER_READY,
  'automation-manual': {
    ...TRIGGER_READY,
    mode: 'manual',
    settings: { ...TRIGGER_READY.settings, isMonitoringEnabled: true },
  },
  'automation-bluetooth-off': createTriggerScenario({ isBluetoothEnabled: false }),
  'automation-bluetooth-denied': createTriggerScenario({ deniedPermissions: ['bluetooth'] }),
  'automation-battery-restricted': createTriggerScenario({ deniedPermissions: ['batteryExemption'] }),
  'automation-device-unpaired': createTriggerScenario({ pairedDevices: [HEADPHONES] }),
  'automation-no-devices': createTriggerScenario(
    { pairedDevices: [] },
    { settings: { isBluetoothTriggerEnabled: true } },
  ),
};
