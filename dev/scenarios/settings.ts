import { CAR } from '../sample-data';
import type { Scenario } from './scenario';
import { createSampleResults, SAMPLE_SERVER_URL } from './speed';

export const SETTINGS_SCENARIOS: Record<string, Scenario> = {
  settings: {
    route: 'Settings',
    settings: {
      speedTestUrl: SAMPLE_SERVER_URL,
      isBluetoothTriggerEnabled: true,
      bluetoothTriggerDevices: [CAR],
    },
    state: { pairedDevices: [CAR] },
    limits: { planEnabled: true },
    records: {
      speedResults: createSampleResults(14),
      dailyUsage: [{ date: '2027-01-10', bytes: 412_000_000, lastSessionId: 'sample-session' }],
    },
  },
  'settings-denied': {
    route: 'Settings',
    mode: 'manual',
    settings: { areNoticesEnabled: false },
    state: { deniedPermissions: ['notifications', 'exactAlarms'] },
  },
  'settings-about': { route: 'About' },
  'settings-licenses': { route: 'Licenses' },
};
