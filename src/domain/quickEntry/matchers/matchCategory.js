import { MAX_CATEGORY_NAME_LENGTH } from '../../../constants/limits';
import { groupBy, memoizeByIdentity } from '../../../utils/collections';
import { countCharacters } from '../../../utils/text';
import {
  findCategoryByName,
  getCategoryNameKey,
} from '../../categories/category';

// Letters of any script, digits, "_" and "-"; no other ASCII symbol, no apostrophe,
// and no U+20E3, which makes "#" an emoji.
const NAME_PATTERN = /^[\w\u0080-\u2017\u201A-\u20E2\u20E4-\uFFFF-]+$/;
const NUMBER_PATTERN = /^[\d\u0660-\u0669\uFF10-\uFF19_–-]+$/;

function createTagKey(name) {
  return getCategoryNameKey(name).replace(/[ –-]/g, '');
}

const groupByTagKey = memoizeByIdentity(categories =>
  groupBy(categories, ({ name }) => createTagKey(name)),
);

function isValidNewName(name) {
  return (
    NAME_PATTERN.test(name) &&
    !NUMBER_PATTERN.test(name) &&
    countCharacters(name) <= MAX_CATEGORY_NAME_LENGTH
  );
}

/** Matches "#word". `categoryId` is null when the tag proposes a new category. */
export function matchCategory(words, index, { categories }) {
  const name = words[index].slice(1);
  const tagKey = createTagKey(name);
  if (tagKey === '') {
    return null;
  }
  // "Co-op" and "Coop" share a key; the exact name decides between them.
  const candidates = groupByTagKey(categories).get(tagKey) ?? [];
  const category =
    candidates.length > 1
      ? (findCategoryByName(candidates, name) ?? candidates[0])
      : candidates[0];
  return category || isValidNewName(name)
    ? {
        type: 'category',
        categoryId: category?.id ?? null,
        endIndex: index + 1,
      }
    : null;
}
