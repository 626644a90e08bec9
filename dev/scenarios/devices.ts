import type { ConnectedDevice } from '@/domain/devices';
import type { TetherKind } from '@/domain/system';

import type { SimulatedClient } from '../phone/phone-state';
import { startSharing } from '../phone/set-up-phone';
import type { SimulatedPhone } from '../phone/simulated-phone';
import { GUEST_PHONE, LAPTOP } from '../sample-data';
import type { Scenario } from './scenario';

const PROBE_WAIT_MS = 5000;

const JOINING_TABLET: SimulatedClient = { mac: 'F2:7D:68:41:0B:93', ip: null, hostname: 'iPad' };
const LONG_NAMED_CLIENT: SimulatedClient = {
  mac: '0C:DD:24:AB:CD:EF',
  ip: '192.168.143.200',
  hostname: '<b>📱</b>'.padEnd(255, 'W'),
};

function createDevice(client: SimulatedClient, customName: string | null): ConnectedDevice {
  const seenAt = new Date(2027, 0, 4, 8, 12).toISOString();
  return {
    ...client,
    mac: client.mac.toLowerCase(),
    customName,
    firstSeen: seenAt,
    lastSeen: seenAt,
    connected: false,
  };
}

async function startAndProbe(phone: SimulatedPhone): Promise<void> {
  await startSharing(phone);
  await phone.advanceTime(PROBE_WAIT_MS);
}

function requestTether(kind: TetherKind, on: boolean): Scenario['prepare'] {
  return async (phone) => {
    const { commands } = await phone.openApp();
    void commands.setTether(kind, on);
    await phone.advanceTime(0);
  };
}

const SHARING: Scenario = { route: 'Devices', prepare: startAndProbe };
const KNOWN_DEVICES = { devices: [createDevice(LAPTOP, 'Work laptop')] };

export const DEVICES_SCENARIOS: Record<string, Scenario> = {
  'devices-list': {
    ...SHARING,
    state: { clients: [LAPTOP, GUEST_PHONE, JOINING_TABLET] },
    records: KNOWN_DEVICES,
  },
  'devices-long-names': {
    ...SHARING,
    state: { clients: [LONG_NAMED_CLIENT], uses24HourClock: false },
    records: { devices: [createDevice(LONG_NAMED_CLIENT, 'W'.repeat(40))] },
  },
  'devices-blocked': {
    ...SHARING,
    state: { clients: [LAPTOP, GUEST_PHONE], blockedMacs: [GUEST_PHONE.mac.toLowerCase()] },
    records: KNOWN_DEVICES,
  },
  'devices-ip-only': { ...SHARING, mode: 'standard', state: { clients: [LAPTOP, GUEST_PHONE] } },
  'devices-none': SHARING,
  'devices-looking': { ...SHARING, mode: 'standard', prepare: startSharing, isClockPaused: true },
  'devices-unavailable': { ...SHARING, state: { isClientListUnavailable: true } },
  'devices-hotspot-off': { route: 'Devices' },

  'tethering-on': { route: 'Tethering', state: { activeTethers: ['usb'] } },
  'tethering-pending': { route: 'Tethering', prepare: requestTether('bluetooth', true), isClockPaused: true },
  'tethering-refused': {
    route: 'Tethering',
    state: { tetherBehavior: 'carrierRefused', unsupportedTethers: ['ethernet'] },
    prepare: requestTether('usb', true),
  },
  'tethering-not-ready': {
    route: 'Tethering',
    state: { isBluetoothEnabled: false, isCableConnected: false },
  },
  'tethering-denied': { route: 'Tethering', state: { deniedPermissions: ['bluetooth'] } },
  'tethering-manual': { route: 'Tethering', mode: 'manual', state: { activeTethers: ['bluetooth'] } },
};
