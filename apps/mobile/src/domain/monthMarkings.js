import { getDayStatus } from './cycleForecast.js';
import { listMonthDates } from './dates.js';

/**
 * Returns what each cell of `month` shows, by date. A marking holds nothing else, because a cell
 * renders again whenever its marking changes.
 *
 * @param {{ forecast: object, month: string, journalDates: Set<string> }} input
 */
export function buildMonthMarkings({ forecast, month, journalDates }) {
  return Object.fromEntries(
    listMonthDates(month).map(date => [
      date,
      {
        dayState: getDayStatus(forecast, date).dayState,
        isToday: date === forecast.today,
        hasEntry: journalDates.has(date),
      },
    ])
  );
}
