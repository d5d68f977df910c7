import { screen } from '@testing-library/react-native';
import { pressDay } from '../../support/calendar.js';
import { enterText, openTab, press } from '../../support/interactions.js';
import { findButton, launchJournal, saveNote } from '../../support/journalScreens.js';
import { setUpApiServer } from '../../support/setUpApiServer.js';

const server = setUpApiServer();

async function openDay(dayMonth, entries) {
  await launchJournal(server, { entries });
  await openTab('Calendar');
  await pressDay(dayMonth);
}

test('a note written from the day sheet marks that day', async () => {
  await openDay('2 March');

  await press(/^Write a note, /);
  await enterText('Your note', 'Slow morning.');
  await saveNote();

  expect(await findButton(/day,? 2 March.*journal entry/)).toBeOnTheScreen();
});

test('a first note begun outside the Journal says that a reinstall loses it', async () => {
  await openDay('2 March');

  await press(/^Write a note, /);

  await screen.findByLabelText('Your note');
  expect(screen.getByText(/cannot be read after a reinstall/)).toBeOnTheScreen();
});

test('the day sheet opens each of the entries of its day', async () => {
  await openDay('2 March', [
    { entryDate: '2026-03-02', mood: 3, tags: ['Tired'] },
    { entryDate: '2026-03-02', text: 'Early night.' },
  ]);
  await findButton('Open journal entry, Okay, Tired');

  await press('Open journal entry, Early night.');

  expect(await screen.findByLabelText('Your note')).toHaveDisplayValue('Early night.');
});

test('the day sheet offers no note on a future day', async () => {
  await openDay('12 March');

  await screen.findByText('You can log this day once it arrives.');
  expect(screen.queryByRole('button', { name: /^Write a note/ })).not.toBeOnTheScreen();
});
