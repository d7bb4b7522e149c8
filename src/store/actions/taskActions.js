import { v4 as createId } from 'uuid';
import { findCategoryByName } from '../../domain/categories/category';
import { pauseHabit } from '../../domain/habits/scheduleChanges';
import {
  countActiveHabits,
  isActivatingHabit,
  isFeatureAllowed,
} from '../../domain/premium/limits';
import { editTask } from '../../domain/tasks/editTask';
import { removeTask, restoreTask } from '../../domain/tasks/removeTask';
import { createTask } from '../../domain/tasks/task';
import { prepareCategory } from './categoryActions';
import {
  createTaskActionHelpers,
  findSaveError,
} from './createTaskActionHelpers';
import { createUndo } from './createUndo';

/** Reuses a category called `name`, which may have been added since the entry was parsed. */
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

/**
 * Whether restoring `task` would exceed both the free limit and the count of
 * active habits in `stateBefore`, which a lapsed subscriber may keep.
 */
function isRestoreOverLimit(task, stateBefore, state) {
  return (
    isActivatingHabit(task, null, state.today) &&
    !isFeatureAllowed('habits', state) &&
    countActiveHabits(state) >= countActiveHabits(stateBefore)
  );
}

export function createTaskActions(context) {
  const { refreshAndGetState, commitChanges } = context;
  const { createTaskAction, saveTask } = createTaskActionHelpers(context);

  /** Also creates the category `entry.newCategoryName`, when it is set. */
  function addTask(entry) {
    const state = refreshAndGetState();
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

  const updateTask = createTaskAction((task, state, changes) =>
    saveTask(editTask(task, changes, state), task, state),
  );

  /** Over the free limit, its `undo` restores a habit paused, and says so. */
  const deleteTask = createTaskAction((task, state) => {
    const { changes, removal } = removeTask(state, task.id);
    const undo = createUndo(refreshAndGetState, laterState => {
      const isPaused = isRestoreOverLimit(task, state, laterState);
      const restoredTask = isPaused ? pauseHabit(task, laterState.today) : task;
      return commitChanges(
        restoreTask(laterState, { ...removal, task: restoredTask }),
        { result: isPaused ? { isPaused } : {} },
      );
    });
    return commitChanges(changes, { result: { undo } });
  });

  return { addTask, updateTask, deleteTask };
}
