import { ALL_WEEKDAYS } from '../../../utils/dates';
import { getMinimumInterval } from '../../tasks/recurrence';
import { DAY_PARTS } from '../lexicon/calendarWords';
import {
  applyOrSuggest,
  getShortFormOutcome,
  SUGGESTED,
  TEXT,
} from '../outcomes';
import { createPhraseTable } from '../phraseTable';
import { CALENDAR_DATE } from './calendarDates';
import { DAY_OF_MONTH_NUMBER } from './daysOfMonth';
import { DURATION, isCalendarDuration, NUMBER, PERIODS } from './numbers';
import { UNSUPPORTED_REPEAT } from './unsupportedRepeats';
import { WEEKDAY_LIST } from './weekdayLists';

const LAST_DAY_OF_MONTH = 31;
const MAX_INTERVALS = { day: 365, week: 99, month: 99, year: 99 };
const MIN_BARE_LIST_LENGTH = 3;
const PLURAL_PATTERN = /(?:day|end|weeknight)s$|^(?:mwf|tth|m-f)$|\//;

/** A habit. `weekdays` is empty for "every week", which names no day. */
export function createHabitMatch(weekdays) {
  return { type: 'repeat', weekdays };
}

const DAILY = createHabitMatch(ALL_WEEKDAYS);

/** `firstDay` holds the `weekday`, `dayOfMonth` or `resolveDate` that the phrase names. */
function createIntervalMatch(unit, interval, firstDay) {
  const isSupported =
    Number.isInteger(interval) &&
    interval >= 1 &&
    interval <= MAX_INTERVALS[unit];
  if (!isSupported) {
    return UNSUPPORTED_REPEAT;
  }
  if (interval < getMinimumInterval(unit)) {
    return unit === 'day' ? DAILY : createHabitMatch([]);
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

// "fridays", "mon/wed" and "mon wed fri" repeat; "thursday and friday" are dates.
function matchBareList({ list }, { words, index, endIndex, previousWord }) {
  const listWords = words.slice(index, endIndex);
  const isPlural = listWords.some(word => PLURAL_PATTERN.test(word));
  if (
    (listWords.includes('days') && previousWord !== 'on') ||
    !(isPlural || list.itemCount >= MIN_BARE_LIST_LENGTH)
  ) {
    return null;
  }
  return {
    ...createHabitMatch(list.weekdays),
    explicitText: `on ${listWords.join(' ').replace(/ ([,/]) ?/g, '$1')}`,
    getOutcome: ({ isComplete, hasTime }) =>
      applyOrSuggest(
        previousWord === 'on' ||
          (isComplete &&
            (hasTime || !['for', 'hate', 'love'].includes(previousWord))),
      ),
  };
}

// An adverb at the end of the title is an adjective anywhere else.
function createOneWordRow(pattern, explicitText, match) {
  const canLead = match.weekdays !== undefined;
  const getOutcome = ({ isTitleEnd, isLineStart, hasTime, hasWeekday }) =>
    applyOrSuggest(
      isTitleEnd || (canLead && isLineStart && (hasTime || hasWeekday)),
    );
  return [pattern, { ...match, explicitText, getOutcome }];
}

const QUARTERLY = createIntervalMatch('month', 3);
const WEEKLY = createHabitMatch([]);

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
    ['every single? {list}', matchList],
    ['every week on? {list}', matchList],
    ['weekly on|every? {list}', matchList],
    ['{list} of? every week', matchList],
    ['{list}', matchBareList],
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
    ['every quarter', QUARTERLY],
    ['{day} day? of? every month', matchMonthly],
    ['every {day} day? of the|every month', matchMonthly],
    [
      'every {day}',
      values => ({ ...matchMonthly(values), getOutcome: getShortFormOutcome }),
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
    createOneWordRow('daily', 'every day', DAILY),
    createOneWordRow('nightly', 'every night', { ...DAILY, dayPart: 'night' }),
    createOneWordRow('weekly', 'every week', WEEKLY),
    createOneWordRow(
      'fortnightly|biweekly|bi-weekly',
      'every 2 weeks',
      createIntervalMatch('week', 2),
    ),
    createOneWordRow('monthly', 'every month', createIntervalMatch('month', 1)),
    createOneWordRow('quarterly', 'every 3 months', QUARTERLY),
    createOneWordRow(
      'yearly|annually',
      'every year',
      createIntervalMatch('year', 1),
    ),
    [
      'a|per day',
      (_, { previousWord }) =>
        previousWord === 'it' || previousWord === 'in' || previousWord === 'for'
          ? null
          : {
              ...DAILY,
              explicitText: 'every day',
              getOutcome: ({ isTitleEnd }) => (isTitleEnd ? SUGGESTED : TEXT),
            },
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
