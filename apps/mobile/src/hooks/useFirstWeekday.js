import { useSelector } from 'react-redux';
import { selectPreferences } from '../store/preferencesSlice.js';
import { useAdapters } from './useAdapters.js';

/** Returns the member's first day of the week, else the phone's: 0 is Sunday. */
export function useFirstWeekday() {
  const { localization } = useAdapters();
  const firstWeekday = useSelector(state => selectPreferences(state).firstWeekday);
  return firstWeekday ?? localization.getFirstWeekday();
}
