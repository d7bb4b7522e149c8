import { WEEKDAYS } from './lexicon/calendarWords';
import { DANGLING_WORDS, FUNCTION_WORDS } from './lexicon/contextWords';
import { APPLIED, applyOrSuggest, TEXT } from './outcomes';
import { isUnambiguous } from './phrases/timesOfDay';
import { scanLine, SCHEDULE_TYPES } from './scanLine';
import { isPunctuation } from './splitWords';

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

function isUnambiguousTime({ timeOfDay }) {
  return timeOfDay !== undefined && isUnambiguous(timeOfDay);
}

// The line starts after "remind me" and after any leading tags and times.
function findLineStart(words, matches) {
  const verbIndex = words[0] === 'please' ? 1 : 0;
  const hasPrefix =
    words[verbIndex] === 'remind' && words[verbIndex + 1] === 'me';
  let index = hasPrefix ? verbIndex + 2 : 0;
  matches.forEach(match => {
    const isSkipped =
      match.type === 'priority' ||
      match.type === 'category' ||
      isUnambiguousTime(match);
    if (isSkipped && match.startIndex === index) {
      index = match.endIndex;
    }
  });
  return index;
}

/**
 * @typedef {object} Context
 * @property {?object} previousMatch the adjacent match; its outcome is still open
 * @property {?object} nextMatch the adjacent match, if it is applied
 * @property {boolean} isComplete no ordinary word follows
 * @property {boolean} isTitleEnd only applied matches and symbols follow
 * @property {boolean} hasTime the line has a time anywhere
 */
function createContext(
  { words, startIndex, hasTime, hasWeekday },
  match,
  previous,
  next,
) {
  const nextWord = words[match.endIndex];
  const nextMatch = isAdjacent(words, match, next) ? next : null;
  return {
    words,
    hasTime,
    hasWeekday,
    index: match.index,
    endIndex: match.endIndex,
    preposition: match.preposition,
    previousWord: words[match.index - 1],
    nextWord,
    previousMatch: isAdjacent(words, previous, match) ? previous : null,
    nextMatch,
    // "sunday morning paper" runs into an ordinary word, as "sunday paper" does.
    isComplete: nextMatch
      ? !nextMatch.isDayPart || nextMatch.context.isComplete
      : !isOrdinaryWord(nextWord),
    isLineStart: match.startIndex <= startIndex,
    isTitleEnd:
      (next?.context.isTitleEnd ?? true) &&
      words.slice(match.endIndex, next?.startIndex).every(isSymbol),
  };
}

// Removing the phrase would break the title: "keep it until", "prep meeting".
function isPartOfTitle({ type, preposition }, context) {
  if (!SCHEDULE_TYPES.includes(type) || context.previousMatch) {
    return false;
  }
  return preposition === null
    ? DANGLING_WORDS.has(context.previousWord)
    : preposition === 'for' && !context.isComplete && !context.isLineStart;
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
 * Returns the matches of scanLine that are not plain text, each with its
 * `context` and an `outcome` of APPLIED or SUGGESTED. `staysInTitle` marks a
 * match whose words remain in the title even when it is applied.
 */
export function findMatches(line) {
  const { words } = line;
  const matches = scanLine(line);
  if (matches.length === 0) {
    return matches;
  }
  const hasRepeat = matches.some(({ type }) => type === 'repeat');
  const lineContext = {
    words,
    startIndex: findLineStart(words, matches),
    hasTime: matches.some(isUnambiguousTime),
    hasWeekday: hasRepeat && words.some(word => WEEKDAYS.has(word)),
  };
  let next;
  // From right to left, because an outcome depends on the matches after it.
  for (let index = matches.length - 1; index >= 0; index -= 1) {
    const match = matches[index];
    match.context = createContext(lineContext, match, matches[index - 1], next);
    match.outcome = match.getOutcome?.(match.context) ?? APPLIED;
    match.staysInTitle ||= isPartOfTitle(match, match.context);
    if (match.outcome === APPLIED) {
      next = match;
      lineContext.hasTime ||= match.type === 'time';
      match.outcome = applyOrSuggest(!isReferenceDate(words, match, hasRepeat));
    }
  }
  return matches.filter(({ outcome }) => outcome !== TEXT);
}
