import { WEEKEND_DAYS } from '../../../../utils/dates';
import { DAY_PARTS } from '../../lexicon/calendarWords';
import { getShortFormOutcome } from '../../outcomes';
import { startsWithDigit } from '../../splitWords';
import { CALENDAR_DATE } from '../dates/calendarDates';
import { DAY_OF_MONTH_NUMBER } from '../dates/daysOfMonth';
import { DURATION, isCalendarDuration, PERIODS } from '../durations';
import { NUMBER } from '../numbers';
import { createPhraseTable } from '../phraseTable';
import {
  createHabitMatch,
  createIntervalMatch,
  DAILY,
  UNSUPPORTED_REPEAT,
  WEEKLY,
} from './repeatMatch';
import { WEEKDAY_LIST } from './weekdayLists';

const LAST_DAY_OF_MONTH = 31;

function matchInterval({ count = 1, period }) {
  return createIntervalMatch(period.unit, count * period.amount);
}

function matchTwoPeriods({ period }) {
  return matchInterval({ count: 2, period });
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

// The part of day is left to be read as a time.
function matchListBeforeDayPart(values, { index, endIndex }) {
  return { ...matchList(values), wordCount: endIndex - index - 1 };
}

// "every second" is no day of the month.
function matchDayOfMonth(values, { words, index }) {
  return startsWithDigit(words[index + 1])
    ? { ...matchMonthly(values), getOutcome: getShortFormOutcome }
    : null;
}

function matchYearly({ date: { resolveDate } }) {
  return resolveDate
    ? createIntervalMatch('year', 1, { resolveDate })
    : UNSUPPORTED_REPEAT;
}

function matchException({ list }) {
  return { type: 'exception', weekdays: list.weekdays };
}

// "for 2 weeks from friday" is an offset.
function matchHabitLength({ duration }, { nextWord }) {
  return isCalendarDuration(duration) && nextWord !== 'from'
    ? { type: 'end', duration }
    : null;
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
    ['once daily', DAILY],
    ['every early|late? {dayPart}', { ...DAILY, wordCount: 1 }],
    ['every noon|midnight', { ...DAILY, wordCount: 1 }],
    ['in the mornings|afternoons|evenings', { ...DAILY, wordCount: 2 }],
    ['every single {dayPart}', { ...DAILY, wordCount: 2 }],

    ['on a weekly basis', WEEKLY],
    ['once weekly', WEEKLY],
    ['every single? {list}', matchList],
    ['every week on? {list}', matchList],
    ['weekly on|every {list}', matchList],
    [
      'weekly {list}',
      values => ({ ...matchList(values), getOutcome: getShortFormOutcome }),
    ],
    ['{list} of? every week', matchList],
    ['{list} mornings|afternoons|evenings|nights', matchListBeforeDayPart],
    ['on the weekends', createHabitMatch(WEEKEND_DAYS)],

    ['of? every single? {count}? {period}', matchInterval],
    ['once a|per|every {count}? {period}', matchInterval],
    ['every other|second|2nd|alternate {period}', matchTwoPeriods],
    ['every couple of? {period}', matchTwoPeriods],
    ['on? alternate days', createIntervalMatch('day', 2)],
    ['every other|alternate {list}', matchAlternateWeeks],
    ['on? alternate {list}', matchAlternateWeeks],
    ['every quarter', createIntervalMatch('month', 3)],

    ['{day} day? of? every month', matchMonthly],
    ['every {day} day? of the|every month', matchMonthly],
    ['every {day}', matchDayOfMonth],
    ['the? last day of every month', matchMonthly],
    ['every last day of the month', matchMonthly],
    ['the? end of every month', matchMonthly],
    ['every month on the last day', matchMonthly],
    ['the? start|beginning of every month', matchMonthly({ day: 1 })],
    ['every {date}', matchYearly],

    ['except|excluding|but not? on|for? {list}', matchException],
    ['for the? next? {duration}', matchHabitLength],
  ],
);
