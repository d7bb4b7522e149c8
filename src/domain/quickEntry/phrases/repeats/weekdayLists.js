import {
  ALL_WEEKDAYS,
  getIndexInWeek,
  listWeekdays,
  WEEKEND_DAYS,
  WORK_DAYS,
} from '../../../../utils/dates';
import { PLURAL_WEEKDAYS, WEEKDAYS } from '../../lexicon/calendarWords';
import { createWordMap } from '../../lexicon/wordCollections';
import { createPhraseTable } from '../phraseTable';

const DAY_NAMES = new Map([...WEEKDAYS, ...PLURAL_WEEKDAYS]);

const ITEM = createPhraseTable(
  {
    first: DAY_NAMES,
    last: DAY_NAMES,
    group: createWordMap({
      'weekday weekdays workday workdays weeknight weeknights': WORK_DAYS,
      'weekend weekends': WEEKEND_DAYS,
      'm-f': WORK_DAYS,
      'mwf m/w/f': [1, 3, 5],
      'tth t/th tu/th': [2, 4],
    }),
  },
  [
    ['{first}', ({ first }) => [first]],
    [
      '{first} -|to|through {last}',
      ({ first, last }) =>
        listWeekdays(first).slice(0, getIndexInWeek(last, first) + 1),
    ],
    ['{group}'],
    ['week|work|working|business|school day|days', WORK_DAYS],
    ['school night|nights', [0, 1, 2, 3, 4]],
  ],
);

const NEXT_ITEM = createPhraseTable({ item: ITEM }, [
  ['.? ,|/? and? every? {item}'],
]);

/**
 * "mon, wed and fri", "mon/wed", "monday to friday", "weekends". Its value is
 * `{ weekdays, itemCount }`, with `weekdays` ascending.
 */
export const WEEKDAY_LIST = {
  firstKeys: ITEM.firstKeys,
  read(line, index) {
    let result = ITEM.read(line, index);
    if (result === null) {
      return null;
    }
    const items = [];
    let endIndex;
    while (result) {
      items.push(result.value);
      endIndex = result.endIndex;
      result = NEXT_ITEM.read(line, endIndex);
    }
    const listedDays = items.flat();
    const weekdays = ALL_WEEKDAYS.filter(day => listedDays.includes(day));
    return { value: { weekdays, itemCount: items.length }, endIndex };
  },
};
