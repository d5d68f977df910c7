import { addDays } from '../../../src/domain/dates.js';
import { syncEdits } from '../../support/apiServer.cjs';

const waitForToday = app => app.waitForText('Today’s practice');

function createEnergyScenario(name, cycleDay, energyLabel) {
  return {
    name,
    account: { cycleDay },
    async run(app) {
      await app.press('How is your energy?');
      await app.press(new RegExp(`^${energyLabel},`), 'radio');
      await waitForToday(app);
    },
  };
}

export const scenarios = [
  createEnergyScenario('today-menstrual', 2, 'Low'),
  createEnergyScenario('today-follicular', 11, 'Steady'),
  createEnergyScenario('today-ovulatory', 15, 'High'),
  { name: 'today-luteal', account: { cycleDay: 22 }, run: waitForToday },
  { name: 'today-due', account: { cycleDay: 29 }, run: waitForToday },
  { name: 'today-late', account: { cycleDay: 31 }, run: waitForToday },
  { name: 'today-very-late', account: { cycleDay: 229 }, run: waitForToday },
  { name: 'today-no-period', account: { periodDates: () => [] }, run: waitForToday },
  { name: 'today-paused', account: { cycleSettings: { isPaused: true } }, run: waitForToday },
  { name: 'today-energy-sheet', run: app => app.press('How is your energy?') },
  {
    name: 'today-early-start',
    account: { periodDates: today => [addDays(today, -4)] },
    run: app => app.press('Log period'),
  },
  {
    name: 'today-done',
    async beforeLoad({ account, today }) {
      const { items } = await account.request('GET', '/v1/practices');
      const startedAt = new Date().toISOString();
      const edits = items.map(practice => ({
        type: 'practiceSession',
        payload: {
          id: crypto.randomUUID(),
          practiceId: practice.id,
          startedAt,
          localDate: today,
          completed: true,
        },
      }));
      await syncEdits(account, edits);
    },
    run: app => app.waitForText('Done today'),
  },
  {
    name: 'today-first-sync-loading',
    beforeLoad: app => app.page.route('**/v1/**', () => {}),
    run: app => app.findControl('Loading your day', 'progressbar').waitFor(),
  },
  {
    name: 'today-first-sync-offline',
    beforeLoad: app => app.page.route('**/v1/**', route => route.abort()),
    run: app => app.waitForText("You're offline"),
  },
  {
    name: 'today-no-catalogue',
    beforeLoad: app => app.page.route(/\/v1\/(practices|hints)/, route => route.abort()),
    run: app => app.waitForText('Your practices arrive'),
  },
];
