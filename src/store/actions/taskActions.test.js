import {
  installFakeTimers,
  openStoreWith,
} from '../../../__tests__/support/launchStore';
import {
  createCategory,
  createCheck,
  createEntry,
  createHabit,
  createTask,
  TODAY,
} from '../../../__tests__/support/records';

installFakeTimers();

const FIVE_CATEGORIES = Array.from('abcde', name => createCategory({ name }));
const THREE_HABITS = [createHabit(), createHabit(), createHabit()];

describe('addTask', () => {
  test('saves the task and its new category together', () => {
    const store = openStoreWith();
    const { task } = store.actions.addTask(
      createEntry({ newCategoryName: 'bills' }),
    );

    expect(store.getState()).toMatchObject({
      tasks: [task],
      categories: [{ id: task.categoryId, name: 'bills' }],
    });
  });

  test('uses a category of that name that was added in the meantime', () => {
    const store = openStoreWith({ categories: FIVE_CATEGORIES });
    const { task } = store.actions.addTask(
      createEntry({ newCategoryName: 'A' }),
    );

    expect(task.categoryId).toBe(FIVE_CATEGORIES[0].id);
    expect(store.getState().categories).toEqual(FIVE_CATEGORIES);
  });

  test.each([
    ['titleTooLong', { title: 'a'.repeat(201), repeatRule: 'daily' }],
    ['habitLimit', { repeatRule: 'daily' }],
    ['categoryLimit', { newCategoryName: 'f' }],
    ['taskInvalid', { dueDate: undefined }],
  ])('saves nothing on %s', (error, fields) => {
    const data = { tasks: THREE_HABITS, categories: FIVE_CATEGORIES };
    const store = openStoreWith(data);

    expect(store.actions.addTask(createEntry(fields))).toEqual({ error });
    expect(store.getState()).toMatchObject(data);
  });

  test('stores the title as the typed line when the entry has none', () => {
    const entry = createEntry({ title: 'pay rent', rawInput: undefined });

    expect(openStoreWith().actions.addTask(entry).task.rawInput).toBe(
      'pay rent',
    );
  });

  test('adds a one-off task at the habit limit', () => {
    const store = openStoreWith({ tasks: THREE_HABITS });
    store.actions.addTask(createEntry());

    expect(store.getState().tasks).toHaveLength(4);
  });
});

describe('updateTask', () => {
  test('saves the changes with the time of the edit', () => {
    const task = createTask();
    const store = openStoreWith({ tasks: [task] });
    store.actions.updateTask(task.id, { title: 'New' });

    expect(store.getState().tasks).toEqual([
      { ...task, title: 'New', updatedAt: '2027-01-11T10:15:00-05:00' },
    ]);
  });

  test.each([
    ['titleEmpty', { title: ' ' }],
    ['repeatDaysEmpty', { repeatRule: 'weekly' }],
    ['habitLimit', { repeatRule: 'daily' }],
  ])('saves nothing on %s', (error, changes) => {
    const task = createTask();
    const store = openStoreWith({ tasks: [task, ...THREE_HABITS] });

    expect(store.actions.updateTask(task.id, changes)).toEqual({ error });
    expect(store.getState().tasks[0]).toEqual(task);
  });

  test('keeps the checks of a habit whose repeat is set to none', () => {
    const habit = createHabit();
    const habitChecks = [createCheck(habit, '2027-01-10')];
    const store = openStoreWith({ tasks: [habit], habitChecks });
    store.actions.updateTask(habit.id, { repeatRule: 'none' });

    expect(store.getState()).toMatchObject({
      tasks: [{ repeatRule: 'none' }],
      habitChecks,
    });
  });
});

describe('toggleTask on a habit', () => {
  const habit = createHabit({ repeatRule: 'weekdays' });

  test('checks today and leaves the habit open', () => {
    const store = openStoreWith({ tasks: [habit] });
    store.actions.toggleTask(habit.id);

    expect(store.getState()).toMatchObject({
      tasks: [habit],
      habitChecks: [{ taskId: habit.id, date: TODAY }],
    });
  });

  test('unchecks on a second tap and checks again on a third', () => {
    const store = openStoreWith({ tasks: [habit] });
    const checkCounts = [1, 2, 3].map(() => {
      store.actions.toggleTask(habit.id);
      return store.getState().habitChecks.length;
    });

    expect(checkCounts).toEqual([1, 0, 1]);
  });

  test('checks the day of the tap, not the day of the launch', () => {
    const store = openStoreWith({ tasks: [habit] });
    jest.setSystemTime(new Date('2027-01-12T00:00:01'));
    store.actions.toggleTask(habit.id);

    expect(store.getState()).toMatchObject({
      today: '2027-01-12',
      habitChecks: [{ date: '2027-01-12' }],
    });
  });

  test('refuses an unscheduled day', () => {
    jest.setSystemTime(new Date('2027-01-16T09:00:00'));

    expect(
      openStoreWith({ tasks: [habit] }).actions.toggleTask(habit.id),
    ).toEqual({ error: 'notScheduled' });
  });
});

test('postponeTask keeps the time and returns the task with its new day', () => {
  const task = createTask({ dueDate: TODAY, dueTime: '15:00' });
  const store = openStoreWith({ tasks: [task] });
  const result = store.actions.postponeTask(task.id);

  expect(result.task).toMatchObject({
    dueDate: '2027-01-12',
    dueTime: '15:00',
  });
  expect(store.getState().tasks).toEqual([result.task]);
});

test('postponeTask refuses a habit', () => {
  expect(
    openStoreWith({ tasks: THREE_HABITS }).actions.postponeTask(
      THREE_HABITS[0].id,
    ),
  ).toEqual({ error: 'notPostponable' });
});

test.each(['updateTask', 'toggleTask', 'postponeTask', 'deleteTask'])(
  '%s reports a missing task',
  actionName => {
    expect(openStoreWith().actions[actionName]('gone', {})).toEqual({
      error: 'taskMissing',
    });
  },
);
