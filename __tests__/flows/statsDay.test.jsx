import { screen } from '@testing-library/react-native';
import { pressButton, pressElement } from '../support/interactions';
import {
  createCategory,
  createCheck,
  createDoneTask,
  createHabit,
  createSession,
  createTask,
} from '../support/records';
import {
  LEFT_EDGE,
  readHeading,
  renderStats,
  tapChart,
} from '../support/statistics';

const TUESDAY = '2027-01-05';

const work = createCategory();
const report = createDoneTask({
  title: 'Send report',
  categoryId: work.id,
  completedAt: `${TUESDAY}T14:30:00-05:00`,
});
const session = createSession({
  taskId: report.id,
  startedAt: `${TUESDAY}T13:35:00-05:00`,
  endedAt: `${TUESDAY}T14:00:00-05:00`,
});

async function openTuesday({ tasks = [], ...data }) {
  await renderStats({ categories: [work], tasks: [report, ...tasks], ...data });
  await tapChart('completed-chart', LEFT_EDGE);
  await pressButton('Details for Tuesday, January 5');
}

test('a day lists what was done, with its category and time', async () => {
  const habit = createHabit({ title: 'Stretch' });
  await openTuesday({
    tasks: [habit],
    habitChecks: [createCheck(habit, TUESDAY)],
  });

  const [check, task] = screen.getAllByTestId('day-record-done');

  expect(check).toHaveTextContent(/Stretch.*Inbox · Habit.*8:00 AM/);
  expect(task).toHaveTextContent(/Send report.*Work.*2:30 PM/);
});

test('a day lists what was planned and is not done', async () => {
  await openTuesday({
    tasks: [
      createTask({ title: 'Call Sam', dueDate: TUESDAY }),
      createHabit({ title: 'Stretch' }),
    ],
  });

  const [task, habit] = screen.getAllByTestId('day-record-notDone');

  expect(task).toHaveTextContent(/Call Sam/);
  expect(habit).toHaveTextContent(/Stretch/);
});

test('a day says when a task planned for it was done instead', async () => {
  await openTuesday({
    tasks: [createDoneTask({ title: 'Pay', dueDate: TUESDAY })],
  });

  expect(screen.getByTestId('day-record-doneOnOtherDay')).toHaveTextContent(
    /Pay.*Jan 11/,
  );
});

test("deleting one of a day's sessions updates the day and the charts", async () => {
  await openTuesday({ focusSessions: [session] });

  await pressElement(screen.getByTestId('session-row'));
  await pressButton(/^Delete/);

  expect(screen.queryByTestId('session-row')).toBeNull();
  await pressButton('Close');
  expect(readHeading('focus')).toBe('Focus 0m no sessions');
});

test('a day with hundreds of records mounts only the first rows', async () => {
  await renderStats({
    tasks: Array.from({ length: 300 }, () => createDoneTask()),
  });

  await pressButton('Details for Monday, January 11');

  expect(screen.getAllByTestId('day-record-done').length).toBeLessThan(30);
});
