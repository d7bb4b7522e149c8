import {
  advanceSeconds,
  createServicesWith,
  flushPromises,
  installFakeTimers,
  launchStore,
} from '../../../__tests__/support/launchStore';
import { createEntry, TODAY } from '../../../__tests__/support/records';
import { PLAN_IDS } from '../../adapters/billingPlans';

installFakeTimers();

const SECONDS_TO_MIDNIGHT = 13.75 * 3600;

function launchEmptyStore() {
  return launchStore(createServicesWith());
}

test('changes the day at each midnight', async () => {
  const { getState } = await launchEmptyStore();
  const dates = [];
  for (const seconds of [SECONDS_TO_MIDNIGHT - 1, 1, 86400]) {
    await advanceSeconds(seconds);
    dates.push(getState().today);
  }

  expect(dates).toEqual([TODAY, '2027-01-12', '2027-01-13']);
});

test('reads the day again on foreground', async () => {
  const { getState, services, sync } = await launchEmptyStore();
  services.clock.advanceBy(-86400000);

  await sync.refresh();

  expect(getState().today).toBe('2027-01-10');
});

test('reads the locale again on foreground', async () => {
  const { getState, services, sync } = await launchEmptyStore();
  services.deviceLocale.setPreferences({ uses24HourClock: true });

  await sync.refresh();

  expect(getState().locale.uses24HourClock).toBe(true);
});

test('completes a session at its end', async () => {
  const { actions, getState } = await launchEmptyStore();
  actions.startFocus({ plannedMinutes: 1 });
  await advanceSeconds(60);

  expect(getState().focusSessions[0].state).toBe('completed');
});

test('completes a session when a write precedes its late timeout', async () => {
  const { actions, getState, services } = await launchEmptyStore();
  actions.startFocus({ plannedMinutes: 1 });
  services.clock.advanceBy(60001);
  actions.addTask(createEntry());
  await flushPromises();

  expect(getState().focusSessions[0].state).toBe('completed');
});

test('completes a session that started after the clock was set back', async () => {
  const { actions, getState, services } = await launchEmptyStore();
  services.clock.advanceBy(-3600000);
  actions.startFocus({ plannedMinutes: 1 });
  await advanceSeconds(60);

  expect(getState().focusSessions[0].state).toBe('completed');
});

test('retries a failed completion on foreground, and not before', async () => {
  const { actions, getState, services, sync } = await launchEmptyStore();
  actions.startFocus({ plannedMinutes: 1 });
  services.storage.failWrites({ count: 1 });

  await advanceSeconds(61);
  expect(getState().focusSessions[0].state).toBe('running');

  await sync.refresh();
  expect(getState().focusSessions[0].state).toBe('completed');
});

test('ends a break after five minutes', async () => {
  const { actions, getState } = await launchEmptyStore();
  actions.startBreak();
  await advanceSeconds(300);

  expect(getState().focusBreak).toBeNull();
});

test('ends premium at its expiry, also offline', async () => {
  const { actions, getState, services } = await launchEmptyStore();
  await actions.purchasePlan(PLAN_IDS[0]);
  services.billing.setMode('offline');
  await advanceSeconds(7 * 86400 - 1);
  expect(getState().isPremium).toBe(true);

  await advanceSeconds(1);

  expect(getState().isPremium).toBe(false);
});

test('checks the subscription at launch', async () => {
  const services = createServicesWith();
  await services.billing.purchase(PLAN_IDS[0]);

  expect((await launchStore(services)).getState().isPremium).toBe(true);
});

test('checks the subscription on foreground', async () => {
  const { actions, getState, services, sync } = await launchEmptyStore();
  await actions.purchasePlan(PLAN_IDS[0]);
  services.billing.setMode('expired');

  sync.refresh();
  await flushPromises();

  expect(getState().isPremium).toBe(false);
});

test('applies a pending purchase once it is approved', async () => {
  const { actions, getState, services } = await launchEmptyStore();
  services.billing.setMode('pending');
  await actions.purchasePlan(PLAN_IDS[0]);
  services.billing.approvePendingPurchase();

  expect(getState().isPremium).toBe(true);
});

test('follows neither the store nor billing after stop', async () => {
  const { actions, getState, services, sync } = await launchEmptyStore();
  services.billing.setMode('pending');
  await actions.purchasePlan(PLAN_IDS[0]);
  sync.stop();
  actions.startFocus({ plannedMinutes: 1 });
  services.billing.approvePendingPurchase();
  await advanceSeconds(SECONDS_TO_MIDNIGHT);

  expect(getState()).toMatchObject({
    today: TODAY,
    isPremium: false,
    notificationPermission: 'undetermined',
  });
});
