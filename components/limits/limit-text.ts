import type { LimitKind } from '@/domain/limits';
import { DRAFT_FIELD_RANGES, type DraftErrors, type DraftField } from '@/domain/limits-draft';
import type { NumberError } from '@/domain/number-input';

export const LIMIT_TITLES: Record<LimitKind, string> = {
  timer: 'Timer',
  data: 'Data',
  battery: 'Battery',
  plan: 'Plan limit',
  idle: 'Idle shut-off',
};

const RANGE_UNITS: Record<DraftField, string> = {
  timerMinutes: ' minutes',
  dataMb: ' MB',
  batteryPercent: '%',
  planGb: ' GB',
  idleMinutes: ' minutes',
  startDay: '',
  dayCount: ' days',
};

export function describeLimitEffect(canToggleHotspot: boolean): string {
  return canToggleHotspot ? 'Turns off' : 'Alerts you';
}

export function describeFieldError(errors: DraftErrors, field: DraftField): string | undefined {
  const error = errors[field];
  const { min, max } = DRAFT_FIELD_RANGES[field];
  const range = `from ${min} to ${max}${RANGE_UNITS[field]}`;
  const isDecimal = field === 'planGb';
  const messages: Record<NumberError, string> = {
    empty: `Enter a number ${range}.`,
    notANumber: isDecimal ? 'Use digits only, such as 10 or 2.5.' : 'Use digits only.',
    notWhole: 'Use a whole number, without decimals.',
    ambiguousSeparator: isDecimal
      ? 'This could mean thousands or decimals. Leave out the separator, or use up to two decimals.'
      : 'This could mean thousands or decimals. Leave out the separator.',
    outOfRange: `That’s out of range. Choose ${range}.`,
  };
  return error && messages[error];
}
