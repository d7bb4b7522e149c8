import { createPressChannel } from '../src/adapters/pressChannel';

function sortByTime(notifications) {
  return notifications.sort((first, second) => first.at - second.at);
}

export function createFakeNotifier({
  clock,
  permission = 'undetermined',
  promptAnswer = 'granted',
  canScheduleExactly = true,
}) {
  const system = { permission, promptAnswer, canScheduleExactly };
  const pendingById = new Map();
  const deliveredById = new Map();
  const openedSettings = [];
  const { publishPress, subscribeToPress } = createPressChannel();
  let handleEvent;
  let countdown = null;
  let wereExactAlarmsExplained = false;
  let permissionRequestCount = 0;

  const isFuture = epochMs => epochMs > clock.getNow().getTime();
  const isGranted = () => system.permission === 'granted';

  function deliverNotification(id) {
    if (!pendingById.has(id)) {
      throw new Error(`No pending notification has id "${id}"`);
    }
    if (isGranted()) {
      deliveredById.set(id, pendingById.get(id));
    }
    pendingById.delete(id);
  }

  function deliverDueNotifications() {
    const nowMs = clock.getNow().getTime();
    sortByTime(
      Array.from(pendingById.values()).filter(({ at }) => at <= nowMs),
    ).forEach(({ id }) => deliverNotification(id));
  }

  function getPending() {
    deliverDueNotifications();
    return sortByTime(Array.from(pendingById.values()));
  }

  function getDelivered() {
    deliverDueNotifications();
    return Array.from(deliveredById.values());
  }

  return {
    getPermission: async () => system.permission,

    async requestPermission() {
      permissionRequestCount += 1;
      if (system.permission === 'undetermined') {
        system.permission = system.promptAnswer;
      }
      return system.permission;
    },

    async schedule(notification) {
      deliverDueNotifications();
      if (isGranted() && isFuture(notification.at)) {
        pendingById.set(notification.id, notification);
      }
    },

    async display(notification) {
      deliveredById.set(notification.id, notification);
    },

    async cancel(id) {
      deliverDueNotifications();
      pendingById.delete(id);
    },

    async withdraw(id) {
      deliveredById.delete(id);
    },

    pendingCount: async () => getPending().length,
    getPendingIds: async () => getPending().map(({ id }) => id),
    listPending: async () => getPending().map(({ id, at }) => ({ id, at })),
    listDeliveredIds: async () => getDelivered().map(({ id }) => id),

    async clearDelivered() {
      deliverDueNotifications();
      deliveredById.clear();
      countdown = null;
    },

    subscribeToPress,

    setEventHandler(handler) {
      handleEvent = handler;
    },

    canScheduleExactly: async () => system.canScheduleExactly,
    wereExactAlarmsExplained: async () => wereExactAlarmsExplained,

    async markExactAlarmsExplained() {
      wereExactAlarmsExplained = true;
    },

    async openExactAlarmSettings() {
      openedSettings.push('exactAlarms');
    },

    async openSettings() {
      openedSettings.push('notifications');
    },

    async showCountdown({ title, endsAt }) {
      if (isGranted() && isFuture(endsAt)) {
        countdown = { title, endsAt };
      }
    },

    async hideCountdown() {
      countdown = null;
    },

    /** Ascending by `at`. */
    getPending,

    getDelivered,

    getCountdown: () =>
      countdown && isFuture(countdown.endsAt) ? countdown : null,

    fire: deliverNotification,

    press(id) {
      deliverDueNotifications();
      deliveredById.delete(id);
      publishPress(id);
    },

    /** @param {'done' | 'snooze'} actionId */
    pressAction(notificationId, actionId) {
      deliverDueNotifications();
      deliveredById.delete(notificationId);
      return handleEvent({ notificationId, actionId });
    },

    setPermission(value) {
      deliverDueNotifications();
      system.permission = value;
    },

    setPromptAnswer(value) {
      system.promptAnswer = value;
    },

    setCanScheduleExactly(value) {
      system.canScheduleExactly = value;
    },

    getPermissionRequestCount: () => permissionRequestCount,
    getOpenedSettings: () => [...openedSettings],
  };
}
