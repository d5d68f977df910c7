import { screen } from '@testing-library/react-native';
import { listDates } from '../../../src/domain/dates.js';
import { press } from '../../support/interactions.js';
import { launchJournal } from '../../support/journalScreens.js';
import { setUpApiServer } from '../../support/setUpApiServer.js';

const server = setUpApiServer();

const periodDates = ['2026-02-01', '2026-03-01'];
const lutealEntries = listDates('2026-02-20', '2026-02-24').map(entryDate => ({
  entryDate,
  tags: ['Tired'],
}));

async function openPatterns(options) {
  const phone = await launchJournal(server, { periodDates, ...options });
  await press('Your patterns');
  return phone;
}

test('describes a phase with five entries in sentences', async () => {
  const account = await server.createUser();
  const [practice] = (await account.request('GET', '/v1/practices')).items;
  const afterPractice = { entryDate: '2026-02-25', mood: 4, practiceId: practice.id };

  await openPatterns({ account, entries: [...lutealEntries, afterPractice] });

  const expectedText = `In your luteal days you often noted Tired. You felt good after ${practice.title}.`;
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('says that a phase with four entries needs five', async () => {
  await openPatterns({ entries: lutealEntries.slice(1) });

  expect(
    await screen.findByText(/5 notes from your luteal days. You have 4 so far./)
  ).toBeOnTheScreen();
});

test('asks for a period when none is logged', async () => {
  await openPatterns({ periodDates: [], entries: lutealEntries });

  expect(await screen.findByRole('button', { name: 'Add a period' })).toBeOnTheScreen();
});
