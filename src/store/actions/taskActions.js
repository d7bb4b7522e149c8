import { v4 as createId } from 'uuid';
import { findCategoryByName } from '../../domain/categories/category';
import { getCheckedDates } from '../../domain/habits/checkIndex';
import { isHabit } from '../../domain/habits/schedule';
import { toggleCheck } from '../../domain/habits/toggleCheck';
import { editTask } from '../../domain/tasks/editTask';
import { canToggleTask, isOpenOneOff } from '../../domain/tasks/filters';
import { removeTask, restoreTask } from '../../domain/tasks/removeTask';
import {
  createTask,
  getPostponedDate,
  getToggledFields,
} from '../../domain/tasks/task';
import { findById, replaceRecord } from '../../utils/collections';
import { createTimestamp } from '../../utils/dates';
import { prepareCategory } from './categoryActions';
import { findSaveError } from './findSaveError';

/** The category may have been added while the draft waited behind a prompt. */
function resolveCategory(name, state) {
  const { categories } = state;
  const existingCategory = findCategoryByName(categories, name);
  if (existingCategory) {
    return { categoryId: existingCategory.id, categories };
  }
  const { category, error } = prepareCategory({ name }, state);
  return error
    ? { error }
    : { categoryId: category.id, categories: categories.concat(category) };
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

  /** An import or erase expires the returned function. */
  function createUndo({ replacementCount }, undoChange) {
    return () =>
      getCurrentState().replacementCount === replacementCount
        ? undoChange()
        : { error: 'undoExpired' };
  }

  // The earlier date or status may be invalid beside a new rule or time.
  const restoreFields = createTaskAction((task, { tasks }, original, fields) =>
    task.repeatRule === original.repeatRule && task.dueTime === original.dueTime
      ? commitChanges({ tasks: replaceRecord(tasks, { ...task, ...fields }) })
      : { error: 'undoExpired' },
  );

  /** Its `undo` restores only these fields, so that later edits survive. */
  function setFieldsWithUndo(task, state, changedFields) {
    const { tasks, now } = state;
    const fields = { ...changedFields, updatedAt: createTimestamp(now) };
    const previousFields = Object.fromEntries(
      Object.keys(fields).map(name => [name, task[name]]),
    );
    const updatedTask = { ...task, ...fields };
    const undo = createUndo(state, () =>
      restoreFields(task.id, task, previousFields),
    );
    return commitChanges(
      { tasks: replaceRecord(tasks, updatedTask) },
      { result: { task: updatedTask, undo } },
    );
  }

  /** Also creates the category `entry.newCategoryName`, when it is set. */
  function addTask(entry) {
    const state = getCurrentState();
    const {
      categoryId,
      categories,
      error: categoryError,
    } = entry.newCategoryName
      ? resolveCategory(entry.newCategoryName, state)
      : { categoryId: entry.categoryId, categories: state.categories };
    const task = createTask(
      { ...entry, categoryId },
      { id: createId(), now: state.now },
    );
    const error = findSaveError(task, null, state) ?? categoryError;
    if (error) {
      return { error };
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
    if (!canToggleTask(task, habitChecks, today)) {
      return { error: 'notScheduled' };
    }
    if (!isHabit(task)) {
      return setFieldsWithUndo(task, state, getToggledFields(task, now));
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
    const undo = createUndo(state, () =>
      commitChanges(restoreTask(getCurrentState(), removal)),
    );
    return commitChanges(changes, { result: { undo } });
  });

  return { addTask, updateTask, toggleTask, postponeTask, deleteTask };
}
