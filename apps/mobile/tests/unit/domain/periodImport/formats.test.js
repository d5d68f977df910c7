import { parsePeriodFile } from '../../../../src/domain/periodImport/index.js';
import { readImportFixture } from '../../../support/periodFiles.js';

const today = '2026-04-10';
const EXPECTED_DAYS = [
  { date: '2026-03-01', flow: 'light' },
  { date: '2026-03-02', flow: 'heavy' },
  { date: '2026-03-03', flow: 'medium' },
  { date: '2026-03-29', flow: 'heavy' },
];

function createFloText(cycle) {
  return JSON.stringify({ operationalData: { cycles: [cycle] } });
}

test.each([
  ['clue-measurements.json', 'clue', 1],
  ['clue-backup.cluedata', 'clue', 1],
  ['flo.json', 'flo', 0],
  ['drip.csv', 'drip', 1],
  ['ritu.csv', 'spreadsheet', 0],
])('reads the period days of %s', (fileName, source, spottingCount) => {
  expect(parsePeriodFile(readImportFixture(fileName), { today })).toEqual({
    source,
    periodDays: EXPECTED_DAYS,
    futureCount: 1,
    spottingCount,
  });
});

test('reads JSON that starts with a byte-order mark', () => {
  const text = `\uFEFF${readImportFixture('flo.json')}`;
  expect(parsePeriodFile(text, { today }).periodDays).toEqual(EXPECTED_DAYS);
});

test('reads a drip file that a spreadsheet saved again', () => {
  const text = 'date;bleeding.value;bleeding.exclude\n25.03.2026;2;FALSE\n26.03.2026;2;TRUE';
  expect(parsePeriodFile(text, { today }).periodDays).toEqual([
    { date: '2026-03-25', flow: 'medium' },
  ]);
});

test('gives Flo days without an intensity no flow', () => {
  const text = createFloText({
    period_start_date: '2026-03-01 00:00:00.0',
    period_end_date: '2026-03-02 00:00:00.0',
    period_intensity: '{"1":2}',
  });
  expect(parsePeriodFile(text, { today }).periodDays).toEqual([
    { date: '2026-03-01', flow: null },
    { date: '2026-03-02', flow: 'medium' },
  ]);
});

test('keeps the part of a period that is not in the future', () => {
  const text = createFloText({ period_start_date: '2026-04-10', period_end_date: '2026-04-14' });
  expect(parsePeriodFile(text, { today })).toMatchObject({
    periodDays: [{ date: '2026-04-10', flow: null }],
    futureCount: 4,
  });
});

test('keeps a Clue period day that also has spotting', () => {
  const text = JSON.stringify([
    { type: 'spotting', date: '2026-03-01', value: [{ option: 'red' }] },
    { type: 'period', date: '2026-03-01', value: [{ option: 'light' }] },
  ]);
  expect(parsePeriodFile(text, { today })).toMatchObject({
    periodDays: [{ date: '2026-03-01', flow: 'light' }],
    spottingCount: 0,
  });
});
