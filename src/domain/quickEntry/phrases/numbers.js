import { CARDINALS, ORDINALS } from '../lexicon/calendarWords';
import { startsWithDigit } from '../splitWords';
import { createPhraseTable } from './phraseTable';

/** Whether the phrase at `index` starts with a word and not with a digit. */
export function isSpelledNumber({ words, index }) {
  return !startsWithDigit(words[index]);
}

export function hasLeadingZero({ words, index }) {
  return words[index][0] === '0';
}

function addTensAndOnes({ tens, ones }) {
  return tens >= 20 && ones < 10 ? tens + ones : null;
}

/** "45", "1.5", "forty-five" */
export const NUMBER = createPhraseTable(
  { digits: /^\d{1,4}(?:\.\d\d?)?$/, tens: CARDINALS, ones: CARDINALS },
  [
    ['{digits}', ({ digits }) => Number(digits[0])],
    ['{ones}'],
    ['{tens} -? {ones}', addTensAndOnes],
  ],
);

/** "21st", "21 st", "twenty-first" */
export const ORDINAL = createPhraseTable(
  {
    joined: /^(\d\d?)(?:st|nd|rd|th)$/,
    digits: /^\d\d?$/,
    tens: CARDINALS,
    ones: ORDINALS,
  },
  [
    ['{joined}', ({ joined }) => Number(joined[1])],
    ['{digits} st|nd|rd|th', ({ digits }) => Number(digits[0])],
    ['{ones}'],
    ['{tens} -? {ones}', addTensAndOnes],
  ],
);
