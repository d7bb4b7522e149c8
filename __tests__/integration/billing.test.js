import { BILLING_TIMEOUT_MS } from '../../src/constants/limits';
import { loadBilling } from '../contracts/native/loadBilling';
import { WEEKLY_ID, YEARLY_ID } from '../contracts/native/storeBilling';
import {
  advanceSeconds,
  createServicesWith,
  flushPromises,
  installFakeTimers,
  launchStore,
} from '../support/launchStore';

installFakeTimers();

const SECONDS_PER_DAY = 86400;

/** The app's store and billing adapter above the simulated native module. */
async function launchApp(os) {
  const { billing, native } = loadBilling(os);
  const services = createServicesWith({}, { billing });
  let store = await launchStore(services);
  return {
    native,
    getState: () => store.getState(),
    purchasePlan: planId => store.actions.purchasePlan(planId),
    restorePurchases: () => store.actions.restorePurchases(),
    listBilledIds: () =>
      native.store.purchases.map(({ productId }) => productId),
    async relaunch() {
      store.sync.stop();
      store = await launchStore(services);
    },
  };
}

async function launchWithPurchase(os, planId, mode = 'ok') {
  const app = await launchApp(os);
  app.native.setMode(mode);
  const result = await app.purchasePlan(planId);
  await flushPromises();
  return { ...app, result };
}

const getPendingPlan = app =>
  app.getState().settings.premiumPendingPurchase?.plan;

describe.each(['ios', 'android'])('on %s', os => {
  test('a purchase grants Premium across a restart', async () => {
    const app = await launchWithPurchase(os, WEEKLY_ID);

    await app.relaunch();

    expect(app.result).toEqual({ outcome: 'purchased' });
    expect(app.getState()).toMatchObject({
      isPremium: true,
      settings: { premiumPlan: 'week' },
    });
  });

  test('a purchase is finished, so the store does not refund it', async () => {
    const { native } = await launchWithPurchase(os, WEEKLY_ID);

    expect([...native.store.finishedTokens]).toEqual(['token-1']);
  });

  test.each([
    ['cancelled', { outcome: 'cancelled' }],
    ['pending', { outcome: 'pending' }],
    ['refuse', { error: 'billingUnavailable', isNetworkError: false }],
    ['offline', { error: 'billingUnavailable', isNetworkError: true }],
  ])('a purchase in mode %s grants nothing: %j', async (mode, expected) => {
    const app = await launchWithPurchase(os, WEEKLY_ID, mode);

    expect(app.result).toEqual(expected);
    expect(app.getState().isPremium).toBe(false);
  });

  test('a second purchase does not open a second payment sheet', async () => {
    const app = await launchApp(os);
    const { purchaseProduct } = app.native.module;
    purchaseProduct.mockReturnValue(new Promise(() => {}));
    app.purchasePlan(WEEKLY_ID);
    await advanceSeconds(600);

    await app.purchasePlan(YEARLY_ID);

    expect(purchaseProduct).toHaveBeenCalledTimes(1);
  });

  test('a check that times out before the payment sheet never opens it', async () => {
    const app = await launchApp(os);
    app.native.module.getCurrentPurchases.mockReturnValueOnce(
      new Promise(resolve => setTimeout(resolve, 2 * BILLING_TIMEOUT_MS, [])),
    );

    const result = app.purchasePlan(WEEKLY_ID);
    await advanceSeconds(60);

    expect((await result).error).toBe('billingUnavailable');
    expect(app.listBilledIds()).toEqual([]);
  });

  test('a purchase paid for while the app was closed applies at launch', async () => {
    const app = await launchApp(os);
    app.native.addPurchase(YEARLY_ID);

    await app.relaunch();

    expect(app.getState().isPremium).toBe(true);
  });

  test('a pending purchase stays pending across a restart', async () => {
    const app = await launchWithPurchase(os, YEARLY_ID, 'pending');

    await app.relaunch();

    expect(getPendingPlan(app)).toBe('year');
  });

  test('an approval turns a pending purchase into Premium', async () => {
    const app = await launchWithPurchase(os, YEARLY_ID, 'pending');

    app.native.approvePendingPurchase();
    await flushPromises();

    expect(app.getState().isPremium).toBe(true);
    expect(getPendingPlan(app)).toBeUndefined();
  });

  test('a switch to the yearly plan leaves one billed subscription', async () => {
    const app = await launchWithPurchase(os, WEEKLY_ID);

    await app.purchasePlan(YEARLY_ID);

    expect(app.getState().settings.premiumPlan).toBe('year');
    expect(app.listBilledIds()).toEqual([YEARLY_ID]);
  });

  test('an offline launch keeps Premium', async () => {
    const app = await launchWithPurchase(os, WEEKLY_ID);
    app.native.setMode('offline');

    await app.relaunch();

    expect(app.getState().isPremium).toBe(true);
  });

  test('a refund ends Premium before its expiry', async () => {
    const app = await launchWithPurchase(os, YEARLY_ID);
    app.native.refundPurchase();

    await app.relaunch();

    expect(app.getState().isPremium).toBe(false);
  });

  test('a plan that does not renew lapses', async () => {
    const app = await launchWithPurchase(os, WEEKLY_ID);
    app.native.store.purchases = [];

    await advanceSeconds(7 * SECONDS_PER_DAY);

    expect(app.getState().isPremium).toBe(false);
  });
});

describe('on the App Store', () => {
  test('a cancelled password prompt is not a restore error', async () => {
    const app = await launchApp('ios');
    app.native.setMode('cancelled');

    expect(await app.restorePurchases()).toEqual({ outcome: 'cancelled' });
  });

  test('a downgrade keeps the yearly plan until its renewal', async () => {
    const app = await launchWithPurchase('ios', YEARLY_ID);

    expect(await app.purchasePlan(WEEKLY_ID)).toEqual({ outcome: 'purchased' });
    expect(app.getState().settings.premiumPlan).toBe('year');
  });

  test('an unanswered Ask to Buy request stops being pending after a day', async () => {
    const app = await launchWithPurchase('ios', WEEKLY_ID, 'pending');
    await advanceSeconds(SECONDS_PER_DAY);

    await app.relaunch();

    expect(getPendingPlan(app)).toBeUndefined();
  });
});

describe('on Google Play', () => {
  test('a suspended plan grants nothing', async () => {
    const app = await launchWithPurchase('android', WEEKLY_ID);
    app.native.store.purchases[0].state = 'suspended';

    await app.relaunch();

    expect(app.getState()).toMatchObject({
      isPremium: false,
      isPlanSuspended: true,
    });
  });

  test.each([WEEKLY_ID, YEARLY_ID])(
    'a suspended weekly plan blocks a purchase of %s',
    async planId => {
      const app = await launchApp('android');
      app.native.addPurchase(WEEKLY_ID, { state: 'suspended' });

      expect(await app.purchasePlan(planId)).toEqual({ outcome: 'suspended' });
      expect(app.listBilledIds()).toEqual([WEEKLY_ID]);
    },
  );

  test('a payment stays pending for as long as Play lists it', async () => {
    const app = await launchWithPurchase('android', WEEKLY_ID, 'pending');

    await advanceSeconds(2 * SECONDS_PER_DAY);

    expect(getPendingPlan(app)).toBe('week');
  });

  test('a declined payment stops being pending', async () => {
    const app = await launchWithPurchase('android', WEEKLY_ID, 'pending');
    app.native.declinePendingPurchase();

    await app.relaunch();

    expect(getPendingPlan(app)).toBeUndefined();
  });
});
