import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createSharing } from '../../../src/adapters/sharing.js';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { text: 'date\n2026-03-01', fileName: 'dates.csv', mimeType: 'text/csv' };

let sharedFile;

beforeEach(() => {
  shareAsync.mockImplementation(async (uri, { mimeType }) => {
    const file = new File(uri);
    sharedFile = { uri, mimeType, fileName: file.name, text: await file.text() };
  });
});

test('shares text as a named file', async () => {
  await createSharing().shareText(CSV_FILE);

  expect(sharedFile).toMatchObject(CSV_FILE);
});

test('deletes the file when the sheet closes', async () => {
  await createSharing().shareText(CSV_FILE);

  expect(new File(sharedFile.uri).exists).toBe(false);
});

test('deletes the file when the sheet fails', async () => {
  shareAsync.mockRejectedValue(new Error('No activity'));

  await expect(createSharing().shareText(CSV_FILE)).rejects.toThrow('No activity');
  expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
});

test('shares an existing file under a new name and leaves no copy', async () => {
  const { uri } = new File(Paths.cache, 'printed.pdf');
  new File(uri).write('%PDF');

  await createSharing().shareFile({ uri, fileName: 'ritu.pdf', mimeType: 'application/pdf' });

  expect(sharedFile).toMatchObject({ fileName: 'ritu.pdf', text: '%PDF' });
  expect([new File(uri).exists, new File(sharedFile.uri).exists]).toEqual([false, false]);
});

test('deletes a file that an earlier launch left behind', async () => {
  new Directory(Paths.cache, 'exports').create();
  const file = new File(Paths.cache, 'exports', 'ritu.pdf');
  file.write('%PDF');

  await createSharing().deleteTemporaryFiles();

  expect(file.exists).toBe(false);
});
