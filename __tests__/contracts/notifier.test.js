import { createFakeClock } from '../../dev/clock.fake';
import { createFakeNotifier } from '../../dev/notifier.fake';
import { loadNotifier } from './native/loadNotifier';

const NOW = new Date(2027, 0, 11, 9).getTime();
const MINUTE_MS = 60000;
const GRANTED = { permission: 'granted' };

function createAlert(fields) {
  const at = NOW + MINUTE_MS;
  return {
    id: 'task-1',
    kind: 'task',
    at,
    title: 'Call Ana',
    body: 'Due now',
    ...fields,
  };
}

function setUpAdapter(os, initialState) {
  const { notifier, native } = loadNotifier(os, initialState);
  return {
    notifier,
    getDelivered: native.getDisplayed,
    async advanceBy(durationMs) {
      jest.advanceTimersByTime(durationMs);
      for (const { id, at } of native.listAlarms()) {
        if (at <= Date.now()) {
          await native.fireAlarm(id);
        }
      }
    },
    pressAction: id => native.emitAction(id, 'Done'),
    getOpenedSettings: () => native.openedSettings,
    press: native.emitPress,
  };
}

function setUpFake(initialState) {
  const clock = createFakeClock();
  const notifier = createFakeNotifier({ clock, ...initialState });
  return {
    notifier,
    ...notifier,
    advanceBy: jest.advanceTimersByTime,
    pressAction: id => notifier.pressAction(id, 'done'),
  };
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe.each([
  ['iOS adapter', state => setUpAdapter('ios', state)],
  ['Android adapter', state => setUpAdapter('android', state)],
  ['fake', setUpFake],
])('notifier %s', (_name, setUp) => {
  test('reads the permission without prompting', async () => {
    const { notifier } = setUp();
    await notifier.getPermission();

    expect(await notifier.getPermission()).toBe('undetermined');
  });

  test.each(['granted', 'denied'])('keeps the answer %s', async answer => {
    const { notifier } = setUp({ promptAnswer: answer });

    expect(await notifier.requestPermission()).toBe(answer);
    expect(await notifier.getPermission()).toBe(answer);
  });

  test.each(['undetermined', 'denied'])(
    'schedules nothing while the permission is %s',
    async permission => {
      const { notifier } = setUp({ permission });
      await notifier.schedule(createAlert());

      expect(await notifier.pendingCount()).toBe(0);
    },
  );

  test.each([0, -1])('schedules nothing %i ms from now', async offsetMs => {
    const { notifier } = setUp(GRANTED);
    await notifier.schedule(createAlert({ at: NOW + offsetMs }));

    expect(await notifier.pendingCount()).toBe(0);
  });

  test('delivers the latest version of an id at its time', async () => {
    const { notifier, getDelivered, advanceBy } = setUp(GRANTED);
    await notifier.schedule(createAlert());
    await notifier.schedule(
      createAlert({ at: NOW + 2 * MINUTE_MS, title: 'Call Bo' }),
    );

    await advanceBy(MINUTE_MS);
    expect(await notifier.pendingCount()).toBe(1);
    await advanceBy(MINUTE_MS);
    expect(await notifier.pendingCount()).toBe(0);
    expect(getDelivered()).toMatchObject([
      { id: 'task-1', title: 'Call Bo', body: 'Due now' },
    ]);
  });

  test('cancels one id, and ignores an unknown one', async () => {
    const { notifier } = setUp(GRANTED);
    await notifier.schedule(createAlert());
    await notifier.schedule(createAlert({ id: 'task-2', at: NOW + 1500 }));
    await notifier.cancel('task-1');
    await notifier.cancel('unknown');

    expect(await notifier.listPending()).toEqual([
      { id: 'task-2', at: NOW + 1500 },
    ]);
  });

  test('withdraws one delivered notification', async () => {
    const { notifier } = setUp(GRANTED);
    await notifier.display(createAlert());
    await notifier.display(createAlert({ id: 'task-2' }));
    await notifier.withdraw('task-1');

    expect(await notifier.listDeliveredIds()).toEqual(['task-2']);
  });

  test('reports an action to the event handler', async () => {
    const { notifier, pressAction } = setUp(GRANTED);
    await notifier.display(createAlert());
    const handleEvent = jest.fn();
    notifier.setEventHandler(handleEvent);
    await pressAction('task-1');

    expect(handleEvent.mock.calls).toEqual([
      [{ notificationId: 'task-1', actionId: 'done' }],
    ]);
  });

  test('clears delivered notifications and keeps pending ones', async () => {
    const { notifier, getDelivered, advanceBy } = setUp(GRANTED);
    await notifier.schedule(createAlert());
    await notifier.schedule(createAlert({ id: 'later', at: NOW + 1e6 }));
    await advanceBy(MINUTE_MS);
    await notifier.clearDelivered();

    expect(getDelivered()).toEqual([]);
    expect(await notifier.getPendingIds()).toEqual(['later']);
  });

  test.each([false, true])(
    'reports a press once (isBackground: %s)',
    isBackground => {
      const { notifier, press } = setUp(GRANTED);
      const listener = jest.fn();
      notifier.subscribeToPress(listener);
      press('task-1', { isBackground });

      expect(listener.mock.calls).toEqual([['task-1']]);
    },
  );

  test('holds a cold-start press for the first listener only', async () => {
    const { notifier, press } = setUp(GRANTED);
    const listeners = [jest.fn(), jest.fn()];
    press('task-1', { isBackground: true });
    listeners.forEach(notifier.subscribeToPress);
    await jest.advanceTimersByTimeAsync(1000);

    expect(listeners[0].mock.calls).toEqual([['task-1']]);
    expect(listeners[1]).not.toHaveBeenCalled();
  });

  test('stops reporting presses after unsubscribing', () => {
    const { notifier, press } = setUp(GRANTED);
    const listener = jest.fn();
    notifier.subscribeToPress(listener)();
    press('task-1');

    expect(listener).not.toHaveBeenCalled();
  });

  test('opens the notification settings', async () => {
    const { notifier, getOpenedSettings } = setUp();
    await notifier.openSettings();

    expect(getOpenedSettings()).toEqual(['notifications']);
  });
});

describe.each([
  ['Android adapter', state => setUpAdapter('android', state)],
  ['fake', setUpFake],
])('Android features of the notifier %s', (_name, setUp) => {
  const countdown = { title: 'Write', endsAt: NOW + MINUTE_MS };
  const hasCountdown = ({ getCountdown, getDelivered }) =>
    Boolean(getCountdown?.() ?? getDelivered()[0]);

  test.each([true, false])('reports canScheduleExactly %s', async expected => {
    const { notifier } = setUp({ canScheduleExactly: expected });

    expect(await notifier.canScheduleExactly()).toBe(expected);
  });

  test('remembers that exact alarms were explained', async () => {
    const { notifier } = setUp();
    expect(await notifier.wereExactAlarmsExplained()).toBe(false);

    await notifier.markExactAlarmsExplained();
    expect(await notifier.wereExactAlarmsExplained()).toBe(true);
  });

  test('opens the exact alarm settings', async () => {
    const { notifier, getOpenedSettings } = setUp();
    await notifier.openExactAlarmSettings();

    expect(getOpenedSettings()).toEqual(['exactAlarms']);
  });

  test('shows a countdown until it is hidden', async () => {
    const context = setUp(GRANTED);
    await context.notifier.showCountdown(countdown);
    expect(hasCountdown(context)).toBe(true);

    await context.notifier.hideCountdown();
    expect(hasCountdown(context)).toBe(false);
  });

  test('shows no countdown that has ended', async () => {
    const context = setUp(GRANTED);
    await context.notifier.showCountdown({ ...countdown, endsAt: NOW });

    expect(hasCountdown(context)).toBe(false);
  });
});
