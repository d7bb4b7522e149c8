import {
  createCheck,
  createData,
  createDoneTask,
  createHabit,
  createTask,
  TODAY,
} from '../../../__tests__/support/records';
import { listDayRecords } from './listDayRecords';
import { createTimestampAt, pluckField } from './testSupport/fixtures';

const YESTERDAY = '2027-01-10';

function listYesterday(collections) {
  return listDayRecords(createData(collections), YESTERDAY, TODAY);
}

test('lists the completions of one day in time order', () => {
  const habit = createHabit();
  const task = createDoneTask({ completedAt: createTimestampAt(YESTERDAY) });

  const { done } = listYesterday({
    tasks: [task, createDoneTask(), habit],
    habitChecks: [createCheck(habit, YESTERDAY)],
  });

  expect(done).toMatchObject([
    { type: 'habit', task: habit },
    { type: 'task', task },
  ]);
});

test('lists a check entered on a later day last, without a time', () => {
  const [lateHabit, habit] = [createHabit(), createHabit()];
  const checkedAt = createTimestampAt(TODAY, '06:00');

  const { done } = listYesterday({
    tasks: [lateHabit, habit],
    habitChecks: [
      createCheck(lateHabit, YESTERDAY, { checkedAt }),
      createCheck(habit, YESTERDAY),
    ],
  });

  expect(done[1]).toMatchObject({ task: lateHabit, timestamp: null });
});

test('lists an open task and a missed habit as not done, but no skipped habit', () => {
  const task = createTask({ dueDate: YESTERDAY });
  const missedHabit = createHabit();
  const skippedHabit = createHabit({ skippedDates: [YESTERDAY] });

  const { notDone } = listYesterday({
    tasks: [missedHabit, skippedHabit, task],
  });

  expect(pluckField(notDone, 'task')).toEqual([task, missedHabit]);
});

test('lists a planned task that was finished early or late apart', () => {
  const [lateTask, earlyTask] = [TODAY, '2027-01-08'].map(date =>
    createDoneTask({
      dueDate: YESTERDAY,
      completedAt: createTimestampAt(date),
    }),
  );

  expect(listYesterday({ tasks: [lateTask, earlyTask] })).toMatchObject({
    notDone: [],
    doneOnOtherDay: [{ task: earlyTask }, { task: lateTask }],
  });
});
