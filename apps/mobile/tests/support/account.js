import { screen } from '@testing-library/react-native';
import { createJournalRepository } from '../../src/services/journal/journalRepository.js';
import { enterText, press } from './interactions.js';
import { importTestPhoto } from './journal.js';
import { launchSignedIn } from './launchApp.js';

export async function launchProfile(server, options) {
  const phone = await launchSignedIn(server, options);
  await press('Profile');
  return phone;
}

export function findWelcome() {
  return screen.findByRole('button', { name: 'Send me a code' });
}

/** Signs out from Profile. */
export async function signOut(confirmLabel = 'Sign out') {
  await press('Sign out');
  await press(confirmLabel);
  await findWelcome();
}

/** Confirms the deletion from Profile. */
export async function requestDeletion() {
  await press('Delete account');
  await enterText('Type DELETE to confirm', 'DELETE');
  await press('Delete my account');
}

/** Stores an entry with one photo for `account`. Call it before the app reads the journal. */
export async function seedJournalEntry({ adapters, account, today }, text) {
  const repository = createJournalRepository({ adapters, userId: account.user.id });
  const id = adapters.random.createUuid();
  const photoId = await importTestPhoto({ adapters, repository }, id);
  await repository.saveEntry({ id, entryDate: today, text, photoIds: [photoId] });
}

/** The storage keys, keystore keys and files on the phone that belong to `userId`. */
export function listStoredNames({ adapters: { storage, secureStorage, fileSystem } }, userId) {
  return [storage.values, secureStorage.values, fileSystem.files]
    .flatMap(entries => [...entries.keys()])
    .filter(name => name.includes(userId));
}
