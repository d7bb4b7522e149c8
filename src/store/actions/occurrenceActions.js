import { v4 as createId } from 'uuid';
import {
  changeDayEntry,
  readDayEntry,
  writeDayEntry,
} from '../../domain/habits/dayEntry';
import { isHabit } from '../../domain/habits/schedule';
import {
  getRowStatus,
  isOpenOneOff,
  isOverdue,
} from '../../domain/tasks/filters';
import { LAST_DATE } from '../../domain/tasks/recurrence';
import { removeTask } from '../../domain/tasks/removeTask';
import {
  hasSameScheduling,
  replaceTasks,
  revertTasks,
} from '../../domain/tasks/revertTasks';
import {
  advanceSeries,
  completeTask,
  createNextOccurrence,
  getPostponedDate,
  moveTask,
  reopenTask,
} from '../../domain/tasks/task';
import { findById } from '../../utils/collections';
import { createTimestamp } from '../../utils/dates';
import { createTaskActionHelpers } from './createTaskActionHelpers';
import { createUndo } from './createUndo';

/** @returns {?object} the changes, or null when a later change conflicts */
function revertUpdates(state, updates, nextTask) {
  const tasks = revertTasks(state.tasks, updates);
  if (!tasks || !nextTask) {
    return tasks && { tasks };
  }
  // Once `nextTask` has changed, reopening would give the series two open tasks.
  return hasSameScheduling(findById(tasks, nextTask.id), nextTask)
    ? removeTask({ ...state, tasks }, nextTask.id).changes
    : null;
}

/** The actions that complete or move a task. */
export function createOccurrenceActions(context) {
  const { refreshAndGetState, commitChanges } = context;
  const { createTaskAction } = createTaskActionHelpers(context);

  /** Replaces each of `tasks` by `changeTask(task)`, in one write with one Undo. */
  function changeTasks(state, tasks, changeTask, nextTask = null) {
    const updatedAt = createTimestamp(state.now);
    const updates = tasks.map(before => ({
      before,
      after: { ...changeTask(before), updatedAt },
    }));
    const changedTasks = updates.map(({ after }) => after);
    const undo = createUndo(refreshAndGetState, laterState => {
      const changes = revertUpdates(laterState, updates, nextTask);
      return changes && commitChanges(changes);
    });
    return commitChanges(
      { tasks: replaceTasks(state.tasks, changedTasks).concat(nextTask ?? []) },
      {
        result: { task: changedTasks[0], count: tasks.length, nextTask, undo },
      },
    );
  }

  function toggleHabit(habit, state) {
    const { habitChecks, today: date, now } = state;
    const status = getRowStatus(habit, habitChecks, date);
    if (status === 'unscheduled') {
      return { error: 'notScheduled' };
    }
    const entry = changeDayEntry(
      readDayEntry(habitChecks, habit, date),
      status === 'done' ? 'none' : 'done',
      { id: createId(), taskId: habit.id, date, now },
    );
    return commitChanges(writeDayEntry(state, habit, date, entry));
  }

  /** Completes or reopens a one-off task; checks or unchecks a habit today. */
  const toggleTask = createTaskAction((task, state) => {
    if (isHabit(task)) {
      return toggleHabit(task, state);
    }
    if (task.status === 'done') {
      return changeTasks(state, [task], reopenTask);
    }
    const { now } = state;
    const nextTask = createNextOccurrence(task, { id: createId(), now });
    return changeTasks(state, [task], () => completeTask(task, now), nextTask);
  });

  const postponeTask = createTaskAction((task, state) => {
    if (!isOpenOneOff(task)) {
      return { error: 'notPostponable' };
    }
    const dueDate = getPostponedDate(task, state.now);
    return task.dueDate === LAST_DATE
      ? { error: 'dateOutOfRange' }
      : changeTasks(state, [task], () => moveTask(task, dueDate));
  });

  /** Moves the open task of a series to the next date, without a completion. */
  const skipOccurrence = createTaskAction((task, state) => {
    if (!task.recurrence) {
      return { error: 'notRepeating' };
    }
    const advancedTask = advanceSeries(task, state.today);
    return advancedTask
      ? changeTasks(state, [task], () => advancedTask)
      : { error: 'dateOutOfRange' };
  });

  function moveOverdueToToday() {
    const state = refreshAndGetState();
    const { tasks, today } = state;
    const overdueTasks = tasks.filter(task => isOverdue(task, today));
    return overdueTasks.length > 0
      ? changeTasks(state, overdueTasks, task => moveTask(task, today))
      : { error: 'nothingOverdue' };
  }

  return { toggleTask, postponeTask, skipOccurrence, moveOverdueToToday };
}
