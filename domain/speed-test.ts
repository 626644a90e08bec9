/** Upper bound on the payload of one test, both directions together. */
export const MAX_SPEED_TEST_BYTES = 60_000_000;
export const SPEED_TEST_TIMEOUT_MS = 30_000;

export type SpeedTestPhase = 'download' | 'upload' | 'latency';

export type SpeedTestProgress = {
  phase: SpeedTestPhase;
  /**
   * Live Mbps, or ms in the `latency` phase. The first event of a phase carries `null`; the last one
   * carries the phase's final value.
   */
  value: number | null;
};

export type SpeedMeasurement = {
  downloadMbps: number;
  uploadMbps: number;
  /** An integer. */
  latencyMs: number;
  durationMs: number;
  /** Payload in both directions, without protocol headers. */
  transferredBytes: number;
  /** True when the download or the upload reached its time or byte budget before it converged. */
  isApproximate: boolean;
};

export type SpeedTestFailure =
  | { reason: 'cancelled' | 'timeout' | 'stalled' | 'unreachable' | 'unexpectedResponse' }
  | { reason: 'httpError'; status: number };

export type SpeedTestOutcome = { measurement: SpeedMeasurement } | { failure: SpeedTestFailure };
