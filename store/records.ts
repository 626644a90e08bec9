import { appStatusSchema, DEFAULT_APP_STATUS } from '@/domain/app-status';
import { connectedDeviceSchema } from '@/domain/devices';
import { logEntrySchema } from '@/domain/diagnostics';
import { hotspotConfigSchema, networkConfigSchema } from '@/domain/hotspot-config';
import { DEFAULT_LIMITS, limitSettingsSchema } from '@/domain/limits';
import { scheduleSchema } from '@/domain/schedule';
import { sessionSchema } from '@/domain/session';
import { DEFAULT_SETTINGS, settingsSchema } from '@/domain/settings';
import { speedResultSchema } from '@/domain/speed-result';
import { dailyUsageSchema, sessionSummarySchema } from '@/domain/usage-history';

import { createListFormat, createObjectFormat } from './record-format';

export const RECORD_FORMATS = {
  status: createObjectFormat('status.v1', appStatusSchema, DEFAULT_APP_STATUS),
  settings: createObjectFormat('settings.v1', settingsSchema, DEFAULT_SETTINGS),
  /** Null until the name and password in use are confirmed, by the system or by the owner. */
  config: createObjectFormat('hotspot-config.v1', hotspotConfigSchema.nullable(), null),
  /** The phone's own configuration, from before the app's first write. */
  previousConfig: createObjectFormat('previous-config.v1', networkConfigSchema.nullable(), null),
  limits: createObjectFormat('limits.v1', limitSettingsSchema, DEFAULT_LIMITS),
  /** The open session, or else the latest one. */
  session: createObjectFormat('session.v1', sessionSchema.nullable(), null),
  devices: createListFormat('devices.v1', connectedDeviceSchema),
  schedules: createListFormat('schedules.v1', scheduleSchema),
  speedResults: createListFormat('speed-results.v1', speedResultSchema),
  dailyUsage: createListFormat('daily-usage.v1', dailyUsageSchema),
  sessionHistory: createListFormat('session-history.v1', sessionSummarySchema),
  log: createListFormat('log.v1', logEntrySchema),
};
