import Papa from 'papaparse';

/** Writes `{ date, flow }` days, oldest first, as the CSV that `parsePeriodFile` reads back. */
export function formatPeriodCsv(periodDays) {
  const rows = [...periodDays]
    .sort((first, second) => (first.date < second.date ? -1 : 1))
    .map(({ date, flow }) => [date, flow]);
  return `${Papa.unparse([['date', 'flow'], ...rows])}\r\n`;
}
