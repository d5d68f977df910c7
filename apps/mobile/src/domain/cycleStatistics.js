import { CYCLE_LENGTH_RANGE } from './constants.js';

const MAX_COUNTED_CYCLES = 6;
const MIN_CYCLES_FOR_DEVIATION = 3;
const MARGIN_DAYS = { min: 2, max: 5, default: 4 };

export function isCycleLengthInRange(cycleLength) {
  return cycleLength >= CYCLE_LENGTH_RANGE.min && cycleLength <= CYCLE_LENGTH_RANGE.max;
}

/** Returns the most recent completed cycles whose length is in range, oldest first. */
export function listCountedCycles(completedCycles) {
  return completedCycles
    .filter(cycle => isCycleLengthInRange(cycle.length))
    .slice(-MAX_COUNTED_CYCLES);
}

/** Returns the mean of `cycleLengths`, rounded half up, or null when there are none. */
export function getAverageLength(cycleLengths) {
  if (cycleLengths.length === 0) {
    return null;
  }
  return Math.round(getSum(cycleLengths) / cycleLengths.length);
}

/** Returns how many days the prediction interval reaches to each side of the next start. */
export function getPredictionMargin(cycleLengths) {
  if (cycleLengths.length < MIN_CYCLES_FOR_DEVIATION) {
    return MARGIN_DAYS.default;
  }
  const margin = Math.ceil(getSampleStandardDeviation(cycleLengths));
  return Math.min(Math.max(margin, MARGIN_DAYS.min), MARGIN_DAYS.max);
}

// Integer sums with one final division keep a whole-number result exact, so that rounding up
// never turns 3.0000000000000004 into 4.
function getSampleStandardDeviation(values) {
  const count = values.length;
  const sumOfSquares = getSum(values.map(value => value ** 2));
  return Math.sqrt((count * sumOfSquares - getSum(values) ** 2) / (count * (count - 1)));
}

function getSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}
