import { isSymbol } from '../splitWords';
import { createWordSet } from './wordCollections';

// Words that are never tokens themselves but decide how a neighbour is read. A
// list that only one phrase uses is in that phrase's file.

/** Removed from the title together with the date, time or repeat they precede. */
export const LEADING_WORDS = createWordSet(
  'on at by for from due before around starting beginning',
);

/** A date after one of these is applied, whatever follows it. */
export const DATE_PREPOSITIONS = createWordSet(
  'on by due before starting beginning',
);

/** A title that ends in one of these is broken, so the phrase after it stays. */
export const DANGLING_WORDS = createWordSet(
  'to of the a an my our your his her their and or is are until through after about than',
);

/** The words that a phrase cannot modify. Any other word is an ordinary word. */
const FUNCTION_WORDS = createWordSet(
  'with w w/ to for in on at about by from before after until through near via',
  'into over during around outside inside behind without re regarding due starting',
  'of under between among across along against towards beside upon within since',
  'and or nor but yet if then so because as when while unless although whether that',
  'who which where its these those someone everyone',
  'a an the i we you he she they it me us him them my our your his her their',
  "this i'm i’m i'll i’ll is are will can please pls plz thanks remind",
  'asap sometime maybe again too instead next latest ok lunchtime',
);

/** A number before one of these is a quantity: "1/2 cup", "march 5 miles". */
export const UNIT_WORDS = createWordSet(
  'cup cups c tsp tbsp teaspoon teaspoons tablespoon tablespoons stick sticks',
  'oz ounce ounces lb lbs pound pounds g gram grams kg kilo kilos dozen',
  'gal gallon gallons pint pints quart quarts qt l ml mg litre litres liter liters',
  'inch inches ft foot feet yd yard yards mm cm m metre metres meter meters',
  'km mi mile miles acre acres scale ratio degrees percent % dollars bucks euros quid',
  'minute minutes min mins hour hours hr hrs day days weeks months years times x',
  'people pages reps sets laps',
);

const LABEL_ABBREVIATIONS = createWordSet('ch chap p pg pp ex q');
const LABEL_WORDS = createWordSet(
  'chapter chapters page pages part section sections step steps unit pset',
  'module verse verses episode episodes season volume version level grade grades',
  'size number problem problems question questions exercise exercises slides ages',
  'lesson lessons room gate route channel ratio scale score',
  'genesis exodus leviticus deuteronomy psalm psalms proverbs isaiah acts',
  'romans corinthians galatians ephesians philippians hebrews revelation',
);

/** Whether the number at `index` is a label: "chapter 8", "ch. 3-4", "problem set 2". */
export function isLabelNumber({ words, index }) {
  const word = words[index - 1];
  if (word === '.') {
    return LABEL_ABBREVIATIONS.has(words[index - 2]);
  }
  return word === 'set'
    ? words[index - 2] === 'problem'
    : LABEL_WORDS.has(word) || LABEL_ABBREVIATIONS.has(word);
}

/** "for N" after one of these is a time: "alarm for 6", not "table for 6". */
export const ALARM_WORDS = createWordSet(
  'alarm alarms alert reminder timer wake wakeup wake-up',
);

/** In a line with one of these, "from A to B" is a change and not a range. */
export const CHANGE_VERBS = createWordSet(
  'move moved reschedule rescheduled change changed switch push postpone shift',
);

/** Whether `word` ends the phrase before it. It is undefined at the end of the line. */
export function isBoundary(word) {
  return word === undefined || FUNCTION_WORDS.has(word) || isSymbol(word);
}
