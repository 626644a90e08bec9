import { selectStartBlocker } from '@/controllers/selectors';
import type { StartBlocker } from '@/domain/start-blocker';
import { MS_PER_MINUTE } from '@/domain/units';
import { useNow } from '@/hooks/use-now';
import { useStores } from '@/hooks/use-stores';

import { selectHomeState } from './home-selectors';

/** Null unless the toggle's next action is a start: a stop is never blocked. */
export function useStartBlocker(): StartBlocker | null {
  const { time } = useNow(MS_PER_MINUTE);

  return useStores((stores) => {
    const state = selectHomeState(stores);
    return state === 'off' || state === 'startFailed' ? selectStartBlocker(stores, time) : null;
  });
}
