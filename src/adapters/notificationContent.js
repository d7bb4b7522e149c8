import { Platform } from 'react-native';
import {
  AndroidCategory,
  AndroidDefaults,
  AndroidImportance,
} from 'react-native-notify-kit';
import { i18n } from '../localization/i18n';

export const COUNTDOWN_ID = 'countdown';

const ALERT_CHANNEL_ID = 'alerts';
const COUNTDOWN_CHANNEL_ID = 'countdown';
const SMALL_ICON = 'ic_notification';

/** On Android, the library parses `title` and `body` as HTML. */
function escapeText(text) {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;')
    : text;
}

/** Android fixes a channel's sound and importance when it is first created. */
export function buildAlertChannel() {
  return {
    id: ALERT_CHANNEL_ID,
    name: i18n.t('notifications.alertChannel'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  };
}

export function buildCountdownChannel() {
  return {
    id: COUNTDOWN_CHANNEL_ID,
    name: i18n.t('notifications.countdownChannel'),
    importance: AndroidImportance.LOW,
    vibration: false,
    badge: false,
  };
}

// `importance` and `defaults` below apply to Android 7, which has no channels.

export function buildAlert({ id, title, body }) {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body ?? ''),
    android: {
      channelId: ALERT_CHANNEL_ID,
      smallIcon: SMALL_ICON,
      category: AndroidCategory.REMINDER,
      importance: AndroidImportance.HIGH,
      showTimestamp: true,
    },
    ios: { sound: 'default' },
  };
}

export function buildCountdown({ title, endsAt, remainingMs }) {
  return {
    id: COUNTDOWN_ID,
    title: escapeText(title),
    android: {
      channelId: COUNTDOWN_CHANNEL_ID,
      smallIcon: SMALL_ICON,
      importance: AndroidImportance.LOW,
      defaults: [AndroidDefaults.LIGHTS],
      ongoing: true,
      autoCancel: false,
      showChronometer: true,
      chronometerDirection: 'down',
      timestamp: endsAt,
      timeoutAfter: remainingMs,
    },
  };
}
