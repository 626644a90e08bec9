import { useMemo } from 'react';

import { parseLocalDate, toLocalDate } from '@/domain/local-date';
import { MS_PER_MINUTE } from '@/domain/units';

import { useNow } from './use-now';

/** Local midnight. The value keeps its identity until the date changes, so rows that receive it stay memoized. */
export function useToday(): Date {
  const localDate = toLocalDate(useNow(MS_PER_MINUTE).time);
  return useMemo(() => parseLocalDate(localDate), [localDate]);
}
