import { screen } from '@testing-library/react-native';
import { submitEntry, typeText } from '../support/interactions';
import { openLists } from '../support/navigation';
import { createCategory } from '../support/records';
import { readStored } from '../support/renderApp';

const WORK = createCategory({ name: 'Work' });
const HOME = createCategory({ name: 'Home' });

const openList = name => openLists({ categories: [WORK, HOME] }, name);

// The time is Monday, January 11, 10:15.
test.each([
  ['Inbox', 'report', { dueDate: null }],
  ['Upcoming', 'report', { dueDate: '2027-01-12' }],
  ['Upcoming', 'report 3pm', { dueDate: '2027-01-12', dueTime: '15:00' }],
  ['Upcoming', 'gym at 7', { dueDate: '2027-01-12', dueTime: '07:00' }],
  ['Upcoming', 'report friday', { dueDate: '2027-01-15' }],
  ['Upcoming', 'tea in 20m', { dueDate: '2027-01-11', dueTime: '10:35' }],
  ['Upcoming', 'run every day', { dueDate: null, repeatRule: 'daily' }],
  ['Habits', 'run', { dueDate: null, repeatRule: 'daily' }],
  ['Habits', 'run 8am', { dueDate: null, dueTime: '08:00' }],
  ['Habits', 'run every friday', { repeatRule: 'weekly' }],
  ['Habits', 'run until friday', { dueDate: null, endDate: '2027-01-15' }],
  ['Habits', 'rent every month', { repeatRule: 'none' }],
  ['Work', 'report', { categoryId: WORK.id }],
  ['Work', 'report #home', { categoryId: HOME.id }],
])('in %s, "%s" is saved with %j', async (listName, text, expectedFields) => {
  const services = await openList(listName);

  await submitEntry(text);

  expect(readStored(services, 'tasks')).toMatchObject([expectedFields]);
});

test('in Habits, an unsupported repeat says that the default applies', async () => {
  await openList('Habits');

  typeText('New task', 'swim 3 times a week');

  expect(screen.getByText(/It will repeat every day/)).toBeOnTheScreen();
});
