import { addDays } from 'date-fns/addDays';

import type { LimitSettings } from '@/domain/limits';
import { toLocalDate } from '@/domain/local-date';
import type { EndReason } from '@/domain/session';
import { BYTES_PER_MB, MS_PER_MINUTE } from '@/domain/units';
import { MAX_DAY_COUNT, MAX_SESSION_COUNT, type SessionSummary } from '@/domain/usage-history';
import { RECORD_FORMATS } from '@/store/records';

import { startSharing } from '../phone/set-up-phone';
import type { StoredRecords } from '../phone/simulated-phone';
import { LAPTOP } from '../sample-data';
import type { Scenario } from './scenario';

const LATEST_SESSION_START = new Date(2027, 0, 11, 7, 45);

const SESSION_PATTERN: { minutes: number; megabytes: number; endReason: EndReason }[] = [
  { minutes: 30, megabytes: 184, endReason: 'timer' },
  { minutes: 22, megabytes: 150, endReason: 'data' },
  { minutes: 0, megabytes: 0, endReason: 'error' },
  { minutes: 134, megabytes: 742, endReason: 'user' },
  { minutes: 48, megabytes: 316, endReason: 'bluetooth' },
  { minutes: 95, megabytes: 468, endReason: 'battery' },
  { minutes: 12, megabytes: 38, endReason: 'idle' },
  { minutes: 60, megabytes: 255, endReason: 'schedule' },
  { minutes: 41, megabytes: 97, endReason: 'system' },
];

/** One session a day, newest first. */
function createSampleSessions(dayCount: number): SessionSummary[] {
  const repeatCount = Math.ceil(dayCount / SESSION_PATTERN.length);
  return Array.from({ length: repeatCount }, () => SESSION_PATTERN)
    .flat()
    .slice(0, dayCount)
    .map(({ minutes, megabytes, endReason }, index) => ({
      id: `sample-${index}`,
      startedAt: new Date(
        addDays(LATEST_SESSION_START, -index).getTime() + ((index * 197) % 720) * MS_PER_MINUTE,
      ).toISOString(),
      durationMs: minutes * MS_PER_MINUTE,
      usedBytes: megabytes * BYTES_PER_MB,
      endReason,
    }));
}

const SAMPLE_SESSIONS = createSampleSessions(MAX_DAY_COUNT);

export const USAGE_RECORDS: StoredRecords = {
  sessionHistory: SAMPLE_SESSIONS.slice(0, MAX_SESSION_COUNT),
  dailyUsage: SAMPLE_SESSIONS.map(({ id, startedAt, usedBytes }) => ({
    date: toLocalDate(new Date(startedAt)),
    bytes: usedBytes,
    lastSessionId: id,
  })).reverse(),
};

function createPlanScenario(planGb: number, planCycle: LimitSettings['planCycle']): Scenario {
  return { route: 'Usage', records: USAGE_RECORDS, limits: { planEnabled: true, planGb, planCycle } };
}

export const USAGE_SCENARIOS: Record<string, Scenario> = {
  'usage-empty': { route: 'Usage' },
  'usage-no-plan': { route: 'Usage', records: USAGE_RECORDS },
  'usage-week': createPlanScenario(10, { kind: 'monthly', startDay: 22 }),
  'usage-plan-at-risk': createPlanScenario(6, { kind: 'monthly', startDay: 22 }),
  'usage-one-day-cycle': createPlanScenario(0.1, { kind: 'interval', startDate: '2027-01-01', dayCount: 1 }),
  'usage-year-cycle': createPlanScenario(120, { kind: 'interval', startDate: '2026-04-01', dayCount: 365 }),
  'usage-first-session': {
    route: 'Usage',
    state: { clients: [LAPTOP], trafficMbps: 2 },
    async prepare(phone) {
      await startSharing(phone);
      await phone.advanceTime(4 * MS_PER_MINUTE);
    },
  },
  'usage-unreadable': {
    route: 'Usage',
    state: { unreadableKeys: [RECORD_FORMATS.dailyUsage.key, RECORD_FORMATS.sessionHistory.key] },
  },
};
