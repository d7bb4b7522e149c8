import {
  createServicesWith,
  installFakeTimers,
  openStore,
  PREMIUM_STATUS,
} from '../support/launchStore';
import { createEntry } from '../support/records';

installFakeTimers();

const VALUES = { formatVersion: 99, tasks: { byId: {} } };

test('a store of a newer format requires an update, and is not called damaged', () => {
  const state = openStore(createServicesWith(VALUES)).getState();

  expect(state.isUpdateRequired).toBe(true);
  expect(state.recoveryNotice).toEqual({});
});

test.each([
  ['addTask', createEntry()],
  ['applyPremiumStatus', PREMIUM_STATUS],
  ['eraseAllData', undefined],
])('%s writes nothing to a store of a newer format', async (name, argument) => {
  const services = createServicesWith(VALUES);
  const expectedEntries = services.storage.getEntries();

  await openStore(services).actions[name](argument);

  expect(services.storage.getEntries()).toEqual(expectedEntries);
});
