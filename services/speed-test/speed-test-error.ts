import { isAxiosError } from 'axios';

import type { SpeedTestFailure } from '@/domain/speed-test';

/** Carries a failure from the request that detects it to `SpeedTestService.start`. */
export class SpeedTestError extends Error {
  constructor(readonly failure: SpeedTestFailure) {
    super(`Speed test failed: ${JSON.stringify(failure)}`);
  }
}

/** Returns null for an error that is a programming fault and not a failed request. */
export function toFailure(error: unknown): SpeedTestFailure | null {
  if (error instanceof SpeedTestError) return error.failure;
  return isAxiosError(error) ? { reason: 'unreachable' } : null;
}
