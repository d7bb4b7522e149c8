import { addDays, getWeekday } from '../../../src/utils/dates';

const WEEKDAYS_BY_RULE = {
  none: [],
  daily: [0, 1, 2, 3, 4, 5, 6],
  weekdays: [1, 2, 3, 4, 5],
};

/**
 * An independent model of one habit. It stores no schedules: each day's outcome
 * is recorded when that day ends, and only a corrected start or end changes it.
 * Each method that takes an action's arguments returns that action's error code.
 */
export function createHabitModel(createdDate) {
  let today = createdDate;
  let weekdays = WEEKDAYS_BY_RULE.daily;
  let startDate = today;
  let restartDate = today;
  let endDate = null;
  let isPaused = false;
  const markByDate = new Map();
  const missedDates = new Set();

  const isHabit = () => weekdays.length > 0;
  const isAfterEnd = date => endDate !== null && date > endDate;
  const isActive = () => isHabit() && !isPaused && !isAfterEnd(today);
  const isCovered = date =>
    !isPaused && date >= startDate && weekdays.includes(getWeekday(date));

  function dropMissedDates(predicate) {
    [...missedDates]
      .filter(predicate)
      .forEach(date => missedDates.delete(date));
  }

  function restartSchedule() {
    dropMissedDates(isAfterEnd);
    restartDate = today;
  }

  return {
    getToday: () => today,

    getStatus(date) {
      if (markByDate.has(date)) {
        return markByDate.get(date);
      }
      if (isAfterEnd(date)) {
        return 'unscheduled';
      }
      if (date >= today) {
        return isCovered(date) ? 'pending' : 'unscheduled';
      }
      return missedDates.has(date) ? 'missed' : 'unscheduled';
    },

    advanceDay() {
      if (isCovered(today) && today !== startDate && today !== restartDate) {
        missedDates.add(today);
      }
      today = addDays(today, 1);
    },

    setMark(date, status) {
      if (status === 'none') {
        markByDate.delete(date);
      } else {
        markByDate.set(date, status);
      }
    },

    setRule({ repeatRule, repeatDays }) {
      const nextWeekdays = WEEKDAYS_BY_RULE[repeatRule] ?? repeatDays;
      if (nextWeekdays.join() === weekdays.join()) {
        return;
      }
      restartSchedule();
      if (!isHabit() || repeatRule === 'none') {
        startDate = today;
        endDate = null;
        isPaused = false;
      }
      weekdays = nextWeekdays;
    },

    /** Only for a later start: an earlier one adds days that were never recorded. */
    delayStart(date) {
      if (isAfterEnd(date)) {
        return 'endBeforeStart';
      }
      startDate = date;
      dropMissedDates(missedDate => missedDate <= date);
    },

    setEndDate(date) {
      if (date !== null && date < startDate) {
        return 'endBeforeStart';
      }
      if (isAfterEnd(today) && (date === null || date >= today)) {
        restartSchedule();
      }
      endDate = date;
    },

    pauseHabit() {
      if (!isActive()) {
        return 'habitNotActive';
      }
      isPaused = true;
    },

    resumeHabit() {
      if (!isHabit() || isActive()) {
        return 'habitNotPaused';
      }
      restartSchedule();
      endDate = isAfterEnd(today) ? null : endDate;
      isPaused = false;
    },

    isHabit,
    getStartDate: () => startDate,
  };
}
