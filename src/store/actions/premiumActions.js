import { BILLING_TIMEOUT_MS } from '../../constants/limits';

function rejectAfterTimeout(promise) {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () =>
        reject(new Error(`Billing timed out after ${BILLING_TIMEOUT_MS} ms`)),
      BILLING_TIMEOUT_MS,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}

async function catchUnavailable(promise) {
  try {
    return await promise;
  } catch {
    return { error: 'storeUnavailable' };
  }
}

export function createPremiumActions({
  services,
  getCurrentState,
  commitChanges,
}) {
  const { billing } = services;
  let appliedStatusCount = 0;

  function applyPremiumStatus({ active, plan, expiresAt }) {
    appliedStatusCount += 1;
    const { settings } = getCurrentState();
    const fields = {
      premiumActive: active,
      premiumPlan: plan,
      premiumExpiresAt: expiresAt,
    };
    const isUnchanged = Object.keys(fields).every(
      name => settings[name] === fields[name],
    );
    return isUnchanged
      ? {}
      : commitChanges({ settings: { ...settings, ...fields } });
  }

  /** Resolves to `{ plans }`. */
  function loadPlans() {
    return catchUnavailable(
      rejectAfterTimeout(billing.getPlans()).then(plans => ({ plans })),
    );
  }

  /** Drops an answer that a later one, such as a purchase, has overtaken. */
  function refreshPremium() {
    const countAtRequest = appliedStatusCount;
    return catchUnavailable(
      billing
        .getStatus()
        .then(status =>
          appliedStatusCount === countAtRequest
            ? applyPremiumStatus(status)
            : {},
        ),
    );
  }

  /**
   * Resolves to `{ outcome: 'purchased' | 'cancelled' | 'pending' }`. It has no
   * timeout, since the user may stay in the store's payment sheet for minutes.
   */
  function purchasePlan(planId) {
    return catchUnavailable(
      billing.purchase(planId).then(({ outcome, ...status }) => ({
        outcome,
        ...(outcome === 'purchased' && applyPremiumStatus(status)),
      })),
    );
  }

  /**
   * Resolves to `{ active }`. Only the status check before it has a timeout,
   * since a restore can wait for the user's store password.
   */
  function restorePurchases() {
    return catchUnavailable(
      rejectAfterTimeout(billing.getStatus())
        .then(() => billing.restore())
        .then(status => ({
          active: status.active,
          ...applyPremiumStatus(status),
        })),
    );
  }

  return {
    applyPremiumStatus,
    loadPlans,
    refreshPremium,
    purchasePlan,
    restorePurchases,
  };
}
