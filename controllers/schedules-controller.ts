import {
  findNextRun,
  findScheduleError,
  MAX_SCHEDULE_COUNT,
  resolveSchedules,
  scheduleSchema,
  type Schedule,
  type ScheduleDraft,
  type ScheduleError,
  type ScheduleRun,
} from '@/domain/schedule';
import { formatDayAndTime } from '@/utils/format';

import type { Context } from './context';
import { postRoutineNotice } from './post-routine-notice';
import { selectIsRecordUnreadable, selectOpenSession } from './selectors';
import { createMissedRunsNotice } from './text/notifications';
import type { ToggleController } from './toggle-controller';

export type ScheduleSaveResult = 'saved' | 'tooMany' | 'storageFailed' | ScheduleError;

export type SchedulesController = {
  /** Runs the due minute, reports missed runs and sets the next alarm. */
  runDueSchedules(): Promise<void>;
  /** An alarm is late when exact alarms are denied, or when Doze defers it. */
  isAlarmOverdue(): boolean;
  /** Adds or replaces the schedule with `id`, and enables it. */
  saveSchedule(id: string, draft: ScheduleDraft): Promise<ScheduleSaveResult>;
  setScheduleEnabled(id: string, enabled: boolean): Promise<ScheduleSaveResult>;
  deleteSchedule(id: string): Promise<ScheduleSaveResult>;
  /** Undoes a deletion. Occurrences since the deletion do not run. */
  restoreSchedule(schedule: Schedule): Promise<ScheduleSaveResult>;
};

export function createSchedulesController(context: Context, toggle: ToggleController): SchedulesController {
  const { services, stores } = context;
  const { clock } = services;
  let alarmTime: Date | undefined;

  /** The alarm of an unreadable list is left as it is; the next reconciliation reads the list again. */
  function isListUnreadable(): boolean {
    return selectIsRecordUnreadable(stores, 'schedules');
  }

  function setAlarm(time: Date | undefined): Promise<void> {
    alarmTime = time;
    return services.background.setScheduleAlarm(time?.getTime() ?? null);
  }

  /** An edit can precede a late alarm. The alarm that replaces it must not skip the overdue run. */
  function setAlarmAfterEdit(schedules: Schedule[], now: Date): Promise<void> {
    const { dueAction, missedRuns } = resolveSchedules(schedules, now);
    const isOverdue = dueAction !== null || missedRuns.length > 0;
    return setAlarm(isOverdue ? now : findNextRun(schedules, now)?.runTime);
  }

  function reportMissedRuns(missedRuns: ScheduleRun[], now: Date): void {
    const latestRun = missedRuns.at(-1);
    if (!latestRun) return;
    const isStillOn =
      selectOpenSession(stores)?.state === 'on' && missedRuns.some((run) => run.action === 'off');
    const runTimeText = formatDayAndTime(latestRun.runTime, now, clock.uses24HourClock());
    const notice = createMissedRunsNotice(latestRun, missedRuns.length, runTimeText, isStillOn);
    void (isStillOn ? context.postNotice(notice) : postRoutineNotice(context, notice));
  }

  async function runDueSchedules(): Promise<void> {
    if (isListUnreadable()) return;
    const now = clock.getTime();
    const { schedules, dueAction, missedRuns } = resolveSchedules(stores.schedules.getValue(), now);
    await setAlarm(findNextRun(schedules, now)?.runTime);
    if (dueAction === 'on') await toggle.turnOn('schedule');
    if (dueAction === 'off') await toggle.turnOff('schedule');
    reportMissedRuns(missedRuns, now);
    // Written last: after a process kill, repeating a run is harmless and losing one is not.
    await stores.schedules.updateValue(() => schedules);
  }

  async function updateSchedules(
    updater: (schedules: Schedule[]) => Schedule[],
  ): Promise<ScheduleSaveResult> {
    const isSaved = await stores.schedules.updateValue(updater);
    if (!isListUnreadable()) await setAlarmAfterEdit(stores.schedules.getValue(), clock.getTime());
    return isSaved ? 'saved' : 'storageFailed';
  }

  function findSchedule(id: string): Schedule | undefined {
    return stores.schedules.getValue().find((schedule) => schedule.id === id);
  }

  async function putSchedule(
    fields: Omit<Schedule, 'savedAt' | 'resolvedUntil'>,
  ): Promise<ScheduleSaveResult> {
    const now = clock.getTime();
    const error = fields.enabled ? findScheduleError(fields, now) : null;
    if (error) return error;
    if (!findSchedule(fields.id) && stores.schedules.getValue().length >= MAX_SCHEDULE_COUNT)
      return 'tooMany';
    const schedule = scheduleSchema.parse({
      ...fields,
      savedAt: now.toISOString(),
      resolvedUntil: now.toISOString(),
    });
    return updateSchedules((schedules) => [...schedules.filter(({ id }) => id !== schedule.id), schedule]);
  }

  function saveSchedule(id: string, draft: ScheduleDraft): Promise<ScheduleSaveResult> {
    const existing = findSchedule(id);
    return putSchedule({
      ...draft,
      id,
      enabled: true,
      lastRunAt: existing?.lastRunAt ?? null,
      // A schedule that is moved to a later time of the same day runs again that day.
      lastOccurrenceDate: existing?.time === draft.time ? existing.lastOccurrenceDate : null,
    });
  }

  async function setScheduleEnabled(id: string, enabled: boolean): Promise<ScheduleSaveResult> {
    const schedule = findSchedule(id);
    return schedule ? putSchedule({ ...schedule, enabled }) : 'saved';
  }

  return {
    runDueSchedules,
    isAlarmOverdue: () => alarmTime !== undefined && alarmTime <= clock.getTime(),
    saveSchedule,
    setScheduleEnabled,
    deleteSchedule: (id) =>
      updateSchedules((schedules) => schedules.filter((schedule) => schedule.id !== id)),
    restoreSchedule: (schedule) =>
      putSchedule({
        ...schedule,
        enabled: schedule.enabled && !findScheduleError(schedule, clock.getTime()),
      }),
  };
}
