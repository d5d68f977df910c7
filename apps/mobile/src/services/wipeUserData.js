import { createJournalRepository } from './journal/journalRepository.js';
import { cancelReminders } from './reminderScheduler.js';

/** Removes one user's journal, key, cache, files and reminders from the phone. Idempotent. */
export async function wipeUserData({ adapters, userId }) {
  const { storage, fileSystem, notifications, sharing } = adapters;

  await createJournalRepository({ adapters, userId }).deleteAll();
  const storageKeys = await storage.getAllKeys();
  const userKeys = storageKeys.filter(key => key.startsWith(`ritu/${userId}/`));
  if (userKeys.length > 0) await storage.multiRemove(userKeys);
  await fileSystem.remove(fileSystem.getDocumentUri(userId));
  await fileSystem.remove(fileSystem.getCacheUri(userId));
  await sharing.deleteTemporaryFiles();
  await cancelReminders(notifications);
}
