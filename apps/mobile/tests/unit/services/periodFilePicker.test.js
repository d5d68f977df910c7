import { createFakeDocumentPicker } from '../../../dev/fakes/documentPicker.js';
import { createFakeFileSystem } from '../../../dev/fakes/fileSystem.js';
import { pickPeriodFile } from '../../../src/services/periodFilePicker.js';
import { stagePickedFile } from '../../support/periodFiles.js';

const VALID_FILE = { name: 'periods.csv', text: 'date\n2026-03-01' };

let adapters;

beforeEach(() => {
  adapters = { documentPicker: createFakeDocumentPicker(), fileSystem: createFakeFileSystem() };
});

function pickFile() {
  return pickPeriodFile(adapters, { today: '2026-04-10' });
}

test('returns null when the picker is cancelled', async () => {
  expect(await pickFile()).toBeNull();
});

test('returns the name and days of the chosen file', async () => {
  await stagePickedFile(adapters, VALID_FILE);
  expect(await pickFile()).toMatchObject({
    name: 'periods.csv',
    periodDays: [{ date: '2026-03-01', flow: null }],
  });
});

test.each([VALID_FILE.text, 'not a table'])('deletes the copy of the file %j', async text => {
  const uri = await stagePickedFile(adapters, { ...VALID_FILE, text });
  await Promise.allSettled([pickFile()]);
  expect(await adapters.fileSystem.hasFile(uri)).toBe(false);
});

test('refuses a file over 50 MB without reading it', async () => {
  await stagePickedFile(adapters, { ...VALID_FILE, size: 51 * 1024 * 1024 });
  const readText = jest.spyOn(adapters.fileSystem, 'readText');
  await expect(pickFile()).rejects.toMatchObject({ code: 'too_large' });
  expect(readText).not.toHaveBeenCalled();
});

test('names the cause when the system cannot decode the file', async () => {
  await stagePickedFile(adapters, VALID_FILE);
  jest.spyOn(adapters.fileSystem, 'readText').mockRejectedValue(new Error('Unknown encoding'));
  await expect(pickFile()).rejects.toThrow(/CSV UTF-8/);
});
