import type { Watch } from '@/domain/app-status';
import { MS_PER_MINUTE } from '@/domain/units';

import { toTimeouts, type Context, type Wakeup } from './context';

const WATCH_DURATION_MS = 2 * MS_PER_MINUTE;

/** Android does not wake the app when the hotspot changes, so a watch keeps it running while a change is expected. */
export type WatchController = {
  beginWatch(reason: Watch['reason']): Promise<void>;
  endWatch(): void;
  expireWatch(): void;
  getWakeups(): Wakeup[];
};

export function createWatchController({ services, stores }: Context): WatchController {
  const { clock } = services;

  async function beginWatch(reason: Watch['reason']): Promise<void> {
    const watch = {
      reason,
      bootCount: clock.getBootCount(),
      endElapsedMs: clock.getElapsedMs() + WATCH_DURATION_MS,
    };
    await stores.status.updateValue((status) => ({ ...status, watch }));
  }

  function endWatch(): void {
    stores.status.stageChange((status) => (status.watch ? { ...status, watch: null } : status));
  }

  function expireWatch(): void {
    const { watch } = stores.status.getValue();
    if (watch && (watch.bootCount !== clock.getBootCount() || clock.getElapsedMs() >= watch.endElapsedMs))
      endWatch();
  }

  return {
    beginWatch,
    endWatch,
    expireWatch,
    getWakeups: () => toTimeouts([stores.status.getValue().watch?.endElapsedMs]),
  };
}
