import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { openEvent, publishEvent } from '../support/events.js';
import { openTab, press } from '../support/interactions.js';
import { launchSignedIn } from '../support/launchApp.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();

beforeEach(() => server.query('DELETE FROM events'));

async function launchOnEvents(options) {
  const phone = await launchSignedIn(server, options);
  await openTab('Events');
  return phone;
}

const getList = () => screen.getByTestId('event-list');
const pullToRefresh = () => act(() => getList().props.refreshControl.props.onRefresh());

async function publishEvents(count) {
  for (let index = 0; index < count; index += 1) await publishEvent(server);
}

test('a card has the date, city, format and seats left', async () => {
  await publishEvent(server, { startsAt: '2100-03-13T08:00:00Z', capacity: 3 });

  await launchOnEvents();

  const card = within(await screen.findByRole('button', { name: 'Moon circle' }));
  for (const text of ['Sat', '13', '08:00 · Lisbon', 'Circle · 90 min', '3 seats left']) {
    expect(card.getByText(text)).toBeOnTheScreen();
  }
});

test('lists an event whose zone the phone does not know', async () => {
  await publishEvent(server);
  await server.query("UPDATE events SET time_zone = 'Europe/Atlantis'");

  await launchOnEvents();

  expect(await screen.findByText('Moon circle')).toBeOnTheScreen();
});

test("labels the venue's time when the phone is in another zone", async () => {
  await publishEvent(server, {
    startsAt: '2100-03-13T18:00:00Z',
    timeZone: 'Europe/Berlin',
    city: 'Berlin',
  });

  await launchOnEvents({ timeZone: 'America/New_York' });

  expect(await screen.findByText('19:00 · Berlin time')).toBeOnTheScreen();
});

test('filters by city', async () => {
  await publishEvent(server, { title: 'River walk', city: 'Porto' });
  await publishEvent(server);
  await launchOnEvents();

  await press('Porto', 'radio');

  expect(await screen.findByText('River walk')).toBeOnTheScreen();
  expect(screen.queryByText('Moon circle')).toBeNull();
});

test('offers all cities when the selected one has no event left', async () => {
  const event = await publishEvent(server, { title: 'River walk', city: 'Porto' });
  await publishEvent(server);
  await launchOnEvents();
  await press('Porto', 'radio');
  await event.update({ status: 'cancelled' });
  await pullToRefresh();

  await press('See all cities');

  expect(await screen.findByText('Moon circle')).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  await publishEvents(21);
  await launchOnEvents();
  await waitFor(() => expect(getList().props.data).toHaveLength(20));

  fireEvent(getList(), 'endReached');

  await waitFor(() => expect(getList().props.data).toHaveLength(21));
});

test('keeps the list and offers the next page again when it fails to load', async () => {
  await publishEvents(21);
  const phone = await launchOnEvents();
  await waitFor(() => expect(getList().props.data).toHaveLength(20));
  phone.network.intercept(() => Promise.reject(new Error('timeout')));
  await press('Show more events');
  await screen.findByRole('button', { name: 'Show more events' });
  phone.network.intercept();

  await press('Show more events');

  await waitFor(() => expect(getList().props.data).toHaveLength(21));
});

test('pull to refresh shows a new event', async () => {
  await launchOnEvents();
  await screen.findByText('Nothing planned yet');
  await publishEvent(server);

  await pullToRefresh();

  expect(await screen.findByText('Moon circle')).toBeOnTheScreen();
});

test('shows placeholders while loading', async () => {
  const phone = await launchSignedIn(server);
  phone.network.intercept(() => new Promise(() => {}));

  await openTab('Events');

  expect(screen.getByRole('progressbar', { name: 'Loading events' })).toBeOnTheScreen();
});

test('says "You\'re offline", and loads on retry', async () => {
  await publishEvent(server);
  const phone = await launchSignedIn(server);
  phone.network.intercept(() => Promise.reject(new Error('Network Error')));
  await openTab('Events');
  await screen.findByRole('heading', { name: "You're offline" });
  phone.network.intercept();

  await press('Try again');

  expect(await screen.findByText('Moon circle')).toBeOnTheScreen();
});

test('keeps loaded events under an offline notice', async () => {
  await publishEvent(server);
  const phone = await launchOnEvents();
  await screen.findByText('Moon circle');

  await phone.setOnline(false);

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByText('Moon circle')).toBeOnTheScreen();
});

test('shows a registration after going back to the list', async () => {
  const event = await publishEvent(server);
  await launchSignedIn(server);
  await openEvent(event);
  await press('Register');
  await screen.findByRole('button', { name: 'Cancel registration' });

  await press('Back');

  expect(await screen.findByRole('button', { name: /You’re going/ })).toBeOnTheScreen();
});

test('My events shows the waitlist position', async () => {
  const event = await publishEvent(server, { capacity: 1 });
  await event.register();
  await event.register();
  await launchOnEvents({ account: await event.register() });

  await openTab('My events');

  await screen.findByText('Coming up');
  expect(screen.getByText('No. 2 on the waitlist')).toBeOnTheScreen();
});

test('My events names the month of each event', async () => {
  const event = await publishEvent(server, { startsAt: '2100-03-13T08:00:00Z' });
  await launchOnEvents({ account: await event.register() });

  await openTab('My events');

  expect(await screen.findByText('13 Mar · 08:00 · Lisbon')).toBeOnTheScreen();
});

test('My events keeps a cancelled event', async () => {
  const event = await publishEvent(server);
  const account = await event.register();
  await event.update({ status: 'cancelled' });
  await launchOnEvents({ account });

  await openTab('My events');

  expect(await screen.findByRole('button', { name: 'Moon circle' })).toHaveTextContent(/Cancelled/);
});

test('an empty My events leads to the upcoming ones', async () => {
  await publishEvent(server);
  await launchOnEvents();
  await openTab('My events');

  await press('See upcoming events');

  expect(await screen.findByText('Moon circle')).toBeOnTheScreen();
});
