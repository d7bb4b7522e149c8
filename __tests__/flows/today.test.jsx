import { screen } from '@testing-library/react-native';
import {
  dragHorizontally,
  listRowTitles,
  pressButton,
  pressControl,
  swipeRow,
  waitForAnimations,
} from '../support/interactions';
import {
  createCheck,
  createDoneTask,
  createHabit,
  createTask,
  TODAY,
} from '../support/records';
import {
  advanceTime,
  readStored,
  renderApp,
  returnToForeground,
  suspendApp,
} from '../support/renderApp';

const DAY_MS = 86400000;
const task = createTask({ title: 'Report', dueDate: TODAY });
const habit = createHabit({ title: 'Stretch' });

test('lists overdue tasks, then tasks due today, then habits', async () => {
  const overdueTask = createTask({ title: 'Invoice', dueDate: '2027-01-10' });
  const laterTask = createTask({ title: 'Later', dueDate: '2027-01-12' });
  await renderApp({ data: { tasks: [habit, task, laterTask, overdueTask] } });

  expect(listRowTitles()).toEqual(['Invoice', 'Report', 'Stretch']);
});

test("the ring counts today's completions and planned items", async () => {
  await renderApp({
    data: { tasks: [task, habit, createDoneTask({ dueDate: TODAY })] },
  });

  expect(screen.getByLabelText('1 of 3 done today')).toBeOnTheScreen();
});

test('an example of the empty state fills the entry bar', async () => {
  await renderApp();

  await pressButton(/^read 10 pages/);

  expect(screen.getByLabelText('New task')).toHaveDisplayValue(
    'read 10 pages every day',
  );
});

test('says that the day is done after its last task', async () => {
  await renderApp({ data: { tasks: [task] } });

  await pressControl('checkbox', 'Report');

  expect(screen.getByText('All done for today')).toBeOnTheScreen();
});

describe('the date', () => {
  test('changes at midnight', async () => {
    await renderApp({
      data: { tasks: [task] },
      now: new Date(`${TODAY}T23:59:58`),
    });

    await advanceTime(3000);

    expect(screen.getByText('Overdue')).toBeOnTheScreen();
  });

  test('changes on return to the foreground', async () => {
    await renderApp();

    suspendApp(DAY_MS);
    await returnToForeground();

    expect(screen.getByText('Tuesday, January 12')).toBeOnTheScreen();
  });
});

describe('ticking', () => {
  test('removes a task with a haptic', async () => {
    const services = await renderApp({ data: { tasks: [task] } });

    await pressControl('checkbox', 'Report');

    expect(listRowTitles()).toEqual([]);
    expect(services.haptics.getEvents()).toHaveLength(1);
  });

  test('can be undone', async () => {
    const services = await renderApp({ data: { tasks: [task] } });
    await pressControl('checkbox', 'Report');

    await pressButton('Undo');

    expect(readStored(services, 'tasks')).toEqual([task]);
  });

  test('offers Undo for 5 seconds', async () => {
    await renderApp({ data: { tasks: [task] } });
    await pressControl('checkbox', 'Report');

    await advanceTime(4500);
    expect(screen.getByText('Undo')).toBeOnTheScreen();
    await waitForAnimations();
    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('keeps a habit in the list with a longer streak', async () => {
    await renderApp({
      data: { tasks: [habit], habitChecks: [createCheck(habit, '2027-01-10')] },
    });

    await pressControl('checkbox', 'Stretch');

    expect(screen.getByRole('checkbox', { name: 'Stretch' })).toBeChecked();
    expect(
      screen.getByRole('button', { name: /2 days in a row/ }),
    ).toBeOnTheScreen();
  });

  test('shows no change when the write fails', async () => {
    const services = await renderApp({ data: { tasks: [task] } });
    services.storage.failWrites();

    await pressControl('checkbox', 'Report');

    expect(screen.getByRole('checkbox', { name: 'Report' })).not.toBeChecked();
    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  });
});

describe('swiping', () => {
  test('right postpones a task and names the new day', async () => {
    const services = await renderApp({ data: { tasks: [task] } });

    await swipeRow(task, 'right');

    expect(screen.getByText('Moved to tomorrow')).toBeOnTheScreen();
    expect(readStored(services, 'tasks')[0].dueDate).toBe('2027-01-12');
  });

  test('right does not postpone a habit', async () => {
    const services = await renderApp({ data: { tasks: [habit] } });

    await swipeRow(habit, 'right');

    expect(readStored(services, 'tasks')).toEqual([habit]);
  });

  test('left deletes a task, and Undo restores it', async () => {
    await renderApp({ data: { tasks: [task] } });

    await swipeRow(task, 'left');
    expect(listRowTitles()).toEqual([]);
    await pressButton('Undo');

    expect(listRowTitles()).toEqual(['Report']);
  });

  test('left asks before it deletes a habit with checks, and names their count', async () => {
    const habitChecks = ['2027-01-09', '2027-01-10'].map(date =>
      createCheck(habit, date),
    );
    const services = await renderApp({ data: { tasks: [habit], habitChecks } });

    await swipeRow(habit, 'left');

    expect(screen.getByText(/^2 check-ins will be deleted/)).toBeOnTheScreen();
    expect(readStored(services, 'tasks')).toEqual([habit]);
  });

  test('a short distance changes nothing', async () => {
    const services = await renderApp({ data: { tasks: [task] } });

    await dragHorizontally(`swipe-${task.id}`, -40);

    expect(readStored(services, 'tasks')).toEqual([task]);
  });
});
