import {
  advanceSeconds,
  installFakeTimers,
  openStore,
  openStoreWith,
} from '../../../__tests__/support/launchStore';
import { MILLISECONDS_PER_MINUTE } from '../../utils/dates';

installFakeTimers();

async function runForTenMinutes() {
  const store = openStoreWith();
  store.actions.startFocus({ plannedMinutes: 25 });
  await advanceSeconds(600);
  return store;
}

function setClockBack(minuteCount) {
  jest.setSystemTime(Date.now() - minuteCount * MILLISECONDS_PER_MINUTE);
}

test.each([1, 10, 60, 2880])(
  'the elapsed time stays when the clock is set back %i minutes',
  async minuteCount => {
    const { actions } = await runForTenMinutes();

    setClockBack(minuteCount);

    expect(actions.stopFocus().session.activeSeconds).toBe(600);
  },
);

test('the time that passed during device sleep stays once it was shown', async () => {
  const { actions, services } = await runForTenMinutes();
  services.clock.advanceBy(5 * MILLISECONDS_PER_MINUTE);
  actions.advanceTimer();

  setClockBack(60);

  expect(actions.stopFocus().session.activeSeconds).toBe(900);
});

test('a corrected end survives a restart', async () => {
  const { actions, services } = await runForTenMinutes();
  setClockBack(60);

  actions.advanceTimer();

  expect(openStore(services).getState().focusSessions).toMatchObject([
    { state: 'running', endsAt: '2027-01-11T09:40:00.000-05:00' },
  ]);
});

test('a setback during a pause adds no time', async () => {
  const { actions } = await runForTenMinutes();
  actions.pauseFocus();
  setClockBack(5);

  actions.resumeFocus();

  expect(actions.stopFocus().session.activeSeconds).toBe(600);
});

test('a break keeps its elapsed time when the clock is set back', async () => {
  const { actions, getState } = openStoreWith();
  actions.startBreak();
  await advanceSeconds(120);
  setClockBack(60);

  actions.advanceTimer();

  expect(getState().focusBreak.endsAt).toBe('2027-01-11T09:20:00.000-05:00');
});

test('a passing second changes no state', async () => {
  const { actions, getState } = await runForTenMinutes();
  const expectedState = getState();

  actions.advanceTimer();

  expect(getState()).toBe(expectedState);
});
