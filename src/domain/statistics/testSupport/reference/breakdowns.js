import { listCompletions, listSessions, sumValues } from './totals';

const HOUR_MS = 3600000;
const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

function readWallClockMs(timestamp) {
  return Date.parse(`${timestamp.slice(0, 19)}Z`);
}

function createHourGrid() {
  return Array.from({ length: 7 }, () => new Array(24).fill(0));
}

function addToHour(grid, wallClockMs, value) {
  const instant = new Date(wallClockMs);
  grid[instant.getUTCDay()][instant.getUTCHours()] += value;
}

function summarizeGrid(grid, dates, weekStart) {
  const values = grid[0].map((_, hour) =>
    sumValues(grid.map(row => row[hour])),
  );
  const peakValue = Math.max(...values);
  const peakHour = peakValue ? values.indexOf(peakValue) : null;
  const getTotal = weekday => grid[weekday][peakHour];
  const getAverage = weekday => {
    const { length } = dates.filter(
      date => new Date(date).getUTCDay() === weekday,
    );
    return getTotal(weekday) / (length || 1);
  };
  const peakWeekday = WEEKDAYS.find(weekday =>
    WEEKDAYS.filter(other => other !== weekday).every(
      other =>
        getTotal(weekday) > getTotal(other) &&
        getAverage(weekday) > getAverage(other),
    ),
  );
  return {
    values,
    peakHour,
    peakWeekday: peakWeekday ?? null,
    rows: grid.map((_, index) => {
      const weekday = (weekStart + index) % 7;
      return { weekday, values: grid[weekday] };
    }),
  };
}

export function computeHours(data, dates, weekStart) {
  const [counts, seconds] = [createHourGrid(), createHourGrid()];
  listCompletions(data, dates)
    .filter(({ timestamp }) => timestamp)
    .forEach(({ timestamp }) =>
      addToHour(counts, readWallClockMs(timestamp), 1),
    );
  listSessions(data, dates).forEach(({ endedAt, activeSeconds }) => {
    const endMs = readWallClockMs(endedAt);
    const startMs = endMs - activeSeconds * 1000;
    // A session lasts at most three hours, so it overlaps at most four.
    [0, 1, 2, 3].forEach(hoursBack => {
      const hourMs = (Math.floor(endMs / HOUR_MS) - hoursBack) * HOUR_MS;
      const overlapMs =
        Math.min(endMs, hourMs + HOUR_MS) - Math.max(startMs, hourMs);
      addToHour(seconds, hourMs, Math.max(0, overlapMs) / 1000);
    });
  });
  return {
    completedCount: summarizeGrid(counts, dates, weekStart),
    focusSeconds: summarizeGrid(seconds, dates, weekStart),
  };
}

function sumByKey(items, getKey, getValue) {
  const totals = {};
  items.forEach(item => {
    totals[getKey(item)] = (totals[getKey(item)] ?? 0) + getValue(item);
  });
  return totals;
}

export function computeCategories(data, dates) {
  const getKey = ({ task }) =>
    data.categories.find(({ id }) => id === task?.categoryId)?.id ?? null;
  return {
    counts: sumByKey(listCompletions(data, dates), getKey, () => 1),
    seconds: sumByKey(
      listSessions(data, dates),
      session => (session.task ? getKey(session) : 'unlinked'),
      session => session.activeSeconds,
    ),
  };
}

/** @returns {object} seconds by "title categoryId", and under "unlinked" */
export function computeTaskSeconds(data, dates) {
  return sumByKey(
    listSessions(data, dates),
    ({ task }) => (task ? `${task.title} ${task.categoryId}` : 'unlinked'),
    session => session.activeSeconds,
  );
}

/** @returns {object[]} the most missed habit and the longest overdue task, as candidates */
export function listBacklog(data, dates, habitRows, today) {
  const missedCounts = habitRows.map(
    row => row.statuses.filter(status => status === 'missed').length,
  );
  const mostMissedCount = Math.max(0, ...missedCounts);
  const isUnique =
    missedCounts.filter(count => count === mostMissedCount).length === 1;
  const overdueDays = data.tasks
    .filter(task => task.repeatRule === 'none' && task.status === 'open')
    .filter(task => task.dueDate && dates.includes(today))
    .map(task => (Date.parse(today) - Date.parse(task.dueDate)) / 86400000);
  return [
    { type: 'missedHabit', dayCount: isUnique ? mostMissedCount : 0 },
    { type: 'overdueTask', dayCount: Math.max(0, ...overdueDays) },
  ].filter(({ dayCount }) => dayCount >= 2);
}
