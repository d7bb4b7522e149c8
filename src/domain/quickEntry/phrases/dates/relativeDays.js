import { addDays, getWeekday, WEEKEND_DAYS } from '../../../../utils/dates';
import {
  findNextDate,
  findWeekdayDate,
  getLaterMonthStart,
  getLaterWeekStart,
} from '../../dateArithmetic';
import {
  DAY_PARTS,
  FRIDAY,
  MONDAY,
  MONTHS,
  SATURDAY,
} from '../../lexicon/calendarWords';
import { LEADING_WORDS } from '../../lexicon/contextWords';
import { getDateOutcome, getShortFormOutcome } from '../../outcomes';
import { createPhraseTable } from '../phraseTable';
import { createRelativeMatch } from './dateMatch';

function createShortMatch(resolveDate) {
  return createRelativeMatch(resolveDate, { getOutcome: getShortFormOutcome });
}

// On a weekend, the end of the week is today.
function findInThisWeek(today, weekday) {
  return WEEKEND_DAYS.includes(getWeekday(today))
    ? today
    : findWeekdayDate(today, weekday);
}

// A weekend lies within one Monday-to-Sunday week, whatever `weekStart` is.
function findInNextWeek(today, weekday) {
  return findWeekdayDate(getLaterWeekStart(today, MONDAY, 1), weekday);
}

function resolveNextWeek({ today, weekStart }) {
  return getLaterWeekStart(today, weekStart, 1);
}

function resolveNextMonth({ today }) {
  return getLaterMonthStart(today, 1);
}

function resolveLastDayOfWeek(context) {
  return addDays(resolveNextWeek(context), -1);
}

function resolveLastDayOfMonth(context) {
  return addDays(resolveNextMonth(context), -1);
}

// The day before the 1st of the following month.
function matchMonthEnd({ month }) {
  return createShortMatch(({ today }) =>
    addDays(findNextDate(addDays(today, 1), 1, (month % 12) + 1), -1),
  );
}

export const TODAY = createRelativeMatch(({ today }) => today);
export const TOMORROW = createRelativeMatch(({ today }) => addDays(today, 1), {
  isTomorrow: true,
});

const THIS_WEEKEND = createRelativeMatch(({ today }) =>
  findInThisWeek(today, SATURDAY),
);
const END_OF_MONTH = createShortMatch(resolveLastDayOfMonth);

/** A day named from today: "tomorrow", "next week", "end of the month". */
export const RELATIVE_DAY = createPhraseTable(
  { dayPart: DAY_PARTS, month: MONTHS },
  [
    ['later? today', TODAY],
    ['later? tonight', { ...TODAY, dayPart: 'night', isTonight: true }],
    // The part of day is left to be read as a time.
    ['this early|late? {dayPart}', { ...TODAY, wordCount: 1 }],
    ['later this {dayPart}', { ...TODAY, wordCount: 2 }],
    ['tomorrow', TOMORROW],
    [
      'the? day after tomorrow',
      createRelativeMatch(({ today }) => addDays(today, 2)),
    ],
    ['this coming? weekend', THIS_WEEKEND],
    [
      'on|at|over the weekend',
      { ...THIS_WEEKEND, getOutcome: getShortFormOutcome },
    ],
    [
      'next weekend',
      createRelativeMatch(({ today }) => findInNextWeek(today, SATURDAY)),
    ],
    [
      'early|sometime? next week',
      createRelativeMatch(resolveNextWeek, { isNextWeek: true }),
    ],
    ['the? start|beginning of next week', createShortMatch(resolveNextWeek)],
    [
      'the? week after next',
      createRelativeMatch(({ today, weekStart }) =>
        getLaterWeekStart(today, weekStart, 2),
      ),
    ],
    [
      'early|sometime? next month',
      createRelativeMatch(resolveNextMonth, { getOutcome: getDateOutcome }),
    ],
    ['the? start|beginning of next month', createShortMatch(resolveNextMonth)],

    [
      'the? end of the|this? week',
      createShortMatch(({ today }) => findInThisWeek(today, FRIDAY)),
    ],

    [
      'the? end of next week',
      createShortMatch(({ today }) => findInNextWeek(today, FRIDAY)),
    ],
    ['the? end of the|this? month', END_OF_MONTH],
    ['the? last day of the|this month', END_OF_MONTH],

    [
      'the? end of next month',
      createShortMatch(({ today }) =>
        addDays(getLaterMonthStart(today, 2), -1),
      ),
    ],
    ['the? end of {month}', matchMonthEnd],
    ['the? last day of {month}', matchMonthEnd],
    [
      'the? end of the|this? year',
      (_, { previousWord }) =>
        LEADING_WORDS.has(previousWord) ? matchMonthEnd({ month: 12 }) : null,
    ],

    // These only end a habit: "every day this week".
    ['this week', { type: 'end', resolveDate: resolveLastDayOfWeek }],
    ['this month', { type: 'end', resolveDate: resolveLastDayOfMonth }],
  ],
);
