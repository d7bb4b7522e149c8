import { createEmitterMethods } from './platform';

export const WEEKLY_ID = 'app.sorrel.tasks.premium.weekly';
export const YEARLY_ID = 'app.sorrel.tasks.premium.yearly';

const MILLISECONDS_PER_DAY = 86400000;
const DAY_COUNT_BY_PRODUCT_ID = { [WEEKLY_ID]: 7, [YEARLY_ID]: 365 };
const ERROR_CODE_BY_MODE = { offline: 'NETWORK_ERROR', refuse: 'STORE_ERROR' };

/**
 * The StoreBilling module above a simulated store. It follows the documented
 * behaviour of both stores, and has never been compared with either.
 */
export function createNativeStoreBilling({ DeviceEventEmitter, Platform }) {
  const isIos = Platform.OS === 'ios';
  const store = {
    mode: 'ok',
    // The subscriptions that the account is billed for.
    purchases: [],
    isLatestRevoked: false,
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
    store.isLatestRevoked = false;
    return purchase;
  }

  /** A group holds one plan, a downgrade waits for the renewal, and Ask to Buy is unlisted. */
  function purchaseFromAppStore({ productId }) {
    if (store.mode === 'pending') {
      pendingProductId = productId;
      return { result: 'pending' };
    }
    const [currentPurchase] = store.purchases;
    if (currentPurchase?.productId === YEARLY_ID) {
      return { result: 'success', purchase: currentPurchase };
    }
    store.purchases = [];
    return { result: 'success', purchase: addPurchase(productId) };
  }

  /** Play bills both products unless `replacedPurchase` names the old one. */
  function purchaseFromPlay({ productId, replacedPurchase }) {
    if (store.purchases.some(purchase => purchase.productId === productId)) {
      return { result: 'alreadyOwned', purchase: null };
    }
    if (store.mode === 'pending') {
      pendingProductId = productId;
      const purchase = addPurchase(productId, { state: 'pending' });
      return { result: 'success', purchase };
    }
    store.purchases = store.purchases.filter(
      ({ token }) => token !== replacedPurchase?.token,
    );
    return { result: 'success', purchase: addPurchase(productId) };
  }

  function purchaseProduct(request) {
    if (store.mode === 'cancelled') {
      return { result: 'cancelled' };
    }
    return isIos ? purchaseFromAppStore(request) : purchaseFromPlay(request);
  }

  function createRemoteCall(implementation) {
    return jest.fn(async (...parameters) => {
      const code = ERROR_CODE_BY_MODE[store.mode];
      if (code) {
        throw Object.assign(new Error(`Store mode "${store.mode}"`), { code });
      }
      return implementation(...parameters);
    });
  }

  /** StoreKit's transaction lists cannot throw; offline they can be empty. */
  function createPurchaseQuery(listPurchases) {
    return isIos
      ? jest.fn(async () => (store.mode === 'offline' ? [] : listPurchases()))
      : createRemoteCall(listPurchases);
  }

  const emitChange = () =>
    DeviceEventEmitter.emit('StoreBillingPurchasesChanged');

  const module = {
    ...createEmitterMethods(),
    getProducts: createRemoteCall(() => store.products),
    getCurrentPurchases: createPurchaseQuery(() => [...store.purchases]),
    getUnfinishedPurchases: createPurchaseQuery(() =>
      store.purchases.filter(({ token }) => !store.finishedTokens.has(token)),
    ),
    finishPurchase: createRemoteCall(token => store.finishedTokens.add(token)),
    purchaseProduct: createRemoteCall(purchaseProduct),
    ...(isIos && {
      isLatestPurchaseRevoked: jest.fn(async () => store.isLatestRevoked),
      syncPurchases: createRemoteCall(() => ({
        result: store.mode === 'cancelled' ? 'cancelled' : 'success',
      })),
      showManagement: createRemoteCall(() => null),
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

    /** Neither store sends an event for this. */
    declinePendingPurchase() {
      store.purchases = store.purchases.filter(
        ({ state }) => state !== 'pending',
      );
    },

    refundPurchase() {
      store.purchases = [];
      store.isLatestRevoked = true;
    },
  };
}
