import { Directory, File, Paths } from 'expo-file-system';

const PARTIAL_SUFFIX = '.partial';

// File.write is not atomic, so the content reaches its final name only once it is complete.
async function writeAtomically(uri, writeContent) {
  const partialFile = new File(`${uri}${PARTIAL_SUFFIX}`);
  partialFile.parentDirectory.create({ intermediates: true, idempotent: true });
  try {
    await writeContent(partialFile);
    await partialFile.move(new File(uri), { overwrite: true });
  } catch (error) {
    if (partialFile.exists) partialFile.delete();
    throw error;
  }
}

/** Files in the app's sandbox, addressed by URI. Writes create missing parent directories. */
export function createFileSystem() {
  return {
    getDocumentUri: path => Paths.join(Paths.document, path),
    getCacheUri: path => Paths.join(Paths.cache, path),
    hasFile: async uri => new File(uri).exists,
    readBytes: async uri => new File(uri).bytes(),
    readText: async uri => new File(uri).text(),

    /** @param {string | Uint8Array} content */
    writeFile: (uri, content) => writeAtomically(uri, file => file.write(content)),

    downloadFile: (url, uri) =>
      writeAtomically(uri, file => File.downloadFileAsync(url, file, { idempotent: true })),

    /** Names of the files and directories directly inside `uri`; empty when it does not exist. */
    async listNames(uri) {
      const directory = new Directory(uri);
      return directory.exists ? directory.list().map(child => child.name) : [];
    },

    /** Removes a file, or a directory with its contents. A missing one is not an error. */
    async remove(uri) {
      const { exists, isDirectory } = Paths.info(uri);
      if (!exists) return;
      const target = isDirectory ? new Directory(uri) : new File(uri);
      target.delete();
    },
  };
}
