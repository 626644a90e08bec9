import { addDays } from 'date-fns/addDays';

import { MAX_DEVICE_COUNT } from '@/domain/devices';
import { toLocalDate } from '@/domain/local-date';
import { MAX_SCHEDULE_COUNT } from '@/domain/schedule';
import { MAX_SPEED_RESULT_COUNT } from '@/domain/speed-result';
import { MAX_DAY_COUNT, MAX_SESSION_COUNT } from '@/domain/usage-history';

import type { PhoneSetup } from './phone/set-up-phone';
import { SAMPLE_CONFIG } from './sample-data';

type RecordCounts = Record<
  'clients' | 'devices' | 'schedules' | 'speedResults' | 'days' | 'sessions',
  number
>;

export const RECORD_COUNTS: Record<'usual' | 'maximum', RecordCounts> = {
  usual: { clients: 2, devices: 8, schedules: 3, speedResults: 6, days: 20, sessions: 15 },
  maximum: {
    clients: 32,
    devices: MAX_DEVICE_COUNT,
    schedules: MAX_SCHEDULE_COUNT,
    speedResults: MAX_SPEED_RESULT_COUNT,
    days: MAX_DAY_COUNT,
    sessions: MAX_SESSION_COUNT,
  },
};

const START_TIME = new Date(2027, 0, 11, 9, 30);

function createList<Item>(length: number, createItem: (index: number, day: Date) => Item): Item[] {
  return Array.from({ length }, (_, index) => createItem(index, addDays(START_TIME, -1 - index)));
}

function createClient(index: number): { mac: string; ip: string; hostname: string } {
  const macSuffix = index.toString(16).padStart(4, '0').replace(/^../, '$&:');
  return {
    mac: `3c:22:fb:10:${macSuffix}`,
    ip: `192.168.43.${2 + (index % 250)}`,
    hostname: `host-${index}`,
  };
}

/** A phone with every list filled to `counts` and every limit on, for benchmarks. */
export function createSizedSetup(counts: RecordCounts): PhoneSetup {
  const savedAt = START_TIME.toISOString();
  return {
    startTime: START_TIME,
    limits: {
      timerEnabled: true,
      timerMinutes: 1440,
      dataEnabled: true,
      batteryEnabled: true,
      planEnabled: true,
      idleEnabled: true,
    },
    state: {
      clients: createList(counts.clients, createClient),
      trafficMbps: 0.5,
      widgetCount: 1,
      systemConfig: SAMPLE_CONFIG,
    },
    records: {
      config: SAMPLE_CONFIG,
      devices: createList(counts.devices, (index, day) => ({
        ...createClient(index),
        customName: null,
        firstSeen: day.toISOString(),
        lastSeen: day.toISOString(),
        connected: false,
      })),
      schedules: createList(counts.schedules, (index) => ({
        id: `schedule-${index}`,
        action: 'on',
        time: `${12 + (index % 12)}:${10 + Math.floor(index / 12)}`,
        weekdays: [1, 2, 3, 4, 5],
        oneOffDate: null,
        enabled: true,
        lastRunAt: null,
        savedAt,
        resolvedUntil: savedAt,
        lastOccurrenceDate: null,
      })),
      speedResults: createList(counts.speedResults, (index, day) => ({
        id: `result-${index}`,
        at: day.toISOString(),
        downloadMbps: 60 + ((index * 17) % 40),
        uploadMbps: 12 + ((index * 7) % 10),
        latencyMs: 30 + (index % 20),
        networkType: 'cellular',
        transferredBytes: 18_000_000,
        isApproximate: false,
      })),
      dailyUsage: createList(counts.days, (index, day) => ({
        date: toLocalDate(day),
        bytes: (20 + ((index * 37) % 200)) * 1_000_000,
        lastSessionId: `session-${index}`,
      })).reverse(),
      sessionHistory: createList(counts.sessions, (index, day) => ({
        id: `session-${index}`,
        startedAt: day.toISOString(),
        durationMs: 1_800_000,
        usedBytes: 90_000_000,
        endReason: 'timer',
      })),
    },
  };
}
