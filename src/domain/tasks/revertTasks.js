import { findById, indexById } from '../../utils/collections';

// These fields are valid only together, so none is reverted after an edit to any.
const SCHEDULING_FIELDS = [
  'status',
  'dueDate',
  'dueTime',
  'repeatRule',
  'recurrence',
];

/** Whether `task` exists and is still scheduled as `expectedTask` is. */
export function hasSameScheduling(task, expectedTask) {
  return (
    task !== undefined &&
    SCHEDULING_FIELDS.every(
      name => JSON.stringify(task[name]) === JSON.stringify(expectedTask[name]),
    )
  );
}

function revertTask(task, { before, after }) {
  const revertedTask = { ...task };
  for (const name of Object.keys({ ...before, ...after })) {
    if (!(name in before)) {
      delete revertedTask[name];
    } else if (before[name] !== after[name]) {
      revertedTask[name] = before[name];
    }
  }
  return revertedTask;
}

/**
 * Restores only the fields that each update changed, so that later edits stay.
 * A task that was deleted or rescheduled since is unchanged.
 * @param {{before: object, after: object}[]} updates
 * @returns {?object[]} null when no update can be reverted
 */
export function revertTasks(tasks, updates) {
  const revertedTasks = updates.flatMap(update => {
    const task = findById(tasks, update.after.id);
    return hasSameScheduling(task, update.after)
      ? revertTask(task, update)
      : [];
  });
  return revertedTasks.length > 0 ? replaceTasks(tasks, revertedTasks) : null;
}

export function replaceTasks(tasks, replacements) {
  const replacementById = indexById(replacements);
  return tasks.map(task => replacementById.get(task.id) ?? task);
}
