import Papa from 'papaparse';
import { PeriodImportError } from './PeriodImportError.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 20_000;
const IGNORED_HEADER_TEXT = /\(.*\)|[\s_.*:"-]/g;

// Keys are headers in lower case without spaces, punctuation or a remark in brackets.
const FIELD_BY_HEADER = new Map([
  ['date', 'date'],
  ['flow', 'flow'],
  ['flowlevel', 'flow'],
  ['start', 'start'],
  ['startdate', 'start'],
  ['periodstart', 'start'],
  ['periodstartdate', 'start'],
  ['end', 'end'],
  ['enddate', 'end'],
  ['periodend', 'end'],
  ['periodenddate', 'end'],
  ['bleedingvalue', 'bleedingValue'],
  ['bleedingexclude', 'bleedingExclude'],
]);

/**
 * Reads the known columns of delimited text, and drops all others.
 *
 * @returns {{ fields: string[], rows: object[] } | null} Null when no header is found. A row has a
 *   `location` such as "Row 4" and a trimmed string for each field. Blank rows are left out.
 */
export function readTable(text) {
  // drip doubles quotes in unquoted notes too, and a note that starts with one would swallow the
  // rows after it. No known column contains a quote, so escaped quotes can be dropped.
  const csv = text.replace(/\r\n?/g, '\n').replaceAll('""', '');
  const header = findHeader(csv.slice(0, HEADER_SEARCH_LENGTH));
  if (!header) {
    return null;
  }

  const { data, errors } = Papa.parse(csv, { delimiter: header.delimiter, newline: '\n' });
  if (errors.length > 0) {
    throw new PeriodImportError(
      'invalid_quotes',
      `Row ${errors[0].row + 1} has a quotation mark that is not closed. Remove it and try again.`
    );
  }

  const fields = Object.keys(header.columnIndexes);
  const rows = data
    .map((cells, rowIndex) => createRow(cells, rowIndex, header.columnIndexes))
    .slice(header.rowIndex + 1)
    .filter(row => fields.some(field => row[field] !== ''));
  return { fields, rows };
}

// A title above the header defeats papaparse's own delimiter detection, so the header is the row
// that names the most known columns under any delimiter.
function findHeader(csv) {
  const candidates = DELIMITERS.flatMap(delimiter =>
    Papa.parse(csv, { delimiter, newline: '\n' }).data.map((cells, rowIndex) => ({
      delimiter,
      rowIndex,
      columnIndexes: getColumnIndexes(cells),
    }))
  ).filter(({ columnIndexes }) => 'date' in columnIndexes || 'start' in columnIndexes);

  return candidates.reduce(
    (best, candidate) => (countColumns(candidate) > countColumns(best) ? candidate : best),
    candidates[0]
  );
}

function countColumns({ columnIndexes }) {
  return Object.keys(columnIndexes).length;
}

function getColumnIndexes(cells) {
  const columnIndexes = {};
  cells.forEach((cell, columnIndex) => {
    const field = cell && FIELD_BY_HEADER.get(cell.toLowerCase().replace(IGNORED_HEADER_TEXT, ''));
    if (field) {
      columnIndexes[field] ??= columnIndex;
    }
  });
  return columnIndexes;
}

function createRow(cells, rowIndex, columnIndexes) {
  const row = { location: `Row ${rowIndex + 1}` };
  for (const [field, columnIndex] of Object.entries(columnIndexes)) {
    row[field] = cells[columnIndex]?.trim() ?? '';
  }
  return row;
}
