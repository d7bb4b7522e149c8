import {
  getStoredState,
  installFakeTimers,
  openStoreWith,
} from '../../../__tests__/support/launchStore';
import {
  createCheck,
  createEntry,
  createHabit,
  createTask,
  TODAY,
} from '../../../__tests__/support/records';
import { getCheckedDates } from '../../domain/habits/checkIndex';
import { getHabitStatusOn } from '../../domain/habits/days';
import { computeCurrentStreak } from '../../domain/habits/streaks';

installFakeTimers();

const YESTERDAY = '2027-01-10';
const THREE_HABITS = [createHabit(), createHabit(), createHabit()];
const SNOOZE = { date: TODAY, until: `${TODAY}T11:00:00-05:00` };

function readStatus(store, date) {
  const { tasks, habitChecks, today } = store.getState();
  const checkedDates = getCheckedDates(habitChecks, tasks[0].id);
  return getHabitStatusOn(tasks[0], checkedDates, date, today);
}

describe('setHabitDay', () => {
  const habit = createHabit({ skippedDates: ['2027-01-08'], snooze: SNOOZE });
  const data = {
    tasks: [habit],
    habitChecks: [createCheck(habit, '2027-01-09')],
  };
  const DATE_BY_STATUS = {
    skipped: '2027-01-08',
    done: '2027-01-09',
    missed: YESTERDAY,
    pending: TODAY,
  };
  const CHANGES = [
    ['skipped', 'done', 'done'],
    ['skipped', 'none', 'missed'],
    ['done', 'skipped', 'skipped'],
    ['done', 'none', 'missed'],
    ['missed', 'done', 'done'],
    ['missed', 'skipped', 'skipped'],
    ['pending', 'skipped', 'skipped'],
  ];

  test.each(CHANGES)('sets a %s day to %s', (before, status, expected) => {
    const store = openStoreWith(data);

    store.actions.setHabitDay(habit.id, DATE_BY_STATUS[before], status);

    expect(readStatus(store, DATE_BY_STATUS[before])).toBe(expected);
  });

  test.each(CHANGES)('Undo restores a %s day set to %s', (before, status) => {
    const store = openStoreWith(data);

    store.actions.setHabitDay(habit.id, DATE_BY_STATUS[before], status).undo();

    expect(getStoredState(store)).toMatchObject(data);
  });

  test('dates a late check on its day, with the time of entry', () => {
    const store = openStoreWith({ tasks: [habit] });

    store.actions.setHabitDay(habit.id, YESTERDAY, 'done');

    expect(store.getState().habitChecks).toMatchObject([
      { date: YESTERDAY, checkedAt: '2027-01-11T10:15:00-05:00' },
    ]);
  });

  test('keeps the one check of a day that is already done', () => {
    const store = openStoreWith(data);

    store.actions.setHabitDay(habit.id, '2027-01-09', 'done');

    expect(store.getState().habitChecks).toEqual(data.habitChecks);
  });

  test.each([
    [TODAY, 'done', undefined],
    [TODAY, 'skipped', undefined],
    [TODAY, 'none', SNOOZE],
    [YESTERDAY, 'done', SNOOZE],
  ])("with %s %s leaves today's snooze as %j", (date, status, expected) => {
    const store = openStoreWith(data);

    store.actions.setHabitDay(habit.id, date, status);

    expect(store.getState().tasks[0].snooze).toEqual(expected);
  });

  test.each([
    ['dayNotEditable', '2027-01-12', 'done'],
    ['dayStatusInvalid', TODAY, 'missed'],
  ])('changes nothing on %s', (error, date, status) => {
    const store = openStoreWith(data);

    expect(store.actions.setHabitDay(habit.id, date, status)).toEqual({
      error,
    });
    expect(getStoredState(store)).toMatchObject(data);
  });

  test('Undo of a skip does not remove a later check', () => {
    const store = openStoreWith(data);
    const { undo } = store.actions.setHabitDay(habit.id, TODAY, 'skipped');
    store.actions.toggleTask(habit.id);

    expect(undo()).toEqual({ error: 'undoExpired' });
    expect(readStatus(store, TODAY)).toBe('done');
  });

  test('Undo expires once the habit is deleted', () => {
    const store = openStoreWith(data);
    const { undo } = store.actions.setHabitDay(habit.id, TODAY, 'skipped');
    store.actions.deleteTask(habit.id);

    expect(undo()).toEqual({ error: 'undoExpired' });
  });
});

test('the circle checks a skipped today', () => {
  const habit = createHabit({ skippedDates: [TODAY] });
  const store = openStoreWith({ tasks: [habit] });

  store.actions.toggleTask(habit.id);

  expect(readStatus(store, TODAY)).toBe('done');
});

test('a streak continues after a pause of a week', () => {
  const habit = createHabit();
  const habitChecks = ['2027-01-09', YESTERDAY].map(date =>
    createCheck(habit, date),
  );
  const store = openStoreWith({ tasks: [habit], habitChecks });
  store.actions.pauseHabit(habit.id);
  jest.setSystemTime(new Date('2027-01-18T09:00:00'));

  const { task } = store.actions.resumeHabit(habit.id);

  const checkedDates = getCheckedDates(habitChecks, habit.id);
  expect(computeCurrentStreak(task, checkedDates, '2027-01-18')).toBe(2);
});

test.each([
  ['pauseHabit', createHabit({ pausedOn: YESTERDAY }), 'habitNotActive'],
  ['pauseHabit', createTask(), 'habitNotActive'],
  ['resumeHabit', createHabit(), 'habitNotPaused'],
  ['resumeHabit', createTask(), 'habitNotPaused'],
])('%s refuses a task in another state', (actionName, task, error) => {
  const store = openStoreWith({ tasks: [task] });

  expect(store.actions[actionName](task.id)).toEqual({ error });
});

describe('at the free limit', () => {
  const PAUSED = { pausedOn: YESTERDAY };
  const FINISHED = { endDate: YESTERDAY };

  test.each([
    ['resuming a paused habit', PAUSED, 'resumeHabit', undefined],
    ['resuming a finished habit', FINISHED, 'resumeHabit', undefined],
    ['extending a passed end', FINISHED, 'updateTask', { endDate: TODAY }],
    ['removing a passed end', FINISHED, 'updateTask', { endDate: null }],
  ])('%s is refused', (_, fields, actionName, changes) => {
    const habit = createHabit(fields);
    const store = openStoreWith({ tasks: [habit, ...THREE_HABITS] });

    expect(store.actions[actionName](habit.id, changes)).toEqual({
      error: 'habitLimit',
    });
  });

  test('a paused habit can be edited, and stays paused', () => {
    const habit = createHabit(PAUSED);
    const store = openStoreWith({ tasks: [habit, ...THREE_HABITS] });

    expect(
      store.actions.updateTask(habit.id, { repeatRule: 'weekdays' }).task,
    ).toMatchObject({ ...PAUSED, repeatRule: 'weekdays' });
  });

  test('pausing a habit allows a new one', () => {
    const store = openStoreWith({ tasks: THREE_HABITS });
    store.actions.pauseHabit(THREE_HABITS[0].id);

    store.actions.addTask(createEntry({ repeatRule: 'daily' }));

    expect(store.getState().tasks).toHaveLength(4);
  });

  test('a repeating task can be added', () => {
    const store = openStoreWith({ tasks: THREE_HABITS });

    store.actions.addTask(
      createEntry({ recurrence: { unit: 'day', interval: 2 } }),
    );

    expect(store.getState().tasks).toHaveLength(4);
  });
});
