import { act, screen } from '@testing-library/react-native';
import { SLOW_RESPONSE_MS } from '../../dev/billing.fake';
import { PREMIUM_STATUS } from '../support/launchStore';
import {
  getButton,
  pressButton,
  pressControl,
  waitForAnimations,
} from '../support/interactions';
import { openPaywall } from '../support/paywall';
import {
  advanceTime,
  readStored,
  relaunchApp,
  returnToForeground,
} from '../support/renderApp';

async function subscribeInMode(mode) {
  const services = await openPaywall();
  services.billing.setMode(mode);
  await pressControl('radio', /^Weekly/);
  await pressButton('Subscribe');
  return services;
}

describe('a successful purchase', () => {
  test('shows the subscribed state', async () => {
    await subscribeInMode('ok');

    expect(screen.getByText(/^Everything is unlocked/)).toBeOnTheScreen();
  });

  test('shows the plan and its expiry in Settings', async () => {
    await subscribeInMode('ok');

    await pressButton('Done');

    expect(screen.getByText('Weekly Premium')).toBeOnTheScreen();
    expect(screen.getByText('Paid until Jan 18')).toBeOnTheScreen();
  });
});

describe('an unanswered purchase', () => {
  test('says that it is waiting, also in a reopened paywall', async () => {
    const { billing } = await subscribeInMode('silent');
    await pressButton('Close');
    billing.setMode('ok');

    await pressButton(/^Plan/);

    expect(screen.getByText('Waiting for the store…')).toBeOnTheScreen();
    expect(getButton('Subscribe')).toBeDisabled();
    expect(getButton('Restore')).toBeDisabled();
  });

  test('still applies after Close', async () => {
    const services = await subscribeInMode('slow');

    await pressButton('Close');
    await advanceTime(SLOW_RESPONSE_MS);

    expect(readStored(services, 'settings').premiumActive).toBe(true);
    expect(screen.getByText(/^Premium is active/)).toBeOnTheScreen();
  });

  test('reports a refusal that arrives after Close', async () => {
    const { billing } = await openPaywall();
    let rejectPurchase;
    billing.purchase = () =>
      new Promise((_resolve, reject) => (rejectPurchase = reject));
    await pressButton('Subscribe');
    await pressButton('Close');

    await act(async () => rejectPurchase(new Error('Declined')));

    expect(screen.getByText(/purchase didn't go through/)).toBeOnTheScreen();
  });
});

describe('a failed purchase', () => {
  test('says that a refused one did not go through, without naming the connection', async () => {
    await subscribeInMode('refuse');

    expect(screen.getByText('Store unavailable')).toBeOnTheScreen();
    expect(screen.getByText(/didn't go through/)).toBeOnTheScreen();
    expect(screen.queryByText(/connection/)).toBeNull();
  });

  test('names the connection when the store is unreachable', async () => {
    await subscribeInMode('offline');

    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  });

  test('returns to the selected plan on a retry', async () => {
    await subscribeInMode('refuse');

    await pressButton('Try again');

    expect(screen.getByRole('radio', { name: /^Weekly/ })).toBeChecked();
  });
});

test('a cancelled purchase returns to the offer with no message', async () => {
  await subscribeInMode('cancelled');

  expect(getButton('Subscribe')).toBeEnabled();
  expect(screen.queryByText(/Store unavailable/)).toBeNull();
});

describe('a pending purchase', () => {
  test('offers no second purchase in a reopened paywall', async () => {
    await subscribeInMode('pending');
    await pressButton('Done');

    await pressButton(/^Plan/);

    expect(screen.getByText(/^Weekly Premium starts by/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });

  test('shows in Settings after a restart', async () => {
    await relaunchApp(await subscribeInMode('pending'));

    await pressButton('Settings');

    expect(screen.getByText('Waiting for approval')).toBeOnTheScreen();
  });

  test('unlocks Premium when it is approved', async () => {
    const { billing } = await subscribeInMode('pending');

    act(() => billing.approvePendingPurchase());
    await waitForAnimations();

    expect(screen.getByText(/^Everything is unlocked/)).toBeOnTheScreen();
  });

  test('returns to the offer when it is declined', async () => {
    const { billing } = await subscribeInMode('pending');

    billing.declinePendingPurchase();
    await returnToForeground();

    expect(getButton('Subscribe')).toBeEnabled();
  });
});

describe('a suspended plan', () => {
  test("turns a purchase into the store's subscription page", async () => {
    const { billing } = await subscribeInMode('suspended');

    expect(billing.getManagementOpenCount()).toBe(1);
  });

  test('replaces the offer', async () => {
    await openPaywall('suspended');

    await returnToForeground();

    expect(getButton('Manage subscription')).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });
});

describe('a subscriber', () => {
  test('switches to the other plan at the price shown', async () => {
    await subscribeInMode('ok');
    expect(screen.getByText('$29.99 per year')).toBeOnTheScreen();

    await pressButton(/^Switch to Yearly/);

    expect(screen.getByText('Yearly Premium')).toBeOnTheScreen();
  });

  test('is told when the store defers a switch', async () => {
    const { billing } = await openPaywall('ok', { isPremium: true });
    billing.purchase = async () => ({
      ...PREMIUM_STATUS,
      outcome: 'purchased',
    });

    await pressButton(/^Switch to Weekly/);

    expect(
      screen.getByText('Weekly Premium starts when your current period ends'),
    ).toBeOnTheScreen();
  });

  test('keeps the current plan in Settings while a switch is pending', async () => {
    await openPaywall('pending', { isPremium: true });

    await pressButton(/^Switch to Weekly/);
    await pressButton('Done');

    expect(screen.getByText('Yearly Premium')).toBeOnTheScreen();
    expect(screen.getByText('Switch waiting for approval')).toBeOnTheScreen();
  });

  test('can retry loading the other plan', async () => {
    const { billing } = await openPaywall('offline', { isPremium: true });
    billing.setMode('ok');

    await pressButton(/^Switch plan/);

    expect(getButton(/^Switch to Weekly/)).toBeEnabled();
  });
});
