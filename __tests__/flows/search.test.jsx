import { screen } from '@testing-library/react-native';
import {
  listRowTitles,
  pressButton,
  pressControl,
  typeText,
  waitForAnimations,
} from '../support/interactions';
import { openLists } from '../support/navigation';
import { createDoneTask, createHabit, createTask } from '../support/records';

const tasks = [
  createDoneTask({
    title: 'Find the boiler manual',
    completedAt: '2026-10-14T09:00:00-04:00',
  }),
  createTask({
    title: 'Call the landlord',
    notes: 'Ask about the boiler noise',
  }),
  createTask({ title: 'Book the Boiler service', dueDate: '2027-01-21' }),
  createHabit({ title: 'Swim', pausedOn: '2027-01-05' }),
];

async function searchFor(query) {
  await openLists({ tasks }, 'Search');
  typeText('Search tasks', query);
  await waitForAnimations();
}

test('lists the open matches, then the completed ones', async () => {
  await searchFor('boiler');

  expect(listRowTitles()).toEqual([
    'Book the Boiler service',
    'Call the landlord',
    'Find the boiler manual',
  ]);
});

test.each([
  ['noise', 'Call the landlord, … the boiler noise'],
  ['manual', 'Find the boiler manual, Oct 14, 2026'],
  ['swim', 'Swim, Paused, Every day'],
])('the row that matches "%s" reads "%s"', async (query, name) => {
  await searchFor(query);

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a ticked match moves to the completed ones', async () => {
  await searchFor('boiler');

  await pressControl('checkbox', 'Book the Boiler service');

  expect(listRowTitles()).toEqual([
    'Call the landlord',
    'Book the Boiler service',
    'Find the boiler manual',
  ]);
});

test('says when nothing matches', async () => {
  await searchFor('kettle');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test('lists nothing after the query is cleared', async () => {
  await searchFor('boiler');

  await pressButton('Clear search');

  expect(listRowTitles()).toEqual([]);
});
