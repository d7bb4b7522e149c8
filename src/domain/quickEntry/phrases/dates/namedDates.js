import { WEEKDAYS } from '../../lexicon/calendarWords';
import { getShortFormOutcome } from '../../outcomes';
import { createPhraseTable, joinReaders } from '../phraseTable';
import { CALENDAR_DATE } from './calendarDates';
import { DAY_OF_MONTH } from './daysOfMonth';
import { RELATIVE_DAY, TODAY, TOMORROW } from './relativeDays';
import { UNSUPPORTED_DATES } from './unsupportedDates';
import { WEEKDAY_DATE } from './weekdays';

const DAY = joinReaders([
  WEEKDAY_DATE,
  RELATIVE_DAY,
  UNSUPPORTED_DATES,
  CALENDAR_DATE,
  DAY_OF_MONTH,
]);

const END_OF_DAY = createPhraseTable({}, [
  ['the? end of the? day', true],
  ['eod', true],
]);

/** Any date without an offset. */
export const NAMED_DATE = createPhraseTable(
  { day: DAY, date: CALENDAR_DATE, weekday: WEEKDAYS, end: END_OF_DAY },
  [
    ['{day}'],
    ['{end}', { ...TODAY, getOutcome: getShortFormOutcome }],
    ['{end} on|of? {day}'],
    ['{day} by|at? {end}', ({ day }) => day],
    ['today|tomorrow ,? {weekday}? ,? {date}'],
    ['today ,? {weekday}', TODAY],
    ['tomorrow ,? {weekday}', TOMORROW],
  ],
);
