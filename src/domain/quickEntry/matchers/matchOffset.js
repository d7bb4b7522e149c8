import {
  addDays,
  addMonths,
  getLocalDate,
  getLocalTime,
  MILLISECONDS_PER_MINUTE,
} from '../../../utils/dates';
import { isBeforeBoundary } from '../conditions';
import { WEEKDAYS } from '../lexicon/calendarWords';
import {
  ALARM_WORDS,
  APPROXIMATION_WORDS,
  PHRASAL_VERBS,
} from '../lexicon/contextWords';
import { readDuration } from '../readers/readDuration';
import { matchRelativeDay } from './matchRelativeDay';
import { matchWeekday } from './matchWeekday';

const MAX_MONTH_COUNT = 1200;
export const OFFSET_PREPOSITIONS = ['in', 'after', 'within'];
// "put in 2 weeks notice", "after 2 hours of work", "30 minutes before class"
const NON_OFFSET_WORDS = [
  'notice',
  'of',
  'before',
  'prior',
  'after',
  'ago',
  'early',
];

function createTimeMatch(minuteCount, endIndex) {
  const resolveInstant = ({ now }) =>
    new Date(now.getTime() + Math.round(minuteCount) * MILLISECONDS_PER_MINUTE);
  return {
    type: 'time',
    endIndex,
    resolveDate: context => getLocalDate(resolveInstant(context)),
    resolveTime: context => getLocalTime(resolveInstant(context)),
  };
}

function createOffsetMatch({ unit, amount }, endIndex, origin) {
  if (unit === 'minutes') {
    return createTimeMatch(amount, endIndex);
  }
  const isValid =
    unit === 'days'
      ? amount >= 1
      : Number.isInteger(amount) && amount <= MAX_MONTH_COUNT;
  const addAmount = unit === 'days' ? addDays : addMonths;
  return {
    type: isValid ? 'date' : 'text',
    endIndex,
    resolveDate: context =>
      addAmount(
        origin ? origin.resolveDate(context) : context.today,
        Math.ceil(amount),
      ),
  };
}

function matchFromOrigin(words, duration, options) {
  const link = words[duration.endIndex];
  const originIndex = duration.endIndex + 1;
  if (link !== 'from' && link !== 'after') {
    return null;
  }
  if (words[originIndex] === 'now') {
    return createOffsetMatch(duration, originIndex + 1);
  }
  if (duration.unit === 'minutes') {
    return null;
  }
  const hasWeekday =
    WEEKDAYS.has(words[originIndex]) || WEEKDAYS.has(words[originIndex + 1]);
  const origin =
    (hasWeekday ? matchWeekday(words, originIndex, options) : null) ??
    matchRelativeDay(words, originIndex);
  return origin?.type === 'date'
    ? createOffsetMatch(duration, origin.endIndex, origin)
    : null;
}

/** Matches "in 20 minutes", "after 2 hours" and "a week from friday". */
export function matchOffset(words, index, options) {
  const hasPreposition = OFFSET_PREPOSITIONS.includes(words[index]);
  let durationIndex = index;
  if (hasPreposition) {
    durationIndex += APPROXIMATION_WORDS.has(words[index + 1]) ? 2 : 1;
  }
  const duration = readDuration(words, durationIndex);
  if (!duration) {
    return null;
  }
  const originMatch = matchFromOrigin(words, duration, options);
  const isAlarmLength =
    words[index - 1] === 'for' && ALARM_WORDS.has(words[index - 2]);
  if (originMatch || !(hasPreposition || isAlarmLength)) {
    return originMatch;
  }
  if (NON_OFFSET_WORDS.includes(words[duration.endIndex])) {
    return null;
  }
  const timeIndex = /^['’]$/.test(words[duration.endIndex])
    ? duration.endIndex + 1
    : duration.endIndex;
  const hasTimeWord = words[timeIndex] === 'time';
  const match = createOffsetMatch(
    duration,
    hasTimeWord ? timeIndex + 1 : duration.endIndex,
  );
  const isAmbiguous =
    duration.isAttributive ||
    isAlarmLength ||
    PHRASAL_VERBS.has(words[index - 1]);
  match.condition = isAmbiguous ? isBeforeBoundary : undefined;
  return match;
}
