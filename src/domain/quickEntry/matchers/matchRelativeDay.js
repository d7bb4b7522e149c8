import { addDays, getWeekStartDate, getWeekday } from '../../../utils/dates';
import { readDayPart } from '../readers/readDayPart';
import { findPhrase } from '../readers/readWords';

const SATURDAY = 6;

function resolveToday({ today }) {
  return today;
}

function resolveThisWeekend({ today }) {
  const weekday = getWeekday(today);
  return weekday === 0 ? today : addDays(today, SATURDAY - weekday);
}

function createDayResolver(dayCount) {
  return ({ today }) => addDays(today, dayCount);
}

function createWeekResolver(weekCount) {
  return ({ today, weekStart }) =>
    addDays(getWeekStartDate(today, weekStart), 7 * weekCount);
}

function resolveNextWeekend({ today }) {
  // A weekend lies within one Monday-to-Sunday week, whatever `weekStart` is.
  return addDays(getWeekStartDate(today, 1), 12);
}

const PHRASES = [
  ['today', resolveToday],
  ['later today', resolveToday],
  ['tonight', resolveToday, 'night'],
  ['later tonight', resolveToday, 'night'],
  ['tomorrow', createDayResolver(1)],
  ['day after tomorrow', createDayResolver(2)],
  ['the day after tomorrow', createDayResolver(2)],
  ['this weekend', resolveThisWeekend],
  ['this coming weekend', resolveThisWeekend],
  ['next weekend', resolveNextWeekend],
  ['next week', createWeekResolver(1)],
  ['week after next', createWeekResolver(2)],
  ['the week after next', createWeekResolver(2)],
].map(([phrase, resolveDate, dayPart]) => ({
  phraseWords: phrase.split(' '),
  resolveDate,
  dayPart,
}));

export const RELATIVE_DAY_FIRST_WORDS = PHRASES.map(
  ({ phraseWords }) => phraseWords[0],
);

/** Matches the fixed phrases above, and the "this" of "this evening". */
export function matchRelativeDay(words, index) {
  if (
    words[index] === 'this' &&
    readDayPart(words, index + 1)?.hasPreposition === false
  ) {
    return { type: 'date', endIndex: index + 1, resolveDate: resolveToday };
  }
  const phrase = findPhrase(words, index, PHRASES);
  if (!phrase) {
    return null;
  }
  return {
    type: 'date',
    endIndex: index + phrase.phraseWords.length,
    resolveDate: phrase.resolveDate,
    dayPart: phrase.dayPart,
  };
}
