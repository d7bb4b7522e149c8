import { isBeforeBoundary } from '../conditions';
import { DAY_PART_TIMES } from '../lexicon/calendarWords';
import { readClock } from '../readers/readClock';
import { readDayPart } from '../readers/readDayPart';
import { readTimeRange } from '../readers/readTimeRange';
import { findPreposition, skipWord } from '../readers/readWords';
import { findTimeCondition } from './findTimeCondition';

function readTrailingDayPart(words, index) {
  const dayPart = readDayPart(words, index);
  // "morning" belongs to the title in "7am morning run".
  const isComplete =
    dayPart?.hasPreposition ||
    isBeforeBoundary({ nextWord: words[dayPart?.endIndex], nextMatch: null });
  return isComplete ? dayPart : null;
}

/** Matches a clock time, or a range by its start, with any part of day after it. */
export function matchTime(words, index) {
  const start = readClock(words, skipWord(words, index, 'between'));
  if (!start) {
    return null;
  }
  const range = readTimeRange(words, index, start);
  if (!range && words[index] === 'between') {
    return null;
  }
  const clock = range ?? start;
  const clockEndIndex = skipWord(words, clock.endIndex, 'sharp');
  const dayPart = readTrailingDayPart(words, clockEndIndex);
  const condition = findTimeCondition(words, index, clock, dayPart);
  if (!condition) {
    return null;
  }
  // "movie night at 8" keeps "night" in the title and still means 20:00.
  const adjacentDayPart = [
    words[clockEndIndex],
    words[index - (findPreposition(words, index) ? 2 : 1)],
  ].find(word => DAY_PART_TIMES.has(word));
  return {
    type: 'time',
    endIndex: dayPart?.endIndex ?? clockEndIndex,
    condition,
    clock,
    dayPart: dayPart?.dayPart ?? adjacentDayPart,
  };
}
