import { addDays, getMonth, getWeekdayIndex, getYear } from './dates.js';
import { getEventEndMs } from './eventState.js';
import { toZonedTime } from './zonedTime.js';

/**
 * Returns `{ date, time }` at the venue for `start` and `end`. `phoneStart` is the start on the
 * phone's clock, or null when the two clocks agree.
 */
export function getEventSchedule(event, phoneTimeZone) {
  const start = toZonedTime(event.startsAt, event.timeZone);
  const phoneStart = toZonedTime(event.startsAt, phoneTimeZone);
  const isSameClock = phoneStart.date === start.date && phoneStart.time === start.time;
  return {
    start,
    end: toZonedTime(getEventEndMs(event), event.timeZone),
    phoneStart: isSameClock ? null : phoneStart,
  };
}

/**
 * Returns a list row `{ event, heading }` for each event, in the given order. The first event of
 * this week, and of each later month, has a heading.
 */
export function listUpcomingRows(events, { today, firstWeekday, formatters }) {
  const weekEndDate = addDays(today, 6 - getWeekdayIndex(today, firstWeekday));

  function getHeading(event) {
    const { date } = toZonedTime(event.startsAt, event.timeZone);
    if (date <= weekEndDate) return 'This week';
    if (getMonth(date) === getMonth(today)) return `Later in ${formatters.formatMonth(date)}`;
    if (getYear(date) === getYear(today)) return formatters.formatMonth(date);
    return formatters.formatMonthYear(date);
  }

  return createRows(events, getHeading);
}

/** Returns rows for the member's own events: those to come, then past ones, latest first. */
export function listRegisteredRows(events, nowMs) {
  const isPast = event => getEventEndMs(event) <= nowMs;
  return createRows(
    [...events.filter(event => !isPast(event)), ...events.filter(isPast).reverse()],
    event => (isPast(event) ? 'Past' : 'Coming up')
  );
}

// Venue dates in different zones are not always ascending, and an event that moves between two
// page loads arrives twice. Neither may repeat a heading or a row.
function createRows(events, getHeading) {
  const usedHeadings = new Set();
  const uniqueEvents = new Map(events.map(event => [event.id, event])).values();
  return Array.from(uniqueEvents, event => {
    const heading = getHeading(event);
    const isFirst = !usedHeadings.has(heading);
    usedHeadings.add(heading);
    return { event, heading: isFirst ? heading : null };
  });
}
