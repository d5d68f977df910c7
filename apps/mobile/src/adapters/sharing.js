import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/**
 * The system share sheet. A shared file holds plaintext, so it exists only in one cache directory
 * and only while the sheet is open. Neither platform reports whether the file was sent.
 */
export function createSharing() {
  const exportDirectory = new Directory(Paths.cache, 'exports');

  async function shareTemporaryFile({ fileName, mimeType }, createFile) {
    await deleteTemporaryFiles();
    exportDirectory.create();
    try {
      const file = new File(exportDirectory, fileName);
      await createFile(file);
      await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
    } finally {
      await deleteTemporaryFiles();
    }
  }

  async function deleteTemporaryFiles() {
    if (exportDirectory.exists) exportDirectory.delete();
  }

  return {
    /** Shares `text` as a file. Resolves when the sheet has closed. */
    shareText({ text, fileName, mimeType }) {
      return shareTemporaryFile({ fileName, mimeType }, file => file.write(text));
    },

    /** Shares the file at `uri` as `fileName`, and deletes it when the sheet has closed. */
    shareFile({ uri, fileName, mimeType }) {
      return shareTemporaryFile({ fileName, mimeType }, file => new File(uri).move(file));
    },

    deleteTemporaryFiles,
  };
}
