import { v4 as createId } from 'uuid';
import {
  createCategory,
  findCategoryNameError,
} from '../../domain/categories/category';
import { isFeatureAllowed } from '../../domain/premium/limits';
import { findById, removeById, replaceRecord } from '../../utils/collections';
import { normalizeWhitespace } from '../../utils/text';

/** @returns {{category: object} | {error: string}} a category to add to `state` */
export function prepareCategory({ name, color }, state) {
  const { categories } = state;
  const error = findCategoryNameError(name, categories);
  if (error) {
    return { error };
  }
  return isFeatureAllowed('categories', state)
    ? { category: createCategory({ id: createId(), name, color }, categories) }
    : { error: 'categoryLimit' };
}

export function createCategoryActions({ refreshAndGetState, commitChanges }) {
  function addCategory(fields) {
    const state = refreshAndGetState();
    const { category, error } = prepareCategory(fields, state);
    if (error) {
      return { error };
    }
    return commitChanges(
      { categories: state.categories.concat(category) },
      { result: { category } },
    );
  }

  function updateCategory(categoryId, changes) {
    const { categories } = refreshAndGetState();
    const category = findById(categories, categoryId);
    if (!category) {
      return { error: 'categoryMissing' };
    }
    const { name = category.name, color = category.color } = changes;
    const error = findCategoryNameError(
      name,
      removeById(categories, categoryId),
    );
    if (error) {
      return { error };
    }
    return commitChanges({
      categories: replaceRecord(categories, {
        ...category,
        name: normalizeWhitespace(name),
        color,
      }),
    });
  }

  function deleteCategory(categoryId) {
    const { categories, tasks } = refreshAndGetState();
    const isInCategory = task => task.categoryId === categoryId;
    return commitChanges({
      categories: removeById(categories, categoryId),
      tasks: tasks.some(isInCategory)
        ? tasks.map(task =>
            isInCategory(task) ? { ...task, categoryId: null } : task,
          )
        : tasks,
    });
  }

  return { addCategory, updateCategory, deleteCategory };
}
