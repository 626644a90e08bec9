import { SPEED_TEST_TIMEOUT_MS, type SpeedTestOutcome, type SpeedTestProgress } from '@/domain/speed-test';

import { createHttpClient } from './speed-test/http-client';
import { measureSpeed } from './speed-test/measure-speed';
import { toFailure } from './speed-test/speed-test-error';

export type SpeedTestService = {
  /** Runs download, upload and latency. A failure resolves as an outcome. Cancels a running test first. */
  start(baseUrl: string, onProgress: (progress: SpeedTestProgress) => void): Promise<SpeedTestOutcome>;
  cancel(): void;
};

type AbortReason = 'cancelled' | 'timeout' | 'stalled';

/** Long enough for an idle cellular radio to wake, resolve the host and complete a TLS handshake. */
const STALL_TIMEOUT_MS = 10_000;

export function createSpeedTestService(): SpeedTestService {
  let cancelRunningTest: (() => void) | null = null;

  const start: SpeedTestService['start'] = async (baseUrl, onProgress) => {
    const controller = new AbortController();
    // React Native's AbortController does not keep a reason.
    let abortReason: AbortReason | null = null;
    let stallTimer: ReturnType<typeof setTimeout> | undefined;

    function abortTest(reason: AbortReason): void {
      abortReason ??= reason;
      controller.abort();
    }

    function restartStallTimer(): void {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(() => abortTest('stalled'), STALL_TIMEOUT_MS);
    }

    cancelRunningTest?.();
    cancelRunningTest = () => abortTest('cancelled');
    const timeoutTimer = setTimeout(() => abortTest('timeout'), SPEED_TEST_TIMEOUT_MS);
    restartStallTimer();

    try {
      const client = createHttpClient({ baseUrl, signal: controller.signal, onActivity: restartStallTimer });
      const measurement = await measureSpeed(client, onProgress);
      return abortReason ? { failure: { reason: abortReason } } : { measurement };
    } catch (error) {
      const failure = abortReason ? { reason: abortReason } : toFailure(error);
      if (!failure) throw error;
      return { failure };
    } finally {
      clearTimeout(timeoutTimer);
      clearTimeout(stallTimer);
    }
  };

  return { start, cancel: () => cancelRunningTest?.() };
}
