import { AppRegistry, NativeModules, Platform } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';
import { createPressChannel } from './pressChannel';

// Started by TimeZoneReceiver.kt. iOS triggers follow the wall clock unaided.
const TIME_ZONE_TASK_NAME = 'TimeZoneChanged';

// Excludes TRIGGER_NOTIFICATION_CREATED, which each schedule call emits.
const HANDLED_EVENT_TYPES = [
  EventType.ACTION_PRESS,
  EventType.DELIVERED,
  EventType.DISMISSED,
];

/**
 * On iOS the library reports an action as handled before `runHandler` starts, so
 * the system may suspend the app midway. Android's headless task awaits it.
 */
async function runAsBackgroundTask(runHandler) {
  const taskId = NativeModules.BackgroundTask.beginTask();
  try {
    await runHandler();
  } finally {
    NativeModules.BackgroundTask.endTask(taskId);
  }
}

/**
 * Both systems emit one event for each press, and hold the press that launches
 * the app until these handlers exist. `getInitialNotification` would report
 * that press a second time, and on Android again after each relaunch.
 *
 * A press needs a screen, so it waits for `subscribeToPress`. Other events go to
 * the handler at once, so call `setEventHandler` before the entry file returns.
 */
export function listenForEvents() {
  const { publishPress, subscribeToPress } = createPressChannel();
  let handleEvent;

  async function dispatchEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      publishPress(detail.notification.id);
    } else if (HANDLED_EVENT_TYPES.includes(type)) {
      await handleEvent({
        notificationId: detail.notification.id,
        actionId: detail.pressAction?.id,
      });
    }
  }

  notifee.onBackgroundEvent(event =>
    Platform.OS === 'ios'
      ? runAsBackgroundTask(() => dispatchEvent(event))
      : dispatchEvent(event),
  );
  // Also subscribes to the native module, which iOS's background events need.
  notifee.onForegroundEvent(dispatchEvent);
  AppRegistry.registerHeadlessTask(TIME_ZONE_TASK_NAME, () => async () => {
    await handleEvent({});
  });

  return {
    subscribeToPress,
    setEventHandler(handler) {
      handleEvent = handler;
    },
  };
}
