import { createTimestamp, MILLISECONDS_PER_DAY } from '../../utils/dates';
import { hasPremium } from './limits';

/**
 * @typedef {object} BillingStatus
 * @property {boolean} active
 * @property {?('week' | 'year')} plan
 * @property {?string} expiresAt null when the store reports no expiry
 * @property {boolean} [isRefunded]
 * @property {boolean} [isSuspended] a Play plan is paused or on hold
 * @property {?('week' | 'year')} [pendingPlan] null when no purchase is pending;
 *   absent when the store does not list pending purchases
 */

// An Ask to Buy request expires after a day, and StoreKit reports neither that
// nor a refusal.
const PENDING_PURCHASE_TIMEOUT_MS = MILLISECONDS_PER_DAY;

/** Offline, StoreKit can list no entitlement during a period that is paid for. */
function getPlanFields(settings, status, now) {
  const isEmpty = !status.active && !status.isRefunded && !status.isSuspended;
  const isInPaidPeriod =
    settings.premiumExpiresAt !== null && hasPremium(settings, now);
  return isEmpty && isInPaidPeriod
    ? {}
    : {
        premiumActive: status.active,
        premiumPlan: status.plan,
        premiumExpiresAt: status.expiresAt,
      };
}

function getPendingPurchase(storedPurchase, { plan, pendingPlan }, now) {
  if (pendingPlan) {
    return storedPurchase?.plan === pendingPlan
      ? storedPurchase
      : { plan: pendingPlan, requestedAt: createTimestamp(now) };
  }
  const isResolved =
    pendingPlan === null ||
    !storedPurchase ||
    storedPurchase.plan === plan ||
    now - Date.parse(storedPurchase.requestedAt) >= PENDING_PURCHASE_TIMEOUT_MS;
  return isResolved ? null : storedPurchase;
}

/**
 * @param {BillingStatus} status
 * @returns the updated settings, or `settings` itself when no field changes
 */
export function mergeBillingStatus(settings, status, now) {
  const fields = {
    ...getPlanFields(settings, status, now),
    premiumPendingPurchase: getPendingPurchase(
      settings.premiumPendingPurchase,
      status,
      now,
    ),
  };
  const isChanged = Object.entries(fields).some(
    ([name, value]) => (settings[name] ?? null) !== value,
  );
  return isChanged ? { ...settings, ...fields } : settings;
}
