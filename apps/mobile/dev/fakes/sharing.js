/** Records each shared file in `sharedFiles`. Assign an error to `nextError` to fail one call. */
export function createFakeSharing() {
  async function recordFile(file) {
    const error = sharing.nextError;
    sharing.nextError = null;
    if (error) throw error;
    sharing.sharedFiles.push(file);
  }

  const sharing = {
    sharedFiles: [],
    nextError: null,
    cleanupCount: 0,
    shareText: recordFile,
    shareFile: recordFile,
    async deleteTemporaryFiles() {
      sharing.cleanupCount += 1;
    },
  };
  return sharing;
}
