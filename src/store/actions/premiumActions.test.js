import {
  advanceSeconds,
  installFakeTimers,
  openStore,
  openStoreWith,
  PREMIUM_STATUS,
} from '../../../__tests__/support/launchStore';
import {
  createCategory,
  createEntry,
  createHabit,
} from '../../../__tests__/support/records';
import { PLAN_IDS } from '../../adapters/billingPlans';

installFakeTimers();

const UNAVAILABLE = { error: 'storeUnavailable' };
const [WEEKLY_PLAN_ID] = PLAN_IDS;

function openStoreInMode(mode) {
  const store = openStoreWith();
  store.services.billing.setMode(mode);
  return store;
}

test('loads the plans with the prices of the store', async () => {
  const { actions, services } = openStoreWith();

  expect(await actions.loadPlans()).toEqual({
    plans: await services.billing.getPlans(),
  });
});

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

test.each(['cancelled', 'pending'])(
  'a %s purchase changes nothing',
  async outcome => {
    const { actions, getState } = openStoreInMode(outcome);
    actions.applyPremiumStatus(PREMIUM_STATUS);

    expect(await actions.purchasePlan(WEEKLY_PLAN_ID)).toEqual({ outcome });
    expect(getState().isPremium).toBe(true);
  },
);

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

    expect(await actions[actionName](WEEKLY_PLAN_ID)).toEqual(UNAVAILABLE);
    expect(getState().isPremium).toBe(true);
  });
});

test.each(['loadPlans', 'restorePurchases'])(
  '%s gives up on a store that never answers',
  async actionName => {
    const result = openStoreInMode('silent').actions[actionName]();
    await advanceSeconds(15);

    expect(await result).toEqual(UNAVAILABLE);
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

test('an unchanged status writes nothing', async () => {
  const { actions, services } = openStoreWith();
  await actions.refreshPremium();

  expect(services.storage.getKeys()).toEqual([]);
});

test('a lapse blocks only new habits and categories', async () => {
  const tasks = Array.from({ length: 4 }, () => createHabit());
  const categories = Array.from('abcdef', name => createCategory({ name }));
  const { actions, getState } = openStoreWith({ tasks, categories });
  actions.applyPremiumStatus(PREMIUM_STATUS);
  await actions.refreshPremium();

  expect(getState()).toMatchObject({ isPremium: false, tasks, categories });
  expect([
    actions.toggleTask(tasks[3].id),
    actions.updateTask(tasks[3].id, { repeatRule: 'weekdays' }),
    actions.deleteTask(tasks[3].id).undo(),
    actions.updateCategory(categories[5].id, { name: 'g' }),
    actions.addTask(createEntry({ repeatRule: 'daily' })),
    actions.addCategory({ name: 'h' }),
  ]).toEqual([
    {},
    {},
    {},
    {},
    { error: 'habitLimit' },
    { error: 'categoryLimit' },
  ]);
});
