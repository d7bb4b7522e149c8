import { createReminderId, parseReminderId } from './notificationIds';

test('recovers a reminder whose task id contains the separator', () => {
  const reminder = { taskId: 'a:b', date: '2027-01-11', time: '09:30' };

  expect(parseReminderId(createReminderId(reminder))).toEqual(reminder);
});

test('finds the task in an id that format version 1 scheduled', () => {
  expect(parseReminderId('task:2027-01-11:a').taskId).toBe('a');
});

test("finds no reminder in the id of the timer's alert", () => {
  expect(parseReminderId('focus')).toBeNull();
});
