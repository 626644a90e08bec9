import type { SpeedTestOutcome, SpeedTestProgress } from '@/domain/speed-test';

export type SpeedTestService = {
  /** Runs download, upload and latency. A failure resolves as an outcome. Cancels a running test first. */
  start(baseUrl: string, onProgress: (progress: SpeedTestProgress) => void): Promise<SpeedTestOutcome>;
  cancel(): void;
};

export function createSpeedTestService(): SpeedTestService {
  return { start: async () => ({ failure: { reason: 'unreachable' } }), cancel() {} };
}
