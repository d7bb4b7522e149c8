import { MAX_TITLE_LENGTH } from '../../src/constants/limits';
import { addDays } from '../../src/utils/dates';
import {
  BASELINE_SIZE,
  createGeneratedData,
  TENFOLD_SIZE,
} from './createGeneratedData';
import { createRecordFactory } from './createRecordFactory';
import { createSampleData } from './createSampleData';
import { CATEGORY_NAMES } from './sampleContent';

// Differs from the seed of createSampleData, so that added ids do not collide.
const SEED = 29;

const CROWDED_CATEGORY_NAMES = [
  ...CATEGORY_NAMES,
  ...['Family', 'Garden', 'Travel', 'Music', 'Study', 'Car', 'Errands', 'Pets'],
  'Neighbourhood association work',
  '🎨 Studio',
  'مشاريع',
];

const UNUSUAL_TITLES = [
  'Go through every drawer and shelf and decide what stays. '
    .repeat(4)
    .slice(0, MAX_TITLE_LENGTH),
  'W'.repeat(MAX_TITLE_LENGTH),
  '🧘‍♀️ Breathe 🌿 with 👨‍👩‍👧‍👦',
  'قراءة عشر صفحات كل يوم',
  'לשתות מים',
  '<b>{{count}}</b> $t(key)',
];

function createEmptyData() {
  return { tasks: [], habitChecks: [], categories: [], focusSessions: [] };
}

function createOneCompletionData(now) {
  const { createDoneTask, today } = createRecordFactory(now, SEED);
  const fields = { title: 'Call dentist', dueDate: today };
  return {
    ...createEmptyData(),
    tasks: [createDoneTask(today, 9 * 60, fields)],
  };
}

function createFocusOnlyData(now) {
  const { focusSessions } = createGeneratedData({
    now,
    taskCount: 0,
    checkCount: 0,
    sessionCount: 24,
    dayCount: 13,
  });
  return { ...createEmptyData(), focusSessions };
}

function createIdleWeekData(now) {
  const earlierNow = new Date(now);
  earlierNow.setDate(now.getDate() - 8);
  return createSampleData(earlierNow);
}

function createOutlierData(now) {
  const data = createSampleData(now);
  const factory = createRecordFactory(now, SEED);
  const date = addDays(factory.today, -3);
  const tasks = Array.from({ length: 240 }, (_, index) =>
    factory.createDoneTask(date, 14 * 60 + (index % 60), {
      title: `Sort photo album ${index + 1}`,
      dueDate: date,
    }),
  );
  const sessions = [5, 8, 11, 14, 17, 20].map(hour =>
    factory.createSession(date, hour * 60, { plannedMinutes: 180 }),
  );
  return {
    ...data,
    tasks: [...data.tasks, ...tasks],
    focusSessions: [...data.focusSessions, ...sessions],
  };
}

function createCrowdedData(now) {
  const data = createGeneratedData({
    now,
    taskCount: 1500,
    checkCount: 1900,
    sessionCount: 400,
    dayCount: 120,
    habitCount: 20,
    categoryNames: CROWDED_CATEGORY_NAMES,
  });
  const tasks = data.tasks.map((task, index) =>
    index % 3 === 0
      ? { ...task, title: UNUSUAL_TITLES[(index / 3) % UNUSUAL_TITLES.length] }
      : task,
  );
  return { ...data, tasks };
}

/** Scenario name → `now => ({ tasks, habitChecks, categories, focusSessions })`. */
export const SCENARIOS = {
  empty: createEmptyData,
  sample: createSampleData,
  oneCompletion: createOneCompletionData,
  focusOnly: createFocusOnlyData,
  idleWeek: createIdleWeekData,
  outlier: createOutlierData,
  crowded: createCrowdedData,
  tenYears: now =>
    createGeneratedData({
      now,
      taskCount: 9000,
      checkCount: 9000,
      sessionCount: 6000,
      dayCount: 3653,
    }),
  baseline: now => createGeneratedData({ now, ...BASELINE_SIZE }),
  tenfold: now => createGeneratedData({ now, ...TENFOLD_SIZE }),
};
