import { createCellDateParser } from './cellDates.js';
import { PeriodImportError, quoteValue } from './PeriodImportError.js';
import { getFlowForIntensity } from './records.js';

export function isDripTable({ fields }) {
  return fields.includes('date') && fields.includes('bleedingValue');
}

export function readDripTable({ rows }) {
  // drip writes ISO dates and "true", but a spreadsheet that saved the file again may not have.
  const parseDate = createCellDateParser(rows.map(row => row.date));
  return rows
    .filter(row => row.bleedingValue !== '' && row.bleedingExclude?.toLowerCase() !== 'true')
    .map(row => ({ date: parseDate(row.date, row.location), flow: parseBleedingValue(row) }));
}

function parseBleedingValue({ bleedingValue, location }) {
  const flow = Number(bleedingValue) === 0 ? 'spotting' : getFlowForIntensity(bleedingValue);
  if (!flow) {
    throw new PeriodImportError(
      'invalid_flow',
      `${location} has the bleeding value ${quoteValue(bleedingValue)}. drip uses 0, 1, 2 or 3.`
    );
  }
  return flow;
}
