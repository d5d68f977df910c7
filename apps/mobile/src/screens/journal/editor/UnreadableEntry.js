import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../../components/EmptyState.js';
import { Screen } from '../../../components/Screen.js';
import { UNREADABLE_ENTRY_TEXT } from '../../../domain/journalSummary.js';
import { useJournalRepository } from '../../../hooks/useJournalRepository.js';
import { useToast } from '../../../hooks/useToast.js';
import { DeleteEntryButton } from './DeleteEntryButton.js';
import { EntryHeader } from './EntryHeader.js';

const MESSAGES_BY_STATUS = {
  damaged: 'It was damaged in this phone’s storage. Your other notes are not affected.',
  keyLost: 'Its key is no longer on this phone, which can happen after a reinstall or a restore.',
};

/** An entry that failed to decrypt. It can be deleted, but never edited and so overwritten. */
export function UnreadableEntry({ entry }) {
  const navigation = useNavigation();
  const repository = useJournalRepository();
  const showToast = useToast();

  function deleteEntry() {
    repository.deleteEntry(entry.id).then(
      () => navigation.goBack(),
      () => showToast({ message: 'Your note was not deleted. Please try again.' })
    );
  }

  return (
    <Screen header={<EntryHeader entryDate={entry.entryDate} />}>
      <EmptyState
        phase="menstrual"
        title={UNREADABLE_ENTRY_TEXT}
        message={MESSAGES_BY_STATUS[entry.status]}
      />
      <DeleteEntryButton onDelete={deleteEntry} />
    </Screen>
  );
}
