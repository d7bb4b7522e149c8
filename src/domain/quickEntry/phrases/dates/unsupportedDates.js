import { MONTHS, WEEKDAYS } from '../../lexicon/calendarWords';
import { startsWithDigit } from '../../splitWords';
import { ORDINAL } from '../numbers';
import { createPhraseTable } from '../phraseTable';
import { UNSUPPORTED_DATE } from './dateMatch';

/** A day that the parser cannot set. It is read whole, so that no part becomes a date. */
export const UNSUPPORTED_DATES = createPhraseTable(
  { month: MONTHS, weekday: WEEKDAYS, ordinal: ORDINAL },
  [
    ['the? {ordinal} {weekday} of|in next? {month}', UNSUPPORTED_DATE],
    ['the? {ordinal} {weekday} of|in this|next month', UNSUPPORTED_DATE],
    ['the? last {weekday} of|in {month}', UNSUPPORTED_DATE],
    ['last|past|since {weekday}', UNSUPPORTED_DATE],
    ['next year', UNSUPPORTED_DATE],
    [
      'in {month}',
      (_, { nextWord }) =>
        startsWithDigit(nextWord) ? null : UNSUPPORTED_DATE,
    ],
    ['on christmas|xmas|easter|halloween|thanksgiving', UNSUPPORTED_DATE],
    ["on new? years|year's|valentines|valentine's day|eve", UNSUPPORTED_DATE],
  ],
);
