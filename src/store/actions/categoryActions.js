import { v4 as createId } from 'uuid';
import {
  createCategory,
  findCategoryNameError,
} from '../../domain/categories/category';
import { isFeatureAllowed } from '../../domain/premium/limits';
import { removeById } from '../../utils/collections';
import { normalizeWhitespace } from '../../utils/text';

export function createCategoryActions({ getCurrentState, commitChanges }) {
  function addCategory({ name, color }) {
    const state = getCurrentState();
    const { categories } = state;
    const error = findCategoryNameError(name, categories);
    if (error) {
      return { error };
    }
    if (!isFeatureAllowed('categories', state)) {
      return { error: 'categoryLimit' };
    }
    const category = createCategory(
      { id: createId(), name, color },
      categories,
    );
    return commitChanges(
      { categories: categories.concat(category) },
      { result: { category } },
    );
  }

  function updateCategory(categoryId, { name, color }) {
    const { categories } = getCurrentState();
    const error = findCategoryNameError(
      name,
      removeById(categories, categoryId),
    );
    if (error) {
      return { error };
    }
    return commitChanges({
      categories: categories.map(category =>
        category.id === categoryId
          ? { ...category, name: normalizeWhitespace(name), color }
          : category,
      ),
    });
  }

  function deleteCategory(categoryId) {
    const { categories, tasks } = getCurrentState();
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
