// Deliberately naive, and independent of the production code: each figure is a
// filter over all records, one date at a time.

function shiftDate(date, { days = 0, months = 0 }) {
  const [year, month, day] = date.split('-').map(Number);
  const instant = new Date(Date.UTC(year, month - 1 + months, day + days));
  return instant.toISOString().split('T')[0];
}

function listDates(startDate, endDate) {
  const dates = [];
  for (
    let date = startDate;
    date <= endDate;
    date = shiftDate(date, { days: 1 })
  ) {
    dates.push(date);
  }
  return dates;
}

function listBuckets(today, { range, pageIndex }) {
  const length = parseInt(range, 10);
  return Array.from({ length }, (_, index) => {
    const offset = index + 1 - length * (pageIndex + 1);
    if (range !== '12m') {
      return [shiftDate(today, { days: offset })];
    }
    const first = shiftDate(`${today.slice(0, 7)}-01`, { months: offset });
    const last = shiftDate(first, { months: 1, days: -1 });
    return listDates(first, last).filter(date => date <= today);
  });
}

function matchesRule({ repeatRule, repeatDays }, date) {
  const weekday = new Date(date).getUTCDay();
  return (
    repeatRule === 'daily' ||
    (repeatRule === 'weekdays' && weekday >= 1 && weekday <= 5) ||
    (repeatRule === 'weekly' && repeatDays.includes(weekday))
  );
}

function isScheduled(task, checks, date) {
  const pastRules = task.pastSchedules ?? [];
  const isCurrent = day => pastRules.every(rule => day > rule.endDate);
  if (!isCurrent(date)) {
    return pastRules.some(
      rule =>
        rule.startDate <= date &&
        date <= rule.endDate &&
        matchesRule(rule, date),
    );
  }
  const hasStarted =
    (task.dueDate ?? task.createdAt.slice(0, 10)) <= date ||
    checks.some(
      check =>
        check.taskId === task.id && check.date <= date && isCurrent(check.date),
    );
  return hasStarted && matchesRule(task, date);
}

function listCompletions({ tasks, habitChecks }, dates) {
  return [
    ...tasks
      .filter(task => task.repeatRule === 'none' && task.status === 'done')
      .map(task => ({
        date: task.completedAt.slice(0, 10),
        timestamp: task.completedAt,
        task,
      })),
    ...habitChecks.map(check => ({
      date: check.date,
      timestamp: check.checkedAt,
      task: tasks.find(task => task.id === check.taskId),
    })),
  ].filter(({ date }) => dates.includes(date));
}

function computeTotals(data, dates) {
  const completedCount = listCompletions(data, dates).length;
  const plannedCount = dates.flatMap(date => [
    ...data.tasks.filter(
      task => task.repeatRule === 'none' && task.dueDate === date,
    ),
    ...data.tasks.filter(task => isScheduled(task, data.habitChecks, date)),
  ]).length;
  return {
    startDate: dates[0],
    completedCount,
    plannedCount,
    completionRate: plannedCount
      ? Math.min(100, Math.round((100 * completedCount) / plannedCount))
      : null,
    focusSeconds: data.focusSessions
      .filter(({ state }) => ['completed', 'stopped'].includes(state))
      .filter(({ endedAt }) => dates.includes(endedAt.slice(0, 10)))
      .reduce((total, session) => total + session.activeSeconds, 0),
  };
}

function computePeriod(data, buckets) {
  return {
    ...computeTotals(data, buckets.flat()),
    buckets: buckets.map(dates => computeTotals(data, dates)),
  };
}

function computeStreaks(habit, checks, dates, today) {
  const runs = dates
    .filter(date => isScheduled(habit, checks, date))
    .map(date => {
      if (
        checks.some(check => check.taskId === habit.id && check.date === date)
      ) {
        return 'x';
      }
      return date === today ? '' : ' ';
    })
    .join('')
    .split(' ')
    .map(run => run.length);
  return {
    currentStreak: runs[runs.length - 1],
    bestStreak: Math.max(...runs),
  };
}

/** Covers habits that started at most 810 days before `today`. */
export function computeReference(data, today, options) {
  const buckets = listBuckets(today, options);
  const previousOptions = { ...options, pageIndex: options.pageIndex + 1 };
  const completions = listCompletions(data, buckets.flat());
  const hourCounts = new Array(24).fill(0);
  const countByCategoryId = {};
  completions.forEach(({ timestamp, task }) => {
    hourCounts[Number(/T(\d\d)/.exec(timestamp)[1])] += 1;
    const category = data.categories.find(({ id }) => id === task?.categoryId);
    const key = category?.id ?? null;
    countByCategoryId[key] = (countByCategoryId[key] ?? 0) + 1;
  });
  const historyDates = listDates(shiftDate(today, { days: -810 }), today);
  return {
    figures: {
      ...computePeriod(data, buckets),
      previous: computePeriod(data, listBuckets(today, previousOptions)),
      hourCounts,
      busiestHour: completions.length
        ? hourCounts.indexOf(Math.max(...hourCounts))
        : null,
    },
    countByCategoryId,
    streaksByTaskId: Object.fromEntries(
      data.tasks
        .filter(task => task.repeatRule !== 'none')
        .map(habit => [
          habit.id,
          computeStreaks(habit, data.habitChecks, historyDates, today),
        ]),
    ),
  };
}
