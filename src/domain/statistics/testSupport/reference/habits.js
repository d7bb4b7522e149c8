import { listDates, shiftDate } from './dates';

// No generated habit is older.
const MAX_HISTORY_DAYS = 810;

function matchesRule({ repeatRule, repeatDays }, date) {
  const weekday = new Date(date).getUTCDay();
  return (
    repeatRule === 'daily' ||
    (repeatRule === 'weekdays' && weekday >= 1 && weekday <= 5) ||
    (repeatRule === 'weekly' && repeatDays.includes(weekday))
  );
}

/** @returns {?object} the rule in force on `date`, with its `startDate` */
function findRule(task, date) {
  if (date > task.endDate || date >= task.pausedOn) {
    return null;
  }
  const pastRules = task.pastSchedules ?? [];
  const startDate = [
    task.dueDate ?? task.createdAt.slice(0, 10),
    ...pastRules.map(rule => shiftDate(rule.endDate, { days: 1 })),
  ]
    .sort()
    .pop();
  return [...pastRules, { ...task, startDate, endDate: date }].find(
    rule =>
      rule.repeatRule !== 'none' &&
      rule.startDate <= date &&
      date <= rule.endDate,
  );
}

export function getStatus({ habitChecks }, task, date, today) {
  const rule = findRule(task, date);
  const isChecked = habitChecks.some(
    check => check.taskId === task.id && check.date === date,
  );
  const [, status] = [
    [isChecked, 'done'],
    [task.skippedDates?.includes(date), 'skipped'],
    [!rule || !matchesRule(rule, date), 'unscheduled'],
    [date === today, 'pending'],
    [date === rule?.startDate, 'unscheduled'],
    [true, 'missed'],
  ].find(([isMatch]) => isMatch);
  return status;
}

function computeStreaks(statuses) {
  const runs = statuses
    .map(status => ({ done: 'x', missed: ' ' })[status] ?? '')
    .join('')
    .split(' ')
    .map(run => run.length);
  return { currentStreak: runs.at(-1), bestStreak: Math.max(...runs) };
}

function computeRate(statuses) {
  const pastDays = statuses.filter(status => /done|missed/.test(status));
  const doneDays = statuses.filter(status => status === 'done');
  return pastDays.length
    ? Math.round((100 * doneDays.length) / pastDays.length)
    : null;
}

/** @returns {object[]} a row for each habit that ran in `buckets`, in task order */
export function listHabitRows(data, buckets, today) {
  const dates = buckets.flat();
  const firstDate = shiftDate(today, { days: -MAX_HISTORY_DAYS });
  return data.tasks
    .filter(task => task.repeatRule !== 'none')
    .flatMap(habit => {
      const listStatuses = days =>
        days.map(date => getStatus(data, habit, date, today));
      const statuses = listStatuses(dates);
      const hasRun =
        statuses.includes('done') || dates.some(date => findRule(habit, date));
      const row = {
        taskId: habit.id,
        statuses,
        completionRate: computeRate(statuses),
        bucketRates: buckets.map(days => computeRate(listStatuses(days))),
        ...computeStreaks(listStatuses(listDates(firstDate, dates.at(-1)))),
      };
      return hasRun ? [row] : [];
    });
}
