import { WHITESPACE } from '../../utils/text';
import {
  CANONICAL_WORDS,
  CARDINALS,
  MONTHS,
  ORDINALS,
  PLURAL_WEEKDAYS,
  WEEKDAYS,
} from './lexicon/calendarWords';

const PUNCTUATION = ',;:.!?()[\\]{}"“”\'‘’…–—，。、！？\\-';
const LETTER = `[^${WHITESPACE}${PUNCTUATION}]`;
const NON_SPACE = `[^${WHITESPACE}]`;

const DIGITS = '\\d{1,2}(?:[:.]?\\d\\d)?';
const MERIDIEM = `[ap](?:m|\\.? ?m\\.?)(?!${LETTER}|['’]s|[\\w.-]{0,64}@)`;
const OCLOCK = `['’]?o ?['’‘\`´-]? ?clock(?!${LETTER})`;
// Words that need no space after them: "at5pm", "@5", "5pm", "5o'clock".
const JOINED_PREFIX = `at(?=${DIGITS} ?${MERIDIEM})|@(?=\\d)|${DIGITS}(?=${MERIDIEM}|${OCLOCK})`;
const PRIORITY = `(?<!${NON_SPACE})(?:!{1,3}|!(?:high|medium|med|low))(?=[,;.]?(?!${NON_SPACE}))`;

// A full stop joins a domain or file name ("monday.com") unless a word that
// typically opens a sentence follows it.
const SENTENCE_START =
  '(?:please|plz|pls|remind|set|add|thanks?|can|i|we|it|at|on)(?![\\w.@/-])';
const JOINER = `['’‘]|[–-](?!${DIGITS} ?${MERIDIEM})|\\.(?!${SENTENCE_START})|(?<=\\d)(?::(?=\\d)|,(?=\\d{3}\\b))`;
const URL_TAIL = `(?:://|\\.[a-z]{2,}[/?](?=${NON_SPACE}))${NON_SPACE}*`;
const WORD = `${LETTER}+(?:${URL_TAIL}|(?:${JOINER})${LETTER}+)*`;

// The first alternative is a fast path for a plain word and the space after it.
const WORD_PATTERN = new RegExp(
  `([a-z]{2,})(?: |$)|(${MERIDIEM})|(${OCLOCK})|${JOINED_PREFIX}|${WORD}|${PRIORITY}|(!+)|${NON_SPACE}`,
  'gi',
);
const PUNCTUATION_PATTERN = new RegExp(`^[${PUNCTUATION}]$`);
const NUMBER_RANGE_PATTERN =
  /^\d\d?(?:[:./]\d\d?|st|nd|rd|th)?[–-]\d\d?(?:[:./]\d\d?|st|nd|rd|th)?$/;
const JOINED_DATE_PATTERN =
  /^(?:(\d\d?(?:st|nd|rd|th)?)([./-]?)([a-z]{3,9})(?:([/-]?)(20\d\d))?|([a-z]{3,9})(\.?)(\d\d?(?:st|nd|rd|th)?))$/;
const COMPOUND_PATTERN = /.[\d–/-]|\d[a-z]/;
const LINKABLE_WORDS = [WEEKDAYS, PLURAL_WEEKDAYS, CARDINALS, ORDINALS];

export function isPunctuation(word) {
  return word.length === 1 && PUNCTUATION_PATTERN.test(word);
}

export function startsWithDigit(word) {
  const code = word?.charCodeAt(0);
  return code >= 0x30 && code <= 0x39;
}

export const DIGIT_KEY = '0';

/** Phrases are looked up by this key; all numbers share one. */
export function getWordKey(word) {
  return startsWithDigit(word) ? DIGIT_KEY : word;
}

// "2-3", "15jan", "mon/wed" and "twenty-one" are split; "one-off" is not.
function splitCompound(word, previousWord) {
  const dateParts = JOINED_DATE_PATTERN.exec(word)?.slice(1).filter(Boolean);
  // Without "on", "march15" is usually a file name or a code.
  if (dateParts?.some(part => MONTHS.has(part))) {
    return startsWithDigit(word) || previousWord === 'on' ? dateParts : null;
  }
  if (NUMBER_RANGE_PATTERN.test(word)) {
    return word.split(/([–-])/);
  }
  const parts = word.split(/([–/-])/);
  const isLinkable = (part, index) =>
    index % 2 === 1 || LINKABLE_WORDS.some(words => words.has(part));
  return parts.every(isLinkable) ? parts : null;
}

function normalizeWord(match) {
  const word = match[0].toLowerCase();
  const isMeridiem = match[2] !== undefined;
  const isOclock = match[3] !== undefined;
  const isExclamation = match[4] !== undefined;
  if (isMeridiem) {
    return `${word[0]}m`;
  }
  if (isOclock) {
    return 'oclock';
  }
  // Only a priority keeps its "!", so that "Wow!" cannot be read as one.
  return isExclamation ? '.' : word;
}

function addWord(line, typedWord, startOffset, length) {
  const word = CANONICAL_WORDS.get(typedWord) ?? typedWord;
  line.words.push(word);
  line.keys.push(getWordKey(word));
  line.startOffsets.push(startOffset);
  line.endOffsets.push(startOffset + length);
  return startOffset + length;
}

function addMatch(line, match) {
  const word = normalizeWord(match);
  const parts =
    COMPOUND_PATTERN.test(word) &&
    splitCompound(word, line.words[line.words.length - 1]);
  if (parts) {
    parts.reduce(
      (offset, part) => addWord(line, part, offset, part.length),
      match.index,
    );
  } else {
    addWord(line, word, match.index, match[0].length);
  }
}

/**
 * Splits `text` into lower-case words and single punctuation marks. A URL, an
 * e-mail address, a possessive or a hyphenated compound is one word, so no
 * phrase matches a keyword inside it.
 *
 * @returns the line: `text`, `options`, and the parallel arrays `words`, `keys`,
 *   `startOffsets` and `endOffsets`, whose offsets index `text`
 */
export function splitWords(text, options) {
  const line = {
    text,
    options,
    words: [],
    keys: [],
    startOffsets: [],
    endOffsets: [],
  };
  let match = WORD_PATTERN.exec(text);
  while (match !== null) {
    if (match[1] === undefined) {
      addMatch(line, match);
    } else {
      addWord(line, match[1].toLowerCase(), match.index, match[1].length);
    }
    match = WORD_PATTERN.exec(text);
  }
  return line;
}

/** The typed text of the words from `startIndex` to before `endIndex`. */
export function sliceLine(line, { startIndex, endIndex }) {
  return line.text.slice(
    line.startOffsets[startIndex],
    line.endOffsets[endIndex - 1],
  );
}
