import {
  advanceSeconds,
  installFakeTimers,
  launchStore,
  openStore,
  openStoreWith,
} from '../../../__tests__/support/launchStore';
import { createTask } from '../../../__tests__/support/records';

installFakeTimers();

async function runSessionFor(seconds) {
  const store = openStoreWith();
  store.actions.startFocus({ plannedMinutes: 2 });
  await advanceSeconds(seconds);
  return store;
}

test.each([
  ['links an existing task', 'task', 'task'],
  ['drops the link to a missing task', 'gone', null],
])('starting %s', (_, taskId, expected) => {
  const store = openStoreWith({ tasks: [createTask({ id: 'task' })] });
  store.actions.startFocus({ plannedMinutes: 25, taskId });

  expect(store.getState().focusSessions).toMatchObject([
    { taskId: expected, state: 'running' },
  ]);
});

test('refuses a length over 180 minutes', () => {
  expect(openStoreWith().actions.startFocus({ plannedMinutes: 181 })).toEqual({
    error: 'focusLengthInvalid',
  });
});

test.each(['startFocus', 'startBreak'])(
  '%s is refused during a session',
  async actionName => {
    const { actions } = await runSessionFor(10);

    expect(actions[actionName]({ plannedMinutes: 25 })).toEqual({
      error: 'sessionLive',
    });
  },
);

test.each(['startFocus', 'startBreak'])(
  '%s first completes a session whose end has passed',
  async actionName => {
    const store = await runSessionFor(120);

    expect(store.actions[actionName]({ plannedMinutes: 25 })).toEqual({});
    expect(store.getState().focusSessions[0].state).toBe('completed');
  },
);

test.each(['startFocus', 'stopFocus'])(
  '%s reports a completion that could not be stored',
  async actionName => {
    const store = await runSessionFor(120);
    store.services.storage.failWrites({ count: 1 });

    expect(store.actions[actionName]({ plannedMinutes: 25 })).toEqual({
      error: 'storage',
    });
  },
);

test('discards a session stopped after 30 seconds, and says so', async () => {
  const store = await runSessionFor(30);

  expect(store.actions.stopFocus()).toEqual({ session: null });
  expect(store.getState().focusSessions).toEqual([]);
});

test('saves a stopped session without its paused time', async () => {
  const store = await runSessionFor(40);
  store.actions.pauseFocus();
  await advanceSeconds(600);
  store.actions.resumeFocus();
  await advanceSeconds(30);
  store.actions.stopFocus();

  expect(store.getState().focusSessions).toMatchObject([
    { state: 'stopped', activeSeconds: 70 },
  ]);
});

test('completes rather than stops a session whose end has passed', async () => {
  const store = await runSessionFor(121);

  expect(store.actions.stopFocus()).toEqual({ error: 'sessionMissing' });
  expect(store.getState().focusSessions[0].state).toBe('completed');
});

test('does not restart a running session on resume', async () => {
  const { actions } = await runSessionFor(30);

  expect(actions.resumeFocus()).toEqual({ error: 'sessionMissing' });
});

describe('after a restart', () => {
  test.each([
    ['resumes before its end', 119, { state: 'running' }],
    [
      'is completed at its end time',
      9000,
      {
        state: 'completed',
        activeSeconds: 120,
        endedAt: '2027-01-11T10:17:00-05:00',
      },
    ],
  ])('a running session %s', async (_, seconds, expected) => {
    const { services } = await runSessionFor(seconds);

    expect(
      (await launchStore(services)).getState().focusSessions,
    ).toMatchObject([expected]);
  });

  test('a paused session is still paused', async () => {
    const { actions, services } = await runSessionFor(30);
    actions.pauseFocus();
    await advanceSeconds(9000);

    expect(
      (await launchStore(services)).getState().focusSessions,
    ).toMatchObject([{ state: 'paused', activeSeconds: 30 }]);
  });

  test('a break goes on, and is no focus session', () => {
    const { actions, services } = openStoreWith();
    actions.startBreak();

    expect(openStore(services).getState()).toMatchObject({
      focusBreak: { endsAt: '2027-01-11T10:20:00.000-05:00' },
      focusSessions: [],
    });
  });

  test.each(['endBreak', 'startFocus'])(
    'a break ended by %s is gone',
    actionName => {
      const { actions, services } = openStoreWith();
      actions.startBreak();
      actions[actionName]({ plannedMinutes: 25 });

      expect(openStore(services).getState().focusBreak).toBeNull();
    },
  );
});
