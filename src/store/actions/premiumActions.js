import { BILLING_TIMEOUT_MS } from '../../constants/limits';
import { mergeBillingStatus } from '../../domain/premium/billingStatus';
import { logError } from '../../utils/logError';
import { rejectAfterTimeout } from '../../utils/rejectAfterTimeout';

/** Turns a rejection of `runAction` into `{ error, isNetworkError }`. */
function catchBillingError(runAction) {
  return async (...parameters) => {
    try {
      return await runAction(...parameters);
    } catch (cause) {
      logError('billing', cause);
      return {
        error: 'billingUnavailable',
        isNetworkError: cause.code === 'NETWORK_ERROR',
      };
    }
  };
}

export function createPremiumActions(context) {
  const { services, refreshAndGetState, setState, commitChanges } = context;
  const { billing } = services;
  let statusRevision = 0;

  function applyPremiumStatus(status) {
    statusRevision += 1;
    const { settings, now } = refreshAndGetState();
    const mergedSettings = mergeBillingStatus(settings, status, now);
    setState({ isPlanSuspended: Boolean(status.isSuspended) });
    return mergedSettings === settings
      ? {}
      : commitChanges({ settings: mergedSettings });
  }

  async function loadPlans() {
    return {
      plans: await rejectAfterTimeout(billing.getPlans(), BILLING_TIMEOUT_MS),
    };
  }

  /** A response is stale, and ignored, if `statusRevision` changed since its request. */
  async function refreshPremium() {
    const requestRevision = statusRevision;
    const status = await billing.getStatus();
    return statusRevision === requestRevision ? applyPremiumStatus(status) : {};
  }

  /**
   * Resolves to `{ outcome: 'purchased' | 'cancelled' | 'pending' | 'suspended' }`.
   * It has no timeout: the payment sheet may stay open for minutes, and a second
   * purchase must not start while the first can still be charged.
   */
  async function purchasePlan(planId) {
    if (refreshAndGetState().isPurchasing) {
      return { error: 'purchaseInProgress' };
    }
    setState({ isPurchasing: true });
    try {
      const { outcome, ...status } = await billing.purchase(planId);
      return {
        outcome,
        ...(outcome !== 'cancelled' && applyPremiumStatus(status)),
      };
    } finally {
      setState({ isPurchasing: false });
    }
  }

  /**
   * Resolves to `{ active }` or `{ outcome: 'cancelled' }`. Only the preceding
   * status check has a timeout, since `restore` can wait for a password.
   */
  async function restorePurchases() {
    await rejectAfterTimeout(billing.getStatus(), BILLING_TIMEOUT_MS);
    const { outcome, ...status } = await billing.restore();
    if (outcome === 'cancelled') {
      return { outcome };
    }
    const result = applyPremiumStatus(status);
    return { active: refreshAndGetState().isPremium, ...result };
  }

  return {
    applyPremiumStatus,
    loadPlans: catchBillingError(loadPlans),
    refreshPremium: catchBillingError(refreshPremium),
    purchasePlan: catchBillingError(purchasePlan),
    restorePurchases: catchBillingError(restorePurchases),
  };
}
