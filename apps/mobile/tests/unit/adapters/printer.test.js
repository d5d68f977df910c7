import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { createPrinter } from '../../../src/adapters/printer.js';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-asset', () => ({ Asset: { loadAsync: jest.fn() } }));

afterEach(() => jest.restoreAllMocks());

test("prints at the page's size and margins, ignoring the system's text size", async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/1.pdf' });

  const uri = await createPrinter().printToFile({
    html: '<p>Text</p>',
    page: { width: 595, height: 842, margin: 42 },
  });

  expect(uri).toBe('file:///cache/Print/1.pdf');
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Text</p>',
    width: 595,
    height: 842,
    margins: { top: 42, right: 42, bottom: 42, left: 42 },
    textZoom: 100,
  });
});

test.each([
  ['ios', true],
  ['android', false],
])('on %s, appliesPageMargin is %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createPrinter().appliesPageMargin).toBe(expected);
});

test('reads a bundled font as a data URI', async () => {
  const file = new File(Paths.cache, 'font.ttf');
  file.write('font');
  Asset.loadAsync.mockResolvedValue([{ localUri: file.uri }]);

  expect(await createPrinter().readFontUri('Figtree-Regular')).toBe(
    'data:font/ttf;base64,Zm9udA=='
  );
});

test('deletes a PDF that an earlier launch left behind', async () => {
  new Directory(Paths.cache, 'Print').create();
  const file = new File(Paths.cache, 'Print', '1.pdf');
  file.write('%PDF');

  await createPrinter().deleteTemporaryFiles();

  expect(file.exists).toBe(false);
});
