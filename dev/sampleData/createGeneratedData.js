import { createRecordFactory } from './createRecordFactory';
import { CATEGORY_NAMES, HABITS, HISTORY_TITLES } from './sampleContent';

const TITLES = Object.values(HISTORY_TITLES).flat();
const CHECKED_DAY_SHARE = 0.85;
const OPEN_TASK_SHARE = 0.02;

/** Options of createGeneratedData for two years of heavy use. */
export const BASELINE_SIZE = {
  taskCount: 4000,
  checkCount: 5000,
  sessionCount: 2000,
  dayCount: 730,
};

/** Ten times the records of BASELINE_SIZE over the same two years. */
export const TENFOLD_SIZE = {
  taskCount: 40000,
  checkCount: 50000,
  sessionCount: 20000,
  dayCount: 730,
};

/** Spreads `count` records evenly from `dayCount` days ago to yesterday. */
function getSpreadDate(factory, index, count, dayCount) {
  return factory.getRelativeDate(
    Math.floor((index * dayCount) / count) - dayCount,
  );
}

function createOneOffTasks(factory, categoryIds, taskCount, dayCount) {
  const { random } = factory;
  const doneCount = Math.floor(taskCount * (1 - OPEN_TASK_SHARE));
  return Array.from({ length: taskCount }, (_, index) => {
    const title = `${random.drawItem(TITLES)} ${index + 1}`;
    const dueTime = random.drawItem([null, null, '09:00', '15:30']);
    const fields = {
      title,
      rawInput: `${title} tomorrow`,
      notes: random.drawBoolean(0.2) ? 'Check the details first.' : null,
      priority: random.drawInteger(0, 3),
      categoryId: random.drawItem(categoryIds),
      dueTime,
      reminderOn: dueTime !== null,
    };
    if (index >= doneCount) {
      return factory.createTask({
        ...fields,
        createdDate: factory.getRelativeDate(-1),
        dueDate: factory.getRelativeDate(random.drawInteger(-1, 20)),
      });
    }
    const date = getSpreadDate(factory, index, doneCount, dayCount);
    return factory.createDoneTask(date, factory.drawActiveMinute(), {
      ...fields,
      dueDate: date,
    });
  });
}

/** Selection sampling: exactly `checkCount` distinct (habit, date) pairs. */
function createChecks(factory, habits, checkCount, dayCount) {
  const checks = [];
  const pairCount = habits.length * dayCount;
  for (let index = 0; index < pairCount; index += 1) {
    const probability = (checkCount - checks.length) / (pairCount - index);
    if (factory.random.drawBoolean(probability)) {
      const date = getSpreadDate(factory, index, pairCount, dayCount);
      const habit = habits[index % habits.length];
      checks.push(factory.createCheck(date, factory.drawActiveMinute(), habit));
    }
  }
  return checks;
}

/**
 * Exact record counts over the `dayCount` days before today. `taskCount`
 * includes the daily habits that hold the checks, and must cover them.
 * @returns {{tasks, habitChecks, categories, focusSessions}}
 */
export function createGeneratedData({
  now,
  taskCount,
  checkCount,
  sessionCount,
  dayCount,
  seed = 1,
  categoryNames = CATEGORY_NAMES,
  habitCount = Math.ceil(checkCount / (dayCount * CHECKED_DAY_SHARE)),
}) {
  const factory = createRecordFactory(now, seed);
  const { random } = factory;
  const categories = categoryNames.map(factory.createCategory);
  const categoryIds = [null, ...categories.map(category => category.id)];
  const habits = Array.from({ length: habitCount }, (_, index) =>
    factory.createTask({
      title: `${HABITS[index % HABITS.length].fields.title} ${index + 1}`,
      repeatRule: 'daily',
      categoryId: random.drawItem(categoryIds),
      createdDate: factory.getRelativeDate(-dayCount),
    }),
  );
  const tasks = habits.concat(
    createOneOffTasks(factory, categoryIds, taskCount - habitCount, dayCount),
  );
  const focusSessions = Array.from({ length: sessionCount }, (_, index) => {
    const date = getSpreadDate(factory, index, sessionCount, dayCount);
    const task = tasks[Math.floor((index * taskCount) / sessionCount)];
    return factory.createSession(date, factory.drawActiveMinute(), {
      taskId: random.drawBoolean(0.7) ? task?.id : null,
      plannedMinutes: random.drawItem([15, 25, 25, 45]),
    });
  });
  const habitChecks = createChecks(factory, habits, checkCount, dayCount);
  return { tasks, habitChecks, categories, focusSessions };
}
