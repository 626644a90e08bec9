import { getEnabledLimits } from '@/domain/limits';
import { getBluetoothTriggerAddresses } from '@/domain/settings';
import { setChangedFields } from '@/store/set-changed-fields';
import { isEqualJson } from '@/utils/is-equal-json';

import type { Context } from './context';
import { selectCapabilities, selectOpenSession } from './selectors';
import { CONTROL_LOST_ALERT, CONTROL_LOST_ALERT_ID } from './text/notifications';

/** Copies the phone's readings into the stores. The readings that a stop depends on never reject. */
export type SystemController = {
  /** A state that cannot be read counts as `changing`: neither on nor off. */
  readState(): Promise<void>;
  readBattery(): Promise<void>;
  readPermissions(): Promise<void>;
  readWidgetCount(): Promise<void>;
  /** Alerts at once when lost control leaves a limit or a trigger unenforceable. */
  readCapabilities(): Promise<void>;
};

export function createSystemController({ services, stores, logError }: Context): SystemController {
  const { hotspot, notifications } = services;

  function needsControl(): boolean {
    const session = selectOpenSession(stores);
    return (
      (session !== null && getEnabledLimits(session.limits).length > 0) ||
      stores.schedules.getValue().some((schedule) => schedule.enabled) ||
      getBluetoothTriggerAddresses(stores.settings.getValue()).length > 0
    );
  }

  async function readCapabilities(): Promise<void> {
    const previous = selectCapabilities(stores);
    const capabilities = await hotspot.getCapabilities();
    if (isEqualJson(capabilities, previous)) return;
    // Staged first and written after the alert: a process kill in between repeats the alert instead of losing it.
    stores.status.stageChange((status) => ({ ...status, capabilities }));
    if (capabilities.canToggleHotspot) await notifications.dismissAlert(CONTROL_LOST_ALERT_ID);
    else if (previous.canToggleHotspot && needsControl()) await notifications.postAlert(CONTROL_LOST_ALERT);
  }

  async function readState(): Promise<void> {
    try {
      setChangedFields(stores.system, await hotspot.getState());
    } catch (error) {
      logError('readState', error);
      setChangedFields(stores.system, { wifiState: 'changing' });
    }
  }

  async function readBattery(): Promise<void> {
    setChangedFields(stores.system, { battery: await hotspot.getBattery() });
  }

  return {
    readState,
    readBattery: () => readBattery().catch((error) => logError('readBattery', error)),
    readPermissions: async () =>
      setChangedFields(stores.system, { permissions: await services.permissions.getPermissions() }),
    readWidgetCount: async () =>
      setChangedFields(stores.system, { hasWidget: (await services.background.getWidgetCount()) > 0 }),
    readCapabilities: () => readCapabilities().catch((error) => logError('readCapabilities', error)),
  };
}
