import { Linking, Platform } from 'react-native';
import RNFS from 'react-native-fs';
import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';
import {
  buildAlert,
  buildAlertChannel,
  buildCountdown,
  buildCountdownChannel,
  buildReminderCategory,
  COUNTDOWN_ID,
} from './notificationContent';
import { listenForEvents } from './notificationEvents';

// Outside the MMKV directory, which Android copies to a new phone without the
// permission that this file refers to.
const EXPLAINED_MARKER_PATH = `${RNFS.DocumentDirectoryPath}/exactAlarmsExplained`;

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

/** Each call does nothing on the other platform. */
function registerAlertKind(kind) {
  return Promise.all([
    notifee.createChannel(buildAlertChannel(kind)),
    notifee.setNotificationCategories([buildReminderCategory()]),
  ]);
}

async function scheduleAlert(alert) {
  if ((await getPermission()) !== 'granted') {
    return;
  }
  await registerAlertKind(alert.kind);
  // Checked after the last await: the library throws for a past timestamp.
  if (alert.at > Date.now()) {
    await notifee.createTriggerNotification(buildAlert(alert), {
      type: TriggerType.TIMESTAMP,
      // iOS drops the milliseconds, and would deliver before the timer ends.
      timestamp: Math.ceil(alert.at / 1000) * 1000,
    });
  }
}

async function displayAlert(alert) {
  await registerAlertKind(alert.kind);
  await notifee.displayNotification(buildAlert(alert));
}

async function listPending() {
  const requests = await notifee.getTriggerNotifications();
  return requests.map(({ notification, trigger }) => ({
    id: notification.id,
    // The trigger's timestamp is rounded, and format version 1 set no `data`.
    at: Number(notification.data?.at ?? trigger.timestamp),
  }));
}

async function listDeliveredIds() {
  const displayed = await notifee.getDisplayedNotifications();
  return displayed.map(({ id }) => id);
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

/** Call it in the entry file: events arrive before any screen mounts. */
export function createNotifier() {
  const getPendingIds = () => notifee.getTriggerNotificationIds();

  return {
    ...listenForEvents(),
    getPermission,
    requestPermission,
    schedule: scheduleAlert,
    display: displayAlert,
    cancel: id => notifee.cancelTriggerNotification(id),
    withdraw: id => notifee.cancelDisplayedNotification(id),
    clearDelivered: () => notifee.cancelDisplayedNotifications(),
    pendingCount: async () => (await getPendingIds()).length,
    getPendingIds,
    listPending,
    listDeliveredIds,
    showCountdown,
    hideCountdown: () => notifee.cancelDisplayedNotification(COUNTDOWN_ID),
    canScheduleExactly,
    wereExactAlarmsExplained: () => RNFS.exists(EXPLAINED_MARKER_PATH),
    markExactAlarmsExplained: () => RNFS.writeFile(EXPLAINED_MARKER_PATH, ''),
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    openSettings,
  };
}
