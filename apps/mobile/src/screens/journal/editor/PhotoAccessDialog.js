import { Dialog } from '../../../components/Dialog.js';
import { useAdapters } from '../../../hooks/useAdapters.js';

const TEXTS_BY_SOURCE = {
  camera: {
    title: 'Camera access is off',
    message:
      'To take a photo for your note, allow Ritu to use the camera in your phone’s settings.',
  },
  library: {
    title: 'Photo access is off',
    message:
      'To add a photo to your note, allow Ritu to open your photos in your phone’s settings.',
  },
};

/** @param {{ deniedSource: keyof TEXTS_BY_SOURCE | null }} props */
export function PhotoAccessDialog({ deniedSource, onClose }) {
  const { linking } = useAdapters();

  function openSettings() {
    onClose();
    linking.openSettings();
  }

  return (
    <Dialog
      {...TEXTS_BY_SOURCE[deniedSource]}
      isVisible={deniedSource !== null}
      confirmLabel="Open settings"
      cancelLabel="Not now"
      onConfirm={openSettings}
      onCancel={onClose}
    />
  );
}
