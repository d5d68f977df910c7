import { useState } from 'react';
import { Button } from '../../../components/Button.js';
import { Dialog } from '../../../components/Dialog.js';

/** Calls `onDelete` only after a confirmation. */
export function DeleteEntryButton({ onDelete }) {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      <Button
        variant="destructiveText"
        icon="trash-outline"
        label="Delete note"
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        isDestructive
        title="Delete this note?"
        message="Its words and photos are removed from this phone. There is no other copy."
        confirmLabel="Delete"
        cancelLabel="Keep"
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
