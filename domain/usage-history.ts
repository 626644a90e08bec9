import { z } from 'zod/v3';

import type { BillingCycle } from './billing-cycle';
import type { BytesByDay } from './daily-bytes';
import { getUsedBytes } from './data-usage';
import { localDateSchema, toLocalDate } from './local-date';
import { endReasonSchema, getMeteredDurationMs, type EndReason, type Session } from './session';

export const MAX_DAY_COUNT = 400;
export const MAX_SESSION_COUNT = 200;

export const dailyUsageSchema = z.object({
  date: localDateSchema,
  bytes: z.number().nonnegative(),
  /** The latest session included in `bytes`. It makes a repeat after a process restart harmless. */
  lastSessionId: z.string(),
});

export const sessionSummarySchema = z.object({
  id: z.string(),
  startedAt: z.string().datetime(),
  durationMs: z.number(),
  usedBytes: z.number(),
  endReason: endReasonSchema,
});

export type DailyUsage = z.infer<typeof dailyUsageSchema>;
export type SessionSummary = z.infer<typeof sessionSummarySchema>;

/** Idempotent. Returns the newest 400 days, oldest first. */
export function addSessionToDays(days: DailyUsage[], session: Session): DailyUsage[] {
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  for (const [date, bytes] of Object.entries(session.bytesByDay)) {
    const day = daysByDate.get(date);
    if (day?.lastSessionId === session.id) continue;
    daysByDate.set(date, { date, bytes: (day?.bytes ?? 0) + bytes, lastSessionId: session.id });
  }
  return [...daysByDate.values()]
    .sort((first, second) => (first.date < second.date ? -1 : 1))
    .slice(-MAX_DAY_COUNT);
}

/** Idempotent. Returns the newest 200 sessions, newest first. */
export function addSessionSummary(
  summaries: SessionSummary[],
  session: Session,
  endReason: EndReason,
): SessionSummary[] {
  const summary = {
    id: session.id,
    startedAt: session.startedAt,
    durationMs: getMeteredDurationMs(session),
    usedBytes: getUsedBytes(session.usage),
    endReason,
  };
  return [summary, ...summaries.filter(({ id }) => id !== session.id)].slice(0, MAX_SESSION_COUNT);
}

/** The stored days of `period`, plus the current session where they do not include it yet. */
export function getBytesByDay(days: DailyUsage[], session: Session | null, period: BillingCycle): BytesByDay {
  const startDate = toLocalDate(period.start);
  const endDate = toLocalDate(period.end);
  const isInPeriod = (date: string): boolean => date >= startDate && date < endDate;
  const sessionEntries = Object.entries(session && !session.isArchived ? session.bytesByDay : {});
  const bytesByDay = Object.fromEntries(sessionEntries.filter(([date]) => isInPeriod(date)));
  for (const { date, bytes, lastSessionId } of days) {
    if (!isInPeriod(date)) continue;
    bytesByDay[date] = lastSessionId === session?.id ? bytes : bytes + (bytesByDay[date] ?? 0);
  }
  return bytesByDay;
}

export function sumBytes(bytesByDay: BytesByDay): number {
  return Object.values(bytesByDay).reduce((sum, bytes) => sum + bytes, 0);
}
