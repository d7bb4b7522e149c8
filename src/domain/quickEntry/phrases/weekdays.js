import {
  addDays,
  getIndexInWeek,
  getLocalTime,
  getWeekday,
  getWeekStartDate,
} from '../../../utils/dates';
import { WEEKDAYS } from '../lexicon/calendarWords';
import {
  APPLIED,
  getDateOutcome,
  isIntroduced,
  SUGGESTED,
  TEXT,
} from '../outcomes';
import { createPhraseTable } from '../phraseTable';
import { CALENDAR_DATE } from './calendarDates';
import { UNREAD_DATE } from './calendarMatch';
import { DAY_OF_MONTH } from './daysOfMonth';

const NIGHT_END_TIME = '04:00';
const HOMOGRAPHS = ['sat', 'sun'];

/** Before 04:00, the user may not have slept since yesterday. */
export function isLateNight(now) {
  return getLocalTime(now) < NIGHT_END_TIME;
}

/** The first date on or after `startDate` that falls on `weekday`. */
export function findWeekdayDate(startDate, weekday) {
  return addDays(startDate, getIndexInWeek(weekday, getWeekday(startDate)));
}

/** `weekCount` counts weeks from the current one. */
export function createLaterWeekMatch(weekday, weekCount) {
  return {
    type: 'date',
    resolveDate: ({ today, weekStart }) =>
      findWeekdayDate(
        addDays(getWeekStartDate(today, weekStart), 7 * weekCount),
        weekday,
      ),
  };
}

export function matchNextWeek({ weekday }) {
  return createLaterWeekMatch(weekday, 1);
}

function matchUpcoming({ weekday }) {
  return {
    type: 'date',
    resolveDate: ({ today, now }) =>
      findWeekdayDate(isLateNight(now) ? today : addDays(today, 1), weekday),
  };
}

function matchThisWeek({ weekday }) {
  return {
    type: 'date',
    resolveDate: ({ today }) => findWeekdayDate(today, weekday),
  };
}

function getHomographOutcome(context) {
  const { isComplete, isTitleEnd, previousMatch, nextMatch } = context;
  const isBesideTime =
    nextMatch?.type === 'time' ||
    (previousMatch?.type === 'time' && isComplete);
  if (isIntroduced(context) || isBesideTime) {
    return APPLIED;
  }
  const isLikely =
    isTitleEnd ||
    (isComplete &&
      (context.hasTime ||
        WEEKDAYS.has(context.words[context.endIndex + 1]) ||
        context.isLineStart));
  return isLikely ? SUGGESTED : TEXT;
}

function matchWeekday(values, { words, index }) {
  const isHomograph = HOMOGRAPHS.includes(words[index]);
  return {
    ...matchUpcoming(values),
    weekday: values.weekday,
    getOutcome: isHomograph ? getHomographOutcome : getDateOutcome,
  };
}

// The calendar date decides; the weekday only restates it.
function matchRestated({ date }) {
  return { ...date, dayOfMonth: undefined, getOutcome: getDateOutcome };
}

/** "fri", "next friday", "friday next week", "friday, march 5th" */
export const WEEKDAY_DATE = createPhraseTable(
  { weekday: WEEKDAYS, date: CALENDAR_DATE, dayOfMonth: DAY_OF_MONTH },
  [
    ['{weekday}', matchWeekday],
    ['this|the? coming|upcoming {weekday}', matchUpcoming],
    ['this next {weekday}', matchUpcoming],
    ['this {weekday}', matchThisWeek],
    ['this week ,? on? {weekday}', matchThisWeek],
    ['{weekday} of? this week', matchThisWeek],
    ['next {weekday}', matchNextWeek],
    ['next week ,? on? {weekday}', matchNextWeek],
    ['{weekday} of|in|,? next week', matchNextWeek],
    [
      'the? {weekday} after next',
      ({ weekday }) => createLaterWeekMatch(weekday, 2),
    ],
    ['last|past|since {weekday}', UNREAD_DATE],
    ['this|next? {weekday} .? ,? {date}', matchRestated],
    [
      'this|next? {weekday} .? ,? {dayOfMonth}',
      ({ dayOfMonth }) => matchRestated({ date: dayOfMonth }),
    ],
    [
      '{date} ,? {weekday}',
      (values, { words, endIndex }) =>
        HOMOGRAPHS.includes(words[endIndex - 1]) ? null : matchRestated(values),
    ],
  ],
);
