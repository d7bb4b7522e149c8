import { LIST_RECORDS } from '../../src/domain/records';
import { createReminderId } from '../../src/domain/reminders/notificationIds';
import {
  advanceSeconds,
  exportEraseAndImport,
  getStoredState,
  installFakeTimers,
  openPremiumStore,
  openStore,
} from '../support/launchStore';
import { createEntry } from '../support/records';

installFakeTimers();

const SECONDS_PER_DAY = 86400;
// Only a live session has these, and a backup holds none.
const LIVE_SESSION_FIELDS = ['endsAt', 'pausedAt'];

/** Runs the actions that between them write every field of every record. */
async function openStoreWithEveryField() {
  const store = openPremiumStore();
  const { actions } = store;
  const addTask = fields =>
    actions.addTask(createEntry({ rawInput: fields.title, ...fields })).task.id;

  const habitId = addTask({
    title: 'Stretch',
    repeatRule: 'daily',
    endDate: '2027-03-31',
    newCategoryName: 'Santé',
  });
  const pausedId = addTask({ title: 'Journal', repeatRule: 'weekdays' });
  const seriesId = addTask({
    title: 'Pay rent 🏠',
    dueDate: '2027-01-14',
    dueTime: '09:00',
    recurrence: { unit: 'month', interval: 1 },
  });
  const callId = addTask({
    title: 'Call',
    dueDate: '2027-01-14',
    dueTime: '10:00',
  });
  actions.toggleTask(habitId);
  await advanceSeconds(3 * SECONDS_PER_DAY);

  actions.setHabitDay(habitId, '2027-01-12', 'skipped');
  actions.setHabitDay(habitId, '2027-01-13', 'done');
  actions.updateTask(habitId, { repeatRule: 'weekly', repeatDays: [4, 2] });
  actions.pauseHabit(pausedId);
  actions.postponeTask(actions.toggleTask(seriesId).nextTask.id);
  await store.services.notifier.pressAction(
    createReminderId({ taskId: callId, date: '2027-01-14', time: '10:00' }),
    'snooze',
  );
  actions.startFocus({ plannedMinutes: 25, taskId: habitId });
  await advanceSeconds(90.4);
  actions.stopFocus();
  actions.startFocus({ plannedMinutes: 15 });
  await advanceSeconds(15 * 60);
  actions.advanceTimer();
  return store;
}

test.each(Object.entries(LIST_RECORDS))(
  'the actions store exactly the defined fields of %s',
  async (key, { fieldNames }) => {
    const records = (await openStoreWithEveryField()).getState()[key];

    expect(new Set(records.flatMap(Object.keys))).toEqual(
      new Set(fieldNames.filter(name => !LIVE_SESSION_FIELDS.includes(name))),
    );
  },
);

test('every stored field survives export, erase, import and a restart', async () => {
  const store = await openStoreWithEveryField();
  const expectedState = getStoredState(store);

  await exportEraseAndImport(store);

  expect(getStoredState(openStore(store.services))).toStrictEqual(
    expectedState,
  );
});

test.each([
  ['9998-12-31', '9999-01-01'],
  ['9999-12-31', '9999-12-31'],
])(
  'a task postponed from %s reads back on %s',
  async (dueDate, expectedDate) => {
    const store = openPremiumStore();
    const { task } = store.actions.addTask(createEntry({ dueDate }));
    store.actions.postponeTask(task.id);

    await exportEraseAndImport(store);

    expect(store.getState().tasks).toMatchObject([{ dueDate: expectedDate }]);
  },
);
