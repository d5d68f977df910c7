import { formatCount, formatDayStatus } from '../../../src/domain/labels.js';

test.each([
  [{ cycleDay: 9, phase: 'follicular' }, 'Day 9 · Follicular'],
  [{ cycleDay: 52, phase: null }, 'Day 52'],
  [{ cycleDay: null, phase: null }, null],
])('formats the day status %j as %j', (dayStatus, expectedText) => {
  expect(formatDayStatus(dayStatus)).toBe(expectedText);
});

test('uses the singular noun for a count of one only', () => {
  expect([0, 1, 2].map(count => formatCount(count, 'day'))).toEqual(['0 days', '1 day', '2 days']);
});
