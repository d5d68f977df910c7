import { createFakePrinter } from '../../../../dev/fakes/printer.js';
import { createFakeSharing } from '../../../../dev/fakes/sharing.js';
import { DEFAULT_CYCLE_SETTINGS } from '../../../../src/domain/constants.js';
import { buildCycleForecast } from '../../../../src/domain/cycleForecast.js';
import { getFormatters } from '../../../../src/domain/formatters.js';
import {
  exportPdf,
  MAX_DOCUMENT_BYTES,
  MAX_FULL_SIZE_PHOTO_COUNT,
  MAX_PDF_PHOTO_COUNT,
} from '../../../../src/services/pdf/exportPdf.js';
import { createTestJournal, damageEntry, importTestPhoto } from '../../../support/journal.js';

let journal, adapters, controller;

beforeEach(() => {
  journal = createTestJournal();
  adapters = { ...journal.adapters, printer: createFakePrinter(), sharing: createFakeSharing() };
  controller = new AbortController();
});

function exportMarch(changes, journalRepository = journal.repository) {
  const forecast = buildCycleForecast({
    periodDates: [],
    cycleSettings: DEFAULT_CYCLE_SETTINGS,
    today: '2026-03-31',
  });
  return exportPdf(
    { adapters, journalRepository },
    {
      range: { startDate: '2026-03-01', endDate: '2026-03-31' },
      includesPhotos: true,
      forecast,
      formatters: getFormatters('en-GB'),
      firstWeekday: 1,
      signal: controller.signal,
      onProgress: () => {},
      ...changes,
    }
  );
}

async function saveEntriesWithPhotos(photoCount) {
  for (let index = 0; index < photoCount; index += 1) {
    const id = adapters.random.createUuid();
    const photoIds = [await importTestPhoto(journal, id)];
    await journal.repository.saveEntry({ id, entryDate: '2026-03-10', photoIds, text: 'Photo' });
  }
}

/** Makes the printer leave a file, as the native one does. */
function writePrintedFile(onPrint) {
  const uri = adapters.fileSystem.getCacheUri('Print/1.pdf');
  adapters.printer.printToFile = async () => {
    await adapters.fileSystem.writeFile(uri, '%PDF');
    onPrint?.();
    return uri;
  };
  return uri;
}

const getHtml = () => adapters.printer.documents[0].html;

test('shares the printed file under the dates of the range', async () => {
  await exportMarch();

  expect(adapters.sharing.sharedFiles).toEqual([
    {
      uri: adapters.printer.documents[0].uri,
      fileName: 'ritu-2026-03-01-to-2026-03-31.pdf',
      mimeType: 'application/pdf',
    },
  ]);
});

test('includes the first and last day of the range and nothing outside it', async () => {
  for (const entryDate of ['2026-02-28', '2026-03-01', '2026-03-31', '2026-04-01']) {
    await journal.repository.saveEntry({ entryDate, text: `Written ${entryDate}` });
  }

  await exportMarch();

  expect(getHtml().match(/Written [\d-]+/g)).toEqual(['Written 2026-03-01', 'Written 2026-03-31']);
});

test('rejects a range longer than twelve months', async () => {
  const range = { startDate: '2025-03-01', endDate: '2026-03-01' };

  await expect(exportMarch({ range })).rejects.toThrow(RangeError);
});

test('leaves photos out unless they are requested', async () => {
  await saveEntriesWithPhotos(1);

  await exportMarch({ includesPhotos: false });

  expect(getHtml()).not.toContain('<img');
});

test.each([
  [MAX_FULL_SIZE_PHOTO_COUNT, 'full'],
  [MAX_FULL_SIZE_PHOTO_COUNT + 1, 'thumbnail'],
])('reads %i photos as variant %s', async (photoCount, variant) => {
  await saveEntriesWithPhotos(photoCount);
  const readPhotoUri = jest.spyOn(journal.repository, 'readPhotoUri');

  await exportMarch();

  const variants = readPhotoUri.mock.calls.map(([photo]) => photo.variant);
  expect(variants).toEqual(Array(photoCount).fill(variant));
});

test('refuses more photos than the limit before decrypting any', async () => {
  const photoCount = MAX_PDF_PHOTO_COUNT + 1;
  const repository = {
    readRange: async () => Array(photoCount).fill({ status: 'readable', photoIds: ['photo'] }),
    readPhotoUri: jest.fn(),
  };

  expect(await exportMarch({}, repository)).toEqual({ status: 'tooManyPhotos', photoCount });
  expect(repository.readPhotoUri).not.toHaveBeenCalled();
});

describe('a document over MAX_DOCUMENT_BYTES', () => {
  const OVERSIZED_URI = 'A'.repeat(MAX_DOCUMENT_BYTES);

  test('is printed with thumbnails when those fit', async () => {
    await saveEntriesWithPhotos(1);
    jest
      .spyOn(journal.repository, 'readPhotoUri')
      .mockImplementation(async ({ variant }) => (variant === 'full' ? OVERSIZED_URI : 'small'));

    await exportMarch();

    expect(getHtml().match(/<img[^>]{0,20}/g)).toEqual(['<img alt="" src="small"']);
  });

  test('is refused when thumbnails do not fit', async () => {
    await saveEntriesWithPhotos(1);
    jest.spyOn(journal.repository, 'readPhotoUri').mockResolvedValue(OVERSIZED_URI);

    expect(await exportMarch()).toEqual({ status: 'tooLarge' });
    expect(adapters.printer.documents).toHaveLength(0);
  });
});

test.each([
  [false, 1],
  [true, 0],
])('with appliesPageMargin %s, declares %i @page margin', async (appliesPageMargin, expected) => {
  adapters.printer.appliesPageMargin = appliesPageMargin;

  await exportMarch();

  expect([...getHtml().matchAll(/@page {[^}]*margin:/g)]).toHaveLength(expected);
});

test('reports progress for each photo', async () => {
  await saveEntriesWithPhotos(2);
  const onProgress = jest.fn();

  await exportMarch({ onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([
    { stage: 'entries' },
    { stage: 'photos', completedCount: 0, totalCount: 2 },
    { stage: 'photos', completedCount: 1, totalCount: 2 },
    { stage: 'printing' },
    { stage: 'sharing' },
  ]);
});

test('a cancellation from the event loop stops the export between photos', async () => {
  await saveEntriesWithPhotos(10);
  const readPhotoUri = jest.spyOn(journal.repository, 'readPhotoUri');
  const onProgress = ({ stage }) => stage === 'photos' && setTimeout(() => controller.abort());

  expect(await exportMarch({ onProgress })).toEqual({ status: 'cancelled' });
  expect(readPhotoUri).toHaveBeenCalledTimes(1);
  expect(adapters.printer.documents).toEqual([]);
});

test('a cancellation during printing deletes the file unshared', async () => {
  const uri = writePrintedFile(() => controller.abort());

  await exportMarch();

  expect(adapters.sharing.sharedFiles).toEqual([]);
  expect(await adapters.fileSystem.hasFile(uri)).toBe(false);
});

test('deletes the file when sharing fails', async () => {
  const uri = writePrintedFile();
  adapters.sharing.nextError = new Error('No activity');

  await expect(exportMarch()).rejects.toThrow('No activity');
  expect(await adapters.fileSystem.hasFile(uri)).toBe(false);
});

test('counts a damaged entry and exports the others', async () => {
  const damagedEntry = await journal.repository.saveEntry({ entryDate: '2026-03-02', text: 'One' });
  await journal.repository.saveEntry({ entryDate: '2026-03-03', text: 'Readable text' });
  damageEntry(adapters, damagedEntry.id);

  expect(await exportMarch({}, journal.restart())).toMatchObject({ omittedEntryCount: 1 });
  expect(getHtml()).toContain('Readable text');
});

test('counts a missing photo and exports the others', async () => {
  await saveEntriesWithPhotos(2);
  const { files } = adapters.fileSystem;
  files.delete([...files.keys()].find(uri => uri.endsWith('.full')));

  expect(await exportMarch()).toMatchObject({ status: 'shared', omittedPhotoCount: 1 });
  expect(getHtml().match(/<img/g)).toHaveLength(1);
});
