import { act, screen, waitFor } from '@testing-library/react-native';
import { launchProfile } from '../support/account.js';
import { press } from '../support/interactions.js';
import { launchSignedIn } from '../support/launchApp.js';
import {
  buyMonthlyPlan,
  findExportForm,
  findPaywall,
  getServerStatus,
  launchPaywall,
  LOCKED_EXPORT_LABEL,
  pressLockedPractice,
  setServerPlan,
} from '../support/plus.js';
import { setUpApiServer } from '../support/setUpApiServer.js';

const server = setUpApiServer();

function addStorePurchase({ adapters, account }, userId = account.user.id) {
  return adapters.billing.addPurchase({ plan: 'monthly', userId });
}

/** An earlier purchase of this store account, which recovery at launch does not pick up. */
function addFinishedPurchase(phone, userId) {
  addStorePurchase(phone, userId).isFinished = true;
}

function failReceiptChecks(phone) {
  phone.network.intercept((config, send) =>
    config.url === '/v1/purchases' ? Promise.reject(new Error('Network Error')) : send(config)
  );
}

/** Makes the payment sheet wait. Returns a function that completes the payment. */
function holdPaymentSheet({ adapters: { billing } }) {
  const { requestPurchase } = billing;
  let completePayment;
  const payment = new Promise(resolve => (completePayment = resolve));
  billing.requestPurchase = request => payment.then(() => requestPurchase(request));
  return () => act(async () => completePayment());
}

describe('plans', () => {
  test("shows the store's prices and the saving computed from them", async () => {
    await launchPaywall(server);

    const yearly = await screen.findByRole('radio', { name: 'Yearly, €29.99 a year, Save 50%' });
    expect(yearly).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Monthly, €4.99 a month' })).not.toBeChecked();
  });

  test("states the selected plan's renewal terms", async () => {
    await launchPaywall(server);

    await press(/^Monthly/, 'radio');

    expect(screen.getByText(/^Renews at €4.99 a month until you cancel/)).toBeOnTheScreen();
  });

  test('disables the purchase while prices load', async () => {
    await launchPaywall(server, {
      beforeLaunch: ({ adapters }) => (adapters.billing.getProducts = () => new Promise(() => {})),
    });

    expect(screen.getByRole('progressbar', { name: 'Loading prices' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('links to the terms', async () => {
    await launchPaywall(server);

    await press('Terms', 'link');

    expect(await screen.findByText(/^You pay through the App Store/)).toBeOnTheScreen();
  });

  test('loads the prices on retry once the store is reachable', async () => {
    const { adapters } = await launchPaywall(server, {
      beforeLaunch: phone => (phone.adapters.billing.isReachable = false),
    });
    await screen.findByText('The store is out of reach');
    adapters.billing.isReachable = true;

    await press('Try again');

    expect(await screen.findByText('€29.99')).toBeOnTheScreen();
  });

  test('says that the phone is offline, and loads on reconnect', async () => {
    const phone = await launchProfile(server);
    await phone.setOnline(false);
    await press(LOCKED_EXPORT_LABEL);
    await screen.findByText("You're offline");

    await phone.setOnline(true);

    expect(await screen.findByText('€29.99')).toBeOnTheScreen();
  });

  test('offers no plan to a member who subscribed on another phone', async () => {
    const phone = await launchProfile(server);
    await setServerPlan(server, phone, 'active');

    await press(LOCKED_EXPORT_LABEL);

    expect(await screen.findByText('You have Ritu Plus')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('purchase', () => {
  test('opens the practice that led to the Paywall', async () => {
    await launchSignedIn(server);
    const title = await pressLockedPractice();

    await buyMonthlyPlan();
    await press('Begin');

    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next step' })).toBeOnTheScreen();
  });

  test('charges once for a second press while the store is working', async () => {
    const phone = await launchPaywall(server);
    const completePayment = holdPaymentSheet(phone);
    await buyMonthlyPlan();

    await press('Waiting for the store');
    await completePayment();

    await findExportForm();
    expect(phone.adapters.billing.purchases).toHaveLength(1);
  });

  test('unlocks without navigating when the member has already left', async () => {
    const phone = await launchPaywall(server);
    const completePayment = holdPaymentSheet(phone);
    await buyMonthlyPlan();
    await press('Close');

    await completePayment();

    await screen.findByText('Welcome to Ritu Plus');
    expect(screen.getByRole('button', { name: 'Export PDF' })).toBeOnTheScreen();
  });

  test('shows the plan on return from the terms, when it completed meanwhile', async () => {
    const phone = await launchPaywall(server);
    const completePayment = holdPaymentSheet(phone);
    await buyMonthlyPlan();
    await press('Terms', 'link');
    await completePayment();
    await screen.findByText('Welcome to Ritu Plus');

    await press('Back');

    expect(await screen.findByText('You have Ritu Plus')).toBeOnTheScreen();
  });

  test.each([
    ['cancelled', 'Cancelled. Nothing has changed.'],
    ['failed', 'That did not go through'],
    ['pending', 'Waiting for approval'],
  ])('a %s payment says so and grants nothing', async (status, expectedText) => {
    const phone = await launchPaywall(server);
    phone.adapters.billing.nextStatus = status;

    await buyMonthlyPlan();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(await getServerStatus(phone)).toBe('none');
  });

  test('a pending payment opens Plus once the store approves it', async () => {
    const phone = await launchPaywall(server);
    phone.adapters.billing.nextStatus = 'pending';
    await buyMonthlyPlan();
    await screen.findByText('Waiting for approval');

    addStorePurchase(phone);

    expect(await screen.findByText('You have Ritu Plus')).toBeOnTheScreen();
  });

  test("does not charge a store account whose plan is another account's", async () => {
    const owner = await server.createUser();
    const phone = await launchPaywall(server, {
      beforeLaunch: newPhone => addFinishedPurchase(newPhone, owner.user.id),
    });

    await buyMonthlyPlan();

    expect(await screen.findByText('This plan is on another account')).toBeOnTheScreen();
    expect(phone.adapters.billing.purchases).toHaveLength(1);
  });
});

describe('a purchase interrupted before the receipt check', () => {
  async function interruptPurchase() {
    const phone = await launchPaywall(server);
    failReceiptChecks(phone);
    await buyMonthlyPlan();
    await screen.findByText('Your purchase is safe');
    phone.network.intercept();
    return phone;
  }

  test('completes on retry', async () => {
    await interruptPurchase();

    await press('Try again');

    expect(await findExportForm()).toBeOnTheScreen();
  });

  test('completes at the next launch', async () => {
    const phone = await interruptPurchase();

    await phone.restart();
    await press('Profile');

    expect(await screen.findByText(/^Plus · renews/)).toBeOnTheScreen();
    await waitFor(() => expect(phone.adapters.billing.purchases[0].isFinished).toBe(true));
  });
});

describe('restore', () => {
  test('opens what the member was trying to open', async () => {
    await launchPaywall(server, { beforeLaunch: phone => addFinishedPurchase(phone) });

    await press('Restore');

    expect(await findExportForm()).toBeOnTheScreen();
  });

  test('says when there is nothing to restore, and returns to the plans', async () => {
    await launchPaywall(server);

    await press('Restore');
    await screen.findByText('Nothing to restore');
    await press('OK');

    expect(await findPaywall()).toBeOnTheScreen();
  });

  test("refuses another account's plan", async () => {
    const owner = await server.createUser();
    const phone = await launchPaywall(server, {
      beforeLaunch: newPhone => addFinishedPurchase(newPhone, owner.user.id),
    });

    await press('Restore');

    expect(await screen.findByText('This plan is on another account')).toBeOnTheScreen();
    expect(await getServerStatus(phone)).toBe('none');
  });
});
