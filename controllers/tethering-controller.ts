import { CONFIRMATION_TIMEOUT_MS } from '@/domain/session';
import type { TetherKind } from '@/domain/system';
import type { RequestResult } from '@/modules/hotspot-service/types';
import type { TetherRequest } from '@/store/tether-requests-store';

import { toTimeouts, type Context, type Wakeup } from './context';
import { selectCapabilities } from './selectors';

/** Bluetooth, USB and Ethernet tethering. A request stays pending until the system state matches it. */
export type TetheringController = {
  setTether(kind: TetherKind, on: boolean): void;
  syncRequests(): void;
  getWakeups(): Wakeup[];
};

export function createTetheringController({ services, stores, dispatchEvent }: Context): TetheringController {
  const { clock, hotspot } = services;

  function setRequest(kind: TetherKind, request: TetherRequest | null): void {
    stores.tetherRequests.setState({ [kind]: request });
  }

  async function sendRequest(kind: TetherKind, request: TetherRequest): Promise<void> {
    const failure = await hotspot.setTether(kind, request.on).catch((): RequestResult => 'internalError');
    if (failure === null) return;
    await dispatchEvent('tetherRefused', () => {
      if (stores.tetherRequests.getState()[kind] === request) setRequest(kind, { ...request, failure });
    });
  }

  function setTether(kind: TetherKind, on: boolean): void {
    const request = { on, deadlineElapsedMs: clock.getElapsedMs() + CONFIRMATION_TIMEOUT_MS, failure: null };
    if (!selectCapabilities(stores).canToggleHotspot)
      return setRequest(kind, { ...request, failure: 'permissionDenied' });
    setRequest(kind, request);
    void sendRequest(kind, request);
  }

  function syncRequests(): void {
    for (const { kind, active } of stores.system.getState().tethers) {
      const request = stores.tetherRequests.getState()[kind];
      if (request === null) continue;
      if (active === request.on) setRequest(kind, null);
      else if (request.failure === null && clock.getElapsedMs() >= request.deadlineElapsedMs) {
        setRequest(kind, { ...request, failure: 'timeout' });
      }
    }
  }

  function getWakeups(): Wakeup[] {
    const requests = Object.values(stores.tetherRequests.getState());
    return toTimeouts(
      requests.map((request) => (request?.failure === null ? request.deadlineElapsedMs : null)),
    );
  }

  return { setTether, syncRequests, getWakeups };
}
