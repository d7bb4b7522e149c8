// A deliberately naive second implementation of the reminder rules. It imports
// nothing from src/, so that it cannot share a fault with the app.

const SLOT_COUNT = 60;
const HORIZON_DAYS = 700;

function listDays(now) {
  return Array.from({ length: HORIZON_DAYS }, (_, offset) => {
    const day = new Date(
      Date.UTC(now.getFullYear(), now.getMonth(), now.getDate() + offset),
    );
    return { date: day.toISOString().slice(0, 10), weekday: day.getUTCDay() };
  });
}

function coversWeekday({ repeatRule, repeatDays }, weekday) {
  return (
    repeatRule === 'daily' ||
    (repeatRule === 'weekdays' && weekday >= 1 && weekday <= 5) ||
    (repeatRule === 'weekly' && repeatDays.includes(weekday))
  );
}

function listHabitDates(habit, habitChecks, days) {
  const excludedDates = habitChecks
    .filter(check => check.taskId === habit.id)
    .map(check => check.date)
    .concat(habit.skippedDates ?? []);
  const pastRules = habit.pastSchedules ?? [];
  const lastEndDate = pastRules.at(-1)?.endDate ?? '';
  const startDate = habit.dueDate ?? habit.createdAt.slice(0, 10);
  const isScheduled = ({ date, weekday }) =>
    date > lastEndDate
      ? date >= startDate && coversWeekday(habit, weekday)
      : pastRules.some(
          rule =>
            rule.startDate <= date &&
            date <= rule.endDate &&
            coversWeekday(rule, weekday),
        );
  return days
    .filter(day => isScheduled(day) && !excludedDates.includes(day.date))
    .filter(day => !habit.pausedOn && day.date <= (habit.endDate ?? day.date))
    .slice(0, SLOT_COUNT + 2)
    .map(day => day.date);
}

/** The date `stepCount` intervals after the anchor of a series. */
function getSeriesDate({ unit, interval, anchorDate, dayOfMonth }, stepCount) {
  const [year, month, day] = anchorDate.split('-').map(Number);
  const count = interval * stepCount;
  const monthIndex = month - 1 + count * (unit === 'year' ? 12 : 1);
  const epochMs = ['day', 'week'].includes(unit)
    ? Date.UTC(year, month - 1, day + count * (unit === 'week' ? 7 : 1))
    : Math.min(
        Date.UTC(year, monthIndex, dayOfMonth),
        Date.UTC(year, monthIndex + 1, 0),
      );
  return new Date(epochMs).toISOString().slice(0, 10);
}

function listTaskDates({ dueDate, recurrence }, today) {
  const dates = [dueDate];
  for (let step = 1; recurrence && dates.length < SLOT_COUNT + 3; step += 1) {
    const date = getSeriesDate(recurrence, step);
    if (date > dueDate && date >= today) {
      dates.push(date);
    }
  }
  return dates;
}

function listReminders({ tasks, habitChecks, settings }, now) {
  const remindedTasks = tasks.filter(
    task =>
      settings.remindersOn &&
      task.status === 'open' &&
      task.reminderOn &&
      task.dueTime,
  );
  const days = remindedTasks.length > 0 ? listDays(now) : [];
  return remindedTasks.flatMap(task =>
    (task.repeatRule === 'none'
      ? listTaskDates(task, days[0].date)
      : listHabitDates(task, habitChecks, days)
    ).map(date => ({
      id: `task:${date}T${task.dueTime}:${task.id}`,
      at: Date.parse(`${date}T${task.dueTime}:00`),
      title: task.title,
    })),
  );
}

function listAlerts({ focusSessions, focusBreak }) {
  const alerts = focusSessions
    .filter(session => session.state === 'running')
    .map(({ endsAt }) => ({
      id: 'focus',
      at: Date.parse(endsAt),
      title: 'Focus session complete',
    }));
  return focusBreak
    ? [
        ...alerts,
        {
          id: 'break',
          at: Date.parse(focusBreak.endsAt),
          title: 'Break is over',
        },
      ]
    : alerts;
}

/**
 * Reminders that tie for the last slot are interchangeable, so the result is
 * the exact `times` and every notification that may fill one of them.
 */
export function computeExpectedNotifications(state, now) {
  const isFuture = ({ at }) => at > now.getTime();
  const alerts = listAlerts(state).filter(isFuture);
  const reminders = listReminders(state, now)
    .filter(isFuture)
    .sort((first, second) => first.at - second.at);
  const candidates = [...alerts, ...reminders];
  const times = candidates
    .slice(0, SLOT_COUNT)
    .map(({ at }) => at)
    .sort((first, second) => first - second);
  if (candidates.length > SLOT_COUNT) {
    const { at } = candidates[SLOT_COUNT - 1];
    candidates.push({ id: 'refill', at, title: 'Keep your reminders coming' });
  }
  return { times, candidates };
}
