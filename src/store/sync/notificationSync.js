import {
  deriveNotifications,
  deriveTimerAlert,
} from '../../domain/reminders/deriveNotifications';
import { i18n } from '../../localization/i18n';

function describeNotification({ id, kind, at, title }) {
  return {
    id,
    at,
    title: title ?? i18n.t(`notifications.${kind}.title`),
    body: i18n.t(`notifications.${kind}.body`),
  };
}

function isSameNotification(first, second) {
  return (
    first?.at === second?.at &&
    first?.kind === second?.kind &&
    first?.title === second?.title
  );
}

/**
 * Returns the one function that makes the notifier match the store. Calls run
 * one after the other, so a slow call cannot overwrite a later result.
 */
export function createNotificationSync(store, { notifier, clock }) {
  // Empty at launch, so every notification is scheduled again in the current zone.
  const scheduledById = new Map();
  let shownCountdown;
  let queue = Promise.resolve();

  async function resolvePermission(shouldPrompt) {
    const permission = await notifier.getPermission();
    return permission === 'undetermined' && shouldPrompt
      ? notifier.requestPermission()
      : permission;
  }

  /**
   * True when the time of `id` has come, but the system has not delivered it:
   * an inexact alarm is late, and the timer completes at the instant of its alert.
   */
  function isAwaitingDelivery(id) {
    const notification = scheduledById.get(id);
    if (!notification || notification.at > clock.getNow().getTime()) {
      return false;
    }
    return (
      ['focus', 'break'].includes(notification.kind) ||
      deriveNotifications(store.getState(), new Date(notification.at - 1)).some(
        expected =>
          expected.id === id && isSameNotification(expected, notification),
      )
    );
  }

  async function reconcilePending(notifications) {
    const pendingIds = new Set(await notifier.getPendingIds());
    const expectedIds = new Set(notifications.map(({ id }) => id));
    for (const id of pendingIds) {
      if (!expectedIds.has(id) && !isAwaitingDelivery(id)) {
        await notifier.cancel(id);
        scheduledById.delete(id);
      }
    }
    for (const notification of notifications) {
      const { id } = notification;
      const isCurrent = isSameNotification(scheduledById.get(id), notification);
      if (!pendingIds.has(id) || !isCurrent) {
        await notifier.schedule(describeNotification(notification));
        scheduledById.set(id, notification);
      }
    }
  }

  async function reconcileCountdown(alert) {
    if (
      shownCountdown !== undefined &&
      isSameNotification(shownCountdown, alert)
    ) {
      return;
    }
    if (alert) {
      const title = i18n.t(`notifications.${alert.kind}.countdown`);
      await notifier.showCountdown({ title, endsAt: alert.at });
    } else {
      await notifier.hideCountdown();
    }
    shownCountdown = alert;
  }

  async function reconcileNotifications(canPrompt) {
    const state = store.getState();
    const notifications = deriveNotifications(state, clock.getNow());
    const isNeeded = notifications.length > 0;
    const notificationPermission = await resolvePermission(
      canPrompt && isNeeded,
    );
    const isGranted = notificationPermission === 'granted';
    await reconcilePending(isGranted ? notifications : []);
    await reconcileCountdown(isGranted ? deriveTimerAlert(state) : null);
    const canScheduleExactly = await notifier.canScheduleExactly();
    store.setState({
      notificationPermission,
      canScheduleExactly,
      needsExactAlarms: isGranted && isNeeded && !canScheduleExactly,
    });
  }

  /** `canPrompt` allows the system's permission prompt; it is false at launch. */
  return function syncNotifications({ canPrompt }) {
    queue = queue
      .then(() => reconcileNotifications(canPrompt))
      .catch(cause =>
        store.setState({ failure: { kind: 'notifications', cause } }),
      );
    return queue;
  };
}
