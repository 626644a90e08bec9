import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { startOfDay } from 'date-fns/startOfDay';
import { z } from 'zod/v3';

import { localDateSchema, parseLocalDate } from './local-date';

export const START_DAY_RANGE = { min: 1, max: 31 };
export const CYCLE_DAY_COUNT_RANGE = { min: 1, max: 365 };

export const billingRuleSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('monthly'),
    startDay: z.number().int().min(START_DAY_RANGE.min).max(START_DAY_RANGE.max),
  }),
  z.object({
    kind: z.literal('interval'),
    startDate: localDateSchema,
    dayCount: z.number().int().min(CYCLE_DAY_COUNT_RANGE.min).max(CYCLE_DAY_COUNT_RANGE.max),
  }),
]);

export type BillingRule = z.infer<typeof billingRuleSchema>;

/** Local midnights; `end` is exclusive. */
export type BillingCycle = { start: Date; end: Date };

function getMonthlyCycle(startDay: number, now: Date): BillingCycle {
  function getCycleStart(monthOffset: number): Date {
    const month = new Date(now.getFullYear(), now.getMonth() + monthOffset, 1);
    return new Date(month.getFullYear(), month.getMonth(), Math.min(startDay, getDaysInMonth(month)));
  }
  const monthOffset = now < getCycleStart(0) ? -1 : 0;
  return { start: getCycleStart(monthOffset), end: getCycleStart(monthOffset + 1) };
}

function getIntervalCycle(firstStart: Date, dayCount: number, now: Date): BillingCycle {
  const cycleIndex = Math.floor(differenceInCalendarDays(now, firstStart) / dayCount);
  return {
    start: startOfDay(addDays(firstStart, cycleIndex * dayCount)),
    end: startOfDay(addDays(firstStart, (cycleIndex + 1) * dayCount)),
  };
}

export function getBillingCycle(rule: BillingRule, now: Date): BillingCycle {
  return rule.kind === 'monthly'
    ? getMonthlyCycle(rule.startDay, now)
    : getIntervalCycle(parseLocalDate(rule.startDate), rule.dayCount, now);
}

/** Extrapolates the daily average to the whole cycle. Today counts as a full day. */
export function projectCycleBytes(usedBytes: number, { start, end }: BillingCycle, now: Date): number {
  const elapsedDayCount = differenceInCalendarDays(now, start) + 1;
  return (usedBytes / elapsedDayCount) * differenceInCalendarDays(end, start);
}
