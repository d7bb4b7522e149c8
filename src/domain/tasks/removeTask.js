import { findById, removeById } from '../../utils/collections';

function relinkSessions(focusSessions, sessionIds, taskId) {
  if (sessionIds.size === 0) {
    return focusSessions;
  }
  return focusSessions.map(session =>
    sessionIds.has(session.id) ? { ...session, taskId } : session,
  );
}

/**
 * Deletes a task with its checks, and unlinks its focus sessions. An unaffected
 * collection keeps its identity, so it is not written again.
 * @returns {{changes: object, removal: object}} `removal` is for restoreTask
 */
export function removeTask({ tasks, habitChecks, focusSessions }, taskId) {
  const index = tasks.findIndex(task => task.id === taskId);
  const checks = habitChecks.filter(check => check.taskId === taskId);
  const sessionIds = new Set(
    focusSessions
      .filter(session => session.taskId === taskId)
      .map(session => session.id),
  );
  return {
    changes: {
      tasks: removeById(tasks, taskId),
      habitChecks:
        checks.length === 0
          ? habitChecks
          : habitChecks.filter(check => check.taskId !== taskId),
      focusSessions: relinkSessions(focusSessions, sessionIds, null),
    },
    removal: { task: tasks[index], index, checks, sessionIds },
  };
}

/** Reverses removeTask, and keeps every other change made since. */
export function restoreTask(data, { task, index, checks, sessionIds }) {
  const { tasks, habitChecks, focusSessions, categories } = data;
  if (findById(tasks, task.id)) {
    return {};
  }
  const categoryId = findById(categories, task.categoryId)?.id ?? null;
  return {
    tasks: tasks
      .slice(0, index)
      .concat({ ...task, categoryId }, tasks.slice(index)),
    habitChecks: checks.length === 0 ? habitChecks : habitChecks.concat(checks),
    focusSessions: relinkSessions(focusSessions, sessionIds, task.id),
  };
}
