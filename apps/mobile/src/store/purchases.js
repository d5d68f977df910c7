import { createBillingService } from '../services/billing/billingService.js';
import { entitlementLoaded } from './entitlementSlice.js';
import { refreshRemoteData } from './remoteData.js';

function getBillingService({ adapters, apiClient, userId }) {
  return createBillingService({ billing: adapters.billing, apiClient, userId });
}

/** Resolves with the operation's outcome once the catalogue reflects any new entitlement. */
function createBillingThunk(runOperation) {
  return async (dispatch, getState, extra) => {
    const result = await runOperation(getBillingService(extra));
    if (result?.entitlement) {
      dispatch(entitlementLoaded(result.entitlement));
      await dispatch(refreshRemoteData());
    }
    return result?.outcome;
  };
}

export function purchasePlan(plan) {
  return createBillingThunk(service => service.purchase(plan));
}

export function restorePurchases() {
  return createBillingThunk(service => service.restore());
}

export function completePurchase(storePurchase) {
  return createBillingThunk(service => service.completePurchase(storePurchase));
}

export function completeUnfinishedPurchases() {
  return createBillingThunk(service => service.completeUnfinishedPurchases());
}

/** Resolves with the store's plans, after reloading the entitlement. The server's error wins. */
export function fetchProducts() {
  return async (dispatch, getState, extra) => {
    const [refresh, products] = await Promise.allSettled([
      dispatch(refreshRemoteData()),
      getBillingService(extra).getProducts(),
    ]);
    const error = refresh.value.error ?? products.reason;
    if (error) throw error;
    if (products.value.length === 0) throw new Error('The store returned no products');
    return products.value;
  };
}
