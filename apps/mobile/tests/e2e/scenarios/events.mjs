// Every scenario shares one database, so states are set by editing responses, not by taking seats.

const LIST_URL = /\/v1\/events(\?|$)/;
const DETAIL_URL = /\/v1\/events\/[\w-]+$/;
const MY_EVENTS_URL = /\/v1\/me\/events$/;
const ANY_EVENT_URL = /\/v1\/(event|me\/events)/;
const HOUR_MS = 3_600_000;

const REGISTERED = { registrationStatus: 'registered' };
const WAITLISTED = {
  registrationStatus: 'waitlisted',
  waitlistPosition: 2,
  waitlistedCount: 3,
  seatsLeft: 0,
};
const LONGEST_TEXT = {
  title: 'A very long and very gentle evening of restorative yoga, breathing, rest and tea',
  city: 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch on the Isle of Anglesey',
  venueName: 'The upper meeting room of the old community hall, '.repeat(3).slice(0, 120),
  address: 'Second entrance behind the courtyard on the left, '.repeat(4),
  timeZone: 'Pacific/Auckland',
  ...WAITLISTED,
  waitlistPosition: 500,
  waitlistedCount: 500,
};

const getTimeInHours = hourCount => new Date(Date.now() + hourCount * HOUR_MS).toISOString();

function editResponse(app, url, edit) {
  return app.page.route(url, async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: await edit(await response.json()) });
  });
}

function editFirstEvent(app, changes) {
  return editResponse(app, LIST_URL, ({ items: [first, ...others] }) => ({
    items: [{ ...first, ...changes }, ...others],
    nextCursor: null,
  }));
}

function failRequests(app, url, status) {
  const headers = { 'access-control-allow-origin': '*' };
  return app.page.route(url, route => route.fulfill({ status, headers, json: { code: 'failed' } }));
}

async function openList(app, expectedText) {
  await app.openTab('Events');
  await app.waitForText(expectedText);
}

async function openDetail(app, title = 'Sunrise flow in the park') {
  await app.openTab('Events');
  await app.press(new RegExp(`^${title}`));
}

function waitForMap(app) {
  return app.page.frameLocator('iframe').locator('[data-state="drawn"]').waitFor();
}

function createDetailScenario(name, { title, changes, finish }) {
  return {
    name: `events-detail-${name}`,
    beforeLoad: app => editResponse(app, DETAIL_URL, event => ({ ...event, ...changes })),
    async run(app) {
      await openDetail(app, title);
      await waitForMap(app);
      await finish?.(app);
    },
  };
}

const scrollToVenue = app =>
  app.findControl('Copy address').evaluate(button => button.scrollIntoView());

export const scenarios = [
  {
    name: 'events-upcoming',
    beforeLoad: app => editFirstEvent(app, REGISTERED),
    run: app => openList(app, 'You’re going'),
  },
  {
    name: 'events-long-text',
    beforeLoad: app => editFirstEvent(app, LONGEST_TEXT),
    run: app => openList(app, 'No. 500'),
  },
  {
    name: 'events-loading',
    beforeLoad: app => app.page.route(ANY_EVENT_URL, () => {}),
    async run(app) {
      await app.openTab('Events');
      await app.findControl('Loading events', 'progressbar').waitFor();
    },
  },
  {
    name: 'events-empty',
    beforeLoad: app => editResponse(app, ANY_EVENT_URL, () => ({ items: [], nextCursor: null })),
    run: app => openList(app, 'Nothing planned yet'),
  },
  {
    name: 'events-offline',
    beforeLoad: app => app.page.route(ANY_EVENT_URL, route => route.abort()),
    run: app => openList(app, "You're offline"),
  },
  {
    name: 'events-error',
    beforeLoad: app => failRequests(app, ANY_EVENT_URL, 500),
    run: app => openList(app, 'That did not load'),
  },
  {
    name: 'events-stale',
    async run(app) {
      await openList(app, 'Evening circle');
      await app.page.route(ANY_EVENT_URL, route => route.abort());
      await app.openTab('Today');
      await openList(app, "You're offline");
    },
  },
  {
    name: 'events-mine',
    beforeLoad: app =>
      editResponse(app, MY_EVENTS_URL, async () => {
        const { items } = await app.account.request('GET', '/v1/events');
        const changes = [
          REGISTERED,
          { ...REGISTERED, status: 'cancelled' },
          WAITLISTED,
          { ...REGISTERED, startsAt: `${getTimeInHours(-72).slice(0, 10)}T19:00:00Z` },
        ];
        return { items: changes.map((change, index) => ({ ...items[index], ...change })) };
      }),
    async run(app) {
      await app.openTab('Events');
      await app.openTab('My events');
      await app.waitForText('Coming up');
    },
  },
  {
    name: 'events-mine-empty',
    async run(app) {
      await app.openTab('Events');
      await app.openTab('My events');
      await app.waitForText('No plans yet');
    },
  },
  createDetailScenario('open', {}),
  createDetailScenario('venue', { finish: scrollToVenue }),
  createDetailScenario('registered', { title: 'Evening circle', changes: REGISTERED }),
  createDetailScenario('cancel-dialog', {
    changes: REGISTERED,
    finish: app => app.press('Cancel registration'),
  }),
  createDetailScenario('waitlist-open', { title: 'Breath by the river' }),
  createDetailScenario('waitlisted', { title: 'Breath by the river', changes: WAITLISTED }),
  createDetailScenario('full', {
    changes: { seatsLeft: 0, waitlistedCount: 500, isWaitlistFull: true },
  }),
  createDetailScenario('cancelled', { title: 'Candlelight', changes: { status: 'cancelled' } }),
  createDetailScenario('ended', { changes: { startsAt: getTimeInHours(-48) } }),
  createDetailScenario('long-text', { changes: LONGEST_TEXT }),
  {
    name: 'events-detail-loading',
    beforeLoad: app => app.page.route(DETAIL_URL, () => {}),
    async run(app) {
      await openDetail(app);
      await app.findControl('Loading event', 'progressbar').waitFor();
    },
  },
  {
    name: 'events-detail-not-listed',
    beforeLoad: app => failRequests(app, DETAIL_URL, 404),
    async run(app) {
      await openDetail(app);
      await app.waitForText('no longer listed');
    },
  },
];
