import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Client } from '@/domain/system';

/** `unknown`: there is no current reading. `unavailable`: the latest reading failed. Neither means zero clients. */
export type ClientListStatus = 'hotspotOff' | 'unknown' | 'available' | 'unavailable';

export type ClientsState = {
  status: ClientListStatus;
  /** Empty unless `status` is `available`. */
  clients: Client[];
  /** Lower case. */
  blockedMacs: string[];
};

export function createClientsStore(): StoreApi<ClientsState> {
  return createStore<ClientsState>(() => ({ status: 'unknown', clients: [], blockedMacs: [] }));
}
