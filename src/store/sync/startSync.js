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
 * Synchronizes `store` with the clock, the device's settings, the notifier and
 * billing. Call `refresh` when the app returns to the foreground, and `suspend`
 * when it leaves.
 */
export function startSync(store, services) {
  const { clock, deviceLocale, billing } = services;
  const { actions } = store;
  let deadlineTimeoutId;
  let refreshedAtMs;

  // A deadline between `refreshedAtMs` and now is unhandled, so its delay is 0.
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
    const now = clock.getNow();
    refreshedAtMs = now.getTime();
    const locale = deviceLocale.getPreferences();
    if (!shallow(locale, store.getState().locale)) {
      store.setState({ locale });
    }
    actions.refreshTimeState(now);
    actions.advanceTimer();
    actions.refreshPremium();
    scheduleNextRefresh();
    return actions.syncNotifications();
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
      actions.syncNotifications({
        canPrompt: canRequestPermission(state, previousState),
      });
    }
  });
  const unsubscribeFromBilling = billing.subscribeToStatus(
    actions.applyPremiumStatus,
  );
  enterForeground();

  function stopSync() {
    leaveForeground();
    clearTimeout(deadlineTimeoutId);
    unsubscribeFromStore();
    unsubscribeFromBilling();
  }

  return { refresh: enterForeground, suspend: leaveForeground, stop: stopSync };
}
