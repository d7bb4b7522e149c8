import { screen } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  submitEntry,
  typeText,
} from '../support/interactions';
import { createCategory, createHabit } from '../support/records';
import {
  advanceTime,
  readStored,
  renderApp,
  returnToForeground,
} from '../support/renderApp';

const DATA_OVER_LIMITS = {
  tasks: ['Read', 'Run', 'Stretch', 'Write'].map(title =>
    createHabit({ title }),
  ),
  categories: ['A', 'B', 'C', 'D', 'E', 'Sixth'].map(name =>
    createCategory({ name }),
  ),
};

async function renderAfterLapse() {
  const services = await renderApp({ data: DATA_OVER_LIMITS, isPremium: true });
  services.billing.setMode('expired');
  await returnToForeground();
  return services;
}

test('a lapse deletes nothing', async () => {
  const services = await renderAfterLapse();

  expect(readStored(services, 'tasks')).toEqual(DATA_OVER_LIMITS.tasks);
  expect(readStored(services, 'categories')).toHaveLength(6);
});

test('a lapse locks new habits', async () => {
  const services = await renderAfterLapse();

  await submitEntry('meditate every day');

  expect(screen.getByText('Sorrel Premium')).toBeOnTheScreen();
  expect(readStored(services, 'tasks')).toEqual(DATA_OVER_LIMITS.tasks);
});

test('a habit over the limit can still be checked', async () => {
  const services = await renderAfterLapse();

  await pressControl('checkbox', 'Write');

  expect(readStored(services, 'habitChecks')).toHaveLength(1);
});

test('a habit over the limit can still be edited', async () => {
  const services = await renderAfterLapse();

  await pressButton(/^Write/);
  typeText('Title', 'Write a page');
  await pressButton('Save');

  expect(readStored(services, 'tasks')[3]).toMatchObject({
    title: 'Write a page',
  });
});

test('a category over the limit still takes tasks', async () => {
  const services = await renderAfterLapse();

  await submitEntry('buy seeds #sixth');

  expect(readStored(services, 'tasks')[4].categoryId).toBe(
    DATA_OVER_LIMITS.categories[5].id,
  );
});

async function openSettingsOfflineBeforeExpiry() {
  await renderApp({
    data: { settings: { premiumExpiresAt: '2027-01-11T10:16:00-05:00' } },
    isPremium: true,
    prepareServices: ({ billing }) => billing.setMode('offline'),
  });
  await pressButton('Settings');
}

test('Premium lasts offline before its expiry', async () => {
  await openSettingsOfflineBeforeExpiry();

  expect(screen.getByText('Yearly Premium')).toBeOnTheScreen();
});

test('Premium ends offline at its expiry', async () => {
  await openSettingsOfflineBeforeExpiry();

  await advanceTime(60000);

  expect(screen.getByText('Free')).toBeOnTheScreen();
});

test('a lapse locks backups', async () => {
  await renderAfterLapse();
  await pressButton('Settings');

  await pressButton(/^Export backup/);

  expect(screen.getByText('Sorrel Premium')).toBeOnTheScreen();
});
