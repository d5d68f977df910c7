import { listDates } from '../../../src/domain/dates.js';
import { findEarlyStart } from '../../../src/domain/earlyStart.js';

const periodDates = listDates('2026-03-01', '2026-03-05');

test.each([
  ['2026-03-08', ['2026-03-06', '2026-03-07']],
  ['2026-03-09', ['2026-03-06', '2026-03-07', '2026-03-08']],
  ['2026-03-10', []],
  ['2026-03-21', []],
])('reports %s as an early start with gap dates %j', (date, gapDates) => {
  expect(findEarlyStart({ periodDates, addedDates: [date] })).toEqual({
    startDate: date,
    gapDates,
  });
});

test.each([
  ['continues the period', '2026-03-07'],
  ['is 21 days after the previous start', '2026-03-22'],
  ['is before the first period', '2026-02-20'],
])('reports nothing for a date that %s', (_, date) => {
  expect(findEarlyStart({ periodDates, addedDates: [date] })).toBeNull();
});

test.each(['2026-03-14', '2026-03-16'])(
  'reports nothing when %s extends an existing early period',
  date => {
    const input = { periodDates: [...periodDates, '2026-03-15'], addedDates: [date] };
    expect(findEarlyStart(input)).toBeNull();
  }
);

test('reports the first of several added dates as the start', () => {
  const addedDates = ['2026-03-16', '2026-03-15'];
  expect(findEarlyStart({ periodDates, addedDates }).startDate).toBe('2026-03-15');
});
