import { toDayNumber } from '../dates.js';
import { groupPeriods } from '../periods.js';

/**
 * Compares a file's days with the logged ones. A logged day is never replaced, even when the file
 * has another flow for it.
 *
 * @param {{ date: string, flow: string | null }[]} periodDays The file's days.
 * @param {string[]} loggedDates
 */
export function createImportPlan(periodDays, loggedDates) {
  const loggedDateSet = new Set(loggedDates);
  const newDays = periodDays.filter(({ date }) => !loggedDateSet.has(date));
  return {
    newDays,
    knownCount: periodDays.length - newDays.length,
    periodCount: groupPeriods(periodDays.map(({ date }) => toDayNumber(date))).length,
  };
}
