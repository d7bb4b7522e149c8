import { act, screen } from '@testing-library/react-native';
import { PLAN_IDS } from '../../src/adapters/billingPlans';
import { createReminderId } from '../../src/domain/reminders/notificationIds';
import { chooseRepeat } from '../support/editor';
import {
  openTab,
  pressButton,
  pressNotification,
  submitEntry,
  typeText,
  waitForAnimations,
} from '../support/interactions';
import {
  createCategory,
  createHabit,
  createTask,
  TODAY,
} from '../support/records';
import { readStored, renderApp } from '../support/renderApp';

const HABIT_REASON = 'Make room for more than 3 habits.';
const CATEGORY_REASON = 'Make room for more than 5 categories.';

const DATA_AT_LIMITS = {
  tasks: [
    createTask({ title: 'Walk', dueDate: TODAY }),
    ...Array.from({ length: 3 }, () => createHabit()),
  ],
  categories: ['A', 'B', 'C', 'D', 'E'].map(name => createCategory({ name })),
};

const renderAtLimits = () => renderApp({ data: DATA_AT_LIMITS });
const readAddedTasks = services => readStored(services, 'tasks').slice(4);

async function saveTaskAsHabit() {
  await pressButton(/^Walk/);
  await chooseRepeat('Every day');
  await pressButton('Save');
}

test('the entry bar keeps a fourth habit when the paywall is closed', async () => {
  await renderAtLimits();

  await submitEntry('meditate every day');
  expect(screen.getByText(HABIT_REASON)).toBeOnTheScreen();
  await pressButton('Close');

  expect(screen.getByDisplayValue('meditate every day')).toBeOnTheScreen();
});

test('the paywall does not show the toast of the previous task', async () => {
  await renderAtLimits();
  await submitEntry('call mom tomorrow');
  expect(screen.getByText('Added for tomorrow')).toBeOnTheScreen();

  await submitEntry('meditate every day');

  expect(screen.queryByText('Added for tomorrow')).toBeNull();
});

test('a purchase closes the paywall and saves the waiting habit', async () => {
  const services = await renderAtLimits();
  await submitEntry('meditate every day');

  await pressButton('Subscribe');

  expect(screen.queryByText('Sorrel Premium')).toBeNull();
  expect(screen.getByText(/^Premium is active/)).toBeOnTheScreen();
  expect(readAddedTasks(services)).toMatchObject([{ title: 'meditate' }]);
});

test('a restore closes the paywall and saves the waiting habit', async () => {
  const services = await renderAtLimits();
  await services.billing.purchase(PLAN_IDS[0]);
  await submitEntry('meditate every day');

  await pressButton('Restore');

  expect(screen.queryByText('Sorrel Premium')).toBeNull();
  expect(readAddedTasks(services)).toMatchObject([{ title: 'meditate' }]);
});

test('a pending purchase saves nothing', async () => {
  const services = await renderAtLimits();
  services.billing.setMode('pending');
  await submitEntry('meditate every day');

  await pressButton('Subscribe');
  await pressButton('Done');

  expect(readAddedTasks(services)).toEqual([]);
});

test('the editor keeps its draft when the paywall is closed', async () => {
  const services = await renderAtLimits();

  await saveTaskAsHabit();
  expect(screen.getByText(HABIT_REASON)).toBeOnTheScreen();
  await pressButton('Close');

  expect(screen.getByText('Edit habit')).toBeOnTheScreen();
  expect(readStored(services, 'tasks')).toEqual(DATA_AT_LIMITS.tasks);
});

test('the editor saves its draft after a purchase', async () => {
  const services = await renderAtLimits();
  await saveTaskAsHabit();

  await pressButton('Subscribe');

  expect(readStored(services, 'tasks')[0].repeatRule).toBe('daily');
  expect(screen.queryByText('Edit habit')).toBeNull();
});

test.each(['ok', 'offline', 'silent'])(
  'a line with a sixth category stays in the bar when the paywall is closed in mode %s',
  async mode => {
    const services = await renderAtLimits();
    services.billing.setMode(mode);
    await submitEntry('buy seeds #garden');

    await pressButton('Create');
    await pressButton('Close');

    expect(screen.getByDisplayValue('buy seeds #garden')).toBeOnTheScreen();
    expect(readAddedTasks(services)).toEqual([]);
  },
);

test('a line that waited for a pending purchase is saved with its category', async () => {
  const services = await renderAtLimits();
  services.billing.setMode('pending');
  await submitEntry('buy seeds #garden');
  await pressButton('Create');
  await pressButton('Subscribe');
  await pressButton('Done');
  act(() => services.billing.approvePendingPurchase());

  await pressButton('Save task');
  await pressButton('Create');

  expect(readAddedTasks(services)).toMatchObject([
    {
      title: 'buy seeds',
      categoryId: readStored(services, 'categories')[5].id,
    },
  ]);
});

describe('a habit saved from a reminder that opened above the paywall', () => {
  async function saveHabitAbovePaywall() {
    const services = await renderAtLimits();
    await submitEntry('meditate every day');
    const reminderId = createReminderId({
      taskId: DATA_AT_LIMITS.tasks[0].id,
      date: TODAY,
      time: '10:00',
    });
    await pressNotification(services, reminderId);
    await chooseRepeat('Every day');
    await pressButton('Save');
    return services;
  }

  test('opens the paywall', async () => {
    await saveHabitAbovePaywall();

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });

  test('is saved after a purchase, and so is the first draft', async () => {
    const services = await saveHabitAbovePaywall();

    await pressButton('Subscribe');
    await waitForAnimations();

    expect(readStored(services, 'tasks')[0].repeatRule).toBe('daily');
    expect(readAddedTasks(services)).toMatchObject([{ title: 'meditate' }]);
  });
});

test('a purchase creates the sixth category with its task', async () => {
  const services = await renderAtLimits();
  await submitEntry('pay rent #bills');
  await pressButton('Create');

  await pressButton('Subscribe');

  expect(readAddedTasks(services)).toMatchObject([
    { title: 'pay rent', categoryId: readStored(services, 'categories')[5].id },
  ]);
});

test('Lists asks for Premium before a sixth category, then continues', async () => {
  const services = await renderAtLimits();
  await openTab('Lists');

  await pressButton('New category');
  expect(screen.getByText(CATEGORY_REASON)).toBeOnTheScreen();
  await pressButton('Subscribe');
  typeText('Name', 'Garden');
  await pressButton('Save');

  expect(readStored(services, 'categories')[5].name).toBe('Garden');
});

test("the editor's category picker has the same limit", async () => {
  await renderAtLimits();
  await pressButton(/^Walk/);
  await pressButton(/^Category/);

  await pressButton('New category');

  expect(screen.getByText(CATEGORY_REASON)).toBeOnTheScreen();
});
