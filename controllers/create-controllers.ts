import {
  createBluetoothTriggerController,
  type BluetoothTriggerController,
} from './bluetooth-trigger-controller';
import { createConfigController, type ConfigController } from './config-controller';
import type { Context } from './context';
import { createDevicesController, type DevicesController } from './devices-controller';
import { createDiagnosticsController, type DiagnosticsController } from './diagnostics-controller';
import { createHistoryController, type HistoryController } from './history-controller';
import { createLimitsController, type LimitsController } from './limits-controller';
import { createMeterController, type MeterController } from './meter-controller';
import { createSchedulesController, type SchedulesController } from './schedules-controller';
import { createSessionController, type SessionController } from './session-controller';
import { createSessionSyncController, type SessionSyncController } from './session-sync-controller';
import { createSessionWriter, type SessionWriter } from './session-writer';
import { createSpeedTestController, type SpeedTestController } from './speed-test-controller';
import { createSurfacesController, type SurfacesController } from './surfaces-controller';
import { createSystemController, type SystemController } from './system-controller';
import { createTetheringController, type TetheringController } from './tethering-controller';
import { createToggleController, type ToggleController } from './toggle-controller';
import { createWarningsController, type WarningsController } from './warnings-controller';
import { createWatchController, type WatchController } from './watch-controller';

export type Controllers = {
  bluetoothTrigger: BluetoothTriggerController;
  config: ConfigController;
  devices: DevicesController;
  diagnostics: DiagnosticsController;
  history: HistoryController;
  limits: LimitsController;
  meter: MeterController;
  schedules: SchedulesController;
  session: SessionController;
  sessionSync: SessionSyncController;
  sessionWriter: SessionWriter;
  speedTest: SpeedTestController;
  surfaces: SurfacesController;
  system: SystemController;
  tethering: TetheringController;
  toggle: ToggleController;
  warnings: WarningsController;
  watch: WatchController;
};

export function createControllers(context: Context): Controllers {
  const sessionWriter = createSessionWriter(context);
  const system = createSystemController(context);
  const watch = createWatchController(context);
  const config = createConfigController(context);
  const devices = createDevicesController(context);
  const history = createHistoryController(context, sessionWriter);
  const meter = createMeterController(context, { sessionWriter, devices });
  const surfaces = createSurfacesController(context, meter);
  const { publishForegroundService } = surfaces;
  const session = createSessionController(context, {
    sessionWriter,
    system,
    watch,
    config,
    history,
    publishForegroundService,
  });
  const toggle = createToggleController(context, { session, watch, publishForegroundService });
  return {
    bluetoothTrigger: createBluetoothTriggerController(context, { sessionWriter, system, toggle }),
    config,
    devices,
    diagnostics: createDiagnosticsController(context),
    history,
    limits: createLimitsController(context, { sessionWriter, session, system, meter }),
    meter,
    schedules: createSchedulesController(context, toggle),
    session,
    sessionSync: createSessionSyncController(context, {
      sessionWriter,
      session,
      system,
      watch,
      config,
      meter,
    }),
    sessionWriter,
    speedTest: createSpeedTestController(context, meter),
    surfaces,
    system,
    tethering: createTetheringController(context),
    toggle,
    warnings: createWarningsController(context, { sessionWriter, meter }),
    watch,
  };
}
