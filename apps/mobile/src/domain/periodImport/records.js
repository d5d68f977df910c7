import { FLOW_LEVELS } from '../constants.js';
import { getDayDifference, isValidDate, listDates } from '../dates.js';
import { PeriodImportError, quoteValue } from './PeriodImportError.js';

/**
 * @typedef {object} ImportRecord One day as a format's reader found it.
 * @property {string} date
 * @property {'light' | 'medium' | 'heavy' | 'spotting' | null} flow
 */

const EARLIEST_DATE = '1970-01-01';
const MAX_RANGE_DAY_COUNT = 90;

/** Maps the scale of Flo and drip, 1 to 3, to a flow. */
export function getFlowForIntensity(intensity) {
  return FLOW_LEVELS[Number(intensity) - 1] ?? null;
}

/**
 * Returns `date` if it is a day of the calendar, and throws otherwise.
 *
 * @param {string | null} date
 * @param {{ location: string, value: unknown }} origin Where `date` was read from, for the message.
 */
export function requireDate(date, { location, value }) {
  if (isValidDate(date) && date >= EARLIEST_DATE) {
    return date;
  }
  const cause = value
    ? `has ${quoteValue(value)}, which Ritu cannot read as a date`
    : 'has no date';
  throw new PeriodImportError('invalid_date', `${location} ${cause}. Write it like 2026-03-25.`);
}

/** Returns the date in the first ten characters of `timestamp`, whatever time zone follows. */
export function parseTimestampDate(timestamp, location) {
  return requireDate(String(timestamp).slice(0, 10), { location, value: timestamp });
}

/** Returns the dates of one period, and throws for a range that can only be a mistake. */
export function listPeriodDates({ startDate, endDate, location }) {
  const dayCount = getDayDifference(startDate, endDate) + 1;
  if (dayCount >= 1 && dayCount <= MAX_RANGE_DAY_COUNT) {
    return listDates(startDate, endDate);
  }
  const cause = dayCount < 1 ? 'ends before it starts' : `is over ${MAX_RANGE_DAY_COUNT} days long`;
  throw new PeriodImportError(
    'invalid_range',
    `${location} runs from ${startDate} to ${endDate}, so it ${cause}. Check both dates.`
  );
}
