import { ALL_WEEKDAYS, WEEKEND_DAYS } from '../../../utils/dates';
import { getMinimumInterval } from '../../tasks/recurrence';
import { DAY_PARTS } from '../lexicon/calendarWords';
import { getShortFormOutcome } from '../outcomes';
import { createPhraseTable } from '../phraseTable';
import { startsWithDigit } from '../splitWords';
import { CALENDAR_DATE } from './calendarDates';
import { DAY_OF_MONTH_NUMBER } from './daysOfMonth';
import { DURATION, isCalendarDuration, NUMBER, PERIODS } from './numbers';
import { UNSUPPORTED_REPEAT } from './unsupportedRepeats';
import { WEEKDAY_LIST } from './weekdayLists';

const LAST_DAY_OF_MONTH = 31;
const MAX_INTERVALS = { day: 365, week: 99, month: 99, year: 99 };

/** A habit. `weekdays` is empty for "every week", which names no day. */
export function createHabitMatch(weekdays) {
  return { type: 'repeat', weekdays };
}

export const DAILY = createHabitMatch(ALL_WEEKDAYS);
export const WEEKLY = createHabitMatch([]);

/** `firstDay` holds the `weekday`, `dayOfMonth` or `resolveDate` that the phrase names. */
export function createIntervalMatch(unit, interval, firstDay) {
  const isSupported =
    Number.isInteger(interval) &&
    interval >= 1 &&
    interval <= MAX_INTERVALS[unit];
  if (!isSupported) {
    return UNSUPPORTED_REPEAT;
  }
  if (interval < getMinimumInterval(unit)) {
    return unit === 'day' ? DAILY : WEEKLY;
  }
  return { type: 'repeat', recurrence: { unit, interval }, ...firstDay };
}

function matchInterval({ count = 1, period }) {
  return createIntervalMatch(period.unit, count * period.amount);
}

function matchMonthly({ day = LAST_DAY_OF_MONTH }) {
  return createIntervalMatch('month', 1, { dayOfMonth: day });
}

function matchList({ list }) {
  return createHabitMatch(list.weekdays);
}

function matchAlternateWeeks({ list }) {
  return list.weekdays.length === 1
    ? createIntervalMatch('week', 2, { weekday: list.weekdays[0] })
    : UNSUPPORTED_REPEAT;
}

/** A repeat with "every" or "once", and the exceptions and length of a habit. */
export const REPEAT = createPhraseTable(
  {
    list: WEEKDAY_LIST,
    dayPart: DAY_PARTS,
    period: PERIODS,
    count: NUMBER,
    day: DAY_OF_MONTH_NUMBER,
    date: CALENDAR_DATE,
    duration: DURATION,
  },
  [
    ['everyday', DAILY],
    ['every day of the week', DAILY],
    ['7|seven days a week', DAILY],
    ['on a daily basis', DAILY],
    ['on a weekly basis', WEEKLY],
    // The part of day is left to be read as a time.
    ['every early|late? {dayPart}', { ...DAILY, wordCount: 1 }],
    ['every single {dayPart}', { ...DAILY, wordCount: 2 }],
    ['every single? {list}', matchList],
    ['every week on? {list}', matchList],
    ['weekly on|every {list}', matchList],
    [
      'weekly {list}',
      values => ({ ...matchList(values), getOutcome: getShortFormOutcome }),
    ],
    ['{list} of? every week', matchList],
    ['on the weekends', createHabitMatch(WEEKEND_DAYS)],
    [
      '{list} mornings|afternoons|evenings|nights',
      (values, { index, endIndex }) => ({
        ...matchList(values),
        wordCount: endIndex - index - 1,
      }),
    ],
    ['of? every single? {count}? {period}', matchInterval],
    ['once a|per|every {count}? {period}', matchInterval],
    ['once daily', DAILY],
    [
      'every other|second|2nd|alternate {period}',
      ({ period }) => matchInterval({ count: 2, period }),
    ],
    [
      'every couple of? {period}',
      ({ period }) => matchInterval({ count: 2, period }),
    ],
    ['on? alternate days', createIntervalMatch('day', 2)],
    ['every other|alternate {list}', matchAlternateWeeks],
    ['on? alternate {list}', matchAlternateWeeks],
    ['every quarter', createIntervalMatch('month', 3)],
    ['{day} day? of? every month', matchMonthly],
    ['every {day} day? of the|every month', matchMonthly],
    // "every second" is no day of the month.
    [
      'every {day}',
      (values, { words, index }) =>
        startsWithDigit(words[index + 1])
          ? { ...matchMonthly(values), getOutcome: getShortFormOutcome }
          : null,
    ],
    ['the? last day of every month', matchMonthly],
    ['every last day of the month', matchMonthly],
    ['the? end of every month', matchMonthly],
    ['every month on the last day', matchMonthly],
    ['the? start|beginning of every month', matchMonthly({ day: 1 })],
    [
      'every {date}',
      ({ date }) =>
        date.resolveDate
          ? createIntervalMatch('year', 1, { resolveDate: date.resolveDate })
          : UNSUPPORTED_REPEAT,
    ],
    [
      'except|excluding|but not? on|for? {list}',
      ({ list }) => ({ type: 'exception', weekdays: list.weekdays }),
    ],
    [
      'for the? next? {duration}',
      ({ duration }, { nextWord }) =>
        isCalendarDuration(duration) && nextWord !== 'from'
          ? { type: 'end', duration }
          : null,
    ],
  ],
);
