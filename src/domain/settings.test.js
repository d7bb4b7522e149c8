import { createDefaultSettings, getPreferences } from './settings';

test("starts free, with reminders on, 25 minutes and the region's week start", () => {
  expect(createDefaultSettings(0)).toMatchObject({
    weekStart: 0,
    defaultFocusMin: 25,
    remindersOn: true,
    theme: 'system',
    premiumActive: false,
  });
});

test('leaves the premium fields out of the preferences', () => {
  expect(Object.keys(getPreferences(createDefaultSettings(1)))).toEqual([
    'weekStart',
    'defaultFocusMin',
    'remindersOn',
    'theme',
  ]);
});
