import { selectClientCount } from '@/controllers/selectors';
import { GUEST_PHONE, LAPTOP } from '@/dev/sample-data';

import { createClients, createDevices, recordClientReads } from '../support/devices';
import { MINUTE_MS, runCommand, SECOND_MS, setUpPhone, startSharing } from '../support/phone';

const LAPTOP_MAC = LAPTOP.mac.toLowerCase();
const PROBE_WAIT_MS = 5 * SECOND_MS;

async function setUpSharingPhone({ state, ...setup } = {}) {
  const phone = setUpPhone({ ...setup, state: { clients: [LAPTOP], ...state } });
  await startSharing(phone);
  await phone.advanceTime(PROBE_WAIT_MS);
  return phone;
}

function getClientList(phone) {
  return phone.getRuntime().stores.clients.getState();
}

function getClientCount(phone) {
  return selectClientCount(phone.getRuntime().stores);
}

function getIntervals(times) {
  return times.slice(1).map((time, index) => time - times[index]);
}

describe('the client list', () => {
  test('follows the system’s events in privileged mode', async () => {
    const phone = await setUpSharingPhone();

    await phone.updateState({ clients: [LAPTOP, GUEST_PHONE] });

    expect(getClientCount(phone)).toBe(2);
  });

  test.each(['standard', 'manual'])('has only IP addresses in %s mode', async (mode) => {
    const phone = await setUpSharingPhone({ mode });

    expect(getClientList(phone).clients).toEqual([{ mac: null, ip: LAPTOP.ip, hostname: null }]);
  });

  test('falls back to IP addresses when Shizuku dies', async () => {
    const phone = await setUpSharingPhone();

    await phone.updateState({ shizukuStatus: 'notRunning' });
    await phone.advanceTime(PROBE_WAIT_MS);

    expect(getClientList(phone).clients).toMatchObject([{ mac: null }]);
  });

  test.each(['privileged', 'standard'])('has no count when it cannot be read in %s mode', async (mode) => {
    const phone = await setUpSharingPhone({ mode, state: { isClientListUnavailable: true } });

    expect(getClientList(phone).status).toBe('unavailable');
    expect(getClientCount(phone)).toBeNull();
  });

  test('does not appear on the widget as a count when it cannot be read', async () => {
    const phone = await setUpSharingPhone({ state: { isClientListUnavailable: true, widgetCount: 1 } });

    expect(phone.getState().widget.detail).toMatch(/^Can.*t list/);
  });

  test('ignores a probe that finishes after the hotspot has stopped', async () => {
    const phone = setUpPhone({ mode: 'standard', state: { clients: [LAPTOP] } });
    await startSharing(phone);

    await phone.setHotspotOn(false);
    await phone.advanceTime(PROBE_WAIT_MS);

    expect(getClientList(phone).status).toBe('hotspotOff');
  });

  test('writes nothing on an unchanged refresh with 32 clients and 1,000 devices', async () => {
    const phone = await setUpSharingPhone({
      state: { clients: createClients(32) },
      records: { devices: createDevices(1000) },
    });
    const readTimes = recordClientReads(phone);
    const writeCount = phone.storageWriteLog.length;

    await runCommand(phone, 'refreshClients');

    expect(readTimes).toHaveLength(1);
    expect(phone.storageWriteLog.slice(writeCount)).toEqual([]);
  });
});

describe('the probe', () => {
  test('never overlaps itself', async () => {
    const phone = await setUpSharingPhone({ mode: 'standard' });
    const readTimes = recordClientReads(phone);

    void phone.getRuntime().commands.refreshClients();
    await phone.advanceTime(SECOND_MS);
    void phone.getRuntime().commands.refreshClients();
    await phone.advanceTime(SECOND_MS);

    expect(readTimes).toHaveLength(1);
  });

  test('does not delay a stop', async () => {
    const phone = setUpPhone({ mode: 'standard' });
    await startSharing(phone);

    await runCommand(phone, 'toggleHotspot');
    await phone.advanceTime(phone.getState().stopDelayMs);

    expect(phone.getState().wifiState).toBe('off');
  });

  test('does not run while the hotspot is off', async () => {
    const phone = setUpPhone({ mode: 'standard' });
    const readTimes = recordClientReads(phone);
    await phone.openApp();

    await runCommand(phone, 'setDeviceListVisible', true);
    await phone.advanceTime(MINUTE_MS);

    expect(readTimes).toEqual([]);
  });

  test('does not run in the background when nothing uses the count', async () => {
    const phone = await setUpSharingPhone({ mode: 'standard' });
    await runCommand(phone, 'setDeviceListVisible', true);
    await phone.leaveApp();
    const readTimes = recordClientReads(phone);

    await phone.advanceTime(10 * MINUTE_MS);

    expect(readTimes).toEqual([]);
  });

  test('leaves no count behind once it has stopped running', async () => {
    const phone = await setUpSharingPhone({ mode: 'standard' });

    await phone.leaveApp();

    expect(getClientCount(phone)).toBeNull();
  });

  test.each([
    ['a widget', { state: { widgetCount: 1 } }],
    ['the idle limit', { limits: { idleEnabled: true } }],
  ])('runs once a minute in the background for %s', async (_description, setup) => {
    const phone = await setUpSharingPhone({ mode: 'standard', ...setup });
    await phone.leaveApp();
    const readTimes = recordClientReads(phone);

    await phone.advanceTime(4 * MINUTE_MS);

    expect(getIntervals(readTimes)).toEqual([MINUTE_MS, MINUTE_MS, MINUTE_MS]);
  });

  test('does not keep the CPU awake for a widget', async () => {
    const phone = await setUpSharingPhone({ mode: 'standard', state: { widgetCount: 1 } });

    await phone.leaveApp();

    expect(phone.getState().isWakeLockHeld).toBe(false);
  });

  test('does not present a result from before a long sleep as current', async () => {
    const phone = await setUpSharingPhone({ mode: 'standard', state: { widgetCount: 1 } });
    await phone.leaveApp();
    await phone.updateState({ isScreenOn: false });
    await phone.advanceTime(60 * MINUTE_MS);

    await phone.updateState({ isScreenOn: true });

    expect(getClientCount(phone)).toBeNull();
  });
});

describe('blocking', () => {
  test('keeps the devices that were blocked in the system settings', async () => {
    const phone = await setUpSharingPhone();
    await phone.updateState({ blockedMacs: [GUEST_PHONE.mac] });

    await runCommand(phone, 'setDeviceBlocked', LAPTOP_MAC, true);

    expect(getClientList(phone).blockedMacs).toEqual([GUEST_PHONE.mac.toLowerCase(), LAPTOP_MAC]);
  });

  test('fails once Shizuku has died', async () => {
    const phone = await setUpSharingPhone();
    await phone.updateState({ shizukuStatus: 'notRunning' });

    expect(await runCommand(phone, 'setDeviceBlocked', LAPTOP_MAC, true)).toBe('serviceUnavailable');
  });
});

test.each([
  [LAPTOP_MAC, '💻'.repeat(40), 'saved'],
  [LAPTOP_MAC, 'a'.repeat(41), 'tooLong'],
  ['00:00:00:00:00:01', 'Stranger', 'notRemembered'],
])('setDeviceName(%s, %s) gives %s', async (mac, name, expectedResult) => {
  const phone = await setUpSharingPhone();

  expect(await runCommand(phone, 'setDeviceName', mac, name)).toBe(expectedResult);
});
