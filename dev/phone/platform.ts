import type { StoreApi } from 'zustand/vanilla';

import type { ProcessHost } from './app-process';
import type { MobileCounters } from './mobile-counters';
import type { PhoneState } from './phone-state';
import type { VirtualClock } from './virtual-clock';

/** The parts of the simulated phone that its fake services share. */
export type Platform = {
  store: StoreApi<PhoneState>;
  clock: VirtualClock;
  host: ProcessHost;
  counters: MobileCounters;
};

export function waitForVirtualTime(clock: VirtualClock, delayMs: number): Promise<void> {
  return new Promise((resolve) => clock.scheduleTask(delayMs, resolve));
}

export function openPage({ store }: Platform, page: string): void {
  store.setState(({ openedPages }) => ({ openedPages: [...openedPages, page] }));
}
