import moment from 'moment';
import { i18n } from '../localization/i18n';
import {
  countDaysBetween,
  listWeekdays,
  padTwoDigits,
  WEEKEND_DAYS,
} from './dates';

const DATE_PATTERNS = {
  MDY: {
    short: 'MMM D',
    medium: 'ddd, MMM D',
    long: 'dddd, MMMM D',
    year: ', YYYY',
  },
  DMY: {
    short: 'D MMM',
    medium: 'ddd, D MMM',
    long: 'dddd, D MMMM',
    year: ' YYYY',
  },
};

const RELATIVE_DAY_KEYS = {
  '-1': 'dates.yesterday',
  0: 'dates.today',
  1: 'dates.tomorrow',
};

/**
 * Adds the year when it differs from that of `today`.
 * @param {'short' | 'medium' | 'long'} length Jan 15 | Fri, Jan 15 | Friday, January 15
 */
export function formatDate(date, length, { dateOrder, today }) {
  const patterns = DATE_PATTERNS[dateOrder];
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return moment
    .utc(date)
    .format(patterns[length] + (isThisYear ? '' : patterns.year));
}

/** @returns {string | undefined} Yesterday, Today or Tomorrow */
function findRelativeDayName(date, today) {
  const key = RELATIVE_DAY_KEYS[countDaysBetween(today, date)];
  return key && i18n.t(key);
}

/** Yesterday, Today, Tomorrow, or else the medium date. */
export function formatRelativeDate(date, options) {
  return (
    findRelativeDayName(date, options.today) ??
    formatDate(date, 'medium', options)
  );
}

/** formatRelativeDate for the middle of a sentence: "Moved to tomorrow". */
export function formatInlineDate(date, options) {
  return (
    findRelativeDayName(date, options.today)?.toLowerCase() ??
    formatDate(date, 'medium', options)
  );
}

export function formatTime(time, { uses24HourClock }) {
  return uses24HourClock ? time : moment.utc(time, 'HH:mm').format('h:mm A');
}

/** @param {'narrow' | 'short' | 'long'} length M | Mon | Monday */
export function formatWeekday(weekday, length) {
  const long = moment.weekdays(weekday);
  const names = { narrow: long[0], short: moment.weekdaysShort(weekday), long };
  return names[length];
}

/** For a habit or a repeating task: Weekdays, Every 2 weeks; otherwise Never. */
export function formatRepeat(task, { weekStart }) {
  const { repeatRule, repeatDays, recurrence } = task;
  if (recurrence) {
    return i18n.t(`repeat.${recurrence.unit}`, { count: recurrence.interval });
  }
  if (repeatRule !== 'weekly') {
    return i18n.t(`repeat.${repeatRule}`);
  }
  if (repeatDays.length === 1) {
    const weekday = formatWeekday(repeatDays[0], 'long');
    return i18n.t('repeat.everyWeekday', { weekday });
  }
  if (repeatDays.join() === WEEKEND_DAYS.join()) {
    return i18n.t('repeat.weekends');
  }
  return listWeekdays(weekStart)
    .filter(weekday => repeatDays.includes(weekday))
    .map(weekday => formatWeekday(weekday, 'short'))
    .join(', ');
}

/** The one format of focus time, to the nearest minute: 0m, <1m, 1h 15m. */
export function formatDuration(seconds) {
  const totalMinutes = Math.round(seconds / 60);
  if (totalMinutes === 0 && seconds > 0) {
    return i18n.t('focus.underOneMinute');
  }
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return i18n.t('duration.minutes', { minutes });
  }
  const key = minutes === 0 ? 'duration.hours' : 'duration.hoursAndMinutes';
  return i18n.t(key, { hours, minutes });
}

/** Minutes and seconds: 25:00, 180:00. */
export function formatCountdown(seconds) {
  const minutes = Math.floor(seconds / 60);
  return `${padTwoDigits(minutes)}:${padTwoDigits(seconds % 60)}`;
}

/** 1st, 22nd. */
export function formatOrdinal(number) {
  return moment.localeData().ordinal(number);
}

export function formatCount(count) {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}
