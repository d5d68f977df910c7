import { getAverageLength, getPredictionMargin, listCountedCycles } from './cycleStatistics.js';
import { fromDayNumber, toDayNumber } from './dates.js';
import { groupPeriods, MAX_DAY_DIFFERENCE_IN_PERIOD } from './periods.js';

export { getDayStatus } from './dayStatus.js';

const PREDICTED_CYCLE_COUNT = 3;
const LATE_OPTIONS_MIN_DAY_COUNT = 14;

const NO_PREDICTION = {
  nextStartDate: null,
  predictionInterval: null,
  isDue: false,
  isLate: false,
  lateDayCount: 0,
  hasLateOptions: false,
  predictedCycles: [],
};

/**
 * @typedef {object} Cycle Days are day numbers.
 * @property {number} startDay
 * @property {number} [lastLoggedDay] Absent from a predicted cycle.
 * @property {number} menstrualEndDay
 * @property {number} length The actual length of a completed cycle, otherwise the average.
 */

/**
 * @typedef {object} CycleForecast
 * @property {string} today
 * @property {boolean} hasPeriods Whether a date on or before `today` is logged.
 * @property {boolean} isPaused
 * @property {number} averageCycleLength The setting when `countedCycles` is empty.
 * @property {string | null} nextStartDate Null without periods and while paused.
 * @property {{ startDate: string, endDate: string } | null} predictionInterval
 * @property {boolean} isDue `today` is the predicted start and is not logged.
 * @property {boolean} isLate `today` is after the predicted start and is not logged.
 * @property {number} lateDayCount Days since the predicted start; 0 unless `isLate`.
 * @property {boolean} hasLateOptions Whether to offer adding an earlier period or pausing.
 * @property {number} todayDay
 * @property {Set<number>} loggedDays
 * @property {Cycle[]} completedCycles Oldest first.
 * @property {Cycle[]} countedCycles The completed cycles behind the average.
 * @property {Cycle | null} currentCycle
 * @property {Cycle[]} predictedCycles
 */

/**
 * Derives cycles and predictions from the logged dates. See docs/cycle-rules.md.
 *
 * @param {object} input
 * @param {string[]} input.periodDates 'YYYY-MM-DD' dates in any order.
 * @param {{ avgCycleLength: number, avgPeriodLength: number, isPaused?: boolean }} input.cycleSettings
 * @param {string} input.today
 * @returns {CycleForecast}
 */
export function buildCycleForecast({ periodDates, cycleSettings, today }) {
  const { avgCycleLength, avgPeriodLength: periodLength, isPaused = false } = cycleSettings;
  const todayDay = toDayNumber(today);
  const loggedDays = periodDates.map(toDayNumber);
  // After westward travel a logged date can be ahead of today; it counts once it arrives.
  const periods = groupPeriods(loggedDays.filter(day => day <= todayDay));
  const hasPeriods = periods.length > 0;

  const completedCycles = buildCompletedCycles(periods, periodLength);
  const countedCycles = listCountedCycles(completedCycles);
  const countedLengths = countedCycles.map(cycle => cycle.length);
  const averageCycleLength = getAverageLength(countedLengths) ?? avgCycleLength;
  const currentCycle = hasPeriods
    ? buildCurrentCycle(periods[periods.length - 1], { averageCycleLength, periodLength, todayDay })
    : null;
  const prediction =
    hasPeriods && !isPaused
      ? buildPrediction(currentCycle, { countedLengths, periodLength, todayDay })
      : NO_PREDICTION;

  return {
    today,
    hasPeriods,
    isPaused,
    averageCycleLength,
    todayDay,
    loggedDays: new Set(loggedDays),
    completedCycles,
    countedCycles,
    currentCycle,
    ...prediction,
  };
}

function buildCompletedCycles(periods, periodLength) {
  return periods.slice(0, -1).map(({ startDay, lastLoggedDay }, index) => {
    const length = periods[index + 1].startDay - startDay;
    const isStartOnly = lastLoggedDay === startDay;
    const menstrualEndDay = isStartOnly
      ? startDay + Math.min(periodLength, length) - 1
      : lastLoggedDay;
    return { startDay, lastLoggedDay, menstrualEndDay, length };
  });
}

function buildCurrentCycle(period, { averageCycleLength, periodLength, todayDay }) {
  const { startDay, lastLoggedDay } = period;
  const isStartOnly = lastLoggedDay === startDay;
  const canContinue = todayDay <= lastLoggedDay + MAX_DAY_DIFFERENCE_IN_PERIOD;
  const menstrualEndDay =
    isStartOnly || canContinue
      ? Math.max(lastLoggedDay, startDay + periodLength - 1)
      : lastLoggedDay;
  return { startDay, lastLoggedDay, menstrualEndDay, length: averageCycleLength };
}

function buildPrediction(currentCycle, { countedLengths, periodLength, todayDay }) {
  const { length } = currentCycle;
  const nextStartDay = currentCycle.startDay + length;
  const margin = getPredictionMargin(countedLengths);
  const isTodayLogged = currentCycle.lastLoggedDay === todayDay;
  const isLate = todayDay > nextStartDay && !isTodayLogged;
  const lateDayCount = isLate ? todayDay - nextStartDay : 0;

  return {
    nextStartDate: fromDayNumber(nextStartDay),
    predictionInterval: {
      startDate: fromDayNumber(nextStartDay - margin),
      endDate: fromDayNumber(nextStartDay + margin),
    },
    isDue: todayDay === nextStartDay && !isTodayLogged,
    isLate,
    lateDayCount,
    hasLateOptions: lateDayCount >= LATE_OPTIONS_MIN_DAY_COUNT,
    predictedCycles: Array.from({ length: PREDICTED_CYCLE_COUNT }, (_, index) => {
      const startDay = nextStartDay + index * length;
      return { startDay, menstrualEndDay: startDay + periodLength - 1, length };
    }),
  };
}
