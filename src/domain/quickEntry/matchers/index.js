import { MONTHS, WEEKDAYS } from '../lexicon/calendarWords';
import { CARDINALS, ORDINALS } from '../lexicon/numberWords';
import { COUNT_FIRST_WORDS } from '../readers/readDuration';
import { startsWithDigit } from '../readers/readWords';
import { matchCategory } from './matchCategory';
import { matchDayOfMonth } from './matchDayOfMonth';
import { LITERAL_FIRST_WORDS, matchLiteralPhrase } from './matchLiteralPhrase';
import { matchJoinedMonthFirst, matchMonthDate } from './matchMonthDate';
import { matchNumericDate } from './matchNumericDate';
import { OFFSET_PREPOSITIONS, matchOffset } from './matchOffset';
import { PRIORITY_FIRST_WORDS, matchPriority } from './matchPriority';
import { RELATIVE_DAY_FIRST_WORDS, matchRelativeDay } from './matchRelativeDay';
import { REPEAT_FIRST_WORDS, matchRepeat } from './matchRepeat';
import { matchTime } from './matchTime';
import { matchUnsupportedRepeat } from './matchUnsupportedRepeat';
import { WEEKDAY_FIRST_WORDS, matchWeekday } from './matchWeekday';

// Dispatch keys for classes of words. The space keeps them apart from any word.
const DIGITS = 'any digits';
const TAG = 'any tag';

const CARDINAL_WORDS = [DIGITS, ...CARDINALS.keys()];
const DAY_WORDS = ['the', ...CARDINAL_WORDS, ...ORDINALS.keys()];

// Each matcher with the words that it can start at. The first match wins.
const MATCHERS = [
  [matchLiteralPhrase, LITERAL_FIRST_WORDS],
  [
    matchUnsupportedRepeat,
    ['every', ...DAY_WORDS, ...MONTHS.keys(), ...WEEKDAYS.keys()],
  ],
  [matchRepeat, REPEAT_FIRST_WORDS],
  [matchWeekday, WEEKDAY_FIRST_WORDS],
  [matchRelativeDay, RELATIVE_DAY_FIRST_WORDS],
  [
    matchOffset,
    [...OFFSET_PREPOSITIONS, ...COUNT_FIRST_WORDS, ...CARDINAL_WORDS],
  ],
  [matchNumericDate, [DIGITS]],
  [matchMonthDate, [...DAY_WORDS, ...MONTHS.keys()]],
  [matchJoinedMonthFirst, ['on']],
  [matchDayOfMonth, ['next', ...DAY_WORDS]],
  [
    matchTime,
    ['noon', 'midnight', 'a', 'half', 'quarter', 'between', ...CARDINAL_WORDS],
  ],
  [matchPriority, PRIORITY_FIRST_WORDS],
  [matchCategory, [TAG]],
];

const MATCHERS_BY_KEY = new Map();
MATCHERS.forEach(([matcher, keys]) => {
  new Set(keys).forEach(key => {
    MATCHERS_BY_KEY.set(key, [...(MATCHERS_BY_KEY.get(key) ?? []), matcher]);
  });
});

function getDispatchKey(word) {
  if (startsWithDigit(word)) {
    return DIGITS;
  }
  if (word[0] === '#') {
    return TAG;
  }
  // "twenty-first" and "six-thirty" dispatch on their first part.
  const hyphenIndex = word.indexOf('-');
  const firstPart = hyphenIndex > 0 ? word.slice(0, hyphenIndex) : word;
  return CARDINALS.has(firstPart) ? firstPart : word;
}

/**
 * Returns the match that starts at `words[index]`, or null. A match has a
 * `type`, an exclusive `endIndex` into `words`, the fields of its type, and
 * optionally a `condition`. Type 'text' shields its words from other matchers.
 */
export function matchAt(words, index, options) {
  const matchers = MATCHERS_BY_KEY.get(getDispatchKey(words[index]));
  if (!matchers) {
    return null;
  }
  for (const matcher of matchers) {
    const match = matcher(words, index, options);
    if (match !== null) {
      return match;
    }
  }
  return null;
}
