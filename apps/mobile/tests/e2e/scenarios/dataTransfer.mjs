import { fileURLToPath } from 'node:url';

const CLUE_FILE_PATH = fileURLToPath(
  new URL('../../fixtures/periodImport/clue-measurements.json', import.meta.url)
);

function createCsvFile(text) {
  return { name: 'periods.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}

async function openDataTransfer(app) {
  await app.waitForText('Today’s practice');
  await app.press('Profile');
  await app.press(/^Import or download/);
}

async function openImport(app) {
  await openDataTransfer(app);
  await app.press(/^Import period days/);
}

async function chooseFile(app, file, expectedText) {
  await openImport(app);
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.press('Choose a file'),
  ]);
  await chooser.setFiles(file);
  await app.waitForText(expectedText);
}

async function importClueFile(app) {
  await chooseFile(app, CLUE_FILE_PATH, 'From Clue');
  await app.press(/^Add \d+ days/);
}

export const scenarios = [
  { name: 'data-transfer', run: openDataTransfer },
  {
    name: 'data-transfer-offline',
    async run(app) {
      await openDataTransfer(app);
      await app.setOnline(false);
      await app.press(/^Everything in your account/);
      await app.waitForText('This download needs a connection');
    },
  },
  { name: 'data-import', run: openImport },
  { name: 'data-import-preview', run: app => chooseFile(app, CLUE_FILE_PATH, 'From Clue') },
  {
    name: 'data-import-no-days',
    run: app => chooseFile(app, createCsvFile('date'), 'No period days'),
  },
  {
    name: 'data-import-error',
    run: app => chooseFile(app, createCsvFile('date\n01/03/2026'), 'Nothing was imported'),
  },
  { name: 'data-import-done', run: importClueFile },
  {
    name: 'data-import-undo',
    async run(app) {
      await importClueFile(app);
      await app.press('Done');
      await app.press(/^Import period days/);
    },
  },
];
