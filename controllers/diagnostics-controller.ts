import { MAX_LOG_ENTRY_COUNT, redactText } from '@/domain/diagnostics';
import { RECORD_NAMES } from '@/store/create-stores';

import type { Context } from './context';
import { selectActiveLimits, selectCapabilities } from './selectors';

export type DiagnosticsController = {
  logError(source: string, error: unknown): void;
  /** Logs the session state and the control mode when they have changed. */
  logChanges(): void;
  /** The report has no password, network name or MAC address. */
  copyReport(): Promise<void>;
};

export function createDiagnosticsController({ services, stores }: Context): DiagnosticsController {
  function appendEntry(message: string): void {
    const entry = { at: services.clock.getTime().toISOString(), message };
    stores.log.stageChange((entries) => [...entries, entry].slice(-MAX_LOG_ENTRY_COUNT));
  }

  function logError(source: string, error: unknown): void {
    const secrets = [stores.config.getValue(), stores.previousConfig.getValue()].flatMap((config) =>
      config ? [config.ssid, config.password ?? ''] : [],
    );
    const message = `error in ${source}: ${redactText(String(error), secrets).slice(0, 300)}`;
    // A failure that repeats on every poll would push every other entry out of the log.
    if (
      !stores.log
        .getValue()
        .slice(-5)
        .some((entry) => entry.message === message)
    )
      appendEntry(message);
  }

  function logChanges(): void {
    const session = stores.session.getValue();
    const message = [
      `state=${session?.state ?? 'off'}`,
      `mode=${selectCapabilities(stores).controlMode}`,
      session && `trigger=${session.trigger}`,
      session?.stopReason && `stopReason=${session.stopReason}`,
      session?.endReason && `endReason=${session.endReason}`,
      session?.errorMessage && `errorMessage=${session.errorMessage}`,
    ]
      .filter(Boolean)
      .join(' ');
    const previousEntry = stores.log.getValue().findLast((entry) => entry.message.startsWith('state='));
    if (previousEntry?.message !== message) appendEntry(message);
  }

  function copyReport(): Promise<void> {
    const { appVersion, androidVersion, phoneModel } = services.appInfo;
    const { permissions, wifiState, upstream, tethers, battery } = stores.system.getState();
    const sections = {
      capabilities: selectCapabilities(stores),
      permissions,
      system: { wifiState, upstream, tethers, battery, clientListStatus: stores.clients.getState().status },
      limits: selectActiveLimits(stores),
      counters: stores.session.getValue()?.usage ?? null,
      storage: Object.fromEntries(RECORD_NAMES.map((name) => [name, stores[name].getState().loadStatus])),
    };
    const lines = [
      `Spotkeeper ${appVersion}, Android ${androidVersion}, ${phoneModel}`,
      ...Object.entries(sections).map(([name, value]) => `${name}: ${JSON.stringify(value)}`),
      ...stores.log.getValue().map(({ at, message }) => `${at} ${message}`),
    ];
    return services.clipboard.copyText(lines.join('\n'), false);
  }

  return { logError, logChanges, copyReport };
}
