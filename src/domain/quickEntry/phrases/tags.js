import { memoizeByIdentity } from '../../../utils/collections';
import { normalizeWhitespace } from '../../../utils/text';
import {
  findCategoryByName,
  findCategoryNameError,
  getCategoryNameKey,
} from '../../categories/category';

// Letters of any script, digits, "_" and "-"; no other ASCII symbol, no apostrophe,
// and no U+20E3, which makes "#" an emoji.
const NAME_PATTERN = /^[\w\u0080-\u2017\u201A-\u20E2\u20E4-\uFFFF-]+$/;
const NUMBER_PATTERN = /^[\d\u0660-\u0669\uFF10-\uFF19_–-]+$/;
// ASCII and general punctuation, symbols, and emoji with their modifiers.
const SYMBOL_PATTERN =
  /[ -/:-@[-`{-~\u00A1-\u00BF\u2000-\u2BFF\u3000-\u3004]|\uFE0F|[\uD83C-\uD83E][\uDC00-\uDFFF]/g;

function createTagKey(name) {
  return getCategoryNameKey(name).replace(SYMBOL_PATTERN, '');
}

const listTagKeys = memoizeByIdentity(categories =>
  categories.map(({ name }) => createTagKey(name)),
);

function filterByTagKey(categories, isMatch) {
  const keys = listTagKeys(categories);
  return categories.filter((_, index) => isMatch(keys[index]));
}

/** Matches "#word". `categoryId` is null when the tag proposes a new category. */
export function matchTag(word, categories) {
  const name = word.slice(1);
  const tagKey = createTagKey(name);
  // "Co-op" and "Coop" share a key; the exact name decides between them.
  const candidates = filterByTagKey(categories, key => key === tagKey);
  const category =
    findCategoryByName(candidates, name) ?? (tagKey ? candidates[0] : null);
  const isNewName =
    NAME_PATTERN.test(name) &&
    !NUMBER_PATTERN.test(name) &&
    findCategoryNameError(name, []) === null;
  return category || isNewName
    ? { type: 'category', categoryId: category?.id ?? null }
    : null;
}

/** Returns a tag for each of `categories` whose name starts with `prefix`. */
export function listTagCompletions(prefix, categories) {
  const prefixKey = createTagKey(prefix);
  return filterByTagKey(
    categories,
    key => prefixKey !== '' && key.startsWith(prefixKey),
  ).map(({ name }) => {
    const words = normalizeWhitespace(
      name.replace(/['’]/g, '').replace(SYMBOL_PATTERN, ' '),
    );
    return `#${words.replace(/ /g, '-')}`;
  });
}
