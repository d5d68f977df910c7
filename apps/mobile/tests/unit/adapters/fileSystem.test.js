import { File } from 'expo-file-system';
import { createFakeFileSystem } from '../../../dev/fakes/fileSystem.js';
import { createFileSystem } from '../../../src/adapters/fileSystem.js';

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['createFileSystem', createFileSystem()],
  ['createFakeFileSystem', createFakeFileSystem()],
])('%s', (_name, fileSystem) => {
  const directoryUri = fileSystem.getDocumentUri('user');
  const fileUri = fileSystem.getDocumentUri('user/notes/first');

  afterEach(() => fileSystem.remove(directoryUri));

  test('writes bytes into a directory that does not exist yet', async () => {
    await fileSystem.writeFile(fileUri, new Uint8Array([0, 255]));

    expect([...(await fileSystem.readBytes(fileUri))]).toEqual([0, 255]);
  });

  test('overwrites a file', async () => {
    await fileSystem.writeFile(fileUri, 'old');
    await fileSystem.writeFile(fileUri, 'new');

    expect(await fileSystem.readText(fileUri)).toBe('new');
  });

  test('rejects reading a missing file', async () => {
    await expect(fileSystem.readBytes(fileUri)).rejects.toThrow('does not exist');
  });

  test('lists direct children only', async () => {
    await fileSystem.writeFile(fileUri, 'text');

    expect(await fileSystem.listNames(directoryUri)).toEqual(['notes']);
  });

  test('lists nothing in a missing directory', async () => {
    expect(await fileSystem.listNames(directoryUri)).toEqual([]);
  });

  test('removes a directory with its contents', async () => {
    await fileSystem.writeFile(fileUri, 'text');

    await fileSystem.remove(directoryUri);

    expect(await fileSystem.hasFile(fileUri)).toBe(false);
  });
});

test('a failed write leaves the old content and no partial file', async () => {
  const fileSystem = createFileSystem();
  const fileUri = fileSystem.getCacheUri('atomic/file');
  await fileSystem.writeFile(fileUri, 'old');
  jest.spyOn(File.prototype, 'move').mockRejectedValue(new Error('disk full'));

  await expect(fileSystem.writeFile(fileUri, 'new')).rejects.toThrow('disk full');

  expect(await fileSystem.readText(fileUri)).toBe('old');
  expect(await fileSystem.listNames(fileSystem.getCacheUri('atomic'))).toEqual(['file']);
});
