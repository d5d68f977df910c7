import { getStartDateRange, listOnboardingDates } from '../../../src/domain/onboarding.js';

test('logs one usual period from the start date', () => {
  expect(
    listOnboardingDates({ startDate: '2026-03-01', avgPeriodLength: 3, today: '2026-03-11' })
  ).toEqual(['2026-03-01', '2026-03-02', '2026-03-03']);
});

test('logs no date after today', () => {
  expect(
    listOnboardingDates({ startDate: '2026-03-01', avgPeriodLength: 5, today: '2026-03-02' })
  ).toEqual(['2026-03-01', '2026-03-02']);
});

test('accepts a start from 90 days ago through today', () => {
  expect(getStartDateRange('2026-04-01')).toEqual({ minDate: '2026-01-01', maxDate: '2026-04-01' });
});
