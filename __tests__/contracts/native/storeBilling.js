import { createEmitterMethods } from './platform';

export const WEEKLY_ID = 'app.sorrel.tasks.premium.weekly';
export const YEARLY_ID = 'app.sorrel.tasks.premium.yearly';

const MILLISECONDS_PER_DAY = 86400000;
const DAY_COUNT_BY_PRODUCT_ID = { [WEEKLY_ID]: 7, [YEARLY_ID]: 365 };

/**
 * The StoreBilling module above a simulated store. It follows the documented
 * behaviour of both stores, and has never been compared with either.
 */
export function createNativeStoreBilling({ DeviceEventEmitter, Platform }) {
  const isIos = Platform.OS === 'ios';
  const store = {
    mode: 'ok',
    purchases: [],
    finishedTokens: new Set(),
    products: [
      { productId: YEARLY_ID, priceText: '$29.99' },
      { productId: WEEKLY_ID, priceText: '$1.99' },
    ],
  };
  let tokenCount = 0;
  let pendingProductId = null;

  function addPurchase(productId, fields = {}) {
    tokenCount += 1;
    const durationMs =
      DAY_COUNT_BY_PRODUCT_ID[productId] * MILLISECONDS_PER_DAY;
    const purchase = {
      productId,
      token: `token-${tokenCount}`,
      state: 'purchased',
      expiresAtMs: isIos ? Date.now() + durationMs : null,
      ...fields,
    };
    store.purchases.push(purchase);
    return purchase;
  }

  function purchaseProduct({ productId, replacedPurchase }) {
    if (store.mode === 'cancelled') {
      return { result: 'cancelled' };
    }
    if (store.mode === 'pending') {
      pendingProductId = productId;
      return isIos
        ? { result: 'pending' }
        : {
            result: 'success',
            purchase: addPurchase(productId, { state: 'pending' }),
          };
    }
    // The App Store replaces within a group; Play bills both unless it is told.
    store.purchases = store.purchases.filter(
      ({ token }) => !isIos && token !== replacedPurchase?.token,
    );
    return { result: 'success', purchase: addPurchase(productId) };
  }

  function createStoreCall(implementation) {
    return jest.fn(async (...parameters) => {
      if (store.mode === 'offline' || store.mode === 'refuse') {
        throw new Error(`STORE_ERROR in mode "${store.mode}"`);
      }
      return implementation(...parameters);
    });
  }

  const listPurchases = () => (store.mode === 'expired' ? [] : store.purchases);
  const emitChange = () =>
    DeviceEventEmitter.emit('StoreBillingPurchasesChanged');

  const module = {
    ...createEmitterMethods(),
    getProducts: createStoreCall(() => store.products),
    getCurrentPurchases: createStoreCall(listPurchases),
    getUnfinishedPurchases: createStoreCall(() =>
      store.purchases.filter(({ token }) => !store.finishedTokens.has(token)),
    ),
    finishPurchase: createStoreCall(token => store.finishedTokens.add(token)),
    purchaseProduct: createStoreCall(purchaseProduct),
    ...(isIos && {
      syncPurchases: createStoreCall(() => null),
      showManagement: createStoreCall(() => null),
    }),
  };

  return {
    module,
    store,
    addPurchase,
    emitChange,

    setMode(mode) {
      store.mode = mode;
    },

    approvePendingPurchase() {
      store.purchases = [];
      addPurchase(pendingProductId);
      emitChange();
    },
  };
}
