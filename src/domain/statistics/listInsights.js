import { groupBy } from '../../utils/collections';
import { computeRate, sumBy } from './arithmetic';
import { countCompletions } from './summarizeDays';

const MAX_INSIGHT_COUNT = 3;
const MIN_COMPLETION_COUNT = 10;
const MIN_SESSION_COUNT = 3;
const MIN_WEEKDAY_SAMPLE_DAYS = 14;
const MIN_FOCUS_INCREASE_SECONDS = 60;
const NOON_HOUR = 12;

/**
 * @typedef {{type: 'bestWeekday', values: {weekday: number, completionsPerDay: number}}
 *   | {type: 'beforeNoon' | 'afterNoon', values: {percentage: number}}
 *   | {type: 'focusIncrease', values: {extraSecondsPerDay: number}}
 *   | {type: 'onTime', values: {onTimeCount: number, datedCount: number}}
 *   | {type: 'completedSessions', values: {completedSessionCount: number, sessionCount: number}}
 * } Insight `percentage` is a share of all completions, habit checks included
 */

function isAtLeastHalf(count, total) {
  return count * 2 >= total;
}

// Averaged, because a period holds some weekdays more often than others.
function findBestWeekday({ completedCount, countedDayCount }, days) {
  if (
    completedCount < MIN_COMPLETION_COUNT ||
    countedDayCount < MIN_WEEKDAY_SAMPLE_DAYS
  ) {
    return null;
  }
  const groups = groupBy(days.slice(-countedDayCount), day => day.weekday);
  const [best, runnerUp] = Array.from(groups, ([weekday, group]) => ({
    weekday,
    completionsPerDay: sumBy(group, countCompletions) / group.length,
  })).sort(
    (first, second) => second.completionsPerDay - first.completionsPerDay,
  );
  return best.completionsPerDay > runnerUp.completionsPerDay
    ? { type: 'bestWeekday', values: best }
    : null;
}

function findNoonShare({ completedCount, hourCounts }) {
  if (completedCount < MIN_COMPLETION_COUNT) {
    return null;
  }
  const morningCount = sumBy(hourCounts.slice(0, NOON_HOUR), count => count);
  const [type, count] = isAtLeastHalf(morningCount, completedCount)
    ? ['beforeNoon', morningCount]
    : ['afterNoon', completedCount - morningCount];
  return { type, values: { percentage: computeRate(count, completedCount) } };
}

function findFocusIncrease({ sessionCount, focusSecondsPerDay, previous }) {
  const extraSecondsPerDay = Math.round(
    focusSecondsPerDay - previous.focusSecondsPerDay,
  );
  return Math.min(sessionCount, previous.sessionCount) >= MIN_SESSION_COUNT &&
    extraSecondsPerDay >= MIN_FOCUS_INCREASE_SECONDS
    ? { type: 'focusIncrease', values: { extraSecondsPerDay } }
    : null;
}

function findOnTimeShare(days) {
  let datedCount = 0;
  let onTimeCount = 0;
  for (const { date, tasks } of days) {
    for (const { dueDate } of tasks) {
      if (dueDate) {
        datedCount += 1;
        onTimeCount += date <= dueDate ? 1 : 0;
      }
    }
  }
  return datedCount >= MIN_COMPLETION_COUNT &&
    isAtLeastHalf(onTimeCount, datedCount)
    ? { type: 'onTime', values: { onTimeCount, datedCount } }
    : null;
}

function findCompletedSessions({ completedSessionCount, sessionCount }) {
  return sessionCount >= MIN_SESSION_COUNT &&
    isAtLeastHalf(completedSessionCount, sessionCount)
    ? {
        type: 'completedSessions',
        values: { completedSessionCount, sessionCount },
      }
    : null;
}

/** @returns {Insight[]} at most three; a decline or a low share yields none */
export function listInsights(statistics, days) {
  return [
    findBestWeekday(statistics, days),
    findNoonShare(statistics),
    findFocusIncrease(statistics),
    findOnTimeShare(days),
    findCompletedSessions(statistics),
  ]
    .filter(insight => insight !== null)
    .slice(0, MAX_INSIGHT_COUNT);
}
