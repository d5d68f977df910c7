import { listCycles } from '../../../src/domain/cycleHistory.js';
import { createForecast, listStartDates } from '../../support/forecast.js';

test('lists nothing without logged dates', () => {
  expect(listCycles(createForecast({ periodDates: [], today: '2026-03-10' }))).toEqual([]);
});

test('lists the current cycle before the completed ones', () => {
  const periodDates = ['2026-02-01', '2026-02-02', '2026-02-04', '2026-03-01'];
  expect(listCycles(createForecast({ periodDates, today: '2026-03-10' }))).toEqual([
    {
      startDate: '2026-03-01',
      lastLoggedDate: '2026-03-01',
      periodLength: 1,
      endDate: null,
      length: null,
      status: 'current',
    },
    {
      startDate: '2026-02-01',
      lastLoggedDate: '2026-02-04',
      periodLength: 4,
      endDate: '2026-02-28',
      length: 28,
      status: 'counted',
    },
  ]);
});

test('gives the reason why a cycle is not counted', () => {
  const periodDates = listStartDates([30, 28, 28, 28, 28, 28, 28, 20, 46]);
  const cycles = listCycles(createForecast({ periodDates, today: '2026-03-10' }));
  expect(cycles.map(cycle => cycle.status)).toEqual([
    'current',
    'aboveRange',
    'belowRange',
    ...Array(6).fill('counted'),
    'older',
  ]);
});
