import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';
import { withSystemScreen } from './systemScreen.js';

const PRODUCT_IDS = { monthly: 'ritu_plus_monthly', yearly: 'ritu_plus_yearly' };
const MICROS_PER_UNIT = 1_000_000;
const STATUS_BY_ERROR_CODE = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
  [ErrorCode.AlreadyOwned]: 'alreadyOwned',
};

/**
 * @typedef {object} StorePurchase
 * @property {'app_store' | 'google_play'} store
 * @property {string} purchaseToken The receipt that the server checks.
 * @property {object} transaction The library's purchase, which `finishPurchase` needs.
 *
 * @typedef {object} StoreProduct
 * @property {'monthly' | 'yearly'} plan
 * @property {number} price In units of `currency`.
 * @property {string} currency ISO 4217 code.
 * @property {string} displayPrice As formatted by the store.
 */

/** Google Play lists the base plan among the offers; it is the one with a single pricing phase. */
function findBaseOffer(product) {
  return product.subscriptionOffers?.find(
    offer => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1
  );
}

function toStoreProduct(plan, product) {
  const pricingPhase = findBaseOffer(product)?.pricingPhasesAndroid.pricingPhaseList[0];
  if (!pricingPhase) {
    const { price, currency, displayPrice } = product;
    return { plan, price, currency, displayPrice };
  }
  return {
    plan,
    price: Number(pricingPhase.priceAmountMicros) / MICROS_PER_UNIT,
    currency: pricingPhase.priceCurrencyCode,
    displayPrice: pricingPhase.formattedPrice,
  };
}

function toStorePurchase(transaction) {
  const store = Platform.OS === 'ios' ? 'app_store' : 'google_play';
  return { store, purchaseToken: transaction.purchaseToken, transaction };
}

function isPaid(transaction) {
  return transaction.purchaseState === 'purchased';
}

/** Paid transactions, newest first. */
function toStorePurchases(transactions) {
  return transactions
    .filter(isPaid)
    .sort((first, second) => second.transactionDate - first.transactionDate)
    .map(toStorePurchase);
}

function toRequestResult(transaction) {
  return isPaid(transaction)
    ? { status: 'purchased', purchase: toStorePurchase(transaction) }
    : { status: 'pending' };
}

/** The App Store or Google Play on this phone. Nothing here grants access: the server does. */
export function createBilling() {
  let connection = null;
  let requestedProductId = null;

  function connect() {
    connection ??= initConnection()
      .then(isConnected => {
        if (!isConnected) throw new Error('initConnection returned false');
      })
      .catch(error => {
        connection = null;
        throw error;
      });
    return connection;
  }

  async function fetchSubscriptions(skus) {
    await connect();
    const products = (await fetchProducts({ skus, type: 'subs' })) ?? [];
    // Google Play also lists products that it cannot sell to this account; they have no offer.
    return products.filter(product => product.platform === 'ios' || findBaseOffer(product));
  }

  async function waitForTransaction(product, userId) {
    const sku = product.id;
    const offerToken = findBaseOffer(product)?.offerTokenAndroid;
    const request = {
      apple: { sku, appAccountToken: userId },
      google: {
        skus: [sku],
        obfuscatedAccountId: userId,
        subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
      },
    };
    const listeners = [];
    requestedProductId = sku;
    try {
      return await new Promise((resolve, reject) => {
        listeners.push(
          purchaseUpdatedListener(transaction => {
            if (transaction.productId === sku) resolve(transaction);
          }),
          purchaseErrorListener(reject)
        );
        // iOS emits no event for a transaction that it has delivered before, and only returns it.
        requestPurchase({ type: 'subs', request }).then(result => {
          const [transaction] = [result].flat();
          if (transaction) resolve(transaction);
        }, reject);
      });
    } finally {
      requestedProductId = null;
      listeners.forEach(listener => listener.remove());
    }
  }

  return {
    /** @returns {Promise<StoreProduct[]>} */
    async getProducts() {
      const products = await fetchSubscriptions(Object.values(PRODUCT_IDS));
      return Object.entries(PRODUCT_IDS).flatMap(([plan, productId]) => {
        const product = products.find(candidate => candidate.id === productId);
        return product ? [toStoreProduct(plan, product)] : [];
      });
    },

    /**
     * Opens the store's payment sheet. Rejects when the store fails.
     *
     * @returns {Promise<{
     *   status: 'purchased' | 'pending' | 'cancelled' | 'alreadyOwned',
     *   purchase?: StorePurchase,
     * }>}
     */
    async requestPurchase({ plan, userId }) {
      const [product] = await fetchSubscriptions([PRODUCT_IDS[plan]]);
      if (!product) throw new Error(`The store has no product for plan ${plan}`);
      try {
        return toRequestResult(await withSystemScreen(() => waitForTransaction(product, userId)));
      } catch (error) {
        const status = STATUS_BY_ERROR_CODE[error.code];
        if (!status) throw error;
        return { status };
      }
    },

    /** The store account's newest purchase, or null. On iOS it may have expired. */
    async getLatestPurchase() {
      await connect();
      const transactions = await getAvailablePurchases({ onlyIncludeActiveItemsIOS: false });
      return toStorePurchases(transactions)[0] ?? null;
    },

    /** Reloads the store account's purchases. Resolves to false if its sign-in was dismissed. */
    async syncPurchases() {
      await connect();
      try {
        await restorePurchases();
        return true;
      } catch (error) {
        if (error.code === ErrorCode.UserCancelled) return false;
        throw error;
      }
    },

    /** @returns {Promise<StorePurchase[]>} Paid purchases that `finishPurchase` has not seen. */
    async listUnfinishedPurchases() {
      await connect();
      if (Platform.OS === 'ios') return toStorePurchases(await getPendingTransactionsIOS());
      const transactions = await getAvailablePurchases();
      return toStorePurchases(transactions.filter(item => !item.isAcknowledgedAndroid));
    },

    async finishPurchase({ transaction }) {
      await finishTransaction({ purchase: transaction, isConsumable: false });
    },

    /** Reports paid purchases that no request is waiting for: renewals and approved payments. */
    subscribe(listener) {
      const subscription = purchaseUpdatedListener(transaction => {
        if (isPaid(transaction) && transaction.productId !== requestedProductId) {
          listener(toStorePurchase(transaction));
        }
      });
      return () => subscription.remove();
    },
  };
}
