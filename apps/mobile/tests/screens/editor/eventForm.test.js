import { screen } from '@testing-library/react-native';
import { createRecord, findRecords, openConsole, openRecord } from '../../support/editorConsole.js';
import { enterText, press } from '../../support/interactions.js';
import { setUpApiServer } from '../../support/setUpApiServer.js';

const server = setUpApiServer();

async function openEvent(overrides) {
  const event = await createRecord(server, 'events', overrides);
  return { event, phone: await openRecord(server, event) };
}

async function registerMembers(event, emails) {
  for (const email of emails) {
    const member = await server.createUser({ email });
    await member.request('PUT', `/v1/events/${event.id}/registration`);
  }
}

async function chooseTime(time) {
  await press(/^Time at the venue/);
  await enterText('Time as HH:mm', time);
  await press('Done');
}

test('a new event is stored at the time of the venue', async () => {
  const phone = await openConsole(server, 'events', {
    now: '2040-07-01T09:00:00Z',
    periodDates: [],
  });
  await press('New event');
  await enterText('Title', 'Harbour breath');
  await enterText('Description', 'Bring a mat.');
  await enterText('Seats', '12');
  await press(/^Date/);
  await press(/14 July/, 'radio');
  await chooseTime('18:30');
  await press(/^Venue’s time zone/);
  await enterText('Search by city or zone', 'lisbon');
  await press(/^Europe\/Lisbon/, 'radio');
  await enterText('Venue', 'The pier');
  await enterText('Address', 'Cais do Sodré');
  await enterText('City', 'Lisbon');
  await enterText('Latitude', '38.7057, -9.1444');

  await press('Publish');

  await screen.findByText('Published for members');
  expect(await findRecords(phone, 'events', 'Harbour breath')).toMatchObject([
    {
      startsAt: '2040-07-14T17:30:00.000Z',
      timeZone: 'Europe/Lisbon',
      capacity: 12,
      lat: 38.7057,
      lng: -9.1444,
    },
  ]);
});

test('a time that the clock change skips is refused', async () => {
  await openEvent({ startsAt: '2040-03-25T08:00:00.000Z' });
  await chooseTime('02:30');

  await press('Save draft');

  expect(await screen.findByText(/The clocks go forward and skip this time/)).toBeOnTheScreen();
});

test('a zone that the phone lacks is refused', async () => {
  const { phone } = await openEvent();
  const data = { items: [{ name: 'Europe/Unknown', description: 'New zone' }] };
  phone.network.intercept((config, send) =>
    config.url.endsWith('/time-zones') ? { status: 200, data } : send(config)
  );
  await press(/^Venue’s time zone/);

  await press(/^Europe\/Unknown/, 'radio');

  expect(await screen.findByText(/does not know that zone/)).toBeOnTheScreen();
  expect(screen.getByText('Europe/Berlin')).toBeOnTheScreen();
});

test('the preview shows unsaved changes as members would see them', async () => {
  await openEvent();
  await enterText('Seats', '8');

  await press('Preview');

  expect(await screen.findByText('8 of 8 seats left')).toBeOnTheScreen();
});

test('a capacity below the registered count shows the error of the server', async () => {
  const { event } = await openEvent({ status: 'published', capacity: 2 });
  await registerMembers(event, ['a@example.com', 'b@example.com']);
  await enterText('Seats', '1');

  await press('Save changes');

  expect(await screen.findByText(/keep at least 2 seats/)).toBeOnTheScreen();
});

test('an event with registrations cannot be unpublished', async () => {
  const { event } = await openEvent({ status: 'published' });
  await registerMembers(event, ['a@example.com']);

  await press('Unpublish');

  expect(await screen.findByText(/this cannot become a draft/)).toBeOnTheScreen();
});

test('cancelling counts the members who signed up after the form opened', async () => {
  const { event } = await openEvent({ status: 'published' });
  await screen.findByLabelText('Seats');
  await registerMembers(event, ['a@example.com', 'b@example.com']);

  await press('Cancel event');

  expect(await screen.findByText(/^2 members will be told/)).toBeOnTheScreen();
});

test('a cancelled event becomes read-only', async () => {
  const { event } = await openEvent({ status: 'published' });

  await press('Cancel event');
  await press('Yes, cancel it');

  await screen.findByText(/A cancelled event cannot be changed/);
  expect(screen.queryByLabelText('Seats')).toBeNull();
  expect((await event.read()).status).toBe('cancelled');
});

test('registrations show e-mail, status and order', async () => {
  const { event } = await openEvent({ status: 'published' });
  await registerMembers(event, ['c@example.com', 'a@example.com', 'b@example.com']);

  await press(/^Registrations/);

  const rows = await screen.findAllByLabelText(/^(Registered|Waitlist) \d/);
  expect(rows.map(row => row.props['aria-label'])).toEqual([
    'Registered 1, c@example.com',
    'Waitlist 1, a@example.com',
    'Waitlist 2, b@example.com',
  ]);
});
