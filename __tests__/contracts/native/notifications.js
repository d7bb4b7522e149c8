import { createEmitterMethods } from './platform';

const EVENT_NAME = 'app.notifee.notification-event';
const STATUS_BY_PERMISSION = { undetermined: -1, denied: 0, granted: 1 };
const NOTIFICATION_TYPE = { displayed: 1, trigger: 2 };
const EVENT_TYPE = { press: 1, actionPress: 2, delivered: 3, created: 7 };
const ANDROID_TRAY_LIMIT = 50;
const INEXACT_DELAY_MS = 600000;

/**
 * NotifeeApiModule of react-native-notify-kit 10.7, and the system behind it,
 * which outlives the app's process.
 * @param {object} [options.host] the phone: `isForeground()`, `getUtcOffset(epochMs)`
 * and `startProcess()`, which must call `connect`
 */
export function createNativeNotifications(os, { host, ...initialState } = {}) {
  const isAndroid = os === 'android';
  const system = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    canScheduleExactly: true,
    ...initialState,
  };
  const triggerById = new Map();
  const displayedById = new Map();
  const channelById = new Map();
  const categoryById = new Map();
  const openedSettings = [];
  const alerts = [];
  const backgroundTaskIds = new Set();
  let lastBackgroundTaskId = 0;
  let runtime;

  const isForeground = () => host?.isForeground() ?? true;
  const getOffsetMs = epochMs => (host?.getUtcOffset(epochMs) ?? 0) * 60000;
  // didReceiveNotificationResponse calls its completion handler at once.
  const isSuspended = () =>
    !isAndroid && !isForeground() && backgroundTaskIds.size === 0;

  function runHeadlessTask(name, data) {
    host?.startProcess();
    return runtime.taskProviderByName.get(name)()(data);
  }

  /** NotifeeEventSubscriber.kt, and sendNotifeeCoreEvent in NotifeeApiModule.mm. */
  async function emitEvent(type, detail, isBackground = !isForeground()) {
    if (isBackground && isAndroid) {
      await runHeadlessTask(EVENT_NAME, { type, detail });
      return;
    }
    host?.startProcess();
    const name = isBackground ? `${EVENT_NAME}-background` : EVENT_NAME;
    runtime.DeviceEventEmitter.emit(name, { type, detail });
  }

  /** willPresentNotification in NotifeeCore+UNUserNotificationCenter.m. */
  function getPresentation({ android, ios }) {
    if (isAndroid) {
      const { importance, sound } = channelById.get(android.channelId);
      return { hasBanner: importance >= 4, hasSound: Boolean(sound) };
    }
    const { alert, banner, list, sound } = ios.foregroundPresentationOptions;
    return isForeground()
      ? { hasBanner: banner || (alert && !list), hasSound: sound }
      : { hasBanner: true, hasSound: true };
  }

  async function displayNotification(notification) {
    const isTrayFull = isAndroid && displayedById.size >= ANDROID_TRAY_LIMIT;
    if (system.permission === 'granted' && !isTrayFull) {
      const { id, title } = notification;
      const presentation = getPresentation(notification);
      displayedById.set(id, notification);
      if (presentation.hasSound) {
        alerts.push({ id, title, at: Date.now(), ...presentation });
      }
    }
    if (isAndroid || isForeground()) {
      await emitEvent(EVENT_TYPE.delivered, { notification });
    }
  }

  /** Android keeps an epoch time. iOS keeps wall-clock fields, to the second. */
  function getFireTime({ trigger, offsetMs }) {
    if (isAndroid) {
      return (
        trigger.timestamp + (system.canScheduleExactly ? 0 : INEXACT_DELAY_MS)
      );
    }
    const timestamp = Math.floor(trigger.timestamp / 1000) * 1000;
    return timestamp + offsetMs - getOffsetMs(timestamp);
  }

  const getSettings = () => ({
    authorizationStatus: STATUS_BY_PERMISSION[system.permission],
    android: { alarm: system.canScheduleExactly ? 1 : 0 },
  });

  const module = {
    ...createEmitterMethods(),
    getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
    getNotificationSettings: async () => getSettings(),
    createChannel: async channel => channelById.set(channel.id, channel),
    setNotificationCategories: async categories =>
      categories.forEach(category => categoryById.set(category.id, category)),
    getTriggerNotificationIds: async () => [...triggerById.keys()],
    getTriggerNotifications: async () => [...triggerById.values()],
    getDisplayedNotifications: async () => [...displayedById.values()],
    cancelTriggerNotification: async id => triggerById.delete(id),
    cancelDisplayedNotification: async id => displayedById.delete(id),
    cancelDisplayedNotifications: async () => displayedById.clear(),
    openNotificationSettings: async () => openedSettings.push('notifications'),
    openAlarmPermissionSettings: async () => openedSettings.push('exactAlarms'),

    async requestPermission() {
      if (system.permission === 'undetermined') {
        system.permission = system.promptAnswer;
      }
      return getSettings();
    },

    async displayNotification(notification) {
      displayNotification(notification);
    },

    async createTriggerNotification(notification, trigger) {
      if (isSuspended()) {
        return;
      }
      const offsetMs = getOffsetMs(trigger.timestamp);
      triggerById.set(notification.id, { notification, trigger, offsetMs });
      emitEvent(EVENT_TYPE.created, { notification });
    },

    async cancelAllNotificationsWithIds(ids, type) {
      if (type !== NOTIFICATION_TYPE.trigger) {
        ids.forEach(id => displayedById.delete(id));
      }
      if (type !== NOTIFICATION_TYPE.displayed) {
        ids.forEach(id => triggerById.delete(id));
      }
    },
  };

  /** The buttons that the system shows on `notification`. */
  function listActions({ android, ios }) {
    return isAndroid
      ? (android.actions ?? []).map(({ title, pressAction }) => ({
          id: pressAction.id,
          title,
          opensApp: Boolean(pressAction.launchActivity),
        }))
      : (categoryById.get(ios.categoryId)?.actions ?? []).map(action => ({
          id: action.id,
          title: action.title,
          opensApp: action.foreground,
        }));
  }

  return {
    triggerById,
    channelById,
    openedSettings,
    /** Every notification that sounded, in order. */
    alerts,
    getDisplayed: () => [...displayedById.values()],
    listActions,
    runHeadlessTask,
    backgroundTaskIds,

    /** BackgroundTask.m, which Android lacks. */
    backgroundTaskModule: isAndroid
      ? undefined
      : {
          beginTask() {
            lastBackgroundTaskId += 1;
            backgroundTaskIds.add(lastBackgroundTaskId);
            return lastBackgroundTaskId;
          },
          endTask: taskId => backgroundTaskIds.delete(taskId),
        },

    /** Returns the module for a new process, which replaces the previous one. */
    connect({ AppRegistry, DeviceEventEmitter }) {
      const taskProviderByName = new Map();
      jest
        .spyOn(AppRegistry, 'registerHeadlessTask')
        .mockImplementation((...entry) => taskProviderByName.set(...entry));
      runtime = { DeviceEventEmitter, taskProviderByName };
      return module;
    },

    /** @returns {{id: string, at: number}[]} ascending by `at` */
    listAlarms: () =>
      Array.from(triggerById, ([id, request]) => ({
        id,
        at: getFireTime(request),
      })).sort((first, second) => first.at - second.at),

    /** Android deletes the row after it posts the event; see NotifeeAlarmManager.java. */
    async fireAlarm(id) {
      const { notification } = triggerById.get(id);
      const handling = displayNotification(notification);
      triggerById.delete(id);
      await handling;
    },

    emitPress(id, { isBackground } = {}) {
      displayedById.delete(id);
      return emitEvent(
        EVENT_TYPE.press,
        { notification: { id } },
        isBackground,
      );
    },

    emitAction(id, actionTitle) {
      const notification = displayedById.get(id);
      const action = listActions(notification).find(
        ({ title }) => title === actionTitle,
      );
      displayedById.delete(id);
      return emitEvent(EVENT_TYPE.actionPress, {
        notification,
        pressAction: { id: action.id },
      });
    },
  };
}
