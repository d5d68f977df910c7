import { CYCLE_LENGTH_RANGE } from './constants.js';
import { fromDayNumber } from './dates.js';

/**
 * @typedef {object} CycleSummary
 * @property {string} startDate
 * @property {string} lastLoggedDate The last logged date of the cycle's period.
 * @property {number} periodLength Days from `startDate` through `lastLoggedDate`.
 * @property {string | null} endDate Null for the current cycle.
 * @property {number | null} length Null for the current cycle.
 * @property {'current' | 'counted' | 'older' | 'belowRange' | 'aboveRange'} status Whether the
 *   cycle is part of the average, or why it is not.
 */

/**
 * @param {import('./cycleForecast.js').CycleForecast} forecast
 * @returns {CycleSummary[]} The current cycle, then the completed ones, newest first.
 */
export function listCycles({ completedCycles, countedCycles, currentCycle }) {
  if (!currentCycle) {
    return [];
  }
  const summaries = completedCycles.map(cycle => ({
    ...summarisePeriod(cycle),
    endDate: fromDayNumber(cycle.startDay + cycle.length - 1),
    length: cycle.length,
    status: getCompletedStatus(cycle, countedCycles),
  }));
  summaries.push({
    ...summarisePeriod(currentCycle),
    endDate: null,
    length: null,
    status: 'current',
  });
  return summaries.reverse();
}

function summarisePeriod({ startDay, lastLoggedDay }) {
  return {
    startDate: fromDayNumber(startDay),
    lastLoggedDate: fromDayNumber(lastLoggedDay),
    periodLength: lastLoggedDay - startDay + 1,
  };
}

function getCompletedStatus(cycle, countedCycles) {
  if (cycle.length < CYCLE_LENGTH_RANGE.min) {
    return 'belowRange';
  }
  if (cycle.length > CYCLE_LENGTH_RANGE.max) {
    return 'aboveRange';
  }
  return countedCycles.includes(cycle) ? 'counted' : 'older';
}
