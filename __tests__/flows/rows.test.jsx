import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  dragHorizontally,
  listRowTitles,
  pressButton,
  pressControl,
  submitEntry,
  swipeRow,
  waitForAnimations,
} from '../support/interactions';
import {
  createCheck,
  createHabit,
  createTask,
  TODAY,
} from '../support/records';
import { advanceTime, readStored, renderApp } from '../support/renderApp';

const task = createTask({ title: 'Report', dueDate: TODAY });
const habit = createHabit({ title: 'Stretch' });

describe('ticking', () => {
  test('removes a task', async () => {
    await renderApp({ data: { tasks: [task] } });

    await pressControl('checkbox', 'Report');

    expect(listRowTitles()).toEqual([]);
  });

  test('gives one haptic', async () => {
    const { haptics } = await renderApp({ data: { tasks: [task] } });

    await pressControl('checkbox', 'Report');

    expect(haptics.getEvents()).toEqual(['tick']);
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

  test('with a double tap completes a task once', async () => {
    await renderApp({ data: { tasks: [task] } });

    fireEvent.press(screen.getByRole('checkbox'));
    fireEvent.press(screen.getByRole('checkbox'));
    await waitForAnimations();

    expect(listRowTitles()).toEqual([]);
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

  test("right at 21:00 postpones yesterday's 9:00 task to tomorrow", async () => {
    const services = await renderApp({
      data: { tasks: [{ ...task, dueDate: '2027-01-10', dueTime: '09:00' }] },
      now: new Date(`${TODAY}T21:00:00`),
    });

    await swipeRow(task, 'right');

    expect(readStored(services, 'tasks')).toMatchObject([
      { dueDate: '2027-01-12', dueTime: '09:00' },
    ]);
  });

  test('right skips a habit today, and its row says so', async () => {
    await renderApp({ data: { tasks: [habit] } });

    await swipeRow(habit, 'right');

    expect(
      screen.getByRole('button', { name: /^Stretch.*Skipped/ }),
    ).toBeOnTheScreen();
  });

  test('right on a habit can be undone', async () => {
    await renderApp({ data: { tasks: [habit] } });
    await swipeRow(habit, 'right');

    await pressButton('Undo');

    expect(screen.queryByText('Skipped')).toBeNull();
  });

  test('right on a skipped habit plans it again', async () => {
    await renderApp({ data: { tasks: [{ ...habit, skippedDates: [TODAY] }] } });

    await swipeRow(habit, 'right');

    expect(screen.getByLabelText('0 of 1 done today')).toBeOnTheScreen();
  });

  test('left on a habit, undone at the free limit, says that it is paused', async () => {
    await renderApp({ data: { tasks: [habit, createHabit(), createHabit()] } });
    await swipeRow(habit, 'left');
    await submitEntry('swim every day');

    await pressButton('Undo');

    expect(screen.getByText(/^Restored as paused/)).toBeOnTheScreen();
  });

  test('that the system cancels changes nothing', async () => {
    await renderApp({ data: { tasks: [task] } });

    fireGestureHandler(getByGestureTestId(`swipe-${task.id}`), [
      { state: State.ACTIVE, translationX: -150 },
      { state: State.CANCELLED, translationX: -150 },
    ]);
    await waitForAnimations();

    expect(listRowTitles()).toEqual(['Report']);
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

    expect(
      screen.getByText(/Its 2 check-ins will leave your statistics/),
    ).toBeOnTheScreen();
    expect(readStored(services, 'tasks')).toEqual([habit]);
  });

  test('a short distance changes nothing', async () => {
    const services = await renderApp({ data: { tasks: [task] } });

    await dragHorizontally(`swipe-${task.id}`, -40);

    expect(readStored(services, 'tasks')).toEqual([task]);
  });
});

test("a habit's row on Today describes its last seven days", async () => {
  const habitChecks = ['2027-01-04', '2027-01-05', '2027-01-09'].map(date =>
    createCheck(habit, date),
  );
  await renderApp({ data: { tasks: [habit], habitChecks } });

  expect(
    screen.getByRole('button', {
      name: 'Stretch, Done on 2 of the last 7 days',
    }),
  ).toBeOnTheScreen();
});
