import { loadPlatform } from './native/platform';

test.each([
  ['US', 'MDY', false, 0],
  ['GB', 'DMY', true, 1],
  ['BR', 'DMY', true, 0],
  ['CN', 'MDY', true, 1],
  ['EG', 'DMY', false, 0],
  ['UN', 'DMY', false, 1],
])(
  'deviceLocale follows a change of region to %s',
  (region, dateOrder, uses24HourClock, weekStart) => {
    const native = { getCountry: jest.fn(), uses24HourClock: jest.fn() };
    loadPlatform('ios', () => ({ RNLocalize: native }));
    const { createDeviceLocale } = require('../../src/adapters/deviceLocale');
    const deviceLocale = createDeviceLocale();
    deviceLocale.getPreferences();

    native.getCountry.mockReturnValue(region);
    native.uses24HourClock.mockReturnValue(uses24HourClock);

    expect(deviceLocale.getPreferences()).toEqual({
      dateOrder,
      uses24HourClock,
      weekStart,
    });
  },
);

test.each([
  ['triggerTick', 'impactLight'],
  ['triggerSuccess', 'notificationSuccess'],
])('haptics.%s triggers %s', (methodName, expectedType) => {
  const trigger = jest.fn();
  loadPlatform('ios', () => ({ RNHapticFeedback: { trigger } }));

  require('../../src/adapters/haptics').createHaptics()[methodName]();

  expect(trigger.mock.calls.map(([type]) => type)).toEqual([expectedType]);
});
