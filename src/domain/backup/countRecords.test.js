import {
  createCategory,
  createCheck,
  createDoneTask,
  createHabit,
  createSession,
  createTask,
} from '../../../__tests__/support/records';
import { countRecords } from './countRecords';

test('counts habits apart from tasks, and no live session', () => {
  const habit = createHabit();

  const counts = countRecords({
    tasks: [createTask(), createDoneTask(), habit],
    habitChecks: [createCheck(habit, '2027-01-10')],
    categories: [createCategory()],
    focusSessions: [createSession(), createSession({ state: 'paused' })],
  });

  expect(counts).toEqual({
    tasks: 2,
    habits: 1,
    habitChecks: 1,
    categories: 1,
    focusSessions: 1,
  });
});
