import { createWordMap } from './calendarWords';

// Words that are never tokens themselves but decide how a neighbour is read.

export function createWordSet(...wordLists) {
  return new Set(wordLists.join(' ').split(' '));
}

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
export const FUNCTION_WORDS = createWordSet(
  'with w w/ to for in on at about by from before after until through near via',
  'into over during around outside inside behind without re regarding due starting',
  'of under between among across along against towards beside upon within since',
  'and or nor but yet if then so because as when while unless although whether that',
  'who which where its these those someone everyone',
  'a an the i we you he she they it me us him them my our your his her their',
  "this i'm i’m i'll i’ll is are will can please pls plz thanks remind",
  'asap sometime maybe again too instead next latest ok lunchtime',
);

/** Function words that continue a quantity: "2 or 3", "at 5 a piece". */
export const QUANTITY_LINKS = createWordSet('of or a an that which');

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

/** Words that follow a fraction but are not units: "1/2 price", "3/4 sleeve". */
export const FRACTION_NOUNS = createWordSet(
  'of " ” off price sleeve sleeves marathon size zip tank bath done full',
  'plywood pipe pvc drill socket wrench bolt bolts screw screws',
);

/** A number before one of these is part of an address: "at 12 Oak Street". */
export const STREET_WORDS = createWordSet(
  'street st road rd avenue ave lane blvd boulevard',
);

/** An ordinal before one of these counts it: "on the 3rd floor". */
export const COUNTED_NOUNS = createWordSet(
  'floor street st avenue ave grade birthday anniversary draft edition page',
  'chapter time try attempt place row shelf round half quarter year week day one of',
);

/** A number after one of these is a label: "chapter 8 tonight", "part 1/2". */
export const LABEL_WORDS = createWordSet(
  'chapter chapters ch chap page pages pg pp part section sections step steps unit',
  'module verse verses episode episodes season volume version level grade grades',
  'size number problem problems question questions exercise exercises slides ages',
  'lesson lessons room gate route channel ratio scale score',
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

/** In a line with one of these, "by N" is an amount: "cut the dose by 5". */
export const AMOUNT_VERBS = createWordSet(
  'increase decrease reduce raise lower cut multiply divide extend shorten',
);

/** In a line with one of these, "from A to B" is a change and not a range. */
export const CHANGE_VERBS = createWordSet(
  'move moved reschedule rescheduled change changed switch push postpone shift',
);

/** "in" after one of these may belong to the verb: "turn in one day pass". */
export const PHRASAL_VERBS = createWordSet(
  'turn hand fill plug log put check clock sign send bring fit',
);

/** The half of the day that a word in the line implies for the hours 5 to 11. */
export const MERIDIEM_HINTS = createWordMap({
  'wake wakeup wake-up waking awake alarm breakfast brunch lunch sunrise morning':
    'am',
  'dinner supper drinks cocktails beers pub bar movie movies film cinema theatre theater concert gig party bed bedtime sleep sunset afternoon evening night tonight':
    'pm',
});
