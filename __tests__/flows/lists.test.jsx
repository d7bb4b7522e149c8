import { screen, within } from '@testing-library/react-native';
import {
  listRowTitles,
  openTab,
  pressButton,
  pressControl,
  pressNotification,
  submitEntry,
  typeText,
} from '../support/interactions';
import { openLists } from '../support/navigation';
import {
  createCategory,
  createCheck,
  createDoneTask,
  createHabit,
  createTask,
  TODAY,
} from '../support/records';
import { readStored } from '../support/renderApp';

const work = createCategory({ name: 'Work' });
const swim = createHabit({
  title: 'Swim',
  repeatRule: 'weekly',
  repeatDays: [5],
});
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
    swim,
    createDoneTask({ title: 'Invoice', categoryId: work.id }),
  ],
};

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

test('a hidden overview is not recomputed', async () => {
  await openLists(DATA);
  await openTab('Today');

  await pressControl('checkbox', 'Report');

  const options = { includeHiddenElements: true };
  expect(screen.getByText('4 open', options)).toBeOnTheScreen();
  await openTab('Lists');
  expect(screen.getByText('3 open')).toBeOnTheScreen();
});

test('a tap on a circle in Completed reopens the task', async () => {
  const services = await openLists(DATA, 'Completed');

  await pressControl('checkbox', 'Invoice');

  expect(readStored(services, 'tasks')[4]).toMatchObject({
    status: 'open',
    completedAt: null,
  });
});

test.each([
  ['Inbox', { dueDate: null, categoryId: null, repeatRule: 'none' }],
  ['Upcoming', { dueDate: '2027-01-12', repeatRule: 'none' }],
  ['Habits', { repeatRule: 'daily' }],
])('the bar of %s adds a task with %j', async (listName, expectedFields) => {
  const services = await openLists({}, listName);

  await submitEntry('Budget');

  expect(readStored(services, 'tasks')).toMatchObject([expectedFields]);
});

test.each([
  ['Inbox', 'Add to Inbox…'],
  ['Upcoming', 'Add for tomorrow…'],
  ['Habits', 'Add a daily habit…'],
  ['Work', 'Add to Work…'],
  ['Completed', 'Add a task or habit…'],
])('the add button in %s leads to the bar "%s"', async (name, placeholder) => {
  await openLists(DATA, name, 'Add a task');

  expect(screen.getByPlaceholderText(placeholder)).toBeOnTheScreen();
});

test('deleting a completed task from its editor mentions the statistics', async () => {
  await openLists(DATA, 'Completed', 'Invoice', 'Delete');

  expect(
    screen.getByText(/Its completion will leave your statistics/),
  ).toBeOnTheScreen();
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

  describe('with a habit that is due today and one that is not', () => {
    const habit = createHabit({ categoryId: work.id });
    const data = {
      categories: [work],
      tasks: [habit, { ...swim, categoryId: work.id }],
      habitChecks: [createCheck(habit, TODAY)],
    };

    test('counts only the first', async () => {
      await openLists(data, 'Work');

      expect(screen.getByText('1 of 1')).toBeOnTheScreen();
    });

    test("disables the second's circle", async () => {
      await openLists(data, 'Work');

      expect(screen.getByRole('checkbox', { name: 'Swim' })).toBeDisabled();
    });
  });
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
    ['inbox', 'Inbox is a built-in list. Choose another name.'],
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

  test('asks before a notification drops a typed name', async () => {
    const services = await openLists(DATA, 'New category');
    typeText('Name', 'Garden');

    await pressNotification(services, 'focus');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Garden');
  });

  test('says where the tasks and the habits of a category go', async () => {
    const tasks = [...DATA.tasks, createHabit({ categoryId: work.id })];

    await openLists(
      { ...DATA, tasks },
      'Work',
      'Edit category',
      'Delete category',
    );

    expect(
      screen.getByText(
        'Its 2 open tasks move to Inbox. Its habit stays in Habits. Its completed task stays in Completed.',
      ),
    ).toBeOnTheScreen();
  });

  test('moves the tasks of a deleted category to Inbox', async () => {
    await openLists(DATA, 'Work', 'Edit category', 'Delete category');

    await pressButton('Delete');

    expect(getListCount('Inbox')).toHaveTextContent('3');
  });
});
