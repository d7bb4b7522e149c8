import fc from 'fast-check';
import { addDays } from '../../src/utils/dates';
import {
  getStoredState,
  installFakeTimers,
  openStoreWith,
} from '../support/launchStore';
import { createEntry, NOW, TODAY } from '../support/records';

installFakeTimers();

const anyRecurrence = fc.record({
  unit: fc.constantFrom('day', 'week', 'month', 'year'),
  interval: fc.integer({ min: 2, max: 4 }),
});
const anyUndoableAction = fc.constantFrom(
  'toggleTask',
  'toggleTask',
  'postponeTask',
  'skipOccurrence',
  'moveOverdueToToday',
  'deleteTask',
);
const anyEdit = fc.oneof(
  fc.record({ recurrence: anyRecurrence }),
  fc.record({ dueDate: fc.nat(60).map(offset => addDays(TODAY, offset - 30)) }),
  fc.constant({ dueTime: '09:00' }),
);
const anyStep = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({ actionName: anyUndoableAction, index: fc.nat(2) }),
  },
  { weight: 3, arbitrary: fc.record({ undoIndex: fc.nat(3) }) },
  { weight: 1, arbitrary: fc.record({ changes: anyEdit }) },
  { weight: 1, arbitrary: fc.record({ dayCount: fc.constantFrom(-3, 1, 40) }) },
);

function openStoreWithSeries(recurrence) {
  jest.setSystemTime(NOW);
  const store = openStoreWith();
  store.actions.addTask(createEntry({ dueDate: '2027-01-05', recurrence }));
  return store;
}

/** `index` counts back from the newest task. */
function runAction(store, { actionName, index }) {
  const { tasks } = store.getState();
  return store.actions[actionName](tasks.at(-1 - index)?.id);
}

function listSeriesTasks(store) {
  return store.getState().tasks.filter(task => task.recurrence);
}

test('no sequence of actions, edits and Undos in any order leaves a series two open tasks', () => {
  fc.assert(
    fc.property(
      anyRecurrence,
      fc.array(anyStep, { maxLength: 30, size: 'max' }),
      (recurrence, steps) => {
        const store = openStoreWithSeries(recurrence);
        const undos = [];
        steps.forEach(step => {
          if (step.actionName) {
            undos.unshift(runAction(store, step).undo);
          } else if (step.changes) {
            store.actions.updateTask(
              listSeriesTasks(store)[0]?.id,
              step.changes,
            );
          } else if (step.dayCount) {
            jest.setSystemTime(Date.now() + step.dayCount * 86400000);
          } else {
            undos.splice(step.undoIndex, 1)[0]?.();
          }

          const statuses = listSeriesTasks(store).map(task => task.status);
          expect([[], ['open']]).toContainEqual(statuses);
        });
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('stepping back through any run of actions restores each earlier state', () => {
  fc.assert(
    fc.property(
      anyRecurrence,
      fc.array(fc.record({ actionName: anyUndoableAction, index: fc.nat(2) })),
      (recurrence, steps) => {
        const store = openStoreWithSeries(recurrence);
        const history = steps.map(step => ({
          stateBefore: getStoredState(store),
          undo: runAction(store, step).undo,
        }));

        history.reverse().forEach(({ stateBefore, undo }) => {
          undo?.();
          expect(getStoredState(store)).toEqual(stateBefore);
        });
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
