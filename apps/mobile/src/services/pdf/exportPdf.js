import { findRangeError } from '../../domain/exportRange.js';
import { renderDocument } from './renderDocument.js';
import { EMBEDDED_FONT_FAMILIES, PAGE } from './renderStyles.js';

// The document holds every photo as base64: about 400 KB at full size and 33 KB as a thumbnail.
export const MAX_FULL_SIZE_PHOTO_COUNT = 24;
export const MAX_PDF_PHOTO_COUNT = 400;

// Android's WebView receives the document as a base64 data URL, and drops one that is over 20 MiB.
export const MAX_DOCUMENT_BYTES = 15_000_000;

/** The photo variants to try, best first. */
function listPhotoVariants(photoCount) {
  return photoCount > MAX_FULL_SIZE_PHOTO_COUNT ? ['thumbnail'] : ['full', 'thumbnail'];
}

async function readFontUris(printer) {
  const fontUris = {};
  for (const fontFamily of EMBEDDED_FONT_FAMILIES) {
    fontUris[fontFamily] = await printer.readFontUri(fontFamily);
  }
  return fontUris;
}

/** Returns data URIs by photo id. A photo that cannot be read is left out. */
async function readPhotoUris(journalRepository, photos, { variant, signal, onProgress }) {
  const photoUris = new Map();
  for (const [index, photo] of photos.entries()) {
    if (signal.aborted) break;
    onProgress({ stage: 'photos', completedCount: index, totalCount: photos.length });
    const uri = await journalRepository.readPhotoUri({ ...photo, variant }).catch(() => null);
    if (uri) photoUris.set(photo.photoId, uri);
  }
  return photoUris;
}

async function printAndShare(
  { printer, sharing, fileSystem },
  html,
  { range, signal, onProgress }
) {
  const uri = await printer.printToFile({ html, page: PAGE });
  try {
    if (signal.aborted) return 'cancelled';
    onProgress({ stage: 'sharing' });
    const fileName = `ritu-${range.startDate}-to-${range.endDate}.pdf`;
    await sharing.shareFile({ uri, fileName, mimeType: 'application/pdf' });
    return 'shared';
  } finally {
    await fileSystem.remove(uri);
  }
}

/**
 * Decrypts a date range, prints it and opens the share sheet.
 *
 * @param {object} request
 * @param {{ startDate: string, endDate: string }} request.range Inclusive, at most 12 months.
 * @param {import('../../domain/cycleForecast.js').CycleForecast} request.forecast
 * @param {object} request.formatters From `getFormatters`.
 * @param {number} request.firstWeekday 0 for Sunday through 6 for Saturday.
 * @param {AbortSignal} request.signal Once aborted, nothing is shared.
 * @param {(progress: { stage: 'entries' | 'photos' | 'printing' | 'sharing',
 *   completedCount?: number, totalCount?: number }) => void} request.onProgress
 * @returns {Promise<{ status: 'cancelled' | 'tooLarge' }
 *   | { status: 'tooManyPhotos', photoCount: number }
 *   | { status: 'shared', omittedEntryCount: number, omittedPhotoCount: number }>}
 */
export async function exportPdf({ adapters, journalRepository }, request) {
  const { range, includesPhotos, forecast, formatters, firstWeekday, signal, onProgress } = request;
  const rangeError = findRangeError(range);
  if (rangeError) {
    throw new RangeError(`range ${range.startDate} to ${range.endDate} is invalid: ${rangeError}`);
  }

  onProgress({ stage: 'entries' });
  const storedEntries = await journalRepository.readRange({ ...range, signal });
  const entries = storedEntries.filter(entry => entry.status === 'readable');
  const photos = includesPhotos
    ? entries.flatMap(entry => entry.photoIds.map(photoId => ({ entryId: entry.id, photoId })))
    : [];
  if (photos.length > MAX_PDF_PHOTO_COUNT) {
    return { status: 'tooManyPhotos', photoCount: photos.length };
  }

  const omittedEntryCount = storedEntries.length - entries.length;
  const content = {
    range,
    forecast,
    formatters,
    firstWeekday,
    entries,
    omittedEntryCount,
    fontUris: await readFontUris(adapters.printer),
    declaresPageMargin: !adapters.printer.appliesPageMargin,
  };

  for (const variant of listPhotoVariants(photos.length)) {
    const photoUris = await readPhotoUris(journalRepository, photos, { ...request, variant });
    if (signal.aborted) return { status: 'cancelled' };

    onProgress({ stage: 'printing' });
    const html = renderDocument({ ...content, photoUris, photoVariant: variant });
    if (new TextEncoder().encode(html).length <= MAX_DOCUMENT_BYTES) {
      const status = await printAndShare(adapters, html, request);
      return { status, omittedEntryCount, omittedPhotoCount: photos.length - photoUris.size };
    }
  }
  return { status: 'tooLarge' };
}
