const HALF_HOUR_MS = 30 * 60_000;

/** Reads the offset from Intl, so that the result is independent of the Date methods under test. */
function createOffsetReader(zone) {
  const format = new Intl.DateTimeFormat('en', { timeZone: zone, timeZoneName: 'longOffset' });
  return function getOffsetMs(epochMs) {
    const [, sign = '+', hours = 0, minutes = 0] = /GMT(?:([+-])(\d\d):(\d\d))?/.exec(format.format(epochMs));
    return Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) * 60_000;
  };
}

/**
 * Returns a function from a date and time to the first instant, in epoch milliseconds, at which clocks in `zone`
 * show it or a later one. `startMs` is a multiple of 30 minutes, as every offset change is.
 */
export function createZoneOracle(zone, startMs, endMs) {
  const getOffsetMs = createOffsetReader(zone);
  const periods = [{ startMs: -Infinity, endMs: Infinity, offsetMs: getOffsetMs(startMs) }];
  for (let epochMs = startMs; epochMs < endMs; epochMs += HALF_HOUR_MS) {
    const offsetMs = getOffsetMs(epochMs);
    if (offsetMs === periods.at(-1).offsetMs) continue;
    periods.at(-1).endMs = epochMs;
    periods.push({ startMs: epochMs, endMs: Infinity, offsetMs });
  }

  return function getFirstInstantMs(date, time) {
    const wallClockMs = Date.parse(`${date}T${time}Z`);
    const period = periods.find(({ endMs, offsetMs }) => wallClockMs - offsetMs < endMs);
    return Math.max(period.startMs, wallClockMs - period.offsetMs);
  };
}
