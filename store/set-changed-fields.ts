import type { StoreApi } from 'zustand/vanilla';

import { isEqualJson } from '@/utils/is-equal-json';

/** Keeps the identity of fields whose content is unchanged, so that their subscribers do not render again. */
export function setChangedFields<State extends object>(store: StoreApi<State>, fields: Partial<State>): void {
  const state = store.getState();
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => !isEqualJson(value, state[name as keyof State]),
  );
  if (changedEntries.length > 0) store.setState(Object.fromEntries(changedEntries) as Partial<State>);
}
