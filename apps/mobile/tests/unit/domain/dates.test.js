import fc from 'fast-check';
import {
  addDays,
  fromDayNumber,
  getDayDifference,
  getWeekdayIndex,
  isValidDate,
  listDates,
  listMonthDates,
  toDayNumber,
} from '../../../src/domain/dates.js';

test('counts day numbers from 1970-01-01', () => {
  expect(toDayNumber('1970-01-02')).toBe(1);
});

test('converts every day number to a date and back', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 50_000 }), dayNumber => {
      expect(toDayNumber(fromDayNumber(dayNumber))).toBe(dayNumber);
    }),
    { seed: 1 }
  );
});

test.each([
  ['2026-02-28', 1, '2026-03-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2026-01-01', -1, '2025-12-31'],
])('adds to %s %i days', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

test('counts whole days across a clock change', () => {
  expect(getDayDifference('2026-03-01', '2026-03-31')).toBe(30);
});

test('lists both ends of a range', () => {
  expect(listDates('2026-02-28', '2026-03-02')).toEqual(['2026-02-28', '2026-03-01', '2026-03-02']);
});

test('lists nothing when endDate is before startDate', () => {
  expect(listDates('2026-03-02', '2026-03-01')).toEqual([]);
});

test('accepts 29 February of a leap year', () => {
  expect(isValidDate('2028-02-29')).toBe(true);
});

test.each(['2026-02-29', '2026-13-01', '2026-3-1', '2026-03-01T00:00', '', null, 20260301])(
  'rejects %p as a date',
  value => {
    expect(isValidDate(value)).toBe(false);
  }
);

test.each([
  ['2026-02', 28],
  ['2028-02', 29],
  ['2026-12', 31],
])('lists the dates of %s', (month, expectedCount) => {
  expect(listMonthDates(month)).toEqual(listDates(`${month}-01`, `${month}-${expectedCount}`));
});

test.each([
  [0, 0],
  [1, 6],
  [6, 1],
])('with first weekday %i, a Sunday has the weekday index %i', (firstWeekday, expectedIndex) => {
  expect(getWeekdayIndex('2026-03-01', firstWeekday)).toBe(expectedIndex);
});
