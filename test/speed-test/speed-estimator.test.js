import * as fc from 'fast-check';

import {
  appendRequest,
  estimateDownloadRate,
  estimateUploadRate,
  getLastSample,
  getMedian,
  ORIGIN_SAMPLE,
} from '@/domain/speed-estimator';
import { DOWNLOAD_REQUEST_BYTES, getNextUploadBytes } from '@/domain/speed-request-size';
import { MAX_SPEED_TEST_BYTES } from '@/domain/speed-test';

const ROUND_TRIP_MS = 40;

/** One interval of `intervalMs` per entry of `ratesMbps`. */
function createDownloadSamples(ratesMbps, intervalMs = 100) {
  return ratesMbps
    .map((mbps) => ({ timeMs: intervalMs, bytes: mbps * 125 * intervalMs }))
    .reduce(appendRequest, [ORIGIN_SAMPLE]);
}

/** One request of `bytes` per entry of `ratesMbps`. */
function createUploadSamples(ratesMbps, bytes) {
  return ratesMbps
    .map((mbps) => ({ timeMs: bytes / (mbps * 125), bytes }))
    .reduce(appendRequest, [ORIGIN_SAMPLE]);
}

function repeatValues(values, count) {
  return Array(count).fill(values).flat();
}

describe('getMedian', () => {
  test('sorts numerically', () => expect(getMedian([100, 9, 20])).toBe(20));
  test('averages the middle values of an even count', () => expect(getMedian([4, 1, 2, 9])).toBe(3));
});

describe('estimateDownloadRate', () => {
  const estimate = (ratesMbps, roundTripMs = ROUND_TRIP_MS) =>
    estimateDownloadRate(createDownloadSamples(ratesMbps), roundTripMs);

  test('completes on a steady link within a second', () => {
    expect(estimate(repeatValues([50], 7))).toEqual({ mbps: 50, isComplete: true, isApproximate: false });
  });

  test('excludes slow start', () => {
    expect(estimate([1, 3, 6, 12, 25, ...repeatValues([50], 9)], 100).mbps).toBe(50);
  });

  test('continues while the rate is still doubling', () => {
    expect(estimate([1, 2, 4, 8, 16, 32, 64], 100).isComplete).toBe(false);
  });

  test('ignores the pause and jump that follow packet loss', () => {
    expect(estimate([50, 50, 0, 0, 150, 50, 50, 50, 50, 50, 50, 50]).mbps).toBe(50);
  });

  test('continues when a short window agrees only within 5%', () => {
    expect(estimate([50, 50, 48, 48, 50, 50, 52, 52]).isComplete).toBe(false);
  });

  test('estimates the mean of a varying rate', () => {
    expect(estimate(repeatValues([30, 30, 70, 70], 8)).mbps).toBeCloseTo(50, 0);
  });

  test('completes as approximate when the rate has not converged after 3 s', () => {
    const ratesMbps = [...repeatValues([30], 18), ...repeatValues([70], 18)];
    expect(estimate(ratesMbps)).toMatchObject({ isComplete: true, isApproximate: true });
  });

  test('completes as approximate when two samples take 7 s', () => {
    expect(estimateDownloadRate(createDownloadSamples([0.03125, 0.03125], 3500), ROUND_TRIP_MS)).toEqual({
      mbps: 0.03125,
      isComplete: true,
      isApproximate: true,
    });
  });

  test('uses the whole request when it ends before two samples', () => {
    expect(estimate([2000])).toMatchObject({ mbps: 2000, isApproximate: true });
  });

  test('is approximate when a socket buffer could be the limit', () => {
    expect(estimate(repeatValues([200], 15), 150)).toEqual({
      mbps: 200,
      isComplete: true,
      isApproximate: true,
    });
  });
});

describe('estimateUploadRate', () => {
  const estimate = (ratesMbps) => estimateUploadRate(createUploadSamples(ratesMbps, 100_000), ROUND_TRIP_MS);

  test('completes after a warm-up request and three that agree', () => {
    expect(estimate([2, 5, 5, 5])).toEqual({ mbps: 5, isComplete: true, isApproximate: false });
  });

  test('continues after two that agree', () => {
    expect(estimate([2, 5, 5]).isComplete).toBe(false);
  });

  test('ignores requests that a retransmission timeout delayed', () => {
    expect(estimate([5, 5, 1, 1, 5, 5]).mbps).toBeCloseTo(5);
  });

  test('reports the sustained rate after an initial burst', () => {
    expect(estimate([20, 20, 20, 2, 2, 2, 2, 2, 2, 2, 2]).mbps).toBeCloseTo(2);
  });
});

test.each([estimateDownloadRate, estimateUploadRate])('%p is finite for any samples', (estimateRate) => {
  const interval = fc.record({ timeMs: fc.nat(2000), bytes: fc.nat(5_000_000) });
  fc.assert(
    fc.property(fc.array(interval), fc.nat(1000), (intervals, roundTripMs) => {
      const { mbps } = estimateRate(intervals.reduce(appendRequest, [ORIGIN_SAMPLE]), roundTripMs);
      expect(Number.isFinite(mbps) && mbps >= 0).toBe(true);
    }),
  );
});

describe('getNextUploadBytes', () => {
  test('starts at 32 kB', () => {
    expect(getNextUploadBytes([ORIGIN_SAMPLE], ROUND_TRIP_MS)).toBe(32_000);
  });

  test('sizes a request to take 150 ms', () => {
    expect(getNextUploadBytes(createUploadSamples([8], 32_000), ROUND_TRIP_MS)).toBe(150_000);
  });

  test('sizes a request to outlast a long round trip', () => {
    expect(getNextUploadBytes(createUploadSamples([8], 200_000), 400)).toBe(1_000_000);
  });

  test('grows at most eightfold', () => {
    expect(getNextUploadBytes(createUploadSamples([1000], 32_000), ROUND_TRIP_MS)).toBe(256_000);
  });

  test('does not shrink after a slow request', () => {
    expect(getNextUploadBytes(createUploadSamples([50, 1], 900_000), ROUND_TRIP_MS)).toBe(900_000);
  });

  test('keeps the test within MAX_SPEED_TEST_BYTES for any request durations', () => {
    fc.assert(
      fc.property(fc.infiniteStream(fc.nat(200)), fc.nat(1000), (durations, roundTripMs) => {
        let samples = [ORIGIN_SAMPLE];
        let bytes;
        while ((bytes = getNextUploadBytes(samples, roundTripMs)) !== null) {
          samples = appendRequest(samples, { timeMs: durations.next().value, bytes });
        }
        expect(DOWNLOAD_REQUEST_BYTES + getLastSample(samples).bytes).toBeLessThanOrEqual(
          MAX_SPEED_TEST_BYTES,
        );
      }),
    );
  });
});
