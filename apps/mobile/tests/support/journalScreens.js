import { screen, waitFor } from '@testing-library/react-native';
import { createJournalRepository } from '../../src/services/journal/journalRepository.js';
import { launchOnDate } from './calendar.js';
import { openTab, press } from './interactions.js';

/** A repository of its own over the phone's storage, so it sees only what has been stored. */
export function openStoredJournal({ adapters, account }) {
  return createJournalRepository({ adapters, userId: account.user.id });
}

export async function listStoredEntries(phone) {
  return (await openStoredJournal(phone).listEntries()).entries;
}

/**
 * Opens the Journal tab on 11 March 2026, which is Day 11. `entries` are stored first, and
 * `beforeLaunch(phone, savedEntries)` runs after that.
 */
export async function launchJournal(server, { entries = [], beforeLaunch, ...options } = {}) {
  const phone = await launchOnDate(server, '2026-03-11', {
    ...options,
    async beforeLaunch(seededPhone) {
      const repository = openStoredJournal(seededPhone);
      const savedEntries = await Promise.all(entries.map(entry => repository.saveEntry(entry)));
      await beforeLaunch?.(seededPhone, savedEntries);
    },
  });
  await openTab('Journal');
  return phone;
}

export async function launchEditor(server, options) {
  const phone = await launchJournal(server, options);
  await press('Write a note');
  await screen.findByLabelText('Your note');
  return phone;
}

export function waitForEditorToClose() {
  return waitFor(() => expect(screen.queryByLabelText('Your note')).not.toBeOnTheScreen());
}

export async function saveNote() {
  await press('Save');
  await waitForEditorToClose();
}

export function choosePhotos(phone, contents) {
  phone.adapters.photoLibrary.selection = contents;
  return press('Choose photos');
}

export async function takePhoto(phone, content) {
  phone.adapters.camera.pictureContent = content;
  await press('Take a photo');
  await press('Take photo');
}

export const findButton = name => screen.findByRole('button', { name });
