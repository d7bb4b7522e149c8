import { screen, within } from '@testing-library/react-native';
import {
  listRowTitles,
  openTab,
  pressButton,
  pressControl,
  submitEntry,
  typeText,
} from '../support/interactions';
import {
  createCategory,
  createDoneTask,
  createHabit,
  createTask,
  TODAY,
} from '../support/records';
import { readStored, renderApp } from '../support/renderApp';

const work = createCategory({ name: 'Work' });
const DATA = {
  categories: [work],
  tasks: [
    createTask({ title: 'Idea' }),
    createTask({
      title: 'Plan',
      categoryId: work.id,
      dueDate: '2027-01-20',
      priority: 3,
    }),
    createTask({ title: 'Report', categoryId: work.id, dueDate: TODAY }),
    createHabit({ title: 'Swim', repeatRule: 'weekly', repeatDays: [5] }),
    createDoneTask({ title: 'Invoice', categoryId: work.id }),
  ],
};

async function openLists(data, ...buttonNames) {
  const services = await renderApp({ data });
  await openTab('Lists');
  for (const name of buttonNames) {
    await pressButton(new RegExp(`^${name}`));
  }
  return services;
}

function getListCount(name) {
  return within(screen.getByRole('button', { name })).getByText(/^\d+$/);
}

test.each([
  ['Inbox', '1'],
  ['Upcoming', '1'],
  ['Habits', '1'],
  ['Completed', '1'],
  ['Work', '2'],
])('the overview shows %s with the count %s', async (name, count) => {
  await openLists(DATA);

  expect(getListCount(name)).toHaveTextContent(count);
});

test.each([
  ['Inbox', ['Idea']],
  ['Upcoming', ['Plan']],
  ['Habits', ['Swim']],
  ['Completed', ['Invoice']],
  ['Work', ['Report', 'Plan']],
])('%s lists %j', async (listName, titles) => {
  await openLists(DATA, listName);

  expect(listRowTitles()).toEqual(titles);
});

test.each([
  ['Inbox', 'Your Inbox is clear'],
  ['Upcoming', 'Nothing coming up'],
  ['Habits', 'No habits yet'],
  ['Completed', 'Nothing completed yet'],
  ['Work', 'Nothing in this category'],
])('an empty %s says "%s"', async (listName, message) => {
  await openLists({ categories: [work] }, listName);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a tap on a circle in Completed reopens the task', async () => {
  const services = await openLists(DATA, 'Completed');

  await pressControl('checkbox', 'Invoice');

  expect(readStored(services, 'tasks')[4]).toMatchObject({
    status: 'open',
    completedAt: null,
  });
});

test('a habit cannot be checked on an unscheduled day', async () => {
  await openLists(DATA, 'Habits');

  expect(screen.getByRole('checkbox', { name: 'Swim' })).toBeDisabled();
});

test("a habit's row opens its history", async () => {
  await openLists(DATA, 'Habits', 'Swim');

  expect(screen.getByText('Best streak')).toBeOnTheScreen();
});

describe("a category's list", () => {
  test('sorts by priority', async () => {
    await openLists(DATA, 'Work');

    await pressControl('radio', 'Priority');

    expect(listRowTitles()).toEqual(['Plan', 'Report']);
  });

  test('takes the entries of its own bar', async () => {
    await openLists(DATA, 'Work');

    await submitEntry('Budget');

    expect(listRowTitles()).toContain('Budget');
  });

  test('stays open when the add button is pressed', async () => {
    await openLists(DATA, 'Work', 'Add a task');

    expect(screen.getByPlaceholderText('Add to Work…')).toBeOnTheScreen();
  });
});

test('the add button opens Today from another list', async () => {
  await openLists(DATA, 'Inbox', 'Add a task');

  expect(screen.getByPlaceholderText('Add a task or habit…')).toBeOnTheScreen();
});

describe('the category editor', () => {
  test('adds a category', async () => {
    await openLists(DATA, 'New category');

    typeText('Name', 'Garden');
    await pressButton('Save');

    expect(getListCount('Garden')).toHaveTextContent('0');
  });

  test.each([
    [' ', 'Give this category a name.'],
    ['a'.repeat(31), 'A name can have 30 characters at most.'],
    ['WORK', 'You already have a category with this name.'],
  ])('refuses the name "%s"', async (name, message) => {
    await openLists(DATA, 'New category');

    typeText('Name', name);
    await pressButton('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('renames and recolours a category', async () => {
    const services = await openLists(DATA, 'Work', 'Edit category');

    typeText('Name', 'Office');
    await pressControl('radio', 'Teal');
    await pressButton('Save');

    expect(readStored(services, 'categories')).toMatchObject([
      { name: 'Office', color: '#2FB3A5' },
    ]);
  });

  test('asks before it drops a typed name', async () => {
    await openLists(DATA, 'New category');
    typeText('Name', 'Garden');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('moves the tasks of a deleted category to Inbox', async () => {
    await openLists(DATA, 'Work', 'Edit category', 'Delete category');

    await pressButton('Delete');

    expect(getListCount('Inbox')).toHaveTextContent('3');
  });
});
