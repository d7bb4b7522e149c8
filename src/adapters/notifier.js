import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import {
  buildAlert,
  buildAlertChannel,
  buildCountdown,
  buildCountdownChannel,
  COUNTDOWN_ID,
} from './notificationContent';
import { createPressChannel } from './pressChannel';

function isAuthorized(authorizationStatus) {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** On Android 13+, the library itself records whether it has prompted. */
async function getPermission() {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return isAuthorized(authorizationStatus) ? 'granted' : 'denied';
}

async function requestPermission() {
  const { authorizationStatus } = await notifee.requestPermission();
  return isAuthorized(authorizationStatus) ? 'granted' : 'denied';
}

async function scheduleAlert(alert) {
  if ((await getPermission()) !== 'granted') {
    return;
  }
  await notifee.createChannel(buildAlertChannel());
  // Checked after the last await: the library throws for a past timestamp.
  if (alert.at > Date.now()) {
    await notifee.createTriggerNotification(buildAlert(alert), {
      type: TriggerType.TIMESTAMP,
      timestamp: alert.at,
    });
  }
}

async function showCountdown({ title, endsAt }) {
  if (Platform.OS !== 'android' || (await getPermission()) !== 'granted') {
    return;
  }
  await notifee.createChannel(buildCountdownChannel());
  const remainingMs = endsAt - Date.now();
  if (remainingMs > 0) {
    await notifee.displayNotification(
      buildCountdown({ title, endsAt, remainingMs }),
    );
  }
}

/** The library reports ENABLED on iOS. */
async function canScheduleExactly() {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

function openSettings() {
  return Platform.OS === 'android'
    ? notifee.openNotificationSettings()
    : Linking.openSettings();
}

/**
 * Both systems emit one event for each press, and hold the press that launches
 * the app until these handlers exist. `getInitialNotification` would report
 * that press a second time, and on Android again after each relaunch.
 */
function listenForPresses(publishPress) {
  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      publishPress(detail.notification.id);
    }
  }
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

/** Call it in the entry file: Android delivers events before any screen mounts. */
export function createNotifier() {
  const { publishPress, subscribeToPress } = createPressChannel();
  listenForPresses(publishPress);

  // Scheduling takes several native calls, which a later cancellation would
  // otherwise overtake.
  let lastOperation = Promise.resolve();
  function enqueueOperation(operation) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  }

  function getPendingIds() {
    return enqueueOperation(() => notifee.getTriggerNotificationIds());
  }

  return {
    getPermission,
    requestPermission,
    schedule: alert => enqueueOperation(() => scheduleAlert(alert)),
    cancel: id => enqueueOperation(() => notifee.cancelTriggerNotification(id)),
    pendingCount: async () => (await getPendingIds()).length,
    getPendingIds,
    clearDelivered: () =>
      enqueueOperation(() => notifee.cancelDisplayedNotifications()),
    subscribeToPress,
    canScheduleExactly,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    openSettings,
    showCountdown: countdown =>
      enqueueOperation(() => showCountdown(countdown)),
    hideCountdown: () =>
      enqueueOperation(() => notifee.cancelDisplayedNotification(COUNTDOWN_ID)),
  };
}
