import { LEADING_WORDS } from './lexicon/contextWords';
import { matchAt } from './matchers';
import { readDayPart, readPrecedingDayPart } from './readers/readDayPart';
import { isAfterApproximation } from './readers/readWords';
import { isPunctuation } from './splitWords';

const SCHEDULE_TYPES = ['date', 'time', 'repeat'];
const OUTER_LEADING_WORDS = ['due', 'starting'];
const END_DATE_WORDS = ['until', 'through'];

// Takes one preposition only, so that "turn lights on at 5pm" keeps its "on".
function skipLeadingWords(words, index, minIndex) {
  let startIndex = index;
  if (isAfterApproximation(words, index)) {
    startIndex -= 2;
  } else if (
    LEADING_WORDS.has(words[index - 1]) &&
    !(words[index - 1] === 'on' && words[index] === 'in')
  ) {
    startIndex -= 1;
  }
  if (OUTER_LEADING_WORDS.includes(words[startIndex - 1])) {
    startIndex -= 1;
  }
  return Math.max(startIndex, minIndex);
}

// A part of day beside a date or repeat gets its own range, `dayPartMatch`,
// because it is a time token when the line has no clock time.
function attachDayPart(words, match, minIndex) {
  const following = match.type !== 'time' && readDayPart(words, match.endIndex);
  if (following) {
    match.dayPart = following.dayPart;
    match.dayPartMatch = {
      type: 'time',
      startIndex: match.endIndex,
      endIndex: following.endIndex,
    };
    return;
  }
  const preceding = readPrecedingDayPart(words, match.startIndex);
  if (!preceding || preceding.startIndex < minIndex) {
    return;
  }
  const startIndex = skipLeadingWords(words, preceding.startIndex, minIndex);
  match.dayPart = preceding.dayPart;
  if (match.type === 'time') {
    match.startIndex = startIndex;
  } else {
    match.dayPartMatch = {
      type: 'time',
      startIndex,
      endIndex: match.startIndex,
    };
  }
}

/** The word range of `match` together with its part of day. */
export function getFullRange({ startIndex, endIndex, dayPartMatch }) {
  return dayPartMatch
    ? {
        startIndex: Math.min(startIndex, dayPartMatch.startIndex),
        endIndex: Math.max(endIndex, dayPartMatch.endIndex),
      }
    : { startIndex, endIndex };
}

function scanWords(words, options) {
  const matches = [];
  let minIndex = 0;
  let hasRepeat = false;
  let index = 0;
  while (index < words.length) {
    const match = matchAt(words, index, options);
    if (match === null) {
      index += 1;
      continue;
    }
    match.startIndex = index;
    if (SCHEDULE_TYPES.includes(match.type)) {
      match.startIndex = skipLeadingWords(words, index, minIndex);
      attachDayPart(words, match, minIndex);
    }
    // A habit has no end date, so "until friday" must not become its start.
    const isEndDate =
      hasRepeat &&
      match.type === 'date' &&
      END_DATE_WORDS.includes(words[index - 1]);
    if (match.type !== 'text' && !isEndDate) {
      matches.push(match);
    }
    hasRepeat = hasRepeat || match.type === 'repeat';
    index = getFullRange(match).endIndex;
    minIndex = index;
  }
  return matches;
}

// Runs from right to left, because a condition depends on the matches after it.
function applyConditions(words, matches) {
  const accepted = [];
  let nextStartIndex = words.length;
  let isTitleEnd = true;
  for (let matchIndex = matches.length - 1; matchIndex >= 0; matchIndex -= 1) {
    const match = matches[matchIndex];
    const { startIndex, endIndex } = getFullRange(match);
    const previous = matches[matchIndex - 1];
    isTitleEnd =
      isTitleEnd && words.slice(endIndex, nextStartIndex).every(isPunctuation);
    const isAccepted =
      !match.condition ||
      match.condition({
        nextWord: words[endIndex],
        previousMatch:
          previous && getFullRange(previous).endIndex === startIndex
            ? previous
            : null,
        nextMatch:
          (endIndex === nextStartIndex && accepted[accepted.length - 1]) ||
          null,
        isTitleEnd,
      });
    if (isAccepted) {
      accepted.push(match);
      nextStartIndex = startIndex;
    }
  }
  return accepted.reverse();
}

/** Returns every match in `words`, in order and without overlap. */
export function findMatches(words, options) {
  return applyConditions(words, scanWords(words, options));
}
