import { ALL_WEEKDAYS } from '../../../utils/dates';
import { isAtTitleEnd } from '../conditions';
import { PLURAL_WEEKDAYS } from '../lexicon/calendarWords';
import { readDayPart } from '../readers/readDayPart';
import { readWeekdayList } from '../readers/readWeekdayList';
import { skipWord } from '../readers/readWords';

export const REPEAT_FIRST_WORDS = [
  'every',
  'everyday',
  'daily',
  'weekdays',
  'weekends',
].concat(Array.from(PLURAL_WEEKDAYS.keys()));

function readAfterEvery(words, index) {
  const unitIndex = skipWord(words, index, 'single');
  if (words[unitIndex] === 'day') {
    return { weekdays: ALL_WEEKDAYS, endIndex: unitIndex + 1 };
  }
  if (words[unitIndex] === 'week') {
    const list = readWeekdayList(words, skipWord(words, unitIndex + 1, 'on'));
    return list ?? { weekdays: [], endIndex: unitIndex + 1 };
  }
  // The part of day in "every morning" becomes a time token of its own.
  return readDayPart(words, unitIndex)?.hasPreposition === false
    ? { weekdays: ALL_WEEKDAYS, endIndex: unitIndex }
    : readWeekdayList(words, unitIndex);
}

function readSchedule(words, index) {
  const word = words[index];
  if (word === 'every') {
    return readAfterEvery(words, index + 1);
  }
  if (word === 'everyday' || word === 'daily') {
    return { weekdays: ALL_WEEKDAYS, endIndex: index + 1 };
  }
  return word === 'weekdays' || words[index - 1] === 'on'
    ? readWeekdayList(words, index)
    : null;
}

function applyExceptions(words, schedule) {
  const exceptions =
    words[schedule.endIndex] === 'except' &&
    readWeekdayList(words, skipWord(words, schedule.endIndex + 1, 'on'));
  if (!exceptions) {
    return schedule;
  }
  return {
    weekdays: schedule.weekdays.filter(
      day => !exceptions.weekdays.includes(day),
    ),
    endIndex: exceptions.endIndex,
  };
}

/**
 * Matches "every day", "every mon and fri", "on mondays" and "daily". The
 * match's `weekdays` is empty for "every week", which names no day.
 */
export function matchRepeat(words, index) {
  const schedule = readSchedule(words, index);
  if (!schedule) {
    return null;
  }
  const { weekdays, endIndex } = applyExceptions(words, schedule);
  // "every week except friday" leaves no day to repeat on.
  if (weekdays.length === 0 && endIndex > schedule.endIndex) {
    return { type: 'text', endIndex };
  }
  const isAdjective =
    words[index] === 'daily' ||
    (words[index] === 'weekdays' && words[index - 1] !== 'on');
  return {
    type: 'repeat',
    endIndex,
    weekdays,
    condition: isAdjective ? isAtTitleEnd : undefined,
  };
}
