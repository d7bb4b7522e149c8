import { DAY_PARTS } from '../lexicon/calendarWords';
import {
  CHANGE_VERBS,
  FUNCTION_WORDS,
  LABEL_WORDS,
} from '../lexicon/contextWords';
import { applyOrIgnore, isDay } from '../outcomes';
import { createPhraseTable } from '../phraseTable';
import { isPunctuation } from '../splitWords';
import { getTimeOutcome } from './getTimeOutcome';
import { DURATION } from './numbers';
import { createRange, isUnambiguous, TIME_OF_DAY } from './timesOfDay';

export function isPhraseEnd(word) {
  return word === undefined || isPunctuation(word) || FUNCTION_WORDS.has(word);
}

// "5pm - 2 tickets" ends in a count, and "move it from 3pm to 4pm" is a change.
function readRange(values, position) {
  const { words, index, nextWord, previousWord } = position;
  const isChange =
    previousWord === 'from' &&
    words.some(word => CHANGE_VERBS.has(word)) &&
    words[index - 2] !== 'shift';
  const endsInCount =
    isUnambiguous(values.start) &&
    !isUnambiguous(values.end) &&
    !isPhraseEnd(nextWord);
  return isChange || endsInCount ? null : createRange(values, position);
}

const TIME_OR_RANGE = createPhraseTable(
  { start: TIME_OF_DAY, end: TIME_OF_DAY, duration: DURATION },
  [
    ['{start}', ({ start }) => start],
    ['{start} -|to|until|through {end}', readRange],
    ['between {start} and|- {end}', createRange],
    [
      '{duration} before {start}',
      ({ duration, start }) =>
        duration.unit === 'minute' &&
        duration.amount <= 180 &&
        start.isExplicit &&
        !start.minuteOffset
          ? { ...start, minuteOffset: -Math.round(duration.amount) }
          : null,
    ],
  ],
);

const INTRODUCED_DAY_PART = createPhraseTable({ dayPart: DAY_PARTS }, [
  ['in the? early|late? {dayPart}', ({ dayPart }) => dayPart],
  ['at night', 'night'],
]);

function matchTime({ time, dayPart }) {
  return {
    type: 'time',
    timeOfDay: time,
    dayPart,
    getOutcome: context => getTimeOutcome(time, dayPart, context),
  };
}

export const TIME = createPhraseTable(
  { time: TIME_OR_RANGE, dayPart: INTRODUCED_DAY_PART, name: DAY_PARTS },
  [
    // The number is no hour in "read chapter 3 in the morning".
    [
      '{time} sharp? {dayPart}?',
      (values, { previousWord }) =>
        values.dayPart &&
        !values.time.isExplicit &&
        (LABEL_WORDS.has(previousWord) || previousWord === 'take')
          ? null
          : matchTime(values),
    ],
    ['{time} -? ish|sharp', matchTime],
    ['{dayPart} at|by|around {time}', matchTime],
    // "morning" belongs to the title in "7am morning run".
    [
      '{time} {name}',
      ({ time, name }, { nextWord }) =>
        isPhraseEnd(nextWord) && time.isExplicit
          ? matchTime({ time, dayPart: name })
          : null,
    ],
  ],
);

function createDayPartMatch(dayPart, isApplied) {
  return {
    type: 'time',
    dayPart,
    isDayPart: true,
    getOutcome: context => applyOrIgnore(isApplied(context)),
  };
}

export const DAY_PART = createPhraseTable(
  { name: DAY_PARTS, dayPart: INTRODUCED_DAY_PART },
  [
    [
      'early|late? {name}',
      ({ name }, { words, index }) =>
        createDayPartMatch(
          name,
          ({ previousMatch, isComplete }) =>
            isDay(previousMatch) && (isComplete || words[index].length > 2),
        ),
    ],
    [
      '{dayPart}',
      ({ dayPart }) =>
        createDayPartMatch(
          dayPart,
          ({ previousMatch, nextMatch, isComplete, isLineStart }) =>
            isDay(previousMatch) ||
            isDay(nextMatch) ||
            (dayPart !== 'night' && (isComplete || isLineStart)),
        ),
    ],
    [
      'in? the {name} of',
      ({ name }) =>
        createDayPartMatch(name, ({ nextMatch }) => isDay(nextMatch)),
    ],
  ],
);
