import { getCheckedDates } from '../habits/checkIndex';
import { buildSchedule, isHabit } from '../habits/schedule';
import { computeBestStreak, computeCurrentStreak } from '../habits/streaks';
import { computeRate, sumBy } from './arithmetic';
import { summarizeHabitDays } from './habitDays';

/**
 * @typedef {object} HabitStreak
 * @property {string} taskId
 * @property {number} currentStreak ignores the period
 * @property {number} bestStreak ignores the period
 * @property {number} completedCount checks in the period
 * @property {number} plannedCount scheduled days in the period
 * @property {?number} completionRate
 * @property {(HabitTotals & {status: HabitStatus})[]} strip one cell per bucket
 */

function summarizeHabit(habit, checkedDates, bucketDays, today) {
  const schedule = buildSchedule(habit, checkedDates);
  const strip = bucketDays.map(days =>
    summarizeHabitDays({ schedule, checkedDates, today }, days),
  );
  const completedCount = sumBy(strip, cell => cell.completedCount);
  const plannedCount = sumBy(strip, cell => cell.plannedCount);
  return {
    taskId: habit.id,
    currentStreak: computeCurrentStreak(habit, checkedDates, today),
    bestStreak: computeBestStreak(habit, checkedDates, today),
    completedCount,
    plannedCount,
    completionRate: computeRate(completedCount, plannedCount),
    strip,
  };
}

/** @returns {HabitStreak[]} the current habits, highest current streak first */
export function computeHabitStreaks({ tasks, habitChecks }, bucketDays, today) {
  return tasks
    .filter(isHabit)
    .map(habit =>
      summarizeHabit(
        habit,
        getCheckedDates(habitChecks, habit.id),
        bucketDays,
        today,
      ),
    )
    .sort((first, second) => second.currentStreak - first.currentStreak);
}
