export type EventQueue = {
  /** Runs `task` after every earlier task has settled. */
  enqueue<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Resolves when no task is left, including tasks that were added in the meantime. */
  waitUntilDrained(): Promise<void>;
};

export function createEventQueue(): EventQueue {
  let tail: Promise<unknown> = Promise.resolve();

  function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = tail.then(task);
    // The caller of `enqueue` receives the rejection; later tasks must still run.
    tail = Promise.allSettled([result]);
    return result;
  }

  async function waitUntilDrained(): Promise<void> {
    let awaitedTail;
    do {
      awaitedTail = tail;
      await awaitedTail;
    } while (awaitedTail !== tail);
  }

  return { enqueue, waitUntilDrained };
}
