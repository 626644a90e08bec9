import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod/v3';

/** A calendar date as `YYYY-MM-DD`. These strings sort in chronological order. */
export const localDateSchema = z.string().date();

export function toLocalDate(time: Date): string {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** Returns local midnight. `new Date(localDate)` would return midnight UTC, the previous day in the Americas. */
export function parseLocalDate(localDate: string): Date {
  return parseISO(localDate);
}
