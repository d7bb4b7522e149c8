import {
  DATE_PREPOSITIONS,
  FRACTION_NOUNS,
  LABEL_WORDS,
  UNIT_WORDS,
} from '../lexicon/contextWords';
import { createCalendarMatch } from './createCalendarMatch';

const YEAR_FIRST_PATTERN = /^((?:19|20)\d\d)([-/])(\d\d?)\2(\d\d?)$/;
const SLASH_PATTERN = /^(\d\d?)\/(\d\d?)(?:\/((?:19|20)?\d\d))?$/;
// Without a four-digit year, "3.10" and "1-2-10" are section numbers.
const DOT_OR_DASH_PATTERN = /^(\d\d?)[.-](\d\d?)[.-]((?:19|20)\d\d)$/;
const MIXED_FRACTION_PATTERN = /^\d (?:1\/[2348]|2\/3|3\/4)$/;

function isFraction(words, index) {
  const nextWord = words[index + 1];
  return (
    UNIT_WORDS.has(nextWord) ||
    FRACTION_NOUNS.has(nextWord) ||
    LABEL_WORDS.has(words[index - 1]) ||
    MIXED_FRACTION_PATTERN.test(`${words[index - 1]} ${words[index]}`) ||
    (words[index] === '24/7' && !DATE_PREPOSITIONS.has(words[index - 1]))
  );
}

/** Matches "12/3", "12/3/27", "12.3.2027" and "2027-12-03". */
export function matchNumericDate(words, index, { dateOrder }) {
  const word = words[index];
  const isoMatch = YEAR_FIRST_PATTERN.exec(word);
  if (isoMatch) {
    const [year, , month, day] = isoMatch.slice(1).map(Number);
    return createCalendarMatch({ year, month, day }, index + 1);
  }
  const match = SLASH_PATTERN.exec(word) ?? DOT_OR_DASH_PATTERN.exec(word);
  const yearText = match?.[3];
  if (!match || (!yearText && isFraction(words, index))) {
    return null;
  }
  const isDayFirst = dateOrder === 'DMY';
  const fields = {
    year: yearText && Number(yearText.padStart(4, '20')),
    month: Number(match[isDayFirst ? 2 : 1]),
    day: Number(match[isDayFirst ? 1 : 2]),
  };
  return createCalendarMatch(fields, index + 1);
}
