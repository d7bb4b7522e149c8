import { Linking, Platform } from 'react-native';
import { addPurchasesChangedListener, StoreBilling } from 'store-billing';
import { createTimestamp } from '../utils/dates';
import { INACTIVE_STATUS, PERIOD_BY_PLAN_ID, PLAN_IDS } from './billingPlans';

const PLAY_SUBSCRIPTIONS_URL =
  'https://play.google.com/store/account/subscriptions';

function findPurchase(purchases, state) {
  return purchases.find(
    purchase =>
      purchase.state === state && PLAN_IDS.includes(purchase.productId),
  );
}

function isPastExpiry({ expiresAtMs }) {
  return expiresAtMs !== null && expiresAtMs <= Date.now();
}

/**
 * A current purchase past its expiry is in the App Store's grace period. Like
 * every Play purchase, it lasts until the store stops listing it.
 */
function toStatus(purchase) {
  if (!purchase) {
    return INACTIVE_STATUS;
  }
  const hasExpiry = purchase.expiresAtMs !== null && !isPastExpiry(purchase);
  return {
    active: true,
    plan: PERIOD_BY_PLAN_ID[purchase.productId],
    expiresAt: hasExpiry ? createTimestamp(purchase.expiresAtMs) : null,
  };
}

/**
 * Play refunds a purchase that stays unacknowledged for three days. This never
 * rejects: the user has paid, and each status check tries again.
 */
async function finishPurchases() {
  try {
    const purchases = await StoreBilling.getUnfinishedPurchases();
    await Promise.all(
      purchases
        .filter(({ state }) => state === 'purchased')
        .map(({ token }) => StoreBilling.finishPurchase(token)),
    );
  } catch (error) {
    console.warn('finishPurchases failed', error);
  }
}

async function getPlans() {
  const products = await StoreBilling.getProducts(PLAN_IDS);
  const plans = PLAN_IDS.flatMap(id =>
    products
      .filter(({ productId }) => productId === id)
      .map(({ priceText }) => ({
        id,
        period: PERIOD_BY_PLAN_ID[id],
        priceText,
      })),
  );
  if (plans.length === 0) {
    throw new Error(`The store sells none of ${PLAN_IDS.join(', ')}`);
  }
  return plans;
}

async function getStatus() {
  const purchases = await StoreBilling.getCurrentPurchases();
  finishPurchases();
  return toStatus(findPurchase(purchases, 'purchased'));
}

async function restorePurchases() {
  const status = await getStatus();
  // Play's list is already complete, and the App Store's sync prompts for a password.
  if (status.active || Platform.OS === 'android') {
    return status;
  }
  await StoreBilling.syncPurchases();
  return getStatus();
}

/** Opens the store's sheet. `activePurchase` is replaced, so one plan is billed. */
async function requestPurchase(planId, activePurchase) {
  const { result, purchase } = await StoreBilling.purchaseProduct({
    productId: planId,
    replacedPurchase: activePurchase ?? null,
  });
  if (result === 'cancelled') {
    return { ...toStatus(activePurchase), outcome: 'cancelled' };
  }
  if (result === 'pending' || purchase?.state === 'pending') {
    return { ...toStatus(activePurchase), outcome: 'pending' };
  }
  if (purchase?.state === 'purchased' && !isPastExpiry(purchase)) {
    finishPurchases();
    return { ...toStatus(purchase), outcome: 'purchased' };
  }
  // Already owned, unverified or stale: only the store's own list can grant it.
  const status = await getStatus();
  if (!status.active) {
    throw new Error(`planId "${planId}" is inactive after result "${result}"`);
  }
  return { ...status, outcome: 'purchased' };
}

async function purchasePlan(planId) {
  if (!PLAN_IDS.includes(planId)) {
    throw new Error(`Unknown planId "${planId}"`);
  }
  // StoreKit can answer a purchase with an earlier, unfinished transaction.
  await finishPurchases();
  const purchases = await StoreBilling.getCurrentPurchases();
  const activePurchase = findPurchase(purchases, 'purchased');
  if (activePurchase?.productId === planId) {
    return { ...toStatus(activePurchase), outcome: 'purchased' };
  }
  // A second purchase would also be billed once the pending payment clears.
  if (findPurchase(purchases, 'pending')) {
    return { ...toStatus(activePurchase), outcome: 'pending' };
  }
  return requestPurchase(planId, activePurchase);
}

async function openManagement() {
  await (Platform.OS === 'android'
    ? Linking.openURL(PLAY_SUBSCRIPTIONS_URL)
    : StoreBilling.showManagement());
}

export function createBilling() {
  const listeners = new Set();

  // Registered at launch, so that a purchase is finished with no screen mounted.
  addPurchasesChangedListener(() =>
    getStatus().then(
      status => listeners.forEach(listener => listener(status)),
      error => console.warn('getStatus failed after a purchase change', error),
    ),
  );

  return {
    getPlans,
    getStatus,
    restore: restorePurchases,
    purchase: purchasePlan,
    openManagement,

    subscribeToStatus(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
