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
  const checkedDates = habitChecks
    .filter(check => check.taskId === habit.id)
    .map(check => check.date);
  const pastRules = habit.pastSchedules ?? [];
  const lastEndDate = pastRules.at(-1)?.endDate ?? '';
  const [startDate] = [
    habit.dueDate ?? habit.createdAt.slice(0, 10),
    ...checkedDates.filter(date => date > lastEndDate),
  ].sort();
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
    .filter(day => isScheduled(day) && !checkedDates.includes(day.date))
    .slice(0, SLOT_COUNT + 1)
    .map(day => day.date);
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
      ? [task.dueDate]
      : listHabitDates(task, habitChecks, days)
    ).map(date => ({
      id: `task:${date}:${task.id}`,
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
  return { times, candidates };
}
