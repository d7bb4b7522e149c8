import { FREE_CATEGORY_LIMIT, FREE_HABIT_LIMIT } from '../../constants/limits';
import { removeById } from '../../utils/collections';
import { isActiveHabit } from '../habits/schedule';

/** @typedef {'habits' | 'categories' | 'longRanges' | 'backup'} Feature */

export function countActiveHabits({ tasks, today }) {
  return tasks.filter(task => isActiveHabit(task, today)).length;
}

const FREE_TIER_RULES = {
  habits: state => countActiveHabits(state) < FREE_HABIT_LIMIT,
  categories: ({ categories }) => categories.length < FREE_CATEGORY_LIMIT,
  longRanges: () => false,
  backup: () => false,
};

export const FREE_RANGE = '7d';

export function hasPremium({ premiumActive, premiumExpiresAt }, now) {
  return (
    premiumActive &&
    (premiumExpiresAt === null || Date.parse(premiumExpiresAt) > now.getTime())
  );
}

/**
 * For 'habits' and 'categories', whether one more may be created or resumed.
 * @param {Feature} feature
 * @param {{isPremium: boolean, today: string, tasks: object[], categories: object[]}} state
 */
export function isFeatureAllowed(feature, state) {
  return state.isPremium || FREE_TIER_RULES[feature](state);
}

export function isRangeAllowed(range, state) {
  return range === FREE_RANGE || isFeatureAllowed('longRanges', state);
}

/**
 * Whether saving `task` adds an active habit, and so needs the 'habits' feature.
 * @param previousTask the stored version of `task`, or null for a new task
 */
export function isActivatingHabit(task, previousTask, today) {
  return (
    isActiveHabit(task, today) &&
    !(previousTask && isActiveHabit(previousTask, today))
  );
}

/** Whether `habit`, once paused, could be resumed only with Premium. */
export function needsPremiumToResume(habit, state) {
  const tasks = removeById(state.tasks, habit.id);
  return !isFeatureAllowed('habits', { ...state, tasks });
}
