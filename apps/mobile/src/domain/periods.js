/** Two logged days belong to one period when they differ by at most this many days. */
export const MAX_DAY_DIFFERENCE_IN_PERIOD = 2;

/**
 * Groups logged days into periods.
 *
 * @param {number[]} loggedDays Day numbers in any order; duplicates are allowed.
 * @returns {{ startDay: number, lastLoggedDay: number }[]} Periods, oldest first.
 */
export function groupPeriods(loggedDays) {
  const periods = [];
  let period = null;
  // A typed array sorts numerically in native code, which matters on an engine without a JIT.
  for (const day of new Int32Array(loggedDays).sort()) {
    if (period && day - period.lastLoggedDay <= MAX_DAY_DIFFERENCE_IN_PERIOD) {
      period.lastLoggedDay = day;
    } else {
      period = { startDay: day, lastLoggedDay: day };
      periods.push(period);
    }
  }
  return periods;
}
