import {
  getEventSchedule,
  listRegisteredRows,
  listUpcomingRows,
} from '../../../src/domain/eventSchedule.js';
import { getEventBadge } from '../../../src/domain/eventState.js';
import { getFormatters } from '../../../src/domain/formatters.js';

const NOW_MS = Date.parse('2026-03-11T09:00:00Z');

function createEvent(startsAt, overrides) {
  const defaults = { timeZone: 'UTC', durationMin: 60, status: 'published', seatsLeft: 3 };
  return { id: startsAt, startsAt, ...defaults, ...overrides };
}

function listHeadings(events, firstWeekday = 1) {
  const options = { today: '2026-03-11', firstWeekday, formatters: getFormatters('en-GB') };
  return listUpcomingRows(events, options).map(row => row.heading);
}

test.each([
  ['3 seats left', {}],
  ['1 seat left', { seatsLeft: 1 }],
  ['Full · waitlist open', { seatsLeft: 0 }],
  ['Full', { seatsLeft: 0, isWaitlistFull: true }],
  ['You’re going', { seatsLeft: 0, registrationStatus: 'registered' }],
  ['No. 4 on the waitlist', { registrationStatus: 'waitlisted', waitlistPosition: 4 }],
  ['Cancelled', { status: 'cancelled', registrationStatus: 'registered' }],
  ['Started', { startsAt: '2026-03-11T09:00:00Z' }],
  ['Ended', { startsAt: '2026-03-11T08:00:00Z', registrationStatus: 'registered' }],
])('the badge reads "%s" for %j', (expectedLabel, overrides) => {
  const event = createEvent('2026-03-13T08:00:00Z', overrides);

  expect(getEventBadge(event, NOW_MS).label).toBe(expectedLabel);
});

test('heads this week, the rest of the month, later months and later years', () => {
  const dates = ['2026-03-13', '2026-03-15', '2026-03-16', '2026-04-01', '2027-03-01'];

  expect(listHeadings(dates.map(date => createEvent(`${date}T08:00:00Z`)))).toEqual([
    'This week',
    null,
    'Later in March',
    'April',
    'March 2027',
  ]);
});

test('Sunday is next week when the week starts on Sunday', () => {
  expect(listHeadings([createEvent('2026-03-15T08:00:00Z')], 0)).toEqual(['Later in March']);
});

test('does not repeat a heading when venue dates go backwards across zones', () => {
  const events = [
    createEvent('2026-03-15T08:00:00Z'),
    createEvent('2026-03-15T20:00:00Z', { timeZone: 'Asia/Tokyo' }),
    createEvent('2026-03-15T21:00:00Z'),
  ];

  expect(listHeadings(events)).toEqual(['This week', 'Later in March', null]);
});

test('lists an event that arrives on two pages once', () => {
  const event = createEvent('2026-03-13T08:00:00Z');

  expect(listHeadings([event, event])).toHaveLength(1);
});

test("lists the member's coming events first, then past ones from the latest", () => {
  const events = ['01', '05', '13'].map(day =>
    createEvent(`2026-03-${day}T08:00:00Z`, { id: day })
  );

  expect(listRegisteredRows(events, NOW_MS).map(row => [row.event.id, row.heading])).toEqual([
    ['13', 'Coming up'],
    ['05', 'Past'],
    ['01', null],
  ]);
});

test('needs no zone label when two zones show the same time', () => {
  const event = createEvent('2026-03-13T08:00:00Z', { timeZone: 'Europe/Lisbon' });

  expect(getEventSchedule(event, 'Europe/London').phoneStart).toBeNull();
});

test('the end time follows a clock change during the event', () => {
  const event = createEvent('2026-03-29T00:30:00Z', { timeZone: 'Europe/Berlin' });

  expect(getEventSchedule(event, 'UTC').end.time).toBe('03:30');
});
