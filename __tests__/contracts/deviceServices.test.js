import { createFakeClock } from '../../dev/clock.fake';
import { createFakeDeviceLocale } from '../../dev/deviceLocale.fake';
import { createFakeHaptics } from '../../dev/haptics.fake';
import { createFakeSplash } from '../../dev/splash.fake';
import { createClock } from '../../src/adapters/clock';
import { loadPlatform } from './native/platform';

const NOW = new Date(2027, 0, 11, 9);

describe.each([
  ['adapter', createClock],
  ['fake', createFakeClock],
])('clock %s', (_name, create) => {
  test('follows the system time', () => {
    jest.useFakeTimers({ now: NOW });
    const clock = create();
    jest.advanceTimersByTime(60000);

    expect(clock.getNow()).toEqual(new Date(2027, 0, 11, 9, 1));
  });
});

test('the fake clock keeps running after it is set and advanced', () => {
  jest.useFakeTimers({ now: NOW });
  const clock = createFakeClock();
  clock.setNow(new Date(2027, 0, 12, 9));
  clock.advanceBy(60000);
  jest.advanceTimersByTime(60000);

  expect(clock.getNow()).toEqual(new Date(2027, 0, 12, 9, 2));
});

function setUpLocaleAdapter() {
  const native = { getCountry: jest.fn(), uses24HourClock: jest.fn() };
  loadPlatform('ios', () => ({ RNLocalize: native }));
  const { createDeviceLocale } = require('../../src/adapters/deviceLocale');
  return {
    deviceLocale: createDeviceLocale(),
    setRegion(region, { uses24HourClock }) {
      native.getCountry.mockReturnValue(region);
      native.uses24HourClock.mockReturnValue(uses24HourClock);
    },
  };
}

function setUpLocaleFake() {
  const deviceLocale = createFakeDeviceLocale();
  return {
    deviceLocale,
    setRegion: (_region, values) => deviceLocale.setPreferences(values),
  };
}

describe.each([
  ['adapter', setUpLocaleAdapter],
  ['fake', setUpLocaleFake],
])('deviceLocale %s', (_name, setUp) => {
  test.each([
    ['US', 'MDY', false, 0],
    ['GB', 'DMY', true, 1],
    ['BR', 'DMY', true, 0],
    ['CN', 'MDY', true, 1],
    ['EG', 'DMY', false, 0],
    ['UN', 'DMY', false, 1],
  ])(
    'follows a change of region to %s',
    (region, dateOrder, uses24HourClock, weekStart) => {
      const { deviceLocale, setRegion } = setUp();
      const expected = { dateOrder, uses24HourClock, weekStart };
      deviceLocale.getPreferences();
      setRegion(region, expected);

      expect(deviceLocale.getPreferences()).toEqual(expected);
    },
  );
});

function setUpHapticsAdapter() {
  const eventByType = { impactLight: 'tick', notificationSuccess: 'success' };
  const events = [];
  loadPlatform('ios', () => ({
    RNHapticFeedback: { trigger: type => events.push(eventByType[type]) },
  }));
  const { createHaptics } = require('../../src/adapters/haptics');
  return { ...createHaptics(), getEvents: () => events };
}

test.each([
  ['adapter', setUpHapticsAdapter],
  ['fake', createFakeHaptics],
])('the haptics %s triggers one effect for each call', (_name, setUp) => {
  const haptics = setUp();
  haptics.triggerTick();
  haptics.triggerSuccess();

  expect(haptics.getEvents()).toEqual(['tick', 'success']);
});

function setUpSplashAdapter() {
  const hide = jest.fn(async () => {});
  loadPlatform('ios', () => ({ RNBootSplash: { hide } }));
  const { createSplash } = require('../../src/adapters/splash');
  return { ...createSplash(), isHidden: () => hide.mock.calls.length > 0 };
}

test.each([
  ['adapter', setUpSplashAdapter],
  ['fake', createFakeSplash],
])('the splash %s stays until it is hidden', async (_name, setUp) => {
  const splash = setUp();
  expect(splash.isHidden()).toBe(false);

  await splash.hide();
  expect(splash.isHidden()).toBe(true);
});
