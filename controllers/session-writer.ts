import { isSessionOpen, type Session } from '@/domain/session';

import type { Context } from './context';

const MIN_USAGE_WRITE_INTERVAL_MS = 10_000;

type SessionChange = Partial<Session> | ((session: Session) => Session);

/** Writes the session on every state change, and its usage at most every 10 s. */
export type SessionWriter = {
  replaceSession(session: Session): Promise<void>;
  saveChange(change: SessionChange): Promise<void>;
  /** Changes the session in memory; the change is written with the next `saveChange` or `saveUsageIfDue`. */
  stageChange(change: SessionChange): void;
  saveUsageIfDue(): Promise<void>;
};

export function createSessionWriter({ services, stores }: Context): SessionWriter {
  let writeElapsedMs = -Infinity;

  function stageChange(change: SessionChange): void {
    stores.session.stageChange((session) => {
      if (session === null) return null;
      return typeof change === 'function' ? change(session) : { ...session, ...change };
    });
  }

  async function writeSession(): Promise<void> {
    writeElapsedMs = services.clock.getElapsedMs();
    await stores.session.flushChanges();
  }

  return {
    stageChange,
    replaceSession(session) {
      // When an unreadable record is read at last, its open session continues instead of the one adopted meanwhile.
      stores.session.stageChange((stored) => {
        const isSameRun = isSessionOpen(stored) && stored.bootCount === session.bootCount;
        return isSameRun && session.trigger === 'external' ? stored : session;
      });
      return writeSession();
    },
    saveChange(change) {
      stageChange(change);
      return writeSession();
    },
    async saveUsageIfDue() {
      const isDue = services.clock.getElapsedMs() - writeElapsedMs >= MIN_USAGE_WRITE_INTERVAL_MS;
      if (isDue && isSessionOpen(stores.session.getValue())) await writeSession();
    },
  };
}
