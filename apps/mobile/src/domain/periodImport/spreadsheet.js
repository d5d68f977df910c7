import { createCellDateParser } from './cellDates.js';
import { PeriodImportError, quoteValue } from './PeriodImportError.js';
import { listPeriodDates } from './records.js';

const FLOW_BY_CELL = new Map([
  ['', null],
  ['spotting', 'spotting'],
  ['light', 'light'],
  ['medium', 'medium'],
  ['heavy', 'heavy'],
  ['very heavy', 'heavy'],
]);

/** Reads Ritu's own CSV, or a spreadsheet with one day or one range in each row. */
export function readSpreadsheetTable({ rows }) {
  const ranges = rows.map(row => ({ start: row.date, end: '', flow: '', ...row }));
  const parseDate = createCellDateParser(ranges.flatMap(({ start, end }) => [start, end]));

  return ranges.flatMap(({ start, end, flow, location }) => {
    if (flow.toLowerCase() === 'none') {
      return [];
    }
    const startDate = parseDate(start, location);
    const endDate = end ? parseDate(end, location) : startDate;
    const rangeFlow = parseFlow(flow, location);
    return listPeriodDates({ startDate, endDate, location }).map(date => ({
      date,
      flow: rangeFlow,
    }));
  });
}

function parseFlow(cell, location) {
  const flow = FLOW_BY_CELL.get(cell.toLowerCase());
  if (flow === undefined) {
    throw new PeriodImportError(
      'invalid_flow',
      `${location} has the flow ${quoteValue(cell)}. Use light, medium or heavy, or leave it empty.`
    );
  }
  return flow;
}
