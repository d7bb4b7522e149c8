import {
  DATE_PREPOSITIONS,
  isLabelNumber,
  UNIT_WORDS,
} from '../../lexicon/contextWords';
import { createWordSet } from '../../lexicon/wordCollections';
import {
  applyOrSuggest,
  getDateOutcome,
  hasDatePreposition,
  isNumberAtBoundary,
} from '../../outcomes';
import { startsWithDigit } from '../../splitWords';
import { createPhraseTable } from '../phraseTable';
import { createCalendarMatch } from './dateMatch';

const COMMON_FRACTIONS = ['1/2', '1/3', '2/3', '1/4', '3/4', '1/8'];
// Words that follow a fraction but are not units: "1/2 price", "3/4 sleeve".
const FRACTION_NOUNS = createWordSet(
  'of " ” off price sleeve sleeves marathon size zip tank bath done full',
  'plywood pipe pvc drill socket wrench bolt bolts screw screws',
);

function matchNumeric({ first, second, yearText }, { options }, getOutcome) {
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
    (isNumberAtBoundary(context) && context.nextWord !== 'the') ||
      hasDatePreposition(context),
  );
}

function matchSlashed({ slashed }, position) {
  const [text, first, second, yearText] = slashed;
  const { previousWord, nextWord } = position;
  const isFraction = COMMON_FRACTIONS.includes(text);
  const isQuantity =
    UNIT_WORDS.has(nextWord) ||
    FRACTION_NOUNS.has(nextWord) ||
    isLabelNumber(position) ||
    (isFraction && /^\d$/.test(previousWord)) ||
    (text === '24/7' && !DATE_PREPOSITIONS.has(previousWord));
  return isQuantity && !yearText
    ? null
    : matchNumeric(
        { first, second, yearText },
        position,
        isFraction ? getFractionOutcome : getDateOutcome,
      );
}

// "28.1." is written day first; "section 3.1." and "at 14.10." end a sentence.
function matchDotted({ dotted }, position) {
  const { words, index, options, previousWord } = position;
  const [day, month] = dotted.slice(1).map(Number);
  const hasDateMarker = words[index + 1] === '.' || previousWord === 'on';
  const isDate =
    hasDateMarker &&
    (options.dateOrder === 'DMY' || day > 12) &&
    previousWord !== 'at' &&
    !isLabelNumber(position);
  const match = createCalendarMatch({ month, day });
  return isDate && match.type === 'date' ? match : null;
}

// "1-14" is usually a range, but is a date after "on" and may be one before a time.
function matchDashed({ first, second }, position) {
  const { words, endIndex, previousWord, nextWord } = position;
  const hasPreposition = previousWord === 'on' || previousWord === 'due';
  const isBeforeTime =
    nextWord === 'at' && startsWithDigit(words[endIndex + 1]);
  return (hasPreposition || isBeforeTime) && !isLabelNumber(position)
    ? matchNumeric(
        { first: first[0], second: second[0] },
        position,
        ({ isAtBoundary }) => applyOrSuggest(hasPreposition && isAtBoundary),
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
      ({ separated: [, first, second, yearText] }, position) =>
        matchNumeric({ first, second, yearText }, position),
    ],
    ['{dotted} .?', matchDotted],
    ['{first} - {second}', matchDashed],
  ],
);
