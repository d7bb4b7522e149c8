import { getRepeatWeekdays } from '../../src/domain/habits/schedule';
import { addDays, getWeekday } from '../../src/utils/dates';
import { createRecordFactory } from './createRecordFactory';
import {
  CATEGORY_NAMES,
  HABITS,
  HISTORY_TITLES,
  OPEN_TASKS,
} from './sampleContent';

const SEED = 11;
const HISTORY_DAY_COUNT = 364;

// Indexed by weekday, Sunday first.
const MEAN_TASK_COUNTS = [1.2, 3, 3.8, 3.1, 2.8, 2.2, 1.4];
const MEAN_SESSION_COUNTS = [0.7, 2.6, 3.2, 2.6, 2.4, 1.8, 0.6];

// Repeated entries weight the draw.
const WORKDAY_CATEGORIES = ['Work', 'Work', 'Work', 'Work', 'Work', 'Home'];
const WEEKEND_CATEGORIES = ['Home', 'Home', 'Home', 'Health', 'Bills', 'Inbox'];
const DAYS_LATE = [0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 6];
const SESSION_MINUTES = [15, 25, 25, 25, 25, 45, 45, 60];
const SESSION_START_HOURS = [8, 10, 14, 16, 12, 19];

/** Rises from 0.6 to 1 over the year and dips last week, so that trends improve. */
function getActivityFactor(ageInDays) {
  const isPreviousWeek = ageInDays >= 7 && ageInDays < 14;
  return isPreviousWeek ? 0.65 : 1 - (0.4 * ageInDays) / HISTORY_DAY_COUNT;
}

function drawDailyCount({ random, getRelativeDate }, meanCounts, ageInDays) {
  const mean = meanCounts[getWeekday(getRelativeDate(-ageInDays))];
  const variation = 0.4 + 1.2 * random.drawFraction();
  return Math.round(mean * getActivityFactor(ageInDays) * variation);
}

function createDayTasks(factory, categoryIds, ageInDays) {
  const { random } = factory;
  const date = factory.getRelativeDate(-ageInDays);
  const isWorkday = ![0, 6].includes(getWeekday(date));
  const length = drawDailyCount(factory, MEAN_TASK_COUNTS, ageInDays);
  return Array.from({ length }, () => {
    const name = random.drawItem(
      isWorkday && random.drawBoolean(0.9)
        ? WORKDAY_CATEGORIES
        : WEEKEND_CATEGORIES,
    );
    const dueDate = addDays(date, -random.drawItem(DAYS_LATE));
    return factory.createDoneTask(date, factory.drawActiveMinute(), {
      title: random.drawItem(HISTORY_TITLES[name]),
      categoryId: categoryIds.get(name) ?? null,
      createdDate: dueDate,
      dueDate: random.drawBoolean(0.96) ? dueDate : null,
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
    .sort((a, b) => a - b)
    .map(hour =>
      factory.createSession(date, hour * 60 + random.drawInteger(0, 14), {
        taskId: random.drawBoolean(0.85) ? random.drawItem(dayTasks)?.id : null,
        plannedMinutes: random.drawItem(SESSION_MINUTES),
      }),
    );
}

function createHabitChecks(factory, habit, template) {
  const { random } = factory;
  const weekdays = getRepeatWeekdays(habit);
  const checks = [];
  let occurrenceIndex = 0;
  for (
    let age = template.isCheckedToday ? 0 : 1;
    age <= template.ageInDays;
    age += 1
  ) {
    const date = factory.getRelativeDate(-age);
    if (weekdays.includes(getWeekday(date))) {
      const isChecked =
        occurrenceIndex <= template.streak
          ? occurrenceIndex < template.streak
          : random.drawBoolean(0.9 * getActivityFactor(age));
      if (isChecked) {
        const minute = template.hour * 60 + random.drawInteger(-40, 80);
        checks.push(factory.createCheck(date, minute, habit));
      }
      occurrenceIndex += 1;
    }
  }
  return checks.reverse();
}

/** @returns {{tasks, habitChecks, categories, focusSessions}} one year up to `now` */
export function createSampleData(now) {
  const factory = createRecordFactory(now, SEED);
  const categories = CATEGORY_NAMES.map(factory.createCategory);
  const categoryIds = new Map(categories.map(({ name, id }) => [name, id]));
  const tasks = [];
  const habitChecks = [];
  const focusSessions = [];

  HABITS.forEach(template => {
    const habit = factory.createTask({
      ...template.fields,
      categoryId: categoryIds.get(template.categoryName) ?? null,
      createdDate: factory.getRelativeDate(-template.ageInDays),
    });
    tasks.push(habit);
    habitChecks.push(...createHabitChecks(factory, habit, template));
  });

  for (let age = HISTORY_DAY_COUNT; age > 0; age -= 1) {
    const dayTasks = createDayTasks(factory, categoryIds, age);
    tasks.push(...dayTasks);
    focusSessions.push(...createDaySessions(factory, dayTasks, age));
  }

  const openTasks = OPEN_TASKS.map(({ categoryName, dueOffset, ...fields }) =>
    factory.createTask({
      ...fields,
      categoryId: categoryIds.get(categoryName) ?? null,
      createdDate: factory.getRelativeDate(-2),
      dueDate:
        dueOffset === undefined ? null : factory.getRelativeDate(dueOffset),
    }),
  );
  tasks.push(...openTasks);
  focusSessions.push(...createDaySessions(factory, openTasks.slice(0, 2), 0));

  return { tasks, habitChecks, categories, focusSessions };
}
