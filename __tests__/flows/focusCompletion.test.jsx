import { screen } from '@testing-library/react-native';
import { MILLISECONDS_PER_MINUTE } from '../../src/utils/dates';
import { openTab, pressButton, pressControl } from '../support/interactions';
import { createHabit, createTask, TODAY } from '../support/records';
import {
  readStored,
  relaunchApp,
  renderApp,
  returnToForeground,
  suspendApp,
} from '../support/renderApp';

const COMPLETED_DIAL = { name: '60 minutes, well spent' };
const report = createTask({ title: 'Report' });

async function startSession({ task = report, now } = {}) {
  const services = await renderApp({ data: { tasks: [task] }, now });
  await openTab('Focus');
  await pressControl('radio', '60 minutes');
  await pressButton('Link a task');
  await pressControl('radio', new RegExp(`^${task.title}`));
  await pressButton('Start');
  return services;
}

async function completeSession(options) {
  const services = await startSession(options);
  suspendApp(60 * MILLISECONDS_PER_MINUTE);
  await returnToForeground();
  return services;
}

async function reopenFocus(services, minuteCount) {
  await relaunchApp(services, minuteCount * MILLISECONDS_PER_MINUTE);
  await openTab('Focus');
}

test('shows for a session that ended while the app was closed', async () => {
  await reopenFocus(await startSession(), 90);

  expect(screen.getByRole('timer', COMPLETED_DIAL)).toBeOnTheScreen();
});

test('stays over a restart', async () => {
  await reopenFocus(await completeSession(), 30);

  expect(screen.getByRole('timer', COMPLETED_DIAL)).toBeOnTheScreen();
});

test('can mark its task as done', async () => {
  const services = await completeSession();

  await pressControl('checkbox', /Mark as done/);

  expect(readStored(services, 'tasks')[0].status).toBe('done');
});

test('checks a habit on the day that the session started', async () => {
  const services = await completeSession({
    task: createHabit(),
    now: new Date(`${TODAY}T23:10:00`),
  });

  await pressControl('checkbox', /Mark as done for yesterday/);

  expect(readStored(services, 'habitChecks')).toMatchObject([{ date: TODAY }]);
});

test("can take a habit's check back", async () => {
  const services = await completeSession({ task: createHabit() });
  await pressControl('checkbox', /Mark as done/);

  await pressControl('checkbox', /Done/);

  expect(readStored(services, 'habitChecks')).toEqual([]);
});

test('Start next repeats the task and the length, after a restart too', async () => {
  const services = await completeSession();
  await reopenFocus(services, 1);

  await pressButton('Start next');

  expect(readStored(services, 'focusSessions')[1]).toMatchObject({
    state: 'running',
    taskId: report.id,
    plannedMinutes: 60,
  });
});

test('Start next leaves out a task that is done', async () => {
  const services = await completeSession();
  await pressControl('checkbox', /Mark as done/);

  await pressButton('Start next');

  expect(readStored(services, 'focusSessions')[1].taskId).toBeNull();
});

test('offers a break that survives a restart', async () => {
  const services = await completeSession();
  await pressButton('5-min break');

  await reopenFocus(services, 2);

  expect(screen.getByText('03:00')).toBeOnTheScreen();
});

test('the length outlasts a restart during the break', async () => {
  const services = await completeSession();
  await pressButton('5-min break');
  await reopenFocus(services, 2);

  await pressButton('End break');

  expect(screen.getByText('60:00')).toBeOnTheScreen();
});

test('the length outlasts a session added during the break', async () => {
  await completeSession();
  await pressButton('5-min break');
  suspendApp(2 * MILLISECONDS_PER_MINUTE);
  await returnToForeground();
  await pressButton(/^Focus today/);
  await pressButton('Add a session');
  await pressButton('Save');
  await pressButton('Close');

  await pressButton('End break');

  expect(screen.getByText('60:00')).toBeOnTheScreen();
});

test('Finish returns to a timer with the same task', async () => {
  await completeSession();

  await pressButton('Finish');

  expect(
    screen.getByRole('button', { name: 'Linked task: Report' }),
  ).toBeOnTheScreen();
});
