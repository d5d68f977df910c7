import { screen, waitFor } from '@testing-library/react-native';
import { seedJournalEntry } from '../support/account.js';
import { enterText, openTab, press } from '../support/interactions.js';
import { launchSignedIn } from '../support/launchApp.js';
import { buyMonthlyPlan, launchPaywall } from '../support/plus.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();

async function buyFromJournalEditor() {
  const phone = await launchSignedIn(server);
  await openTab('Journal');
  await press('Write a note');
  await enterText('Your note', 'Half a thought');
  await press('Reflective prompts with Ritu Plus');
  await buyMonthlyPlan();
  await screen.findByText('A prompt for this phase');
  return phone;
}

test("the monthly plan shows one of the phase's prompts in the Journal Editor", async () => {
  const { account } = await buyFromJournalEditor();

  const { items } = await account.request('GET', '/v1/prompts');
  const shownPrompts = items.filter(prompt => screen.queryByText(prompt.text));
  expect(shownPrompts.map(prompt => prompt.phase)).toEqual(['follicular']);
});

test('the purchase keeps the note that was being written', async () => {
  await buyFromJournalEditor();

  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Half a thought');
});

test('the monthly plan exports the journal to the share sheet', async () => {
  const { adapters } = await launchPaywall(server, {
    beforeLaunch: phone => seedJournalEntry(phone, 'Slow morning'),
  });

  await buyMonthlyPlan();
  await press('Create PDF');

  await waitFor(() => expect(adapters.sharing.sharedFiles).toHaveLength(1));
  const [{ uri, html }] = adapters.printer.documents;
  expect(html).toContain('Slow morning');
  expect(adapters.sharing.sharedFiles[0]).toMatchObject({ uri, mimeType: 'application/pdf' });
});
