import fc from 'fast-check';
import { getCheckedDates } from '../../src/domain/habits/checkIndex';
import { getHabitStatusOn } from '../../src/domain/habits/days';
import { computeCurrentStreak } from '../../src/domain/habits/streaks';
import { computeHabitHistory } from '../../src/domain/statistics/computeHabitHistory';
import { addDays, countDaysBetween } from '../../src/utils/dates';
import { installFakeTimers, openStoreWith } from '../support/launchStore';
import { createEntry, NOW, TODAY } from '../support/records';
import { createHabitModel } from './support/habitModel';

installFakeTimers();

// A longer search: MODEL_SEED=7 MODEL_RUN_COUNT=5000 npx jest habitTable
const SEED = Number(process.env.MODEL_SEED ?? 1);
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 200);
const MAX_OFFSET = 6;

const anyOffset = fc.integer({ min: -MAX_OFFSET, max: 3 });
const anyRule = fc.constantFrom(
  { repeatRule: 'none' },
  { repeatRule: 'daily' },
  { repeatRule: 'weekdays' },
  { repeatRule: 'weekly', repeatDays: [0, 3] },
);

function advanceDays({ model }, dayCount) {
  for (let index = 0; index < dayCount; index += 1) {
    model.advanceDay();
  }
  jest.setSystemTime(new Date(`${model.getToday()}T10:15:00`));
}

// days.test.js covers which days are refused; a refusal must change nothing.
function setDay({ model, actions, id }, [offset, status]) {
  const date = addDays(model.getToday(), offset);
  if (!actions.setHabitDay(id, date, status).error) {
    model.setMark(date, status);
  }
}

function setAndUndoDay({ model, actions, id }, [offset, status]) {
  actions.setHabitDay(id, addDays(model.getToday(), offset), status).undo?.();
}

function setRule({ model, actions, id }, rule) {
  expect(actions.updateTask(id, rule).error).toBe(model.setRule(rule));
}

function delayStart({ model, actions, id }, offset) {
  const dueDate = addDays(model.getToday(), offset);
  if (model.isHabit() && dueDate > model.getStartDate()) {
    expect(actions.updateTask(id, { dueDate }).error).toBe(
      model.delayStart(dueDate),
    );
  }
}

function setEndDate({ model, actions, id }, offset) {
  const endDate = offset === null ? null : addDays(model.getToday(), offset);
  if (model.isHabit()) {
    expect(actions.updateTask(id, { endDate }).error).toBe(
      model.setEndDate(endDate),
    );
  }
}

function runAction({ model, actions, id }, actionName) {
  expect(actions[actionName](id).error).toBe(model[actionName]());
}

const anyDayChange = fc.tuple(
  anyOffset,
  fc.constantFrom('done', 'done', 'skipped', 'none'),
);
const anyStep = fc.oneof(
  ...[
    [5, advanceDays, fc.constantFrom(1, 1, 2, 5)],
    [4, setDay, anyDayChange],
    [1, setAndUndoDay, anyDayChange],
    [3, setRule, anyRule],
    [1, delayStart, anyOffset],
    [2, setEndDate, fc.option(anyOffset)],
    [4, runAction, fc.constantFrom('pauseHabit', 'resumeHabit')],
  ].map(([weight, run, argument]) => ({
    weight,
    arbitrary: fc.tuple(fc.constant(run), argument),
  })),
);

function expectSameDays(store, model) {
  const { tasks, habitChecks } = store.getState();
  const [habit] = tasks;
  const today = model.getToday();
  const checkedDates = getCheckedDates(habitChecks, habit.id);
  const dates = Array.from(
    { length: countDaysBetween(TODAY, today) + 2 * MAX_OFFSET + 1 },
    (_, index) => addDays(TODAY, index - MAX_OFFSET),
  );
  const runLengths = dates
    .map(model.getStatus)
    .join()
    .split('missed')
    .map(run => run.split('done').length - 1);

  expect(
    dates.map(date => [
      date,
      getHabitStatusOn(habit, checkedDates, date, today),
    ]),
  ).toEqual(dates.map(date => [date, model.getStatus(date)]));
  expect(computeCurrentStreak(habit, checkedDates, today)).toBe(
    runLengths.at(-1),
  );
  expect(
    computeHabitHistory(habit, habitChecks, { now: new Date(), weekStart: 1 }),
  ).toMatchObject({
    currentStreak: runLengths.at(-1),
    bestStreak: Math.max(...runLengths),
  });
}

test('every day and streak follows the habit table after any sequence of actions', () => {
  fc.assert(
    fc.property(fc.array(anyStep, { maxLength: 40, size: 'max' }), steps => {
      jest.setSystemTime(NOW);
      const store = openStoreWith();
      const { actions } = store;
      const { task } = actions.addTask(createEntry({ repeatRule: 'daily' }));
      const model = createHabitModel(TODAY);
      steps.forEach(([run, argument]) => {
        run({ model, actions, id: task.id }, argument);
        expectSameDays(store, model);
      });
    }),
    { seed: SEED, numRuns: RUN_COUNT },
  );
});
