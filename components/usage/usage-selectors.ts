import { selectOpenSession } from '@/controllers/selectors';
import type { Session } from '@/domain/session';
import type { Stores } from '@/store/create-stores';

/** The open session, once the system has confirmed it. */
export function selectConfirmedSession(stores: Stores): Session | null {
  const session = selectOpenSession(stores);
  const isReconciled = stores.system.getState().startupPhase === 'ready';
  return isReconciled && session?.startedElapsedMs !== null ? session : null;
}

export function selectHistoryStatus(stores: Stores): 'unreadable' | 'empty' | 'available' {
  const records = [stores.dailyUsage.getState(), stores.sessionHistory.getState()];
  if (records.some(({ loadStatus }) => loadStatus === 'unreadable')) return 'unreadable';
  const hasHistory = records.some(({ value }) => value.length > 0);
  return hasHistory || selectConfirmedSession(stores) ? 'available' : 'empty';
}
