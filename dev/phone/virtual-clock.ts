export type ScheduledTask = { cancel(): void };

export type VirtualClock = {
  getTime(): Date;
  getElapsedMs(): number;
  getBootCount(): number;
  /** Changes the wall clock only. */
  setTime(time: Date): void;
  /** Starts a new boot: monotonic time restarts and every scheduled task is dropped. */
  beginBoot(downtimeMs: number): void;
  scheduleTask(delayMs: number, run: () => void): ScheduledTask;
  /** Runs the tasks that come due, in order, and lets the app finish reacting to each. */
  advanceTime(durationMs: number): Promise<void>;
};

const BOOT_DURATION_MS = 30_000;

// Captured before a test installs fake timers. Browsers have no setImmediate, and clamp setTimeout to 4 ms.
const { setImmediate } = globalThis;

/** Resolves after every pending promise callback has run. */
function waitForMacrotask(): Promise<void> {
  return new Promise((resolve) => {
    if (setImmediate) return void setImmediate(resolve);
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve();
    port2.postMessage(null);
  });
}

export function createVirtualClock(startTime: Date): VirtualClock {
  let elapsedMs = BOOT_DURATION_MS;
  let bootTimeMs = startTime.getTime() - elapsedMs;
  let bootCount = 1;
  const tasks = new Set<{ dueMs: number; run: () => void }>();
  let latestAdvance = Promise.resolve();

  async function runUntil(endMs: number): Promise<void> {
    await waitForMacrotask();
    for (;;) {
      const [task] = [...tasks]
        .filter(({ dueMs }) => dueMs <= endMs)
        .sort((first, second) => first.dueMs - second.dueMs);
      if (!task) break;
      tasks.delete(task);
      elapsedMs = task.dueMs;
      task.run();
      await waitForMacrotask();
    }
    elapsedMs = endMs;
  }

  return {
    getTime: () => new Date(bootTimeMs + elapsedMs),
    getElapsedMs: () => elapsedMs,
    getBootCount: () => bootCount,
    setTime(time) {
      bootTimeMs = time.getTime() - elapsedMs;
    },
    beginBoot(downtimeMs) {
      bootTimeMs += elapsedMs + downtimeMs - BOOT_DURATION_MS;
      elapsedMs = BOOT_DURATION_MS;
      bootCount += 1;
      tasks.clear();
    },
    scheduleTask(delayMs, run) {
      const task = { dueMs: elapsedMs + Math.max(0, delayMs), run };
      tasks.add(task);
      return { cancel: () => tasks.delete(task) };
    },
    advanceTime(durationMs) {
      latestAdvance = latestAdvance.then(() => runUntil(elapsedMs + durationMs));
      return latestAdvance;
    },
  };
}
