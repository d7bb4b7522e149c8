import {
  createDoneTask,
  createEntry,
  createTask as createRecord,
  NOW,
} from '../../../__tests__/support/records';
import {
  createTask,
  findTaskError,
  getPostponedDate,
  getToggledFields,
  inferDueDate,
} from './task';

const TIMESTAMP = '2027-01-11T10:15:00-05:00';

test.each([
  ['an empty title', { title: '' }, 'titleEmpty'],
  ['a title of 201 characters', { title: 'a'.repeat(201) }, 'titleTooLong'],
  ['a weekly rule without days', { repeatRule: 'weekly' }, 'repeatDaysEmpty'],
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

test('turns the reminder on for a task with a time', () => {
  expect(
    createTask(createEntry({ dueTime: '09:00' }), { id: 'new', now: NOW })
      .reminderOn,
  ).toBe(true);
});

test('completing records the time of completion', () => {
  expect(getToggledFields(createRecord(), NOW)).toEqual({
    status: 'done',
    completedAt: TIMESTAMP,
  });
});

test('reopening clears the time of completion', () => {
  expect(getToggledFields(createDoneTask(), NOW)).toEqual({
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
  ['10:16', '2027-01-11'],
  ['10:15', '2027-01-12'],
  ['00:00', '2027-01-12'],
])('at 10:15, the time %s with no date is due on %s', (dueTime, expected) => {
  expect(inferDueDate(dueTime, NOW)).toBe(expected);
});
