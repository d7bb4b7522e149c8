import { findTaskError } from '../../domain/tasks/task';
import {
  isActivatingHabit,
  isFeatureAllowed,
} from '../../domain/premium/limits';
import { findById, replaceRecord } from '../../utils/collections';
import { createTimestamp } from '../../utils/dates';

/** @param previousTask the stored version of `task`, or null for a new task */
export function findSaveError(task, previousTask, state) {
  const isOverLimit =
    isActivatingHabit(task, previousTask, state.today) &&
    !isFeatureAllowed('habits', state);
  return findTaskError(task) ?? (isOverLimit ? 'habitLimit' : null);
}

export function createTaskActionHelpers({ refreshAndGetState, commitChanges }) {
  /** Turns `(task, state, ...rest)` into an action that takes a task id. */
  function createTaskAction(runAction) {
    return (taskId, ...rest) => {
      const state = refreshAndGetState();
      const task = findById(state.tasks, taskId);
      return task ? runAction(task, state, ...rest) : { error: 'taskMissing' };
    };
  }

  /** Validates `editedTask`, and stores it in place of `previousTask`. */
  function saveTask(editedTask, previousTask, state) {
    const task = { ...editedTask, updatedAt: createTimestamp(state.now) };
    const error = findSaveError(task, previousTask, state);
    return error
      ? { error }
      : commitChanges(
          { tasks: replaceRecord(state.tasks, task) },
          { result: { task } },
        );
  }

  return { createTaskAction, saveTask };
}
