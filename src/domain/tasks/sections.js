import { groupBy } from '../../utils/collections';
import { addDays, getTimestampDate } from '../../utils/dates';
import { isHabit } from '../habits/schedule';
import { isListedToday, isOverdue, isUpcoming } from './filters';
import {
  compareByDueDate,
  compareWithinDay,
  sortByNewestCompletion,
} from './order';

/**
 * Each builder returns only its non-empty sections.
 * @typedef {{kind: string, tasks: object[], date?: string}} Section
 */

const PRIORITY_KINDS = ['noPriority', 'low', 'medium', 'high'];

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

export function buildHabitSections({ tasks, habitChecks }, today) {
  return buildKindSections(
    tasks.filter(isHabit),
    ['habitsToday', 'habitsOtherDays'],
    habit =>
      isListedToday(habit, habitChecks, today)
        ? 'habitsToday'
        : 'habitsOtherDays',
  );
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
