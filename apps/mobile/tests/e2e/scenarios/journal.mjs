import { addDays } from '../../../src/domain/dates.js';
import { createPhotoUri, seedJournal } from '../support/journal.mjs';

const ENTRIES = [
  {
    ageInDays: 1,
    mood: 5,
    text: 'Walked to the ridge before work. Felt like myself again.',
    photos: ['ovulatory', 'follicular'],
  },
  { ageInDays: 3, mood: 4, tags: ['Rested', 'Curious'], text: 'Lighter.' },
  { ageInDays: 9, mood: 3, text: 'Slow morning, tea, early night.' },
  { ageInDays: 40, tags: ['Tired'], text: 'A walk by the river, then bed.' },
];
const TEXT_ENTRIES = ENTRIES.map(entry => ({ ...entry, photos: [] }));

const LONGEST_ENTRY = {
  ageInDays: 3,
  mood: 2,
  tags: [
    'Rested',
    'Calm',
    'Curious',
    'Social',
    'Tired',
    'Achy',
    'Restless',
    'Energised',
    'Sleepless',
  ],
  text: `${'Unbroken'.repeat(8)} ${'Some days ask for more words than others. '.repeat(130)}`.slice(
    0,
    5000
  ),
  photos: ['menstrual', 'follicular', 'ovulatory', 'luteal'],
};

async function openJournal(app, entries, changeStorage) {
  await seedJournal(app, entries);
  if (changeStorage) await app.page.evaluate(changeStorage);
  await app.page.reload();
  await app.openTab('Journal');
}

async function openEditor(app) {
  await app.openTab('Journal');
  await app.press('Write a note');
  await app.waitForText('How do you feel?');
}

async function openSavedEntry(app) {
  await openJournal(app, [ENTRIES[0]]);
  await app.press(/^Yesterday/);
}

const waitForPhoto = app => app.page.locator('img[src^="data:image/jpeg"]').last().waitFor();

function replaceKey(storedValue) {
  const name = Object.keys(localStorage).find(key => key.endsWith('.journalKey'));
  localStorage.setItem(name, storedValue ?? btoa('k'.repeat(32)));
}

function damageNewestEntry() {
  const storageKeys = Object.keys(localStorage).filter(key => key.includes('/journal/entry/'));
  localStorage.setItem(storageKeys.sort().at(-1), '{');
}

async function pointCameraAt(photoUri) {
  const image = Object.assign(new Image(), { src: photoUri });
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), { width: 960, height: 720 });
  setInterval(() => canvas.getContext('2d').drawImage(image, 0, 0, 960, 720), 100);
  navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
}

async function createPatternEntries({ account }) {
  const { items } = await account.request('GET', '/v1/practices');
  const practiceId = items.find(practice => practice.phases.includes('luteal')).id;
  return [
    ...[0, 1, 2, 3, 4].map(ageInDays => ({ ageInDays, mood: 4, tags: ['Curious', 'Rested'] })),
    ...[12, 13, 14, 15].map(ageInDays => ({ ageInDays, mood: 2, tags: ['Tired'] })),
    { ageInDays: 16, mood: 4, practiceId },
    ...[9, 10].map(ageInDays => ({ ageInDays, mood: 3 })),
  ];
}

export const scenarios = [
  {
    name: 'journal-empty',
    async run(app) {
      await app.openTab('Journal');
      await app.waitForText('Your first note');
    },
  },
  {
    name: 'journal-list',
    async run(app) {
      await openJournal(app, ENTRIES);
      await waitForPhoto(app);
    },
  },
  {
    name: 'journal-list-draft-and-longest',
    async run(app) {
      const draft = {
        ageInDays: 0,
        isDraft: true,
        text: 'The little herb garden on the balcony needs',
      };
      await openJournal(app, [LONGEST_ENTRY, draft]);
      await waitForPhoto(app);
    },
  },
  {
    name: 'journal-list-damaged',
    run: app => openJournal(app, TEXT_ENTRIES, damageNewestEntry),
  },
  {
    name: 'journal-key-lost',
    async run(app) {
      await seedJournal(app, TEXT_ENTRIES);
      await app.page.evaluate(replaceKey);
      await openJournal(app, [{ ageInDays: 0, mood: 4, text: 'Starting again.' }]);
    },
  },
  {
    name: 'journal-keystore-error',
    async run(app) {
      await seedJournal(app, TEXT_ENTRIES);
      await app.page.evaluate(replaceKey, 'unreadable');
      await openJournal(app, []);
      await app.waitForText('Your journal did not open');
    },
  },
  {
    name: 'journal-search',
    async run(app) {
      await openJournal(app, TEXT_ENTRIES);
      await app.enterText('Search your notes', 'walk');
    },
  },
  {
    name: 'journal-search-no-match',
    async run(app) {
      await openJournal(app, TEXT_ENTRIES);
      await app.enterText('Search your notes', 'harbour');
      await app.waitForText('No notes match');
    },
  },
  { name: 'journal-editor-new', run: openEditor },
  {
    name: 'journal-editor-plus',
    account: { plan: 'active' },
    async run(app) {
      await openJournal(app, TEXT_ENTRIES);
      await openEditor(app);
      await app.press('Good', 'radio');
      await app.press('Calm', 'checkbox');
      await app.press('Curious', 'checkbox');
      await app.enterText(
        'Your note',
        'The little herb garden on the balcony. I keep putting it off, and today it feels easy.'
      );
    },
  },
  {
    name: 'journal-editor-too-long',
    async run(app) {
      await openJournal(app, [LONGEST_ENTRY]);
      await app.press(/Unbroken/);
      await app.enterText('Your note', `${LONGEST_ENTRY.text} And more.`);
      await app.press('Save');
      await app.findControl('Delete note').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'journal-editor-unsaved',
    async run(app) {
      await openEditor(app);
      await app.press('More tags');
      await app.press('Grateful', 'checkbox');
      await app.press('Close');
    },
  },
  {
    name: 'journal-editor-delete',
    async run(app) {
      await openSavedEntry(app);
      await app.press('Delete note');
    },
  },
  {
    name: 'journal-editor-damaged',
    async run(app) {
      await openJournal(app, TEXT_ENTRIES, damageNewestEntry);
      await app.press(/cannot be read/);
    },
  },
  {
    name: 'journal-photo-viewer',
    async run(app) {
      await openSavedEntry(app);
      await app.press('Photo 2 of 2');
      await app.page.getByAltText('Photo 2 of 2').waitFor();
    },
  },
  {
    name: 'journal-camera',
    beforeLoad: app => app.page.context().grantPermissions(['camera']),
    async run(app) {
      await openEditor(app);
      await app.page.evaluate(pointCameraAt, await createPhotoUri(app, 'follicular'));
      await app.press('Take a photo');
      await app.findControl('Take photo').click({ trial: true });
    },
  },
  {
    name: 'journal-camera-denied',
    async run(app) {
      await openEditor(app);
      await app.page.evaluate(() => {
        globalThis.preview.adapters.camera.requestPermission = async () => false;
      });
      await app.press('Take a photo');
    },
  },
  {
    name: 'journal-patterns',
    account: { periodDates: today => [addDays(today, -38), addDays(today, -10)] },
    async run(app) {
      await openJournal(app, await createPatternEntries(app));
      await app.press('Your patterns');
      await app.waitForText('You felt good after');
    },
  },
  {
    name: 'journal-patterns-no-period',
    account: { periodDates: () => [] },
    async run(app) {
      await openJournal(app, TEXT_ENTRIES);
      await app.press('Your patterns');
    },
  },
];
