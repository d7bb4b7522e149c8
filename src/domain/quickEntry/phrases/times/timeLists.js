import { isBoundary, isLabelNumber } from '../../lexicon/contextWords';
import { isDateOrRepeat } from '../../match';
import { NAMED_DATE } from '../dates/namedDates';
import { createPhraseTable, joinReaders } from '../phraseTable';
import { REPEAT } from '../repeats/repeats';
import { SHORT_REPEAT } from '../repeats/shortRepeats';
import { DAY_PART } from './dayParts';
import { isUnambiguousTime, TIME } from './times';

function createItem({ time }, { index, endIndex }) {
  return { ...time, startIndex: index, endIndex };
}

function createDatedItem(values, position) {
  return isDateOrRepeat(values.day)
    ? { ...createItem(values, position), hasDay: true }
    : null;
}

const ITEM = createPhraseTable({ time: joinReaders([TIME, DAY_PART]) }, [
  ['{time}', createItem],
]);

const NEXT_ITEM = createPhraseTable({ item: ITEM }, [
  [', at? {item}'],
  [
    ',? and|or again? at? {item}',
    ({ item }) => ({ ...item, hasConjunction: true }),
  ],
]);

const DATED_ITEM = createPhraseTable(
  { time: TIME, day: joinReaders([REPEAT, SHORT_REPEAT, NAMED_DATE]) },
  [
    ['{day} at? {time}', createDatedItem],
    ['{time} on? {day}', createDatedItem],
  ],
);

function isUnambiguousItem(item) {
  return item.isDayPart || isUnambiguousTime(item);
}

// "chapter 3 and 4pm" starts with a label, and "5pm and 2 tickets" ends in a count.
function matchList({ first, second, third, fourth }, position) {
  const { previousWord, nextWord } = position;
  const items = [first, second, third, fourth].filter(Boolean);
  const last = items[items.length - 1];
  const startsWithTime =
    isUnambiguousItem(first) ||
    previousWord === 'at' ||
    (isUnambiguousItem(last) && !isLabelNumber(position));
  const endsWithTime =
    (isUnambiguousItem(last) && !last.isDayPart) ||
    isBoundary(nextWord) ||
    /^every|^daily$/.test(nextWord);
  const isList =
    startsWithTime &&
    endsWithTime &&
    (last.hasConjunction || items.every(isUnambiguousItem)) &&
    items.every(({ isDayPart }) => isDayPart === last.isDayPart);
  return isList ? { type: 'timeList', items } : null;
}

// "2 tomorrow and 3 friday" are counts.
function matchDatedList({ dated, otherDated }, { words }) {
  const items = [dated, otherDated];
  return items.some(isUnambiguousItem) || words.includes('at')
    ? { type: 'timeList', items }
    : null;
}

/** "8am and 8pm", "morning and evening", "mon 9am and wed 5pm" */
export const TIME_LIST = createPhraseTable(
  {
    first: ITEM,
    second: NEXT_ITEM,
    third: NEXT_ITEM,
    fourth: NEXT_ITEM,
    dated: DATED_ITEM,
    otherDated: DATED_ITEM,
  },
  [
    ['{first} {second} {third}? {fourth}?', matchList],
    ['{dated} ,? and at|on? {otherDated}', matchDatedList],
  ],
);
