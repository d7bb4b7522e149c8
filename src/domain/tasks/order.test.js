import {
  createHabit,
  createTask,
  TODAY,
} from '../../../__tests__/support/records';
import { compareByDueDate, compareWithinDay } from './order';

test('orders a day by time, then priority, then creation', () => {
  const expected = [
    createTask({ dueTime: '08:00' }),
    createTask({ dueTime: '09:00', priority: 3 }),
    createTask({ priority: 2, createdAt: '2027-01-05T08:00:00-05:00' }),
    createTask({ createdAt: '2027-01-02T09:00:00+14:00' }),
    createTask({ createdAt: '2027-01-01T20:00:00-05:00' }),
  ];

  expect([...expected].reverse().sort(compareWithinDay)).toEqual(expected);
});

test('orders by date first, with undated tasks and habits last', () => {
  const expected = [
    createTask({ dueDate: TODAY }),
    createTask({ dueDate: '2027-01-12', dueTime: '08:00' }),
    createTask({ priority: 1 }),
    createHabit({ dueDate: '2027-01-01' }),
  ];

  expect([...expected].reverse().sort(compareByDueDate)).toEqual(expected);
});
