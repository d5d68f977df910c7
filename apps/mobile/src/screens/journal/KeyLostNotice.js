import { useState } from 'react';
import { Banner } from '../../components/Banner.js';
import { Dialog } from '../../components/Dialog.js';
import { formatCount } from '../../domain/labels.js';
import { useJournalRepository } from '../../hooks/useJournalRepository.js';
import { useToast } from '../../hooks/useToast.js';

/** Explains the entries whose key is gone, and removes them only on request. */
export function KeyLostNotice({ entryCount }) {
  const repository = useJournalRepository();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const countText = formatCount(entryCount, 'older note');

  function removeEntries() {
    setIsConfirming(false);
    repository
      .deleteKeyLostEntries()
      .catch(() => showToast({ message: 'Nothing was removed. Please try again.' }));
  }

  return (
    <>
      <Banner
        icon="key-outline"
        title={`${countText} cannot be read`}
        message="The key is no longer on this phone, which can happen after a reinstall or a restore. New notes use a new key."
        actions={[{ label: 'Remove unreadable notes', onPress: () => setIsConfirming(true) }]}
      />
      <Dialog
        isVisible={isConfirming}
        isDestructive
        title={`Remove ${countText}?`}
        message="Notes that you can read stay as they are. This cannot be undone."
        confirmLabel="Remove"
        cancelLabel="Keep"
        onConfirm={removeEntries}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
