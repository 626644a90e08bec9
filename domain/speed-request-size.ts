import { getLastSample, getRate, type TransferSample } from '@/domain/speed-estimator';
import { MAX_SPEED_TEST_BYTES } from '@/domain/speed-test';

export const DOWNLOAD_REQUEST_BYTES = 32_000_000;

const UPLOAD_BUDGET_BYTES = MAX_SPEED_TEST_BYTES - DOWNLOAD_REQUEST_BYTES;
const MIN_UPLOAD_REQUEST_BYTES = 32_000;
const MAX_UPLOAD_REQUEST_BYTES = 6_000_000;
const MAX_GROWTH_FACTOR = 8;
const MIN_REQUEST_MS = 150;
/** The round trip is subtracted from each request, so its jitter must be a small part of the request. */
const MIN_REQUEST_ROUND_TRIPS = 2.5;

/**
 * Returns the size of the next upload request, or null when the budget is spent. `samples` has one
 * entry per completed request after the origin. The size shrinks only to fit the budget: otherwise a request
 * that packet loss delayed would be followed by requests too small to fill the link.
 */
export function getNextUploadBytes(samples: TransferSample[], roundTripMs: number): number | null {
  const lastSample = getLastSample(samples);
  const previousSample = samples[samples.length - 2];
  if (!previousSample) return MIN_UPLOAD_REQUEST_BYTES;

  const lastBytes = lastSample.bytes - previousSample.bytes;
  const targetMs = Math.max(MIN_REQUEST_MS, MIN_REQUEST_ROUND_TRIPS * roundTripMs);
  const targetBytes = Math.round(getRate(previousSample, lastSample) * targetMs);
  const nextBytes = Math.min(
    Math.max(targetBytes, lastBytes),
    lastBytes * MAX_GROWTH_FACTOR,
    MAX_UPLOAD_REQUEST_BYTES,
  );
  const remainingBytes = UPLOAD_BUDGET_BYTES - lastSample.bytes;
  return remainingBytes >= lastBytes / 2 ? Math.min(nextBytes, remainingBytes) : null;
}
