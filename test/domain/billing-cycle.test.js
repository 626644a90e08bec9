import { getBillingCycle, projectCycleBytes } from '@/domain/billing-cycle';

import { setTimeZone } from '../support/time-zone';

function createCycle(startDate, endDate) {
  return { start: new Date(`${startDate}T00:00`), end: new Date(`${endDate}T00:00`) };
}

test.each([
  [1, '2027-01-01T00:00', '2027-01-01', '2027-02-01'],
  [15, '2027-01-14T23:59', '2026-12-15', '2027-01-15'],
  [29, '2027-02-27T12:00', '2027-01-29', '2027-02-28'],
  [29, '2027-02-28T00:00', '2027-02-28', '2027-03-29'],
  [30, '2027-03-01T12:00', '2027-02-28', '2027-03-30'],
  [31, '2027-03-30T12:00', '2027-02-28', '2027-03-31'],
  [31, '2027-04-30T12:00', '2027-04-30', '2027-05-31'],
  [29, '2028-02-28T12:00', '2028-01-29', '2028-02-29'],
  [31, '2028-02-29T12:00', '2028-02-29', '2028-03-31'],
])('a monthly cycle from day %p, at %s, runs from %s to %s', (startDay, now, startDate, endDate) => {
  expect(getBillingCycle({ kind: 'monthly', startDay }, new Date(now))).toEqual(
    createCycle(startDate, endDate),
  );
});

test.each([
  ['2027-01-10T00:00', '2027-01-10', '2027-02-07'],
  ['2027-02-06T23:59', '2027-01-10', '2027-02-07'],
  ['2027-02-07T00:00', '2027-02-07', '2027-03-07'],
  ['2027-01-09T12:00', '2026-12-13', '2027-01-10'],
  ['2028-02-29T12:00', '2028-02-06', '2028-03-05'],
])('a 28-day cycle from 2027-01-10, at %s, runs from %s to %s', (now, startDate, endDate) => {
  const rule = { kind: 'interval', startDate: '2027-01-10', dayCount: 28 };

  expect(getBillingCycle(rule, new Date(now))).toEqual(createCycle(startDate, endDate));
});

test.each([
  { kind: 'monthly', startDay: 1 },
  { kind: 'interval', startDate: '2027-01-29', dayCount: 31 },
])('a $kind cycle keeps local midnights across a daylight saving change', (rule) => {
  setTimeZone('America/New_York');

  expect(getBillingCycle(rule, new Date('2027-03-20T12:00Z'))).toEqual({
    start: new Date('2027-03-01T05:00Z'),
    end: new Date('2027-04-01T04:00Z'),
  });
});

test('the projection extends the daily average to the whole cycle', () => {
  expect(projectCycleBytes(1000, createCycle('2027-04-01', '2027-05-01'), new Date('2027-04-10T08:00'))).toBe(
    3000,
  );
});
