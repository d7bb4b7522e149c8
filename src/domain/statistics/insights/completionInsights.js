import { ALL_WEEKDAYS } from '../../../utils/dates';
import { isOverdue } from '../../tasks/filters';
import { computeRate, findUniquePeakIndex, sumBy } from '../arithmetic';
import { countCompletions } from '../summarizeDays';
import { hasEnoughRecords, MIN_COMPLETION_COUNT } from './hasEnoughRecords';

const MIN_WEEKDAY_SAMPLE_DAYS = 14;
// The hours before this continue the previous evening, so they are after noon.
const MORNING_START_HOUR = 4;
const NOON_HOUR = 12;

// Averaged, because a period holds some weekdays more often than others.
// Today is unfinished, and would lower the average of its weekday.
function findBestWeekday({ days, countedDayCount }, today) {
  if (countedDayCount < MIN_WEEKDAY_SAMPLE_DAYS) {
    return null;
  }
  const countedDays = days
    .slice(-countedDayCount)
    .filter(day => day.date < today);
  const averages = ALL_WEEKDAYS.map(weekday => {
    const group = countedDays.filter(day => day.weekday === weekday);
    return sumBy(group, countCompletions) / group.length;
  });
  const weekday = findUniquePeakIndex(averages);
  return weekday === null
    ? null
    : {
        type: 'bestWeekday',
        values: { weekday, completionsPerDay: averages[weekday] },
      };
}

// An overdue task counts as late, or leaving tasks open would raise the share.
function findOnTimeShare({ days }, today) {
  let datedCount = 0;
  let onTimeCount = 0;
  days.forEach(({ date, doneTasks, otherDueTasks }) => {
    datedCount += otherDueTasks.filter(task => isOverdue(task, today)).length;
    doneTasks.forEach(({ dueDate }) => {
      if (dueDate) {
        datedCount += 1;
        onTimeCount += date <= dueDate ? 1 : 0;
      }
    });
  });
  return datedCount >= MIN_COMPLETION_COUNT && onTimeCount * 2 >= datedCount
    ? { type: 'onTime', values: { onTimeCount, datedCount } }
    : null;
}

// A check entered on a later day has no hour, so it is in neither half.
function findNoonShare({ hours }) {
  const { values } = hours.completedCount;
  const timedCount = sumBy(values, Number);
  const morningCount = sumBy(
    values.slice(MORNING_START_HOUR, NOON_HOUR),
    Number,
  );
  const laterCount = timedCount - morningCount;
  if (timedCount < MIN_COMPLETION_COUNT || morningCount === laterCount) {
    return null;
  }
  return {
    type: morningCount > laterCount ? 'beforeNoon' : 'afterNoon',
    values: {
      percentage: computeRate(Math.max(morningCount, laterCount), timedCount),
    },
  };
}

/** @returns {Insight[]} in order of preference */
export function listCompletionInsights(statistics, today) {
  if (!hasEnoughRecords(statistics, 'completedCount')) {
    return [];
  }
  return [
    findBestWeekday(statistics, today),
    findOnTimeShare(statistics, today),
    findNoonShare(statistics),
  ].filter(Boolean);
}
