import { createReminderId, getReminderTaskId } from './notificationIds';

test('recovers a task id that contains the separator', () => {
  expect(getReminderTaskId(createReminderId('a:b', '2027-01-11'))).toBe('a:b');
});

test("finds no task in the id of the timer's alert", () => {
  expect(getReminderTaskId('focus')).toBeNull();
});
