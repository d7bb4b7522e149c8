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

  /**
   * An import or erase expires the returned function.
   * @param undoChange takes the state at that time, and returns the action's
   * result, or null when a later change conflicts with it
   */
  function createUndo({ replacementCount }, undoChange) {
    return () => {
      const state = getCurrentState();
      const result =
        state.replacementCount === replacementCount ? undoChange(state) : null;
      return result ?? { error: 'undoExpired' };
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

  return { createTaskAction, createUndo, saveTask };
}
