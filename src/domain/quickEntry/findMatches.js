import { WEEKDAYS } from './lexicon/calendarWords';
import { DANGLING_WORDS, FUNCTION_WORDS } from './lexicon/contextWords';
import { APPLIED, SUGGESTED, TEXT } from './outcomes';
import { isUnambiguous } from './phrases/timesOfDay';
import { scanLine, SCHEDULE_TYPES } from './scanLine';
import { isPunctuation, startsWithDigit } from './splitWords';

const EMOJI_PATTERN = /^[\u2190-\u2BFF\uD83C-\uD83E]/;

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
    match.hasDayPart = Boolean(match.dayPart ?? context.nextMatch?.isDayPart);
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
