import {
  advanceSeconds,
  installFakeTimers,
  openStore,
  openStoreWith,
  PREMIUM_STATUS,
} from '../../../__tests__/support/launchStore';
import { PLAN_IDS } from '../../adapters/billingPlans';

installFakeTimers();

const BILLING_ERROR = { error: 'billingUnavailable' };
const [WEEKLY_PLAN_ID] = PLAN_IDS;

function openStoreInMode(mode) {
  const store = openStoreWith();
  store.services.billing.setMode(mode);
  return store;
}

test('keeps a purchase across a restart', async () => {
  const { actions, services } = openStoreWith();

  expect(await actions.purchasePlan(WEEKLY_PLAN_ID)).toEqual({
    outcome: 'purchased',
  });
  expect(openStore(services).getState()).toMatchObject({
    isPremium: true,
    settings: {
      premiumPlan: 'week',
      premiumExpiresAt: '2027-01-18T10:15:00-05:00',
    },
  });
});

test('a cancelled purchase changes nothing', async () => {
  const { actions, getState } = openStoreInMode('cancelled');
  actions.applyPremiumStatus(PREMIUM_STATUS);

  expect(await actions.purchasePlan(WEEKLY_PLAN_ID)).toEqual({
    outcome: 'cancelled',
  });
  expect(getState().isPremium).toBe(true);
});

test('refuses a second purchase while the first is unanswered', async () => {
  const { actions } = openStoreInMode('silent');
  actions.purchasePlan(WEEKLY_PLAN_ID);
  await advanceSeconds(600);

  expect(await actions.purchasePlan(WEEKLY_PLAN_ID)).toEqual({
    error: 'purchaseInProgress',
  });
});

test('allows another purchase after a failed one', async () => {
  const { actions, services } = openStoreInMode('refuse');
  await actions.purchasePlan(WEEKLY_PLAN_ID);
  services.billing.setMode('ok');

  expect(await actions.purchasePlan(WEEKLY_PLAN_ID)).toEqual({
    outcome: 'purchased',
  });
});

test('a cancelled restore is not an error', async () => {
  const { actions } = openStoreInMode('cancelled');

  expect(await actions.restorePurchases()).toEqual({ outcome: 'cancelled' });
});

test('restores a subscription that the store holds', async () => {
  const { actions, getState, services } = openStoreWith();
  await services.billing.purchase(WEEKLY_PLAN_ID);

  expect(await actions.restorePurchases()).toEqual({ active: true });
  expect(getState().isPremium).toBe(true);
});

describe.each(['offline', 'refuse'])('in the mode %s', mode => {
  test.each([
    'loadPlans',
    'refreshPremium',
    'purchasePlan',
    'restorePurchases',
  ])('%s keeps the last known status', async actionName => {
    const { actions, getState } = openStoreInMode(mode);
    actions.applyPremiumStatus(PREMIUM_STATUS);

    expect(await actions[actionName](WEEKLY_PLAN_ID)).toMatchObject(
      BILLING_ERROR,
    );
    expect(getState().isPremium).toBe(true);
  });
});

test.each(['loadPlans', 'restorePurchases'])(
  '%s times out when the store never responds',
  async actionName => {
    const result = openStoreInMode('silent').actions[actionName]();
    await advanceSeconds(15);

    expect(await result).toMatchObject(BILLING_ERROR);
  },
);

test('a restore waits for a password prompt beyond the timeout', async () => {
  const { actions, services } = openStoreWith();
  services.billing.restore = () =>
    new Promise(resolve => setTimeout(resolve, 60000, PREMIUM_STATUS));

  const result = actions.restorePurchases();
  await advanceSeconds(60);

  expect(await result).toEqual({ active: true });
});

test('a slow status check does not undo a later status', async () => {
  const { actions, getState } = openStoreInMode('slow');
  actions.refreshPremium();
  actions.applyPremiumStatus(PREMIUM_STATUS);
  await advanceSeconds(10);

  expect(getState().isPremium).toBe(true);
});

test('an unchanged status leaves the stored data as it is', async () => {
  const { actions, services } = openStoreWith();
  const expectedEntries = services.storage.getEntries();

  await actions.refreshPremium();

  expect(services.storage.getEntries()).toEqual(expectedEntries);
});

test.each([
  ['empty', true],
  ['expired', false],
  ['suspended', false],
])(
  'during a paid period, a status in mode %s leaves isPremium %s',
  async (mode, expected) => {
    const { actions, getState, services } = openStoreWith();
    await actions.purchasePlan(WEEKLY_PLAN_ID);
    services.billing.setMode(mode);

    await actions.refreshPremium();

    expect(getState().isPremium).toBe(expected);
  },
);
