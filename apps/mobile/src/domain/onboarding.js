import { addDays, listDates } from './dates.js';

export const MAX_START_AGE_DAYS = 90;

/** Returns the inclusive range of dates that onboarding accepts as the last period's start. */
export function getStartDateRange(today) {
  return { minDate: addDays(today, -MAX_START_AGE_DAYS), maxDate: today };
}

/** Returns the dates that onboarding logs: one usual period from `startDate`, up to `today`. */
export function listOnboardingDates({ startDate, avgPeriodLength, today }) {
  return listDates(startDate, addDays(startDate, avgPeriodLength - 1)).filter(
    date => date <= today
  );
}
