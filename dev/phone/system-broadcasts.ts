import { isEqualJson } from '@/utils/is-equal-json';

import {
  getCapabilities,
  getConnectedClients,
  getPermissions,
  getSystemState,
  type PhoneState,
} from './phone-state';
import type { Platform } from './platform';

/** Sends the events that Android sends when the phone's state changes, and no others. */
export function broadcastStateChanges({ store, host }: Platform): void {
  store.subscribe((state, previous) => {
    function hasChanged(select: (phoneState: PhoneState) => unknown): boolean {
      return !isEqualJson(select(state), select(previous));
    }

    if (hasChanged(getSystemState)) host.emitEvent('stateChanged', { errorCode: null });
    if (
      hasChanged(({ shizukuStatus, hasRememberedCarrierRefusal }) => [
        shizukuStatus,
        hasRememberedCarrierRefusal,
      ])
    ) {
      host.emitEvent('capabilitiesChanged');
    }
    if (hasChanged(getConnectedClients) && getCapabilities(state).canReadMacAddresses)
      host.emitEvent('clientsChanged');
    const isBatteryReported =
      state.ongoingNotification !== null
        ? hasChanged(({ battery }) => battery)
        : host.isForeground() && hasChanged(({ battery }) => battery.isCharging);
    if (isBatteryReported) host.emitEvent('batteryChanged');

    const isAlarmGrant =
      getPermissions(previous).exactAlarms === 'denied' && getPermissions(state).exactAlarms === 'granted';
    if (isAlarmGrant) host.dispatchHeadlessEvent({ type: 'reconcileRequested' });
    if (state.widgetCount !== previous.widgetCount)
      host.dispatchUnexemptEvent({ type: 'reconcileRequested' });
  });
}
