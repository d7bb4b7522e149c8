import { loadBilling } from './native/loadBilling';
import { flushPromises } from './native/platform';
import { WEEKLY_ID, YEARLY_ID } from './native/storeBilling';

const NOW = new Date(2027, 0, 11, 9).getTime();

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

describe.each(['ios', 'android'])('billing adapter on %s', os => {
  test('finishes a purchase made outside the app, with no listener', async () => {
    const { native } = loadBilling(os);
    const { token } = native.addPurchase(YEARLY_ID);
    native.emitChange();
    await flushPromises();

    expect([...native.store.finishedTokens]).toEqual([token]);
  });

  test('grants a purchase that failed to finish, and retries', async () => {
    const { billing, native } = loadBilling(os);
    native.module.finishPurchase.mockRejectedValueOnce(new Error('Timeout'));

    expect((await billing.purchase(WEEKLY_ID)).active).toBe(true);
    await flushPromises();
    expect(native.store.finishedTokens.size).toBe(0);
    await billing.getStatus();
    await flushPromises();
    expect(native.store.finishedTokens.size).toBe(1);
  });

  test('does not buy the current plan again', async () => {
    const { billing, native } = loadBilling(os);
    native.addPurchase(WEEKLY_ID);

    expect((await billing.purchase(WEEKLY_ID)).outcome).toBe('purchased');
    expect(native.module.purchaseProduct).not.toHaveBeenCalled();
  });

  test('ignores a product that is not a plan', async () => {
    const { billing, native } = loadBilling(os);
    native.addPurchase('app.sorrel.tasks.other');

    expect((await billing.getStatus()).active).toBe(false);
  });

  test('rejects getPlans when the store sells neither product', async () => {
    const { billing, native } = loadBilling(os);
    native.store.products = [];

    await expect(billing.getPlans()).rejects.toThrow(WEEKLY_ID);
  });
});

describe('billing adapter on the App Store', () => {
  test('reports no expiry during a grace period', async () => {
    const { billing, native } = loadBilling('ios');
    native.addPurchase(WEEKLY_ID, { expiresAtMs: NOW - 1000 });

    expect(await billing.getStatus()).toEqual({
      active: true,
      plan: 'week',
      expiresAt: null,
    });
  });

  test('neither grants nor finishes an unverified transaction', async () => {
    const { billing, native } = loadBilling('ios');
    native.module.purchaseProduct.mockImplementation(async () => ({
      result: 'success',
      purchase: native.addPurchase(WEEKLY_ID, { state: 'unverified' }),
    }));

    await expect(billing.purchase(WEEKLY_ID)).rejects.toThrow('inactive');
    await flushPromises();
    expect(native.store.finishedTokens.size).toBe(0);
  });

  test('does not grant an expired transaction as a new purchase', async () => {
    const { billing, native } = loadBilling('ios');
    native.module.purchaseProduct.mockResolvedValue({
      result: 'success',
      purchase: { productId: WEEKLY_ID, state: 'purchased', expiresAtMs: NOW },
    });

    await expect(billing.purchase(WEEKLY_ID)).rejects.toThrow('inactive');
  });

  test('prompts for credentials only to restore a missing plan', async () => {
    const { billing, native } = loadBilling('ios');
    native.module.syncPurchases.mockImplementation(async () => {
      native.addPurchase(YEARLY_ID);
      return { result: 'success' };
    });

    expect((await billing.getStatus()).plan).toBeNull();
    expect((await billing.restore()).plan).toBe('year');
    await billing.restore();
    expect(native.module.syncPurchases).toHaveBeenCalledTimes(1);
  });

  test('presents the subscription sheet', async () => {
    const { billing, native } = loadBilling('ios');
    await billing.openManagement();

    expect(native.module.showManagement).toHaveBeenCalledTimes(1);
  });
});

describe('billing adapter on Google Play', () => {
  test('neither acknowledges a pending payment nor adds a second', async () => {
    const { billing, native } = loadBilling('android');
    native.addPurchase(WEEKLY_ID, { state: 'pending' });

    expect((await billing.purchase(YEARLY_ID)).outcome).toBe('pending');
    expect(native.module.purchaseProduct).not.toHaveBeenCalled();
    expect(native.store.finishedTokens.size).toBe(0);
  });

  test('grants a plan that a stale cache had hidden', async () => {
    const { billing, native } = loadBilling('android');
    native.module.purchaseProduct.mockImplementation(async () => {
      native.addPurchase(WEEKLY_ID);
      return { result: 'alreadyOwned', purchase: null };
    });

    expect(await billing.purchase(WEEKLY_ID)).toMatchObject({
      plan: 'week',
      outcome: 'purchased',
    });
  });

  test('reports nothing when the check after a change fails', async () => {
    const { billing, native } = loadBilling('android');
    const listener = jest.fn();
    billing.subscribeToStatus(listener);
    native.setMode('offline');
    native.emitChange();
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });

  test('opens the subscriptions page', async () => {
    const { billing, Linking } = loadBilling('android');
    await billing.openManagement();

    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://play.google.com/store/account/subscriptions',
    );
  });
});
