import { getDocumentAsync } from 'expo-document-picker';
import { createDocumentPicker } from '../../../src/adapters/documentPicker.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const FILE = { uri: 'file:///cache/1.csv', name: 'periods.csv', size: 42 };

test('returns the chosen file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ ...FILE, lastModified: 1 }] });
  expect(await createDocumentPicker().pickFile()).toEqual(FILE);
});

test('asks for a copy, so that deleting it leaves the original', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [FILE] });
  await createDocumentPicker().pickFile();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('returns null when cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await createDocumentPicker().pickFile()).toBeNull();
});
