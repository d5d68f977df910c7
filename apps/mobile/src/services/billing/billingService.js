/**
 * @typedef {object} BillingResult
 * @property {'purchased' | 'restored' | 'pending' | 'cancelled' | 'unconfirmed' |
 *   'ownedByAnotherAccount' | 'nothingToRestore'} outcome `unconfirmed` means paid in the store
 *   but not yet accepted by the server.
 * @property {import('../../api/schema').components['schemas']['Entitlement']} [entitlement]
 */

const OUTCOME_BY_REFUSAL_CODE = {
  owned_by_another_account: 'ownedByAnotherAccount',
  invalid_receipt: 'nothingToRestore',
};

/**
 * Joins the phone's store to the server's receipt check. A method rejects only when nothing was
 * charged.
 */
export function createBillingService({ billing, apiClient, userId }) {
  async function getEntitlement() {
    const { data } = await apiClient.get('/v1/entitlement');
    return data;
  }

  /**
   * Has the server check a purchase, and only then finishes it. The store keeps offering an
   * unfinished purchase, so an interruption at any point loses nothing.
   *
   * @returns {Promise<BillingResult>}
   */
  async function completePurchase(storePurchase) {
    const { store, purchaseToken } = storePurchase;
    let entitlement;
    try {
      ({ data: entitlement } = await apiClient.post('/v1/purchases', { store, purchaseToken }));
    } catch (error) {
      const outcome = OUTCOME_BY_REFUSAL_CODE[error.code];
      if (!outcome) throw error;
      return { outcome };
    }
    // Access is already granted; a purchase that fails to finish is offered again at launch.
    await billing.finishPurchase(storePurchase).catch(() => {});
    return { outcome: entitlement.active ? 'restored' : 'nothingToRestore', entitlement };
  }

  async function completeLatestPurchase() {
    const storePurchase = await billing.getLatestPurchase();
    return storePurchase ? completePurchase(storePurchase) : { outcome: 'nothingToRestore' };
  }

  async function completeNewPurchase(storePurchase) {
    const result = await completePurchase(storePurchase).catch(() => null);
    if (result?.outcome === 'restored') return { ...result, outcome: 'purchased' };
    return result?.outcome === 'ownedByAnotherAccount' ? result : { outcome: 'unconfirmed' };
  }

  /** @returns {Promise<BillingResult>} */
  async function purchase(plan) {
    // Nobody should pay twice, or renew a subscription that belongs to another Ritu account.
    const entitlement = await getEntitlement();
    if (entitlement.active) return { outcome: 'restored', entitlement };
    const earlierResult = await completeLatestPurchase();
    if (earlierResult.outcome !== 'nothingToRestore') return earlierResult;

    const { status, purchase: storePurchase } = await billing.requestPurchase({ plan, userId });
    if (status === 'purchased') return completeNewPurchase(storePurchase);
    return status === 'alreadyOwned' ? restore() : { outcome: status };
  }

  /** @returns {Promise<BillingResult>} */
  async function restore() {
    return (await billing.syncPurchases()) ? completeLatestPurchase() : { outcome: 'cancelled' };
  }

  /** Completes every purchase that was interrupted, and resolves with the last result or null. */
  async function completeUnfinishedPurchases() {
    let lastResult = null;
    for (const storePurchase of await billing.listUnfinishedPurchases()) {
      const result = await completePurchase(storePurchase);
      if (result.entitlement) lastResult = result;
    }
    return lastResult;
  }

  return {
    getProducts: billing.getProducts,
    purchase,
    restore,
    getEntitlement,
    completePurchase,
    completeUnfinishedPurchases,
  };
}
