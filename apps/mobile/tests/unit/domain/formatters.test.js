import { getFormatters } from '../../../src/domain/formatters.js';

afterEach(() => jest.restoreAllMocks());

test('uses the Gregorian calendar on an engine that ignores the calendar option', () => {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new DateTimeFormat(locale, { ...options, calendar: undefined })
    );

  expect(getFormatters('th-TH').formatMonthYear('2026-03-01')).toContain('2026');
});

test("accepts a locale that carries Android's regional preferences", () => {
  expect(getFormatters('en-GB-u-fw-sun-mu-celsius').formatDayMonth('2026-03-01')).toBe('1 March');
});
