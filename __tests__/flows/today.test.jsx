import { screen } from '@testing-library/react-native';
import {
  listRowTitles,
  pressButton,
  pressControl,
  submitEntry,
} from '../support/interactions';
import {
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

const HOUR_MS = 3600000;
const DAY_MS = 24 * HOUR_MS;
const task = createTask({ title: 'Report', dueDate: TODAY });
const habit = createHabit({ title: 'Stretch' });

function createOverdueTasks(length) {
  return Array.from({ length }, (_, index) =>
    createTask({ title: `Old ${index + 1}`, dueDate: '2027-01-04' }),
  );
}

test('lists overdue tasks, then tasks due today, then habits', async () => {
  const overdueTask = createTask({ title: 'Invoice', dueDate: '2027-01-10' });
  const laterTask = createTask({ title: 'Later', dueDate: '2027-01-12' });
  await renderApp({ data: { tasks: [habit, task, laterTask, overdueTask] } });

  expect(listRowTitles()).toEqual(['Invoice', 'Report', 'Stretch']);
});

describe('the ring', () => {
  test('is not full while a row is open', async () => {
    const overdueTasks = createOverdueTasks(2);
    await renderApp({ data: { tasks: [task, ...overdueTasks] } });

    for (const { title } of overdueTasks) {
      await pressControl('checkbox', title);
    }

    expect(screen.getByLabelText('2 of 3 done today')).toBeOnTheScreen();
  });

  test('is absent on the due day of a task that was completed early', async () => {
    await renderApp({
      data: { tasks: [createDoneTask({ dueDate: '2027-01-12' })] },
    });

    suspendApp(DAY_MS);
    await returnToForeground();

    expect(screen.queryByLabelText(/done today$/)).toBeNull();
  });
});

describe('a typed task without a date', () => {
  test('stays on Today, undated', async () => {
    const services = await renderApp();

    await submitEntry('call plumber');

    expect(listRowTitles()).toEqual(['call plumber']);
    expect(readStored(services, 'tasks')[0].dueDate).toBeNull();
  });

  test('leaves Today on the next day', async () => {
    await renderApp();
    await submitEntry('call plumber');

    suspendApp(DAY_MS);
    await returnToForeground();

    expect(listRowTitles()).toEqual([]);
  });
});

describe('19 overdue tasks', () => {
  const data = { tasks: createOverdueTasks(19) };

  test('collapse to three', async () => {
    await renderApp({ data });

    expect(listRowTitles()).toEqual(['Old 1', 'Old 2', 'Old 3']);
  });

  test('expand on request', async () => {
    await renderApp({ data });

    await pressButton('Show 16 more');

    expect(listRowTitles()).toContain('Old 4');
  });

  test('all move to today with one tap', async () => {
    await renderApp({ data });

    await pressButton('Move to today');

    expect(screen.getByText('19 left')).toBeOnTheScreen();
    expect(screen.getByText('19 tasks moved to today')).toBeOnTheScreen();
  });

  test('all return with one Undo', async () => {
    const services = await renderApp({ data });
    await pressButton('Move to today');

    await pressButton('Undo');

    expect(readStored(services, 'tasks')).toEqual(data.tasks);
  });
});

describe("a row's time", () => {
  const data = { tasks: [{ ...task, dueTime: '15:00', reminderOn: true }] };
  const getRow = () => screen.getByRole('button', { name: /^Report/ });

  test('has a reminder while it is ahead', async () => {
    await renderApp({ data });

    expect(getRow()).toHaveAccessibleName('Report, 3:00 PM, Reminder on');
  });

  test('turns late while the screen is open', async () => {
    await renderApp({ data, now: new Date(`${TODAY}T14:59:30`) });

    await advanceTime(90000);

    expect(getRow()).toHaveAccessibleName('Report, 3:00 PM · Late');
  });

  test('is late on return to the foreground at 20:15', async () => {
    await renderApp({ data });

    suspendApp(10 * HOUR_MS);
    await returnToForeground();

    expect(getRow()).toHaveAccessibleName('Report, 3:00 PM · Late');
  });

  test('has no reminder when notifications are denied', async () => {
    await renderApp({
      permission: 'denied',
    });

    await submitEntry('Report 3pm');

    expect(getRow()).toHaveAccessibleName('Report, 3:00 PM');
  });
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

    expect(screen.getByText('Overdue · 1')).toBeOnTheScreen();
  });

  test('changes on return to the foreground', async () => {
    await renderApp();

    suspendApp(DAY_MS);
    await returnToForeground();

    expect(screen.getByText('Tuesday, January 12')).toBeOnTheScreen();
  });
});
