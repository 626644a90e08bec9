import { parseDecimalNumber, parseWholeNumber } from '@/domain/number-input';

const RANGE = { min: 1, max: 1440 };

test.each([
  ['1', 1],
  ['1440', 1440],
  [' 45 ', 45],
  ['007', 7],
  ['5.0', 5],
])('reads %p as the whole number %p', (text, value) => {
  expect(parseWholeNumber(text, RANGE)).toEqual({ value });
});

test.each([
  ['', 'empty'],
  ['  ', 'empty'],
  ['0', 'outOfRange'],
  ['1441', 'outOfRange'],
  ['1,5', 'notWhole'],
  ['1.024', 'ambiguousSeparator'],
  ['1,000', 'ambiguousSeparator'],
  ['1 024', 'ambiguousSeparator'],
  ['-5', 'notANumber'],
  ['1e3', 'notANumber'],
  ['0x10', 'notANumber'],
  ['5 min', 'notANumber'],
])('rejects %p as a whole number with %s', (text, error) => {
  expect(parseWholeNumber(text, RANGE)).toEqual({ error });
});

test.each([
  ['1.5', 1.5],
  ['1,5', 1.5],
  [',5', 0.5],
  ['0.125', 0.125],
  ['20.', 20],
])('reads %p as the decimal number %p', (text, value) => {
  expect(parseDecimalNumber(text, { min: 0.1, max: 10_000 })).toEqual({ value });
});

test('a decimal with three fraction digits is ambiguous', () => {
  expect(parseDecimalNumber('1.024', { min: 0.1, max: 10_000 })).toEqual({ error: 'ambiguousSeparator' });
});
