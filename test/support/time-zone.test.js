import { setTimeZone } from './time-zone';

const INSTANT = new Date('2027-01-11T12:00:00Z');
const INITIAL_OFFSET_MINUTES = INSTANT.getTimezoneOffset();

test('setTimeZone changes the local zone', () => {
  setTimeZone('Asia/Kathmandu');

  expect(INSTANT.getTimezoneOffset()).toBe(-345);
});

test('the next test starts in the initial zone', () => {
  expect(INSTANT.getTimezoneOffset()).toBe(INITIAL_OFFSET_MINUTES);
});

test('setTimeZone rejects an unknown zone', () => {
  expect(() => setTimeZone('Europe/Atlantis')).toThrow('Invalid time zone');
});
