import { act, fireEvent, screen } from '@testing-library/react-native';
import { BILLING_TIMEOUT_MS } from '../../src/constants/limits';
import {
  pressButton,
  pressControl,
  waitForAnimations,
} from '../support/interactions';
import { advanceTime, readStored, renderApp } from '../support/renderApp';

const SLOW_RESPONSE_MS = 3000;

const getButton = name => screen.getByRole('button', { name });

async function openPaywall(mode = 'ok', options) {
  const services = await renderApp(options);
  services.billing.setMode(mode);
  await pressButton('Settings');
  await pressButton(/^Plan/);
  return services;
}

test('preselects the yearly plan, with its price and terms', async () => {
  await openPaywall();

  expect(
    screen.getByRole('radio', { name: 'Yearly, $29.99 per year' }),
  ).toBeChecked();
  expect(screen.getByText(/^Renews at \$29.99 per year/)).toBeOnTheScreen();
});

test('the terms follow the selected plan', async () => {
  await openPaywall();

  await pressControl('radio', 'Weekly, $1.99 per week');

  expect(screen.getByText(/^Renews at \$1.99 per week/)).toBeOnTheScreen();
});

test('a purchase shows the subscribed state, and the plan in Settings', async () => {
  await openPaywall();

  await pressControl('radio', /^Weekly/);
  await pressButton('Subscribe');
  expect(screen.getByText(/^Everything is unlocked/)).toBeOnTheScreen();
  await pressButton('Done');

  expect(screen.getByText('Weekly Premium')).toBeOnTheScreen();
  expect(screen.getByText('Paid until Jan 18')).toBeOnTheScreen();
});

test('a slow store keeps the buttons disabled until it answers', async () => {
  await openPaywall('slow');
  expect(getButton('Subscribe')).toBeDisabled();
  expect(getButton('Restore')).toBeDisabled();

  await advanceTime(SLOW_RESPONSE_MS);
  await pressButton('Subscribe');

  expect(getButton('Subscribe')).toBeBusy();
  expect(getButton('Restore')).toBeDisabled();
});

test('a silent store ends in "Store unavailable"', async () => {
  await openPaywall('silent');

  await advanceTime(BILLING_TIMEOUT_MS);

  expect(screen.getByText('Store unavailable')).toBeOnTheScreen();
});

test.each(['offline', 'refuse'])(
  'a retry recovers from mode %s',
  async mode => {
    const { billing } = await openPaywall(mode);
    expect(screen.getByText('Store unavailable')).toBeOnTheScreen();

    billing.setMode('ok');
    await pressButton('Try again');

    expect(getButton('Subscribe')).toBeEnabled();
  },
);

test('a refused purchase shows "Store unavailable"', async () => {
  const { billing } = await openPaywall();
  billing.setMode('refuse');

  await pressButton('Subscribe');

  expect(screen.getByText('Store unavailable')).toBeOnTheScreen();
});

test('a cancelled purchase changes nothing', async () => {
  const { storage } = await openPaywall('cancelled');
  const expectedEntries = storage.getEntries();

  await pressButton('Subscribe');

  expect(getButton('Subscribe')).toBeEnabled();
  expect(storage.getEntries()).toEqual(expectedEntries);
});

test('a pending purchase waits, and unlocks when it is approved', async () => {
  const { billing } = await openPaywall('pending');

  await pressButton('Subscribe');
  expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
  act(() => billing.approvePendingPurchase());
  await waitForAnimations();

  expect(screen.getByText(/^Everything is unlocked/)).toBeOnTheScreen();
});

test('Close works while the prices load', async () => {
  await openPaywall('silent');

  await pressButton('Close');

  expect(screen.queryByText('Sorrel Premium')).toBeNull();
});

test('a double tap on Close closes only the paywall', async () => {
  await openPaywall('silent');
  const closeButton = getButton('Close');

  act(() => {
    fireEvent.press(closeButton);
    fireEvent.press(closeButton);
  });
  await waitForAnimations();

  expect(screen.queryByText('Sorrel Premium')).toBeNull();
  expect(screen.getByText('Preferences')).toBeOnTheScreen();
});

test('a purchase that completes after Close still applies', async () => {
  const services = await openPaywall();
  services.billing.setMode('slow');
  await pressButton('Subscribe');

  await pressButton('Close');
  await advanceTime(SLOW_RESPONSE_MS);

  expect(readStored(services, 'settings').premiumActive).toBe(true);
  expect(screen.getByText('Preferences')).toBeOnTheScreen();
});

test('a subscriber sees the plan while offline', async () => {
  await openPaywall('offline', { isPremium: true });

  expect(screen.getByText('Yearly Premium')).toBeOnTheScreen();
});

test('a subscriber can manage the plan', async () => {
  const { billing } = await openPaywall('offline', { isPremium: true });

  await pressButton('Manage subscription');

  expect(billing.getManagementOpenCount()).toBe(1);
});

test('links to the terms', async () => {
  await openPaywall();

  await pressButton('Terms');

  expect(screen.getByText('Renewal and cancelling')).toBeOnTheScreen();
});
