import { DAY_PART_TIMES } from '../lexicon/calendarWords';
import { skipWord } from './readWords';

function skipPreposition(words, index) {
  if (words[index] === 'in') {
    return skipWord(words, index + 1, 'the');
  }
  return words[index] === 'at' && words[index + 1] === 'night'
    ? index + 1
    : index;
}

/** Reads "morning", "early morning", "in the morning" or "at night". */
export function readDayPart(words, index) {
  const phraseIndex = skipPreposition(words, index);
  const hasModifier =
    words[phraseIndex] === 'early' || words[phraseIndex] === 'late';
  const nameIndex = hasModifier ? phraseIndex + 1 : phraseIndex;
  if (!DAY_PART_TIMES.has(words[nameIndex])) {
    return null;
  }
  return {
    dayPart: words[nameIndex],
    hasPreposition: phraseIndex > index,
    endIndex: nameIndex + 1,
  };
}

/**
 * Reads "in the morning" or "the morning of" backwards from `endIndex`. A bare
 * part of day is not read, because it belongs to the title in "movie night friday".
 */
export function readPrecedingDayPart(words, endIndex) {
  const hasOf = words[endIndex - 1] === 'of';
  const nameIndex = endIndex - (hasOf ? 2 : 1);
  const dayPart = words[nameIndex];
  if (!DAY_PART_TIMES.has(dayPart) || words[nameIndex - 1] !== 'the') {
    return null;
  }
  if (words[nameIndex - 2] === 'in') {
    return { dayPart, startIndex: nameIndex - 2 };
  }
  return hasOf ? { dayPart, startIndex: nameIndex - 1 } : null;
}
