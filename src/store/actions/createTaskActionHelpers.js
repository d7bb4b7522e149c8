import { findById, replaceRecord } from '../../utils/collections';
import { createTimestamp } from '../../utils/dates';
import { findSaveError } from './findSaveError';

export function createTaskActionHelpers({ getCurrentState, commitChanges }) {
  /** Turns `(task, state, ...rest)` into an action that takes a task id. */
  function createTaskAction(runAction) {
    return (taskId, ...rest) => {
      const state = getCurrentState();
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
