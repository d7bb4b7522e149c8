import { groupBy } from '../../utils/collections';
import { addDays, getTimestampDate } from '../../utils/dates';
import { isActiveHabit, isHabit } from '../habits/schedule';
import { isListedToday, isOverdue, isUpcoming } from './filters';
import {
  compareByDueDate,
  compareWithinDay,
  sortByNewestCompletion,
} from './order';
import { querySearchIndex } from './searchTasks';

/**
 * Each builder returns only its non-empty sections.
 * @typedef {{kind: string, tasks: object[], date?: string}} Section
 */

const PRIORITY_KINDS = ['noPriority', 'low', 'medium', 'high'];
const MAX_UNCOLLAPSED_COUNT = 5;
const COLLAPSED_ROW_COUNT = 3;

function buildKindSections(tasks, kinds, getKind) {
  const tasksByKind = groupBy(tasks, getKind);
  return kinds
    .filter(kind => tasksByKind.has(kind))
    .map(kind => ({
      kind,
      tasks: tasksByKind.get(kind).sort(compareByDueDate),
    }));
}

function buildDaySections(tasks, getDate, sortTasks) {
  const tasksByDate = groupBy(tasks, getDate);
  return Array.from(tasksByDate.keys())
    .sort()
    .map(date => ({
      kind: 'day',
      date,
      tasks: sortTasks(tasksByDate.get(date)),
    }));
}

export function buildTodaySections({ tasks, habitChecks }, today) {
  return buildKindSections(
    tasks.filter(task => isListedToday(task, habitChecks, today)),
    ['overdue', 'today', 'habits', 'addedToday'],
    task => {
      if (isHabit(task)) {
        return 'habits';
      }
      if (task.dueDate === null) {
        return 'addedToday';
      }
      return isOverdue(task, today) ? 'overdue' : 'today';
    },
  );
}

/** @returns {number} how many of the last `overdueTasks` Today hides at first */
export function countHiddenTasks(overdueTasks) {
  const { length } = overdueTasks;
  return length > MAX_UNCOLLAPSED_COUNT ? length - COLLAPSED_ROW_COUNT : 0;
}

export function buildUpcomingSections(tasks, today) {
  return buildDaySections(
    tasks.filter(task => isUpcoming(task, today)),
    task => task.dueDate,
    dayTasks => dayTasks.sort(compareWithinDay),
  );
}

export function buildCompletedSections(tasks) {
  return buildDaySections(
    tasks.filter(task => task.status === 'done'),
    task => getTimestampDate(task.completedAt),
    sortByNewestCompletion,
  ).reverse();
}

export function buildHabitSections({ tasks }, today) {
  return buildKindSections(
    tasks.filter(isHabit),
    ['activeHabits', 'inactiveHabits'],
    habit => (isActiveHabit(habit, today) ? 'activeHabits' : 'inactiveHabits'),
  );
}

export function buildSearchSections(searchIndex, query) {
  const tasksByStatus = groupBy(
    querySearchIndex(searchIndex, query),
    task => task.status,
  );
  return Array.from(tasksByStatus, ([kind, tasks]) => ({ kind, tasks }));
}

function getDueKind(task, today, laterDate) {
  if (isHabit(task)) {
    return 'habits';
  }
  if (task.dueDate === null) {
    return 'noDate';
  }
  if (isOverdue(task, today)) {
    return 'overdue';
  }
  return task.dueDate < laterDate ? 'nextSevenDays' : 'later';
}

/** @param {'dueDate' | 'priority'} sortOrder */
export function buildSortedSections(openTasks, sortOrder, today) {
  if (sortOrder === 'priority') {
    return buildKindSections(
      openTasks,
      [...PRIORITY_KINDS].reverse(),
      task => PRIORITY_KINDS[task.priority],
    );
  }
  const laterDate = addDays(today, 7);
  return buildKindSections(
    openTasks,
    ['overdue', 'nextSevenDays', 'later', 'noDate', 'habits'],
    task => getDueKind(task, today, laterDate),
  );
}
