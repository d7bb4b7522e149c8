import { FREE_CATEGORY_LIMIT, FREE_HABIT_LIMIT } from '../../constants/limits';
import { isHabit } from '../habits/schedule';

/** @typedef {'habits' | 'categories' | 'longRanges' | 'backup'} Feature */

const FREE_TIER_RULES = {
  habits: ({ tasks }) => tasks.filter(isHabit).length < FREE_HABIT_LIMIT,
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
 * For 'habits' and 'categories', whether one more may be created.
 * @param {Feature} feature
 * @param {{isPremium: boolean, tasks: object[], categories: object[]}} state
 */
export function isFeatureAllowed(feature, state) {
  return state.isPremium || FREE_TIER_RULES[feature](state);
}

export function isRangeAllowed(range, state) {
  return range === FREE_RANGE || isFeatureAllowed('longRanges', state);
}
