import { MONTHS, WEEKDAYS } from '../../lexicon/calendarWords';
import { applyOrIgnore, getShortFormOutcome } from '../../outcomes';
import { DAY_OF_MONTH_NUMBER } from '../dates/daysOfMonth';
import { PERIODS } from '../durations';
import { NUMBER } from '../numbers';
import { createPhraseTable } from '../phraseTable';
import { UNSUPPORTED_REPEAT } from './repeatMatch';
import { WEEKDAY_LIST } from './weekdayLists';

const FREQUENCY = createPhraseTable(
  { count: NUMBER, last: NUMBER, joined: /^\d\d?x$/ },
  [
    ['twice|thrice', true],
    ['{joined}', true],
    ['{count} times|x|days|nights', true],
    ['{count} -|to|or {last} times|x|days', true],
    ['a? few|couple|several of? times', true],
  ],
);

const WEEK_OF_MONTH = createPhraseTable(
  { day: DAY_OF_MONTH_NUMBER, other: DAY_OF_MONTH_NUMBER },
  [
    ['{day}', true],
    ['{day} and {other}', true],
    ['the? last', true],
  ],
);

const PATTERNS = [
  '{frequency} a|an|per|every|/ {period}',
  '{frequency} daily|weekly|monthly|yearly|everyday',
  '{joinedFrequency}',
  'every? {week} {list} of|in the|every month',
  '{week} {list} every month',
  'every {week} {list}',
  'every month on? {week} {list}',
  'monthly on? {week} {list}',
  'the? last working|business day of the|every month',
  '{day} and {otherDay} of? the|every month',
  'every month on? {day} and {otherDay}',
  'every {day} and {otherDay}',
  'every few|several {period}',
  'every half hour',
  'every {count} -|to|or {last} {period}',
  'every {count} weeks on? {weekday} ,|/|and {list}',
  'every other week on? {weekday} ,|/|and {list}',
];

/** A repeat that no task can hold. It is read whole, so that no part becomes a date. */
export const UNSUPPORTED_REPEATS = createPhraseTable(
  {
    frequency: FREQUENCY,
    joinedFrequency: /^\d\d?x\/(?:day|week|wk|month)$/,
    period: PERIODS,
    week: WEEK_OF_MONTH,
    list: WEEKDAY_LIST,
    weekday: WEEKDAYS,
    day: DAY_OF_MONTH_NUMBER,
    otherDay: DAY_OF_MONTH_NUMBER,
    count: NUMBER,
    last: NUMBER,
    month: MONTHS,
  },
  [
    ...PATTERNS.map(pattern => [pattern, UNSUPPORTED_REPEAT]),
    [
      'every {month}',
      { ...UNSUPPORTED_REPEAT, getOutcome: getShortFormOutcome },
    ],
    [
      'hourly',
      {
        ...UNSUPPORTED_REPEAT,
        getOutcome: ({ isTitleEnd }) => applyOrIgnore(isTitleEnd),
      },
    ],
  ],
);
