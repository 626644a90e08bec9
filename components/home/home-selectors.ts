import { selectOpenSession } from '@/controllers/selectors';
import type { SessionState } from '@/domain/session';
import type { Stores } from '@/store/create-stores';

/** The session's state, with `error` split by the action that failed. */
export type HomeState = Exclude<SessionState, 'error'> | 'checking' | 'startFailed' | 'stopFailed';

export function selectHomeState(stores: Stores): HomeState {
  if (stores.system.getState().startupPhase !== 'ready') return 'checking';
  const state = stores.session.getValue()?.state ?? 'off';
  if (state !== 'error') return state;
  return selectOpenSession(stores) ? 'stopFailed' : 'startFailed';
}
