import { createSession, TODAY } from '../../../__tests__/support/records';
import { getSessionDate, listDaySessions, sumTaskFocusSeconds } from './totals';

const PAUSED = { state: 'paused', endedAt: null };

test('counts a session on the day that it ended', () => {
  const session = createSession({
    startedAt: '2027-01-10T23:10:00-05:00',
    endedAt: '2027-01-11T00:10:00-05:00',
  });

  expect(getSessionDate(session)).toBe('2027-01-11');
});

test("lists a day's finished sessions in the order of their ends", () => {
  const late = createSession({ endedAt: `${TODAY}T16:00:00-05:00` });
  const early = createSession({ endedAt: `${TODAY}T08:00:00-05:00` });
  const otherDay = createSession({ endedAt: '2027-01-10T08:00:00-05:00' });
  const sessions = [late, otherDay, early, createSession(PAUSED)];

  expect(listDaySessions(sessions, TODAY)).toEqual([early, late]);
});

test("adds the seconds of a task's finished sessions", () => {
  const sessions = [
    createSession({ taskId: 'task' }),
    createSession({ taskId: 'task', state: 'stopped', activeSeconds: 110 }),
    createSession({ taskId: 'task', ...PAUSED }),
    createSession({ taskId: 'other' }),
  ];

  expect(sumTaskFocusSeconds(sessions, 'task')).toBe(1610);
});
