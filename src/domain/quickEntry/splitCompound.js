import {
  CARDINALS,
  MONTHS,
  ORDINALS,
  PLURAL_WEEKDAYS,
  WEEKDAYS,
} from './lexicon/calendarWords';
import { includesAny } from './lexicon/wordCollections';

const COMPOUND_PATTERN = /.[\d–/-]|\d[a-z]/;
const DAY = '\\d\\d?(?:st|nd|rd|th)?';
const MONTH = '[a-z]{3,9}';
// "15jan", "15-jan-2028"
const DAY_FIRST_PATTERN = new RegExp(
  `^(${DAY})([./-]?)(${MONTH})(?:([/-]?)(20\\d\\d))?$`,
);
// "jan15", "jan.15"
const MONTH_FIRST_PATTERN = new RegExp(`^(${MONTH})(\\.?)(${DAY})$`);
const RANGE_BOUND = '\\d\\d?(?:[:./]\\d\\d?|st|nd|rd|th)?';
const RANGE_PATTERN = new RegExp(`^${RANGE_BOUND}[–-]${RANGE_BOUND}$`);
const LINKABLE_WORDS = [WEEKDAYS, PLURAL_WEEKDAYS, CARDINALS, ORDINALS];

function splitDate(word, previousWord) {
  // Without "on", "march15" is usually a file name or a code.
  const result =
    DAY_FIRST_PATTERN.exec(word) ??
    (previousWord === 'on' ? MONTH_FIRST_PATTERN.exec(word) : null);
  const parts = result?.slice(1).filter(Boolean);
  return parts && includesAny(parts, MONTHS) ? parts : null;
}

// "mon/wed" and "twenty-one" are split; "one-off" is not.
function splitLinkedWords(word) {
  const parts = word.split(/([–/-])/);
  const isLinkable = (part, index) =>
    index % 2 === 1 || LINKABLE_WORDS.some(words => words.has(part));
  return parts.every(isLinkable) ? parts : null;
}

/**
 * Splits a range, a date or a list that is typed without spaces.
 *
 * @returns {?string[]} the parts, separators included, or null if `word` stays whole
 */
export function splitCompound(word, previousWord) {
  if (!COMPOUND_PATTERN.test(word)) {
    return null;
  }
  return RANGE_PATTERN.test(word)
    ? word.split(/([–-])/)
    : (splitDate(word, previousWord) ?? splitLinkedWords(word));
}
