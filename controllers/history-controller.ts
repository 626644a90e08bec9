import { getBillingCycle } from '@/domain/billing-cycle';
import { toLocalDate } from '@/domain/local-date';
import type { EndReason, Session } from '@/domain/session';
import { addSessionSummary, addSessionToDays } from '@/domain/usage-history';
import { reportProblem } from '@/store/create-stores';

import type { Context } from './context';
import { postRoutineNotice } from './post-routine-notice';
import { selectIsRecordDamaged } from './selectors';
import type { SessionWriter } from './session-writer';
import { createEndNotice, getOpenSessionNotificationIds } from './text/notifications';

export type HistoryKind = 'speedResults' | 'sessions' | 'dailyUsage' | 'unnamedDevices';

export type HistoryController = {
  /** Notifies and archives an ended session. Each step is idempotent, so a process kill only repeats it. */
  finalizeSession(): Promise<void>;
  /** While the plan limit is on, the current cycle's daily usage is kept. */
  clearHistory(kinds: HistoryKind[]): Promise<boolean>;
};

export function createHistoryController(context: Context, sessionWriter: SessionWriter): HistoryController {
  const { services, stores } = context;
  let notifiedSessionId: string | null = null;

  async function archiveSession(session: Session, endReason: EndReason): Promise<void> {
    stores.dailyUsage.stageChange((days) => addSessionToDays(days, session));
    stores.sessionHistory.stageChange((summaries) => addSessionSummary(summaries, session, endReason));
    const results = [await stores.dailyUsage.flushChanges(), await stores.sessionHistory.flushChanges()];
    if (results.every(Boolean)) sessionWriter.stageChange({ isArchived: true });
  }

  async function postEndNotice(session: Session, endReason: EndReason): Promise<boolean> {
    const { tethers, isForeground } = stores.system.getState();
    const activeTethers = tethers.filter((tether) => tether.active).map((tether) => tether.kind);
    const notice = createEndNotice(session, endReason, activeTethers);
    const isShownOnHome =
      endReason === 'user' || (endReason === 'error' && isForeground && session.trigger === 'app');
    if (isShownOnHome) return true;
    return endReason === 'error' ? context.postNotice(notice) : postRoutineNotice(context, notice);
  }

  async function notifyEnd(session: Session, endReason: EndReason): Promise<void> {
    notifiedSessionId = session.id;
    await Promise.all(
      getOpenSessionNotificationIds(session).map((id) => services.notifications.dismissAlert(id)),
    );
    void postEndNotice(session, endReason).then((isPosted) =>
      context.dispatchEvent('endNotified', async () => {
        if (isPosted && stores.session.getValue()?.id === session.id)
          await sessionWriter.saveChange({ isEndNotified: true });
      }),
    );
  }

  async function finalizeSession(): Promise<void> {
    const session = stores.session.getValue();
    if (!session?.endReason) return;
    if (!session.isArchived) await archiveSession(session, session.endReason);
    if (!session.isEndNotified && notifiedSessionId !== session.id)
      await notifyEnd(session, session.endReason);
    await stores.session.flushChanges();
  }

  async function clearSessions(): Promise<boolean> {
    // Home shows the latest session from its own record.
    stores.session.stageChange((session) => (session?.isArchived ? null : session));
    const results = [await stores.sessionHistory.updateValue(() => []), await stores.session.flushChanges()];
    return results.every(Boolean);
  }

  async function clearDailyUsage(): Promise<boolean> {
    // Without the limits, the cycle that must be kept is unknown.
    if (selectIsRecordDamaged(stores, 'limits')) {
      reportProblem(stores, 'readFailed');
      return false;
    }
    const limits = stores.limits.getValue();
    const cycleStartDate = toLocalDate(getBillingCycle(limits.planCycle, services.clock.getTime()).start);
    return stores.dailyUsage.updateValue((days) =>
      days.filter(({ date }) => limits.planEnabled && date >= cycleStartDate),
    );
  }

  function clearUnnamedDevices(): Promise<boolean> {
    const { blockedMacs } = stores.clients.getState();
    return stores.devices.updateValue((devices) =>
      devices.filter(
        ({ customName, connected, mac }) => customName !== null || connected || blockedMacs.includes(mac),
      ),
    );
  }

  async function clearHistory(kinds: HistoryKind[]): Promise<boolean> {
    const clearByKind: Record<HistoryKind, () => Promise<boolean>> = {
      speedResults: () => stores.speedResults.updateValue(() => []),
      sessions: clearSessions,
      dailyUsage: clearDailyUsage,
      unnamedDevices: clearUnnamedDevices,
    };
    const results = await Promise.all(kinds.map((kind) => clearByKind[kind]()));
    return results.every(Boolean);
  }

  return { finalizeSession, clearHistory };
}
