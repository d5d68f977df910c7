import { syncEdits } from '../../support/apiServer.cjs';

const FAVOURITE_TITLES = ['Open window', 'Soft landing', 'Kind wishes', 'Rising flow'];
const DONE_TITLES = ['Five things', 'Rising flow'];

async function seedHistory({ account, today }) {
  const { items } = await account.request('GET', '/v1/practices');
  const listIds = titles => items.filter(item => titles.includes(item.title)).map(item => item.id);
  const session = { startedAt: new Date().toISOString(), localDate: today, completed: true };
  await syncEdits(account, [
    ...listIds(FAVOURITE_TITLES).map(practiceId => ({
      type: 'favourite',
      payload: { practiceId, isFavourite: true },
    })),
    ...listIds(DONE_TITLES).map(practiceId => ({
      type: 'practiceSession',
      payload: { id: crypto.randomUUID(), practiceId, ...session },
    })),
  ]);
}

async function openLibrary(app) {
  await app.waitForText(/Today’s practice|Done today/);
  await app.openTab('Practices');
}

async function openFavourites(app) {
  await openLibrary(app);
  await app.press('Favourites only', 'switch');
}

export const scenarios = [
  { name: 'practices-library', beforeLoad: seedHistory, run: openLibrary },
  {
    name: 'practices-locked',
    account: { cycleDay: 22 },
    async run(app) {
      await openLibrary(app);
      await app.press('Breathing', 'tab');
      await app.findControl(/^Towards sleep, /).scrollIntoViewIfNeeded();
    },
  },
  { name: 'practices-favourites', beforeLoad: seedHistory, run: openFavourites },
  { name: 'practices-favourites-empty', run: openFavourites },
  {
    name: 'practices-loading',
    beforeLoad: app => app.page.route('**/v1/practices', () => {}),
    async run(app) {
      await app.openTab('Practices');
      await app.findControl('Loading practices', 'progressbar').waitFor();
    },
  },
  {
    name: 'practices-offline',
    beforeLoad: app => app.page.route('**/v1/practices', route => route.abort()),
    async run(app) {
      await app.openTab('Practices');
      await app.waitForText('Connect once');
    },
  },
];
