import { createDefaultSettings } from '../src/domain/settings';

/** The storage entries of an install that holds `data`; its settings may be partial. */
export function createStoredEntries({ settings, ...collections }) {
  const values = {
    ...collections,
    settings: { ...createDefaultSettings(1), ...settings },
  };
  return Object.fromEntries(
    Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]),
  );
}

export const PREMIUM_SETTINGS = {
  premiumActive: true,
  premiumPlan: 'year',
  premiumExpiresAt: null,
};

/** The store's status that agrees with the stored settings in `entries`. */
export function getBillingStatus(entries) {
  const {
    premiumActive = false,
    premiumPlan = null,
    premiumExpiresAt = null,
  } = JSON.parse(entries.settings ?? '{}');
  return {
    active: premiumActive,
    plan: premiumPlan,
    expiresAt: premiumExpiresAt,
  };
}
