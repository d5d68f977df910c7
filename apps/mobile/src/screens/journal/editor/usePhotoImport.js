import { useState } from 'react';
import { MAX_PHOTO_COUNT } from '../../../domain/journalEntry.js';
import { useAdapters } from '../../../hooks/useAdapters.js';
import { useJournalRepository } from '../../../hooks/useJournalRepository.js';
import { useToast } from '../../../hooks/useToast.js';

const IMPORT_FAILED_MESSAGE = 'That photo could not be added. You can try another one.';

/** Takes photos from the library or the camera, and calls `onPhotoAdded(photoId)` for each. */
export function usePhotoImport({ entryId, photoCount, onPhotoAdded }) {
  const repository = useJournalRepository();
  const showToast = useToast();
  const { camera, photoLibrary } = useAdapters();
  const [pendingCount, setPendingCount] = useState(0);
  const [isPicking, setIsPicking] = useState(false);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [deniedSource, setDeniedSource] = useState(null);
  const remainingCount = MAX_PHOTO_COUNT - photoCount - pendingCount;

  async function importPhoto(sourceUri) {
    setPendingCount(count => count + 1);
    try {
      onPhotoAdded(await repository.importPhoto({ entryId, sourceUri }));
    } catch {
      showToast({ message: IMPORT_FAILED_MESSAGE });
    } finally {
      setPendingCount(count => count - 1);
    }
  }

  async function pickPhotos() {
    const { isDenied, uris } = await photoLibrary.pickPhotos({ limit: remainingCount });
    if (isDenied) setDeniedSource('library');
    uris.slice(0, remainingCount).forEach(importPhoto);

    // The picker of older Android versions ignores the limit.
    const surplusUris = uris.slice(remainingCount);
    if (surplusUris.length > 0)
      showToast({ message: `A note can hold ${MAX_PHOTO_COUNT} photos.` });
    await Promise.allSettled(surplusUris.map(repository.discardPick));
  }

  async function requestCamera() {
    if (await camera.requestPermission()) setIsCameraOpen(true);
    else setDeniedSource('camera');
  }

  async function openSource(open) {
    setIsPicking(true);
    try {
      await open();
    } catch {
      showToast({ message: IMPORT_FAILED_MESSAGE });
    } finally {
      setIsPicking(false);
    }
  }

  return {
    pendingCount,
    remainingCount,
    isPicking,
    isCameraOpen,
    /** @type {'camera' | 'library' | null} */
    deniedSource,
    openLibrary: () => openSource(pickPhotos),
    openCamera: () => openSource(requestCamera),
    closeCamera: () => setIsCameraOpen(false),
    dismissDenial: () => setDeniedSource(null),
    importPicture(uri) {
      setIsCameraOpen(false);
      importPhoto(uri);
    },
  };
}
