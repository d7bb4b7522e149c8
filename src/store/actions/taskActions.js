import { v4 as createId } from 'uuid';
import { createCategory } from '../../domain/categories/category';
import { getCheckedDates } from '../../domain/habits/checkIndex';
import { isHabit } from '../../domain/habits/schedule';
import { toggleCheck } from '../../domain/habits/toggleCheck';
import { isFeatureAllowed } from '../../domain/premium/limits';
import { editTask } from '../../domain/tasks/editTask';
import { isListedToday, isOpenOneOff } from '../../domain/tasks/filters';
import { removeTask, restoreTask } from '../../domain/tasks/removeTask';
import {
  createTask,
  findTaskError,
  getPostponedDate,
  getToggledFields,
} from '../../domain/tasks/task';
import { findById, replaceRecord } from '../../utils/collections';
import { createTimestamp } from '../../utils/dates';

function findSaveError(task, previousTask, state) {
  const isNewHabit = isHabit(task) && !(previousTask && isHabit(previousTask));
  if (isNewHabit && !isFeatureAllowed('habits', state)) {
    return findTaskError(task) ?? 'habitLimit';
  }
  return findTaskError(task);
}

export function createTaskActions({ getCurrentState, commitChanges }) {
  /** Turns `(task, state, ...rest)` into an action that takes a task id. */
  function createTaskAction(runAction) {
    return (taskId, ...rest) => {
      const state = getCurrentState();
      const task = findById(state.tasks, taskId);
      return task ? runAction(task, state, ...rest) : { error: 'taskMissing' };
    };
  }

  const restoreFields = createTaskAction((task, { tasks }, fields) =>
    commitChanges({ tasks: replaceRecord(tasks, { ...task, ...fields }) }),
  );

  /** Its `undo` restores only these fields, so that later edits survive. */
  function setFieldsWithUndo(task, { tasks, now }, changedFields) {
    const fields = { ...changedFields, updatedAt: createTimestamp(now) };
    const previousFields = Object.fromEntries(
      Object.keys(fields).map(name => [name, task[name]]),
    );
    const updatedTask = { ...task, ...fields };
    const undoChange = () => restoreFields(task.id, previousFields);
    return commitChanges(
      { tasks: replaceRecord(tasks, updatedTask) },
      { result: { task: updatedTask, undo: undoChange } },
    );
  }

  /** Also creates the category `entry.newCategoryName`, when it is set. */
  function addTask(entry) {
    const state = getCurrentState();
    const task = createTask(entry, { id: createId(), now: state.now });
    const error = findSaveError(task, null, state);
    if (error) {
      return { error };
    }
    let { categories } = state;
    if (entry.newCategoryName) {
      if (!isFeatureAllowed('categories', state)) {
        return { error: 'categoryLimit' };
      }
      task.categoryId = createId();
      const fields = { id: task.categoryId, name: entry.newCategoryName };
      categories = categories.concat(createCategory(fields, categories));
    }
    return commitChanges(
      { tasks: state.tasks.concat(task), categories },
      { result: { task } },
    );
  }

  const updateTask = createTaskAction((task, state, changes) => {
    const checkedDates = getCheckedDates(state.habitChecks, task.id);
    const updatedTask = {
      ...editTask(task, changes, { checkedDates, today: state.today }),
      updatedAt: createTimestamp(state.now),
    };
    const error = findSaveError(updatedTask, task, state);
    return error
      ? { error }
      : commitChanges({ tasks: replaceRecord(state.tasks, updatedTask) });
  });

  /** Completes or reopens a one-off task; checks or unchecks a habit today. */
  const toggleTask = createTaskAction((task, state) => {
    const { habitChecks, today, now } = state;
    if (!isHabit(task)) {
      return setFieldsWithUndo(task, state, getToggledFields(task, now));
    }
    if (!isListedToday(task, habitChecks, today)) {
      return { error: 'notScheduled' };
    }
    return commitChanges({
      habitChecks: toggleCheck(habitChecks, task.id, { id: createId(), now }),
    });
  });

  const postponeTask = createTaskAction((task, state) =>
    isOpenOneOff(task)
      ? setFieldsWithUndo(task, state, {
          dueDate: getPostponedDate(task, state.now),
        })
      : { error: 'notPostponable' },
  );

  const deleteTask = createTaskAction((task, state) => {
    const { changes, removal } = removeTask(state, task.id);
    const undoDelete = () =>
      commitChanges(restoreTask(getCurrentState(), removal));
    return commitChanges(changes, { result: { undo: undoDelete } });
  });

  return { addTask, updateTask, toggleTask, postponeTask, deleteTask };
}
