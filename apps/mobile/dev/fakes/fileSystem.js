/**
 * A file system without a disk.
 *
 * @param {object} [options]
 * @param {Map<string, Uint8Array>} [options.files] Contents by URI. Its methods may be async.
 * @param {Map<string, Uint8Array>} [options.remoteFiles] What `downloadFile` finds, by URL.
 */
export function createFakeFileSystem({ files = new Map(), remoteFiles = new Map() } = {}) {
  async function listDescendantUris(directoryUri) {
    return [...(await files.keys())].filter(uri => uri.startsWith(`${directoryUri}/`));
  }

  async function readBytes(uri) {
    const bytes = await files.get(uri);
    if (!bytes) throw new Error(`File does not exist: ${uri}`);
    return bytes;
  }

  async function writeFile(uri, content) {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    await files.set(uri, new Uint8Array(bytes));
  }

  return {
    files,
    remoteFiles,
    getDocumentUri: path => `file:///document/${path}`,
    getCacheUri: path => `file:///cache/${path}`,
    hasFile: async uri => Boolean(await files.get(uri)),
    readBytes,
    readText: async uri => new TextDecoder().decode(await readBytes(uri)),
    writeFile,

    async downloadFile(url, uri) {
      if (!remoteFiles.has(url)) throw new Error(`Download failed: ${url}`);
      await writeFile(uri, remoteFiles.get(url));
    },

    async listNames(uri) {
      const descendantUris = await listDescendantUris(uri);
      return [...new Set(descendantUris.map(child => child.slice(uri.length + 1).split('/')[0]))];
    },

    async remove(uri) {
      for (const removedUri of [uri, ...(await listDescendantUris(uri))]) {
        await files.delete(removedUri);
      }
    },
  };
}
