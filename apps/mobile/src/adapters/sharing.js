import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { withSystemScreen } from './systemScreen.js';

// `shareAsync` resolves before the file has been read: on Android the receiving app reads it later,
// and on iOS the sheet stays open after one of its actions is cancelled.
export const FILE_RETENTION_MS = 5 * 60_000;

async function deleteDirectory(directory) {
  if (directory.exists) directory.delete();
}

/**
 * The system share sheet. A shared file holds plaintext, so it exists only in one cache directory
 * and is deleted FILE_RETENTION_MS after sharing. Neither platform reports whether it was sent.
 */
export function createSharing() {
  const exportDirectory = new Directory(Paths.cache, 'exports');

  async function shareTemporaryFile({ fileName, mimeType }, createFile) {
    // Android grants access by URI, so a reused one would open the new file to an earlier receiver.
    const directory = new Directory(exportDirectory, randomUUID());
    directory.create({ intermediates: true });
    try {
      const file = new File(directory, fileName);
      await createFile(file);
      await withSystemScreen(() => shareAsync(file.uri, { mimeType, dialogTitle: fileName }));
    } catch (error) {
      await deleteDirectory(directory);
      throw error;
    }
    // An error thrown by a timer would end the app; the next launch deletes what remains.
    setTimeout(() => deleteDirectory(directory).catch(() => {}), FILE_RETENTION_MS);
  }

  return {
    /** Shares `text` as a file. Resolves when the sheet has closed. */
    shareText({ text, fileName, mimeType }) {
      return shareTemporaryFile({ fileName, mimeType }, file => file.write(text));
    },

    /** Moves the file at `uri` to `fileName` and shares it. */
    shareFile({ uri, fileName, mimeType }) {
      return shareTemporaryFile({ fileName, mimeType }, file => new File(uri).move(file));
    },

    deleteTemporaryFiles: () => deleteDirectory(exportDirectory),
  };
}
