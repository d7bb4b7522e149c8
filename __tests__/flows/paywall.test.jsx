import { act, fireEvent, screen } from '@testing-library/react-native';
import { SLOW_RESPONSE_MS } from '../../dev/billing.fake';
import { BILLING_TIMEOUT_MS } from '../../src/constants/limits';
import {
  getButton,
  pressButton,
  pressControl,
  waitForAnimations,
} from '../support/interactions';
import { openPaywall } from '../support/paywall';
import { advanceTime } from '../support/renderApp';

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

test('a slow store keeps the buttons disabled until it answers', async () => {
  await openPaywall('slow');
  expect(getButton('Subscribe')).toBeDisabled();
  expect(getButton('Restore')).toBeDisabled();

  await advanceTime(SLOW_RESPONSE_MS);

  expect(getButton('Subscribe')).toBeEnabled();
  expect(getButton('Restore')).toBeEnabled();
});

test.each([
  ['offline', /^Check your connection/],
  ['refuse', /^No purchase went through/],
])('prices that fail to load in mode %s say %s', async (mode, message) => {
  await openPaywall(mode);

  expect(screen.getByText(message)).toBeOnTheScreen();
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

test('a subscriber sees the plan while offline', async () => {
  await openPaywall('offline', { isPremium: true });

  expect(screen.getByText('Yearly Premium')).toBeOnTheScreen();
});

test('a subscriber can manage the plan', async () => {
  const { billing } = await openPaywall('offline', { isPremium: true });

  await pressButton('Manage subscription');

  expect(billing.getManagementOpenCount()).toBe(1);
});
