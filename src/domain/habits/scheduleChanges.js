import { omitFields } from '../../utils/collections';
import { addDays, fromDayNumber, toDayNumber } from '../../utils/dates';
import {
  getHabitStartDate,
  getRuleStartDate,
  isFinishedHabit,
  isHabit,
  listPeriods,
} from './schedule';

// The current rule starts on the day after the last past schedule, so days
// without a rule, such as a pause, are stored as a past schedule of NO_RULE.
const NO_RULE = { repeatRule: 'none', repeatDays: [] };

function createPastSchedule({ repeatRule, repeatDays }, startDate, endDate) {
  return { startDate, endDate, repeatRule, repeatDays };
}

/** Stores `schedules`, followed by a gap up to the day before `ruleStartDate`. */
function setPastSchedules(task, schedules, ruleStartDate) {
  const lastDate = schedules[schedules.length - 1]?.endDate;
  const startDate = lastDate ? addDays(lastDate, 1) : getHabitStartDate(task);
  const pastSchedules =
    startDate < ruleStartDate
      ? schedules.concat(
          createPastSchedule(NO_RULE, startDate, addDays(ruleStartDate, -1)),
        )
      : schedules;
  return pastSchedules.length > 0
    ? { ...task, pastSchedules }
    : omitFields(task, ['pastSchedules']);
}

/**
 * Moves every day before `today` into `pastSchedules` with its status intact,
 * so that a change to the result applies from `today`.
 */
export function closePastDays(task, today) {
  const lastDay = toDayNumber(today) - 1;
  const schedules = listPeriods(task)
    .filter(({ startDay }) => startDay <= lastDay)
    .map(({ rule, startDay, endDay }) =>
      createPastSchedule(
        rule,
        fromDayNumber(startDay),
        fromDayNumber(Math.min(endDay, lastDay)),
      ),
    );
  return setPastSchedules(task, schedules, today);
}

/** Cuts back a past schedule or a pause that a wrong clock left after `today`. */
export function cutFutureDates(task, today) {
  const cutTask = task.pausedOn > today ? { ...task, pausedOn: today } : task;
  return task.pastSchedules?.some(({ endDate }) => endDate > today)
    ? closePastDays(cutTask, today)
    : cutTask;
}

/** Drops the schedules before the new start, or extends the first rule to it. */
export function correctStartDate(habit, dueDate, today) {
  const movedHabit = { ...habit, dueDate };
  const startDate = getHabitStartDate(movedHabit);
  const schedules = (habit.pastSchedules ?? []).filter(
    ({ endDate }) => endDate >= startDate,
  );
  if (schedules.length === 0) {
    return omitFields(movedHabit, ['pastSchedules']);
  }
  const [first, ...others] = schedules;
  const leadingSchedules =
    isHabit(first) || startDate >= first.startDate
      ? [{ ...first, startDate }]
      : [
          createPastSchedule(
            others.find(isHabit) ?? habit,
            startDate,
            addDays(first.startDate, -1),
          ),
          first,
        ];
  const ruleStartDate = getRuleStartDate(habit);
  return setPastSchedules(
    movedHabit,
    [...leadingSchedules, ...others],
    ruleStartDate < today ? ruleStartDate : today,
  );
}

export function pauseHabit(habit, today) {
  return {
    ...omitFields(cutFutureDates(habit, today), ['snooze']),
    pausedOn: today,
  };
}

/** An end date stays unless it has passed. */
export function resumeHabit(habit, today) {
  return omitFields(
    closePastDays(habit, today),
    isFinishedHabit(habit, today) ? ['pausedOn', 'endDate'] : ['pausedOn'],
  );
}
