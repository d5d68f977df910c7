// A date is a 'YYYY-MM-DD' string with no time zone. A day number counts days since 1970-01-01.
// Both conversions use UTC, which has no clock changes, so the phone's zone never affects them.

const MS_PER_DAY = 86_400_000;
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

export function toDayNumber(date) {
  return Date.parse(date) / MS_PER_DAY;
}

export function fromDayNumber(dayNumber) {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date, dayCount) {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns the number of days from `fromDate` to `toDate`; negative when `toDate` is earlier. */
export function getDayDifference(fromDate, toDate) {
  return toDayNumber(toDate) - toDayNumber(fromDate);
}

/** Returns every date from `startDate` through `endDate`; empty when `endDate` is earlier. */
export function listDates(startDate, endDate) {
  const dates = [];
  const endDay = toDayNumber(endDate);
  for (let day = toDayNumber(startDate); day <= endDay; day += 1) {
    dates.push(fromDayNumber(day));
  }
  return dates;
}

/** Returns whether `value` is a 'YYYY-MM-DD' string that names a day of the calendar. */
export function isValidDate(value) {
  if (typeof value !== 'string' || !DATE_PATTERN.test(value)) {
    return false;
  }
  // Date.parse rolls 30 February over into March, so the round trip is the check.
  const dayNumber = toDayNumber(value);
  return !Number.isNaN(dayNumber) && fromDayNumber(dayNumber) === value;
}

export function getYear(date) {
  return Number(date.slice(0, 4));
}

/** Returns the 'YYYY-MM' month of `date`. */
export function getMonth(date) {
  return date.slice(0, 7);
}

export function getDayOfMonth(date) {
  return Number(date.slice(8));
}

/** Returns the column of `date`, 0 to 6, in a week that starts on `firstWeekday` (0 is Sunday). */
export function getWeekdayIndex(date, firstWeekday) {
  return (new Date(date).getUTCDay() - firstWeekday + 7) % 7;
}

/** Returns every date of the 'YYYY-MM' `month`. */
export function listMonthDates(month) {
  const firstDate = `${month}-01`;
  return listDates(firstDate, addDays(firstDate, 30)).filter(date => getMonth(date) === month);
}
