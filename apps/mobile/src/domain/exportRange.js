import moment from 'moment';
import { addDays } from './dates.js';

export const MAX_EXPORT_MONTH_COUNT = 12;

/** The `monthCount` months that end with `today`. */
export function getRecentRange(today, monthCount) {
  const previousEndDate = moment.utc(today).subtract(monthCount, 'months').format('YYYY-MM-DD');
  return { startDate: addDays(previousEndDate, 1), endDate: today };
}

/**
 * Both dates are inclusive, so the longest range is 1 March through the end of February.
 *
 * @returns {'reversed' | 'tooLong' | null}
 */
export function findRangeError({ startDate, endDate }) {
  if (endDate < startDate) return 'reversed';
  const earliestStartDate = getRecentRange(endDate, MAX_EXPORT_MONTH_COUNT).startDate;
  return startDate < earliestStartDate ? 'tooLong' : null;
}
