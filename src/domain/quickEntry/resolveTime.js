import { getLocalTime, padTwoDigits } from '../../utils/dates';
import { DAY_PARTS, WEEKDAYS } from './lexicon/calendarWords';
import { createWordMap } from './lexicon/wordCollections';

const MINUTES_PER_DAY = 1440;
const END_OF_DAY = '23:59';
const EVENING_START_TIME = '17:00';
export const LAST_NIGHT_HOUR = 4;
const DAY_PART_TIMES = {
  morning: '09:00',
  afternoon: '15:00',
  evening: '18:00',
  night: '20:00',
};
// The half of the day that a word in the line implies for the hours 5 to 11.
const MERIDIEM_HINTS = createWordMap({
  'wake wakeup wake-up waking awake alarm breakfast brunch lunch sunrise morning':
    'am',
  'dinner supper drinks cocktails beers pub bar movie movies film cinema theatre theater concert gig party bed bedtime sleep sunset afternoon evening night tonight weeknight weeknights':
    'pm',
});

function formatTime({ minute, minuteOffset = 0 }, hour) {
  const total = hour * 60 + minute + minuteOffset;
  if (total === MINUTES_PER_DAY) {
    return END_OF_DAY;
  }
  const minutes = (total + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return `${padTwoDigits(Math.floor(minutes / 60))}:${padTwoDigits(minutes % 60)}`;
}

function formatWithMeridiem(time, meridiem) {
  return formatTime(time, (time.hour % 12) + (meridiem === 'pm' ? 12 : 0));
}

function resolveInDayPart(time, dayPart) {
  if (dayPart !== 'night') {
    return formatWithMeridiem(time, dayPart === 'morning' ? 'am' : 'pm');
  }
  // "tonight at 12" is midnight, and "tonight at 1" is after it.
  const hour = time.hour % 12;
  return formatTime(time, hour + (hour <= LAST_NIGHT_HOUR ? 24 : 12));
}

// "movie night at 8" keeps "night" in the title and still means 20:00.
function findAdjacentDayPart(words, { startIndex, endIndex }) {
  const dayPart =
    DAY_PARTS.get(words[endIndex]) ?? DAY_PARTS.get(words[startIndex - 1]);
  return dayPart === 'night' ? 'evening' : dayPart;
}

// The "night" of an unselected "friday night" describes that day only, and an
// alarm "today" may be for any hour.
function findMeridiemHint(words, isToday) {
  const hint = words.find(
    (word, index) =>
      (MERIDIEM_HINTS.has(word) ||
        (word === 'get' && words.slice(index + 1, index + 3).includes('up'))) &&
      !(DAY_PARTS.has(word) && WEEKDAYS.has(words[index - 1])) &&
      !(isToday && word === 'alarm'),
  );
  return hint === 'get' ? 'am' : MERIDIEM_HINTS.get(hint);
}

// Rules 3 to 6 of "An hour without am or pm" in docs/quick-entry.md.
function inferMeridiem(time, context) {
  const { words, now, uses24HourClock, hasDay } = context;
  const isToday = context.typedDate === context.today;
  if (time.hour < 5 || time.hour === 12) {
    return 'pm';
  }
  const hint = findMeridiemHint(words, isToday);
  if (hint) {
    return hint;
  }
  if (uses24HourClock && time.separator !== undefined && !time.minuteOffset) {
    return 'am';
  }
  const currentTime = getLocalTime(now);
  const isOnlyPmAhead =
    formatWithMeridiem(time, 'am') <= currentTime &&
    currentTime < formatWithMeridiem(time, 'pm');
  const isDueToday =
    isToday ||
    (!hasDay && (time.hour <= 8 || currentTime >= EVENING_START_TIME));
  return time.hour <= 6 || (isOnlyPmAhead && isDueToday) ? 'pm' : 'am';
}

/**
 * @param {Match} match
 * @param {ScheduleContext} context
 * @returns {{ dueTime: string, otherMeridiem?: 'am' | 'pm' }} `otherMeridiem`
 *   is set when the half of the day was inferred and the other is plausible
 */
export function resolveTime(match, context) {
  const time = match.timeOfDay;
  if (!time) {
    return {
      dueTime: match.resolveTime?.(context) ?? DAY_PART_TIMES[match.dayPart],
    };
  }
  if (time.meridiem && time.hour <= 12) {
    return { dueTime: formatWithMeridiem(time, time.meridiem) };
  }
  if (time.is24Hour) {
    return { dueTime: formatTime(time, time.hour) };
  }
  const dayPart = context.dayPart ?? findAdjacentDayPart(context.words, match);
  if (dayPart) {
    return { dueTime: resolveInDayPart(time, dayPart) };
  }
  const meridiem = inferMeridiem(time, context);
  const dueTime = formatWithMeridiem(time, meridiem);
  return time.hour >= 5 && time.hour <= 11
    ? { dueTime, otherMeridiem: meridiem === 'am' ? 'pm' : 'am' }
    : { dueTime };
}
