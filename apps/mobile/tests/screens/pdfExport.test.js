import { act, screen, waitFor } from '@testing-library/react-native';
import { MAX_DOCUMENT_BYTES } from '../../src/services/pdf/exportPdf.js';
import { launchProfile, seedJournalEntry } from '../support/account.js';
import { press } from '../support/interactions.js';
import { createPhone, launchApp } from '../support/launchApp.js';
import { findExportForm, setServerPlan } from '../support/plus.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();

async function launchExport() {
  const phone = await launchProfile(server, {
    plan: 'active',
    now: '2026-03-11T09:00:00Z',
    beforeLaunch: newPhone => seedJournalEntry(newPhone, 'Slow morning'),
  });
  await press('Export PDF');
  await findExportForm();
  return phone;
}

async function createPdf({ adapters }) {
  await press('Create PDF');
  await waitFor(() => expect(adapters.sharing.sharedFiles).toHaveLength(1));
  return { ...adapters.sharing.sharedFiles[0], ...adapters.printer.documents.at(-1) };
}

/** Starts an export and stops at the print step. Returns a function that completes the print. */
async function startHeldExport({ adapters: { printer } }) {
  let completePrint;
  printer.printToFile = () => new Promise(resolve => (completePrint = resolve));
  await press('Create PDF');
  await screen.findByRole('progressbar', { name: 'Laying out the pages' });
  return () => act(async () => completePrint('file:///cache/Print/1.pdf'));
}

test('says that the file is not encrypted', async () => {
  await launchExport();

  expect(screen.getByText(/is not encrypted/)).toBeOnTheScreen();
});

test('exports the chosen preset', async () => {
  const phone = await launchExport();

  await press('12 months', 'radio');

  expect((await createPdf(phone)).fileName).toBe('ritu-2025-03-12-to-2026-03-11.pdf');
});

test('leaves photos out by default', async () => {
  expect((await createPdf(await launchExport())).html).not.toContain('<img');
});

test('includes photos on request', async () => {
  const phone = await launchExport();

  await press('Include photos', 'switch');

  expect((await createPdf(phone)).html).toContain('<img');
});

test('works offline', async () => {
  const phone = await launchExport();

  await phone.setOnline(false);

  expect((await createPdf(phone)).html).toContain('Slow morning');
});

test('refuses twelve months and a day', async () => {
  await launchExport();
  await press('12 months', 'radio');

  await press(/^First day/);
  await press(/^Tuesday,? 11 March/, 'radio');

  expect(screen.getByText(/^One PDF holds up to 12 months/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeDisabled();
});

test.each(['Cancel', 'Back'])('%s during an export shares nothing', async label => {
  const phone = await launchExport();
  const completePrint = await startHeldExport(phone);

  await press(label);
  await completePrint();

  expect(screen.queryByText('Making your PDF')).toBeNull();
  expect(phone.adapters.sharing.sharedFiles).toEqual([]);
});

test('keeps the options after a failure, so that a retry succeeds', async () => {
  const phone = await launchExport();
  phone.adapters.printer.nextError = new Error('Out of space');
  await press('1 month', 'radio');
  await press('Create PDF');
  await screen.findByText('The PDF could not be made');

  await press('OK');

  expect((await createPdf(phone)).fileName).toBe('ritu-2026-02-12-to-2026-03-11.pdf');
});

test('suggests fewer dates when the document is too large', async () => {
  const { adapters } = await launchExport();
  adapters.printer.readFontUri = async () => 'A'.repeat(MAX_DOCUMENT_BYTES / 2);

  await press('Create PDF');

  expect(await screen.findByText('Too much for one PDF')).toBeOnTheScreen();
});

test('says how many photos could not be read', async () => {
  const phone = await launchExport();
  phone.adapters.fileSystem.files.clear();
  await press('Include photos', 'switch');

  await createPdf(phone);

  expect(await screen.findByText(/^1 photo could not be read/)).toBeOnTheScreen();
});

test('locks when the plan ends while the screen is open', async () => {
  const phone = await launchExport();

  await setServerPlan(server, phone, 'expired');
  await phone.setAppState('active');

  expect(await screen.findByText('Export is part of Plus')).toBeOnTheScreen();
});

test('deletes leftover exports at launch, even when signed out', async () => {
  const phone = createPhone(server);

  await launchApp(phone);

  expect(phone.adapters.printer.cleanupCount).toBe(1);
  expect(phone.adapters.sharing.cleanupCount).toBe(1);
});
