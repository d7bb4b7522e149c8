import {
  advanceSeconds,
  createServicesWith,
  installFakeTimers,
  launchStore,
} from '../../../__tests__/support/launchStore';
import { findCompletedSession } from '../../domain/focus/completion';

const LIFETIME_SECONDS = 12 * 3600;

installFakeTimers();

async function completeSession() {
  const store = await launchStore(createServicesWith());
  store.actions.startFocus({ plannedMinutes: 1 });
  await advanceSeconds(60);
  return store;
}

async function restartAfter(store, seconds) {
  store.sync.stop();
  await advanceSeconds(seconds);
  return launchStore(store.services);
}

function isCompletionShown(store) {
  return findCompletedSession(store.getState().focusSessions) !== null;
}

test.each([
  [LIFETIME_SECONDS - 1, true],
  [LIFETIME_SECONDS, false],
])(
  'at a restart %i s after the end, the completion shows: %s',
  async (seconds, expected) => {
    const store = await restartAfter(await completeSession(), seconds);

    expect(isCompletionShown(store)).toBe(expected);
  },
);

test('the completion expires after 12 hours in the foreground', async () => {
  const store = await completeSession();

  await advanceSeconds(LIFETIME_SECONDS);

  expect(isCompletionShown(store)).toBe(false);
});

test('a session that ended 12 hours before the launch shows no completion', async () => {
  const store = await launchStore(createServicesWith());
  store.actions.startFocus({ plannedMinutes: 1 });

  const restarted = await restartAfter(store, 60 + LIFETIME_SECONDS);

  expect(isCompletionShown(restarted)).toBe(false);
});

test.each(['dismissCompletion', 'startBreak', 'startFocus'])(
  '%s closes the completion, over a restart too',
  async actionName => {
    const store = await completeSession();

    store.actions[actionName]({ plannedMinutes: 25 });

    expect(isCompletionShown(await restartAfter(store, 0))).toBe(false);
  },
);

test('Undo of a deleted session does not reopen its completion', async () => {
  const store = await completeSession();
  const [session] = store.getState().focusSessions;

  store.actions.deleteSession(session.id).undo();

  expect(isCompletionShown(store)).toBe(false);
});
