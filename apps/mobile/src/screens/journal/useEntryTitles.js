import { useSelector } from 'react-redux';
import { getDayStatus } from '../../domain/cycleForecast.js';
import { formatEntryDate, formatEntryMonth } from '../../domain/journalSummary.js';
import { formatDayStatus } from '../../domain/labels.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { selectForecast } from '../../store/memberSelectors.js';

/** Returns how an entry's date reads: "Yesterday", "March" and "Day 10 · Follicular" (or null). */
export function useEntryTitles(entryDate, { isShort } = {}) {
  const forecast = useSelector(selectForecast);
  const context = { today: forecast.today, formatters: useFormatters(), isShort };
  return {
    dateTitle: formatEntryDate(entryDate, context),
    monthTitle: formatEntryMonth(entryDate, context),
    cycleTitle: formatDayStatus(getDayStatus(forecast, entryDate)),
  };
}
