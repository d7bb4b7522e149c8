import { DANGLING_WORDS, isBoundary } from './lexicon/contextWords';
import { isAdjacent, SCHEDULE_TYPES } from './match';
import { APPLIED, applyOrSuggest, TEXT } from './outcomes';
import { isUnambiguousTime } from './phrases/times/times';
import { scanLine } from './scanLine';
import { isSymbol } from './splitWords';

// "can you remind me", "set a reminder", "new alarm"
function isAfterRequest(words, index) {
  const word = words[index - 1];
  return (
    word === 'reminder' ||
    word === 'alarm' ||
    (word === 'me' && words[index - 2] === 'remind')
  );
}

// The line starts again after a request, and after a leading tag, priority or time.
function findLineStartMatches(words, matches) {
  let startIndex = 0;
  const startMatches = [];
  for (const match of matches) {
    if (
      match.startIndex === startIndex ||
      isAfterRequest(words, match.startIndex)
    ) {
      startMatches.push(match);
      const isSkipped =
        match.type === 'priority' ||
        match.type === 'category' ||
        isUnambiguousTime(match);
      startIndex = isSkipped ? match.endIndex : startIndex;
    }
  }
  return startMatches;
}

/**
 * @typedef {object} Context what surrounds a match. It also has the line's
 *   `words`, and the match's `index`, `endIndex` and `preposition`.
 * @property {string} [previousWord] the word before `index`
 * @property {string} [nextWord] the word at `endIndex`
 * @property {?Match} previousMatch the adjacent match; it has no outcome yet
 * @property {?Match} nextMatch the adjacent match, if it is applied
 * @property {boolean} isAtBoundary no ordinary word follows
 * @property {boolean} isLineStart see findLineStartMatches
 * @property {boolean} isTitleEnd only applied matches and symbols follow
 * @property {boolean} hasTime the line has a time anywhere
 */
function createContext(lineContext, match, previous, nextApplied) {
  const { words, startMatches, hasTime } = lineContext;
  const nextWord = words[match.endIndex];
  const nextMatch = isAdjacent(words, match, nextApplied) ? nextApplied : null;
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
    isAtBoundary: nextMatch
      ? !nextMatch.isDayPart || nextMatch.context.isAtBoundary
      : isBoundary(nextWord),
    isLineStart: startMatches.includes(match),
    isTitleEnd:
      (nextApplied?.context.isTitleEnd ?? true) &&
      words.slice(match.endIndex, nextApplied?.startIndex).every(isSymbol),
    hasTime,
  };
}

// Removing the phrase would break the title: "keep it until", "prep meeting".
function isPartOfTitle({ type, isRelative, startIndex, preposition, context }) {
  if (!SCHEDULE_TYPES.includes(type) || context.previousMatch) {
    return false;
  }
  // "a" is no article in "vitamin a every day" and "part a tomorrow".
  const isAfterLetter =
    context.previousWord === 'a' &&
    context.isAtBoundary &&
    (type === 'repeat' || isRelative);
  return preposition === null
    ? DANGLING_WORDS.has(context.previousWord) && !isAfterLetter
    : preposition === 'for' && !context.isAtBoundary && startIndex > 0;
}

// "move it to friday" and "notes from friday" may not say when the task is due.
function isMentionedDate(match, matches) {
  if (match.type !== 'date') {
    return false;
  }
  switch (match.context.previousWord) {
    case 'to':
      return true;
    case 'from':
      // "starting from friday" has a second leading word.
      return (
        match.startIndex === match.index - 1 &&
        !matches.some(({ type }) => type === 'repeat')
      );
    case 'about':
    case 're':
      // "call tomorrow about friday"
      return (
        !match.isRelative &&
        matches.some(other => other.type === 'date' && other !== match)
      );
    default:
      return false;
  }
}

/** @returns {Match[]} the matches of scanLine that are applied or suggested */
export function findMatches(line) {
  const { words } = line;
  const matches = scanLine(line);
  if (matches.length === 0) {
    return matches;
  }

  const lineContext = {
    words,
    startMatches: findLineStartMatches(words, matches),
    hasTime: matches.some(isUnambiguousTime),
  };
  let nextApplied;
  // From right to left, because an outcome depends on the matches after it.
  for (let index = matches.length - 1; index >= 0; index -= 1) {
    const match = matches[index];
    match.context = createContext(
      lineContext,
      match,
      matches[index - 1],
      nextApplied,
    );
    match.outcome = match.getOutcome?.(match.context) ?? APPLIED;
    match.staysInTitle ||= isPartOfTitle(match);
    if (match.outcome === APPLIED) {
      nextApplied = match;
      lineContext.hasTime ||= match.type === 'time';
      match.outcome = applyOrSuggest(!isMentionedDate(match, matches));
    }
  }
  return matches.filter(({ outcome }) => outcome !== TEXT);
}
