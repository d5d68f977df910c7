import { isCycleLengthInRange } from './cycleStatistics.js';
import { toDayNumber } from './dates.js';

const OVULATION_DAYS_BEFORE_START = 14;
const OVULATORY_PHASE_RADIUS = 1;
const FERTILE_DAYS_BEFORE_OVULATION = 5;
const FERTILE_DAYS_AFTER_OVULATION = 1;

const EMPTY_STATUS = { cycleDay: null, phase: null, dayState: null };

/**
 * @typedef {object} DayStatus
 * @property {number | null} cycleDay 1 on the first day of a period.
 * @property {'menstrual' | 'follicular' | 'ovulatory' | 'luteal' | null} phase
 * @property {'logged' | 'predicted' | 'ovulation' | 'fertile' | null} dayState
 */

/**
 * @param {import('./cycleForecast.js').CycleForecast} forecast
 * @param {string} date
 * @returns {DayStatus}
 */
export function getDayStatus(forecast, date) {
  const day = toDayNumber(date);
  const status = estimateStatus(forecast, day);
  return forecast.loggedDays.has(day) ? { ...status, dayState: 'logged' } : status;
}

function estimateStatus(forecast, day) {
  const { completedCycles, currentCycle, todayDay } = forecast;
  if (!currentCycle) {
    return EMPTY_STATUS;
  }
  if (day < currentCycle.startDay) {
    return getCycleStatus(findCycle(completedCycles, day), day, todayDay);
  }
  if (forecast.isPaused) {
    return day <= currentCycle.lastLoggedDay
      ? getCycleStatus(currentCycle, day, todayDay)
      : EMPTY_STATUS;
  }
  const nextStartDay = currentCycle.startDay + currentCycle.length;
  if (day < nextStartDay || day <= currentCycle.menstrualEndDay) {
    return getCycleStatus(currentCycle, day, todayDay);
  }
  if (day <= todayDay) {
    const cycleDay = day - currentCycle.startDay + 1;
    return { cycleDay, phase: 'luteal', dayState: forecast.isDue ? 'predicted' : null };
  }
  return getPredictedStatus(forecast, day);
}

function getPredictedStatus({ predictedCycles, todayDay }, day) {
  if (day > predictedCycles[predictedCycles.length - 1].menstrualEndDay) {
    return EMPTY_STATUS;
  }
  const status = getCycleStatus(findCycle(predictedCycles, day), day, todayDay);
  if (todayDay <= predictedCycles[0].startDay) {
    return status;
  }
  // The predicted start has passed, so everything counted from it is unknown.
  return { ...EMPTY_STATUS, dayState: status.dayState === 'predicted' ? 'predicted' : null };
}

function getCycleStatus(cycle, day, todayDay) {
  if (!cycle) {
    return EMPTY_STATUS;
  }
  const cycleDay = day - cycle.startDay + 1;
  if (day <= cycle.menstrualEndDay) {
    return { cycleDay, phase: 'menstrual', dayState: day >= todayDay ? 'predicted' : null };
  }
  if (!isCycleLengthInRange(cycle.length)) {
    return { ...EMPTY_STATUS, cycleDay };
  }
  const ovulationDay = cycle.startDay + cycle.length - OVULATION_DAYS_BEFORE_START;
  const ovulationOffset = day - ovulationDay;
  return { cycleDay, phase: getPhase(ovulationOffset), dayState: getDayState(ovulationOffset) };
}

function getPhase(ovulationOffset) {
  if (Math.abs(ovulationOffset) <= OVULATORY_PHASE_RADIUS) {
    return 'ovulatory';
  }
  return ovulationOffset < 0 ? 'follicular' : 'luteal';
}

function getDayState(ovulationOffset) {
  if (ovulationOffset === 0) {
    return 'ovulation';
  }
  const isFertile =
    ovulationOffset >= -FERTILE_DAYS_BEFORE_OVULATION &&
    ovulationOffset <= FERTILE_DAYS_AFTER_OVULATION;
  return isFertile ? 'fertile' : null;
}

// Searches from the end, because screens mostly ask about recent days.
function findCycle(cycles, day) {
  return cycles.findLast(cycle => cycle.startDay <= day);
}
