import fc from 'fast-check';
import { fromZonedTime, isValidTimeZone, toZonedTime } from '../../../src/domain/zonedTime.js';

test.each([
  ['2026-03-13T08:00:00.000Z', 'Europe/Lisbon', '2026-03-13', '08:00'],
  ['2026-07-13T08:00:00.000Z', 'Europe/Lisbon', '2026-07-13', '09:00'],
  ['2026-03-13T15:30:00.000Z', 'Asia/Tokyo', '2026-03-14', '00:30'],
  ['2026-03-13T07:30:00.000Z', 'Pacific/Honolulu', '2026-03-12', '21:30'],
  ['2026-03-13T08:00:00.000Z', 'Asia/Kathmandu', '2026-03-13', '13:45'],
  ['2026-03-29T01:00:00.000Z', 'Europe/Berlin', '2026-03-29', '03:00'],
])('%s in %s is %s %s, in both directions', (instant, timeZone, date, time) => {
  expect(toZonedTime(instant, timeZone)).toEqual({ date, time });
  expect(fromZonedTime({ date, time }, timeZone)).toBe(instant);
});

test.each([
  ['Europe/Berlin', '2026-03-29', '02:30'],
  ['America/New_York', '2026-03-08', '02:00'],
  ['Australia/Lord_Howe', '2026-10-04', '02:15'],
])('returns null for a time that %s skips on %s', (timeZone, date, time) => {
  expect(fromZonedTime({ date, time }, timeZone)).toBeNull();
});

test('returns the first occurrence of a repeated time', () => {
  expect(fromZonedTime({ date: '2026-10-25', time: '02:30' }, 'Europe/Berlin')).toBe(
    '2026-10-25T00:30:00.000Z'
  );
});

test('every wall-clock time of every zone survives a round trip', () => {
  const instants = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2030, 0) });
  const timeZones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  fc.assert(
    fc.property(instants, timeZones, (instantMs, timeZone) => {
      const zonedTime = toZonedTime(instantMs, timeZone);
      expect(toZonedTime(fromZonedTime(zonedTime, timeZone), timeZone)).toEqual(zonedTime);
    }),
    { seed: 1, numRuns: 1000 }
  );
});

test.each([
  ['Europe/Lisbon', true],
  ['Europe/Atlantis', false],
  ['+01:00', false],
  [undefined, false],
])('isValidTimeZone(%s) is %s', (timeZone, expected) => {
  expect(isValidTimeZone(timeZone)).toBe(expected);
});

test.each(['Europe/Atlantis', 'GMT+05:30'])(
  "uses the phone's offset for %s, which the engine does not know",
  timeZone => {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(-330);

    expect(toZonedTime('2026-03-13T20:00:00Z', timeZone)).toEqual({
      date: '2026-03-14',
      time: '01:30',
    });
  }
);
