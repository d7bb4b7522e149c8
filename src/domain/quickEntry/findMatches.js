import { DANGLING_WORDS, isBoundary } from './lexicon/contextWords';
import { isAdjacent, SCHEDULE_TYPES } from './match';
import { APPLIED, applyOrSuggest, TEXT } from './outcomes';
import { isUnambiguousTime } from './phrases/times/times';
import { scanLine } from './scanLine';
import { isSymbol } from './splitWords';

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
 * @typedef {object} Context what surrounds a match. It also has the line's
 *   `words`, and the match's `index`, `endIndex` and `preposition`.
 * @property {string} [previousWord] the word before `index`
 * @property {string} [nextWord] the word at `endIndex`
 * @property {?Match} previousMatch the adjacent match; it has no outcome yet
 * @property {?Match} nextMatch the adjacent match, if it is applied
 * @property {boolean} isAtBoundary no ordinary word follows
 * @property {boolean} isLineStart no word of the title precedes
 * @property {boolean} isTitleEnd only applied matches and symbols follow
 * @property {boolean} hasTime the line has a time anywhere
 */
function createContext(lineContext, match, previous, nextApplied) {
  const { words, startIndex, hasTime } = lineContext;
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
    isLineStart: match.startIndex <= startIndex,
    isTitleEnd:
      (nextApplied?.context.isTitleEnd ?? true) &&
      words.slice(match.endIndex, nextApplied?.startIndex).every(isSymbol),
    hasTime,
  };
}

// Removing the phrase would break the title: "keep it until", "prep meeting".
function isPartOfTitle({ type, preposition, context }) {
  if (!SCHEDULE_TYPES.includes(type) || context.previousMatch) {
    return false;
  }
  return preposition === null
    ? DANGLING_WORDS.has(context.previousWord)
    : preposition === 'for' && !context.isAtBoundary && !context.isLineStart;
}

// "move it to friday" and "notes from friday" may not say when the task is due.
function isMentionedDate(match, hasRepeat) {
  if (match.type !== 'date') {
    return false;
  }
  switch (match.context.previousWord) {
    case 'to':
      return true;
    case 'from':
      // "starting from friday" has a second leading word.
      return !hasRepeat && match.startIndex === match.index - 1;
    case 'about':
    case 're':
      return !match.isRelative;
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
  const hasRepeat = matches.some(({ type }) => type === 'repeat');
  const lineContext = {
    words,
    startIndex: findLineStart(words, matches),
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
      match.outcome = applyOrSuggest(!isMentionedDate(match, hasRepeat));
    }
  }
  return matches.filter(({ outcome }) => outcome !== TEXT);
}
