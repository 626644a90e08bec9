import {
  getDeviceNameLength,
  isRandomizedMac,
  MAX_DEVICE_COUNT,
  normalizeClients,
  recordClients,
  renameDevice,
} from '@/domain/devices';

import { createClient, createDevices, createMac } from '../support/devices';

const NOW = new Date('2027-01-11T09:30:00Z');
const LATER = new Date('2027-01-12T09:30:00Z');

describe('normalizeClients', () => {
  test('lower-cases MAC addresses', () => {
    const [client] = normalizeClients([{ mac: '3C:22:FB:10:8A:4E', ip: null, hostname: null }]);

    expect(client.mac).toBe('3c:22:fb:10:8a:4e');
  });

  test('treats an empty hostname as none', () => {
    expect(normalizeClients([{ ...createClient(0), hostname: '' }])[0].hostname).toBeNull();
  });

  test('sorts clients without a MAC address by IP address, numerically', () => {
    const clients = ['192.168.43.112', '192.168.43.9', '192.168.43.27'].map((ip) => ({
      mac: null,
      ip,
      hostname: null,
    }));

    expect(normalizeClients(clients).map(({ ip }) => ip)).toEqual([
      '192.168.43.9',
      '192.168.43.27',
      '192.168.43.112',
    ]);
  });
});

describe('recordClients', () => {
  test('remembers a new client', () => {
    const seenAt = NOW.toISOString();

    expect(recordClients([], [createClient(0)], NOW)).toEqual([
      { ...createClient(0), customName: null, firstSeen: seenAt, lastSeen: seenAt, connected: true },
    ]);
  });

  test('does not remember a client without a MAC address', () => {
    expect(recordClients([], [{ mac: null, ip: '192.168.43.2', hostname: null }], NOW)).toEqual([]);
  });

  test('returns the same array for an unchanged list', () => {
    const devices = recordClients([], [createClient(0)], NOW);

    expect(recordClients(devices, [createClient(0)], LATER)).toBe(devices);
  });

  test('marks a departed device as disconnected', () => {
    const devices = recordClients([], [createClient(0)], NOW);

    expect(recordClients(devices, [], LATER)).toMatchObject([
      { connected: false, lastSeen: LATER.toISOString() },
    ]);
  });

  test('keeps the name and firstSeen of a device that returns with another IP address', () => {
    const [device] = createDevices(1, { customName: 'Work laptop' });

    const result = recordClients([device], [{ ...createClient(0), ip: '192.168.43.99' }], NOW);

    expect(result).toMatchObject([
      { customName: 'Work laptop', firstSeen: device.firstSeen, ip: '192.168.43.99' },
    ]);
  });

  test('treats a new MAC address with a known hostname as a new device', () => {
    const devices = createDevices(1, { customName: 'Work laptop' });

    const result = recordClients(devices, [{ ...createClient(0), mac: 'da:a1:19:6b:02:c7' }], NOW);

    expect(result.map(({ customName }) => customName)).toEqual(['Work laptop', null]);
  });

  test('evicts the oldest unnamed device beyond 1,000', () => {
    const devices = renameDevice(createDevices(MAX_DEVICE_COUNT), createMac(0), 'Oldest');

    const remainingMacs = recordClients(devices, [createClient(1000)], NOW).map(({ mac }) => mac);

    expect(remainingMacs).toHaveLength(1000);
    expect(remainingMacs).toEqual(expect.arrayContaining([createMac(0), createMac(1000)]));
    expect(remainingMacs).not.toContain(createMac(1));
  });

  test('never evicts a named device', () => {
    const devices = createDevices(MAX_DEVICE_COUNT, { customName: 'Named' });

    expect(recordClients(devices, [createClient(1000)], NOW)).toBe(devices);
  });
});

test.each([
  ['  Work laptop ', 'Work laptop'],
  ['', null],
  ['   ', null],
])('renameDevice stores %j as %j', (name, expectedName) => {
  const [device] = renameDevice(createDevices(1, { customName: 'Old' }), createMac(0), name);

  expect(device.customName).toBe(expectedName);
});

test('getDeviceNameLength counts the code points of the trimmed name', () => {
  expect(getDeviceNameLength(` ${'💻'.repeat(40)} `)).toBe(40);
});

test.each([
  ['da:a1:19:6b:02:c7', true],
  ['02:00:00:00:00:01', true],
  ['3c:22:fb:10:8a:4e', false],
])('isRandomizedMac(%s) is %s', (mac, expected) => {
  expect(isRandomizedMac(mac)).toBe(expected);
});
