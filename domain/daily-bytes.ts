import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { toLocalDate } from './local-date';

/** Bytes by local date (`YYYY-MM-DD`). */
export type BytesByDay = Record<string, number>;

/** Spreads `bytes` over the local days between `start` and `end`, in proportion to time and in whole bytes. */
export function addBytesOverInterval(
  bytesByDay: BytesByDay,
  bytes: number,
  start: Date,
  end: Date,
): BytesByDay {
  if (bytes === 0) return bytesByDay;
  const result = { ...bytesByDay };
  const durationMs = end.getTime() - start.getTime();
  let assignedBytes = 0;
  let day = start;
  while (assignedBytes < bytes) {
    const nextDay = startOfDay(addDays(day, 1));
    const fraction = nextDay >= end ? 1 : (nextDay.getTime() - start.getTime()) / durationMs;
    const dayBytes = Math.round(bytes * fraction) - assignedBytes;
    const date = toLocalDate(day);
    result[date] = (result[date] ?? 0) + dayBytes;
    assignedBytes += dayBytes;
    day = nextDay;
  }
  return result;
}
