const LOCKED_EXPORT_LABEL = /^Export PDF.*locked/;

function configureBilling(app, settings) {
  return app.page.evaluate(
    changes => void Object.assign(globalThis.preview.adapters.billing, changes),
    settings
  );
}

/** Makes an adapter's method wait forever. */
function suspendMethod(app, adapterName, methodName) {
  return app.page.evaluate(
    ([adapter, method]) => {
      globalThis.preview.adapters[adapter][method] = () => new Promise(() => {});
    },
    [adapterName, methodName]
  );
}

function setServerPlan({ server, account }, plan) {
  return server.request('POST', '/dev/plans', { email: account.user.email, plan });
}

function createPaywallScenario(name, expectedText, { prepare, pressLabel } = {}) {
  return {
    name: `plus-paywall-${name}`,
    async run(app) {
      await app.waitForText('Today’s practice');
      await app.press('Profile');
      await prepare?.(app);
      await app.press(LOCKED_EXPORT_LABEL);
      if (pressLabel) await app.press(pressLabel);
      await app.waitForText(expectedText);
    },
  };
}

function createPurchaseScenario(name, expectedText, prepare) {
  return createPaywallScenario(name, expectedText, { prepare, pressLabel: 'Continue with yearly' });
}

function createSubscriptionScenario(plan) {
  return {
    name: `plus-subscription-${plan}`,
    account: { plan },
    async run(app) {
      await app.press('Profile');
      await app.press(new RegExp(`^${app.account.user.email}`));
      await app.waitForText('Ritu Plus includes');
    },
  };
}

function createExportScenario(name, run) {
  return {
    name: `plus-export-${name}`,
    account: { plan: 'active' },
    async run(app) {
      await app.press('Profile');
      await app.press('Export PDF');
      await app.waitForText('Include photos');
      await run?.(app);
    },
  };
}

async function addPurchaseOfAnotherAccount(app) {
  const { user } = await app.server.createUser();
  const purchaseToken = `dev.monthly.${user.id}.1`;
  await configureBilling(app, {
    purchases: [{ store: 'app_store', purchaseToken, isFinished: true }],
  });
}

export const scenarios = [
  createPaywallScenario('plans', '€29.99'),
  createPaywallScenario('loading', 'Renews until', {
    prepare: app => suspendMethod(app, 'billing', 'getProducts'),
  }),
  createPaywallScenario('offline', "You're offline", { prepare: app => app.setOnline(false) }),
  createPaywallScenario('store-unreachable', 'out of reach', {
    prepare: app => configureBilling(app, { isReachable: false }),
  }),
  createPaywallScenario('subscribed', 'You have Ritu Plus', {
    prepare: app => setServerPlan(app, 'active'),
  }),
  createPaywallScenario('nothing-to-restore', 'Nothing to restore', { pressLabel: 'Restore' }),
  createPurchaseScenario('purchasing', 'Waiting for the store', app =>
    suspendMethod(app, 'billing', 'requestPurchase')
  ),
  createPurchaseScenario('success', 'Welcome to Ritu Plus'),
  ...Object.entries({
    cancelled: 'Nothing has changed',
    failed: 'That did not go through',
    pending: 'Waiting for approval',
  }).map(([nextStatus, expectedText]) =>
    createPurchaseScenario(nextStatus, expectedText, app => configureBilling(app, { nextStatus }))
  ),
  createPurchaseScenario('unconfirmed', 'Your purchase is safe', app =>
    app.page.route('**/v1/purchases', route => route.abort())
  ),
  createPurchaseScenario('other-account', 'another account', addPurchaseOfAnotherAccount),
  ...['none', 'active', 'grace', 'expired'].map(createSubscriptionScenario),
  createExportScenario('form'),
  createExportScenario('too-long', async app => {
    await app.press('12 months', 'radio');
    await app.press(/^First day/);
    await app.press('Previous month');
    await app.press(/day,? 15 /, 'radio');
    await app.waitForText('One PDF holds');
  }),
  createExportScenario('progress', async app => {
    await suspendMethod(app, 'printer', 'printToFile');
    await app.press('Create PDF');
    await app.waitForText('Laying out the pages');
  }),
  createExportScenario('locked', async app => {
    await setServerPlan(app, 'expired');
    await app.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await app.waitForText('Export is part of Plus');
  }),
];
