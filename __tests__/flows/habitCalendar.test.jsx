import { screen } from '@testing-library/react-native';
import { openTab, pressButton, pressControl } from '../support/interactions';
import { createCheck, createHabit } from '../support/records';
import { renderApp } from '../support/renderApp';

async function launchWithHabit(fields, checkedDates = []) {
  const habit = createHabit({ title: 'Stretch', ...fields });
  const habitChecks = checkedDates.map(date => createCheck(habit, date));
  await renderApp({ data: { tasks: [habit], habitChecks } });
}

async function openHistory(fields, checkedDates) {
  await launchWithHabit(fields, checkedDates);
  await openTab('Lists');
  await pressButton(/^Habits/);
  await pressButton(/^Stretch/);
}

function getRadio(name) {
  return screen.getByRole('radio', { name });
}

test('three taps from Today repair a streak that ended yesterday', async () => {
  await launchWithHabit({}, ['2027-01-08', '2027-01-09']);

  await pressButton(/^Stretch/);
  await pressButton(/^History/);
  await pressControl('radio', 'Done');

  expect(screen.getByLabelText('Best streak, 3 days')).toBeOnTheScreen();
});

test.each([
  ['Skipped', 'Saturday, January 9, Skipped'],
  ['Missed', 'Saturday, January 9, Missed'],
])('a selected done day can be set to %s', async (choice, expected) => {
  await openHistory({}, ['2027-01-09']);

  await pressControl('radio', 'Saturday, January 9, Done');
  await pressControl('radio', choice);

  expect(getRadio(expected)).toBeChecked();
});

test.each([
  ['Monday, January 11', 'Not yet'],
  ['Sunday, January 10', 'Not due'],
])('the third choice on %s is "%s"', async (day, expected) => {
  await openHistory({ repeatRule: 'weekdays' });

  await pressControl('radio', `${day}, ${expected}`);

  expect(getRadio(expected)).toBeChecked();
});

test('paging back and forth never selects a day after today', async () => {
  await openHistory({ dueDate: '2026-12-01' });
  await pressButton('Previous month');
  await pressControl('radio', /December 31/);

  await pressButton('Next month');

  expect(getRadio(/January 11/)).toBeChecked();
});

describe('a paused habit', () => {
  const fields = { dueDate: '2026-11-01', pausedOn: '2026-12-10' };

  test('opens on its last month', async () => {
    await openHistory(fields);

    expect(getRadio(/December 9/)).toBeChecked();
  });

  test('says why a day of the pause cannot be set', async () => {
    await openHistory(fields);

    await pressControl('radio', /December 10/);

    expect(screen.getByText(/^Paused\. Resume/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Done' })).toBeNull();
  });

  test('resumes from its history', async () => {
    await openHistory(fields);

    await pressButton('Resume');

    expect(screen.queryByText(/^Paused since/)).toBeNull();
  });
});

test.each([
  [{ dueDate: '2027-02-01' }, 'Starts Feb 1'],
  [{ endDate: '2027-01-12' }, 'Ends Jan 12'],
  [{ endDate: '2027-01-05' }, 'Finished Jan 5'],
])('a habit with %j shows "%s"', async (fields, expected) => {
  await openHistory(fields);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('the streak of a finished habit is its final one', async () => {
  await openHistory({ endDate: '2027-01-05' });

  expect(screen.getByText(/^Final streak/)).toBeOnTheScreen();
});

test('the weekday chart tells an unscheduled day from 0%', async () => {
  await openHistory({ repeatRule: 'weekdays' });

  expect(
    screen.getByLabelText(/Friday 0%, Saturday not scheduled/),
  ).toBeOnTheScreen();
});
