import {
  addDays,
  addMonths,
  getMonthStartDate,
  getWeekday,
  getWeekStartDate,
  WEEKEND_DAYS,
} from '../../../utils/dates';
import { DAY_PARTS, MONTHS, WEEKDAYS } from '../lexicon/calendarWords';
import { getDateOutcome, getShortFormOutcome } from '../outcomes';
import { createPhraseTable } from '../phraseTable';
import { startsWithDigit } from '../splitWords';
import { findNextDate, UNREAD_DATE } from './calendarMatch';
import { ORDINAL } from './numbers';
import { findWeekdayDate } from './weekdays';

const MONDAY = 1;
const FRIDAY = 5;
const SATURDAY = 6;

function createMatch(resolveDate, fields) {
  return { type: 'date', isRelative: true, resolveDate, ...fields };
}

function createShortMatch(resolveDate) {
  return createMatch(resolveDate, { getOutcome: getShortFormOutcome });
}

function createDayResolver(dayCount) {
  return ({ today }) => addDays(today, dayCount);
}

function createWeekResolver(weekCount) {
  return ({ today, weekStart }) =>
    addDays(getWeekStartDate(today, weekStart), 7 * weekCount);
}

function resolveWeekEnd({ today, weekStart }) {
  return addDays(getWeekStartDate(today, weekStart), 6);
}

// On a weekend, the end of the week is today.
function createThisWeekResolver(weekday) {
  return ({ today }) =>
    WEEKEND_DAYS.includes(getWeekday(today))
      ? today
      : findWeekdayDate(today, weekday);
}

// A weekend lies within one Monday-to-Sunday week, whatever `weekStart` is.
function createNextWeekResolver(weekday) {
  return ({ today }) =>
    findWeekdayDate(addDays(getWeekStartDate(today, MONDAY), 7), weekday);
}

/** `dayCount` is added to the 1st of the month `monthCount` months ahead. */
function createMonthResolver(monthCount, dayCount = 0) {
  return ({ today }) =>
    addDays(addMonths(getMonthStartDate(today), monthCount), dayCount);
}

function matchMonthEnd({ month }) {
  return createShortMatch(({ today }) =>
    addDays(findNextDate(addDays(today, 1), 1, (month % 12) + 1), -1),
  );
}

export const TODAY = createMatch(createDayResolver(0));
export const TOMORROW = createMatch(createDayResolver(1), { isTomorrow: true });

const END_OF_WEEK = createShortMatch(createThisWeekResolver(FRIDAY));
const END_OF_MONTH = createShortMatch(createMonthResolver(1, -1));
const THIS_WEEKEND = createMatch(createThisWeekResolver(SATURDAY));

/** A day named from today: "tomorrow", "next week", "end of the month". */
export const RELATIVE_DAY = createPhraseTable(
  {
    dayPart: DAY_PARTS,
    month: MONTHS,
    weekday: WEEKDAYS,
    ordinal: ORDINAL,
  },
  [
    ['later? today', TODAY],
    ['later? tonight', { ...TODAY, dayPart: 'night', isTonight: true }],
    // The part of day is left to be read as a time.
    ['this early|late? {dayPart}', { ...TODAY, wordCount: 1 }],
    ['later this {dayPart}', { ...TODAY, wordCount: 2 }],
    ['tomorrow', TOMORROW],
    ['the? day after tomorrow', createMatch(createDayResolver(2))],
    ['this coming? weekend', THIS_WEEKEND],
    [
      'on|at|over the weekend',
      { ...THIS_WEEKEND, getOutcome: getShortFormOutcome },
    ],
    ['next weekend', createMatch(createNextWeekResolver(SATURDAY))],
    [
      'early|sometime? next week',
      createMatch(createWeekResolver(1), { isNextWeek: true }),
    ],
    [
      'the? start|beginning of next week',
      createShortMatch(createWeekResolver(1)),
    ],
    ['the? week after next', createMatch(createWeekResolver(2))],
    [
      'early|sometime? next month',
      createMatch(createMonthResolver(1), { getOutcome: getDateOutcome }),
    ],
    [
      'the? start|beginning of next month',
      createShortMatch(createMonthResolver(1)),
    ],

    ['the? end of the|this? week', END_OF_WEEK],
    ['eow', END_OF_WEEK],
    ['the? end of next week', createShortMatch(createNextWeekResolver(FRIDAY))],
    ['the? end of the|this? month', END_OF_MONTH],
    ['the? last day of the|this month', END_OF_MONTH],
    ['eom', END_OF_MONTH],
    ['the? end of next month', createShortMatch(createMonthResolver(2, -1))],
    ['the? end of {month}', matchMonthEnd],
    ['the? last day of {month}', matchMonthEnd],
    ['the? end of the|this? year', matchMonthEnd({ month: 12 })],
    ['the? {ordinal} {weekday} of|in next? {month}', UNREAD_DATE],
    ['the? last {weekday} of|in {month}', UNREAD_DATE],
    ['the? {ordinal} {weekday} of|in this|next month', UNREAD_DATE],
    ['this week', { type: 'end', resolveDate: resolveWeekEnd }],
    ['this month', { type: 'end', resolveDate: END_OF_MONTH.resolveDate }],
    ['next year', UNREAD_DATE],
    [
      'in {month}',
      (_, { nextWord }) => (startsWithDigit(nextWord) ? null : UNREAD_DATE),
    ],
    ['on christmas|xmas|easter|halloween|thanksgiving', UNREAD_DATE],
  ],
);
