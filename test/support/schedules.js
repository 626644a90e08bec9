import { runCommand } from './phone';

export const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

/** A daily start at 10:00, which is 30 minutes after the simulated phone's default start time. */
export function createDraft(fields) {
  const weekdays = fields?.oneOffDate ? [] : EVERY_WEEKDAY;
  return { action: 'on', time: '10:00', weekdays, oneOffDate: null, ...fields };
}

/** A stored schedule that has never run. `savedAt` defaults to the simulated phone's default start time. */
export function createSchedule({ savedAt = new Date(2027, 0, 11, 9, 30), ...fields } = {}) {
  return {
    id: 'schedule',
    enabled: true,
    lastRunAt: null,
    savedAt: savedAt.toISOString(),
    resolvedUntil: savedAt.toISOString(),
    lastOccurrenceDate: null,
    ...createDraft(fields),
  };
}

export function createSchedules(count) {
  return Array.from({ length: count }, (_item, index) => createSchedule({ id: `schedule-${index}` }));
}

/** Saves the drafts in the app, then leaves it and kills its process, so that only the alarm remains. */
export async function saveAndExit(phone, ...drafts) {
  await phone.openApp();
  await phone.advanceTime(phone.getState().binderDelayMs);
  for (const [index, draft] of drafts.entries()) {
    await runCommand(phone, 'saveSchedule', `schedule-${index}`, createDraft(draft));
  }
  await phone.leaveApp();
  phone.killProcess();
}

export function advanceTo(phone, time) {
  return phone.advanceTime(time.getTime() - phone.clock.getTime().getTime());
}

export function getStoredSchedules(phone) {
  return JSON.parse(phone.storage.get('schedules.v1') ?? '[]');
}

export function getAlarmTime(phone) {
  const epochMs = phone.getState().scheduleAlarmEpochMs;
  return epochMs === null ? null : new Date(epochMs);
}
