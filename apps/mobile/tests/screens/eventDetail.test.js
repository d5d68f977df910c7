import { act, screen, waitFor } from '@testing-library/react-native';
import { FakeMapPageView } from '../../dev/fakes/FakeMapPageView.js';
import { openEvent, publishEvent } from '../support/events.js';
import { press } from '../support/interactions.js';
import { launchSignedIn } from '../support/launchApp.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();

beforeEach(() => server.query('DELETE FROM events'));

async function launchOnEvent(event, options) {
  const phone = await launchSignedIn(server, options);
  await openEvent(event);
  await screen.findByText('About');
  return phone;
}

async function listDeviceTokens(phone) {
  const sql = 'SELECT token FROM device_tokens WHERE user_id = ?';
  return (await server.query(sql, [phone.account.user.id])).map(row => row.token);
}

const queryButton = name => screen.queryByRole('button', { name });

describe('the page', () => {
  test("shows the venue's time and the phone's when they differ", async () => {
    const startsAt = '2100-03-13T18:00:00Z';
    const event = await publishEvent(server, {
      startsAt,
      timeZone: 'Europe/Berlin',
      city: 'Berlin',
    });

    await launchOnEvent(event, { timeZone: 'Asia/Tokyo' });

    expect(screen.getByText('19:00 – 20:30 at the venue')).toBeOnTheScreen();
    expect(screen.getByText('Starts at 03:00 on Sunday where you are')).toBeOnTheScreen();
  });

  test('copies the address', async () => {
    const phone = await launchOnEvent(await publishEvent(server));

    await press('Copy address');

    expect(phone.adapters.clipboard.copyText).toHaveBeenCalledWith('Largo da Graça, Lisboa');
  });

  test('gives the map page coordinates and no event text', async () => {
    const markup = '<script>alert(1)</script>';

    await launchOnEvent(await publishEvent(server, { venueName: markup, city: markup }));

    expect(screen.UNSAFE_getByType(FakeMapPageView).props).toEqual({
      fragment: 'lat=38.7166&lng=-9.1305&scheme=light',
    });
  });
});

describe('registering', () => {
  test('first says that the organiser sees the e-mail address', async () => {
    await launchOnEvent(await publishEvent(server));

    expect(screen.getByText('The organiser will see your e-mail address.')).toBeOnTheScreen();
  });

  test('tells a member who loses the last seat that they are on the waitlist', async () => {
    const event = await publishEvent(server, { capacity: 1 });
    await launchOnEvent(event);
    await event.register();

    await press('Register');

    expect(await screen.findByText(/^The last seat was just taken/)).toBeOnTheScreen();
    expect(screen.getByText('You are number 1 on the waitlist')).toBeOnTheScreen();
  });

  test('reloads and shows the event as full after a 409', async () => {
    const event = await publishEvent(server, { capacity: 1 });
    await event.register();
    await launchOnEvent(event);
    await server.query('UPDATE events SET waitlisted_count = 500');

    await press('Join waitlist');

    expect(await screen.findByText('This event is full')).toBeOnTheScreen();
    expect(queryButton('Join waitlist')).toBeNull();
  });

  test('shows a cancellation that happened while the page was open', async () => {
    const event = await publishEvent(server);
    await launchOnEvent(event);
    await event.update({ status: 'cancelled' });

    await press('Register');

    expect(await screen.findByText('This event was cancelled')).toBeOnTheScreen();
  });

  test('says so when offline, and keeps the button', async () => {
    const phone = await launchOnEvent(await publishEvent(server));
    await phone.setOnline(false);

    await press('Register');

    expect(await screen.findByText(/^You're offline\. Try again/)).toBeOnTheScreen();
    expect(queryButton('Register')).toBeOnTheScreen();
  });

  test('"Keep my seat" keeps the registration', async () => {
    const event = await publishEvent(server);
    const phone = await launchOnEvent(event, { account: await event.register() });
    await press('Cancel registration');

    await press('Keep my seat');

    expect(phone.network.requests.filter(request => request.method === 'delete')).toEqual([]);
  });

  test('leaving the waitlist offers to join it again', async () => {
    const event = await publishEvent(server, { capacity: 1 });
    await event.register();
    await launchOnEvent(event, { account: await event.register() });

    await press('Leave waitlist');
    await press('Leave');

    expect(await screen.findByRole('button', { name: 'Join waitlist' })).toBeOnTheScreen();
  });
});

describe('pushes', () => {
  const grantPermission = phone => phone.adapters.notifications.setPermission('granted');

  test('asks for permission at the first registration, not at launch', async () => {
    const phone = await launchOnEvent(await publishEvent(server));
    expect(await phone.adapters.notifications.getPermission()).toBe('undetermined');

    await press('Register');

    await waitFor(async () => expect(await listDeviceTokens(phone)).toHaveLength(1));
  });

  test('registers the member without a token when permission is denied', async () => {
    const phone = await launchOnEvent(await publishEvent(server), {
      beforeLaunch: ({ adapters }) => adapters.notifications.setPermission('denied'),
    });

    await press('Register');

    expect(await screen.findByRole('button', { name: 'Cancel registration' })).toBeOnTheScreen();
    expect(await listDeviceTokens(phone)).toEqual([]);
  });

  test('sends a token that the system has replaced', async () => {
    const phone = await launchSignedIn(server, { beforeLaunch: grantPermission });
    await waitFor(async () => expect(await listDeviceTokens(phone)).toHaveLength(1));

    const token = phone.adapters.push.rotateToken();

    await waitFor(async () => expect(await listDeviceTokens(phone)).toEqual([token]));
  });

  test('a push updates the open event', async () => {
    const event = await publishEvent(server, { capacity: 1 });
    const seatHolder = await event.register();
    const phone = await launchOnEvent(event, { account: await event.register() });
    await event.unregister(seatHolder);

    await act(async () => phone.adapters.push.receive(event.id));

    expect(await screen.findByRole('button', { name: 'Cancel registration' })).toBeOnTheScreen();
  });

  test('tapping a push opens its event in place of another', async () => {
    const otherEvent = await publishEvent(server, { title: 'River walk' });
    const phone = await launchOnEvent(await publishEvent(server));

    await act(async () => phone.adapters.push.tap(otherEvent.id));

    expect(await screen.findByRole('heading', { name: 'River walk' })).toBeOnTheScreen();
  });

  test('tapping a push for an unpublished event says that it is no longer listed', async () => {
    const event = await publishEvent(server, { status: 'draft' });
    const phone = await launchSignedIn(server);

    await act(async () => phone.adapters.push.tap(event.id));

    expect(await screen.findByText('This event is no longer listed')).toBeOnTheScreen();
  });
});
