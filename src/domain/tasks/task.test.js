import {
  createDoneTask,
  createEntry,
  createTask as createRecord,
  NOW,
} from '../../../__tests__/support/records';
import {
  completeTask,
  createTask,
  findTaskError,
  getPostponedDate,
  inferDueDate,
  moveTask,
  reopenTask,
} from './task';

const TIMESTAMP = '2027-01-11T10:15:00-05:00';

test.each([
  ['an empty title', { title: '' }, 'titleEmpty'],
  ['a title of 201 characters', { title: 'a'.repeat(201) }, 'titleTooLong'],
  ['a weekly rule without days', { repeatRule: 'weekly' }, 'repeatDaysEmpty'],
  [
    'a recurrence of every single week',
    { recurrence: { unit: 'week', interval: 1 } },
    'intervalInvalid',
  ],
  [
    'a fractional interval',
    { recurrence: { unit: 'month', interval: 1.5 } },
    'intervalInvalid',
  ],
  [
    'an end before the start',
    { dueDate: '2027-01-11', endDate: '2027-01-10' },
    'endBeforeStart',
  ],
  [
    'an end before the creation of an undated habit',
    { endDate: '2026-12-31' },
    'endBeforeStart',
  ],
])('refuses %s', (_, fields, expected) => {
  expect(findTaskError(createRecord(fields))).toBe(expected);
});

test('accepts a title of 200 emoji', () => {
  expect(findTaskError(createRecord({ title: '🌱'.repeat(200) }))).toBeNull();
});

test('creates an open task with only the fields of the data model', () => {
  const fields = {
    title: 'rent',
    rawInput: 'rent fri !high',
    dueDate: '2027-01-15',
    priority: 3,
    categoryId: 'bills',
  };

  expect(createTask(createEntry(fields), { id: 'new', now: NOW })).toEqual(
    createRecord({
      ...fields,
      id: 'new',
      createdAt: TIMESTAMP,
      updatedAt: TIMESTAMP,
    }),
  );
});

test('accepts a typed line with an end date and no start', () => {
  expect(
    findTaskError(createEntry({ repeatRule: 'daily', endDate: '2027-01-15' })),
  ).toBeNull();
});

test('creates a habit with its end date', () => {
  const entry = createEntry({ repeatRule: 'daily', endDate: '2027-01-15' });

  expect(createTask(entry, { id: 'new', now: NOW }).endDate).toBe('2027-01-15');
});

test('creates a series with the day of the month that the line names', () => {
  const recurrence = { unit: 'month', interval: 1, dayOfMonth: 31 };
  const entry = createEntry({ dueDate: '2027-02-28', recurrence });

  expect(createTask(entry, { id: 'new', now: NOW }).recurrence).toEqual({
    ...recurrence,
    anchorDate: '2027-02-28',
  });
});

test('turns the reminder on for a task with a time', () => {
  expect(
    createTask(createEntry({ dueTime: '09:00' }), { id: 'new', now: NOW })
      .reminderOn,
  ).toBe(true);
});

test('completing records the time of completion', () => {
  expect(completeTask(createRecord(), NOW)).toMatchObject({
    status: 'done',
    completedAt: TIMESTAMP,
  });
});

test('reopening clears the time of completion', () => {
  expect(reopenTask(createDoneTask())).toMatchObject({
    status: 'open',
    completedAt: null,
  });
});

test.each([
  ["today's task to tomorrow", '2027-01-11', '2027-01-12'],
  ['a future task by one day', '2027-01-31', '2027-02-01'],
  ["yesterday's task to today", '2027-01-10', '2027-01-11'],
  ['an older overdue task to today', '2026-12-01', '2027-01-11'],
  ['an undated task to tomorrow', null, '2027-01-12'],
])('postpones %s', (_, dueDate, expected) => {
  expect(getPostponedDate(createRecord({ dueDate }), NOW)).toBe(expected);
});

test.each([
  ['2027-01-10', '09:00', '2027-01-12'],
  ['2027-01-10', '15:00', '2027-01-11'],
  ['2026-12-01', '09:00', '2027-01-12'],
  ['2027-01-11', '09:00', '2027-01-12'],
])('at 10:15, postpones %s %s to %s', (dueDate, dueTime, expected) => {
  expect(getPostponedDate(createRecord({ dueDate, dueTime }), NOW)).toBe(
    expected,
  );
});

test.each([
  ['10:16', '2027-01-11'],
  ['10:15', '2027-01-12'],
  ['00:00', '2027-01-12'],
])('at 10:15, the time %s with no date is due on %s', (dueTime, expected) => {
  expect(inferDueDate(dueTime, NOW)).toBe(expected);
});

test('moving a series that stores only its rule keeps the original date', () => {
  const recurrence = { unit: 'month', interval: 1 };
  const task = createRecord({ dueDate: '2027-01-11', recurrence });

  expect(moveTask(task, '2027-01-12').recurrence.anchorDate).toBe('2027-01-11');
});
