import { Platform } from 'react-native';
import { StoreBilling } from 'store-billing';
import { createTimestamp } from '../utils/dates';
import { logError } from '../utils/logError';
import { INACTIVE_STATUS, PERIOD_BY_PLAN_ID, PLAN_IDS } from './billingPlans';

export function findPurchase(purchases, state) {
  return purchases.find(
    purchase =>
      purchase.state === state && PLAN_IDS.includes(purchase.productId),
  );
}

export function isPastExpiry({ expiresAtMs }) {
  return expiresAtMs !== null && expiresAtMs <= Date.now();
}

/**
 * A current purchase past its expiry is in the App Store's grace period. Like
 * every Play purchase, it lasts until the store stops listing it.
 */
function createActiveStatus(purchase) {
  const hasExpiry = purchase.expiresAtMs !== null && !isPastExpiry(purchase);
  return {
    active: true,
    plan: PERIOD_BY_PLAN_ID[purchase.productId],
    expiresAt: hasExpiry ? createTimestamp(purchase.expiresAtMs) : null,
  };
}

/** @returns the BillingStatus of the store's current `purchases` */
export function createStatus(purchases) {
  const activePurchase = findPurchase(purchases, 'purchased');
  const status = activePurchase
    ? createActiveStatus(activePurchase)
    : INACTIVE_STATUS;
  if (Platform.OS === 'ios') {
    return status;
  }
  const pendingPurchase = findPurchase(purchases, 'pending');
  return {
    ...status,
    isSuspended: findPurchase(purchases, 'suspended') !== undefined,
    pendingPlan: PERIOD_BY_PLAN_ID[pendingPurchase?.productId] ?? null,
  };
}

/**
 * Play refunds a purchase that stays unacknowledged for three days. This never
 * rejects: the user has paid, and each status check tries again.
 */
export async function finishPurchases() {
  try {
    const purchases = await StoreBilling.getUnfinishedPurchases();
    await Promise.all(
      purchases
        .filter(({ state }) => state === 'purchased')
        .map(({ token }) => StoreBilling.finishPurchase(token)),
    );
  } catch (cause) {
    logError('finishPurchases', cause);
  }
}

export async function getStatus() {
  const status = createStatus(await StoreBilling.getCurrentPurchases());
  finishPurchases();
  if (status.active || Platform.OS === 'android') {
    return status;
  }
  return {
    ...status,
    isRefunded: await StoreBilling.isLatestPurchaseRevoked(PLAN_IDS),
  };
}
