import { findLeadingWords } from './findLeadingWords';
import { SCHEDULE_TYPES } from './match';
import { NAMED_DATE } from './phrases/dates/namedDates';
import { OFFSET } from './phrases/dates/offsets';
import { NAMES } from './phrases/names';
import { createPhraseTable, joinReaders } from './phrases/phraseTable';
import { REPEAT } from './phrases/repeats/repeats';
import { SHORT_REPEAT } from './phrases/repeats/shortRepeats';
import { UNSUPPORTED_REPEATS } from './phrases/repeats/unsupportedRepeats';
import { matchTag } from './phrases/tags';
import { DAY_PART } from './phrases/times/dayParts';
import { TIME_LIST } from './phrases/times/timeLists';
import { TIME } from './phrases/times/times';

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

// A time list can start wherever a date or time can, so it is searched for only
// before one of its links.
const PHRASE_OR_TIME_LIST = joinReaders([PHRASE, TIME_LIST]);
const FIRST_KEYS = new Set(PHRASE.firstKeys);

function readPhrase(reader, line, index) {
  const word = line.words[index];
  if (word[0] === '#') {
    const value = matchTag(word, line.options.categories);
    return value && { value, endIndex: index + 1 };
  }
  // "the" starts many phrases, but only before a word that starts one itself.
  const key = line.keys[word === 'the' ? index + 1 : index];
  return FIRST_KEYS.has(key) ? reader.read(line, index) : null;
}

/** The match takes no leading word before `minIndex`. */
function createMatch(words, value, index, endIndex, minIndex) {
  const leading =
    SCHEDULE_TYPES.includes(value.type) && index > minIndex
      ? findLeadingWords(words, index, value)
      : null;
  return {
    ...value,
    startIndex: Math.max(leading?.startIndex ?? index, minIndex),
    index,
    endIndex,
    preposition: leading?.preposition ?? null,
  };
}

/**
 * Reads the longest phrase at each word, from left to right and without overlap.
 * A phrase with a `wordCount` consumes only that many words, and one of type
 * 'text' yields no match.
 *
 * @returns {Match[]} without `context` and `outcome`
 */
export function scanLine(line) {
  const { words } = line;
  const lastLinkIndex = Math.max(
    words.lastIndexOf('and'),
    words.lastIndexOf('or'),
    words.lastIndexOf(','),
  );
  const matches = [];
  let minIndex = 0;
  let index = 0;
  while (index < words.length) {
    const reader = index < lastLinkIndex ? PHRASE_OR_TIME_LIST : PHRASE;
    const phrase = readPhrase(reader, line, index);
    if (phrase === null) {
      index += 1;
      continue;
    }
    const { value } = phrase;
    const endIndex = value.wordCount
      ? index + value.wordCount
      : phrase.endIndex;
    if (value.type !== 'text') {
      matches.push(createMatch(words, value, index, endIndex, minIndex));
    }
    index = endIndex;
    minIndex = endIndex;
  }
  return matches;
}
