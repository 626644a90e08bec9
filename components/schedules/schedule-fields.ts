import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';

import { toLocalDate } from '@/domain/local-date';
import { getNextRunTime, type ScheduleAction, type ScheduleDraft } from '@/domain/schedule';

import { toScheduleTime } from './schedule-text';

const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

/** The editor's state. It holds weekdays and a date, so that changing `repeat` and back loses neither. */
export type ScheduleFields = {
  action: ScheduleAction;
  time: string;
  repeat: 'weekly' | 'once';
  weekdays: number[];
  /** Null until the owner picks one; the date then follows `time`. */
  date: string | null;
};

/** A start at the next whole hour, on that hour's weekday. */
export function createDefaultDraft(now: Date): ScheduleDraft {
  const nextHour = startOfHour(addHours(now, 1));
  return { action: 'on', time: toScheduleTime(nextHour), weekdays: [nextHour.getDay()], oneOffDate: null };
}

/** Today, or tomorrow once `time` has passed. */
export function getDefaultDate(time: string, now: Date): string {
  return toLocalDate(getNextRunTime({ time, weekdays: EVERY_WEEKDAY, oneOffDate: null }, now) ?? now);
}

export function toFields({ action, time, weekdays, oneOffDate }: ScheduleDraft): ScheduleFields {
  return { action, time, repeat: oneOffDate === null ? 'weekly' : 'once', weekdays, date: oneOffDate };
}

export function toDraft({ action, time, repeat, weekdays, date }: ScheduleFields, now: Date): ScheduleDraft {
  return repeat === 'weekly'
    ? { action, time, weekdays, oneOffDate: null }
    : { action, time, weekdays: [], oneOffDate: date ?? getDefaultDate(time, now) };
}
