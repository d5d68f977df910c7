import { createFileError, validateFileMetadata } from '../domain/periodImport/fileErrors.js';
import { parsePeriodFile } from '../domain/periodImport/index.js';

/**
 * Lets the member choose a file and parses it. The picker's copy holds everything that the other
 * app exported, so it is deleted whatever the outcome.
 *
 * @returns {Promise<(import('../domain/periodImport/index.js').PeriodFile & { name: string }) | null>}
 *   Null when the picker is cancelled.
 */
export async function pickPeriodFile({ documentPicker, fileSystem }, { today }) {
  const file = await documentPicker.pickFile();
  if (!file) {
    return null;
  }
  try {
    validateFileMetadata(file);
    const text = await fileSystem.readText(file.uri).catch(() => {
      // iOS rejects bytes that are not text in an encoding that it knows.
      throw createFileError('unreadable');
    });
    return { name: file.name, ...parsePeriodFile(text, { today }) };
  } finally {
    await fileSystem.remove(file.uri);
  }
}
