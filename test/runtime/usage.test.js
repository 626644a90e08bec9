import * as fc from 'fast-check';

import { LAPTOP } from '@/dev/sample-data';

import { getSession, MB, MINUTE_MS, SECOND_MS, setUpPhone, startSharing } from '../support/phone';
import { setTimeZone } from '../support/time-zone';

function readStoredList(phone, key) {
  return JSON.parse(phone.storage.get(key) ?? '[]');
}

test('a session that crosses midnight is split between the days', async () => {
  const phone = setUpPhone({
    startTime: new Date(2027, 0, 11, 23, 59),
    state: { clients: [LAPTOP], trafficMbps: 8, startDelayMs: 0 },
  });
  await startSharing(phone);
  await phone.advanceTime(3 * MINUTE_MS);

  await phone.setHotspotOn(false);

  expect(readStoredList(phone, 'daily-usage.v1')).toMatchObject([
    { date: '2027-01-11', bytes: 60_000_000 },
    { date: '2027-01-12', bytes: 120_000_000 },
  ]);
});

test('an ended session is listed with its duration, data and reason', async () => {
  const phone = setUpPhone();
  await startSharing(phone);
  phone.counters.addBytes(5 * MB);
  await phone.advanceTime(95 * SECOND_MS);

  await phone.setHotspotOn(false);

  expect(readStoredList(phone, 'session-history.v1')).toMatchObject([
    { id: getSession(phone).id, durationMs: 95 * SECOND_MS, usedBytes: 5 * MB, endReason: 'system' },
  ]);
});

test('daily totals add up to the session totals across midnight, zone changes, counter resets and restarts', async () => {
  const ZONES = ['America/New_York', 'Pacific/Auckland', 'Asia/Kolkata', 'Pacific/Honolulu'];
  const STEPS = {
    share: (phone, number) => phone.advanceTime(number * 47 * SECOND_MS),
    sleepForHours: async (phone, number) => {
      await phone.updateState({ isScreenOn: false });
      await phone.advanceTime(number * 200 * MINUTE_MS);
      await phone.updateState({ isScreenOn: true });
    },
    endAndStart: async (phone) => {
      await phone.setHotspotOn(false);
      await startSharing(phone);
    },
    changeZone: (_, number) => setTimeZone(ZONES[number % ZONES.length]),
    resetCounter: (phone, number) => phone.counters.resetCounter(number * MB),
    killBeforeWrite: (phone, number) => {
      let writeCount = 0;
      phone.addCallListener(
        (name) => name === 'storage.setItem' && ++writeCount === number && phone.killProcess(),
      );
    },
  };
  const stepsArbitrary = fc.array(
    fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.integer({ min: 1, max: 9 })),
    {
      minLength: 5,
    },
  );

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    setTimeZone(ZONES[0]);
    const phone = setUpPhone({
      startTime: new Date(2027, 2, 13, 23, 57),
      state: { clients: [LAPTOP], trafficMbps: 3.3 },
    });
    await startSharing(phone);
    await phone.advanceTime(MINUTE_MS);
    for (const [name, number] of steps) await STEPS[name](phone, number);
    await phone.setHotspotOn(false);
    for (let attempt = 0; attempt <= steps.length; attempt++) await phone.openApp();

    const dailyBytes = readStoredList(phone, 'daily-usage.v1').reduce((sum, { bytes }) => sum + bytes, 0);
    const sessionBytes = readStoredList(phone, 'session-history.v1').reduce(
      (sum, { usedBytes }) => sum + usedBytes,
      0,
    );
    expect(dailyBytes).toBeGreaterThan(0);
    expect(dailyBytes).toBe(sessionBytes);
  });

  await fc.assert(property, { numRuns: 100, seed: 20_270_313 });
});
