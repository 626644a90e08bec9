import type { Instant } from '@/domain/session';
import type { NotificationContent } from '@/modules/hotspot-service/types';
import type { Services } from '@/services/create-services';
import type { Stores } from '@/store/create-stores';

/** What every controller receives. */
export type Context = {
  services: Services;
  stores: Stores;
  getNow(): Instant;
  /** Adds a redacted entry to the diagnostics log. */
  logError(source: string, error: unknown): void;
  /**
   * Posts beside the queue: a notice waits on Android's broadcast queue, which would delay polls and stops.
   * Resolves to whether it was posted.
   */
  postNotice(notice: NotificationContent): Promise<boolean>;
  /** Queues `handler` as a later event. A handler never awaits this: the queue is serial. */
  dispatchEvent<Result>(
    eventName: string,
    handler: () => Result | Promise<Result>,
  ): Promise<Result | undefined>;
};

/** A monotonic time at which a controller has work to do. The runtime sets one timer, for the earliest. */
export type Wakeup = { elapsedMs: number; keepsCpuAwake: boolean };

/** The wakeups for timeouts, which must fire on time with the screen off. */
export function toTimeouts(elapsedTimes: (number | null | undefined)[]): Wakeup[] {
  return elapsedTimes.flatMap((elapsedMs) =>
    typeof elapsedMs === 'number' ? [{ elapsedMs, keepsCpuAwake: true }] : [],
  );
}
