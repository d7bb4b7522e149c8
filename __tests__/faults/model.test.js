import fc from 'fast-check';
import { createBackup } from '../../src/domain/backup/createBackup';
import { parseBackup } from '../../src/domain/backup/parseBackup';
import {
  createServicesWith,
  getStoredState,
  installFakeTimers,
  launchStore,
  openStore,
} from '../support/launchStore';
import { NOW } from '../support/records';
import { computeExpectedNotifications } from './support/expectedNotifications';
import { anyStep, runStep } from './support/modelSteps';

installFakeTimers();

// A longer search: MODEL_SEED=7 MODEL_RUN_COUNT=1000 npx jest model
const SEED = Number(process.env.MODEL_SEED ?? 1);
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 30);

function expectStorageToEqualState(store) {
  const reopenedStore = openStore(store.services);
  expect(reopenedStore.getState().recoveryNotice).toEqual({});
  expect(getStoredState(reopenedStore)).toEqual(getStoredState(store));
}

function expectValidTimer({ focusSessions, focusBreak }) {
  const liveSessions = focusSessions.filter(({ endedAt }) => endedAt === null);
  expect(liveSessions.length + (focusBreak ? 1 : 0)).toBeLessThanOrEqual(1);
  expect(
    focusSessions.filter(
      ({ activeSeconds, plannedMinutes, endedAt }) =>
        !(
          activeSeconds >= (endedAt ? 60 : 0) &&
          activeSeconds <= plannedMinutes * 60
        ),
    ),
  ).toEqual([]);
}

function expectValidLinks({ tasks, habitChecks, categories, focusSessions }) {
  const taskIds = [null, ...tasks.map(({ id }) => id)];
  const categoryIds = [null, ...categories.map(({ id }) => id)];
  const checkKeys = habitChecks.map(({ taskId, date }) => taskId + date);
  expect([
    ...tasks.filter(({ categoryId }) => !categoryIds.includes(categoryId)),
    ...[...habitChecks, ...focusSessions].filter(
      ({ taskId }) => !taskIds.includes(taskId),
    ),
  ]).toEqual([]);
  expect(new Set(checkKeys).size).toBe(habitChecks.length);
}

function expectExportToBeImportable(state) {
  const { tasks, habitChecks, categories } = state;
  expect(parseBackup(createBackup(state, new Date()).text)).toMatchObject({
    tasks,
    habitChecks,
    categories,
  });
}

function expectExactNotifications({ getState, services }) {
  const { times, candidates } = computeExpectedNotifications(
    getState(),
    new Date(),
  );
  const toText = ({ id, at, title }) => `${id} ${at} ${title}`;
  const allowed = new Set(candidates.map(toText));
  const pending = services.notifier.getPending();
  expect(pending.map(({ at }) => at)).toEqual(times);
  expect(pending.map(toText).filter(text => !allowed.has(text))).toEqual([]);
}

async function runSteps(steps) {
  jest.clearAllTimers();
  jest.setSystemTime(NOW);
  const services = createServicesWith();
  services.notifier.setPermission('granted');
  const app = { store: await launchStore(services), undos: [] };
  for (const step of steps) {
    await runStep(app, step);
    expectStorageToEqualState(app.store);
    expect(app.store.getState().failure?.kind).not.toBe('invalidValue');
    expectValidTimer(app.store.getState());
    expectValidLinks(app.store.getState());
    expectExportToBeImportable(app.store.getState());
    expectExactNotifications(app.store);
  }
}

test(
  'storage, timer and notifications stay consistent after every step',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(anyStep, { maxLength: 100, size: 'max' }),
        runSteps,
      ),
      { seed: SEED, numRuns: RUN_COUNT },
    ),
  RUN_COUNT * 3000,
);
