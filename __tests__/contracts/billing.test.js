import { createFakeBilling } from '../../dev/billing.fake';
import { createFakeClock } from '../../dev/clock.fake';
import { loadBilling } from './native/loadBilling';
import { flushPromises } from './native/platform';
import { WEEKLY_ID, YEARLY_ID } from './native/storeBilling';

const INACTIVE = { active: false, plan: null, expiresAt: null };
const NEXT_WEEK = '2027-01-18T09:00:00-05:00';

function setUpAdapter(os) {
  const { billing, native } = loadBilling(os);
  return { billing, store: native };
}

function setUpFake() {
  const billing = createFakeBilling({ clock: createFakeClock() });
  return { billing, store: billing };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NEXT_WEEK).getTime() - 7 * 86400000 });
});

describe.each([
  ['iOS adapter', () => setUpAdapter('ios'), true],
  ['Android adapter', () => setUpAdapter('android'), false],
  ['fake', setUpFake, true],
])('billing %s', (_name, setUp, hasExpiry) => {
  test('lists the weekly plan, then the yearly plan', async () => {
    expect(await setUp().billing.getPlans()).toEqual([
      { id: WEEKLY_ID, period: 'week', priceText: '$1.99' },
      { id: YEARLY_ID, period: 'year', priceText: '$29.99' },
    ]);
  });

  test('is inactive before any purchase', async () => {
    const { billing } = setUp();

    expect(await billing.getStatus()).toMatchObject(INACTIVE);
    expect(await billing.restore()).toMatchObject(INACTIVE);
  });

  test('reports a purchased plan from every status call', async () => {
    const { billing } = setUp();
    const { outcome, ...status } = await billing.purchase(WEEKLY_ID);

    expect(outcome).toBe('purchased');
    expect(status).toMatchObject({ active: true, plan: 'week' });
    expect(status.expiresAt && Date.parse(status.expiresAt)).toBe(
      hasExpiry ? Date.parse(NEXT_WEEK) : null,
    );
    expect(await billing.getStatus()).toEqual(status);
    expect(await billing.restore()).toEqual(status);
  });

  test('changes the plan', async () => {
    const { billing } = setUp();
    await billing.purchase(WEEKLY_ID);

    expect((await billing.purchase(YEARLY_ID)).plan).toBe('year');
    expect((await billing.getStatus()).plan).toBe('year');
  });

  test.each(['cancelled', 'pending'])(
    'grants nothing for a %s purchase',
    async outcome => {
      const { billing, store } = setUp();
      store.setMode(outcome);

      expect(await billing.purchase(WEEKLY_ID)).toMatchObject({
        ...INACTIVE,
        outcome,
      });
      expect(await billing.getStatus()).toMatchObject(INACTIVE);
    },
  );

  test.each(['cancelled', 'pending'])(
    'keeps the current plan after a %s change of plan',
    async outcome => {
      const { billing, store } = setUp();
      await billing.purchase(WEEKLY_ID);
      store.setMode(outcome);

      expect(await billing.purchase(YEARLY_ID)).toMatchObject({
        active: true,
        plan: 'week',
        outcome,
      });
    },
  );

  test('reports an approved pending purchase to current listeners', async () => {
    const { billing, store } = setUp();
    const [listener, removedListener] = [jest.fn(), jest.fn()];
    billing.subscribeToStatus(listener);
    billing.subscribeToStatus(removedListener)();
    store.setMode('pending');
    await billing.purchase(YEARLY_ID);

    store.approvePendingPurchase();
    await flushPromises();

    expect(listener.mock.calls).toMatchObject([
      [{ active: true, plan: 'year' }],
    ]);
    expect(removedListener).not.toHaveBeenCalled();
  });

  test.each([
    ['offline', 'NETWORK_ERROR'],
    ['refuse', 'STORE_ERROR'],
  ])('in mode %s, rejects with the code %s', async (mode, code) => {
    const { billing, store } = setUp();
    store.setMode(mode);

    await expect(billing.getPlans()).rejects.toMatchObject({ code });
    await expect(billing.restore()).rejects.toMatchObject({ code });
    await expect(billing.purchase(WEEKLY_ID)).rejects.toMatchObject({ code });
  });

  test('rejects an unknown planId', async () => {
    await expect(setUp().billing.purchase('week')).rejects.toThrow(
      'Unknown planId "week"',
    );
  });
});
