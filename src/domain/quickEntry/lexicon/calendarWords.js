import { createWordMap } from './wordCollections';

/** Maps the words of the nth comma-separated list to `firstValue + n * step`. */
function indexSpellings(spellingLists, firstValue, step = 1) {
  return spellingLists
    .split(', ')
    .flatMap((spellings, index) =>
      spellings.split(' ').map(word => [word, firstValue + index * step]),
    );
}

export const MONDAY = 1;
export const FRIDAY = 5;
export const SATURDAY = 6;

/** 0 is Sunday. */
export const WEEKDAYS = new Map(
  indexSpellings(
    'sunday sun, monday mon, tuesday tue tues, wednesday wed weds, thursday thu thur thurs, friday fri, saturday sat',
    0,
  ),
);

export const PLURAL_WEEKDAYS = new Map(
  indexSpellings(
    'sundays, mondays, tuesdays, wednesdays, thursdays, fridays, saturdays',
    0,
  ),
);

/** 1 is January. */
export const MONTHS = new Map(
  indexSpellings(
    'january jan, february feb, march mar, april apr, may, june jun, july jul, august aug, september sep sept, october oct, november nov, december dec',
    1,
  ),
);

export const CARDINALS = new Map([
  ...indexSpellings(
    'one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, thirteen, fourteen, fifteen, sixteen, seventeen, eighteen, nineteen',
    1,
  ),
  ...indexSpellings(
    'twenty, thirty, forty fourty, fifty, sixty, seventy, eighty, ninety',
    20,
    10,
  ),
]);

export const ORDINALS = new Map([
  ...indexSpellings(
    'first, second, third, fourth, fifth, sixth, seventh, eighth, ninth, tenth, eleventh, twelfth, thirteenth, fourteenth, fifteenth, sixteenth, seventeenth, eighteenth, nineteenth',
    1,
  ),
  ...indexSpellings('twentieth, thirtieth', 20, 10),
]);

export const DAY_PARTS = createWordMap({
  'morning mornings am': 'morning',
  'afternoon afternoons arvo pm': 'afternoon',
  'evening evenings eve': 'evening',
  'night nights': 'night',
});

/** Maps abbreviations and frequent misspellings to the word that phrases name. */
export const CANONICAL_WORDS = createWordMap({
  '2day tdy': 'today',
  'tonite tonght 2nite': 'tonight',
  'tmr tmrw tmw tmrrw tmro tmrow tomo tomoz tomorow tommorow tommorrow tomorro tomorrw tomrrow tomrw tomarrow tommarow tommarrow tomorroe tomoorow tommrow tomorrrow tomorroww 2moro 2morrow':
    'tomorrow',
  'teusday tusday': 'tuesday',
  'wensday wednsday wendsday wedensday': 'wednesday',
  'thrusday thurday': 'thursday',
  firday: 'friday',
  'saterday satuday': 'saturday',
  'febuary feburary': 'february',
  'morn mornin moring morining': 'morning',
  evning: 'evening',
  nite: 'night',
  'midday mid-day': 'noon',
  'midnite mid-night': 'midnight',
  wk: 'week',
  'wknd wkend': 'weekend',
  nxt: 'next',
  'each evry': 'every',
  'every-day everday evryday': 'everyday',
  b4: 'before',
  '@': 'at',
  '& +': 'and',
  'till til untill': 'until',
  thru: 'through',
  '– —': '-',
});
