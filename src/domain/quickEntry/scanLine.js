import { createWordSet, LEADING_WORDS } from './lexicon/contextWords';
import { NAMED_DATE, OFFSET } from './phrases/dates';
import { NAMES } from './phrases/names';
import { REPEAT } from './phrases/repeats';
import { SHORT_REPEAT } from './phrases/shortRepeats';
import { matchTag } from './phrases/tags';
import { TIME_LIST } from './phrases/timeLists';
import { DAY_PART, TIME } from './phrases/times';
import { UNSUPPORTED_REPEATS } from './phrases/unsupportedRepeats';
import { createPhraseTable, joinReaders } from './phraseTable';

const PRIORITY = createPhraseTable({}, [
  ['!|!low', { type: 'priority', priority: 1 }],
  ['!!|!med|!medium', { type: 'priority', priority: 2 }],
  ['!!!|!high', { type: 'priority', priority: 3 }],
]);
const PHRASE = joinReaders([
  NAMES,
  REPEAT,
  SHORT_REPEAT,
  UNSUPPORTED_REPEATS,
  NAMED_DATE,
  OFFSET,
  TIME,
  DAY_PART,
  PRIORITY,
]);

// A list can start wherever a date or time can, so only a line with a link is searched for one.
const PHRASE_OR_LIST = joinReaders([PHRASE, TIME_LIST]);

const FIRST_KEYS = new Set(PHRASE.firstKeys);

export const SCHEDULE_TYPES = ['date', 'time', 'timeList', 'repeat'];
const APPROXIMATION_WORDS = ['about', 'around', 'exactly', 'like'];
const OUTER_LEADING_WORDS = ['due', 'starting', 'beginning', 'starts'];
const SWITCH_VERBS = createWordSet('turn switch log try');
const VISIT_VERBS = createWordSet('stop drop swing pop come');

// "stop by tomorrow", "turn the oven on in 20 minutes"
function isParticle(words, index, isBeforeRelativeDay) {
  return words[index] === 'on'
    ? words[index + 1] === 'in' ||
        (isBeforeRelativeDay && words.some(word => SWITCH_VERBS.has(word)))
    : words[index] === 'by' && VISIT_VERBS.has(words[index - 1]);
}

// Takes one preposition only, so that "turn lights on at 5pm" keeps its "on".
function readLeadingWords(words, index, { type, isRelative }) {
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

function readPhrase(reader, line, index) {
  const word = line.words[index];
  if (word[0] !== '#') {
    // "the" starts many phrases, but only with a word that starts one itself.
    const key = line.keys[word === 'the' ? index + 1 : index];
    return FIRST_KEYS.has(key) ? reader.read(line, index) : null;
  }
  const value = matchTag(word, line.options.categories);
  return value && { value, endIndex: index + 1 };
}

/**
 * Returns the longest phrase at each word, from left to right and without
 * overlap, as matches with the word indexes `startIndex` (at the leading words),
 * `index` and `endIndex`. A phrase with a `wordCount` consumes only that many words.
 */
export function scanLine(line) {
  const matches = [];
  const { words } = line;
  const hasLink =
    words.includes('and') || words.includes(',') || words.includes('or');
  const reader = hasLink ? PHRASE_OR_LIST : PHRASE;
  let minIndex = 0;
  let index = 0;
  while (index < line.words.length) {
    const phrase = readPhrase(reader, line, index);
    if (phrase === null) {
      index += 1;
      continue;
    }
    const { value } = phrase;
    const leading =
      SCHEDULE_TYPES.includes(value.type) && index > minIndex
        ? readLeadingWords(line.words, index, value)
        : null;
    const endIndex = value.wordCount
      ? index + value.wordCount
      : phrase.endIndex;
    if (value.type !== 'text') {
      matches.push({
        ...value,
        index,
        startIndex: Math.max(leading?.startIndex ?? index, minIndex),
        endIndex,
        preposition: leading?.preposition ?? null,
      });
    }
    index = endIndex;
    minIndex = endIndex;
  }
  return matches;
}
