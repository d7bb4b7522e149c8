import { startSeries } from '../../src/domain/tasks/task';
import { addDays, getWeekday, WORK_DAYS } from '../../src/utils/dates';
import { createHabit } from './createHabit';
import { createRecordFactory } from './createRecordFactory';
import { HISTORY_DAY_COUNT, interpolateByAge } from './history';
import {
  CATEGORY_NAMES,
  HABITS,
  HISTORY_TITLES,
  INACTIVE_HABITS,
  OPEN_TASKS,
} from './sampleContent';

// Chosen so that 7 and 30 days improve on every weekday; a test checks it.
const SEED = 166;

// Indexed by weekday, Sunday first.
const MEAN_TASK_COUNTS = [1.2, 3, 3.8, 3.1, 2.8, 2.2, 1.4];
const MEAN_SESSION_COUNTS = [0.7, 2.6, 3.2, 2.6, 2.4, 1.8, 0.6];

// Repeated entries weight the draw.
const WORKDAY_CATEGORIES = ['Work', 'Work', 'Work', 'Work', 'Work', 'Home'];
const WEEKEND_CATEGORIES = ['Home', 'Home', 'Home', 'Health', 'Bills', 'Inbox'];
const SESSION_MINUTES = [15, 25, 25, 25, 25, 25, 45, 45];
const SESSION_START_HOURS = [8, 10, 14, 16, 12, 19];
// How many days late the first tasks of a day were done, in a cycle that counts
// back from today. Fixed, so that this week's rate rises whatever the weekday.
const DAYS_LATE_CYCLE = [[], [], [], [1], [], [1, 1], [], [1], [2], []];

/**
 * The share of the mean counts that a day reaches. Every third week is slow,
 * last week included, so that this week compares well despite an unfinished today.
 */
function getActivityFactor(ageInDays) {
  const isSlowWeek = Math.floor(ageInDays / 7) % 3 === 1;
  return interpolateByAge(0.6, 1, ageInDays) * (isSlowWeek ? 0.7 : 1);
}

function drawDailyCount({ random, getRelativeDate }, meanCounts, ageInDays) {
  const mean = meanCounts[getWeekday(getRelativeDate(-ageInDays))];
  const variation = 0.75 + 0.5 * random.drawFraction();
  return Math.round(mean * getActivityFactor(ageInDays) * variation);
}

/** The done tasks that were due `ageInDays` ago. */
function createDayTasks(factory, categoryIds, ageInDays) {
  const { random } = factory;
  const dueDate = factory.getRelativeDate(-ageInDays);
  const isWorkday = WORK_DAYS.includes(getWeekday(dueDate));
  const length = drawDailyCount(factory, MEAN_TASK_COUNTS, ageInDays);
  const daysLate = DAYS_LATE_CYCLE[ageInDays % DAYS_LATE_CYCLE.length];
  return Array.from({ length }, (_, index) => {
    const name = random.drawItem(
      isWorkday && random.drawBoolean(0.9)
        ? WORKDAY_CATEGORIES
        : WEEKEND_CATEGORIES,
    );
    const completedDate = addDays(dueDate, daysLate[index] ?? 0);
    return factory.createDoneTask(completedDate, factory.drawActiveMinute(), {
      title: random.drawItem(HISTORY_TITLES[name]),
      categoryId: categoryIds.get(name) ?? null,
      createdDate: dueDate,
      dueDate,
      priority: random.drawItem([0, 0, 0, 1, 2, 3]),
    });
  });
}

function createDaySessions(factory, dayTasks, ageInDays) {
  const { random } = factory;
  const date = factory.getRelativeDate(-ageInDays);
  const count = drawDailyCount(factory, MEAN_SESSION_COUNTS, ageInDays);
  return SESSION_START_HOURS.slice(0, count)
    .filter(hour => ageInDays > 0 || (hour + 1.25) * 60 < factory.currentMinute)
    .sort((first, second) => first - second)
    .map(hour =>
      factory.createSession(date, hour * 60 + random.drawInteger(0, 14), {
        taskId: random.drawBoolean(0.85) ? random.drawItem(dayTasks)?.id : null,
        plannedMinutes: random.drawItem(SESSION_MINUTES),
      }),
    );
}

function createOpenTask(factory, categoryIds, template) {
  const { categoryName, dueOffset, ...fields } = template;
  const task = factory.createTask({
    ...fields,
    categoryId: categoryIds.get(categoryName) ?? null,
    createdDate: factory.getRelativeDate(-2),
    dueDate:
      dueOffset === undefined ? null : factory.getRelativeDate(dueOffset),
  });
  return task.recurrence
    ? startSeries(task, task.recurrence, factory.today)
    : task;
}

/** @returns {{tasks, habitChecks, categories, focusSessions}} one year up to `now` */
export function createSampleData(now) {
  const factory = createRecordFactory(now, SEED);
  const categories = CATEGORY_NAMES.map(factory.createCategory);
  const categoryIds = new Map(categories.map(({ name, id }) => [name, id]));
  const tasks = [];
  const habitChecks = [];
  const focusSessions = [];

  [...HABITS, ...INACTIVE_HABITS].forEach(template => {
    const categoryId = categoryIds.get(template.categoryName) ?? null;
    const { habit, checks } = createHabit(factory, template, categoryId);
    tasks.push(habit);
    habitChecks.push(...checks);
  });

  for (let age = HISTORY_DAY_COUNT; age > 0; age -= 1) {
    const dayTasks = createDayTasks(factory, categoryIds, age);
    tasks.push(...dayTasks);
    focusSessions.push(...createDaySessions(factory, dayTasks, age));
  }

  const openTasks = OPEN_TASKS.map(template =>
    createOpenTask(factory, categoryIds, template),
  );
  tasks.push(...openTasks);
  focusSessions.push(...createDaySessions(factory, openTasks.slice(0, 2), 0));

  return { tasks, habitChecks, categories, focusSessions };
}
