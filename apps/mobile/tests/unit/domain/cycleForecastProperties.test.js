import fc from 'fast-check';
import { PHASES } from '../../../src/domain/constants.js';
import { getDayStatus } from '../../../src/domain/cycleForecast.js';
import { addDays, listDates } from '../../../src/domain/dates.js';
import { createForecast } from '../../support/forecast.js';

const FIRST_DATE = '2026-01-01';
const CHECKED_DATES = listDates('2025-12-25', '2027-03-01');

const dateArbitrary = fc.integer({ min: 0, max: 300 }).map(offset => addDays(FIRST_DATE, offset));
const inputArbitrary = fc.record({
  periodDates: fc.array(dateArbitrary, { maxLength: 30, size: 'max' }),
  today: dateArbitrary,
  avgCycleLength: fc.integer({ min: 21, max: 45 }),
  avgPeriodLength: fc.integer({ min: 2, max: 10 }),
  isPaused: fc.boolean(),
});

function assertProperty(predicate) {
  fc.assert(fc.property(inputArbitrary, predicate), { seed: 2026 });
}

function listStatuses(input, dates = CHECKED_DATES) {
  const forecast = createForecast(input);
  return dates.map(date => getDayStatus(forecast, date));
}

function listDatesInState(input, dayState) {
  const statuses = listStatuses(input);
  return CHECKED_DATES.filter((_, index) => statuses[index].dayState === dayState);
}

test('ignores the order and repetition of periodDates', () => {
  assertProperty(input => {
    const periodDates = [...input.periodDates].reverse().concat(input.periodDates);
    expect(createForecast({ ...input, periodDates })).toEqual(createForecast(input));
  });
});

test('shows exactly the logged dates as logged', () => {
  assertProperty(input => {
    expect(listDatesInState(input, 'logged')).toEqual([...new Set(input.periodDates)].sort());
  });
});

test('never styles a past date as predicted', () => {
  assertProperty(input => {
    expect(listDatesInState(input, 'predicted').filter(date => date < input.today)).toEqual([]);
  });
});

test('predicts no date while paused', () => {
  assertProperty(input => {
    expect(listDatesInState({ ...input, isPaused: true }, 'predicted')).toEqual([]);
  });
});

test('gives the same phases with and without logged dates ahead of today', () => {
  assertProperty(input => {
    const periodDates = input.periodDates.filter(date => date <= input.today);
    const phases = listStatuses(input).map(status => status.phase);
    expect(listStatuses({ ...input, periodDates }).map(status => status.phase)).toEqual(phases);
  });
});

test('gives today a phase whenever a period is logged and tracking is on', () => {
  assertProperty(input => {
    const periodDates = [FIRST_DATE, ...input.periodDates];
    const [status] = listStatuses({ ...input, periodDates, isPaused: false }, [input.today]);
    expect(PHASES).toContain(status.phase);
  });
});

test('keeps the average within 21-45 days', () => {
  assertProperty(input => {
    const { averageCycleLength } = createForecast(input);
    expect(averageCycleLength).toBeGreaterThanOrEqual(21);
    expect(averageCycleLength).toBeLessThanOrEqual(45);
  });
});

test('gives each day one phase, in order, for all 225 setting pairs', () => {
  expect.assertions(2 * 225);
  for (let avgCycleLength = 21; avgCycleLength <= 45; avgCycleLength += 1) {
    for (let avgPeriodLength = 2; avgPeriodLength <= 10; avgPeriodLength += 1) {
      const input = { today: '2026-03-01', avgCycleLength, avgPeriodLength };
      const dates = listDates('2026-03-01', addDays('2026-03-01', avgCycleLength - 1));
      const phaseIndexes = listStatuses(input, dates).map(({ phase }) => PHASES.indexOf(phase));
      expect(phaseIndexes).not.toContain(-1);
      expect(phaseIndexes).toEqual([...phaseIndexes].sort());
    }
  }
});
