import { MAX_CATEGORY_NAME_LENGTH } from '../../constants/limits';
import { CATEGORY_COLORS } from '../../constants/tokens';
import { countCharacters, normalizeWhitespace } from '../../utils/text';

// The name of the fixed list that holds the tasks without a category.
const RESERVED_NAME_KEY = 'inbox';

/** Names with the same key are duplicates. */
export function getCategoryNameKey(name) {
  return normalizeWhitespace(name).normalize().toLowerCase();
}

export function findCategoryByName(categories, name) {
  const key = getCategoryNameKey(name);
  return categories.find(category => getCategoryNameKey(category.name) === key);
}

/**
 * @param otherCategories every category except the one being named
 * @returns {'nameEmpty' | 'nameTooLong' | 'nameReserved' | 'nameDuplicate' | null}
 */
export function findCategoryNameError(name, otherCategories) {
  const characterCount = countCharacters(normalizeWhitespace(name));
  if (characterCount === 0) {
    return 'nameEmpty';
  }
  if (characterCount > MAX_CATEGORY_NAME_LENGTH) {
    return 'nameTooLong';
  }
  if (getCategoryNameKey(name) === RESERVED_NAME_KEY) {
    return 'nameReserved';
  }
  return findCategoryByName(otherCategories, name) ? 'nameDuplicate' : null;
}

export function getLeastUsedColor(categories) {
  const countUses = color =>
    categories.filter(category => category.color === color).length;
  return Object.values(CATEGORY_COLORS).reduce((leastUsed, color) =>
    countUses(color) < countUses(leastUsed) ? color : leastUsed,
  );
}

export function createCategory({ id, name, color }, categories) {
  return {
    id,
    name: normalizeWhitespace(name),
    color: color ?? getLeastUsedColor(categories),
    sortOrder: Math.max(-1, ...categories.map(other => other.sortOrder)) + 1,
  };
}

export function sortCategories(categories) {
  return [...categories].sort(
    (first, second) => first.sortOrder - second.sortOrder,
  );
}
