import { CYCLE_LENGTH_RANGE } from './constants.js';
import { fromDayNumber, listDates, toDayNumber } from './dates.js';
import { groupPeriods } from './periods.js';

const MAX_SAME_PERIOD_DAY_DIFFERENCE = 4;

/**
 * Finds a period that consists only of newly logged dates and starts sooner after the previous
 * start than the shortest counted cycle.
 *
 * @param {object} input
 * @param {string[]} input.periodDates The logged dates apart from `addedDates`.
 * @param {string[]} input.addedDates
 * @returns {{ startDate: string, gapDates: string[] } | null} The latest such start. `gapDates`
 *   would join it to the previous period, and is empty when that period ended too long before.
 */
export function findEarlyStart({ periodDates, addedDates }) {
  const existingDays = periodDates.map(toDayNumber);
  const periods = groupPeriods([...existingDays, ...addedDates.map(toDayNumber)]);
  const index = periods.findLastIndex(
    ({ startDay, lastLoggedDay }, periodIndex) =>
      periodIndex > 0 &&
      startDay - periods[periodIndex - 1].startDay < CYCLE_LENGTH_RANGE.min &&
      !existingDays.some(day => day >= startDay && day <= lastLoggedDay)
  );
  if (index === -1) {
    return null;
  }

  const { startDay } = periods[index];
  const previousLoggedDay = periods[index - 1].lastLoggedDay;
  const canJoin = startDay - previousLoggedDay <= MAX_SAME_PERIOD_DAY_DIFFERENCE;
  return {
    startDate: fromDayNumber(startDay),
    gapDates: canJoin
      ? listDates(fromDayNumber(previousLoggedDay + 1), fromDayNumber(startDay - 1))
      : [],
  };
}
