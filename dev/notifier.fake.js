import { createPressChannel } from '../src/adapters/pressChannel';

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
  let countdown = null;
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

  function listPending() {
    return Array.from(pendingById.values()).sort(
      (first, second) => first.at - second.at,
    );
  }

  function deliverDueNotifications() {
    listPending()
      .filter(({ at }) => !isFuture(at))
      .forEach(({ id }) => deliverNotification(id));
  }

  function getPending() {
    deliverDueNotifications();
    return listPending();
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

    async schedule({ id, at, title, body }) {
      deliverDueNotifications();
      if (isGranted() && isFuture(at)) {
        pendingById.set(id, { id, at, title, body });
      }
    },

    async cancel(id) {
      deliverDueNotifications();
      pendingById.delete(id);
    },

    pendingCount: async () => getPending().length,
    getPendingIds: async () => getPending().map(({ id }) => id),

    async clearDelivered() {
      deliverDueNotifications();
      deliveredById.clear();
      countdown = null;
    },

    subscribeToPress,
    canScheduleExactly: async () => system.canScheduleExactly,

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

    getDelivered() {
      deliverDueNotifications();
      return Array.from(deliveredById.values());
    },

    getCountdown: () =>
      countdown && isFuture(countdown.endsAt) ? countdown : null,

    fire: deliverNotification,

    press(id) {
      deliverDueNotifications();
      deliveredById.delete(id);
      publishPress(id);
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
