import { screen } from '@testing-library/react-native';
import {
  findWelcome,
  launchProfile,
  listStoredNames,
  requestDeletion,
  seedJournalEntry,
} from '../support/account.js';
import { seedCycleData } from '../support/apiServer.cjs';
import { openTab, signInWithCode } from '../support/interactions.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();

async function deleteAccountWithJournal() {
  const phone = await launchProfile(server, {
    beforeLaunch: newPhone => seedJournalEntry(newPhone, 'Slow morning'),
  });
  await requestDeletion();
  await findWelcome();
  return phone;
}

test("removes the user's rows from the server", async () => {
  const { id } = (await deleteAccountWithJournal()).account.user;

  const rows = await server.query(
    `SELECT id FROM users WHERE id = ?
     UNION ALL SELECT user_id FROM period_days WHERE user_id = ?
     UNION ALL SELECT user_id FROM cycle_settings WHERE user_id = ?`,
    [id, id, id]
  );
  expect(rows).toEqual([]);
});

test('erases the journal, its key, its photos and the cache from the phone', async () => {
  const phone = await deleteAccountWithJournal();

  expect(listStoredNames(phone, phone.account.user.id)).toEqual([]);
});

test('shows an empty journal when the same address signs up again', async () => {
  const { email } = (await deleteAccountWithJournal()).account.user;
  await seedCycleData(await server.createUser({ email }), { periodDates: [] });

  await signInWithCode(server, email);
  await openTab('Journal');

  expect(await screen.findByText('Your first note can be one word.')).toBeOnTheScreen();
});
