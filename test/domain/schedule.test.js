import {
  findNextRun,
  findScheduleError,
  getNextRunTime,
  isOverriddenByStop,
  resolveSchedules,
  sortSchedules,
} from '@/domain/schedule';

import { createDraft, createSchedule } from '../support/schedules';
import { setTimeZone } from '../support/time-zone';

/** A local time in January 2027. The 11th is a Monday. */
function createTime(day, hours, minutes = 0, seconds = 0) {
  return new Date(2027, 0, day, hours, minutes, seconds);
}

describe('getNextRunTime', () => {
  test('is strictly later than afterTime', () => {
    expect(getNextRunTime(createDraft({ weekdays: [1] }), createTime(11, 10))).toEqual(createTime(18, 10));
  });

  test('treats weekday 0 as Sunday', () => {
    expect(getNextRunTime(createDraft({ weekdays: [0] }), createTime(11, 9))).toEqual(createTime(17, 10));
  });

  test('is null for a one-off in the past', () => {
    expect(getNextRunTime(createDraft({ oneOffDate: '2027-01-11' }), createTime(11, 10))).toBeNull();
  });

  test.each([
    ['America/New_York', '02:30', '2027-03-14', '2027-03-14T03:00-04:00'],
    ['America/Santiago', '00:30', '2027-09-05', '2027-09-05T01:00-03:00'],
    ['Australia/Lord_Howe', '02:15', '2027-10-03', '2027-10-03T02:30+11:00'],
  ])(
    'in %s, the skipped time %s on %s is the first valid instant',
    (zone, time, oneOffDate, expectedTime) => {
      setTimeZone(zone);

      expect(getNextRunTime(createDraft({ time, oneOffDate }), createTime(11, 9))).toEqual(
        new Date(expectedTime),
      );
    },
  );
});

test.each([
  [{ weekdays: [] }, 'noWeekday'],
  [{ weekdays: [1], oneOffDate: '2027-01-12' }, 'weekdaysAndDate'],
  [{ oneOffDate: '2027-01-10' }, 'pastTime'],
  [{ oneOffDate: '2027-01-11', time: '09:30' }, 'pastTime'],
  [{ oneOffDate: '2027-01-11', time: '09:31' }, null],
])('findScheduleError of %j on 11 January at 09:30 is %s', (fields, expectedError) => {
  expect(findScheduleError(createDraft(fields), createTime(11, 9, 30))).toBe(expectedError);
});

describe('findNextRun', () => {
  test('ignores a disabled schedule', () => {
    expect(findNextRun([createSchedule({ enabled: false })], createTime(11, 9))).toBeNull();
  });

  test.each([
    ['on', 'off'],
    ['off', 'on'],
  ])('is "off" for "%s" and "%s" in one minute', (...actions) => {
    const schedules = actions.map((action) => createSchedule({ action }));

    expect(findNextRun(schedules, createTime(11, 9))).toEqual({ action: 'off', runTime: createTime(11, 10) });
  });
});

describe('resolveSchedules', () => {
  test('returns the same array when nothing is due', () => {
    const schedules = [createSchedule()];

    expect(resolveSchedules(schedules, createTime(11, 9, 59, 59)).schedules).toBe(schedules);
  });

  test('runs a schedule that is exactly 5 minutes late', () => {
    expect(resolveSchedules([createSchedule()], createTime(11, 10, 5))).toMatchObject({
      dueAction: 'on',
      missedRuns: [],
    });
  });

  test('skips a schedule that is more than 5 minutes late', () => {
    expect(resolveSchedules([createSchedule()], createTime(11, 10, 5, 1))).toMatchObject({
      dueAction: null,
      missedRuns: [{ action: 'on', runTime: createTime(11, 10) }],
      schedules: [{ lastRunAt: null }],
    });
  });

  test('takes the action of the latest due minute', () => {
    const schedules = [createSchedule({ time: '10:02' }), createSchedule({ action: 'off' })];

    expect(resolveSchedules(schedules, createTime(11, 10, 3)).dueAction).toBe('on');
  });

  test('reports at most a year of runs after a clock jump of decades', () => {
    expect(resolveSchedules([createSchedule()], new Date(2077, 0, 1, 12)).missedRuns).toHaveLength(366);
  });
});

test('sortSchedules orders by time of day, whatever the order of saving', () => {
  const schedules = [
    createSchedule({ id: 'late', time: '18:00' }),
    createSchedule({ id: 'early-2', time: '07:45' }),
    createSchedule({ id: 'early-1', time: '07:45' }),
  ];

  expect(sortSchedules(schedules).map(({ id }) => id)).toEqual(['early-1', 'early-2', 'late']);
});

test.each([
  [{ weekdays: [1, 2] }, true],
  [{ oneOffDate: '2027-01-18' }, true],
  [{ weekdays: [2] }, false],
  [{ time: '10:01' }, false],
  [{ enabled: false }, false],
])('isOverriddenByStop for a Monday start at 10:00 and a stop with %j is %s', (stopFields, expected) => {
  const stop = createSchedule({ action: 'off', ...stopFields });

  expect(isOverriddenByStop(createDraft({ weekdays: [1] }), [stop])).toBe(expected);
});
