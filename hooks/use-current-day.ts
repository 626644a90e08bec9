import { useMemo } from 'react';

import { parseLocalDate, toLocalDate } from '@/domain/local-date';
import { MS_PER_MINUTE } from '@/domain/units';

import { useNow } from './use-now';

/** Today's local midnight. Its identity changes only with the date. */
export function useCurrentDay(): Date {
  const localDate = toLocalDate(useNow(MS_PER_MINUTE).time);
  return useMemo(() => parseLocalDate(localDate), [localDate]);
}
