import { screen } from '@testing-library/react-native';
import {
  listRowTitles,
  openTab,
  pressButton,
  pressControl,
  submitEntry,
} from '../support/interactions';
import { createCategory, createTask, TODAY } from '../support/records';
import { renderApp } from '../support/renderApp';

async function submitInList(listName, text) {
  await renderApp({ data: { categories: [createCategory({ name: 'Work' })] } });
  if (listName !== 'Today') {
    await openTab('Lists');
    await pressButton(new RegExp(`^${listName}`));
  }
  await submitEntry(text);
}

describe.each([
  ['Today', 'Budget friday', 'Added for Fri, Jan 15'],
  ['Inbox', 'Budget friday #work', 'Added to Work'],
  ['Upcoming', 'Budget today', 'Added to Today'],
])('in %s, the line "%s"', (listName, text, message) => {
  test(`shows "${message}"`, async () => {
    await submitInList(listName, text);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('is reached with View', async () => {
    await submitInList(listName, text);

    await pressButton('View');

    expect(listRowTitles()).toEqual(['Budget']);
  });
});

test.each(['Today', 'Inbox', 'Upcoming', 'Habits', 'Work'])(
  'a line that %s shows gets no toast',
  async listName => {
    await submitInList(listName, 'Budget');

    expect(screen.queryByText('View')).toBeNull();
  },
);

test('a line whose row may be out of view is confirmed', async () => {
  const tasks = [
    createTask({ dueDate: TODAY }),
    createTask({ dueDate: TODAY }),
  ];
  await renderApp({ data: { tasks } });

  await submitEntry('call plumber');

  expect(screen.getByText('Added to the list below')).toBeOnTheScreen();
});

test('a line that Today shows removes the toast about the previous line', async () => {
  await submitInList('Today', 'Budget friday');

  await submitEntry('call plumber');

  expect(screen.queryByText('Added for Fri, Jan 15')).toBeNull();
});

test('an edit that moves a task out of Today says where it went', async () => {
  await renderApp({
    data: { tasks: [createTask({ title: 'Budget', dueDate: TODAY })] },
  });
  await pressButton('Budget');

  await pressControl('radio', 'Tomorrow');
  await pressButton('Save');
  await pressButton('View');

  expect(listRowTitles()).toEqual(['Budget']);
});
