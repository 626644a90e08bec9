import { getBillingCycle } from '@/domain/billing-cycle';
import { toLocalDate } from '@/domain/local-date';
import type { EndReason, Session } from '@/domain/session';
import { addSessionSummary, addSessionToDays } from '@/domain/usage-history';

import type { Context } from './context';
import { postRoutineNotice } from './post-routine-notice';
import type { SessionWriter } from './session-writer';
import { createEndNotice, getStillOnAlertId } from './text/notifications';

export type HistoryKind = 'speedResults' | 'sessions' | 'dailyUsage' | 'unnamedDevices';

export type HistoryController = {
  /** Notifies and archives an ended session. Each step is idempotent, so a process kill only repeats it. */
  finalizeSession(): Promise<void>;
  /** While the plan limit is on, the current cycle's daily usage is kept. */
  clearHistory(kinds: HistoryKind[]): Promise<boolean>;
};

export function createHistoryController(context: Context, sessionWriter: SessionWriter): HistoryController {
  const { services, stores } = context;

  async function archiveSession(session: Session, endReason: EndReason): Promise<void> {
    stores.dailyUsage.stage((days) => addSessionToDays(days, session));
    stores.sessionHistory.stage((summaries) => addSessionSummary(summaries, session, endReason));
    const results = [await stores.dailyUsage.flush(), await stores.sessionHistory.flush()];
    if (results.every(Boolean)) sessionWriter.stage({ isArchived: true });
  }

  async function notifyEnd(session: Session, endReason: EndReason): Promise<void> {
    const { tethers, isForeground } = stores.system.getState();
    const activeTethers = tethers.filter((tether) => tether.active).map((tether) => tether.kind);
    const notice = createEndNotice(session, endReason, activeTethers);
    await services.notifications.dismissAlert(getStillOnAlertId(session));
    if (endReason === 'error') {
      if (!isForeground || session.trigger !== 'app') await services.notifications.postNotice(notice);
    } else if (endReason !== 'user') {
      await postRoutineNotice(context, notice);
    }
    sessionWriter.stage({ isEndNotified: true });
  }

  async function finalizeSession(): Promise<void> {
    const session = stores.session.getValue();
    if (!session?.endReason) return;
    if (!session.isArchived) await archiveSession(session, session.endReason);
    if (!session.isEndNotified) await notifyEnd(session, session.endReason);
    await stores.session.flush();
  }

  function clearDailyUsage(): Promise<boolean> {
    const limits = stores.limits.getValue();
    const cycleStartDate = toLocalDate(getBillingCycle(limits.planCycle, services.clock.getTime()).start);
    return stores.dailyUsage.update((days) =>
      days.filter(({ date }) => limits.planEnabled && date >= cycleStartDate),
    );
  }

  function clearUnnamedDevices(): Promise<boolean> {
    const { blockedMacs } = stores.clients.getState();
    return stores.devices.update((devices) =>
      devices.filter(
        ({ customName, connected, mac }) => customName !== null || connected || blockedMacs.includes(mac),
      ),
    );
  }

  async function clearHistory(kinds: HistoryKind[]): Promise<boolean> {
    const clearers: Record<HistoryKind, () => Promise<boolean>> = {
      speedResults: () => stores.speedResults.update(() => []),
      sessions: () => stores.sessionHistory.update(() => []),
      dailyUsage: clearDailyUsage,
      unnamedDevices: clearUnnamedDevices,
    };
    const results = await Promise.all(kinds.map((kind) => clearers[kind]()));
    return results.every(Boolean);
  }

  return { finalizeSession, clearHistory };
}
