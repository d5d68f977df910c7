import { Platform } from 'react-native';
import { createBilling } from '../../../src/adapters/billing.js';

// Only the native module is replaced, so the library's own JavaScript checks every request.
const mockListeners = new Set();
const mockNativeModule = {
  addListener(eventName, listener) {
    const registration = { eventName, listener };
    mockListeners.add(registration);
    return { remove: () => mockListeners.delete(registration) };
  },
};
jest.mock('expo-iap/build/ExpoIapModule', () => ({
  __esModule: true,
  get default() {
    return mockNativeModule;
  },
  getNativeModule: () => mockNativeModule,
}));

const USER_ID = '5b0e7a52-6c1d-4f3b-9a44-2f1d8c9e0a11';
const MONTHLY_REQUEST = { plan: 'monthly', userId: USER_ID };
const IOS_PRODUCT = {
  id: 'ritu_plus_monthly',
  platform: 'ios',
  price: 4.99,
  currency: 'EUR',
  displayPrice: '4,99 €',
};
const BASE_PHASE = {
  formattedPrice: '£3.99',
  priceAmountMicros: '3990000',
  priceCurrencyCode: 'GBP',
};
const TRIAL_PHASE = { ...BASE_PHASE, formattedPrice: 'Free', priceAmountMicros: '0' };
const ANDROID_PRODUCT = {
  id: 'ritu_plus_monthly',
  platform: 'android',
  displayPrice: 'Free',
  subscriptionOffers: [
    {
      offerTokenAndroid: 'trial',
      pricingPhasesAndroid: { pricingPhaseList: [TRIAL_PHASE, BASE_PHASE] },
    },
    { offerTokenAndroid: 'base', pricingPhasesAndroid: { pricingPhaseList: [BASE_PHASE] } },
  ],
};

let transactionCount = 0;

function createTransaction(changes) {
  transactionCount += 1;
  const id = String(transactionCount);
  return {
    id,
    transactionId: id,
    productId: 'ritu_plus_monthly',
    purchaseToken: `token-${id}`,
    purchaseState: 'purchased',
    store: Platform.OS === 'ios' ? 'apple' : 'google',
    transactionDate: transactionCount,
    quantity: 1,
    isAutoRenewing: true,
    ...changes,
  };
}

function emitEvent(eventName, payload) {
  [...mockListeners].forEach(item => item.eventName === eventName && item.listener(payload));
}

function answerRequestWith(eventName, payload) {
  mockNativeModule.requestPurchase = jest.fn(async () => {
    emitEvent(eventName, payload);
    return null;
  });
}

function setUpPlatform(platform, product) {
  jest.replaceProperty(Platform, 'OS', platform);
  mockListeners.clear();
  mockNativeModule.initConnection = jest.fn(async () => true);
  mockNativeModule.fetchProducts = jest.fn(async () => [product]);
}

afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  beforeEach(() => setUpPlatform('ios', IOS_PRODUCT));

  test('returns only the plans that the store sells', async () => {
    expect(await createBilling().getProducts()).toEqual([
      { plan: 'monthly', price: 4.99, currency: 'EUR', displayPrice: '4,99 €' },
    ]);
  });

  test('connects again after a failed connection', async () => {
    const billing = createBilling();
    mockNativeModule.initConnection.mockResolvedValueOnce(false);

    await expect(billing.getProducts()).rejects.toThrow('initConnection');
    expect(await billing.getProducts()).toHaveLength(1);
  });

  test('attaches the user id to the purchase', async () => {
    answerRequestWith('purchase-updated', createTransaction());

    await createBilling().requestPurchase(MONTHLY_REQUEST);

    expect(mockNativeModule.requestPurchase).toHaveBeenCalledWith({
      type: 'subs',
      request: { apple: { sku: 'ritu_plus_monthly', appAccountToken: USER_ID } },
    });
  });

  test('resolves with the purchase that the listener delivers', async () => {
    const transaction = createTransaction();
    answerRequestWith('purchase-updated', transaction);

    expect(await createBilling().requestPurchase(MONTHLY_REQUEST)).toEqual({
      status: 'purchased',
      purchase: { store: 'app_store', purchaseToken: transaction.purchaseToken, transaction },
    });
  });

  test('resolves with a purchase that is returned without an event', async () => {
    mockNativeModule.requestPurchase = async () => createTransaction();

    expect((await createBilling().requestPurchase(MONTHLY_REQUEST)).status).toBe('purchased');
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['already-owned', 'alreadyOwned'],
  ])('reports error %s as %s', async (code, status) => {
    answerRequestWith('purchase-error', { code });

    expect(await createBilling().requestPurchase(MONTHLY_REQUEST)).toEqual({ status });
  });

  test('rejects on any other error and removes its listeners', async () => {
    answerRequestWith('purchase-error', { code: 'service-error' });

    await expect(createBilling().requestPurchase(MONTHLY_REQUEST)).rejects.toEqual({
      code: 'service-error',
    });
    expect(mockListeners.size).toBe(0);
  });

  test('tells subscribers only of purchases that no request is waiting for', async () => {
    const billing = createBilling();
    const listener = jest.fn();
    billing.subscribe(listener);
    answerRequestWith('purchase-updated', createTransaction());
    await billing.requestPurchase(MONTHLY_REQUEST);
    const renewal = createTransaction();

    emitEvent('purchase-updated', renewal);

    expect(listener.mock.calls).toEqual([[expect.objectContaining({ transaction: renewal })]]);
  });

  test('finds the latest purchase among expired ones too', async () => {
    const transactions = [createTransaction(), createTransaction()];
    mockNativeModule.getAvailableItems = async (_, isOnlyActive) =>
      isOnlyActive ? [] : transactions;

    expect((await createBilling().getLatestPurchase()).transaction).toEqual(transactions[1]);
  });

  test('reports a dismissed store sign-in during restore', async () => {
    mockNativeModule.syncIOS = () => Promise.reject({ code: 'user-cancelled' });

    expect(await createBilling().syncPurchases()).toBe(false);
  });

  test('finishes an unfinished transaction without consuming it', async () => {
    const billing = createBilling();
    const transaction = createTransaction();
    mockNativeModule.getPendingTransactionsIOS = async () => [transaction];
    mockNativeModule.finishTransaction = jest.fn();

    await billing.finishPurchase((await billing.listUnfinishedPurchases())[0]);

    expect(mockNativeModule.finishTransaction).toHaveBeenCalledWith(transaction, false);
  });
});

describe('on Android', () => {
  beforeEach(() => setUpPlatform('android', ANDROID_PRODUCT));

  test("uses the base plan's price and not an offer's", async () => {
    expect(await createBilling().getProducts()).toEqual([
      { plan: 'monthly', price: 3.99, currency: 'GBP', displayPrice: '£3.99' },
    ]);
  });

  test('omits a product that has no offer for this account', async () => {
    mockNativeModule.fetchProducts = async () => [{ ...ANDROID_PRODUCT, subscriptionOffers: [] }];

    expect(await createBilling().getProducts()).toEqual([]);
  });

  test("requests the base plan's offer for the user", async () => {
    answerRequestWith('purchase-updated', createTransaction());

    await createBilling().requestPurchase(MONTHLY_REQUEST);

    expect(mockNativeModule.requestPurchase).toHaveBeenCalledWith(
      expect.objectContaining({
        obfuscatedAccountId: USER_ID,
        subscriptionOffers: [{ sku: 'ritu_plus_monthly', offerToken: 'base' }],
      })
    );
  });

  test('reports a pending payment without a purchase', async () => {
    answerRequestWith('purchase-updated', createTransaction({ purchaseState: 'pending' }));

    expect(await createBilling().requestPurchase(MONTHLY_REQUEST)).toEqual({ status: 'pending' });
  });

  test('lists paid purchases that are not acknowledged as unfinished', async () => {
    const transaction = createTransaction({ isAcknowledgedAndroid: false });
    mockNativeModule.getAvailableItems = async () => [
      createTransaction({ isAcknowledgedAndroid: true }),
      createTransaction({ purchaseState: 'pending' }),
      transaction,
    ];

    expect(await createBilling().listUnfinishedPurchases()).toEqual([
      { store: 'google_play', purchaseToken: transaction.purchaseToken, transaction },
    ]);
  });
});
