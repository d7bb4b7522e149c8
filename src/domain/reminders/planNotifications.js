import { MAX_PENDING_NOTIFICATIONS } from '../../constants/limits';
import { getLocalDate, MILLISECONDS_PER_DAY } from '../../utils/dates';
import { deriveNotifications, deriveTimerAlert } from './deriveNotifications';
import { isTimerAlertId, parseReminderId, REFILL_ID } from './notificationIds';
import { findOpenReminderTask } from './openReminders';

// A notification is late while it is still pending after its time. Android
// delivers alarms of the same minute one by one, and an inexact one up to an
// hour late, so cancelling every late one would lose reminders.

// The library itself discards an alarm that is later than this.
const MAX_REMINDER_DELAY_MS = MILLISECONDS_PER_DAY;
// After this delay, the alert would only repeat the completion view.
const MAX_FOREGROUND_ALERT_DELAY_MS = 5000;
// The timer's alert and the refill notice always need a slot.
const MAX_LATE_COUNT = MAX_PENDING_NOTIFICATIONS - 2;

function isOpenReminderId(state, id) {
  return (
    state.settings.remindersOn &&
    findOpenReminderTask(state, parseReminderId(id)) !== null
  );
}

function shouldStayPending(state, id, delayMs) {
  const isAlert = isTimerAlertId(id);
  const maxDelayMs =
    isAlert && state.isForeground
      ? MAX_FOREGROUND_ALERT_DELAY_MS
      : MAX_REMINDER_DELAY_MS;
  return (
    delayMs >= 0 &&
    delayMs <= maxDelayMs &&
    (isAlert || isOpenReminderId(state, id))
  );
}

/**
 * Android drops an app's new notifications once 50 are in the tray. One dated
 * after `today` was delivered under a wrong clock, and supersedes nothing.
 */
function isSuperseded(id, deliveredIds, today) {
  const { taskId, date } = parseReminderId(id);
  return deliveredIds
    .map(parseReminderId)
    .some(
      other =>
        other?.taskId === taskId && other.date > date && other.date <= today,
    );
}

function listWithdrawnIds(state, deliveredIds, now) {
  const today = getLocalDate(now);
  return deliveredIds.filter(id => {
    if (id === REFILL_ID) {
      return state.isForeground;
    }
    if (isTimerAlertId(id)) {
      return deriveTimerAlert(state)?.at > now.getTime();
    }
    // Android also lists the countdown and its own group summary.
    return (
      parseReminderId(id) !== null &&
      (!isOpenReminderId(state, id) || isSuperseded(id, deliveredIds, today))
    );
  });
}

/**
 * Compares the system's notifications with those derived from `state`.
 * @param state the store's, with `isForeground`
 * @param {{pending: {id: string, at: number}[], deliveredIds: string[],
 *   canScheduleExactly: boolean, keepsLate: boolean}} system
 * @returns {{expected: object[], cancelledIds: string[], withdrawnIds: string[],
 *   immediateAlert: ?object}} `immediateAlert` replaces an inexact alarm
 */
export function planNotifications(state, system, now) {
  const { pending, deliveredIds, canScheduleExactly, keepsLate } = system;
  const nowMs = now.getTime();
  const upcoming = deriveNotifications(state, now);
  const late = pending
    .filter(
      ({ id, at }) =>
        keepsLate &&
        shouldStayPending(state, id, nowMs - at) &&
        !deliveredIds.includes(id) &&
        !upcoming.some(notification => notification.id === id),
    )
    .slice(0, MAX_LATE_COUNT);
  const replacedAlert =
    state.isForeground && !canScheduleExactly
      ? late.find(({ id }) => isTimerAlertId(id))
      : undefined;
  const retained = late.filter(notification => notification !== replacedAlert);
  const expected =
    retained.length > 0
      ? deriveNotifications(
          state,
          now,
          MAX_PENDING_NOTIFICATIONS - retained.length,
        )
      : upcoming;
  const keptIds = new Set([...expected, ...retained].map(({ id }) => id));

  return {
    expected,
    cancelledIds: pending.map(({ id }) => id).filter(id => !keptIds.has(id)),
    withdrawnIds: listWithdrawnIds(state, deliveredIds, now),
    immediateAlert: replacedAlert
      ? { ...replacedAlert, kind: replacedAlert.id }
      : null,
  };
}
