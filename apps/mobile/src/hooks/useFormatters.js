import { getFormatters } from '../domain/formatters.js';
import { useAdapters } from './useAdapters.js';

/** Returns the date, time and number formatters of the phone's locale. */
export function useFormatters() {
  return getFormatters(useAdapters().localization.getLocale());
}
