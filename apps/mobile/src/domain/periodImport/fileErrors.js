import { PeriodImportError } from './PeriodImportError.js';

const MAX_FILE_SIZE_MB = 50;
// Imported days wait in the sync queue, and Android cannot read a stored value over 2 MB.
const MAX_PERIOD_DAY_COUNT = 5000;

const FILE_ERROR_MESSAGES = {
  too_large: `This file is larger than ${MAX_FILE_SIZE_MB} MB, which is the most that Ritu can read.`,
  too_many_days:
    `This file has more than ${MAX_PERIOD_DAY_COUNT} period days, which is the most that Ritu can ` +
    'import. Check that it lists only the days of your periods.',
  empty: 'This file is empty.',
  zip:
    'This is a ZIP archive. Unzip it, then choose the file inside: measurements.json from Clue, ' +
    'the .json file from Flo, or the .csv file from drip.',
  workbook: 'This is a spreadsheet in its own format. Save it as CSV, then choose that file.',
  unreadable: 'Ritu cannot read this file as text. If it is a spreadsheet, save it as “CSV UTF-8”.',
  invalid_json:
    'This JSON file is incomplete or damaged. Export it again, then choose the new file.',
  unrecognised:
    'Ritu does not recognise this file. It reads exports from Clue, Flo and drip, Ritu’s own ' +
    'CSV, and a spreadsheet saved as CSV with a “date” or “start” column.',
};

/** Creates the error for a fault of the whole file, as opposed to one of its rows. */
export function createFileError(code) {
  return new PeriodImportError(code, FILE_ERROR_MESSAGES[code]);
}

export function validatePeriodDayCount(periodDayCount) {
  if (periodDayCount > MAX_PERIOD_DAY_COUNT) {
    throw createFileError('too_many_days');
  }
}

/** Throws for a file that can be refused by its name or size in bytes, before it is read. */
export function validateFileMetadata({ name, size }) {
  if (/\.zip$/i.test(name)) {
    throw createFileError('zip');
  }
  if (/\.(xlsx?|ods|numbers)$/i.test(name)) {
    throw createFileError('workbook');
  }
  if (size > MAX_FILE_SIZE_MB * 1024 * 1024) {
    throw createFileError('too_large');
  }
}
