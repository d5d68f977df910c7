import { screen } from '@testing-library/react-native';
import { launchProfile } from '../support/account.js';
import { press } from '../support/interactions.js';
import { findPaywall } from '../support/plus.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();

async function launchSubscription(plan) {
  const phone = await launchProfile(server, { plan });
  await press(new RegExp(`^${phone.account.user.email}`));
  await screen.findByText('Ritu Plus includes');
  return phone;
}

test.each([
  ['none', /always free\.$/, 0],
  ['active', /^Your plan renews on \d+ \w+/, 3],
  ['cancelled', /^Your plan will not renew/, 3],
  ['grace', /^The store could not take your last payment/, 3],
  ['expired', /^Plus ended on \d+ \w+/, 1],
  ['refunded', /^Your Plus payment was refunded/, 0],
])('plan %s shows its status and what is open', async (plan, expectedText, expectedOpenCount) => {
  await launchSubscription(plan);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryAllByText('Open')).toHaveLength(expectedOpenCount);
});

test("opens the store's subscription settings", async () => {
  const { adapters } = await launchSubscription('active');

  await press('Manage in the App Store', 'link');

  expect(adapters.linking.openUrl).toHaveBeenCalledWith(
    'https://apps.apple.com/account/subscriptions'
  );
});

test('leads a free member to the Paywall', async () => {
  await launchSubscription('none');

  await press('See Ritu Plus');

  expect(await findPaywall()).toBeOnTheScreen();
});

test('offers a retry when the plan has never loaded', async () => {
  const phone = await launchProfile(server, {
    plan: 'active',
    beforeLaunch: ({ network }) =>
      network.intercept((config, send) =>
        config.url === '/v1/entitlement' ? Promise.reject(new Error('Network Error')) : send(config)
      ),
  });
  await press(new RegExp(`^${phone.account.user.email}`));
  await screen.findByText("You're offline");
  phone.network.intercept();

  await press('Try again');

  expect(await screen.findByText(/^Your plan renews/)).toBeOnTheScreen();
});

test('locks prompts and export when the paid period ends offline', async () => {
  const phone = await launchSubscription('active');
  const { expiresAt } = await phone.account.request('GET', '/v1/entitlement');
  await phone.setOnline(false);

  phone.setTime(expiresAt);
  await phone.setAppState('active');

  expect(screen.getAllByText('Locked')).toHaveLength(2);
});
