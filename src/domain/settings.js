import { DEFAULT_FOCUS_MINUTES } from '../constants/limits';

/** @param {0 | 1} weekStart the first weekday in the device's region */
export function createDefaultSettings(weekStart) {
  return {
    weekStart,
    defaultFocusMin: DEFAULT_FOCUS_MINUTES,
    remindersOn: true,
    theme: 'system',
    premiumActive: false,
    premiumExpiresAt: null,
    premiumPlan: null,
    premiumPendingPurchase: null,
  };
}

/** The settings that a backup carries and that Erase resets. */
export function getPreferences(settings) {
  const { weekStart, defaultFocusMin, remindersOn, theme } = settings;
  return { weekStart, defaultFocusMin, remindersOn, theme };
}
