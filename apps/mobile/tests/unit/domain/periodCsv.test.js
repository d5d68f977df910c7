import fc from 'fast-check';
import { FLOW_LEVELS } from '../../../src/domain/constants.js';
import { addDays } from '../../../src/domain/dates.js';
import { formatPeriodCsv } from '../../../src/domain/periodCsv.js';
import { parsePeriodFile } from '../../../src/domain/periodImport/index.js';

test('writes a header and one row for each day, oldest first', () => {
  const periodDays = [
    { date: '2026-03-02', flow: null },
    { date: '2026-03-01', flow: 'heavy' },
  ];
  expect(formatPeriodCsv(periodDays)).toBe('date,flow\r\n2026-03-01,heavy\r\n2026-03-02,\r\n');
});

test('imports back to the same days', () => {
  const dayArbitrary = fc.record(
    {
      date: fc.nat(3650).map(offset => addDays('2016-01-01', offset)),
      flow: fc.constantFrom(null, ...FLOW_LEVELS),
    },
    { noNullPrototype: true }
  );
  fc.assert(
    fc.property(fc.uniqueArray(dayArbitrary, { selector: day => day.date }), periodDays => {
      const file = parsePeriodFile(formatPeriodCsv(periodDays), { today: '2026-04-10' });
      expect(new Set(file.periodDays)).toEqual(new Set(periodDays));
    }),
    { seed: 10 }
  );
});
