import { addDays, addMonths } from '../../../utils/dates';
import { createWordMap } from '../lexicon/wordCollections';
import { NUMBER } from './numbers';
import { createPhraseTable } from './phraseTable';

/** "2", "an", "half a", "a couple of" */
const COUNT = createPhraseTable({ number: NUMBER }, [
  ['{number}'],
  ['{number} and a half', ({ number }) => number + 0.5],
  ['a|an', 1],
  ['a? half|1/2 a|an?', 0.5],
  ['a? quarter of an', 0.25],
  ['a? couple of?', 2],
]);

export const PERIODS = createWordMap({
  'minute minutes min mins minuets mintues m': { unit: 'minute', amount: 1 },
  'hour hours hr hrs h': { unit: 'minute', amount: 60 },
  'day days': { unit: 'day', amount: 1 },
  'week weeks wks w': { unit: 'week', amount: 1 },
  fortnight: { unit: 'week', amount: 2 },
  'month months mo mos mth mths': { unit: 'month', amount: 1 },
  'year years yr yrs': { unit: 'year', amount: 1 },
});

// "30 day" may modify a noun ("in 30 day challenge"), and "20m" may be a length.
const SHORT_PERIOD_PATTERN = /^(?:minute|hour|day|week|month|year|m|w)$/;

const BASE_UNITS = {
  minute: { unit: 'minute', size: 1 },
  day: { unit: 'day', size: 1 },
  week: { unit: 'day', size: 7 },
  month: { unit: 'month', size: 1 },
  year: { unit: 'month', size: 12 },
};

function createDuration(count, periodWord) {
  const period = PERIODS.get(periodWord);
  if (!period) {
    return null;
  }
  const { unit, size } = BASE_UNITS[period.unit];
  return {
    unit,
    amount: count * period.amount * size,
    isShortForm: count > 1 && SHORT_PERIOD_PATTERN.test(periodWord),
  };
}

const SINGLE_DURATION = createPhraseTable(
  {
    count: COUNT,
    period: new Map(Array.from(PERIODS.keys(), word => [word, word])),
    joined: /^(\d{1,4}(?:\.\d)?)([a-z]+)$/,
    hoursAndMinutes: /^(\d\d?)hr?([0-5]\d)(?:m|mins?)?$/,
  },
  [
    ['{count} {period}', ({ count, period }) => createDuration(count, period)],
    [
      '{count} {period} and a half',
      ({ count, period }) => createDuration(count + 0.5, period),
    ],
    ['{joined}', ({ joined }) => createDuration(Number(joined[1]), joined[2])],
    [
      '{hoursAndMinutes}',
      ({ hoursAndMinutes: [, hours, minutes] }) =>
        createDuration(hours * 60 + Number(minutes), 'minutes'),
    ],
  ],
);

/**
 * "20min", "two weeks", "an hour and a half", "1 hour and 15 minutes". Its
 * value is `{ unit: 'minute' | 'day' | 'month', amount, isShortForm }`.
 */
export const DURATION = createPhraseTable(
  { first: SINGLE_DURATION, second: SINGLE_DURATION },
  [
    ['{first}'],
    [
      '{first} and? {second}',
      ({ first, second }) =>
        second.unit === first.unit && second.amount < first.amount
          ? { ...second, amount: first.amount + second.amount }
          : null,
    ],
  ],
);

const MAX_MONTH_COUNT = 1200;

/** Whether `addDuration` accepts `duration`. */
export function isCalendarDuration({ unit, amount }) {
  const isMonthCount =
    unit === 'month' && Number.isInteger(amount) && amount <= MAX_MONTH_COUNT;
  return amount >= 1 && (unit === 'day' || isMonthCount);
}

/** `sign` is -1 to subtract. */
export function addDuration(date, { unit, amount }, sign = 1) {
  const addAmount = unit === 'day' ? addDays : addMonths;
  return addAmount(date, sign * Math.ceil(amount));
}
