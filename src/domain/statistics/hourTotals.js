import {
  HOURS_PER_DAY,
  SECONDS_PER_HOUR,
  getTimestampHour,
  listWeekdays,
} from '../../utils/dates';
import { findPeakIndex, findUniquePeakIndex, sumBy } from './arithmetic';
import { getCheckTimestamp } from './recordDates';

// `weekHours` holds one value per hour of the week, from Sunday 00:00.

const HOURS_PER_WEEK = 7 * HOURS_PER_DAY;

function getSecondOfDay(timestamp) {
  return (
    getTimestampHour(timestamp) * SECONDS_PER_HOUR +
    parseInt(timestamp.slice(14, 16), 10) * 60 +
    parseInt(timestamp.slice(17, 19), 10)
  );
}

function countWeekHourCompletions(days) {
  const weekHours = new Array(HOURS_PER_WEEK).fill(0);
  days.forEach(({ weekday, doneTasks, checks }) => {
    const offset = weekday * HOURS_PER_DAY;
    doneTasks.forEach(task => {
      weekHours[offset + getTimestampHour(task.completedAt)] += 1;
    });
    checks.forEach(check => {
      const timestamp = getCheckTimestamp(check);
      if (timestamp !== null) {
        weekHours[offset + getTimestampHour(timestamp)] += 1;
      }
    });
  });
  return weekHours;
}

// A session's time is spread over the hours before its end.
function sumWeekHourFocusSeconds(days) {
  const weekHours = new Array(HOURS_PER_WEEK).fill(0);
  days.forEach(({ weekday, sessions }) => {
    // The added week keeps an hour before Sunday 00:00 positive.
    const offset = HOURS_PER_WEEK + weekday * HOURS_PER_DAY;
    sessions.forEach(({ endedAt, activeSeconds }) => {
      const endSecond = getSecondOfDay(endedAt);
      let second = endSecond - activeSeconds;
      while (second < endSecond) {
        const hour = Math.floor(second / SECONDS_PER_HOUR);
        const nextSecond = Math.min(endSecond, (hour + 1) * SECONDS_PER_HOUR);
        weekHours[(offset + hour) % HOURS_PER_WEEK] += nextSecond - second;
        second = nextSecond;
      }
    });
  });
  return weekHours;
}

/**
 * @typedef {object} HourTotals
 * @property {number[]} values one for each of the 24 hours
 * @property {?number} peakHour the earliest on a tie; null when all are 0
 * @property {?number} peakWeekday in `peakHour`; null on a tie; 0 is Sunday
 * @property {{weekday: number, values: number[]}[]} rows seven, from `weekStart`
 */

// A period holds some weekdays more often than others, so the peak must lead
// both in total and per day.
function findPeakWeekday(rows, hour, dayCounts) {
  const totals = rows.map(row => row.values[hour]);
  const averages = rows.map(
    ({ weekday }, index) => totals[index] / Math.max(1, dayCounts[weekday]),
  );
  const index = findUniquePeakIndex(totals);
  return index !== null && index === findUniquePeakIndex(averages)
    ? rows[index].weekday
    : null;
}

function summarizeWeekHours(weekHours, dayCounts, weekStart) {
  const rows = listWeekdays(weekStart).map(weekday => ({
    weekday,
    values: weekHours.slice(
      weekday * HOURS_PER_DAY,
      (weekday + 1) * HOURS_PER_DAY,
    ),
  }));
  const values = rows[0].values.map((_, hour) =>
    sumBy(rows, row => row.values[hour]),
  );
  const peakHour = findPeakIndex(values);
  const peakWeekday =
    peakHour === null ? null : findPeakWeekday(rows, peakHour, dayCounts);
  return { values, peakHour, peakWeekday, rows };
}

/** @returns {{completedCount: HourTotals, focusSeconds: HourTotals}} */
export function computeHourTotals(days, weekStart) {
  const dayCounts = new Array(7).fill(0);
  days.forEach(({ weekday }) => {
    dayCounts[weekday] += 1;
  });
  return {
    completedCount: summarizeWeekHours(
      countWeekHourCompletions(days),
      dayCounts,
      weekStart,
    ),
    focusSeconds: summarizeWeekHours(
      sumWeekHourFocusSeconds(days),
      dayCounts,
      weekStart,
    ),
  };
}
