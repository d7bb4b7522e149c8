import {
  createCheck,
  createHabit,
  NOW,
  TODAY,
} from '../../../__tests__/support/records';
import { toggleCheck } from './toggleCheck';

const habit = createHabit();
const otherChecks = [
  createCheck(habit, '2027-01-10'),
  createCheck(createHabit(), TODAY),
];

test('adds a check for today only', () => {
  expect(toggleCheck(otherChecks, habit.id, { id: 'new', now: NOW })).toEqual([
    ...otherChecks,
    {
      id: 'new',
      taskId: habit.id,
      date: TODAY,
      checkedAt: '2027-01-11T10:15:00-05:00',
    },
  ]);
});

test("removes today's check and keeps other days and habits", () => {
  const checks = [createCheck(habit, TODAY), ...otherChecks];

  expect(toggleCheck(checks, habit.id, { id: 'new', now: NOW })).toEqual(
    otherChecks,
  );
});
