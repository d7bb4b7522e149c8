import { Platform } from 'react-native';
import {
  AndroidCategory,
  AndroidDefaults,
  AndroidImportance,
} from 'react-native-notify-kit';
import { i18n } from '../localization/i18n';

export const COUNTDOWN_ID = 'countdown';

const ALERT_CHANNEL_ID = 'alerts';
const TIMER_CHANNEL_ID = 'timer';
const COUNTDOWN_CHANNEL_ID = 'countdown';
const REMINDER_CATEGORY_ID = 'reminder';
const SMALL_ICON = 'ic_notification';
const REMINDER_ACTION_IDS = ['done', 'snooze'];

const isReminder = kind => kind === 'task' || kind === 'habit';
const isTimerAlert = kind => kind === 'focus' || kind === 'break';
const getActionTitle = id => i18n.t(`notifications.actions.${id}`);

/** On Android, the library parses `title` and `body` as HTML. */
function escapeText(text) {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;')
    : text;
}

/**
 * Android fixes a channel's sound and importance when it is first created.
 * DEFAULT sounds without the banner that would cover the completion view.
 */
export function buildAlertChannel(kind) {
  return isTimerAlert(kind)
    ? {
        id: TIMER_CHANNEL_ID,
        name: i18n.t('notifications.timerChannel'),
        importance: AndroidImportance.DEFAULT,
        sound: 'default',
      }
    : {
        id: ALERT_CHANNEL_ID,
        name: i18n.t('notifications.alertChannel'),
        importance: AndroidImportance.HIGH,
        sound: 'default',
      };
}

/** An iOS action without `foreground` runs without opening the app. */
export function buildReminderCategory() {
  return {
    id: REMINDER_CATEGORY_ID,
    actions: REMINDER_ACTION_IDS.map(id => ({ id, title: getActionTitle(id) })),
  };
}

/** An Android action without `launchActivity` runs without opening the app. */
function buildReminderActions() {
  return REMINDER_ACTION_IDS.map(id => ({
    title: getActionTitle(id),
    pressAction: { id },
  }));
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

export function buildAlert({ id, kind, at, title, body }) {
  const channel = buildAlertChannel(kind);
  const showsBanner = !isTimerAlert(kind);
  return {
    id,
    title: escapeText(title),
    body: escapeText(body ?? ''),
    data: { at: String(at) },
    android: {
      channelId: channel.id,
      smallIcon: SMALL_ICON,
      category: AndroidCategory.REMINDER,
      importance: channel.importance,
      showTimestamp: true,
      ...(isReminder(kind) && { actions: buildReminderActions() }),
    },
    ios: {
      sound: 'default',
      // The library falls back to `alert` when `banner` and `list` are false.
      foregroundPresentationOptions: {
        alert: showsBanner,
        banner: showsBanner,
        list: showsBanner,
      },
      ...(isReminder(kind) && { categoryId: REMINDER_CATEGORY_ID }),
    },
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
