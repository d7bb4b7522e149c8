import fc from 'fast-check';
import { PLAN_IDS } from '../../../src/adapters/billingPlans';
import { parseLine } from '../../../src/domain/quickEntry/testSupport/parseLine';
import { addDays } from '../../../src/utils/dates';
import { advanceSeconds, launchStore } from '../../support/launchStore';

// A step is a [name, argument] pair. `app` is {store, undos}, changed in place.

const LINES = [
  'buy milk',
  'call today 11pm !high',
  'rent friday 9am #bills',
  'oven in 20 minutes #home',
  'stretch every day 8am',
  'read every day 9pm #home',
  'walk every weekday 1pm',
  'swim every mon and sat 6pm',
  'pills every day 8pm until friday',
  'bins every 2 weeks 7pm',
  'mortgage on the last day of every month 9am',
];
const EDITS = [
  { title: 'Renamed' },
  { dueTime: '12:00', reminderOn: true },
  { reminderOn: false },
  { dueDate: null },
  { dueDate: '2027-01-25' },
  { repeatRule: 'none' },
  { repeatRule: 'daily' },
  { repeatRule: 'weekly', repeatDays: [3] },
  { dueDate: '2027-01-04' },
  { endDate: '2027-01-12' },
  { endDate: null },
  { recurrence: { unit: 'day', interval: 3 } },
  { recurrence: null },
];
const TASK_ACTIONS = [
  'postponeTask',
  'deleteTask',
  'skipOccurrence',
  'moveOverdueToToday',
  'pauseHabit',
  'resumeHabit',
];
const TIMER_ACTIONS = [
  'pauseFocus',
  'resumeFocus',
  'stopFocus',
  'startBreak',
  'endBreak',
];

const anyIndex = fc.nat(20);

function pickId(records, index) {
  return records[index % records.length]?.id;
}

function runTaskAction(app, actionName, index, ...rest) {
  const { actions, getState } = app.store;
  const { undo } = actions[actionName](
    pickId(getState().tasks, index),
    ...rest,
  );
  app.undos = app.undos.concat(undo ?? []);
}

function addLine({ store }, rawInput) {
  const { categories } = store.getState();
  const entry = parseLine(rawInput, { categories, now: new Date() });
  store.actions.addTask({ ...entry, rawInput });
}

async function importEarlierExport({ store }, index) {
  const { backupFiles } = store.services;
  const files = backupFiles.getSharedFiles();
  backupFiles.setNextPickedFile(files[index % files.length] ?? null);
  const { backup } = await store.actions.pickBackup();
  if (backup) {
    store.actions.importBackup(backup);
  }
}

function shiftClock(seconds) {
  jest.setSystemTime(Date.now() + seconds * 1000);
}

/** [weight, arbitrary of the argument, function that runs the step] by name. */
const STEPS = {
  add: [8, fc.constantFrom(...LINES), addLine],
  toggle: [
    6,
    anyIndex,
    (app, index) => runTaskAction(app, 'toggleTask', index),
  ],
  changeTask: [
    10,
    fc.tuple(fc.constantFrom(...TASK_ACTIONS), anyIndex),
    (app, [actionName, index]) => runTaskAction(app, actionName, index),
  ],
  setHabitDay: [
    4,
    fc.tuple(anyIndex, fc.nat(2), fc.constantFrom('done', 'skipped', 'none')),
    (app, [index, ageInDays, status]) => {
      const date = addDays(app.store.getState().today, -ageInDays);
      runTaskAction(app, 'setHabitDay', index, date, status);
    },
  ],
  edit: [
    6,
    fc.tuple(anyIndex, fc.constantFrom(...EDITS)),
    (app, [index, changes]) => runTaskAction(app, 'updateTask', index, changes),
  ],
  undo: [3, fc.constant(null), app => app.undos.pop()?.()],
  deleteCategory: [
    1,
    anyIndex,
    ({ store }, index) =>
      store.actions.deleteCategory(pickId(store.getState().categories, index)),
  ],
  startFocus: [
    4,
    fc.tuple(fc.constantFrom(1, 25, 180), anyIndex),
    ({ store }, [plannedMinutes, index]) =>
      store.actions.startFocus({
        plannedMinutes,
        taskId: pickId(store.getState().tasks, index),
      }),
  ],
  controlTimer: [
    5,
    fc.constantFrom(...TIMER_ACTIONS),
    ({ store }, actionName) => store.actions[actionName](),
  ],
  setReminders: [
    1,
    fc.constantFrom(true, true, false),
    ({ store }, remindersOn) => store.actions.updateSettings({ remindersOn }),
  ],
  purchase: [
    2,
    fc.constantFrom(...PLAN_IDS),
    ({ store }, planId) => store.actions.purchasePlan(planId),
  ],
  erase: [1, fc.constant(null), ({ store }) => store.actions.eraseAllData()],
  exportBackup: [
    2,
    fc.constant(null),
    ({ store }) => store.actions.exportBackup(),
  ],
  importBackup: [2, anyIndex, importEarlierExport],
  failWrite: [
    2,
    fc.nat(3),
    ({ store }, afterCount) =>
      store.services.storage.failWrites({ afterCount, count: 1 }),
  ],
  wait: [
    5,
    fc.constantFrom(30, 60, 300, 7200, 86400),
    async ({ store }, seconds) => {
      await advanceSeconds(seconds);
      await store.sync.refresh();
    },
  ],
  jumpClock: [
    3,
    fc.constantFrom(-172800, -3600, 90, 86400, 604800),
    ({ store }, seconds) => {
      shiftClock(seconds);
      return store.sync.refresh();
    },
  ],
  restart: [
    3,
    fc.constantFrom(0, 120, 86400),
    async (app, seconds) => {
      app.store.sync.stop();
      shiftClock(seconds);
      app.store = await launchStore(app.store.services);
      app.undos = [];
    },
  ],
};

export const anyStep = fc.oneof(
  ...Object.entries(STEPS).map(([name, [weight, argument]]) => ({
    weight,
    arbitrary: fc.tuple(fc.constant(name), argument),
  })),
);

export async function runStep(app, [name, argument]) {
  const [, , run] = STEPS[name];
  await run(app, argument);
  await advanceSeconds(0);
}
