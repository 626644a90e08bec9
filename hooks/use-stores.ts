import { useSyncExternalStore } from 'react';

import { selectCapabilities } from '@/controllers/selectors';
import type { Capabilities } from '@/domain/system';
import type { RecordName, RecordStores, RecordValue, Stores } from '@/store/create-stores';

import { useRuntime } from './use-runtime';

/**
 * Renders again only when the selected value changes. `selector` returns a primitive or a value that a store holds;
 * wrap it in zustand's `useShallow` to return a new object or array.
 */
export function useStores<Selected>(selector: (stores: Stores) => Selected): Selected {
  const { stores } = useRuntime();

  function subscribeToStores(listener: () => void): () => void {
    const unsubscribers = Object.values(stores).map((store) => store.subscribe(listener));
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return useSyncExternalStore(subscribeToStores, () => selector(stores));
}

/** A whole record. The session changes on every poll, so select its fields with `useStores` instead. */
export function useRecord<Name extends RecordName>(name: Name): RecordValue<Name> {
  return useStores((stores: RecordStores) => stores[name].getValue());
}

export function useCapabilities(): Capabilities {
  return useStores(selectCapabilities);
}
