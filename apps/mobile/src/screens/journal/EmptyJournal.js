import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { EncryptionNote } from './EncryptionNote.js';

export function EmptyJournal({ onWrite }) {
  return (
    <>
      <EmptyState
        title="Your first note can be one word."
        action={{ label: 'Write a note', icon: 'create-outline', onPress: onWrite }}
      />
      <Card>
        <EncryptionNote />
      </Card>
    </>
  );
}
