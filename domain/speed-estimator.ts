/** Cumulative payload at a time since the transfer began. A series starts at `ORIGIN_SAMPLE`. */
export type TransferSample = { timeMs: number; bytes: number };

export type RateEstimate = {
  mbps: number;
  /** More data would not change the estimate, or the time budget is spent. */
  isComplete: boolean;
  isApproximate: boolean;
};

export const ORIGIN_SAMPLE: TransferSample = { timeMs: 0, bytes: 0 };

const BYTES_PER_MS_PER_MBPS = 125;
/** TCP slow start delivers up to 3 bandwidth-delay products before it reaches the link rate. */
const SLOW_START_ROUND_TRIPS = 3;
const MIN_WARM_UP_MS = 30;
const MIN_WINDOW_MS = 420;
const MAX_WINDOW_MS = 3_000;
const MAX_TRANSFER_MS = 7_000;
const PART_COUNT = 3;
const TOLERANCE = 0.05;
/** The parts of a short window can agree by chance, so stopping on one takes closer agreement. */
const EARLY_STOP_TOLERANCE_PER_SECOND = 0.03;
/** With more than this in flight, a 4 MB socket buffer can limit the connection before the link does. */
const MAX_IN_FLIGHT_BYTES = 2_500_000;

/** Returns NaN for an empty array. */
export function getMedian(values: number[]): number {
  const sorted = [...values].sort((first, second) => first - second);
  const middle = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middle)] ?? NaN) + (sorted[Math.ceil(middle)] ?? NaN)) / 2;
}

export function getLastSample(samples: TransferSample[]): TransferSample {
  return samples[samples.length - 1] ?? ORIGIN_SAMPLE;
}

/** Extends a series by the duration and size of one completed request. */
export function appendRequest(samples: TransferSample[], request: TransferSample): TransferSample[] {
  const { timeMs, bytes } = getLastSample(samples);
  return [...samples, { timeMs: timeMs + request.timeMs, bytes: bytes + request.bytes }];
}

/** In bytes per ms. An interval counts as at least 1 ms, since events can arrive in one batch. */
export function getRate(start: TransferSample, end: TransferSample): number {
  return (end.bytes - start.bytes) / Math.max(end.timeMs - start.timeMs, 1);
}

/**
 * The Theil-Sen slope, in bytes per ms. After packet loss the byte count pauses and then jumps, which
 * a slope between two samples would read as a rate.
 */
function getMedianRate(samples: TransferSample[]): number {
  return getMedian(
    samples.flatMap((start, index) => samples.slice(index + 1).map((end) => getRate(start, end))),
  );
}

/**
 * The cut depends on the byte count, not on where the rate peaks: a window that starts at a peak reads
 * a varying link too high.
 */
function dropSlowStart(samples: TransferSample[], roundTripMs: number): TransferSample[] {
  const lastSample = getLastSample(samples);
  const startIndex = samples.findIndex(
    (sample) =>
      sample.timeMs >= MIN_WARM_UP_MS &&
      sample.bytes >= SLOW_START_ROUND_TRIPS * roundTripMs * getRate(sample, lastSample),
  );
  return startIndex < 0 ? [] : samples.slice(startIndex);
}

/**
 * Removes requests that ran at under half the median rate. When the last packets of a request are lost,
 * the link is idle until the retransmission timeout, which a continuous transfer would not wait for.
 */
function dropDelayedRequests(window: TransferSample[]): TransferSample[] {
  const requests = window.flatMap((end, index) => {
    const start = window[index - 1];
    return start ? { timeMs: end.timeMs - start.timeMs, bytes: end.bytes - start.bytes } : [];
  });
  const getRequestRate = (request: TransferSample) => getRate(ORIGIN_SAMPLE, request);
  const minRate = getMedian(requests.map(getRequestRate)) / 2;
  return requests
    .filter((request) => getRequestRate(request) >= minRate)
    .reduce(appendRequest, [ORIGIN_SAMPLE]);
}

function getDurationMs(samples: TransferSample[]): number {
  return getLastSample(samples).timeMs - (samples[0] ?? ORIGIN_SAMPLE).timeMs;
}

/** The largest relative difference between `rate` and a part of the window; Infinity for a short window. */
function getDeviation(window: TransferSample[], rate: number): number {
  const intervalCount = window.length - 1;
  if (intervalCount < PART_COUNT || getDurationMs(window) < MIN_WINDOW_MS) return Infinity;

  const getBoundary = (partIndex: number) => Math.round((partIndex * intervalCount) / PART_COUNT);
  const partRates = Array.from({ length: PART_COUNT }, (_, partIndex) =>
    getMedianRate(window.slice(getBoundary(partIndex), getBoundary(partIndex + 1) + 1)),
  );
  return Math.max(...partRates.map((partRate) => Math.abs(partRate / rate - 1)));
}

function estimateRate(
  samples: TransferSample[],
  window: TransferSample[],
  roundTripMs: number,
): RateEstimate {
  const windowMs = getDurationMs(window);
  const rate = window.length > 1 ? getMedianRate(window) : getRate(ORIGIN_SAMPLE, getLastSample(samples));
  const deviation = getDeviation(window, rate);
  const isConverged = deviation <= TOLERANCE;
  const canStopEarly = isConverged && deviation <= (EARLY_STOP_TOLERANCE_PER_SECOND * windowMs) / 1000;
  return {
    mbps: rate / BYTES_PER_MS_PER_MBPS,
    isComplete: canStopEarly || windowMs >= MAX_WINDOW_MS || getDurationMs(samples) >= MAX_TRANSFER_MS,
    isApproximate: !isConverged || rate * roundTripMs > MAX_IN_FLIGHT_BYTES,
  };
}

/** `samples` holds the progress events of one request. */
export function estimateDownloadRate(samples: TransferSample[], roundTripMs: number): RateEstimate {
  return estimateRate(samples, dropSlowStart(samples, roundTripMs), roundTripMs);
}

/** `samples` holds one entry per request, added with `appendRequest`. */
export function estimateUploadRate(samples: TransferSample[], roundTripMs: number): RateEstimate {
  return estimateRate(samples, dropDelayedRequests(dropSlowStart(samples, roundTripMs)), roundTripMs);
}
