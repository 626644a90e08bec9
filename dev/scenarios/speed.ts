import type { SpeedResult } from '@/domain/speed-result';
import { SPEED_TEST_TIMEOUT_MS, type SpeedMeasurement, type SpeedTestFailure } from '@/domain/speed-test';

import { startSharing } from '../phone/set-up-phone';
import type { SimulatedPhone } from '../phone/simulated-phone';
import type { Scenario } from './scenario';

export const SAMPLE_SERVER_URL = 'https://speed.example.com';

export const APPROXIMATE_MEASUREMENT: SpeedMeasurement = {
  downloadMbps: 312.4,
  uploadMbps: 104.9,
  latencyMs: 128,
  durationMs: 6000,
  transferredBytes: 54_000_000,
  isApproximate: true,
};

const SAMPLE_DOWNLOAD_RATES = [91, 54.3, 72.8, 118.6, 96.1, 38.5, 24.9, 61.2, 104.7, 88.4, 47.6, 58.9];
const SAMPLE_INTERVAL_MS = 862 * 60_000;

/** Newest first, from the morning of the simulated phone's first day. */
export function createSampleResults(resultCount: number): SpeedResult[] {
  return Array.from({ length: resultCount }, (_, index) => {
    const downloadMbps = SAMPLE_DOWNLOAD_RATES[index % SAMPLE_DOWNLOAD_RATES.length] ?? 0;
    return {
      id: `sample-result-${index}`,
      at: new Date(new Date(2027, 0, 11, 8, 2).getTime() - index * SAMPLE_INTERVAL_MS).toISOString(),
      downloadMbps,
      uploadMbps: 6 + downloadMbps / 6,
      latencyMs: Math.round(20 + 1400 / downloadMbps),
      networkType: index % 4 === 3 ? 'wifi' : 'cellular',
      transferredBytes: Math.round(downloadMbps * 230_000),
      isApproximate: index % 5 === 1,
    };
  });
}

async function runSpeedTest(phone: SimulatedPhone, durationMs: number): Promise<void> {
  const { commands } = await phone.openApp();
  void commands.startSpeedTest(false);
  await phone.advanceTime(0);
  await phone.advanceTime(durationMs);
}

const READY: Scenario = {
  route: 'Speed',
  settings: { speedTestUrl: SAMPLE_SERVER_URL },
  records: { speedResults: createSampleResults(14) },
};

const FINISHED: Scenario = { ...READY, prepare: (phone) => runSpeedTest(phone, SPEED_TEST_TIMEOUT_MS) };

function createRunningScenario(durationMs: number): Scenario {
  return { ...READY, isClockPaused: true, prepare: (phone) => runSpeedTest(phone, durationMs) };
}

function createFailureScenario(speedTestOutcome: SpeedTestFailure): Scenario {
  return { ...FINISHED, state: { speedTestOutcome } };
}

export const SPEED_SCENARIOS: Record<string, Scenario> = {
  'speed-empty': { route: 'Speed' },
  'speed-ready': READY,
  'speed-upload': createRunningScenario(5100),
  'speed-latency': createRunningScenario(5800),
  'speed-first-result': { ...FINISHED, records: {} },
  'speed-approximate': { ...FINISHED, state: { speedTestOutcome: APPROXIMATE_MEASUREMENT } },
  'speed-near-limit': { ...READY, limits: { dataEnabled: true, dataMb: 50 }, prepare: startSharing },
  'speed-offline': { ...FINISHED, state: { upstream: 'none' } },
  'speed-cancelled': createFailureScenario({ reason: 'cancelled' }),
  'speed-timeout': createFailureScenario({ reason: 'timeout' }),
  'speed-stalled': createFailureScenario({ reason: 'stalled' }),
  'speed-unreachable': createFailureScenario({ reason: 'unreachable' }),
  'speed-sign-in-page': createFailureScenario({ reason: 'unexpectedResponse' }),
  'speed-forbidden': createFailureScenario({ reason: 'httpError', status: 403 }),
  'speed-rate-limited': createFailureScenario({ reason: 'httpError', status: 429 }),
  'speed-backgrounded': {
    ...READY,
    async prepare(phone) {
      await runSpeedTest(phone, 1000);
      await phone.leaveApp();
    },
  },
};
