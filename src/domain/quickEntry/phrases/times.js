import { DAY_PARTS } from '../lexicon/calendarWords';
import {
  CHANGE_VERBS,
  FUNCTION_WORDS,
  LABEL_WORDS,
} from '../lexicon/contextWords';
import { applyOrIgnore, isDay } from '../outcomes';
import { createPhraseTable } from '../phraseTable';
import { isPunctuation } from '../splitWords';
import { NAMED_DATE } from './dates';
import { getTimeOutcome } from './getTimeOutcome';
import { DURATION } from './numbers';
import { createRange, isUnambiguous, TIME_OF_DAY } from './timesOfDay';

function isPhraseEnd(word) {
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

const TIME = createPhraseTable(
  { time: TIME_OR_RANGE, dayPart: INTRODUCED_DAY_PART, name: DAY_PARTS },
  [
    ['{time} sharp? {dayPart}?', matchTime],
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

const DAY_PART = createPhraseTable(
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

function addRange(match, { index, endIndex }) {
  return { ...match, startIndex: index, endIndex };
}

const LIST_ITEM = createPhraseTable(
  { time: TIME, dayPart: DAY_PART, date: NAMED_DATE },
  [
    ['{time}', ({ time }, position) => addRange(time, position)],
    ['{dayPart}', ({ dayPart }, position) => addRange(dayPart, position)],
    [
      '{date} at? {time}',
      ({ time }, position) => addRange({ ...time, hasDate: true }, position),
    ],
  ],
);

const NEXT_LIST_ITEM = createPhraseTable({ item: LIST_ITEM }, [
  [', at? {item}', ({ item }) => item],
  [
    ',? and|or again? at|on? {item}',
    ({ item }) => ({ ...item, isJoined: true }),
  ],
]);

function matchTimeList(
  { first, second, third, fourth },
  { previousWord, nextWord },
) {
  const items = [first, second, third, fourth].filter(Boolean);
  const last = items[items.length - 1];
  const isClear = item => item.isDayPart || isUnambiguous(item.timeOfDay);
  const isList =
    items.every(
      item =>
        item.hasDate === last.hasDate && item.isDayPart === last.isDayPart,
    ) &&
    (last.isJoined || items.every(isClear)) &&
    (isClear(items[0]) ||
      (!LABEL_WORDS.has(previousWord) &&
        (previousWord === 'at' || isClear(last)))) &&
    ((isClear(last) && !last.isDayPart) ||
      isPhraseEnd(nextWord) ||
      nextWord === 'every' ||
      nextWord === 'daily');
  return isList ? { type: 'timeList', items } : null;
}

/** A time, a part of day, or several of them joined by "and". */
export const TIMES = createPhraseTable(
  {
    time: TIME,
    dayPart: DAY_PART,
    first: LIST_ITEM,
    second: NEXT_LIST_ITEM,
    third: NEXT_LIST_ITEM,
    fourth: NEXT_LIST_ITEM,
  },
  [
    ['{time}', ({ time }) => time],
    ['{dayPart}', ({ dayPart }) => dayPart],
    ['{first} {second} {third}? {fourth}?', matchTimeList],
  ],
);
