import { listDates } from '../../../src/domain/dates.js';
import { findRangeError, getRecentRange } from '../../../src/domain/exportRange.js';

test.each([
  ['2026-03-01', '2027-02-28', null],
  ['2026-03-01', '2027-03-01', 'tooLong'],
  ['2027-03-01', '2028-02-29', null],
  ['2028-02-29', '2029-02-28', null],
  ['2028-02-29', '2029-03-01', 'tooLong'],
  ['2026-03-11', '2026-03-11', null],
  ['2026-03-11', '2026-03-10', 'reversed'],
])('the range error of %s to %s is %s', (startDate, endDate, expectedError) => {
  expect(findRangeError({ startDate, endDate })).toBe(expectedError);
});

test('a recent range starts the day after the same date in the earlier month', () => {
  expect(getRecentRange('2026-03-11', 3)).toEqual({
    startDate: '2025-12-12',
    endDate: '2026-03-11',
  });
});

test('the recent twelve months are a valid range on every day around a leap year', () => {
  const invalidDates = listDates('2027-01-01', '2029-12-31').filter(today =>
    findRangeError(getRecentRange(today, 12))
  );

  expect(invalidDates).toEqual([]);
});
