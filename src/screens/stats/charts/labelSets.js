import { getWeekday } from '../../../utils/dates';
import {
  formatDate,
  formatRelativeDate,
  formatWeekday,
} from '../../../utils/formatting';
import { formatHour, formatMonth } from '../../../utils/statisticsFormatting';

// Each function returns the `labelSets` of layoutLabels.

export function listWeekdayLabelSets(weekdays) {
  return ['short', 'narrow'].map(length =>
    weekdays.map(weekday => formatWeekday(weekday, length)),
  );
}

/** @param {(?string)[]} dates */
export function listMonthLabelSets(dates) {
  return ['short', 'narrow'].map(length =>
    dates.map(date => date && formatMonth(date, length)),
  );
}

export function listHourLabelSets(formatOptions) {
  return [3, 6].map(stride =>
    Array.from({ length: 24 }, (_, hour) =>
      hour % stride === 0 ? formatHour(hour, formatOptions) : null,
    ),
  );
}

export function listBucketLabelSets(buckets, range, formatOptions) {
  const { dateOrder, today } = formatOptions;
  const dates = buckets.map(bucket => bucket.startDate);
  const labelToday = texts =>
    texts.map((text, index) =>
      dates[index] === today ? formatRelativeDate(today, formatOptions) : text,
    );
  if (range === '12m') {
    return listMonthLabelSets(dates);
  }
  if (range === '7d') {
    const labelSets = listWeekdayLabelSets(dates.map(getWeekday));
    return [labelToday(labelSets[0]), ...labelSets];
  }
  // The pager shows the year, so each date is formatted as one of this year.
  return [7, 14].map(stride =>
    labelToday(
      dates.map((date, index) =>
        (dates.length - 1 - index) % stride === 0
          ? formatDate(date, 'short', { dateOrder, today: date })
          : null,
      ),
    ),
  );
}
