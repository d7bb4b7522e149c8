import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../support/interactions';
import { createDoneTask } from '../support/records';
import { returnToForeground } from '../support/renderApp';
import { renderStats } from '../support/statistics';

test('a lapse returns a long range to 7 days', async () => {
  const { billing } = await renderStats(
    { tasks: [createDoneTask()] },
    { isPremium: true },
  );
  await pressControl('radio', '12 months');
  expect(screen.getByText('Feb 2026 – Jan 2027')).toBeOnTheScreen();

  billing.setMode('expired');
  await returnToForeground();

  expect(screen.getByRole('radio', { name: '7 days' })).toBeChecked();
  expect(screen.getByText('Jan 5 – 11')).toBeOnTheScreen();
});

test('a locked range stays closed when the paywall is dismissed', async () => {
  await renderStats({ tasks: [createDoneTask()] });

  await pressControl('radio', '30 days, needs Premium');
  await pressButton('Close');

  expect(screen.getByRole('radio', { name: '7 days' })).toBeChecked();
});

test('a locked range opens after a purchase', async () => {
  await renderStats({ tasks: [createDoneTask()] });

  await pressControl('radio', '30 days, needs Premium');
  await pressButton(/^Subscribe/);

  expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();
});
