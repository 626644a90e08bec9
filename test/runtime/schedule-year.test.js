import * as fc from 'fast-check';

import { MINUTE_MS, setUpPhone } from '../support/phone';
import { advanceTo, EVERY_WEEKDAY, saveAndExit } from '../support/schedules';
import { setTimeZone } from '../support/time-zone';
import { createZoneOracle } from '../support/zone-oracle';

const SEED = 20_270_111;
const RUNS_PER_ZONE = 8;
const DAY_MS = 24 * 60 * MINUTE_MS;
const MAX_LATENESS_MS = 5 * MINUTE_MS;
const START_MS = Date.UTC(2027, 0, 1);
const END_MS = Date.UTC(2028, 0, 1);

// Santiago changes its offset at midnight, Nuuk at 23:00, and Lord Howe by 30 minutes.
const ZONES = [
  'America/New_York',
  'Europe/Berlin',
  'America/Santiago',
  'America/Nuuk',
  'Australia/Lord_Howe',
];

/** One day before and after the year is included, because a local date can differ from the UTC date. */
const DAYS = Array.from({ length: 367 }, (_item, index) => {
  const day = new Date(START_MS + (index - 1) * DAY_MS);
  return { date: day.toISOString().slice(0, 10), weekday: day.getUTCDay() };
});

// Most times fall in the hours that daylight saving skips or repeats.
const timeArbitrary = fc
  .tuple(fc.constantFrom('23', '00', '01', '02', '03', '12'), fc.constantFrom('00', '15', '30', '59'))
  .map((parts) => parts.join(':'));

const draftArbitrary = fc.oneof(
  fc.record({ time: timeArbitrary, weekdays: fc.constant(EVERY_WEEKDAY) }),
  fc.record({ time: timeArbitrary, weekdays: fc.subarray(EVERY_WEEKDAY, { minLength: 1 }) }),
  fc.record({
    time: timeArbitrary,
    oneOffDate: fc.constantFrom(...DAYS.slice(3, -3).map(({ date }) => date)),
  }),
);

/** The phone is off from just before an occurrence, for a few minutes or for up to three days. */
const outageArbitrary = fc.record({
  occurrenceIndex: fc.nat(1000),
  durationMinutes: fc.oneof(fc.integer({ min: 2, max: 10 }), fc.integer({ min: 11, max: 3 * 24 * 60 })),
});

function listOccurrences(drafts, getFirstInstantMs) {
  return drafts
    .flatMap(({ time, weekdays = [], oneOffDate }) =>
      DAYS.filter(({ date, weekday }) => date === oneOffDate || weekdays.includes(weekday)).map(({ date }) =>
        getFirstInstantMs(date, time),
      ),
    )
    .filter((epochMs) => epochMs > START_MS && epochMs <= END_MS)
    .sort((first, second) => first - second);
}

/** Returns chronological intervals that do not overlap. */
function placeOutages(outages, occurrences) {
  const intervals = outages
    .map(({ occurrenceIndex, durationMinutes }) => {
      const startMs = occurrences[occurrenceIndex % occurrences.length] - MINUTE_MS;
      return { startMs, endMs: startMs + durationMinutes * MINUTE_MS };
    })
    .filter(({ endMs }) => endMs < END_MS)
    .sort((first, second) => first.startMs - second.startMs);
  return intervals.filter(({ startMs }, index) =>
    intervals.slice(0, index).every(({ endMs }) => endMs < startMs),
  );
}

/** Occurrences that the app learns of at one instant share one run, or one notice with their count. */
function getExpectedOutcome(occurrences, outages) {
  const runTimes = new Set();
  const missedCounts = new Map();
  for (const epochMs of occurrences) {
    const handledMs =
      outages.find(({ startMs, endMs }) => startMs < epochMs && epochMs <= endMs)?.endMs ?? epochMs;
    if (handledMs - epochMs <= MAX_LATENESS_MS) runTimes.add(handledMs);
    else missedCounts.set(handledMs, (missedCounts.get(handledMs) ?? 0) + 1);
  }
  return { runTimes: [...runTimes], missedCounts: [...missedCounts.values()] };
}

/** In manual mode each run posts one alert and opens no session, so every run is observable. */
async function simulateYear(drafts, outages) {
  const phone = setUpPhone({ mode: 'manual', startTime: new Date(START_MS) });
  const runTimes = [];
  phone.addCallListener((name) => {
    if (name === 'notifications.postAlert') runTimes.push(phone.clock.getTime().getTime());
  });
  await saveAndExit(phone, ...drafts);
  for (const { startMs, endMs } of outages) {
    await advanceTo(phone, new Date(startMs));
    await phone.rebootPhone(endMs - startMs);
  }
  await advanceTo(phone, new Date(END_MS));
  const missedCounts = phone.notificationLog
    .filter(({ kind }) => kind === 'notice')
    .map(({ title }) => (title === 'A schedule was missed' ? 1 : parseInt(title, 10)));
  return { runTimes, missedCounts };
}

test.each(ZONES)('over a year in %s, each occurrence runs or is reported exactly once', async (zone) => {
  setTimeZone(zone);
  const getFirstInstantMs = createZoneOracle(zone, START_MS, END_MS);

  await fc.assert(
    fc.asyncProperty(
      fc.array(draftArbitrary, { minLength: 1, maxLength: 4 }),
      fc.array(outageArbitrary, { minLength: 4, maxLength: 12 }),
      async (drafts, unplacedOutages) => {
        const occurrences = listOccurrences(drafts, getFirstInstantMs);
        const outages = placeOutages(unplacedOutages, occurrences);

        expect(await simulateYear(drafts, outages)).toEqual(getExpectedOutcome(occurrences, outages));
      },
    ),
    { seed: SEED, numRuns: RUNS_PER_ZONE },
  );
});
