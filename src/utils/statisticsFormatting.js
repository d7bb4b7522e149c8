import moment from 'moment';
import { i18n } from '../localization/i18n';
import { padTwoDigits } from './dates';
import { formatCount, formatDate, formatRelativeDate } from './formatting';

const TRAILING_YEAR = /,? \d{4}$/;

/** @param {?number} rate 0 to 100; null when nothing is planned */
export function formatRate(rate) {
  return rate === null ? '—' : `${rate}%`;
}

/** A whole percentage. Equal parts read the same, and a positive part never as 0%. */
export function formatShare(part, total) {
  const percentage = Math.round((part * 100) / total);
  return percentage === 0 && part > 0 ? '<1%' : formatRate(percentage);
}

/** One decimal below 10, and none from there. A positive value never reads 0. */
export function formatAverage(average) {
  if (average > 0 && average < 0.05) {
    return '<0.1';
  }
  return average < 10
    ? String(Math.round(average * 10) / 10)
    : formatCount(Math.round(average));
}

/** @param {'narrow' | 'short' | 'medium' | 'long'} length J | Jan | Jan 2027 | January 2027 */
export function formatMonth(date, length) {
  const monthIndex = Number(date.slice(5, 7)) - 1;
  const year = date.slice(0, 4);
  const shortName = moment.monthsShort(monthIndex);
  return {
    narrow: shortName[0],
    short: shortName,
    medium: `${shortName} ${year}`,
    long: `${moment.months(monthIndex)} ${year}`,
  }[length];
}

export function formatDayOfMonth(date) {
  return String(Number(date.slice(8)));
}

/** Jan 5 – 11, or Feb 2026 – Jan 2027. A shared month or year appears once. */
export function formatPeriod({ startDate, endDate }, range, formatOptions) {
  if (range === '12m') {
    return `${formatMonth(startDate, 'medium')} – ${formatMonth(endDate, 'medium')}`;
  }
  const { dateOrder } = formatOptions;
  const start = formatDate(startDate, 'short', { dateOrder, today: endDate });
  const end = formatDate(endDate, 'short', formatOptions);
  if (startDate.slice(0, 7) !== endDate.slice(0, 7)) {
    return `${start} – ${end}`;
  }
  return dateOrder === 'DMY'
    ? `${formatDayOfMonth(startDate)} – ${end}`
    : `${start} – ${end.replace(`${formatMonth(endDate, 'short')} `, '')}`;
}

/** The bucket's day without its year, or its month in the '12m' range. */
export function formatBucket({ startDate }, range, formatOptions) {
  return range === '12m'
    ? formatMonth(startDate, 'long')
    : formatRelativeDate(startDate, formatOptions).replace(TRAILING_YEAR, '');
}

function splitHour(hour) {
  return { number: hour % 12 || 12, meridiem: hour % 24 < 12 ? 'am' : 'pm' };
}

/** An axis label: 3p, or 15. */
export function formatHour(hour, { uses24HourClock }) {
  const { number, meridiem } = splitHour(hour);
  return uses24HourClock
    ? padTwoDigits(hour)
    : i18n.t(`stats.hours.${meridiem}Narrow`, { hour: number });
}

/** @returns {{start: string, end: string}} 9 and 11 AM, 11 AM and 1 PM, or 09:00 and 11:00 */
export function formatHourBounds(hour, hourCount, { uses24HourClock }) {
  const endHour = ((hour + hourCount - 1) % 24) + 1;
  if (uses24HourClock) {
    return {
      start: `${padTwoDigits(hour)}:00`,
      end: `${padTwoDigits(endHour)}:00`,
    };
  }
  const [start, end] = [hour, endHour].map(splitHour);
  const formatBound = ({ number, meridiem }) =>
    i18n.t(`stats.hours.${meridiem}`, { hour: number });
  return {
    start:
      start.meridiem === end.meridiem
        ? String(start.number)
        : formatBound(start),
    end: formatBound(end),
  };
}

/** The hour that starts at `hour`: 10–11 AM, 11 AM–12 PM, or 10:00–11:00. */
export function formatHourRange(hour, formatOptions) {
  const { start, end } = formatHourBounds(hour, 1, formatOptions);
  return `${start}–${end}`;
}
