import { screen, waitFor } from '@testing-library/react-native';
import {
  findWelcome,
  launchProfile,
  listStoredNames,
  requestDeletion,
  seedJournalEntry,
  signOut,
} from '../support/account.js';
import { seedCycleData } from '../support/apiServer.cjs';
import { enterText, openTab, press, signInWithCode } from '../support/interactions.js';
import { launchSignedIn } from '../support/launchApp.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();
const JOURNAL_TEXT = 'Slow morning';
const WITH_JOURNAL = { beforeLaunch: phone => seedJournalEntry(phone, JOURNAL_TEXT) };

function queryPeriodDay(userId, date) {
  return server.query('SELECT date FROM period_days WHERE user_id = ? AND date = ?', [
    userId,
    date,
  ]);
}

function revokeSessions({ account }) {
  return server.query('DELETE FROM sessions WHERE user_id = ?', [account.user.id]);
}

/** Leaves the app on Welcome after a 401, with today's period day still in the queue. */
async function expireSessionWithQueuedChange() {
  const phone = await launchSignedIn(server, WITH_JOURNAL);
  await phone.setOnline(false);
  await press('Log period');
  await revokeSessions(phone);
  await phone.setOnline(true);
  await findWelcome();
  return phone;
}

async function signInAsSecondMember() {
  const account = await server.createUser();
  await seedCycleData(account, { periodDates: [] });
  await signInWithCode(server, account.user.email);
  await screen.findByRole('button', { name: /Add your last period/ });
  return account;
}

async function expectJournalEntry() {
  await openTab('Journal');
  expect(await screen.findByText(JOURNAL_TEXT)).toBeOnTheScreen();
}

describe('after a 401', () => {
  test('the queued change syncs once the same member signs in again', async () => {
    const phone = await expireSessionWithQueuedChange();
    const { id, email } = phone.account.user;
    await phone.restart();

    await signInWithCode(server, email);

    await waitFor(async () => expect(await queryPeriodDay(id, phone.today)).toHaveLength(1));
  });

  test('the journal opens once the same member signs in again', async () => {
    const phone = await expireSessionWithQueuedChange();

    await signInWithCode(server, phone.account.user.email);

    await expectJournalEntry();
  });
});

describe('a second account', () => {
  test("does not see the first account's journal", async () => {
    await expireSessionWithQueuedChange();
    await signInAsSecondMember();

    await openTab('Journal');

    expect(await screen.findByText('Your first note can be one word.')).toBeOnTheScreen();
  });

  test("does not send the first account's queue", async () => {
    const phone = await expireSessionWithQueuedChange();

    const secondAccount = await signInAsSecondMember();

    expect(await queryPeriodDay(secondAccount.user.id, phone.today)).toEqual([]);
  });

  test('leaves the first account intact when it is deleted', async () => {
    const phone = await expireSessionWithQueuedChange();
    await signInAsSecondMember();
    await press('Profile');
    await requestDeletion();

    await signInWithCode(server, phone.account.user.email);

    await expectJournalEntry();
  });
});

describe('sign-out', () => {
  test('keeps the journal', async () => {
    const phone = await launchProfile(server, WITH_JOURNAL);
    await signOut();

    await signInWithCode(server, phone.account.user.email);

    await expectJournalEntry();
  });

  test('revokes the session', async () => {
    const phone = await launchProfile(server);

    await signOut();

    await expect(phone.account.request('GET', '/v1/me')).rejects.toThrow('answered 401');
  });

  test('removes the device token', async () => {
    const phone = await launchProfile(server);
    const queryTokens = () =>
      server.query('SELECT id FROM device_tokens WHERE user_id = ?', [phone.account.user.id]);
    await press('Event updates', 'switch');
    await waitFor(async () => expect(await queryTokens()).toHaveLength(1));

    await signOut();

    expect(await queryTokens()).toEqual([]);
  });

  test('mentions unsynced changes and works offline', async () => {
    const phone = await launchProfile(server);
    await phone.setOnline(false);
    await press('Pause tracking', 'switch');

    await press('Sign out');
    expect(screen.getByText(/^1 change has not synced yet/)).toBeOnTheScreen();
    await press('Sign out anyway');

    expect(await findWelcome()).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  test('stays disabled until the word is typed', async () => {
    await launchProfile(server);
    await press('Delete account');

    await enterText('Type DELETE to confirm', 'DELET');

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('says that billing is cancelled in the store', async () => {
    await launchProfile(server);

    await press('Delete account');

    expect(screen.getByText(/Cancel it in the App Store or Google Play/)).toBeOnTheScreen();
  });

  test('offers a subscriber the way to their plan', async () => {
    await launchProfile(server, { plan: 'active' });

    await press('Delete account');

    expect(await screen.findByRole('button', { name: 'Manage Ritu Plus first' })).toBeOnTheScreen();
  });

  test('erases nothing while offline', async () => {
    const phone = await launchProfile(server, WITH_JOURNAL);
    const expectedNames = listStoredNames(phone, phone.account.user.id);
    await phone.setOnline(false);

    await requestDeletion();

    expect(await screen.findByText(/^You're offline/)).toBeOnTheScreen();
    expect(listStoredNames(phone, phone.account.user.id)).toEqual(
      expect.arrayContaining(expectedNames)
    );
  });

  test('completes on a retry when the first response was lost', async () => {
    const phone = await launchProfile(server, WITH_JOURNAL);
    phone.network.intercept(async (config, send) => {
      await send(config);
      throw new Error('Network Error');
    });
    await requestDeletion();
    await screen.findByText(/^You're offline/);
    phone.network.intercept();

    await press('Delete my account');

    await findWelcome();
    expect(listStoredNames(phone, phone.account.user.id)).toEqual([]);
  });

  test('deletes a file that was just shared', async () => {
    const { adapters } = await launchProfile(server);
    const deleteTemporaryFiles = jest.spyOn(adapters.sharing, 'deleteTemporaryFiles');

    await requestDeletion();

    await findWelcome();
    expect(deleteTemporaryFiles).toHaveBeenCalledTimes(1);
  });

  test('erases this phone after a deletion elsewhere', async () => {
    const phone = await launchSignedIn(server, WITH_JOURNAL);
    await phone.account.request('DELETE', '/v1/me');

    await phone.setAppState('active');

    await findWelcome();
    expect(listStoredNames(phone, phone.account.user.id)).toEqual([]);
  });
});
