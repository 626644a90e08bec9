import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { BillingCycle } from './billing-cycle';
import type { BytesByDay } from './daily-bytes';
import { toLocalDate } from './local-date';
import { BYTES_PER_GB, BYTES_PER_MB } from './units';

export const DAYS_PER_WEEK = 7;
export const AXIS_STEP_COUNT = 2;

/** More bars than this are under 3 dp wide on a 320 dp screen. */
const MAX_BAR_COUNT = 62;
const ROUND_AMOUNTS = [1, 1.5, 2, 3, 5, 7.5, 10, 15, 20, 30, 50, 75, 100, 150, 200, 300, 400, 500];
const AXIS_STEPS = [BYTES_PER_MB, BYTES_PER_GB].flatMap((unit) =>
  ROUND_AMOUNTS.map((amount) => amount * unit),
);

/** `firstDay` and `lastDay` are local midnights, both included. */
export type UsageBar = { firstDay: Date; lastDay: Date; bytes: number };

/** The seven days that end with `today`, a local midnight. */
export function getLastWeek(today: Date): BillingCycle {
  return { start: addDays(today, 1 - DAYS_PER_WEEK), end: addDays(today, 1) };
}

/** One day, or one week where `period` has too many days for a bar each. */
export function getDaysPerBar({ start, end }: BillingCycle): number {
  return differenceInCalendarDays(end, start) > MAX_BAR_COUNT ? DAYS_PER_WEEK : 1;
}

/** Covers all of `period`, oldest first. The last bar can be shorter than the others. */
export function createUsageBars(bytesByDay: BytesByDay, period: BillingCycle): UsageBar[] {
  const dayCount = differenceInCalendarDays(period.end, period.start);
  const daysPerBar = getDaysPerBar(period);
  const bars: UsageBar[] = [];
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    const day = addDays(period.start, dayIndex);
    const bar = (bars[Math.floor(dayIndex / daysPerBar)] ??= { firstDay: day, lastDay: day, bytes: 0 });
    bar.lastDay = day;
    bar.bytes += bytesByDay[toLocalDate(day)] ?? 0;
  }
  return bars;
}

/** The smallest round step whose `AXIS_STEP_COUNT` multiples reach the tallest bar. */
export function getAxisStepBytes(bars: UsageBar[]): number {
  const minStepBytes = Math.max(...bars.map(({ bytes }) => bytes)) / AXIS_STEP_COUNT;
  return AXIS_STEPS.find((step) => step >= minStepBytes) ?? minStepBytes;
}

/** The average over the days of `period` up to and including `today`. */
export function getDailyAverageBytes(totalBytes: number, period: BillingCycle, today: Date): number {
  return totalBytes / (differenceInCalendarDays(today, period.start) + 1);
}
