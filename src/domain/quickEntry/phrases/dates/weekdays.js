import { addDays } from '../../../../utils/dates';
import {
  findWeekdayDate,
  getLaterWeekStart,
  isLateNight,
} from '../../dateArithmetic';
import { WEEKDAYS } from '../../lexicon/calendarWords';
import {
  APPLIED,
  getDateOutcome,
  hasDatePreposition,
  SUGGESTED,
  TEXT,
} from '../../outcomes';
import { createPhraseTable } from '../phraseTable';
import { CALENDAR_DATE } from './calendarDates';
import { createDateMatch } from './dateMatch';
import { DAY_OF_MONTH } from './daysOfMonth';

const HOMOGRAPHS = ['sat', 'sun'];

/** `weekCount` counts weeks from the current one. */
export function createLaterWeekMatch(weekday, weekCount) {
  return createDateMatch(({ today, weekStart }) =>
    findWeekdayDate(getLaterWeekStart(today, weekStart, weekCount), weekday),
  );
}

export function matchNextWeek({ weekday }) {
  return createLaterWeekMatch(weekday, 1);
}

function matchThisWeek({ weekday }) {
  return createDateMatch(({ today }) => findWeekdayDate(today, weekday));
}

function matchUpcoming({ weekday }) {
  return createDateMatch(({ today, now }) =>
    findWeekdayDate(isLateNight(now) ? today : addDays(today, 1), weekday),
  );
}

function getHomographOutcome(context) {
  const { words, endIndex, previousMatch, nextMatch } = context;
  const { isAtBoundary, isLineStart, isTitleEnd, hasTime } = context;
  const isBesideTime =
    nextMatch?.type === 'time' ||
    (previousMatch?.type === 'time' && isAtBoundary);
  if (hasDatePreposition(context) || isBesideTime) {
    return APPLIED;
  }
  const startsPair = WEEKDAYS.has(words[endIndex + 1]);
  const mayBeWeekday =
    isTitleEnd || (isAtBoundary && (hasTime || startsPair || isLineStart));
  return mayBeWeekday ? SUGGESTED : TEXT;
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
function matchDateWithWeekday({ date }) {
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
    ['this|next? {weekday} .? ,? {date}', matchDateWithWeekday],
    [
      'this|next? {weekday} .? ,? {dayOfMonth}',
      ({ dayOfMonth }) => matchDateWithWeekday({ date: dayOfMonth }),
    ],
    [
      '{date} ,? {weekday}',
      (values, { words, endIndex }) =>
        HOMOGRAPHS.includes(words[endIndex - 1])
          ? null
          : matchDateWithWeekday(values),
    ],
  ],
);
