import fc from 'fast-check';
import { addDays, listDates } from '../../../../src/domain/dates.js';
import { validateFileMetadata } from '../../../../src/domain/periodImport/fileErrors.js';
import { parsePeriodFile } from '../../../../src/domain/periodImport/index.js';
import { PeriodImportError } from '../../../../src/domain/periodImport/PeriodImportError.js';

const today = '2026-04-10';
const MAX_FILE_SIZE = 50 * 1024 * 1024;

test.each([
  ['an empty file', ' \n', /empty/],
  ['unknown JSON', '{"foo":[]}', /Clue, Flo and drip.*spreadsheet/],
  ['a table without a date column', 'name,age\nA,1', /Clue, Flo and drip.*spreadsheet/],
  ['truncated JSON', '[{"type":"period","date":"2026-0', /incomplete or damaged/],
  ['a ZIP archive', 'PK\u0003\u0004\0\0', /ZIP.*measurements\.json/],
  ['UTF-16 text', '\uFFFD\uFFFDd\0a\0t\0e\0', /CSV UTF-8/],
  ['an ambiguous date order', 'date\n01/03/2026\n02/03/2026', /day from the month.*01\/03\/2026/],
  ['a mixed date order', 'date\n25/03/2026\n03/26/2026', /25\/03\/2026.*03\/26\/2026/],
  ['an impossible date', 'Title\n\ndate\n2026-02-30', /Row 4 has “2026-02-30”/],
  ['a date before 1970', 'date\n0226-03-01', /Row 2 has “0226-03-01”/],
  ['a serial number as a date', 'date\n46082', /Row 2 has “46082”/],
  ['a flow without a date', 'date,flow\n,heavy', /Row 2 has no date/],
  ['an unknown flow', 'date,flow\n2026-03-01,lots', /Row 2 has the flow “lots”/],
  ['an unknown drip value', 'date,bleeding.value\n2026-03-01,7', /Row 2.*“7”/],
  ['a reversed range', 'start,end\n2026-03-05,2026-03-01', /Row 2.*ends before it starts/],
  ['a range with a mistyped year', 'start,end\n2025-03-01,2026-03-05', /Row 2.*over 90 days/],
  ['an unclosed quote', 'date,note\n2026-03-01,"a\n2026-03-02,b', /Row 2.*quotation mark/],
  ['a Clue entry with a bad date', '[{"type":"period","date":"soon"}]', /Entry 1 has “soon”/],
  ['a Flo cycle without a start', '{"operationalData":{"cycles":[null]}}', /Cycle 1 has no date/],
])('names the cause for %s', (_, text, expectedMessage) => {
  expect(() => parsePeriodFile(text, { today })).toThrow(expectedMessage);
});

test('shortens a long value in a message', () => {
  expect(() => parsePeriodFile(`date\n${'x'.repeat(5000)}`, { today })).toThrow(/“x{40}…”/);
});

test('throws only PeriodImportError for arbitrary content', () => {
  const textArbitrary = fc.oneof(
    fc.json(),
    fc.json().map(value => `{"operationalData":{"cycles":[${value}]}}`),
    fc.json().map(value => `[{"type":"period","date":"2026-03-01","value":${value}}]`),
    fc.json().map(value => `{"data":[{"day":${value},"period":"light"}]}`),
    fc.string().map(row => `start,end,flow\n${row}`)
  );
  fc.assert(
    fc.property(textArbitrary, text => {
      try {
        return Array.isArray(parsePeriodFile(text, { today }).periodDays);
      } catch (error) {
        return error instanceof PeriodImportError;
      }
    }),
    { seed: 10, numRuns: 1000 }
  );
});

test.each([
  [{ name: 'export.json', size: MAX_FILE_SIZE + 1 }, /larger than 50 MB/],
  [{ name: 'Export.ZIP', size: 10 }, /ZIP archive/],
  [{ name: 'periods.xlsx', size: 10 }, /Save it as CSV/],
])('refuses %j by its metadata', (file, expectedMessage) => {
  expect(() => validateFileMetadata(file)).toThrow(expectedMessage);
});

test('accepts a file of exactly 50 MB', () => {
  expect(() => validateFileMetadata({ name: 'export.json', size: MAX_FILE_SIZE })).not.toThrow();
});

function createCsvOfDays(dayCount) {
  return ['date', ...listDates(addDays(today, 1 - dayCount), today)].join('\n');
}

test('accepts 5,000 period days', () => {
  expect(parsePeriodFile(createCsvOfDays(5000), { today }).periodDays).toHaveLength(5000);
});

test('refuses 5,001 period days', () => {
  expect(() => parsePeriodFile(createCsvOfDays(5001), { today })).toThrow(/more than 5000/);
});
