import { isClueBackup, isClueMeasurements, readClueBackup, readClueMeasurements } from './clue.js';
import { isDripTable, readDripTable } from './drip.js';
import { createFileError, validatePeriodDayCount } from './fileErrors.js';
import { isFloExport, readFloExport } from './flo.js';
import { isJsonText, parseJson } from './json.js';
import { readSpreadsheetTable } from './spreadsheet.js';
import { readTable } from './table.js';

const ZIP_SIGNATURE = 'PK\u0003\u0004';

const JSON_FORMATS = [
  { source: 'clue', isMatch: isClueMeasurements, read: readClueMeasurements },
  { source: 'clue', isMatch: isClueBackup, read: readClueBackup },
  { source: 'flo', isMatch: isFloExport, read: readFloExport },
];
const TABLE_FORMATS = [
  { source: 'drip', isMatch: isDripTable, read: readDripTable },
  { source: 'spreadsheet', isMatch: () => true, read: readSpreadsheetTable },
];

/**
 * @typedef {object} PeriodFile
 * @property {'clue' | 'flo' | 'drip' | 'spreadsheet'} source
 * @property {{ date: string, flow: string | null }[]} periodDays Sorted by date, one per date.
 * @property {number} futureCount Period days skipped because they are after `today`.
 * @property {number} spottingCount Days skipped because they have only spotting.
 */

/**
 * Reads period days from another tracker's export or a spreadsheet. See docs/import.md.
 *
 * @returns {PeriodFile}
 * @throws {import('./PeriodImportError.js').PeriodImportError} When any part cannot be read.
 */
export function parsePeriodFile(text, { today }) {
  const { source, records } = readRecords(text.replace(/^\uFEFF/, ''));

  const flowByDate = new Map();
  const spottingDates = new Set();
  for (const { date, flow } of records) {
    if (flow === 'spotting') {
      spottingDates.add(date);
    } else {
      flowByDate.set(date, flowByDate.get(date) ?? flow);
    }
  }

  const dates = [...flowByDate.keys()].filter(date => date <= today).sort();
  validatePeriodDayCount(dates.length);
  return {
    source,
    periodDays: dates.map(date => ({ date, flow: flowByDate.get(date) })),
    futureCount: flowByDate.size - dates.length,
    spottingCount: [...spottingDates].filter(date => !flowByDate.has(date)).length,
  };
}

function readRecords(text) {
  validateText(text);
  const [content, formats] = isJsonText(text)
    ? [parseJson(text), JSON_FORMATS]
    : [readTable(text), TABLE_FORMATS];
  const format = content && formats.find(({ isMatch }) => isMatch(content));
  if (!format) {
    throw createFileError('unrecognised');
  }
  return { source: format.source, records: format.read(content) };
}

function validateText(text) {
  if (text.trim() === '') {
    throw createFileError('empty');
  }
  if (text.startsWith(ZIP_SIGNATURE)) {
    throw createFileError('zip');
  }
  if (text.includes('\0')) {
    throw createFileError('unreadable');
  }
}
