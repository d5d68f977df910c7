import { encodeBase64 } from './base64.js';
import { decryptBytes, encryptBytes, NONCE_LENGTH } from './cipher.js';
import { createTaskQueue, yieldToEventLoop } from './taskScheduling.js';

const FORMAT_VERSION = 1;
const HEADER_LENGTH = 1 + NONCE_LENGTH;

// The cipher runs in JavaScript at about 1 MB/s, so photos are reduced natively first.
const FULL_JPEG = { maxEdgePx: 1440, quality: 0.7 };
const THUMBNAIL_JPEG = { maxEdgePx: 400, quality: 0.6 };

// Where expo-image-picker, expo-camera and expo-image-manipulator write, inside the cache.
const TEMPORARY_DIRECTORY_NAMES = ['ImagePicker', 'Camera', 'ImageManipulator'];

const MAX_CACHED_THUMBNAIL_COUNT = 80;

function serialisePhoto({ nonce, ciphertext }) {
  const bytes = new Uint8Array(HEADER_LENGTH + ciphertext.length);
  bytes[0] = FORMAT_VERSION;
  bytes.set(nonce, 1);
  bytes.set(ciphertext, HEADER_LENGTH);
  return bytes;
}

function parsePhoto(bytes) {
  if (bytes[0] !== FORMAT_VERSION) {
    throw new RangeError(`photo format version must be ${FORMAT_VERSION}, received ${bytes[0]}`);
  }
  return { nonce: bytes.subarray(1, HEADER_LENGTH), ciphertext: bytes.subarray(HEADER_LENGTH) };
}

/** One user's encrypted photo files, in one directory per entry. Files never change once written. */
export function createPhotoStore({ fileSystem, imageProcessor, random, userId }) {
  const enqueueRead = createTaskQueue();
  const thumbnailCache = new Map();

  const getUri = (...names) => fileSystem.getDocumentUri([userId, 'journal', ...names].join('/'));
  const getPhotoUri = ({ entryId, photoId, variant }) => getUri(entryId, `${photoId}.${variant}`);

  // The URI is rebuilt inside the cache directory, so a library original can never be deleted.
  async function removeTemporaryFile(uri) {
    const [directoryName, fileName] = uri.split('/').slice(-2);
    if (!TEMPORARY_DIRECTORY_NAMES.includes(directoryName)) return;
    await fileSystem.remove(fileSystem.getCacheUri(`${directoryName}/${fileName}`));
  }

  async function encryptFile(sourceUri, photo, key) {
    const encrypted = await encryptBytes(await fileSystem.readBytes(sourceUri), { key, random });
    await fileSystem.writeFile(getPhotoUri(photo), serialisePhoto(encrypted));
  }

  async function decryptFile(fileUri, key) {
    await yieldToEventLoop();
    const jpeg = decryptBytes(parsePhoto(await fileSystem.readBytes(fileUri)), key);
    return `data:image/jpeg;base64,${encodeBase64(jpeg)}`;
  }

  function cacheThumbnail(fileUri, dataUri) {
    thumbnailCache.set(fileUri, dataUri);
    if (thumbnailCache.size > MAX_CACHED_THUMBNAIL_COUNT) {
      const [oldestFileUri] = thumbnailCache.keys();
      thumbnailCache.delete(oldestFileUri);
    }
  }

  return {
    removeTemporaryFile,

    /** Stores a reduced copy and a thumbnail of `sourceUri`, and returns the new photo's id. */
    async writePhoto({ entryId, sourceUri, key }) {
      const photoId = random.createUuid();
      let fullUri, thumbnailUri;
      try {
        fullUri = await imageProcessor.createJpeg(sourceUri, FULL_JPEG);
        thumbnailUri = await imageProcessor.createJpeg(fullUri, THUMBNAIL_JPEG);
        await encryptFile(fullUri, { entryId, photoId, variant: 'full' }, key);
        await encryptFile(thumbnailUri, { entryId, photoId, variant: 'thumbnail' }, key);
        return photoId;
      } finally {
        // A file that cannot be removed now is removed by the next sweep.
        await Promise.allSettled([fullUri, thumbnailUri].filter(Boolean).map(removeTemporaryFile));
      }
    },

    /** Returns a data URI. Reads run one at a time so that a list of thumbnails drops no touches. */
    async readPhoto(photo, key) {
      const fileUri = getPhotoUri(photo);
      if (thumbnailCache.has(fileUri)) return thumbnailCache.get(fileUri);
      const dataUri = await enqueueRead(() => decryptFile(fileUri, key));
      if (photo.variant === 'thumbnail') cacheThumbnail(fileUri, dataUri);
      return dataUri;
    },

    listEntryIds: () => fileSystem.listNames(getUri()),

    /** Removes every file of the entry that does not belong to one of `retainedPhotoIds`. */
    async prunePhotos(entryId, retainedPhotoIds) {
      if (retainedPhotoIds.length === 0) return fileSystem.remove(getUri(entryId));
      for (const fileName of await fileSystem.listNames(getUri(entryId))) {
        const [photoId] = fileName.split('.');
        if (!retainedPhotoIds.includes(photoId)) await fileSystem.remove(getUri(entryId, fileName));
      }
    },

    async removeTemporaryDirectories() {
      for (const directoryName of TEMPORARY_DIRECTORY_NAMES) {
        await fileSystem.remove(fileSystem.getCacheUri(directoryName));
      }
    },

    async removeAllPhotos() {
      thumbnailCache.clear();
      await fileSystem.remove(getUri());
    },
  };
}
