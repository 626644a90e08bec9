import type { StoreApi } from 'zustand/vanilla';

import { getConnectedClients, type PhoneState } from './phone-state';
import type { VirtualClock } from './virtual-clock';

const BYTES_PER_MS_PER_MBPS = 125;
const INITIAL_COUNTER_BYTES = 7_300_000_000;
const MAX_LAG_MS = 60_000;

export type MobileCounters = {
  /** What Android reports, `counterLagMs` late. */
  readCounters(): Record<string, number>;
  /** The bytes that have really crossed the mobile network since the simulation began. */
  getTotalBytes(): number;
  addBytes(bytes: number): void;
  /** Restarts the reported counter at `bytes`, as a modem restart does. */
  resetCounter(bytes: number): void;
};

/** Total bytes as a piecewise linear function of monotonic time. */
type Segment = { startMs: number; startBytes: number; bytesPerMs: number };

export function createMobileCounters(
  store: StoreApi<PhoneState>,
  clock: VirtualClock,
): MobileCounters & { resetAfterReboot(): void } {
  let segments: Segment[] = [{ startMs: clock.getElapsedMs(), startBytes: 0, bytesPerMs: getBytesPerMs() }];
  let counterOffset = INITIAL_COUNTER_BYTES;

  function getBytesPerMs(): number {
    const state = store.getState();
    const isFlowing = state.upstream === 'cellular' && getConnectedClients(state).length > 0;
    return isFlowing ? state.trafficMbps * BYTES_PER_MS_PER_MBPS : 0;
  }

  function getBytesAt(elapsedMs: number): number {
    const segment = segments.findLast(({ startMs }) => startMs <= elapsedMs);
    if (!segment) return segments[0]?.startBytes ?? 0;
    return Math.floor(segment.startBytes + (elapsedMs - segment.startMs) * segment.bytesPerMs);
  }

  function addBytes(bytes: number): void {
    const startMs = clock.getElapsedMs();
    const segment = { startMs, startBytes: getBytesAt(startMs) + bytes, bytesPerMs: getBytesPerMs() };
    const firstNeededIndex = segments.findLastIndex((earlier) => earlier.startMs <= startMs - MAX_LAG_MS);
    segments = [...segments.slice(Math.max(0, firstNeededIndex)), segment];
  }

  function getLaggedBytes(): number {
    return getBytesAt(clock.getElapsedMs() - store.getState().counterLagMs);
  }

  store.subscribe(() => {
    if (getBytesPerMs() !== segments.at(-1)?.bytesPerMs) addBytes(0);
  });

  return {
    readCounters(): Record<string, number> {
      const { areCountersUnavailable, upstream } = store.getState();
      if (areCountersUnavailable) return { rmnet_data0: -1 };
      return upstream === 'cellular' ? { rmnet_data0: counterOffset + getLaggedBytes() } : {};
    },
    getTotalBytes: () => getBytesAt(clock.getElapsedMs()),
    addBytes,
    resetCounter(bytes) {
      counterOffset = bytes - getLaggedBytes();
    },
    /** Follows a restart of the clock, with the hotspot off. */
    resetAfterReboot() {
      const startBytes = segments.at(-1)?.startBytes ?? 0;
      segments = [{ startMs: 0, startBytes, bytesPerMs: 0 }];
      counterOffset = 1000 - startBytes;
    },
  };
}
