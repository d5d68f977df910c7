import { getDayStatus } from '../../../src/domain/cycleForecast.js';
import { listDates } from '../../../src/domain/dates.js';
import { createForecast } from '../../support/forecast.js';

const EMPTY_STATUS = { cycleDay: null, phase: null, dayState: null };

function testStatuses(forecastInput, rows) {
  test.each(rows)('%s is day %p, phase %p, state %p', (date, cycleDay, phase, dayState) => {
    const status = getDayStatus(createForecast(forecastInput), date);
    expect(status).toEqual({ cycleDay, phase, dayState });
  });
}

describe('with 1-5 March logged, on 11 March', () => {
  testStatuses({ periodDates: listDates('2026-03-01', '2026-03-05'), today: '2026-03-11' }, [
    ['2026-02-28', null, null, null],
    ['2026-03-01', 1, 'menstrual', 'logged'],
    ['2026-03-05', 5, 'menstrual', 'logged'],
    ['2026-03-06', 6, 'follicular', null],
    ['2026-03-09', 9, 'follicular', null],
    ['2026-03-10', 10, 'follicular', 'fertile'],
    ['2026-03-13', 13, 'follicular', 'fertile'],
    ['2026-03-14', 14, 'ovulatory', 'fertile'],
    ['2026-03-15', 15, 'ovulatory', 'ovulation'],
    ['2026-03-16', 16, 'ovulatory', 'fertile'],
    ['2026-03-17', 17, 'luteal', null],
    ['2026-03-28', 28, 'luteal', null],
    ['2026-03-29', 1, 'menstrual', 'predicted'],
    ['2026-04-02', 5, 'menstrual', 'predicted'],
    ['2026-04-03', 6, 'follicular', null],
    ['2026-04-12', 15, 'ovulatory', 'ovulation'],
    ['2026-04-26', 1, 'menstrual', 'predicted'],
    ['2026-05-10', 15, 'ovulatory', 'ovulation'],
    ['2026-05-24', 1, 'menstrual', 'predicted'],
    ['2026-05-28', 5, 'menstrual', 'predicted'],
    ['2026-05-29', null, null, null],
  ]);
});

describe('with only 1 March logged, on 3 March', () => {
  testStatuses({ today: '2026-03-03' }, [
    ['2026-03-02', 2, 'menstrual', null],
    ['2026-03-03', 3, 'menstrual', 'predicted'],
    ['2026-03-05', 5, 'menstrual', 'predicted'],
    ['2026-03-06', 6, 'follicular', null],
  ]);
});

describe('with 1-2 March logged', () => {
  const periodDates = ['2026-03-01', '2026-03-02'];

  describe('on 4 March', () => {
    testStatuses({ periodDates, today: '2026-03-04' }, [
      ['2026-03-05', 5, 'menstrual', 'predicted'],
    ]);
  });

  describe('on 5 March', () => {
    testStatuses({ periodDates, today: '2026-03-05' }, [['2026-03-05', 5, 'follicular', null]]);
  });
});

describe('with an unlogged day inside a period', () => {
  testStatuses({ periodDates: ['2026-03-01', '2026-03-03'], today: '2026-03-20' }, [
    ['2026-03-02', 2, 'menstrual', null],
  ]);
});

describe('with a single logged date three days before the next start', () => {
  testStatuses({ periodDates: ['2026-03-01', '2026-03-04'], today: '2026-03-20' }, [
    ['2026-03-03', 3, 'menstrual', null],
    ['2026-03-04', 1, 'menstrual', 'logged'],
  ]);
});

describe('with a 21-day cycle and a 10-day period', () => {
  testStatuses({ today: '2026-03-01', avgCycleLength: 21, avgPeriodLength: 10 }, [
    ['2026-03-08', 8, 'menstrual', 'predicted'],
    ['2026-03-10', 10, 'menstrual', 'predicted'],
    ['2026-03-11', 11, 'luteal', null],
    ['2026-03-21', 21, 'luteal', null],
  ]);
});

describe('with a period logged into the fertile window', () => {
  testStatuses({ periodDates: listDates('2026-03-01', '2026-03-15'), today: '2026-03-20' }, [
    ['2026-03-15', 15, 'menstrual', 'logged'],
    ['2026-03-16', 16, 'ovulatory', 'fertile'],
  ]);
});

describe('in a completed 26-day cycle', () => {
  testStatuses({ periodDates: ['2026-03-01', '2026-03-27'], today: '2026-04-01' }, [
    ['2026-03-13', 13, 'ovulatory', 'ovulation'],
    ['2026-03-26', 26, 'luteal', null],
  ]);
});

describe('in a completed 60-day cycle', () => {
  testStatuses({ periodDates: ['2026-03-01', '2026-04-30'], today: '2026-05-01' }, [
    ['2026-03-05', 5, 'menstrual', null],
    ['2026-03-06', 6, null, null],
    ['2026-04-16', 47, null, null],
  ]);
});

describe('on the predicted start', () => {
  testStatuses({ today: '2026-03-29' }, [
    ['2026-03-29', 29, 'luteal', 'predicted'],
    ['2026-03-30', 2, 'menstrual', 'predicted'],
  ]);
});

describe('one day late', () => {
  testStatuses({ today: '2026-03-30' }, [
    ['2026-03-15', 15, 'ovulatory', 'ovulation'],
    ['2026-03-29', 29, 'luteal', null],
    ['2026-03-30', 30, 'luteal', null],
    ['2026-03-31', null, null, 'predicted'],
    ['2026-04-10', null, null, null],
    ['2026-04-12', null, null, null],
    ['2026-04-26', null, null, 'predicted'],
  ]);
});

describe('200 days late', () => {
  testStatuses({ today: '2026-10-15' }, [
    ['2026-04-26', 57, 'luteal', null],
    ['2026-10-15', 229, 'luteal', null],
    ['2026-10-16', null, null, null],
  ]);
});

describe('while paused', () => {
  testStatuses({ periodDates: ['2026-02-01', '2026-03-01'], today: '2026-03-02', isPaused: true }, [
    ['2026-02-15', 15, 'ovulatory', 'ovulation'],
    ['2026-03-01', 1, 'menstrual', 'logged'],
    ['2026-03-02', null, null, null],
    ['2026-03-15', null, null, null],
    ['2026-03-29', null, null, null],
  ]);
});

describe('with a logged date ahead of today', () => {
  testStatuses({ periodDates: ['2026-03-01', '2026-03-27'], today: '2026-03-26' }, [
    ['2026-03-27', 27, 'luteal', 'logged'],
  ]);
});

test('gives no status without logged dates', () => {
  const forecast = createForecast({ periodDates: [], today: '2026-03-10' });
  expect(getDayStatus(forecast, '2026-03-10')).toEqual(EMPTY_STATUS);
});
