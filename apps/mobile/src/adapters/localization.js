import { getCalendars, getLocales } from 'expo-localization';

const MONDAY = 2;

export function createLocalization() {
  return {
    getLocale: () => getLocales()[0].languageTag,
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    /** Returns 0 for Sunday through 6 for Saturday; expo-localization counts from 1. */
    getFirstWeekday: () => (getCalendars()[0].firstWeekday ?? MONDAY) - 1,
  };
}
