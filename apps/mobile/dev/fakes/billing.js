const PRODUCTS = [
  { plan: 'monthly', price: 4.99, currency: 'EUR', displayPrice: '€4.99' },
  { plan: 'yearly', price: 29.99, currency: 'EUR', displayPrice: '€29.99' },
];

/**
 * A store with fixed prices. Its purchase tokens are understood only by the API's dev entry.
 *
 * - `isReachable = false` makes every store call fail.
 * - `nextStatus` decides the next request: 'purchased', 'pending', 'cancelled' or 'failed'.
 * - `addPurchase` pays outside a request, as an earlier launch or an approved payment does.
 */
export function createFakeBilling() {
  const listeners = new Set();

  function assertReachable() {
    if (!billing.isReachable) throw new Error('The fake store is set to unreachable');
  }

  function createPurchase({ plan, userId }) {
    const purchaseId = Math.random().toString(36).slice(2);
    const purchase = {
      store: 'app_store',
      purchaseToken: `dev.${plan}.${userId}.${purchaseId}`,
      isFinished: false,
    };
    billing.purchases.push(purchase);
    return purchase;
  }

  const billing = {
    isReachable: true,
    nextStatus: 'purchased',
    purchases: [],

    addPurchase({ plan, userId }) {
      const purchase = createPurchase({ plan, userId });
      listeners.forEach(listener => listener(purchase));
      return purchase;
    },

    async getProducts() {
      assertReachable();
      return PRODUCTS;
    },

    async requestPurchase({ plan, userId }) {
      assertReachable();
      const status = billing.nextStatus;
      billing.nextStatus = 'purchased';
      if (status === 'failed') throw new Error('The fake store is set to decline the payment');
      if (status !== 'purchased') return { status };
      return { status, purchase: createPurchase({ plan, userId }) };
    },

    async getLatestPurchase() {
      assertReachable();
      return billing.purchases.at(-1) ?? null;
    },

    async syncPurchases() {
      assertReachable();
      return true;
    },

    async listUnfinishedPurchases() {
      assertReachable();
      return billing.purchases.filter(purchase => !purchase.isFinished);
    },

    async finishPurchase(purchase) {
      purchase.isFinished = true;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return billing;
}
