import {
  installFakeTimers,
  openStore,
  openStoreWith,
} from '../../../__tests__/support/launchStore';
import {
  createSession,
  createTask,
  NOW,
} from '../../../__tests__/support/records';

const task = createTask();
const session = createSession({
  taskId: task.id,
  state: 'stopped',
  activeSeconds: 110,
});

installFakeTimers();

function openWithSession() {
  return openStoreWith({ tasks: [task], focusSessions: [session] });
}

function readStoredSessions({ services }) {
  return openStore(services).getState().focusSessions;
}

function openWithRunningSession() {
  const store = openStoreWith({ tasks: [task] });
  store.actions.startFocus({ plannedMinutes: 25 });
  return { ...store, liveSession: store.getState().focusSessions[0] };
}

describe('adding a session', () => {
  const fields = { taskId: task.id, minutes: 60, endInstant: NOW };

  test('stores it as completed at the given end', () => {
    const store = openStoreWith({ tasks: [task] });
    const endInstant = new Date('2026-07-01T00:10:00-04:00');

    store.actions.addSession({ ...fields, endInstant });

    expect(readStoredSessions(store)).toEqual([
      {
        id: expect.any(String),
        taskId: task.id,
        plannedMinutes: 60,
        startedAt: '2026-06-30T23:10:00-04:00',
        endedAt: '2026-07-01T00:10:00-04:00',
        activeSeconds: 3600,
        state: 'completed',
      },
    ]);
  });

  test.each([
    ['focusLengthInvalid', { minutes: 181 }],
    ['sessionInFuture', { endInstant: new Date(NOW.getTime() + 1000) }],
  ])('is refused with %s', (error, overrides) => {
    expect(
      openStoreWith().actions.addSession({ ...fields, ...overrides }),
    ).toEqual({ error });
  });

  test('leaves the running session alone', () => {
    const store = openWithRunningSession();

    store.actions.addSession(fields);

    expect(readStoredSessions(store)).toContainEqual(store.liveSession);
  });
});

describe('updating a session', () => {
  test('keeps its seconds when only the task changes', () => {
    const store = openWithSession();

    store.actions.updateSession(session.id, { taskId: null });

    expect(readStoredSessions(store)).toEqual([{ ...session, taskId: null }]);
  });

  test('keeps its task when only the length changes', () => {
    const store = openWithSession();

    store.actions.updateSession(session.id, { minutes: 40 });

    expect(readStoredSessions(store)).toMatchObject([
      { taskId: task.id, activeSeconds: 2400 },
    ]);
  });

  test.each([0, 181, 2.5, NaN])('refuses the length %d', minutes => {
    expect(
      openWithSession().actions.updateSession(session.id, { minutes }),
    ).toEqual({ error: 'focusLengthInvalid' });
  });

  test('links a running one without changing its end', () => {
    const store = openWithRunningSession();

    store.actions.updateSession(store.liveSession.id, { taskId: task.id });

    expect(readStoredSessions(store)).toEqual([
      { ...store.liveSession, taskId: task.id },
    ]);
  });
});

describe.each(['updateSession', 'deleteSession'])('%s', actionName => {
  test('reports an unknown id', () => {
    expect(
      openWithSession().actions[actionName]('unknown', { minutes: 5 }),
    ).toEqual({ error: 'sessionMissing' });
  });

  test('takes no time from a running session', () => {
    const { actions, liveSession } = openWithRunningSession();

    expect(actions[actionName](liveSession.id, { minutes: 5 })).toEqual({
      error: 'sessionMissing',
    });
  });
});

describe('Undo of a deletion', () => {
  test('restores the session once', () => {
    const store = openWithSession();
    const { undo } = store.actions.deleteSession(session.id);

    undo();
    undo();

    expect(readStoredSessions(store)).toEqual([session]);
  });

  test('drops the link to a task that was deleted since', () => {
    const store = openWithSession();
    const { undo } = store.actions.deleteSession(session.id);
    store.actions.deleteTask(task.id);

    undo();

    expect(readStoredSessions(store)).toEqual([{ ...session, taskId: null }]);
  });

  test('expires at an erase', async () => {
    const { actions } = openWithSession();
    const { undo } = actions.deleteSession(session.id);

    await actions.eraseAllData();

    expect(undo()).toEqual({ error: 'undoExpired' });
  });
});
