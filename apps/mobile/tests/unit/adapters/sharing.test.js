import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createSharing, FILE_RETENTION_MS } from '../../../src/adapters/sharing.js';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { text: 'date\n2026-03-01', fileName: 'dates.csv', mimeType: 'text/csv' };

let sharedFile;

beforeEach(() => {
  jest.useFakeTimers();
  shareAsync.mockImplementation(async (uri, { mimeType }) => {
    const file = new File(uri);
    sharedFile = { uri, mimeType, fileName: file.name, text: await file.text() };
  });
});

afterEach(() => {
  jest.runAllTimers();
  jest.useRealTimers();
});

test('shares text as a named file', async () => {
  await createSharing().shareText(CSV_FILE);

  expect(sharedFile).toMatchObject(CSV_FILE);
});

test('keeps the file after the sheet closes, for the receiving app to read', async () => {
  await createSharing().shareText(CSV_FILE);

  expect(new File(sharedFile.uri).exists).toBe(true);
});

test('shares a second file of the same name under another URI', async () => {
  const sharing = createSharing();
  await sharing.shareText(CSV_FILE);
  const firstUri = sharedFile.uri;

  await sharing.shareText({ ...CSV_FILE, text: 'date' });

  expect(await new File(firstUri).text()).toBe(CSV_FILE.text);
});

test('deletes the file after FILE_RETENTION_MS', async () => {
  await createSharing().shareText(CSV_FILE);

  jest.advanceTimersByTime(FILE_RETENTION_MS);

  expect(new File(sharedFile.uri).exists).toBe(false);
});

test('deletes the file when the sheet fails', async () => {
  shareAsync.mockRejectedValue(new Error('No activity'));

  await expect(createSharing().shareText(CSV_FILE)).rejects.toThrow('No activity');
  expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
});

test('moves an existing file to the shared name', async () => {
  const { uri } = new File(Paths.cache, 'printed.pdf');
  new File(uri).write('%PDF');

  await createSharing().shareFile({ uri, fileName: 'ritu.pdf', mimeType: 'application/pdf' });

  expect(sharedFile).toMatchObject({ fileName: 'ritu.pdf', text: '%PDF' });
  expect(new File(uri).exists).toBe(false);
});

test('deletes a file that an earlier launch left behind', async () => {
  new Directory(Paths.cache, 'exports').create({ idempotent: true });
  const file = new File(Paths.cache, 'exports', 'ritu.pdf');
  file.write('%PDF');

  await createSharing().deleteTemporaryFiles();

  expect(file.exists).toBe(false);
});
