import { DEFAULT_CYCLE_SETTINGS } from '../../src/domain/constants.js';
import { buildCycleForecast } from '../../src/domain/cycleForecast.js';
import { addDays } from '../../src/domain/dates.js';

/** Builds a forecast; by default only 1 March 2026 is logged, with settings of 28 and 5 days. */
export function createForecast({ periodDates = ['2026-03-01'], today, ...cycleSettings }) {
  return buildCycleForecast({
    periodDates,
    cycleSettings: { ...DEFAULT_CYCLE_SETTINGS, ...cycleSettings },
    today,
  });
}

/** Returns the start dates that give `cycleLengths` (oldest first) and end on `lastStartDate`. */
export function listStartDates(cycleLengths, lastStartDate = '2026-03-01') {
  return cycleLengths.reduceRight(
    (startDates, length) => [addDays(startDates[0], -length), ...startDates],
    [lastStartDate]
  );
}
