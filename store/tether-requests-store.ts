import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SystemErrorCode, TetherKind } from '@/domain/system';

export type TetherFailure = SystemErrorCode | 'timeout';

/** A request that the system has not confirmed. It is pending until `failure` is set. */
export type TetherRequest = { on: boolean; deadlineElapsedMs: number; failure: TetherFailure | null };

export type TetherRequestsState = Record<TetherKind, TetherRequest | null>;

export function createTetherRequestsStore(): StoreApi<TetherRequestsState> {
  return createStore<TetherRequestsState>(() => ({ bluetooth: null, usb: null, ethernet: null }));
}
