export type NumberRange = { min: number; max: number };
export type NumberError = 'empty' | 'notANumber' | 'notWhole' | 'ambiguousSeparator' | 'outOfRange';
export type NumberResult = { value: number } | { error: NumberError };

// "1.024" is about one or about a thousand, depending on the writer's locale.
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}([.,\s]\d{3})+$/;
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Accepts either decimal separator, surrounding spaces and leading zeros. */
export function parseDecimalNumber(text: string, { min, max }: NumberRange): NumberResult {
  const trimmedText = text.trim();
  if (trimmedText === '') return { error: 'empty' };
  if (THOUSANDS_PATTERN.test(trimmedText)) return { error: 'ambiguousSeparator' };
  if (!DECIMAL_PATTERN.test(trimmedText)) return { error: 'notANumber' };
  const value = Number(trimmedText.replace(',', '.'));
  return value >= min && value <= max ? { value } : { error: 'outOfRange' };
}

export function parseWholeNumber(text: string, range: NumberRange): NumberResult {
  const result = parseDecimalNumber(text, range);
  return 'value' in result && !Number.isInteger(result.value) ? { error: 'notWhole' } : result;
}
