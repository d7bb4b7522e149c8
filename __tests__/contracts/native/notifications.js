import { createEmitterMethods } from './platform';

const EVENT_NAME = 'app.notifee.notification-event';
const STATUS_BY_PERMISSION = { undetermined: -1, denied: 0, granted: 1 };
const NOTIFICATION_TYPE = { displayed: 1, trigger: 2 };
const EVENT_TYPE = { press: 1, delivered: 3 };

/** NotifeeApiModule, and the controls of the system behind it. */
export function createNativeNotifications(reactNative, initialState = {}) {
  const { AppRegistry, DeviceEventEmitter, Platform } = reactNative;
  const system = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    canScheduleExactly: true,
    ...initialState,
  };
  const triggerById = new Map();
  const displayedById = new Map();
  const channelById = new Map();
  const openedSettings = [];
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  let lastPress = null;

  function displayNotification(notification) {
    const hasChannel =
      Platform.OS === 'ios' || channelById.has(notification.android.channelId);
    if (system.permission === 'granted' && hasChannel) {
      displayedById.set(notification.id, notification);
    }
  }

  function fireDueTriggers() {
    triggerById.forEach(({ notification, trigger }, id) => {
      if (trigger.timestamp <= Date.now()) {
        triggerById.delete(id);
        displayNotification(notification);
      }
    });
  }

  const getSettings = () => ({
    authorizationStatus: STATUS_BY_PERMISSION[system.permission],
    android: { alarm: system.canScheduleExactly ? 1 : 0 },
  });

  function emitEvent(type, id, { isBackground = false } = {}) {
    const event = { type, detail: { notification: { id } } };
    if (!isBackground) {
      DeviceEventEmitter.emit(EVENT_NAME, event);
    } else if (Platform.OS === 'ios') {
      DeviceEventEmitter.emit(`${EVENT_NAME}-background`, event);
    } else {
      const [, provideTask] = registerHeadlessTask.mock.calls.find(
        ([taskName]) => taskName === EVENT_NAME,
      );
      provideTask()(event);
    }
  }

  const module = {
    ...createEmitterMethods(),
    getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
    getNotificationSettings: async () => getSettings(),
    getInitialNotification: async () => lastPress,
    createChannel: async channel => channelById.set(channel.id, channel),
    displayNotification: async value => displayNotification(value),
    cancelTriggerNotification: async id => triggerById.delete(id),
    cancelDisplayedNotification: async id => displayedById.delete(id),
    openNotificationSettings: async () => openedSettings.push('notifications'),
    openAlarmPermissionSettings: async () => openedSettings.push('exactAlarms'),

    async requestPermission() {
      if (system.permission === 'undetermined') {
        system.permission = system.promptAnswer;
      }
      return getSettings();
    },

    async createTriggerNotification(notification, trigger) {
      triggerById.set(notification.id, { notification, trigger });
    },

    async getTriggerNotificationIds() {
      fireDueTriggers();
      return [...triggerById.keys()];
    },

    async cancelDisplayedNotifications() {
      fireDueTriggers();
      displayedById.clear();
    },

    async cancelAllNotificationsWithIds(ids, type) {
      fireDueTriggers();
      if (type !== NOTIFICATION_TYPE.trigger) {
        ids.forEach(id => displayedById.delete(id));
      }
      if (type !== NOTIFICATION_TYPE.displayed) {
        ids.forEach(id => triggerById.delete(id));
      }
    },
  };

  return {
    module,
    triggerById,
    channelById,
    openedSettings,

    getDisplayed() {
      fireDueTriggers();
      return [...displayedById.values()];
    },

    emitPress(id, options) {
      lastPress = { notification: { id } };
      emitEvent(EVENT_TYPE.press, id, options);
    },

    emitDelivery: id => emitEvent(EVENT_TYPE.delivered, id),
  };
}
