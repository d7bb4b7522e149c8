function indexSpellings(spellingLists, firstValue) {
  return new Map(
    spellingLists.flatMap((spellings, index) =>
      spellings.split(' ').map(word => [word, firstValue + index]),
    ),
  );
}

/** 0 is Sunday. */
export const WEEKDAYS = indexSpellings(
  [
    'sunday sun',
    'monday mon',
    'tuesday tue tues teusday tusday',
    'wednesday wed weds wensday wednsday wendsday wedensday',
    'thursday thu thur thurs thrusday thurday',
    'friday fri firday',
    'saturday sat saterday satuday',
  ],
  0,
);

export const PLURAL_WEEKDAYS = indexSpellings(
  'sundays mondays tuesdays wednesdays thursdays fridays saturdays'.split(' '),
  0,
);

/** 1 is January. */
export const MONTHS = indexSpellings(
  [
    'january jan',
    'february feb febuary feburary',
    'march mar',
    'april apr',
    'may',
    'june jun',
    'july jul',
    'august aug',
    'september sep sept',
    'october oct',
    'november nov',
    'december dec',
  ],
  1,
);

/** The time that a part of day means when the line has no clock time. */
export const DAY_PART_TIMES = new Map([
  ['morning', '09:00'],
  ['afternoon', '15:00'],
  ['evening', '18:00'],
  ['night', '20:00'],
]);

const VARIANTS_BY_WORD = {
  today: '2day',
  tonight: 'tonite tonght 2nite',
  tomorrow:
    'tmr tmrw tmrrw tomoz tomorow tommorow tommorrow tomorro tomorrw tomrrow tomrw tomarrow tommarow tommarrow tomorroe tomoorow tommrow tomorrrow tomorroww 2moro 2morrow',
  morning: 'mornin moring morining',
  evening: 'evning',
  night: 'nite',
  noon: 'midday mid-day',
  midnight: 'midnite mid-night',
  every: 'each',
  at: '@',
  and: '&',
  until: 'till til untill',
  through: 'thru',
  '-': '– —',
};

/** Maps abbreviations and frequent misspellings to the word that matchers test. */
export const CANONICAL_WORDS = new Map(
  Object.entries(VARIANTS_BY_WORD).flatMap(([word, variants]) =>
    variants.split(' ').map(variant => [variant, word]),
  ),
);
