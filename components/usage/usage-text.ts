import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

import { capitalizeText, formatDay } from '@/utils/format';

/** "Today", "Fri 8 Jan", "5 Jan – 11 Jan". Both days are included. */
export function formatDayRange(firstDay: Date, lastDay: Date, today: Date): string {
  if (isSameDay(firstDay, lastDay)) return capitalizeText(formatDay(firstDay, today));
  return `${format(firstDay, 'd MMM')} – ${format(lastDay, 'd MMM')}`;
}
