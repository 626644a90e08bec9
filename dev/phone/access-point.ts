import type { RequestResult } from '@/modules/hotspot-service/types';

import { getCapabilities } from './phone-state';
import type { Platform } from './platform';
import type { ScheduledTask } from './virtual-clock';

/** The part of `stopDelayMs` during which traffic still flows. */
export const UNTETHER_FRACTION = 0.5;

/** Android's tethering service, for Wi-Fi. It outlives the app's process. */
export type AccessPoint = {
  /** Null when the system never answers. */
  requestStart(): { result: RequestResult } | null;
  requestStop(): RequestResult;
  /** A change from the system settings, a late confirmation or the system's idle shutdown. */
  setOn(isOn: boolean): void;
};

export function createAccessPoint({ store, clock, host }: Platform): AccessPoint {
  let transition: ScheduledTask | null = null;

  function setOn(isOn: boolean): void {
    transition?.cancel();
    store.setState({ wifiState: isOn ? 'on' : 'off' });
  }

  function scheduleTransition(delayMs: number, finish: () => void): void {
    transition?.cancel();
    transition = clock.scheduleTask(delayMs, finish);
  }

  function requestStart(): { result: RequestResult } | null {
    const state = store.getState();
    const { canToggleHotspot, controlMode } = getCapabilities(state);
    if (!canToggleHotspot) return { result: 'permissionDenied' };
    if (state.isCarrierRefusing && controlMode === 'standard') {
      store.setState({ hasRememberedCarrierRefusal: true });
      return { result: 'carrierRefused' };
    }
    const { startBehavior } = state;
    if (startBehavior === 'stall') return null;
    if (state.wifiState === 'on') return { result: null };
    if (startBehavior !== 'confirm' && startBehavior !== 'noChannel') return { result: startBehavior };
    store.setState({ wifiState: 'changing' });
    scheduleTransition(state.startDelayMs, () => {
      // A missing channel fails only after the request was accepted.
      if (startBehavior === 'noChannel') host.emitEvent('stateChanged', { errorCode: startBehavior });
      setOn(startBehavior === 'confirm');
    });
    return { result: null };
  }

  function requestStop(): RequestResult {
    const state = store.getState();
    if (!getCapabilities(state).canToggleHotspot) return 'permissionDenied';
    // Android can also ignore a stop without any error.
    if (state.stopBehavior === 'stall') return null;
    if (state.stopBehavior !== 'confirm') return state.stopBehavior;
    if (state.wifiState === 'off') return null;
    // The interface is untethered first, and the access point shuts down after it.
    scheduleTransition(state.stopDelayMs * UNTETHER_FRACTION, () => {
      store.setState({ wifiState: 'changing' });
      scheduleTransition(state.stopDelayMs * (1 - UNTETHER_FRACTION), () => setOn(false));
    });
    return null;
  }

  return { requestStart, requestStop, setOn };
}
