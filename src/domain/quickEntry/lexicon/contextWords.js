// Words that are never tokens themselves but decide how a neighbour is read.

export function createWordSet(...wordLists) {
  return new Set(wordLists.join(' ').split(' '));
}

/** Removed from the title together with the date, time or repeat they precede. */
export const LEADING_WORDS = createWordSet(
  'on at by for from due before around starting',
);

/** A doubtful date after one of these counts: "due 15th", "on 24/7". */
export const DATE_PREPOSITIONS = createWordSet('on by due');

/** A number before one of these is complete: "at 3 with Sam", not "at 3 flats". */
export const LINKING_WORDS = createWordSet('with to for in on about and');

/** A number before one of these is a quantity: "1/2 cup", "march 5 miles". */
export const UNIT_WORDS = createWordSet(
  'cup cups c tsp tbsp teaspoon teaspoons tablespoon tablespoons stick sticks',
  'oz ounce ounces lb lbs pound pounds g gram grams kg kilo kilos dozen',
  'gal gallon gallons pint pints quart quarts qt l ml litre litres liter liters',
  'inch inches ft foot feet yd yard yards mm cm m metre metres meter meters',
  'km mi mile miles acre acres',
  'minute minutes min mins hour hours hr hrs day days weeks months years times',
  'percent dollars',
);

/** Nouns that follow a fraction but are not units: "1/2 price", "3/4 sleeve". */
export const FRACTION_NOUNS = createWordSet(
  'of " ” off price sleeve sleeves marathon size scale zip tank bath',
  'plywood pipe pvc drill socket wrench bolt bolts screw screws',
);

/** A number after one of these is a label: "chapter 8 tonight", "part 1/2". */
export const LABEL_WORDS = createWordSet(
  'chapter chapters ch chap page pages pg part section step steps unit module',
  'verse verses episode season volume version level grade size number',
  'problem problems question questions room gate route channel ratio scale score',
  'genesis exodus leviticus deuteronomy psalm psalms proverbs isaiah acts',
  'romans corinthians galatians ephesians philippians hebrews revelation',
);

/** Books of the Bible that are also first names: "john 3:16", "call john 3:15". */
export const BOOK_NAMES = createWordSet(
  'matthew mark luke john james peter timothy daniel joshua samuel jeremiah',
);

/** "for N" after one of these is a time: "alarm for 6", not "table for 6". */
export const ALARM_WORDS = createWordSet(
  'alarm alarms alert reminder timer wake wakeup wake-up',
);

/** In a line with one of these, "for N" beside a date is a time too. */
export const EVENT_WORDS = createWordSet(
  'alarm reminder remind schedule meeting appointment event calendar',
);

/** "in" after one of these may belong to the verb: "turn in one day pass". */
export const PHRASAL_VERBS = createWordSet(
  'turn hand fill plug log put check clock sign send bring fit',
);

export const APPROXIMATION_WORDS = createWordSet('about around exactly');
