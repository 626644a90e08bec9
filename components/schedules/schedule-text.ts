import { lightFormat } from 'date-fns/lightFormat';

import type { ScheduleSaveResult } from '@/controllers/schedules-controller';
import { parseLocalDate } from '@/domain/local-date';
import {
  MAX_SCHEDULE_COUNT,
  type ScheduleAction,
  type ScheduleDraft,
  type ScheduleRun,
  type ScheduleTiming,
} from '@/domain/schedule';
import { formatDay, formatList, formatTime } from '@/utils/format';

/** Index 0 is Sunday. */
const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

export const ACTION_LABELS: Record<ScheduleAction, string> = { on: 'Turn on', off: 'Turn off' };

export const SCHEDULE_ERROR_MESSAGES: Record<
  Exclude<ScheduleSaveResult, 'saved' | 'storageFailed'>,
  string
> = {
  noWeekday: 'Choose at least one day.',
  weekdaysAndDate: 'Choose days or a date, not both.',
  pastTime: 'That time has passed. Choose a later date or time.',
  tooMany: `You can have up to ${MAX_SCHEDULE_COUNT} schedules. Delete one to add another.`,
};

export function getOrderedWeekdays(firstWeekday: number): { weekday: number; name: string }[] {
  const days = WEEKDAY_NAMES.map((name, weekday) => ({ weekday, name }));
  return [...days.slice(firstWeekday), ...days.slice(0, firstWeekday)];
}

/** Returns `HH:mm` on a fixed date without a daylight saving change, so that every time exists. */
export function parseScheduleTime(time: string): Date {
  return new Date(`2020-06-15T${time}`);
}

export function toScheduleTime(time: Date): string {
  return lightFormat(time, 'HH:mm');
}

export function formatScheduleTime(time: string, uses24HourClock: boolean): string {
  return formatTime(parseScheduleTime(time), uses24HourClock);
}

/** "Once, Fri 22 Jan", "Every day" or "Monday and Friday". */
export function describeRepeat(
  { weekdays, oneOffDate }: ScheduleTiming,
  today: Date,
  firstWeekday: number,
): string {
  if (oneOffDate !== null) return `Once, ${formatDay(parseLocalDate(oneOffDate), today)}`;
  if (weekdays.length === WEEKDAY_NAMES.length) return 'Every day';
  const selectedDays = getOrderedWeekdays(firstWeekday).filter(({ weekday }) => weekdays.includes(weekday));
  return formatList(selectedDays.map(({ name }) => name));
}

/** "Turn on at 07:45". */
export function identifySchedule({ action, time }: ScheduleDraft, uses24HourClock: boolean): string {
  return `${ACTION_LABELS[action]} at ${formatScheduleTime(time, uses24HourClock)}`;
}

type RunContext = { now: Date; uses24HourClock: boolean; canToggleHotspot: boolean };

/** "turns off today at 18:00". */
export function describeRun(
  { action, runTime }: ScheduleRun,
  { now, uses24HourClock, canToggleHotspot }: RunContext,
): string {
  const effect = canToggleHotspot ? `turns ${action}` : `alerts you to turn it ${action}`;
  return `${effect} ${formatDay(runTime, now)} at ${formatTime(runTime, uses24HourClock)}`;
}
