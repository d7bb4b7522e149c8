import {
  advanceSeconds,
  createServicesWith,
  flushPromises,
  installFakeTimers,
  launchStore,
} from '../../../__tests__/support/launchStore';
import { NOW } from '../../../__tests__/support/records';

installFakeTimers();

async function runSessionFor(seconds) {
  const store = await launchStore(createServicesWith());
  store.actions.startFocus({ plannedMinutes: 1 });
  await advanceSeconds(seconds);
  return { ...store, notifier: store.services.notifier };
}

test('shows a countdown while the session runs', async () => {
  const { notifier } = await runSessionFor(59);
  expect(notifier.getCountdown()).toEqual({
    title: 'Focusing',
    endsAt: NOW.getTime() + 60000,
  });
});

test('delivers the alert in the foreground', async () => {
  const { notifier } = await runSessionFor(60);

  expect(notifier.getDelivered()).toMatchObject([
    { title: 'Focus session complete' },
  ]);
});

test("withdraws a session's alert when the break starts", async () => {
  const { actions, notifier } = await runSessionFor(60);
  actions.startBreak();
  await flushPromises();

  expect(notifier.getDelivered()).toEqual([]);
});

test.each(['pauseFocus', 'stopFocus'])(
  '%s removes the alert and the countdown',
  async actionName => {
    const { actions, notifier } = await runSessionFor(10);
    actions[actionName]();
    await flushPromises();

    expect([notifier.getPending(), notifier.getCountdown()]).toEqual([
      [],
      null,
    ]);
  },
);

test('resumeFocus schedules the alert for the new end', async () => {
  const { actions, notifier } = await runSessionFor(10);
  actions.pauseFocus();
  await advanceSeconds(100);
  actions.resumeFocus();
  await flushPromises();

  expect(notifier.getPending()).toMatchObject([
    { id: 'focus', at: NOW.getTime() + 160000 },
  ]);
});

test('a break has its own countdown and alert', async () => {
  const { actions, notifier } = await runSessionFor(60);
  actions.startBreak();
  await flushPromises();

  expect(notifier.getCountdown().title).toBe('On a break');
  expect(notifier.getPending()).toMatchObject([{ title: 'Break is over' }]);
});
