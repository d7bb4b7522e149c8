import {
  installFakeTimers,
  openStoreWith,
} from '../../../__tests__/support/launchStore';
import {
  createCategory,
  createDoneTask,
  createTask,
} from '../../../__tests__/support/records';

installFakeTimers();

const work = createCategory({ name: 'Work' });
const home = createCategory({ name: 'Home' });

test('adds a category with the chosen colour', () => {
  const store = openStoreWith({ categories: [work] });
  const { category } = store.actions.addCategory({
    name: 'Home',
    color: home.color,
  });

  expect(category).toMatchObject({ name: 'Home', color: home.color });
  expect(store.getState().categories).toEqual([work, category]);
});

test('refuses to add a duplicate name', () => {
  expect(
    openStoreWith({ categories: [work] }).actions.addCategory({ name: 'work' }),
  ).toEqual({ error: 'nameDuplicate' });
});

test("refuses a free user's sixth category", () => {
  const categories = Array.from('abcde', name => createCategory({ name }));

  expect(
    openStoreWith({ categories }).actions.addCategory({ name: 'f' }),
  ).toEqual({ error: 'categoryLimit' });
});

test('renames a category to another letter case and keeps its colour', () => {
  const store = openStoreWith({ categories: [work, home] });
  store.actions.updateCategory(work.id, { name: ' WORK ' });

  expect(store.getState().categories).toEqual([
    { ...work, name: 'WORK' },
    home,
  ]);
});

test('recolours a category and keeps its name', () => {
  const store = openStoreWith({ categories: [work] });
  store.actions.updateCategory(work.id, { color: '#000000' });

  expect(store.getState().categories).toEqual([{ ...work, color: '#000000' }]);
});

test.each([
  ['nameDuplicate', work.id],
  ['categoryMissing', 'gone'],
])('refuses a rename with %s', (error, categoryId) => {
  const store = openStoreWith({ categories: [work, home] });

  expect(store.actions.updateCategory(categoryId, { name: 'home' })).toEqual({
    error,
  });
});

test('moves the tasks of a deleted category to Inbox', () => {
  const tasks = [
    createTask({ categoryId: work.id }),
    createDoneTask({ categoryId: work.id }),
    createTask({ categoryId: home.id }),
  ];
  const store = openStoreWith({ categories: [work, home], tasks });
  store.actions.deleteCategory(work.id);

  expect(store.getState()).toMatchObject({
    categories: [home],
    tasks: [
      { categoryId: null },
      { categoryId: null },
      { categoryId: home.id },
    ],
  });
});

test('leaves the tasks untouched when the deleted category is empty', () => {
  const store = openStoreWith({ categories: [work], tasks: [createTask()] });
  const { tasks } = store.getState();
  store.actions.deleteCategory(work.id);

  expect(store.getState().tasks).toBe(tasks);
});
