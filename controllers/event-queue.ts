export type EventQueue = {
  /** Runs `task` after every earlier task has settled. */
  enqueueTask<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Makes `waitUntilDrained` wait for `work`, which runs beside the queue and must not reject. */
  trackWork(work: Promise<unknown>): void;
  /** Resolves when no task is left, including tasks that were added in the meantime. */
  waitUntilDrained(): Promise<void>;
};

export function createEventQueue(): EventQueue {
  let tail: Promise<unknown> = Promise.resolve();
  const pendingWork = new Set<Promise<unknown>>();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = tail.then(task);
    // The caller of `enqueueTask` receives the rejection; later tasks must still run.
    tail = Promise.allSettled([result]);
    trackWork(tail);
    return result;
  }

  function trackWork(work: Promise<unknown>): void {
    pendingWork.add(work);
    void work.then(() => pendingWork.delete(work));
  }

  async function waitUntilDrained(): Promise<void> {
    while (pendingWork.size > 0) await Promise.all(pendingWork);
  }

  return { enqueueTask, trackWork, waitUntilDrained };
}
