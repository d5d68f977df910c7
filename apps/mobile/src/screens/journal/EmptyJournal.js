import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Note } from '../../components/Note.js';

export function EmptyJournal({ onWrite }) {
  return (
    <>
      <EmptyState
        title="Your first note can be one word."
        action={{ label: 'Write a note', icon: 'create-outline', onPress: onWrite }}
      />
      <Card>
        <Note icon="lock-closed">
          Entries are encrypted on this phone. We cannot read them, and they cannot be read after a
          reinstall or on a new phone.
        </Note>
      </Card>
    </>
  );
}
