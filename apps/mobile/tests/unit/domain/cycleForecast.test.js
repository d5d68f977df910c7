import { listDates } from '../../../src/domain/dates.js';
import { createForecast, listStartDates } from '../../support/forecast.js';

function createForecastFromLengths(cycleLengths, cycleSettings) {
  const periodDates = listStartDates(cycleLengths);
  return createForecast({ periodDates, today: '2026-03-10', ...cycleSettings });
}

describe('grouping', () => {
  test('joins logged dates that differ by two days', () => {
    const periodDates = ['2026-10-13', '2026-10-14', '2026-10-16'];
    expect(createForecast({ periodDates, today: '2026-10-20' }).nextStartDate).toBe('2026-11-10');
  });

  test('separates logged dates that differ by three days', () => {
    const periodDates = ['2026-10-13', '2026-10-14', '2026-10-17'];
    expect(createForecast({ periodDates, today: '2026-10-20' }).nextStartDate).toBe('2026-11-14');
  });
});

describe('average cycle length', () => {
  test.each([
    ['rounds half up', [28, 29], 29],
    ['filters before taking the last six', [35, 28, 28, 28, 28, 28, 50], 29],
    ['takes only the last six', [45, 28, 28, 28, 28, 28, 28], 28],
    ['counts 21 and 45 days', [21, 45], 33],
    ['ignores 20 and 46 days', [20, 30, 46], 30],
    ['survives a 368-day gap', [30, 30, 368], 30],
  ])('%s', (_, cycleLengths, expectedAverage) => {
    expect(createForecastFromLengths(cycleLengths).averageCycleLength).toBe(expectedAverage);
  });

  test('is the setting when no cycle is in range', () => {
    expect(createForecastFromLengths([50, 50], { avgCycleLength: 45 }).averageCycleLength).toBe(45);
  });

  test('replaces the setting once a cycle is counted', () => {
    const periodDates = ['2026-01-01', '2026-01-27', '2026-02-26', '2026-04-27'];
    const forecast = createForecast({ periodDates, today: '2026-05-01', avgCycleLength: 35 });
    expect(forecast.nextStartDate).toBe('2026-05-25');
  });
});

describe('prediction interval', () => {
  test.each([
    ['4 days with no counted cycle', [], '2026-03-25', '2026-04-02'],
    ['4 days with two counted cycles', [28, 28], '2026-03-25', '2026-04-02'],
    ['at least 2 days', [28, 28, 28], '2026-03-27', '2026-03-31'],
    ['an exact deviation of 3', [25, 28, 31], '2026-03-26', '2026-04-01'],
    ['a deviation of 2.3 rounded up', [26, 26, 30, 30], '2026-03-26', '2026-04-01'],
    ['at most 5 days', [21, 21, 42], '2026-03-24', '2026-04-03'],
  ])('extends by %s', (_, cycleLengths, startDate, endDate) => {
    const { predictionInterval } = createForecastFromLengths(cycleLengths);
    expect(predictionInterval).toEqual({ startDate, endDate });
  });
});

describe('due and late', () => {
  test.each([
    ['2026-03-28', { isDue: false, isLate: false, lateDayCount: 0 }],
    ['2026-03-29', { isDue: true, isLate: false, lateDayCount: 0 }],
    ['2026-03-30', { isDue: false, isLate: true, lateDayCount: 1 }],
  ])('on %s is %j', (today, expectedFlags) => {
    expect(createForecast({ today })).toMatchObject(expectedFlags);
  });

  test('keeps nextStartDate while late', () => {
    expect(createForecast({ today: '2026-10-15' }).nextStartDate).toBe('2026-03-29');
  });

  test.each([
    ['2026-04-11', false],
    ['2026-04-12', true],
  ])('on %s hasLateOptions is %p', (today, expected) => {
    expect(createForecast({ today }).hasLateOptions).toBe(expected);
  });

  test.each(['2026-03-29', '2026-03-30'])('applies neither on the logged date %s', today => {
    const forecast = createForecast({ periodDates: listDates('2026-03-01', today), today });
    expect(forecast).toMatchObject({ isDue: false, isLate: false });
  });
});

test('predicts nothing without logged dates', () => {
  expect(createForecast({ periodDates: [], today: '2026-03-10' })).toMatchObject({
    hasPeriods: false,
    averageCycleLength: 28,
    nextStartDate: null,
    predictionInterval: null,
    isLate: false,
  });
});

test('predicts nothing and is never late while paused', () => {
  expect(createForecast({ today: '2026-06-01', isPaused: true })).toMatchObject({
    isPaused: true,
    nextStartDate: null,
    predictionInterval: null,
    isLate: false,
  });
});

describe('a logged date ahead of today', () => {
  const periodDates = ['2026-03-01', '2026-03-27'];

  test('moves no estimate', () => {
    expect(createForecast({ periodDates, today: '2026-03-26' }).nextStartDate).toBe('2026-03-29');
  });

  test('counts once it arrives', () => {
    expect(createForecast({ periodDates, today: '2026-03-27' }).nextStartDate).toBe('2026-04-22');
  });
});
