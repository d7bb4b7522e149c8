import { CARDINALS, ORDINALS } from '../lexicon/numberWords';
import { startsWithDigit } from './readWords';

const DECIMAL_PATTERN = /^\d{1,4}(?:\.\d{1,2})?$/;
const ORDINAL_PATTERN = /^(\d{1,2})(?:st|nd|rd|th)$/;

function addTensAndOnes(tensWord, onesWord, lastWordValues) {
  const tens = CARDINALS.get(tensWord);
  const ones = lastWordValues.get(onesWord);
  return tens >= 20 && ones < 10 ? tens + ones : undefined;
}

function readSpelledNumber(words, index, lastWordValues) {
  const word = words[index] ?? '';
  const pairValue = addTensAndOnes(word, words[index + 1], lastWordValues);
  if (pairValue !== undefined) {
    return { value: pairValue, endIndex: index + 2 };
  }
  const parts = word.split('-');
  const value =
    parts.length === 2
      ? addTensAndOnes(parts[0], parts[1], lastWordValues)
      : lastWordValues.get(word);
  return value === undefined ? null : { value, endIndex: index + 1 };
}

/** Reads "45", "1.5", "forty five" or "forty-five". */
export function readCardinal(words, index) {
  const word = words[index];
  if (!startsWithDigit(word)) {
    return readSpelledNumber(words, index, CARDINALS);
  }
  return DECIMAL_PATTERN.test(word)
    ? { value: Number(word), endIndex: index + 1 }
    : null;
}

/** Reads "21st", "21 st", "twenty first" or "twenty-first". */
export function readOrdinal(words, index) {
  const word = words[index];
  if (!startsWithDigit(word)) {
    return readSpelledNumber(words, index, ORDINALS);
  }
  const joinedMatch = ORDINAL_PATTERN.exec(word);
  const match = joinedMatch ?? ORDINAL_PATTERN.exec(word + words[index + 1]);
  return (
    match && {
      value: Number(match[1]),
      endIndex: index + (joinedMatch ? 1 : 2),
    }
  );
}
