import { LEADING_WORDS } from './lexicon/contextWords';
import { createWordSet, includesAny } from './lexicon/wordCollections';

const APPROXIMATION_WORDS = ['about', 'around', 'exactly', 'like'];
const OUTER_LEADING_WORDS = ['due', 'starting', 'beginning', 'starts'];
const SWITCH_VERBS = createWordSet('turn switch log try');
const VISIT_VERBS = createWordSet('stop drop swing pop come');

// The word belongs to the verb in "stop by tomorrow" and "turn it on in 20 minutes".
function isParticle(words, index, isBeforeRelativeDay) {
  return words[index] === 'on'
    ? words[index + 1] === 'in' ||
        (isBeforeRelativeDay && includesAny(words, SWITCH_VERBS))
    : words[index] === 'by' && VISIT_VERBS.has(words[index - 1]);
}

/**
 * Finds the words before the phrase at `index` that leave the title with it. It
 * takes one preposition only, so "turn lights on at 5pm" keeps its "on".
 *
 * @returns {?{ startIndex: number, preposition: string }}
 */
export function findLeadingWords(words, index, { type, isRelative }) {
  const isTime = type === 'time';
  const isApproximate =
    isTime &&
    APPROXIMATION_WORDS.includes(words[index - 1]) &&
    words[index - 2] === 'at';
  let startIndex = index - (isApproximate ? 2 : 1);
  const word = words[startIndex];
  const isLeading = LEADING_WORDS.has(word) || (isTime && word === 'after');
  if (!isLeading || isParticle(words, startIndex, isRelative)) {
    return null;
  }
  if (OUTER_LEADING_WORDS.includes(words[startIndex - 1])) {
    startIndex -= 1;
  }
  // "rent is due friday"
  if (words[startIndex - 1] === 'is' && word !== 'for' && word !== 'from') {
    startIndex -= 1;
  }
  return { startIndex, preposition: word };
}
