import { listDates } from '../../../../src/domain/dates.js';
import { parsePeriodFile } from '../../../../src/domain/periodImport/index.js';
import { readImportFixture } from '../../../support/periodFiles.js';

function parseDays(text) {
  return parsePeriodFile(text, { today: '2026-04-10' }).periodDays;
}

function parseDates(text) {
  return parseDays(text).map(({ date }) => date);
}

test.each([
  ['commas', 'date,flow\n2026-03-01,light\n2026-03-25,'],
  ['semicolons', 'date;flow\n2026-03-01;light\n2026-03-25;'],
  ['tabs', 'date\tflow\n2026-03-01\tlight\n2026-03-25\t'],
  ['a byte-order mark', '\uFEFF"date","flow"\n2026-03-01,light\n2026-03-25,'],
  ['CRLF', 'date,flow\r\n2026-03-01,light\r\n2026-03-25,\r\n'],
  ['mixed line ends', 'date,flow\r2026-03-01,light\r\n2026-03-25,\n'],
  ['any letter case and spacing', ' DATE , Flow \n 2026-03-01 , Light \n2026-03-25,'],
  ['remarks in headers', 'Date (ISO),Flow (optional)\n2026-03-01,light\n2026-03-25,'],
  ['empty rows', '\n,\ndate,flow\n\n2026-03-01,light\n,\n2026-03-25,\n\n'],
  ['a title above the header', 'My periods, 2026\n\ndate;flow\n2026-03-01;light\n2026-03-25;'],
  ['an export date above the header', 'Date:,2026-04-01\ndate,flow\n2026-03-01,light\n2026-03-25'],
  ['other columns', 'note,flow,date\n"a, ""b""\nc",light,2026-03-01\n,,2026-03-25'],
  ['unsorted and repeated rows', 'date,flow\n2026-03-25,\n2026-03-01,\n2026-03-01,light'],
  ['rows without a period', 'date,flow\n2026-03-01,light\n2026-03-09,None\n2026-03-25,'],
  ['a spotting row', 'date,flow\n2026-03-01,light\n2026-03-09,spotting\n2026-03-25,'],
])('reads a sheet with %s', (_, text) => {
  expect(parseDays(text)).toEqual([
    { date: '2026-03-01', flow: 'light' },
    { date: '2026-03-25', flow: null },
  ]);
});

test.each([
  ['2026/03/01', '2026/3/25'],
  ['2026-03-01T23:30:00-08:00', '2026-03-25 00:00:00.0'],
  ['1 March 2026', '25 Mar 2026'],
  ['March 1, 2026', 'Wednesday, March 25th, 2026'],
  ['01-Mar-26', '25-MAR-2026'],
  ['01.03.2026', '25.03.2026'],
  ['1/3/26', '25/3/26'],
  ['3/1/2026 0:00', '3/25/2026 11:59 PM'],
])('reads the dates %s and %s', (firstCell, secondCell) => {
  expect(parseDates(`date\n"${firstCell}"\n"${secondCell}"`)).toEqual(['2026-03-01', '2026-03-25']);
});

test('reads a date whose day and month are equal without other dates', () => {
  expect(parseDates('date\n03/03/2026')).toEqual(['2026-03-03']);
});

test('expands ranges, and takes a start without an end alone', () => {
  expect(parseDates(readImportFixture('ranges.csv'))).toEqual([
    ...listDates('2026-01-30', '2026-02-02'),
    ...listDates('2026-03-01', '2026-03-03'),
    '2026-03-29',
  ]);
});

test('takes the order of day and month from an end date', () => {
  expect(parseDates('Start date,End date\n12/03/2026,13/03/2026')).toEqual([
    '2026-03-12',
    '2026-03-13',
  ]);
});

test('reads a sheet with only a start column', () => {
  expect(parseDates('Start\n2026-03-01')).toEqual(['2026-03-01']);
});
