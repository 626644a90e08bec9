import { MAX_SCHEDULE_COUNT, type Schedule } from '@/domain/schedule';

import type { Scenario } from './scenario';

const WORKDAYS = [1, 2, 3, 4, 5];

/** Saved at the simulated phone's default start time. */
function createSchedule(id: string, fields: Pick<Schedule, 'action' | 'time'> & Partial<Schedule>): Schedule {
  const savedAt = new Date(2027, 0, 11, 9, 30).toISOString();
  return {
    id,
    weekdays: [],
    oneOffDate: null,
    enabled: true,
    lastRunAt: null,
    savedAt,
    resolvedUntil: savedAt,
    lastOccurrenceDate: null,
    ...fields,
  };
}

const SCHEDULES = [
  createSchedule('commute', { action: 'on', time: '07:45', weekdays: WORKDAYS }),
  createSchedule('evening', { action: 'off', time: '18:00', weekdays: WORKDAYS }),
  createSchedule('weekend', { action: 'off', time: '22:30', weekdays: [0, 6] }),
  createSchedule('trip', { action: 'on', time: '14:00', oneOffDate: '2027-01-22', enabled: false }),
];

const LIST: Scenario = {
  route: 'Schedules',
  records: { schedules: SCHEDULES },
  limits: { timerEnabled: true, dataEnabled: true },
};

export const SCHEDULES_SCENARIOS: Record<string, Scenario> = {
  'schedules-list': LIST,
  'schedules-12-hour': { ...LIST, state: { uses24HourClock: false, firstWeekday: 0 } },
  'schedules-manual': { ...LIST, mode: 'manual' },
  'schedules-alarms-denied': { ...LIST, state: { deniedPermissions: ['exactAlarms'] } },
  'schedules-empty': { route: 'Schedules' },
  'schedules-unreadable': { ...LIST, state: { unreadableKeys: ['schedules'] } },
  'schedules-past-one-off': {
    route: 'Schedules',
    records: {
      schedules: [
        createSchedule('past', { action: 'on', time: '14:00', oneOffDate: '2027-01-08', enabled: false }),
      ],
    },
  },
  'schedules-full': {
    route: 'Schedules',
    records: {
      schedules: Array.from({ length: MAX_SCHEDULE_COUNT }, (_item, index) =>
        createSchedule(`full-${index}`, {
          action: index % 2 === 0 ? 'on' : 'off',
          time: `${10 + Math.floor(index / 10)}:0${index % 10}`,
          weekdays: [index % 7],
        }),
      ),
    },
  },
};
