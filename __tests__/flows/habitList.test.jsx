import { fireEvent, screen } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  waitForAnimations,
} from '../support/interactions';
import { openLists } from '../support/navigation';
import { createCheck, createHabit, TODAY } from '../support/records';
import { readStored, renderApp } from '../support/renderApp';

const habit = createHabit({ title: 'Read' });
const pausedHabit = createHabit({ title: 'Swim', pausedOn: '2027-01-05' });
const data = {
  tasks: [habit],
  habitChecks: ['2027-01-08', '2027-01-09'].map(date =>
    createCheck(habit, date),
  ),
};

const openHabits = storedData => openLists(storedData, 'Habits');

function getYesterday() {
  return screen.getByRole('checkbox', { name: /^Read, Yesterday/ });
}

async function fireOnYesterday(eventName) {
  fireEvent(getYesterday(), eventName);
  await waitForAnimations();
}

test('a streak that ended yesterday is repaired in two taps from Today', async () => {
  await renderApp({ data });

  await pressButton(/^All habits/);
  await pressControl('checkbox', 'Read, Yesterday, missed');

  expect(
    screen.getByRole('button', { name: /3 days in a row/ }),
  ).toBeOnTheScreen();
});

test.each([
  [['press'], 'done'],
  [['press', 'press'], 'missed'],
  [['longPress'], 'skipped'],
  [['longPress', 'longPress'], 'missed'],
  [['longPress', 'press'], 'done'],
  [['press', 'longPress'], 'skipped'],
  [['accessibilityAction'], 'skipped'],
])('the events %j leave a missed day %s', async (eventNames, status) => {
  await openHabits(data);

  for (const eventName of eventNames) {
    await fireOnYesterday(eventName);
  }

  expect(getYesterday()).toHaveAccessibleName(`Read, Yesterday, ${status}`);
});

test('a day outside the schedule can be checked', async () => {
  const services = await openHabits({
    tasks: [{ ...habit, repeatRule: 'weekly', repeatDays: [5] }],
  });

  await pressControl('checkbox', 'Read, Today, not scheduled');

  expect(readStored(services, 'habitChecks')).toMatchObject([{ date: TODAY }]);
});

test("a card opens the habit's history", async () => {
  await openHabits(data);

  await pressButton(/^Read, Every day/);

  expect(screen.getByText('Best streak')).toBeOnTheScreen();
});

test.each([
  ['paused', pausedHabit],
  ['finished', createHabit({ title: 'Swim', endDate: '2027-01-05' })],
])('Resume starts a %s habit today', async (_, inactiveHabit) => {
  await openHabits({ tasks: [inactiveHabit] });

  await pressButton('Resume Swim');

  expect(
    screen.getByRole('checkbox', { name: 'Swim, Today, not done yet' }),
  ).toBeOnTheScreen();
});

test('Resume at the free limit continues after a purchase', async () => {
  await openHabits({
    tasks: [habit, createHabit(), createHabit(), pausedHabit],
  });

  await pressButton('Resume Swim');
  await pressButton('Subscribe');

  expect(screen.queryByText('Paused and finished')).toBeNull();
});

describe('Pause', () => {
  async function pauseWithOtherHabits(otherHabitCount) {
    const otherHabits = Array.from({ length: otherHabitCount }, () =>
      createHabit(),
    );
    await renderApp({ data: { tasks: [habit, ...otherHabits] } });
    await pressButton(/^Read/);
    await pressButton('Pause');
  }

  test('asks nothing when Resume would be free', async () => {
    await pauseWithOtherHabits(2);

    expect(screen.getByText('Habit paused')).toBeOnTheScreen();
  });

  test('warns when Resume would need Premium', async () => {
    await pauseWithOtherHabits(3);

    expect(
      screen.getByText(/^Resuming it will need Premium/),
    ).toBeOnTheScreen();
  });
});
