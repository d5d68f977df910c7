import { RECORD_INPUTS } from '../../support/editorRecords.js';

const TAB_LABELS = { practices: 'Practices', hints: 'Hints', prompts: 'Prompts', events: 'Events' };
const LONG_TITLE = 'A long and unhurried evening sequence for heavy shoulders';

async function openConsole(app, type = 'practices') {
  await app.press('Profile');
  await app.press('Editor console');
  await app.openTab(TAB_LABELS[type]);
}

async function openNewForm(app, type) {
  await openConsole(app, type);
  await app.press(/^New /);
}

async function openRecord(app, type, name) {
  await openConsole(app, type);
  await app.enterText(`Search ${type}`, name);
  await app.press(new RegExp(`^${name}`));
  await app.findControl('Duplicate').waitFor();
}

/** Shows a form for a record that only this page receives, which keeps other scenarios' lists intact. */
async function openStubbedRecord(app, type, overrides) {
  const counts = { registeredCount: 0, waitlistedCount: 0 };
  const record = {
    id: 'stub',
    version: 1,
    status: 'published',
    warnings: [],
    ...counts,
    ...RECORD_INPUTS[type],
    ...overrides,
  };
  await stubResponse(app, new RegExp(`/v1/editor/${type}(\\?|$)`), { items: [record] });
  await stubResponse(app, `**/v1/editor/${type}/stub`, record);
  await openRecord(app, type, record.title ?? record.text);
}

function stubResponse(app, url, json, { method = 'GET', status = 200 } = {}) {
  const headers = { 'access-control-allow-origin': '*' };
  return app.page.route(url, route =>
    route.request().method() === method
      ? route.fulfill({ status, json, headers })
      : route.fallback()
  );
}

function scrollTo(locator) {
  return locator.evaluate(element => element.scrollIntoView());
}

function scrollToHeading(app, name) {
  return scrollTo(app.findControl(name, 'heading'));
}

async function openStep(app, practiceTitle, stepName) {
  await openRecord(app, 'practices', practiceTitle);
  await app.press(stepName);
  await scrollTo(app.findControl(stepName));
}

function createCoverage(getCount) {
  return ['menstrual', 'follicular', 'ovulatory', 'luteal'].flatMap(phase =>
    ['low', 'steady', 'high'].map(energy => ({ phase, energy, freeCount: getCount(energy) }))
  );
}

const fullEvent = {
  capacity: 12,
  registeredCount: 12,
  waitlistedCount: 3,
  startsAt: '2040-03-24T17:30:00.000Z',
};

const runsByName = {
  ...Object.fromEntries(
    ['practices', 'hints', 'events'].map(type => [
      `list-${type}`,
      async app => {
        await openConsole(app, type);
        await app.findControl(/Published/).waitFor();
      },
    ])
  ),
  async 'list-offline'(app) {
    await app.page.route('**/v1/editor/**', route => route.abort());
    await openConsole(app);
    await app.waitForText("You're offline");
  },
  async 'list-no-match'(app) {
    await openConsole(app);
    await app.enterText('Search practices', 'headstand');
    await app.waitForText('Nothing matches');
  },
  async coverage(app) {
    const items = createCoverage(energy => ({ low: 6, steady: 4, high: 1 })[energy]);
    await stubResponse(app, '**/v1/editor/coverage', { items });
    await openConsole(app);
    await app.press(/^Coverage/);
    await app.waitForText('could use more');
  },
  async 'hint-blocked-term'(app) {
    await openStubbedRecord(app, 'hints', {
      status: 'draft',
      text: 'Tiredness is not a disease. Take today slowly.',
    });
    await app.waitForText('is on the blocked list');
  },
  async 'hint-conflict'(app) {
    await openStubbedRecord(app, 'hints');
    await stubResponse(
      app,
      '**/hints/stub',
      { code: 'version_conflict' },
      { method: 'PATCH', status: 409 }
    );
    await app.enterText('Text', 'Take today as slowly as you like.');
    await app.press('Save changes');
    await app.waitForText('Another editor saved first');
  },
  prompt: app => openRecord(app, 'prompts', 'What would you like to begin'),
  'practice-form': app => openRecord(app, 'practices', 'Rising flow'),
  async 'practice-errors'(app) {
    await openNewForm(app, 'practices');
    await app.press('Save draft');
    await app.waitForText('Choose at least one');
  },
  'practice-yoga-step': app => openStep(app, 'Rising flow', /^Tree, Step/),
  'practice-breathing-step': app => openStep(app, 'Evening exhale', /^Lengthen the exhale/),
  async 'practice-pose-picker'(app) {
    await openRecord(app, 'practices', 'Rising flow');
    await app.press(/^Cover pose/);
  },
  async 'practice-preview-cover'(app) {
    await openStubbedRecord(app, 'practices', {
      title: LONG_TITLE,
      audioUrl: 'https://audio.example/evening.m4a',
    });
    await scrollToHeading(app, 'Sound');
  },
  async 'practice-unpublish-warning'(app) {
    await stubResponse(app, '**/v1/editor/coverage', { items: createCoverage(() => 1) });
    await openRecord(app, 'practices', 'Rising flow');
    await app.press('Unpublish');
    await app.waitForText('This leaves a gap');
  },
  'event-form': app => openStubbedRecord(app, 'events', fullEvent),
  async 'event-venue'(app) {
    await openStubbedRecord(app, 'events', fullEvent);
    await scrollToHeading(app, 'Where');
    await app.page.waitForLoadState('networkidle');
  },
  async 'event-errors'(app) {
    await openNewForm(app, 'events');
    await app.press('Publish');
    await app.waitForText('Choose a date and a time');
    await scrollToHeading(app, 'When');
  },
  async 'event-time-zones'(app) {
    await openStubbedRecord(app, 'events');
    await app.press(/^Venue’s time zone/);
    await app.waitForText('Africa/Abidjan');
  },
  async 'event-preview'(app) {
    await openStubbedRecord(app, 'events', fullEvent);
    await app.press('Preview');
  },
  async 'event-cancel'(app) {
    await openStubbedRecord(app, 'events', fullEvent);
    await app.press('Cancel event');
    await app.waitForText('15 members will be told');
  },
  'event-cancelled': app => openStubbedRecord(app, 'events', { ...fullEvent, status: 'cancelled' }),
  async registrations(app) {
    const items = [
      { id: '1', email: 'first@example.com', status: 'registered', position: 1 },
      {
        id: '2',
        email: 'a.much.longer.address.than.most@mail.example.com',
        status: 'registered',
        position: 2,
      },
      { id: '3', email: 'third@example.com', status: 'waitlisted', position: 1 },
    ];
    await stubResponse(app, '**/stub/registrations', { items });
    await openStubbedRecord(app, 'events');
    await app.press(/^Registrations/);
    await app.waitForText('third@example.com');
  },
};

export const scenarios = Object.entries(runsByName).map(([name, run]) => ({
  name: `editor-${name}`,
  account: { isEditor: true },
  run,
}));
