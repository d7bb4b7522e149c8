import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../App';
import { createFakeBilling } from '../../dev/billing.fake';
import { createFakeClock } from '../../dev/clock.fake';
import { createFakeServices } from '../../dev/createFakeServices';
import {
  createStoredEntries,
  getBillingStatus,
  PREMIUM_SETTINGS,
} from '../../dev/createStoredEntries';
import { FakeDateTimePicker } from '../../dev/DateTimePicker.fake';
import { createFakeNotifier } from '../../dev/notifier.fake';
import { createFakeStorage } from '../../dev/storage.fake';
import { NOW } from './records';

/** Runs the timers and the promises of the next `durationMs`. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function launchApp(services) {
  AppState.addEventListener.mockClear();
  render(<App services={services} />);
  await advanceTime(0);
}

/**
 * Launches the app on fakes at `now`, and returns them.
 * @param {object} [options.data] stored collections and partial settings; none is a fresh install
 * @param {string} [options.permission] the notification permission
 * @param {(services: object) => void} [options.prepareServices] runs before the launch
 */
export async function renderApp({
  data,
  now = NOW,
  isPremium = false,
  permission,
  prepareServices,
} = {}) {
  jest.useFakeTimers({ now });
  const settings = { ...(isPremium && PREMIUM_SETTINGS), ...data?.settings };
  const entries =
    data || isPremium ? createStoredEntries({ ...data, settings }) : {};
  const clock = createFakeClock();
  const services = createFakeServices({
    clock,
    storage: createFakeStorage(entries),
    notifier: createFakeNotifier({ clock, permission }),
    billing: createFakeBilling({ clock, status: getBillingStatus(entries) }),
    DateTimePicker: FakeDateTimePicker,
  });
  prepareServices?.(services);
  await launchApp(services);
  return services;
}

/** Kills the app, lets `durationMs` pass, and launches it on the same services. */
export async function relaunchApp(services, durationMs = 0) {
  screen.unmount();
  jest.setSystemTime(Date.now() + durationMs);
  await launchApp(services);
}

/** Lets `durationMs` pass with no timer running, as in the background. */
export function suspendApp(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

export async function returnToForeground() {
  act(() =>
    AppState.addEventListener.mock.calls
      .filter(([eventName]) => eventName === 'change')
      .forEach(([, listener]) => listener('active')),
  );
  await advanceTime(0);
}

export function readStored({ storage }, key) {
  return JSON.parse(storage.get(key) ?? '[]');
}
