import { isSameDay } from 'date-fns/isSameDay';
import { max } from 'date-fns/max';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { z } from 'zod/v3';

import { localDateSchema, parseLocalDate, toLocalDate } from './local-date';
import { MS_PER_MINUTE } from './units';

export const MAX_SCHEDULE_COUNT = 100;
export const MAX_LATENESS_MS = 5 * MS_PER_MINUTE;
const MAX_GAP_MINUTES = 120;
/** Bounds the work after a clock jump of years. */
const MAX_LOOKBACK_DAY_COUNT = 366;

export const scheduleSchema = z.object({
  id: z.string(),
  action: z.enum(['on', 'off']),
  time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  /** 0 is Sunday. Empty for a one-off schedule. */
  weekdays: z.array(z.number().int().min(0).max(6)),
  oneOffDate: localDateSchema.nullable(),
  enabled: z.boolean(),
  lastRunAt: z.string().datetime().nullable(),
  savedAt: z.string().datetime(),
  /** Only later occurrences count. Saving, enabling, running and skipping advance it. */
  resolvedUntil: z.string().datetime(),
  /** The date of the latest occurrence that ran or was skipped. A zone change does not repeat it. */
  lastOccurrenceDate: localDateSchema.nullable(),
});

export type Schedule = z.infer<typeof scheduleSchema>;
export type ScheduleAction = Schedule['action'];
export type ScheduleTiming = Pick<Schedule, 'time' | 'weekdays' | 'oneOffDate'>;
export type ScheduleDraft = ScheduleTiming & { action: ScheduleAction };
export type ScheduleError = 'noWeekday' | 'weekdaysAndDate' | 'pastTime';
export type ScheduleRun = { action: ScheduleAction; runTime: Date };

type Occurrence = { date: string; runTime: Date };

/** Returns the instant at which the UTC offset of `time` began, if that is within the longest gap. */
function findGapEnd(time: Date): Date | null {
  for (let minutes = 0; minutes < MAX_GAP_MINUTES; minutes++) {
    const candidate = subMinutes(time, minutes);
    if (subMinutes(candidate, 1).getTimezoneOffset() !== time.getTimezoneOffset()) return candidate;
  }
  return null;
}

/** A repeated time is its first instant; a time that daylight saving skips is the end of the gap. */
function createOccurrence(day: Date, time: string): Occurrence {
  const [hours, minutes] = time.split(':').map(Number);
  const runTime = new Date(day.getFullYear(), day.getMonth(), day.getDate(), hours, minutes);
  const isSkipped = runTime.getHours() !== hours || runTime.getMinutes() !== minutes;
  return { date: toLocalDate(day), runTime: (isSkipped && findGapEnd(runTime)) || runTime };
}

function findOccurrence({ time, weekdays, oneOffDate }: ScheduleTiming, afterTime: Date): Occurrence | null {
  if (oneOffDate !== null) {
    const occurrence = createOccurrence(parseLocalDate(oneOffDate), time);
    return occurrence.runTime > afterTime ? occurrence : null;
  }
  for (let dayOffset = 0; dayOffset <= 7; dayOffset++) {
    const day = new Date(afterTime.getFullYear(), afterTime.getMonth(), afterTime.getDate() + dayOffset, 12);
    if (!weekdays.includes(day.getDay())) continue;
    const occurrence = createOccurrence(day, time);
    if (occurrence.runTime > afterTime) return occurrence;
  }
  return null;
}

/** The first run strictly later than `afterTime`, in the local zone. */
export function getNextRunTime(timing: ScheduleTiming, afterTime: Date): Date | null {
  return findOccurrence(timing, afterTime)?.runTime ?? null;
}

function findUnresolvedOccurrence(schedule: Schedule, afterTime: Date): Occurrence | null {
  const occurrence = findOccurrence(schedule, afterTime);
  const isResolved = schedule.oneOffDate === null && occurrence?.date === schedule.lastOccurrenceDate;
  return occurrence && isResolved ? findOccurrence(schedule, occurrence.runTime) : occurrence;
}

export function findScheduleError(timing: ScheduleTiming, now: Date): ScheduleError | null {
  if (timing.oneOffDate === null) return timing.weekdays.length === 0 ? 'noWeekday' : null;
  if (timing.weekdays.length > 0) return 'weekdaysAndDate';
  return getNextRunTime(timing, now) === null ? 'pastTime' : null;
}

/** By time of day. Ties are ordered by fields that enabling does not change, so that rows keep their position. */
export function sortSchedules(schedules: Schedule[]): Schedule[] {
  const getSortKey = ({ time, oneOffDate, id }: Schedule): string => `${time} ${oneOffDate ?? ''} ${id}`;
  return [...schedules].sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

function canShareDay(first: ScheduleTiming, second: ScheduleTiming): boolean {
  if (first.oneOffDate !== null && second.oneOffDate !== null) return first.oneOffDate === second.oneOffDate;
  const getWeekdays = ({ weekdays, oneOffDate }: ScheduleTiming): number[] =>
    oneOffDate === null ? weekdays : [parseLocalDate(oneOffDate).getDay()];
  return getWeekdays(first).some((weekday) => getWeekdays(second).includes(weekday));
}

/** Whether `draft` is a start that shares a minute with an enabled stop among `schedules`. */
export function isOverriddenByStop(draft: ScheduleDraft, schedules: Schedule[]): boolean {
  return (
    draft.action === 'on' &&
    schedules.some(
      (other) =>
        other.enabled && other.action === 'off' && other.time === draft.time && canShareDay(draft, other),
    )
  );
}

/** Chronological; within a minute, "off" comes last. */
function compareRuns(first: ScheduleRun, second: ScheduleRun): number {
  const timeDifference = first.runTime.getTime() - second.runTime.getTime();
  return timeDifference || Number(first.action === 'off') - Number(second.action === 'off');
}

/** The next due minute, with the action that wins it. */
export function findNextRun(schedules: Schedule[], now: Date): ScheduleRun | null {
  const runs = schedules
    .filter((schedule) => schedule.enabled)
    .flatMap((schedule) => {
      const occurrence = findUnresolvedOccurrence(schedule, now);
      return occurrence ? [{ action: schedule.action, runTime: occurrence.runTime }] : [];
    });
  const nextTime = Math.min(...runs.map(({ runTime }) => runTime.getTime()));
  return (
    runs
      .filter(({ runTime }) => runTime.getTime() === nextTime)
      .sort(compareRuns)
      .at(-1) ?? null
  );
}

function isMissed({ runTime }: ScheduleRun, now: Date): boolean {
  return now.getTime() - runTime.getTime() > MAX_LATENESS_MS;
}

/** After the clock is set back, a cursor in the future would silence the schedule until that time. */
function rewindSchedule(schedule: Schedule, now: Date): Schedule {
  const hasRunToday = schedule.lastRunAt !== null && isSameDay(schedule.lastRunAt, now);
  return {
    ...schedule,
    resolvedUntil: now.toISOString(),
    // An occurrence that only a wrong clock has passed is still to come.
    lastOccurrenceDate: hasRunToday ? schedule.lastOccurrenceDate : null,
  };
}

function getSearchStartTime(schedule: Schedule, now: Date): Date {
  // An enabled one-off is unresolved, even when a zone change has moved it to before the cursor.
  if (schedule.oneOffDate !== null) return new Date(0);
  return max([schedule.resolvedUntil, subDays(now, MAX_LOOKBACK_DAY_COUNT)]);
}

function resolveSchedule(schedule: Schedule, now: Date): { schedule: Schedule; runs: ScheduleRun[] } {
  if (!schedule.enabled) return { schedule, runs: [] };
  if (new Date(schedule.resolvedUntil) > now) return { schedule: rewindSchedule(schedule, now), runs: [] };

  const runs: ScheduleRun[] = [];
  let resolved = schedule;
  let occurrence = findUnresolvedOccurrence(schedule, getSearchStartTime(schedule, now));
  while (occurrence && occurrence.runTime <= now) {
    const run = { action: schedule.action, runTime: occurrence.runTime };
    runs.push(run);
    resolved = {
      ...resolved,
      lastRunAt: isMissed(run, now) ? resolved.lastRunAt : now.toISOString(),
      resolvedUntil: now.toISOString(),
      lastOccurrenceDate: occurrence.date,
    };
    occurrence = findOccurrence(schedule, occurrence.runTime);
  }
  return { schedule: occurrence ? resolved : { ...resolved, enabled: false }, runs };
}

export type ScheduleResolution = {
  /** The same array when nothing changed. */
  schedules: Schedule[];
  /** The action of the latest minute that is at most 5 minutes late. */
  dueAction: ScheduleAction | null;
  /** Oldest first. */
  missedRuns: ScheduleRun[];
};

export function resolveSchedules(schedules: Schedule[], now: Date): ScheduleResolution {
  const results = schedules.map((schedule) => resolveSchedule(schedule, now));
  const runs = results.flatMap((result) => result.runs).sort(compareRuns);
  const hasChanged = results.some((result, index) => result.schedule !== schedules[index]);
  return {
    schedules: hasChanged ? results.map((result) => result.schedule) : schedules,
    dueAction: runs.filter((run) => !isMissed(run, now)).at(-1)?.action ?? null,
    missedRuns: runs.filter((run) => isMissed(run, now)),
  };
}
