import { createFakeBilling } from '../../../dev/fakes/billing.js';
import { ApiError } from '../../../src/services/apiClient.js';
import { createBillingService } from '../../../src/services/billing/billingService.js';

const USER_ID = '5b0e7a52-6c1d-4f3b-9a44-2f1d8c9e0a11';
const ACTIVE = { active: true };
const INACTIVE = { active: false };

let billing, apiClient, service;

beforeEach(() => {
  billing = createFakeBilling();
  apiClient = {
    get: jest.fn(async () => ({ data: INACTIVE })),
    post: jest.fn(async () => ({ data: ACTIVE })),
  };
  service = createBillingService({ billing, apiClient, userId: USER_ID });
});

const addPurchase = () => billing.addPurchase({ plan: 'monthly', userId: USER_ID });
const createApiError = code => new ApiError({ code });

test('finishes a purchase that the server accepts', async () => {
  expect(await service.purchase('monthly')).toEqual({ outcome: 'purchased', entitlement: ACTIVE });
  expect(billing.purchases[0].isFinished).toBe(true);
});

test.each(['network_error', 'store_unavailable', 'invalid_receipt'])(
  'leaves a paid purchase unfinished and unconfirmed after %s',
  async code => {
    apiClient.post.mockRejectedValue(createApiError(code));

    expect(await service.purchase('monthly')).toEqual({ outcome: 'unconfirmed' });
    expect(billing.purchases[0].isFinished).toBe(false);
  }
);

test('reports a purchase as successful when only finishing it fails', async () => {
  billing.finishPurchase = () => Promise.reject(new Error('Disconnected'));

  expect((await service.purchase('monthly')).outcome).toBe('purchased');
});

test('does not charge while the server is unreachable', async () => {
  apiClient.get.mockRejectedValue(createApiError('network_error'));

  await expect(service.purchase('monthly')).rejects.toMatchObject({ code: 'network_error' });
  expect(billing.purchases).toEqual([]);
});

test('does not charge a member who subscribed on another phone', async () => {
  apiClient.get.mockResolvedValue({ data: ACTIVE });

  expect((await service.purchase('monthly')).outcome).toBe('restored');
  expect(billing.purchases).toEqual([]);
});

test('charges again when the earlier purchase has expired', async () => {
  addPurchase();
  apiClient.post.mockResolvedValueOnce({ data: INACTIVE });

  expect((await service.purchase('yearly')).outcome).toBe('purchased');
  expect(billing.purchases).toHaveLength(2);
});

test('restores when the store says that the plan is already owned', async () => {
  billing.requestPurchase = async () => {
    addPurchase();
    return { status: 'alreadyOwned' };
  };

  expect((await service.purchase('monthly')).outcome).toBe('restored');
});

test('has nothing to restore when the purchase has expired', async () => {
  addPurchase();
  apiClient.post.mockResolvedValue({ data: INACTIVE });

  expect((await service.restore()).outcome).toBe('nothingToRestore');
});

test("leaves another account's unfinished purchase and completes the next one", async () => {
  addPurchase();
  addPurchase();
  apiClient.post.mockRejectedValueOnce(createApiError('owned_by_another_account'));

  await service.completeUnfinishedPurchases();

  expect(billing.purchases.map(purchase => purchase.isFinished)).toEqual([false, true]);
});
