import { screen } from '@testing-library/react-native';

import { useDevice } from '@/components/devices/use-device';

import { advanceTime, performAction, renderApp } from '../support/app';
import { createClients, createDevices, createMac, recordClientReads } from '../support/devices';
import { runCommand, SECOND_MS, setUpPhone, startSharing } from '../support/phone';

// Each render of a row calls this hook once, with the row's MAC address.
jest.mock('@/components/devices/use-device', () => ({
  useDevice: jest.fn(jest.requireActual('@/components/devices/use-device').useDevice),
}));

function getRenderedMacs() {
  return useDevice.mock.calls.map(([mac]) => mac);
}

async function openFullList() {
  const phone = setUpPhone({
    state: { clients: createClients(32) },
    records: { devices: createDevices(1000) },
  });
  await startSharing(phone);
  await renderApp(phone, 'Devices');
  expect(screen.getByText('32 connected')).toBeOnTheScreen();
  useDevice.mockClear();
  return phone;
}

test('with 32 clients and 1,000 devices, unchanged refreshes render no row and write no device', async () => {
  const phone = await openFullList();
  const readTimes = recordClientReads(phone);
  const writeCount = phone.storageWriteLog.length;

  await advanceTime(phone, 15 * SECOND_MS);

  expect(readTimes).toHaveLength(3);
  expect(getRenderedMacs()).toEqual([]);
  expect(phone.storageWriteLog.slice(writeCount)).not.toContain('devices.v1');
});

test('renaming one of 32 clients renders only its row', async () => {
  const phone = await openFullList();

  await performAction(phone, () => runCommand(phone, 'setDeviceName', createMac(7), 'Work laptop'));

  expect(getRenderedMacs()).toEqual([createMac(7)]);
});
