import type { SystemErrorCode } from './system';

/** Events that can start the process. They arrive as the data of a headless task. */
export type HeadlessEvent =
  /** A tap on the widget or the Quick Settings tile. */
  | { type: 'toggleRequested' }
  /** The notification's "Turn off" action, or (with a null `sessionId`) a tile tap on a locked phone. */
  | { type: 'stopRequested'; sessionId: string | null }
  | { type: 'extendRequested'; sessionId: string }
  /** The widget, the tile or an alert has opened Android's hotspot page. */
  | { type: 'systemPageOpened' }
  | { type: 'deadlineReached'; sessionId: string }
  | { type: 'scheduleDue' }
  | { type: 'bluetoothConnected'; address: string }
  | { type: 'bluetoothDisconnected'; address: string }
  /** Boot, app update, clock or zone change, exact alarm grant, service restart, widget update or tile bind. */
  | { type: 'reconcileRequested' };

/** Events of a running process, by name. Listeners read the new values through the module's getters. */
export type ModuleEvents = {
  /** Wi-Fi, another tether or the upstream changed. `errorCode` is set when the access point failed. */
  stateChanged: (event: { errorCode: SystemErrorCode | null }) => void;
  clientsChanged: () => void;
  /** The Shizuku binder arrived or died, its permission changed, or the carrier refused a start. */
  capabilitiesChanged: () => void;
  /** The whole percent or the charging state changed. Sent while the foreground service runs. */
  batteryChanged: () => void;
  timerFired: () => void;
};
