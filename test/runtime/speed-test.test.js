import { createSampleResults, SAMPLE_SERVER_URL } from '@/dev/scenarios/speed';

import { getSession, MB, MINUTE_MS, runCommand, SECOND_MS, setUpPhone, startSharing } from '../support/phone';

const DATA_LIMIT_50_MB = { dataEnabled: true, dataMb: 50 };
const PLAN_WITH_24_MB_LEFT = {
  limits: { planEnabled: true, planGb: 1 },
  records: { dailyUsage: [{ date: '2027-01-10', bytes: 1000 * MB, lastSessionId: 'earlier' }] },
};

async function openPhone(setup = {}) {
  const phone = setUpPhone({ settings: { speedTestUrl: SAMPLE_SERVER_URL }, ...setup });
  await phone.openApp();
  return phone;
}

function startTest(phone, isConfirmed = false) {
  return runCommand(phone, 'startSpeedTest', isConfirmed);
}

async function runTest(phone) {
  await startTest(phone);
  await phone.advanceTime(MINUTE_MS);
}

function getTestState(phone) {
  return phone.getRuntime().stores.speedTest.getState();
}

function getStoredResults(phone) {
  return JSON.parse(phone.storage.get('speed-results.v1') ?? '[]');
}

describe('a successful test', () => {
  test('stores the measurement with its time and network type', async () => {
    const phone = await openPhone({ state: { upstream: 'wifi' } });

    await runTest(phone);

    expect(getStoredResults(phone)).toEqual([
      {
        id: expect.any(String),
        at: new Date(2027, 0, 11, 9, 30, 6).toISOString(),
        downloadMbps: 86.2,
        uploadMbps: 21.4,
        latencyMs: 34,
        networkType: 'wifi',
        transferredBytes: 19_000_000,
        isApproximate: false,
      },
    ]);
  });

  test('runs download, then upload, then latency', async () => {
    const phone = await openPhone();
    const phases = new Set();
    phone.getRuntime().stores.speedTest.subscribe(({ phase }) => phase && phases.add(phase));

    await runTest(phone);

    expect([...phases]).toEqual(['download', 'upload', 'latency']);
  });

  test('evicts the oldest of 50 results', async () => {
    const earlierResults = createSampleResults(50);
    const phone = await openPhone({ records: { speedResults: earlierResults } });

    await runTest(phone);

    expect(getStoredResults(phone)).toEqual([getTestState(phone).result, ...earlierResults.slice(0, 49)]);
  });

  test('is not restarted by a second start', async () => {
    const phone = await openPhone();
    await startTest(phone);
    await phone.advanceTime(SECOND_MS);

    await runTest(phone);

    expect(getStoredResults(phone)).toHaveLength(1);
  });

  test('keeps its result and reports the problem when the write fails', async () => {
    const phone = await openPhone({ state: { unwritableKeys: ['speed-results'] } });

    await runTest(phone);

    expect(getTestState(phone).result.downloadMbps).toBe(86.2);
    expect(phone.getRuntime().stores.status.getValue().pendingProblems).toEqual(['writeFailed']);
  });

  test('leaves the gauge when the speed history is cleared', async () => {
    const phone = await openPhone();
    await runTest(phone);

    await runCommand(phone, 'clearHistory', ['speedResults']);

    expect(getTestState(phone)).toMatchObject({ result: null, values: { download: null } });
  });
});

describe('an unsuccessful test', () => {
  test.each([
    { reason: 'timeout' },
    { reason: 'stalled' },
    { reason: 'unreachable' },
    { reason: 'unexpectedResponse' },
    { reason: 'httpError', status: 429 },
  ])('stores the error $reason and no result', async (failure) => {
    const phone = await openPhone({ state: { speedTestOutcome: failure } });

    await runTest(phone);

    expect(getTestState(phone)).toMatchObject({ phase: null, error: failure });
    expect(getStoredResults(phone)).toEqual([]);
  });

  test('ends as unexpectedError when the service throws', async () => {
    const phone = await openPhone();
    phone.addCallListener((name) => {
      if (name === 'speedTest.start') throw new Error('simulated failure');
    });

    await runTest(phone);

    expect(getTestState(phone)).toMatchObject({ phase: null, error: { reason: 'unexpectedError' } });
  });

  test('stores no result after a cancel', async () => {
    const phone = await openPhone();
    await startTest(phone);
    await phone.advanceTime(3 * SECOND_MS);

    await runCommand(phone, 'cancelSpeedTest');
    await phone.advanceTime(MINUTE_MS);

    expect(getTestState(phone).error).toEqual({ reason: 'cancelled' });
    expect(getStoredResults(phone)).toEqual([]);
  });

  test('does not affect the next test after a cancel', async () => {
    const phone = await openPhone();
    await startTest(phone);
    await runCommand(phone, 'cancelSpeedTest');

    await runTest(phone);

    expect(getTestState(phone).error).toBeNull();
    expect(getStoredResults(phone)).toHaveLength(1);
  });

  test('is cancelled when the app leaves the foreground', async () => {
    const phone = await openPhone();
    await startTest(phone);

    await phone.leaveApp();
    await phone.advanceTime(MINUTE_MS);

    expect(getTestState(phone).error).toEqual({ reason: 'backgrounded' });
    expect(getStoredResults(phone)).toEqual([]);
  });

  test('does not start when the app leaves the foreground while the command is queued', async () => {
    const phone = await openPhone();

    const startResult = phone.getRuntime().commands.startSpeedTest(false);
    await phone.leaveApp();
    await phone.advanceTime(MINUTE_MS);

    expect(await startResult).toBe('backgrounded');
    expect(phone.counters.getTotalBytes()).toBe(0);
  });
});

describe('the server', () => {
  test('is requested when none is set', async () => {
    const phone = await openPhone({ settings: {} });

    expect(await startTest(phone)).toBe('needsServer');
  });

  test('is not requested while offline', async () => {
    const phone = await openPhone({ settings: {}, state: { upstream: 'none' } });

    expect(await startTest(phone)).toBe('offline');
  });

  test.each([
    [null, 'https://default.example.com'],
    [SAMPLE_SERVER_URL, SAMPLE_SERVER_URL],
  ])('with a build-time default and the setting %s is %s', async (speedTestUrl, expectedUrl) => {
    const { services, commands } = (await openPhone({ settings: { speedTestUrl } })).getRuntime();

    services.appInfo.defaultSpeedTestUrl = 'Default.example.com/';

    expect(commands.getSpeedTestUrl()).toBe(expectedUrl);
  });
});

describe('while the hotspot is on', () => {
  test.each([
    ['a data limit within reach', { limits: DATA_LIMIT_50_MB }, 'needsConfirmation'],
    ['a plan limit within reach', PLAN_WITH_24_MB_LEFT, 'needsConfirmation'],
    ['a data limit out of reach', { limits: { dataEnabled: true, dataMb: 150 } }, 'started'],
    ['a Wi-Fi upstream', { limits: DATA_LIMIT_50_MB, state: { upstream: 'wifi' } }, 'started'],
  ])('a start with %s', async (_description, setup, expectedResult) => {
    const phone = await openPhone(setup);
    await startSharing(phone);

    expect(await startTest(phone)).toBe(expectedResult);
  });

  test('the data limit is enforced during a confirmed test', async () => {
    const phone = await openPhone({
      limits: DATA_LIMIT_50_MB,
      state: { speedTestOutcome: { reason: 'timeout' } },
    });
    await startSharing(phone);
    await startTest(phone, true);

    phone.counters.addBytes(51 * MB);
    await phone.advanceTime(15 * SECOND_MS);

    expect(getSession(phone).endReason).toBe('data');
    expect(getTestState(phone).phase).toBe('download');
  });
});
