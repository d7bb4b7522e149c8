import { shallow } from 'zustand/vanilla/shallow';
import { deriveTimerAlert } from '../../domain/reminders/deriveNotifications';
import { addDays, getLocalDate, toLocalInstant } from '../../utils/dates';
import { createNotificationSync } from './notificationSync';

const WATCHED_KEYS = [
  'tasks',
  'habitChecks',
  'focusSessions',
  'focusBreak',
  'settings',
];

/** Milliseconds until midnight, the timer's end or the subscription's expiry. */
function getDelayToNextDeadline(state, now) {
  const deadlines = [
    toLocalInstant(addDays(getLocalDate(now), 1), '00:00').getTime(),
    deriveTimerAlert(state)?.at,
    Date.parse(state.settings.premiumExpiresAt),
  ];
  const nowMs = now.getTime();
  return Math.min(...deadlines.filter(deadline => deadline > nowMs)) - nowMs;
}

/** True for the changes that only a user makes and that can add a notification. */
function canRequestPermission(state, previousState) {
  return (
    state.tasks !== previousState.tasks ||
    state.focusSessions.length > previousState.focusSessions.length ||
    (state.settings.remindersOn && !previousState.settings.remindersOn)
  );
}

/**
 * Keeps `store` in step with the clock, the device's settings, the notifier and
 * billing. Call `refresh` when the app returns to the foreground.
 */
export function startSync(store, services) {
  const { clock, deviceLocale, billing } = services;
  const { advanceTimer, refreshPremium, applyPremiumStatus } = store.actions;
  const syncNotifications = createNotificationSync(store, services);
  let deadlineTimeoutId;

  function scheduleNextRefresh() {
    clearTimeout(deadlineTimeoutId);
    const delayMs = getDelayToNextDeadline(store.getState(), clock.getNow());
    deadlineTimeoutId = setTimeout(refreshState, delayMs);
  }

  function refreshState() {
    const locale = deviceLocale.getPreferences();
    if (!shallow(locale, store.getState().locale)) {
      store.setState({ locale });
    }
    advanceTimer();
    refreshPremium();
    scheduleNextRefresh();
    return syncNotifications({ canPrompt: false });
  }

  const unsubscribeFromStore = store.subscribe((state, previousState) => {
    if (WATCHED_KEYS.some(key => state[key] !== previousState[key])) {
      scheduleNextRefresh();
      syncNotifications({
        canPrompt: canRequestPermission(state, previousState),
      });
    }
  });
  const unsubscribeFromBilling = billing.subscribeToStatus(applyPremiumStatus);
  refreshState();

  function stopSync() {
    clearTimeout(deadlineTimeoutId);
    unsubscribeFromStore();
    unsubscribeFromBilling();
  }

  return { refresh: refreshState, stop: stopSync };
}
