import { screen } from '@testing-library/react-native';
import { seedJournalEntry } from '../support/account.js';
import { openTab, press } from '../support/interactions.js';
import { launchSignedIn } from '../support/launchApp.js';
import { findPaywall, LOCKED_EXPORT_LABEL, setServerPlan } from '../support/plus.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();

async function launchAndExpirePlan() {
  const phone = await launchSignedIn(server, {
    plan: 'active',
    beforeLaunch: newPhone => seedJournalEntry(newPhone, 'Written with Plus'),
  });
  await press('Profile');
  await screen.findByRole('button', { name: 'Export PDF' });
  await setServerPlan(server, phone, 'expired');
  await phone.setAppState('active');
  await screen.findByText(/^Plus ended/);
}

test('an entry from before the lapse still opens', async () => {
  await launchAndExpirePlan();

  await press('Back');
  await openTab('Journal');
  await press(/Written with Plus/);

  expect(await screen.findByLabelText('Your note')).toHaveDisplayValue('Written with Plus');
});

test('export shows the lock and leads to the Paywall', async () => {
  await launchAndExpirePlan();

  await press(LOCKED_EXPORT_LABEL);

  expect(await findPaywall()).toBeOnTheScreen();
});
