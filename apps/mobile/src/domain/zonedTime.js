const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

// Constructing a formatter costs far more than using one.
const formatters = new Map();

function createFormatter(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
  } catch {
    return null;
  }
}

/** Returns null for a zone that the engine does not know. */
function getFormatter(timeZone) {
  if (!formatters.has(timeZone)) formatters.set(timeZone, createFormatter(timeZone));
  return formatters.get(timeZone);
}

/**
 * The zone's wall clock at an instant, as the UTC timestamp that has the same digits.
 *
 * Hermes uses the system's zone table, which lacks the newest zones on an older phone and offset
 * names such as 'GMT+05:30' on Android. The phone's own offset applies to those.
 */
function getWallClockMs(instantMs, timeZone) {
  const formatter = getFormatter(timeZone);
  if (!formatter) return instantMs - new Date(instantMs).getTimezoneOffset() * MINUTE_MS;
  const text = formatter.format(instantMs);
  const [month, day, year, hour, minute] = text.match(/\d+/g).map(Number);
  // Some engines write the first hour of the day as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

export function isValidTimeZone(timeZone) {
  return /^[a-z]/i.test(timeZone ?? '') && getFormatter(timeZone) !== null;
}

/**
 * @param {number | string} instant Milliseconds since the epoch, or an ISO string.
 * @param {string} timeZone An IANA name.
 * @returns {{ date: string, time: string }} 'YYYY-MM-DD' and 'HH:mm' on the zone's wall clock.
 */
export function toZonedTime(instant, timeZone) {
  const text = new Date(getWallClockMs(new Date(instant).getTime(), timeZone)).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

/**
 * The inverse of `toZonedTime`. A time that a clock change repeats gives its first occurrence.
 * @returns {string | null} An ISO instant, or null when a clock change skips the time.
 */
export function fromZonedTime({ date, time }, timeZone) {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  // The offsets a day before and a day after cover both sides of any clock change.
  const instantMs = [wallClockMs - DAY_MS, wallClockMs + DAY_MS]
    .map(sampleMs => wallClockMs - (getWallClockMs(sampleMs, timeZone) - sampleMs))
    .find(candidateMs => getWallClockMs(candidateMs, timeZone) === wallClockMs);
  return instantMs === undefined ? null : new Date(instantMs).toISOString();
}
