import {
  getIndexInWeek,
  listWeekdays,
  WEEKEND_DAYS,
  WORK_DAYS,
} from '../../../utils/dates';
import { PLURAL_WEEKDAYS, WEEKDAYS } from '../lexicon/calendarWords';
import { skipWord } from './readWords';

const DAY_GROUPS = new Map([
  ['weekday', WORK_DAYS],
  ['weekdays', WORK_DAYS],
  ['workday', WORK_DAYS],
  ['weekend', WEEKEND_DAYS],
  ['weekends', WEEKEND_DAYS],
]);
const RANGE_LINKS = ['-', 'to', 'through'];

function findWeekday(word) {
  return WEEKDAYS.get(word) ?? PLURAL_WEEKDAYS.get(word);
}

function listRange(firstWord, lastWord) {
  const first = findWeekday(firstWord);
  const last = findWeekday(lastWord);
  return first === undefined || last === undefined
    ? null
    : listWeekdays(first).slice(0, getIndexInWeek(last, first) + 1);
}

function readItem(words, index) {
  const word = words[index] ?? '';
  const spacedRange =
    RANGE_LINKS.includes(words[index + 1]) && listRange(word, words[index + 2]);
  if (spacedRange) {
    return { weekdays: spacedRange, endIndex: index + 3 };
  }
  const rangeWords = word.split(/[-–]/);
  const weekdays =
    rangeWords.length === 2
      ? listRange(rangeWords[0], rangeWords[1])
      : (DAY_GROUPS.get(word) ?? word.split('/').map(findWeekday));
  return weekdays && !weekdays.includes(undefined)
    ? { weekdays, endIndex: index + 1 }
    : null;
}

/**
 * Reads "mon, wed and fri", "mon/wed", "monday to friday" or "weekends".
 *
 * @returns {?{ weekdays: number[], endIndex: number }} `weekdays` is ascending.
 */
export function readWeekdayList(words, index) {
  const weekdays = new Set();
  let endIndex = index;
  let item = readItem(words, index);
  while (item) {
    item.weekdays.forEach(weekday => weekdays.add(weekday));
    endIndex = item.endIndex;
    const linkEndIndex = skipWord(words, skipWord(words, endIndex, ','), 'and');
    item = readItem(words, skipWord(words, linkEndIndex, 'every'));
  }
  return endIndex > index
    ? { weekdays: Array.from(weekdays).sort(), endIndex }
    : null;
}
