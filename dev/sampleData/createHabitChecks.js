import { getRepeatWeekdays } from '../../src/domain/habits/schedule';
import { getWeekday } from '../../src/utils/dates';
import { interpolateByAge } from './history';

/** @param template an entry of HABITS */
export function createHabitChecks(factory, habit, template) {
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
    if (weekdays.includes(getWeekday(date))) {
      // Back from today: the streak, one miss, then random checks.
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
