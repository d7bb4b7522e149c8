import { shallow } from 'zustand/vanilla/shallow';
import { NOTIFIER_TIMEOUT_MS } from '../../constants/limits';
import { deriveTimerAlert } from '../../domain/reminders/deriveNotifications';
import { planNotifications } from '../../domain/reminders/planNotifications';
import { i18n } from '../../localization/i18n';
import { logError } from '../../utils/logError';
import { rejectAfterTimeout } from '../../utils/rejectAfterTimeout';
import { getUtcOffset } from '../../utils/timeZone';

const NOTHING_SCHEDULED = { expected: [], immediateAlert: null };

/** An iOS trigger is a wall-clock time, so a new offset moves it even if `at` is unchanged. */
function addUtcOffset(notification) {
  return { ...notification, utcOffset: getUtcOffset(notification.at) };
}

function describeNotification({ id, kind, at, title, isOverdue }) {
  return {
    id,
    kind,
    at,
    title: title ?? i18n.t(`notifications.${kind}.title`),
    body: i18n.t(`notifications.${isOverdue ? 'overdue' : kind}.body`),
  };
}

/**
 * Returns the one function that makes the notifier match the store. Its calls
 * must not overlap. It resolves to `{ errors, shouldPrompt }`.
 */
export function createReconciler(store, { notifier, clock }) {
  // Empty in a new process, which therefore schedules everything again: after a
  // force stop, Android lists alarms that it has already dropped.
  const scheduledById = new Map();
  // undefined while unknown, and null while hidden.
  let shownCountdown;
  let clearedReplacementCount = 0;
  let errors;

  /** Resolves to `{ value }`, or to null after a failure or a timeout. */
  async function callNotifier(methodName, argument) {
    try {
      const promise = notifier[methodName](argument);
      return { value: await rejectAfterTimeout(promise, NOTIFIER_TIMEOUT_MS) };
    } catch (cause) {
      logError(`notifier.${methodName}`, cause);
      errors.push(cause);
      return null;
    }
  }

  /** A failed read defaults to the value that cancels the fewest notifications. */
  async function readSystem() {
    const [permission, pending, deliveredIds, isExact] = await Promise.all([
      callNotifier('getPermission'),
      callNotifier('listPending'),
      callNotifier('listDeliveredIds'),
      callNotifier('canScheduleExactly'),
    ]);
    return {
      permission: permission?.value,
      pending: pending?.value ?? [...scheduledById.values()],
      deliveredIds: deliveredIds?.value ?? [],
      canScheduleExactly: isExact?.value ?? store.getState().canScheduleExactly,
    };
  }

  async function cancelNotification(id) {
    scheduledById.delete(id);
    await callNotifier('cancel', id);
  }

  async function scheduleNotification(notification) {
    scheduledById.delete(notification.id);
    if (await callNotifier('schedule', describeNotification(notification))) {
      scheduledById.set(notification.id, notification);
    }
  }

  async function clearDelivered(replacementCount) {
    shownCountdown = undefined;
    if (await callNotifier('clearDelivered')) {
      clearedReplacementCount = replacementCount;
    }
  }

  async function updateCountdown(alert) {
    if (shallow(shownCountdown, alert)) {
      return;
    }
    const result = await (alert
      ? callNotifier('showCountdown', {
          title: i18n.t(`notifications.${alert.kind}.countdown`),
          endsAt: alert.at,
        })
      : callNotifier('hideCountdown'));
    shownCountdown = result ? alert : undefined;
  }

  return async function reconcileNotifications() {
    errors = [];
    const system = await readSystem();
    const { pending, canScheduleExactly, permission = 'granted' } = system;
    const state = store.getState();
    const isGranted = permission === 'granted';
    const isReplaced = state.replacementCount !== clearedReplacementCount;
    const plan = planNotifications(
      state,
      { ...system, keepsLate: isGranted && !isReplaced },
      clock.getNow(),
    );
    const { expected, immediateAlert } = isGranted ? plan : NOTHING_SCHEDULED;
    const pendingIds = pending.map(({ id }) => id);
    const isScheduled = notification =>
      pendingIds.includes(notification.id) &&
      shallow(scheduledById.get(notification.id), notification);

    // Cancelling first keeps the count within the limit.
    await Promise.all([
      ...(isGranted ? plan.cancelledIds : pendingIds).map(cancelNotification),
      ...plan.withdrawnIds.map(id => callNotifier('withdraw', id)),
      isReplaced && clearDelivered(state.replacementCount),
    ]);
    await Promise.all([
      immediateAlert &&
        callNotifier('display', describeNotification(immediateAlert)),
      ...expected
        .map(addUtcOffset)
        .filter(item => !isScheduled(item))
        .map(scheduleNotification),
      updateCountdown(isGranted ? deriveTimerAlert(state) : null),
    ]);

    const hasNotifications = plan.expected.length > 0;
    store.setState({
      notificationPermission: system.permission ?? state.notificationPermission,
      canScheduleExactly,
      needsExactAlarms: isGranted && hasNotifications && !canScheduleExactly,
    });
    return {
      errors,
      shouldPrompt: hasNotifications && permission === 'undetermined',
    };
  };
}
