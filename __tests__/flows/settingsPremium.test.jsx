import { screen } from '@testing-library/react-native';
import { PLAN_IDS } from '../../src/adapters/billingPlans';
import { BILLING_TIMEOUT_MS } from '../../src/constants/limits';
import { pressButton } from '../support/interactions';
import { openSettings } from '../support/navigation';
import { advanceTime, returnToForeground } from '../support/renderApp';

test('restores a purchase from another phone', async () => {
  const { billing } = await openSettings();
  await billing.purchase(PLAN_IDS[0]);

  await pressButton('Restore purchases');

  expect(screen.getByText('Premium restored')).toBeOnTheScreen();
  expect(screen.getByText('Weekly Premium')).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
  await openSettings();

  await pressButton('Restore purchases');

  expect(screen.getByText(/^No active subscription/)).toBeOnTheScreen();
  expect(screen.getByText('Free')).toBeOnTheScreen();
});

test('a restore that gets no answer ends, and keeps the last known plan', async () => {
  const { billing } = await openSettings({ isPremium: true });
  billing.setMode('silent');

  await pressButton('Restore purchases');
  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeBusy();
  await advanceTime(BILLING_TIMEOUT_MS);

  expect(screen.getByText(/^Store unavailable/)).toBeOnTheScreen();
  expect(screen.getByText('Yearly Premium')).toBeOnTheScreen();
});

test('a cancelled restore shows no message', async () => {
  const { billing } = await openSettings();
  billing.setMode('cancelled');

  await pressButton('Restore purchases');

  expect(screen.queryByText(/Store unavailable|No active/)).toBeNull();
});

test.each([
  ['offline', 'Store unavailable. Check your connection and try again.'],
  ['refuse', 'Store unavailable. Try again later.'],
  ['suspended', /^Your plan is paused or on hold/],
])('a restore in mode %s says "%s"', async (mode, message) => {
  const { billing } = await openSettings();
  billing.setMode(mode);

  await pressButton('Restore purchases');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('shows a suspended plan', async () => {
  const { billing } = await openSettings({ isPremium: true });

  billing.setMode('suspended');
  await returnToForeground();

  expect(screen.getByText('Paused or on hold')).toBeOnTheScreen();
});

test("Manage subscription opens the store's page", async () => {
  const { billing } = await openSettings();

  await pressButton('Manage subscription');

  expect(billing.getManagementOpenCount()).toBe(1);
});

test("says so when the store's page does not open", async () => {
  const { billing } = await openSettings();
  billing.openManagement = () => Promise.reject(new Error('No store app'));

  await pressButton('Manage subscription');

  expect(screen.getByText(/^Store unavailable/)).toBeOnTheScreen();
});
