import {
  DATE_PREPOSITIONS,
  FRACTION_NOUNS,
  LABEL_WORDS,
  UNIT_WORDS,
} from '../lexicon/contextWords';
import { applyOrSuggest, isCompleteNumber, isIntroduced } from '../outcomes';
import { createPhraseTable } from '../phraseTable';
import { startsWithDigit } from '../splitWords';
import { createCalendarMatch } from './calendarMatch';

const COMMON_FRACTIONS = ['1/2', '1/3', '2/3', '1/4', '3/4', '1/8'];

function matchNumeric([, first, second, yearText], { options }, getOutcome) {
  const numbers = [Number(first), Number(second)];
  // "50/50" and "20/20" are no date in either order.
  if (Math.min(...numbers) > 12 || Math.max(...numbers) > 31) {
    return null;
  }
  const [month, day] =
    options.dateOrder === 'DMY' ? numbers.reverse() : numbers;
  const year = yearText && Number(yearText.padStart(4, '20'));
  return createCalendarMatch({ year, month, day }, getOutcome);
}

function getFractionOutcome(context) {
  return applyOrSuggest(
    (isCompleteNumber(context) && context.nextWord !== 'the') ||
      isIntroduced(context),
  );
}

function matchSlashed({ slashed }, position) {
  const { previousWord, nextWord } = position;
  const isFraction = COMMON_FRACTIONS.includes(slashed[0]);
  const isQuantity =
    UNIT_WORDS.has(nextWord) ||
    FRACTION_NOUNS.has(nextWord) ||
    LABEL_WORDS.has(previousWord) ||
    (isFraction && /^\d$/.test(previousWord)) ||
    (slashed[0] === '24/7' && !DATE_PREPOSITIONS.has(previousWord));
  return isQuantity && !slashed[3]
    ? null
    : matchNumeric(slashed, position, isFraction ? getFractionOutcome : null);
}

// "28.1." is written day first; "section 3.1." and "at 14.10." end a sentence.
function matchDotted({ dotted }, { words, index, options, previousWord }) {
  const [day, month] = dotted.slice(1).map(Number);
  const isMarked = words[index + 1] === '.' || previousWord === 'on';
  const isDate =
    isMarked &&
    (options.dateOrder === 'DMY' || day > 12) &&
    previousWord !== 'at' &&
    !LABEL_WORDS.has(previousWord);
  const match = createCalendarMatch({ month, day });
  return isDate && match.type === 'date' ? match : null;
}

// "1-14" is usually a range, but is a date after "on" and may be one before a time.
function matchDashed({ first, second }, position) {
  const { words, endIndex, previousWord, nextWord } = position;
  const isApplied = previousWord === 'on' || previousWord === 'due';
  const isBeforeTime =
    nextWord === 'at' && startsWithDigit(words[endIndex + 1]);
  return (isApplied || isBeforeTime) && !LABEL_WORDS.has(previousWord)
    ? matchNumeric([null, first[0], second[0]], position, ({ isComplete }) =>
        applyOrSuggest(isApplied && isComplete),
      )
    : null;
}

/** "12/3", "12.3.2028", "28.1.", "2028-03-12" */
export const NUMERIC_DATE = createPhraseTable(
  {
    yearFirst: /^((?:19|20)\d\d)([-/])(\d\d?)\2(\d\d?)$/,
    slashed: /^(\d\d?)\/(\d\d?)(?:\/((?:19|20)?\d\d))?$/,
    // With fewer digits, "1.2.10" and "1-2-10" are section numbers.
    separated: /^(\d\d?)[.-](\d\d?)[.-]((?:19|20)\d\d|(?<=\d\d.\d\d.)\d\d)$/,
    first: /^\d\d?$/,
    second: /^\d\d?$/,
    dotted: /^(\d\d?)\.(\d\d?)$/,
  },
  [
    [
      '{yearFirst}',
      ({ yearFirst }) => {
        const [, year, , month, day] = yearFirst.map(Number);
        return createCalendarMatch({ year, month, day });
      },
    ],
    ['{slashed}', matchSlashed],
    [
      '{separated}',
      ({ separated }, position) => matchNumeric(separated, position),
    ],
    ['{dotted} .?', matchDotted],
    ['{first} - {second}', matchDashed],
  ],
);
