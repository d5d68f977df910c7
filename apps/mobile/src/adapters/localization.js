import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';

const MONDAY = 2;

export function createLocalization() {
  // getLocales is a slow synchronous native call, and every calendar cell asks for the locale.
  // The setting can change only while the member is outside the app.
  let locale = null;
  AppState.addEventListener('change', () => {
    locale = null;
  });

  return {
    getLocale() {
      locale ??= getLocales()[0].languageTag;
      return locale;
    },
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    /** Returns 0 for Sunday through 6 for Saturday; expo-localization counts from 1. */
    getFirstWeekday: () => (getCalendars()[0].firstWeekday ?? MONDAY) - 1,
  };
}
