import { hashText } from '../../domain/hash.js';

// iOS chooses the decoder of a local file by its extension.
const AUDIO_EXTENSION_PATTERN = /^[^?#]*\.(aac|flac|m4a|mp3|mp4|wav)(?:$|[?#])/i;
const DEFAULT_EXTENSION = 'm4a';

// A download outlives the screen that started it, and two must not write to one file.
const downloadingUris = new Set();

function getFileName(practice) {
  const extension = practice.audioUrl.match(AUDIO_EXTENSION_PATTERN)?.[1] ?? DEFAULT_EXTENSION;
  return `${practice.id}-${hashText(practice.audioUrl)}.${extension.toLowerCase()}`;
}

/** Keeps one recording per practice on the phone, so that it plays offline from the second time. */
export function createRecordingCache({ fileSystem, userId }) {
  const directoryUri = fileSystem.getCacheUri(`${userId}/recordings`);
  const getFileUri = practice => `${directoryUri}/${getFileName(practice)}`;

  async function removeOtherVersions(practice) {
    const staleNames = (await fileSystem.listNames(directoryUri)).filter(
      name => name.startsWith(`${practice.id}-`) && name !== getFileName(practice)
    );
    await Promise.all(staleNames.map(name => fileSystem.remove(`${directoryUri}/${name}`)));
  }

  async function downloadRecording(practice) {
    const fileUri = getFileUri(practice);
    if (downloadingUris.has(fileUri)) return;
    downloadingUris.add(fileUri);
    try {
      await fileSystem.downloadFile(practice.audioUrl, fileUri);
      await removeOtherVersions(practice);
    } finally {
      downloadingUris.delete(fileUri);
    }
  }

  // A file system or download error only means that the recording is streamed again next time.
  return {
    /** Returns the cached file's URI, or else starts caching and returns the URL to stream. */
    async resolveUri(practice) {
      const fileUri = getFileUri(practice);
      if (await fileSystem.hasFile(fileUri).catch(() => false)) return fileUri;
      downloadRecording(practice).catch(() => {});
      return practice.audioUrl;
    },
    remove: practice => fileSystem.remove(getFileUri(practice)).catch(() => {}),
  };
}
