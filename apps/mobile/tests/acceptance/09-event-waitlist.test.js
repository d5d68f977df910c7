import { act, screen, waitFor } from '@testing-library/react-native';
import { openEvent, publishEvent } from '../support/events.js';
import { press } from '../support/interactions.js';
import { launchApp, launchSignedIn } from '../support/launchApp.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();

const closeApp = () => act(async () => screen.unmount());

test('a waitlisted member takes the seat of one who cancels, and receives a push', async () => {
  const event = await publishEvent(server, { capacity: 1 });

  const firstPhone = await launchSignedIn(server);
  await openEvent(event);
  await press('Register');
  await screen.findByRole('button', { name: 'Cancel registration' });
  await closeApp();

  const secondPhone = await launchSignedIn(server);
  await openEvent(event);
  await press('Join waitlist');
  expect(await screen.findByText('You are number 1 on the waitlist')).toBeOnTheScreen();
  await closeApp();

  await launchApp(firstPhone);
  await openEvent(event);
  await press('Cancel registration');
  await press('Give up my seat');
  await screen.findByText('Your registration is cancelled.');
  await closeApp();

  const push = await waitFor(async () => {
    const pushes = await server.request('GET', '/dev/pushes');
    expect(pushes).toMatchObject([
      { userId: secondPhone.account.user.id, title: 'You have a seat' },
    ]);
    return pushes[0];
  });
  secondPhone.adapters.push.tap(push.eventId);
  await launchApp(secondPhone);
  expect(await screen.findByText('You’re going')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: event.title })).toBeOnTheScreen();
});
