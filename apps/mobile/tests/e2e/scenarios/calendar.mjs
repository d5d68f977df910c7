import { addDays, listDates } from '../../../src/domain/dates.js';

const TODAY_CELL = /, today/;

/** Returns a `periodDates` function for five-day periods that started so many days ago. */
function createHistory(...startAgesInDays) {
  return today =>
    startAgesInDays.flatMap(age => listDates(addDays(today, -age), addDays(today, 4 - age)));
}

function createScenario(name, account, run) {
  return {
    name: `calendar-${name}`,
    account,
    async run(app) {
      await app.waitForText('Today’s practice');
      await app.openTab('Calendar');
      await run?.(app);
    },
  };
}

async function logToday(app) {
  await app.press(TODAY_CELL);
  await app.press('Period day', 'switch');
}

function closeSheet(app) {
  return app.findControl('Dismiss').click({ position: { x: 9, y: 9 } });
}

async function editToday(app) {
  await app.press('Edit period dates');
  await app.press(TODAY_CELL, 'checkbox');
}

const WITH_HISTORY = { periodDates: createHistory(10, 38, 64, 124, 154) };
const NO_PERIOD = { periodDates: () => [] };
const PAUSED = { cycleDay: 90, cycleSettings: { isPaused: true } };

export const scenarios = [
  createScenario('month', WITH_HISTORY),
  createScenario('no-period', NO_PERIOD),
  createScenario('late', { cycleDay: 31 }),
  createScenario('late-options', { cycleDay: 50 }, app => app.press(/^Updates when you log/)),
  createScenario('paused', PAUSED),
  createScenario('resume-offer', PAUSED, logToday),
  createScenario('day-logged', { cycleDay: 2 }, async app => {
    await app.press(TODAY_CELL);
    await app.press('Medium', 'radio');
  }),
  createScenario('day-future', {}, async app => {
    await app.press('Next month');
    await app.press(/estimated fertile day/);
  }),
  createScenario('day-without-phase', NO_PERIOD, app => app.press(TODAY_CELL)),
  createScenario('early-start-offline', { cycleDay: 9 }, async app => {
    await app.setOnline(false);
    await logToday(app);
    await closeSheet(app);
    await app.waitForText('waiting to sync');
  }),
  createScenario('edit', { cycleDay: 6 }, editToday),
  createScenario('edit-discard', { cycleDay: 6 }, async app => {
    await editToday(app);
    await app.press('Close');
  }),
  createScenario('edit-saved', { cycleDay: 6 }, async app => {
    await editToday(app);
    await app.press('Save');
    await app.waitForText('Period dates saved');
  }),
  createScenario('cycles', WITH_HISTORY, app => app.press(/^Your cycles/)),
  createScenario('cycles-setting', {}, app => app.press(/^Your cycles/)),
  createScenario('cycles-empty', NO_PERIOD, app => app.press(/^Your cycles/)),
];
