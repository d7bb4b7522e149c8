import { createHabit, TODAY } from '../../../__tests__/support/records';
import { pauseHabit, resumeHabit } from './scheduleChanges';
import { formatStatuses, getJanuaryDate } from './testSupport/statuses';

function pauseAndResume(habit, pauseDay, resumeDay) {
  return resumeHabit(
    pauseHabit(habit, getJanuaryDate(pauseDay)),
    getJanuaryDate(resumeDay),
  );
}

test('Pause stops today and keeps the end date', () => {
  const habit = pauseHabit(createHabit({ endDate: '2027-01-14' }), TODAY);

  expect(formatStatuses(habit)).toBe('MMMMMMM -------');
  expect(habit.endDate).toBe('2027-01-14');
});

test('Resume leaves the paused days and its own day unmissed', () => {
  expect(formatStatuses(pauseAndResume(createHabit(), 6, 8))).toBe(
    'MM---MM PPPPPPP',
  );
});

test('Resume on the day of the pause makes today pending again', () => {
  expect(formatStatuses(pauseAndResume(createHabit(), 11, 11))).toBe(
    'MMMMMMM PPPPPPP',
  );
});

test('a second pause keeps the days of the first', () => {
  const habit = pauseAndResume(pauseAndResume(createHabit(), 5, 6), 9, 11);

  expect(formatStatuses(habit)).toBe('M--MM-- PPPPPPP');
});

test('a pause from the first day leaves no missed day', () => {
  const habit = createHabit({ dueDate: '2027-01-05' });

  expect(formatStatuses(pauseAndResume(habit, 5, 11))).toBe('------- PPPPPPP');
});

test('Resume keeps an end date that is still ahead', () => {
  const habit = createHabit({ endDate: '2027-01-13' });

  expect(formatStatuses(pauseAndResume(habit, 8, 11))).toBe('MMMM--- PPP----');
});

test('Resume drops an end date that has passed', () => {
  const habit = resumeHabit(createHabit({ endDate: '2027-01-06' }), TODAY);

  expect(formatStatuses(habit)).toBe('MMM---- PPPPPPP');
});

test('Resume keeps a start that is still ahead', () => {
  const habit = createHabit({ dueDate: '2027-01-14' });

  expect(formatStatuses(pauseAndResume(habit, 8, 11))).toBe('------- ---PPPP');
});

test('Resume applies today after a pause with the clock a year ahead', () => {
  const habit = resumeHabit(pauseHabit(createHabit(), '2028-01-11'), TODAY);

  expect(formatStatuses(habit)).toBe('MMMMMMM PPPPPPP');
});
