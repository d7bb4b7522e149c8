import {
  INACTIVE_STATUS,
  PERIOD_BY_PLAN_ID,
  PLAN_IDS,
} from '../src/adapters/billingPlans';
import { createTimestamp, MILLISECONDS_PER_DAY } from '../src/utils/dates';

export const BILLING_MODES = [
  'ok',
  'slow',
  'silent', // No call settles.
  'offline',
  'refuse',
  'expired', // The store has ended the plan, even before its expiry.
  'empty', // The store lists no plan, as StoreKit can while offline.
  'suspended', // The plan is paused or on hold.
  'cancelled',
  'pending',
];

const ERROR_CODE_BY_MODE = { offline: 'NETWORK_ERROR', refuse: 'STORE_ERROR' };
const STATUS_BY_MODE = {
  expired: { ...INACTIVE_STATUS, isRefunded: true },
  empty: INACTIVE_STATUS,
  suspended: { ...INACTIVE_STATUS, isSuspended: true },
};

export const SLOW_RESPONSE_MS = 3000;
const DAY_COUNT_BY_PERIOD = { week: 7, year: 365 };
const PRICE_TEXT_BY_PERIOD = { week: '$1.99', year: '$29.99' };

/** A subscription never renews here: it lapses when `clock` passes `expiresAt`. */
export function createFakeBilling({
  clock,
  mode = 'ok',
  status = INACTIVE_STATUS,
}) {
  const listeners = new Set();
  let currentMode;
  let subscription = status;
  let pendingPlanId = null;
  let managementOpenCount = 0;

  function setMode(value) {
    if (!BILLING_MODES.includes(value)) {
      throw new Error(`Unknown billing mode "${value}"`);
    }
    currentMode = value;
  }

  async function waitForStore() {
    const code = ERROR_CODE_BY_MODE[currentMode];
    if (code) {
      const message = `Simulated store failure in mode "${currentMode}"`;
      throw Object.assign(new Error(message), { code });
    }
    if (currentMode === 'slow') {
      await new Promise(resolve => setTimeout(resolve, SLOW_RESPONSE_MS));
    } else if (currentMode === 'silent') {
      await new Promise(() => {});
    }
  }

  function readStatus() {
    const { expiresAt } = subscription;
    const isExpired =
      expiresAt !== null && Date.parse(expiresAt) <= clock.getNow().getTime();
    return {
      ...(STATUS_BY_MODE[currentMode] ??
        (isExpired ? INACTIVE_STATUS : subscription)),
      pendingPlan: PERIOD_BY_PLAN_ID[pendingPlanId] ?? null,
    };
  }

  async function getStatus() {
    await waitForStore();
    return readStatus();
  }

  function activatePlan(planId) {
    const plan = PERIOD_BY_PLAN_ID[planId];
    const durationMs = DAY_COUNT_BY_PERIOD[plan] * MILLISECONDS_PER_DAY;
    const expiresAt = createTimestamp(clock.getNow().getTime() + durationMs);
    subscription = { active: true, plan, expiresAt };
    pendingPlanId = null;
    if (currentMode in STATUS_BY_MODE) {
      currentMode = 'ok';
    }
  }

  setMode(mode);

  return {
    async getPlans() {
      await waitForStore();
      return PLAN_IDS.map(id => {
        const period = PERIOD_BY_PLAN_ID[id];
        return { id, period, priceText: PRICE_TEXT_BY_PERIOD[period] };
      });
    },

    getStatus,

    async restore() {
      const currentStatus = await getStatus();
      return currentMode === 'cancelled' && !currentStatus.active
        ? { ...currentStatus, outcome: 'cancelled' }
        : currentStatus;
    },

    async purchase(planId) {
      if (!PLAN_IDS.includes(planId)) {
        throw new Error(`Unknown planId "${planId}"`);
      }
      await waitForStore();
      if (currentMode === 'cancelled' || currentMode === 'suspended') {
        return { ...readStatus(), outcome: currentMode };
      }
      if (currentMode === 'pending' || pendingPlanId !== null) {
        pendingPlanId ??= planId;
        return { ...readStatus(), outcome: 'pending' };
      }
      activatePlan(planId);
      return { ...readStatus(), outcome: 'purchased' };
    },

    subscribeToStatus(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    async openManagement() {
      managementOpenCount += 1;
    },

    /** Does nothing unless a purchase is pending. */
    approvePendingPurchase() {
      if (pendingPlanId !== null) {
        activatePlan(pendingPlanId);
        listeners.forEach(listener => listener(readStatus()));
      }
    },

    /** Like the stores, this sends no event; the next status check shows it. */
    declinePendingPurchase() {
      pendingPlanId = null;
    },

    setMode,
    getMode: () => currentMode,
    getManagementOpenCount: () => managementOpenCount,
  };
}
