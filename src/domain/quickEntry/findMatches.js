import { WEEKDAYS } from './lexicon/calendarWords';
import {
  createWordSet,
  DANGLING_WORDS,
  FUNCTION_WORDS,
  LEADING_WORDS,
} from './lexicon/contextWords';
import { APPLIED, SUGGESTED, TEXT } from './outcomes';
import { NAMED_DATE, OFFSET } from './phrases/dates';
import { NAMES } from './phrases/names';
import { REPEAT } from './phrases/repeats';
import { matchTag } from './phrases/tags';
import { TIMES } from './phrases/times';
import { isUnambiguous } from './phrases/timesOfDay';
import { UNSUPPORTED_REPEATS } from './phrases/unsupportedRepeats';
import { createPhraseTable, joinReaders } from './phraseTable';
import { isPunctuation, startsWithDigit } from './splitWords';

const PRIORITY = createPhraseTable({}, [
  ['!|!low', { type: 'priority', priority: 1 }],
  ['!!|!med|!medium', { type: 'priority', priority: 2 }],
  ['!!!|!high', { type: 'priority', priority: 3 }],
]);
const PHRASE = joinReaders([
  NAMES,
  UNSUPPORTED_REPEATS,
  REPEAT,
  NAMED_DATE,
  OFFSET,
  TIMES,
  PRIORITY,
]);

const FIRST_KEYS = new Set(PHRASE.firstKeys);

const SCHEDULE_TYPES = ['date', 'time', 'timeList', 'repeat'];
const APPROXIMATION_WORDS = ['about', 'around', 'exactly', 'like'];
const OUTER_LEADING_WORDS = ['due', 'starting', 'beginning', 'starts'];
const SWITCH_VERBS = createWordSet('turn switch log try');
const VISIT_VERBS = createWordSet('stop drop swing pop come');
const EMOJI_PATTERN = /^[\u2190-\u2BFF\uD83C-\uD83E]/;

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

function readPhrase(line, index) {
  const word = line.words[index];
  if (word[0] !== '#') {
    // "the" starts many phrases, but only with a word that starts one itself.
    const key = line.keys[word === 'the' ? index + 1 : index];
    return FIRST_KEYS.has(key) ? PHRASE.read(line, index) : null;
  }
  const value = matchTag(word, line.options.categories);
  return value && { value, endIndex: index + 1 };
}

function scanLine(line) {
  const matches = [];
  let minIndex = 0;
  let index = 0;
  while (index < line.words.length) {
    const phrase = readPhrase(line, index);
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

/** Whether nothing but a comma stands between the two matches. */
export function isAdjacent(words, first, second) {
  const gap = second?.startIndex - first?.endIndex;
  return gap === 0 || (gap === 1 && words[first.endIndex] === ',');
}

function isSymbol(word) {
  return isPunctuation(word) || EMOJI_PATTERN.test(word);
}

function isOrdinaryWord(word) {
  return word !== undefined && !FUNCTION_WORDS.has(word) && !isSymbol(word);
}

// The index of the title's first word, after any tags and "remind me".
function findLineStart(words, matches) {
  const prefixLength = words[0] === 'please' ? 3 : 2;
  let index =
    words[prefixLength - 2] === 'remind' && words[prefixLength - 1] === 'me'
      ? prefixLength
      : 0;
  matches.forEach(({ type, startIndex, endIndex }) => {
    if (startIndex === index && (type === 'priority' || type === 'category')) {
      index = endIndex;
    }
  });
  return index;
}

/**
 * @typedef {object} Context
 * @property {?object} previousMatch the adjacent match; its outcome is still open
 * @property {?object} nextMatch the adjacent match, if it is applied
 * @property {boolean} isComplete no ordinary word follows
 * @property {boolean} isTitleEnd only applied matches and punctuation follow
 */
function createContext(words, match, previous, next) {
  const nextWord = words[match.endIndex];
  const nextMatch = isAdjacent(words, match, next) ? next : null;
  return {
    words,
    index: match.index,
    endIndex: match.endIndex,
    preposition: match.preposition,
    previousWord: words[match.index - 1],
    nextWord,
    previousMatch: isAdjacent(words, previous, match) ? previous : null,
    nextMatch,
    // "sunday morning paper" runs into an ordinary word, as "sunday paper" does.
    isComplete: nextMatch
      ? !nextMatch.isDayPart || nextMatch.isComplete
      : !isOrdinaryWord(nextWord),
    isBeforeNumber: startsWithDigit(nextWord),
    isTitleEnd:
      (next?.isTitleEnd ?? true) &&
      words.slice(match.endIndex, next?.startIndex).every(isSymbol),
  };
}

// "move it to friday" and "notes from friday" may not say when the task is due.
function isReferenceDate(words, match, hasRepeat) {
  const previousWord = words[match.index - 1];
  return (
    match.type === 'date' &&
    (previousWord === 'to' ||
      (previousWord === 'from' &&
        !hasRepeat &&
        match.startIndex === match.index - 1) ||
      (!match.isRelative &&
        (previousWord === 'about' || previousWord === 're')))
  );
}

/**
 * Returns the matches of `line`, in order and without overlap. Each has the
 * word indexes `startIndex` (with its leading words), `index` and `endIndex`,
 * and an `outcome` of APPLIED or SUGGESTED.
 */
export function findMatches(line) {
  const { words } = line;
  const matches = scanLine(line);
  if (matches.length === 0) {
    return matches;
  }
  const lineStartIndex = findLineStart(words, matches);
  const hasRepeat = matches.some(({ type }) => type === 'repeat');
  const hasWeekday = words.some(word => WEEKDAYS.has(word));
  let hasTime = matches.some(
    ({ timeOfDay }) => timeOfDay && isUnambiguous(timeOfDay),
  );
  let next;
  // From right to left, because an outcome depends on the matches after it.
  for (let matchIndex = matches.length - 1; matchIndex >= 0; matchIndex -= 1) {
    const match = matches[matchIndex];
    const context = createContext(words, match, matches[matchIndex - 1], next);
    context.isLineStart = match.startIndex <= lineStartIndex;
    context.hasTime = hasTime;
    context.hasWeekday = hasWeekday;
    match.outcome = match.getOutcome?.(context) ?? APPLIED;
    match.isComplete = context.isComplete;
    match.isTitleEnd = context.isTitleEnd;
    match.isLineStart = context.isLineStart;
    match.staysInTitle ||=
      SCHEDULE_TYPES.includes(match.type) &&
      (match.preposition === null
        ? DANGLING_WORDS.has(context.previousWord) && !context.previousMatch
        : match.preposition === 'for' && !context.isComplete);
    if (match.outcome === APPLIED) {
      next = match;
      hasTime ||= match.type === 'time';
      if (isReferenceDate(words, match, hasRepeat)) {
        match.outcome = SUGGESTED;
      }
    }
  }
  return matches.filter(({ outcome }) => outcome !== TEXT);
}
