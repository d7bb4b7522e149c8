import { screen, within } from '@testing-library/react-native';
import { pressButton, pressElement, typeText } from '../support/interactions';
import { createCheck, createHabit } from '../support/records';
import {
  adjustChart,
  getCard,
  readHeading,
  renderStats,
} from '../support/statistics';

// Of the 12 days from Thursday, December 31, the habit was checked on 6.
const CHECKED_DATES = [
  '2026-12-31',
  '2027-01-01',
  '2027-01-02',
  '2027-01-03',
  '2027-01-09',
  '2027-01-10',
];
const TWO_SUNDAYS_AND_A_MONDAY = ['2027-01-03', '2027-01-04', '2027-01-10'];

async function openHabit(checkedDates = CHECKED_DATES) {
  const habit = createHabit({ title: 'Stretch', dueDate: '2026-12-31' });
  const habitChecks = checkedDates.map(date => createCheck(habit, date));
  await renderStats({ tasks: [habit], habitChecks });
  await pressButton(/^Stretch/);
}

test('a free user sees the streaks, rate and check count of a habit', async () => {
  await openHabit();

  expect(getCard('streak').getByText('2 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best streak, 4 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Completion, 50%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Check-ins, 6')).toBeOnTheScreen();
});

test('the calendar names the status of each day', async () => {
  await openHabit();

  [
    'Friday, January 8, Missed',
    'Sunday, January 10, Done',
    'Monday, January 11, Still open',
    'Tuesday, January 12, Still to come',
  ].forEach(label => expect(screen.getByLabelText(label)).toBeOnTheScreen());
});

test("the calendar pages back to the habit's first month", async () => {
  await openHabit();

  await pressButton('Previous month');

  expect(
    screen.getByLabelText('Wednesday, December 30, 2026, Not scheduled'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

test('the weekday chart names the most reliable day', async () => {
  await openHabit(TWO_SUNDAYS_AND_A_MONDAY);

  expect(readHeading('weekday')).toBe(
    'By weekday Sunday is your most reliable',
  );
});

test('the weekday chart shows the counts of a selected day', async () => {
  await openHabit(TWO_SUNDAYS_AND_A_MONDAY);

  adjustChart('weekday-chart', 'increment');

  expect(readHeading('weekday')).toBe('By weekday · Mondays 1 of 2 50%');
});

test('an edit shows on return from the editor', async () => {
  await openHabit();

  await pressButton('Edit habit');
  typeText('Title', 'Yoga');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Yoga' })).toBeOnTheScreen();
});

test('ending the repeat returns to Stats', async () => {
  await openHabit();

  await pressButton('Edit habit');
  await pressElement(within(screen.getByLabelText('Repeat')).getByText('None'));
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Stats' })).toBeOnTheScreen();
  expect(screen.queryByTestId('habits-card')).toBeNull();
});

test('deleting the habit returns to Stats', async () => {
  await openHabit();

  await pressButton('Edit habit');
  await pressButton('Delete');
  await pressButton('Delete');

  expect(screen.getByRole('button', { name: 'Start focus' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Stats' })).toBeOnTheScreen();
});
