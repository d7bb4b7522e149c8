import { screen } from '@testing-library/react-native';
import { chooseRepeat } from '../support/editor';
import { pressButton, typeText } from '../support/interactions';
import { createCheck, createHabit } from '../support/records';
import {
  adjustChart,
  getCard,
  readHeading,
  renderStats,
} from '../support/statistics';

// Of the 11 days from Thursday, December 31 to yesterday, 6 are checked.
const CHECKED_DATES = [
  '2026-12-31',
  '2027-01-01',
  '2027-01-02',
  '2027-01-03',
  '2027-01-09',
  '2027-01-10',
];
const TWO_SUNDAYS_AND_A_FRIDAY = ['2027-01-03', '2027-01-08', '2027-01-10'];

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
  expect(screen.getByLabelText('Completion, 55%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Check-ins, 6')).toBeOnTheScreen();
});

test('the calendar names the status of each day', async () => {
  await openHabit();

  [
    'Friday, January 8, Missed',
    'Sunday, January 10, Done',
    'Monday, January 11, Not yet',
    'Tuesday, January 12',
  ].forEach(label => expect(screen.getByLabelText(label)).toBeOnTheScreen());
});

test("the calendar pages back to the habit's first month", async () => {
  await openHabit();

  await pressButton('Previous month');

  expect(
    screen.getByLabelText('Wednesday, December 30, 2026, Not due'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

test('the weekday chart names the most reliable day', async () => {
  await openHabit(TWO_SUNDAYS_AND_A_FRIDAY);

  expect(readHeading('weekday')).toBe(
    'By weekday Sunday is your most reliable',
  );
});

test('the weekday chart shows the counts of a selected day', async () => {
  await openHabit(TWO_SUNDAYS_AND_A_FRIDAY);

  adjustChart('weekday-chart', 'increment');

  expect(readHeading('weekday')).toBe('By weekday · Mondays 0% 0 of 1 done');
});

test('an edit shows on return from the editor', async () => {
  await openHabit();

  await pressButton('Edit habit');
  typeText('Title', 'Yoga');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Yoga' })).toBeOnTheScreen();
});

test('the history stays after Repeat is set to Never', async () => {
  await openHabit();

  await pressButton('Edit habit');
  await chooseRepeat('Never');
  await pressButton('Save');

  expect(screen.getByText('This is no longer a habit')).toBeOnTheScreen();
  expect(screen.getByLabelText('Check-ins, 6')).toBeOnTheScreen();
});

test('deleting the habit returns to Stats', async () => {
  await openHabit();

  await pressButton('Edit habit');
  await pressButton('Delete');
  await pressButton('Delete');

  expect(screen.getByRole('button', { name: 'Start focus' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Stats' })).toBeOnTheScreen();
});
