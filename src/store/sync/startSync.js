import { shallow } from 'zustand/vanilla/shallow';
import { getCompletionExpiryMs } from '../../domain/focus/completion';
import { deriveTimerAlert } from '../../domain/reminders/deriveNotifications';
import { addDays, toLocalInstant } from '../../utils/dates';

const WATCHED_KEYS = [
  'tasks',
  'habitChecks',
  'focusSessions',
  'focusBreak',
  'settings',
];

/** The first of midnight, the timer's end, and the expiry of its completion view or of the subscription. */
function findNextDeadline(state, afterMs) {
  const deadlines = [
    toLocalInstant(addDays(state.today, 1), '00:00').getTime(),
    deriveTimerAlert(state)?.at,
    getCompletionExpiryMs(state.focusSessions),
    Date.parse(state.settings.premiumExpiresAt),
  ];
  return Math.min(...deadlines.filter(deadline => deadline > afterMs));
}

/** True for the changes that only a user makes and that can add a notification. */
function canRequestPermission(state, previousState) {
  return (
    state.tasks !== previousState.tasks ||
    (deriveTimerAlert(state) !== null && !deriveTimerAlert(previousState)) ||
    (state.settings.remindersOn && !previousState.settings.remindersOn)
  );
}

/**
 * Keeps `store` in step with the clock, the device's settings, the notifier and
 * billing. Call `refresh` when the app returns to the foreground, and `suspend`
 * when it leaves.
 */
export function startSync(store, services) {
  const { clock, deviceLocale, billing } = services;
  const { advanceTimer, refreshPremium, applyPremiumStatus } = store.actions;
  const { syncNotifications } = store.actions;
  let deadlineTimeoutId;
  let refreshedAtMs;

  // A deadline that has passed since the last refresh is still due.
  function scheduleNextRefresh() {
    clearTimeout(deadlineTimeoutId);
    const nowMs = clock.getNow().getTime();
    const deadline = findNextDeadline(
      store.getState(),
      Math.min(refreshedAtMs, nowMs),
    );
    deadlineTimeoutId = setTimeout(refreshState, Math.max(0, deadline - nowMs));
  }

  function refreshState() {
    refreshedAtMs = clock.getNow().getTime();
    const locale = deviceLocale.getPreferences();
    if (!shallow(locale, store.getState().locale)) {
      store.setState({ locale });
    }
    advanceTimer();
    refreshPremium();
    scheduleNextRefresh();
    return syncNotifications();
  }

  function enterForeground() {
    store.setState({ isForeground: true });
    return refreshState();
  }

  function leaveForeground() {
    store.setState({ isForeground: false });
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
  enterForeground();

  function stopSync() {
    leaveForeground();
    clearTimeout(deadlineTimeoutId);
    unsubscribeFromStore();
    unsubscribeFromBilling();
  }

  return { refresh: enterForeground, suspend: leaveForeground, stop: stopSync };
}
