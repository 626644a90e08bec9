import {
  SPEED_TEST_TIMEOUT_MS,
  type SpeedMeasurement,
  type SpeedTestOutcome,
  type SpeedTestProgress,
} from '@/domain/speed-test';
import type { SpeedTestService } from '@/services/speed-test-service';

import type { Platform } from './platform';
import type { ScheduledTask } from './virtual-clock';

const FAILURE_DELAY_MS = 1000;
const RAMP_FRACTIONS = [0.3, 0.55, 0.75, 0.9, 0.97, 1.02, 0.99, 1];

function createProgressEvents({
  downloadMbps,
  uploadMbps,
  latencyMs,
}: SpeedMeasurement): SpeedTestProgress[] {
  return [
    ...RAMP_FRACTIONS.map((fraction) => ({ phase: 'download' as const, value: downloadMbps * fraction })),
    ...RAMP_FRACTIONS.map((fraction) => ({ phase: 'upload' as const, value: uploadMbps * fraction })),
    { phase: 'latency', value: null },
    { phase: 'latency', value: latencyMs },
  ];
}

/** Plays back `speedTestOutcome`. A `timeout` outcome hangs until the 30 s are over. */
export function createFakeSpeedTestService({ store, clock, counters }: Platform): SpeedTestService {
  let cancel = (): void => undefined;

  function start(
    _baseUrl: string,
    onProgress: (progress: SpeedTestProgress) => void,
  ): Promise<SpeedTestOutcome> {
    return new Promise((resolve) => {
      const { speedTestOutcome: outcome, upstream } = store.getState();
      const tasks: ScheduledTask[] = [];
      cancel = () => {
        tasks.forEach((task) => task.cancel());
        resolve({ failure: { reason: 'cancelled' } });
      };
      if ('reason' in outcome) {
        const delayMs = outcome.reason === 'timeout' ? SPEED_TEST_TIMEOUT_MS : FAILURE_DELAY_MS;
        tasks.push(clock.scheduleTask(delayMs, () => resolve({ failure: outcome })));
        return;
      }
      const events = createProgressEvents(outcome);
      const stepMs = Math.floor(outcome.durationMs / (events.length + 1));
      tasks.push(
        ...events.map((event, index) => clock.scheduleTask(stepMs * (index + 1), () => onProgress(event))),
        clock.scheduleTask(outcome.durationMs, () => {
          if (upstream === 'cellular') counters.addBytes(outcome.transferredBytes);
          resolve({ measurement: outcome });
        }),
      );
    });
  }

  return { start, cancel: () => cancel() };
}
