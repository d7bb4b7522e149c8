import { Linking, Platform } from 'react-native';
import { addPurchasesChangedListener, StoreBilling } from 'store-billing';
import { BILLING_TIMEOUT_MS } from '../constants/limits';
import { logError } from '../utils/logError';
import { rejectAfterTimeout } from '../utils/rejectAfterTimeout';
import { PERIOD_BY_PLAN_ID, PLAN_IDS } from './billingPlans';
import {
  createStatus,
  findPurchase,
  finishPurchases,
  getStatus,
  isPastExpiry,
} from './billingStatus';

const PLAY_SUBSCRIPTIONS_URL =
  'https://play.google.com/store/account/subscriptions';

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

async function restorePurchases() {
  const status = await getStatus();
  // Play's list is already complete, and the App Store's sync prompts for a password.
  if (status.active || Platform.OS === 'android') {
    return status;
  }
  const { result } = await StoreBilling.syncPurchases();
  return result === 'cancelled'
    ? { ...status, outcome: 'cancelled' }
    : getStatus();
}

/** The outcome of a purchase that `status` makes redundant or a second charge. */
function findBlockingOutcome(planId, status) {
  if (status.plan === PERIOD_BY_PLAN_ID[planId]) {
    return 'purchased';
  }
  if (status.isSuspended) {
    return 'suspended';
  }
  return status.pendingPlan ? 'pending' : null;
}

/** Opens the store's sheet. The active one of `purchases` is replaced, so one plan is billed. */
async function requestPurchase(planId, purchases) {
  const { result, purchase } = await StoreBilling.purchaseProduct({
    productId: planId,
    replacedPurchase: findPurchase(purchases, 'purchased') ?? null,
  });
  if (result === 'cancelled') {
    return { ...createStatus(purchases), outcome: 'cancelled' };
  }
  if (result === 'pending' || purchase?.state === 'pending') {
    const pendingPlan = PERIOD_BY_PLAN_ID[planId];
    return { ...createStatus(purchases), pendingPlan, outcome: 'pending' };
  }
  if (purchase?.state === 'purchased' && !isPastExpiry(purchase)) {
    finishPurchases();
    return { ...createStatus([purchase]), outcome: 'purchased' };
  }
  // The product is already owned, or its transaction is unverified or expired,
  // so the outcome follows from the store's current list.
  const status = await getStatus();
  const outcome = findBlockingOutcome(planId, status);
  if (!outcome) {
    throw new Error(`planId "${planId}" is inactive after result "${result}"`);
  }
  return { ...status, outcome };
}

async function purchasePlan(planId) {
  if (!PLAN_IDS.includes(planId)) {
    throw new Error(`Unknown planId "${planId}"`);
  }
  // StoreKit can answer a purchase with an earlier, unfinished transaction.
  // A timeout is safe here, because nothing can be charged yet.
  const purchases = await rejectAfterTimeout(
    finishPurchases().then(() => StoreBilling.getCurrentPurchases()),
    BILLING_TIMEOUT_MS,
  );
  const status = createStatus(purchases);
  const outcome = findBlockingOutcome(planId, status);
  return outcome ? { ...status, outcome } : requestPurchase(planId, purchases);
}

async function openManagement() {
  await (Platform.OS === 'android'
    ? Linking.openURL(PLAY_SUBSCRIPTIONS_URL)
    : StoreBilling.showManagement());
}

/** A method rejects with `code` 'NETWORK_ERROR' when the store cannot be reached. */
export function createBilling() {
  const listeners = new Set();

  // Registered at launch, so that a purchase is finished with no screen mounted.
  addPurchasesChangedListener(() =>
    getStatus().then(
      status => listeners.forEach(listener => listener(status)),
      cause => logError('getStatus', cause),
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
