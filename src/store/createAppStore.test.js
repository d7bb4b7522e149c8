import {
  createServicesWith,
  installFakeTimers,
  openStore,
  openStoreWith,
} from '../../__tests__/support/launchStore';
import {
  createEntry,
  createHabit,
  TODAY,
} from '../../__tests__/support/records';
import { FORMAT_VERSION } from '../constants/app';

installFakeTimers();

test("starts empty, with the week start of the device's region", () => {
  const services = createServicesWith();
  services.deviceLocale.setPreferences({ weekStart: 0 });

  expect(openStore(services).getState()).toMatchObject({
    tasks: [],
    today: TODAY,
    isPremium: false,
    settings: { weekStart: 0 },
  });
});

test('stores the format version beside the first task', () => {
  const { actions, services } = openStoreWith();
  const { task } = actions.addTask(createEntry());

  expect(services.storage.getEntries()).toEqual({
    formatVersion: String(FORMAT_VERSION),
    tasks: JSON.stringify([task]),
  });
});

test.each([
  ['a check', 'tasks', (actions, habit) => actions.toggleTask(habit.id)],
  ['a new task', 'habitChecks', actions => actions.addTask(createEntry())],
])('%s leaves the stored text of %s as it is', (_, key, runAction) => {
  const habit = createHabit();
  const services = createServicesWith({ tasks: [habit], habitChecks: [] });
  // The app writes no leading space, so a rewrite would remove this one.
  const expectedText = ` ${services.storage.get(key)}`;
  services.storage.set(key, expectedText);

  expect(runAction(openStore(services).actions, habit).error).toBeUndefined();
  expect(services.storage.get(key)).toBe(expectedText);
});

test('reports each failed write and shows no change', () => {
  const { actions, getState, services } = openStoreWith();
  services.storage.failWrites();
  expect(actions.addTask(createEntry())).toEqual({ error: 'storage' });
  const firstFailure = getState().failure;
  actions.addTask(createEntry());

  expect(getState()).toMatchObject({ tasks: [], failure: { kind: 'storage' } });
  expect(getState().failure).not.toBe(firstFailure);
});

test('refuses an invalid value, and names its field', () => {
  const { actions, getState } = openStoreWith();

  expect(actions.updateSettings({ theme: 'sepia' })).toEqual({
    error: 'settingsInvalid',
  });
  expect(getState()).toMatchObject({
    settings: { theme: 'system' },
    failure: { kind: 'invalidValue', cause: { fieldName: 'theme' } },
  });
});

test('applies the free limits from the instant that premium expires', () => {
  const { actions } = openStoreWith({
    tasks: [createHabit(), createHabit(), createHabit()],
  });
  actions.applyPremiumStatus({
    active: true,
    plan: 'week',
    expiresAt: '2027-01-11T11:00:00-05:00',
  });
  const addHabit = () => actions.addTask(createEntry({ repeatRule: 'daily' }));
  expect(addHabit().error).toBeUndefined();

  jest.setSystemTime(new Date('2027-01-11T11:00:00'));

  expect(addHabit().error).toBe('habitLimit');
});
