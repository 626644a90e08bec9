import type { NetworkConfig } from '@/domain/hotspot-config';
import type { LimitKind, LimitSettings } from '@/domain/limits';
import type { PermissionName } from '@/domain/permissions';
import type { Schedule, ScheduleDraft } from '@/domain/schedule';
import type { Settings } from '@/domain/settings';
import type { TetherKind } from '@/domain/system';
import type { RequestResult } from '@/modules/hotspot-service/types';
import { RECORD_NAMES } from '@/store/create-stores';

import type { ConfigWriteResult } from './config-controller';
import type { Context } from './context';
import type { Controllers } from './create-controllers';
import type { RenameResult } from './devices-controller';
import type { HistoryKind } from './history-controller';
import type { Reconciler } from './reconciler';
import type { ScheduleSaveResult } from './schedules-controller';
import { selectOpenSession } from './selectors';
import type { SpeedTestStartResult } from './speed-test-controller';

/** A queued command resolves to undefined after an unexpected error, which is logged and shown as a toast. */
type Queued<Result = void> = Promise<Result | undefined>;

/** What screens can ask for. A failed storage write is shown as a toast, so screens only keep their form open. */
export type Commands = {
  /** Reads the phone again. */
  refreshState(): Queued;
  toggleHotspot(): Queued;
  openSystemPage(): Queued;
  extendTimer(sessionId: string): Queued;
  dismissStartError(): Queued;
  dismissRefusal(): Queued;
  /** Clears `pendingProblems` once they are shown. */
  acknowledgeProblems(): Queued;

  /** Requires `canConfigureHotspot`. A changed configuration restarts a running hotspot within its session. */
  saveConfig(config: NetworkConfig): Queued<ConfigWriteResult>;
  /** Stores the name and password that the owner says Android uses. */
  confirmConfig(config: NetworkConfig): Queued<'saved' | 'invalid' | 'storageFailed'>;

  findExceededLimit(limits: LimitSettings): LimitKind | null;
  saveLimits(limits: LimitSettings): Queued<boolean>;
  updateSettings(changes: Partial<Settings>): Queued<boolean>;
  clearHistory(kinds: HistoryKind[]): Queued<boolean>;
  copyDiagnostics(): Promise<void>;

  requestPermission(name: PermissionName): Queued;

  refreshClients(): Promise<void>;
  setDeviceListVisible(isVisible: boolean): Queued;
  setDeviceName(mac: string, name: string): Queued<RenameResult>;
  setDeviceBlocked(mac: string, isBlocked: boolean): Queued<RequestResult>;
  setTether(kind: TetherKind, on: boolean): Queued;

  /** The editor creates the `id` of a new schedule, so that saving again after a failure adds no duplicate. */
  saveSchedule(id: string, draft: ScheduleDraft): Queued<ScheduleSaveResult>;
  setScheduleEnabled(id: string, enabled: boolean): Queued<ScheduleSaveResult>;
  deleteSchedule(id: string): Queued<ScheduleSaveResult>;
  restoreSchedule(schedule: Schedule): Queued<ScheduleSaveResult>;

  getSpeedTestUrl(): string | null;
  startSpeedTest(isConfirmed: boolean): Queued<SpeedTestStartResult>;
  cancelSpeedTest(): void;
};

export function createCommands(
  context: Context,
  controllers: Controllers,
  { reconcileState, refreshState }: Reconciler,
): Commands {
  const { services, stores, dispatchEvent } = context;
  const { toggle, session, config, limits, history, devices, tethering, schedules, speedTest } = controllers;

  function createCommand<Parameters extends unknown[], Result>(
    name: string,
    handler: (...parameters: Parameters) => Result | Promise<Result>,
  ): (...parameters: Parameters) => Queued<Result> {
    return (...parameters) => dispatchEvent(name, () => handler(...parameters));
  }

  function toggleHotspot(): Queued {
    const wasOpen = selectOpenSession(stores) !== null;
    return dispatchEvent('toggleHotspot', async () => {
      await reconcileState();
      // The tap meant the opposite of what Home showed. If the system is there already, there is nothing to do.
      if (wasOpen === (selectOpenSession(stores) !== null)) await toggle.toggleHotspot('app');
    });
  }

  async function saveConfig(networkConfig: NetworkConfig): Promise<ConfigWriteResult> {
    await reconcileState();
    const result = await config.writeConfig(networkConfig);
    if (result === 'written' && selectOpenSession(stores)?.stopReason === null)
      await session.stopSession(null);
    return result;
  }

  async function setTether(kind: TetherKind, on: boolean): Promise<void> {
    await controllers.system.readCapabilities();
    tethering.setTether(kind, on);
  }

  async function acknowledgeProblems(): Promise<void> {
    stores.status.stageChange((status) => ({ ...status, pendingProblems: [] }));
    // Corrupt limits keep blocking unattended starts until the owner saves new ones.
    for (const name of RECORD_NAMES) {
      if (name !== 'limits') await stores[name].repairValue();
    }
  }

  /** The prompt stays open until the owner answers, so it is awaited outside the queue. */
  async function requestPermission(name: PermissionName): Promise<void> {
    await services.permissions.requestPermission(name);
    await dispatchEvent('permissionAnswered', refreshState);
  }

  return {
    refreshState: createCommand('refreshState', refreshState),
    toggleHotspot,
    openSystemPage: createCommand('openSystemPage', toggle.openSystemPage),
    extendTimer: createCommand('extendTimer', limits.extendTimer),
    dismissStartError: createCommand('dismissStartError', session.dismissError),
    dismissRefusal: createCommand('dismissRefusal', toggle.dismissRefusal),
    acknowledgeProblems: createCommand('acknowledgeProblems', acknowledgeProblems),
    saveConfig: createCommand('saveConfig', saveConfig),
    confirmConfig: createCommand('confirmConfig', config.confirmConfig),
    findExceededLimit: limits.findExceededLimit,
    saveLimits: createCommand('saveLimits', limits.saveLimits),
    updateSettings: createCommand('updateSettings', (changes: Partial<Settings>) =>
      stores.settings.updateValue((settings) => ({ ...settings, ...changes })),
    ),
    clearHistory: createCommand('clearHistory', history.clearHistory),
    copyDiagnostics: controllers.diagnostics.copyReport,
    requestPermission,
    refreshClients: devices.refreshClients,
    setDeviceListVisible: createCommand('setDeviceListVisible', devices.setListVisible),
    setDeviceName: createCommand('setDeviceName', devices.setDeviceName),
    setDeviceBlocked: createCommand('setDeviceBlocked', devices.setDeviceBlocked),
    setTether: createCommand('setTether', setTether),
    saveSchedule: createCommand('saveSchedule', schedules.saveSchedule),
    setScheduleEnabled: createCommand('setScheduleEnabled', schedules.setScheduleEnabled),
    deleteSchedule: createCommand('deleteSchedule', schedules.deleteSchedule),
    restoreSchedule: createCommand('restoreSchedule', schedules.restoreSchedule),
    getSpeedTestUrl: speedTest.getServerUrl,
    startSpeedTest: createCommand('startSpeedTest', speedTest.startTest),
    cancelSpeedTest: () => speedTest.cancelTest('cancelled'),
  };
}
