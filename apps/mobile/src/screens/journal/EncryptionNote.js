import { Note } from '../../components/Note.js';

/** What a member is told before the first entry, wherever it is begun. */
export function EncryptionNote() {
  return (
    <Note icon="lock-closed">
      Entries are encrypted on this phone. We cannot read them, and they cannot be read after a
      reinstall or on a new phone.
    </Note>
  );
}
