import {
  getLastActiveDay,
  getRepeatWeekdays,
} from '../../src/domain/habits/schedule';
import { getWeekday, toDayNumber } from '../../src/utils/dates';
import { interpolateByAge } from './history';

function createChecks(factory, habit, template) {
  const { random } = factory;
  const weekdays = getRepeatWeekdays(habit);
  const checks = [];
  let occurrenceIndex = 0;
  for (
    let age = template.isCheckedToday ? 0 : 1;
    age <= template.ageInDays;
    age += 1
  ) {
    const date = factory.getRelativeDate(-age);
    if (
      weekdays.includes(getWeekday(date)) &&
      toDayNumber(date) <= getLastActiveDay(habit) &&
      !habit.skippedDates?.includes(date)
    ) {
      // Back from the last day: the streak, one miss, then random checks.
      const isChecked =
        occurrenceIndex <= template.streak
          ? occurrenceIndex < template.streak
          : random.drawBoolean(interpolateByAge(0.4, 0.75, age));
      if (isChecked) {
        const minute = template.hour * 60 + random.drawInteger(-40, 80);
        checks.push(factory.createCheck(date, minute, habit));
      }
      occurrenceIndex += 1;
    }
  }
  return checks.reverse();
}

/**
 * @param template an entry of HABITS or INACTIVE_HABITS
 * @returns {{habit: object, checks: object[]}}
 */
export function createHabit(factory, template, categoryId) {
  const { getRelativeDate } = factory;
  const { endOffset, pauseOffset, skipOffsets, missOffsets = [] } = template;
  const habit = factory.createTask({
    ...template.fields,
    categoryId,
    createdDate: getRelativeDate(-template.ageInDays),
    ...(endOffset && { endDate: getRelativeDate(endOffset) }),
    ...(pauseOffset && { pausedOn: getRelativeDate(pauseOffset) }),
    ...(skipOffsets && { skippedDates: skipOffsets.map(getRelativeDate) }),
  });
  const missedDates = missOffsets.map(getRelativeDate);
  const checks = createChecks(factory, habit, template).filter(
    check => !missedDates.includes(check.date),
  );
  return { habit, checks };
}
