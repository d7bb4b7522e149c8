import { findById } from '../../utils/collections';
import { isHabit } from '../habits/schedule';
import {
  isInInbox,
  isListedToday,
  isOpenInCategory,
  isUpcoming,
} from './filters';

/**
 * @typedef {object} List
 * @property {'today' | 'inbox' | 'upcoming' | 'habits' | 'completed' | 'category'} listName
 * @property {string} [categoryId]
 */

const PREDICATES = {
  today: (task, { habitChecks, today }) =>
    isListedToday(task, habitChecks, today),
  inbox: (task, { categories }) => isInInbox(task, categories),
  upcoming: (task, { today }) => isUpcoming(task, today),
  habits: isHabit,
  completed: task => task.status === 'done',
  category: (task, { today }, categoryId) =>
    isOpenInCategory(task, categoryId, today),
};

// Every task is in at least one list of each order.
const CATEGORY_FIRST_ORDER = ['completed', 'category', 'habits', 'inbox'];
const DATE_FIRST_ORDER = ['today', 'upcoming', ...CATEGORY_FIRST_ORDER];

/**
 * @param {List} list
 * @param {{habitChecks: object[], categories: object[], today: string}} data
 */
export function isInList(task, { listName, categoryId }, data) {
  return PREDICATES[listName](task, data, categoryId);
}

/**
 * @param {List} sourceList a list that does not show `task`
 * @returns {List} a list that shows `task`, chosen by the field that
 * `sourceList` filters on: the category or the date
 */
export function findDestinationList(task, sourceList, data) {
  const filtersByCategory = ['inbox', 'category'].includes(sourceList.listName);
  const categoryId = findById(data.categories, task.categoryId)?.id;
  return (filtersByCategory ? CATEGORY_FIRST_ORDER : DATE_FIRST_ORDER)
    .map(listName => ({ listName, categoryId }))
    .find(list => isInList(task, list, data));
}
