import { WHITESPACE } from '../../utils/text';
import { CANONICAL_WORDS } from './lexicon/calendarWords';
import { splitCompound } from './splitCompound';

const PUNCTUATION = ',;:.!?()[\\]{}"“”\'‘’…–—，。、！？\\-';
const LETTER = `[^${WHITESPACE}${PUNCTUATION}]`;
const NON_SPACE = `[^${WHITESPACE}]`;

// "5", "5:30", "530"
const DIGITS = '\\d{1,2}(?:[:.]?\\d\\d)?';
// "pm", "p.m.", "p m"; not "pm's" or "pm@example.org"
const MERIDIEM = `[ap](?:m|\\.? ?m\\.?)(?!${LETTER}|['’]s|[\\w.-]{0,64}@)`;
const OCLOCK = `['’]?o ?['’‘\`´-]? ?clock(?!${LETTER})`;
// Words that need no space after them: "at5pm", "@5", "5pm", "5o'clock".
const JOINED_PREFIX = `at(?=${DIGITS} ?${MERIDIEM})|@(?=\\d)|${DIGITS}(?=${MERIDIEM}|${OCLOCK})`;
const PRIORITY = `(?<!${NON_SPACE})(?:!{1,3}|!(?:high|medium|med|low))(?=[,;.]?(?!${NON_SPACE}))`;

// A full stop joins a domain or file name ("monday.com") unless a word that
// typically opens a sentence follows it.
const SENTENCE_START =
  '(?:please|plz|pls|remind|set|add|thanks?|can|i|we|it|at|on)(?![\\w.@/-])';
// Punctuation inside a word: "friday's", "one-off", "a.pdf", "5:30", "1,000".
const JOINER = `['’‘]|[–-](?!${DIGITS} ?${MERIDIEM})|\\.(?!${SENTENCE_START})|(?<=\\d)(?::(?=\\d)|,(?=\\d{3}\\b))`;
const URL_TAIL = `(?:://|\\.[a-z]{2,}[/?](?=${NON_SPACE}))${NON_SPACE}*`;
const WORD = `${LETTER}+(?:${URL_TAIL}|(?:${JOINER})${LETTER}+)*`;

// "a", "p" and "o" may start "a m", "p m" or "o clock".
const PLAIN_WORD = '[a-z]{2,}|[b-nq-z]|\\d+';

// The first alternative is a fast path for a plain word and the space after it.
const WORD_PATTERN = new RegExp(
  `(${PLAIN_WORD})(?: |$)|(${MERIDIEM})|(${OCLOCK})|${JOINED_PREFIX}|${WORD}|${PRIORITY}|(!+)|${NON_SPACE}`,
  'gi',
);
const PLAIN_WORD_GROUP = 1;
const MERIDIEM_GROUP = 2;
const OCLOCK_GROUP = 3;
const EXCLAMATION_GROUP = 4;

const EMOJI = '[\\u2190-\\u2BFF\\uD83C-\\uD83E]';
const SYMBOL_PATTERN = new RegExp(`^(?:[${PUNCTUATION}]$|${EMOJI})`);

/** Whether `word` is a punctuation mark or an emoji. */
export function isSymbol(word) {
  return SYMBOL_PATTERN.test(word);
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

function normalizeWord(result) {
  const word = result[0].toLowerCase();
  if (result[MERIDIEM_GROUP]) {
    return `${word[0]}m`;
  }
  if (result[OCLOCK_GROUP]) {
    return 'oclock';
  }
  // Only a priority keeps its "!", so that "Wow!" cannot be read as one.
  return result[EXCLAMATION_GROUP] ? '.' : word;
}

function addWord(line, typedWord, startOffset, endOffset) {
  const word = CANONICAL_WORDS.get(typedWord) ?? typedWord;
  line.words.push(word);
  line.keys.push(getWordKey(word));
  line.startOffsets.push(startOffset);
  line.endOffsets.push(endOffset);
}

function addWords(line, result) {
  let offset = result.index;
  const plainWord = result[PLAIN_WORD_GROUP];
  if (plainWord) {
    addWord(line, plainWord.toLowerCase(), offset, offset + plainWord.length);
    return;
  }
  const word = normalizeWord(result);
  const parts = splitCompound(word, line.words[line.words.length - 1]);
  if (!parts) {
    addWord(line, word, offset, offset + result[0].length);
    return;
  }
  for (const part of parts) {
    addWord(line, part, offset, offset + part.length);
    offset += part.length;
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
  let result = WORD_PATTERN.exec(text);
  while (result !== null) {
    addWords(line, result);
    result = WORD_PATTERN.exec(text);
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
