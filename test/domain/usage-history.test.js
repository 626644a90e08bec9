import { addBytesOverInterval } from '@/domain/daily-bytes';
import { DEFAULT_LIMITS } from '@/domain/limits';
import { toLocalDate } from '@/domain/local-date';
import { createSession } from '@/domain/session';
import { addSessionSummary, addSessionToDays } from '@/domain/usage-history';

function createSessionWithDays(id, bytesByDay) {
  const options = { id, trigger: 'app', limits: DEFAULT_LIMITS, bootCount: 1 };
  return { ...createSession(options, { time: new Date(0), elapsedMs: 0 }), bytesByDay };
}

test('bytes over an interval that crosses midnight are split by time', () => {
  const bytesByDay = addBytesOverInterval(
    {},
    1000,
    new Date('2027-01-10T23:00'),
    new Date('2027-01-11T03:00'),
  );

  expect(bytesByDay).toEqual({ '2027-01-10': 250, '2027-01-11': 750 });
});

test('adding a session twice counts it once', () => {
  const session = createSessionWithDays('a', { '2027-01-10': 5 });

  expect(addSessionToDays(addSessionToDays([], session), session)).toMatchObject([
    { date: '2027-01-10', bytes: 5 },
  ]);
});

test('the newest 400 days are kept', () => {
  const dates = Array.from({ length: 401 }, (_, index) => toLocalDate(new Date(2026, 0, 1 + index)));
  const session = createSessionWithDays('a', Object.fromEntries(dates.map((date) => [date, 1])));

  expect(addSessionToDays([], session).map(({ date }) => date)).toEqual(dates.slice(1));
});

test('the newest 200 sessions are kept, newest first', () => {
  const ids = Array.from({ length: 201 }, (_, index) => `session-${index}`);

  const summaries = ids.reduce(
    (list, id) => addSessionSummary(list, createSessionWithDays(id, {}), 'user'),
    [],
  );

  expect(summaries.map(({ id }) => id)).toEqual(ids.slice(1).reverse());
});
