import { WHITESPACE } from '../../utils/text';
import { CANONICAL_WORDS } from './lexicon/calendarWords';

const PUNCTUATION = ',;:.!?()[\\]{}"“”\'‘’…–—，。、！？\\-';
const LETTER = `[^${WHITESPACE}${PUNCTUATION}]`;
const NON_SPACE = `[^${WHITESPACE}]`;

const CLOCK = '\\d{1,2}(?:[:.]?\\d\\d)?';
const MERIDIEM = `[ap](?:m|\\.? ?m\\.?)(?!${LETTER}|['’]s|[\\w.-]{0,64}@)`;
const OCLOCK = `['’]?o ?['’‘\`´-]? ?clock(?!${LETTER})`;
// Words that need no space after them: "at5pm", "@5", "5o'clock".
const JOINED_PREFIX = `at(?=${CLOCK} ?${MERIDIEM})|@(?=\\d)|\\d\\d?(?=${OCLOCK})`;
const RANGE_START = `${CLOCK}(?=[-–]${CLOCK} ?${MERIDIEM}|[-–]\\d\\d?:\\d\\d)`;
const PRIORITY = `(?<!${NON_SPACE})(?:!{1,3}|!(?:high|medium|med|low))(?=[,;.]?(?!${NON_SPACE}))`;

// A full stop joins a domain or file name ("monday.com") unless a word that
// typically opens a sentence follows it.
const SENTENCE_START =
  '(?:please|plz|pls|remind|set|add|thanks?|can|i|we|it|at|on)(?![\\w.@/-])';
const JOINER = `['’‘]|[–-](?!${CLOCK} ?${MERIDIEM})|\\.(?!${SENTENCE_START})|(?<=\\d)(?::(?=\\d)|,(?=\\d{3}\\b))`;
const URL_TAIL = `(?:://|\\.[a-z]{2,}[/?](?=${NON_SPACE}))${NON_SPACE}*`;
const WORD = `${LETTER}+(?:${URL_TAIL}|(?:${JOINER})${LETTER}+)*`;

const WORD_PATTERN = new RegExp(
  `((?:${CLOCK})?${MERIDIEM})|(${OCLOCK})|${RANGE_START}|${JOINED_PREFIX}|${WORD}|${PRIORITY}|(!+)|${NON_SPACE}`,
  'gi',
);

const PUNCTUATION_PATTERN = new RegExp(`^[${PUNCTUATION}]$`);

export function isPunctuation(word) {
  return word?.length === 1 && PUNCTUATION_PATTERN.test(word);
}

function normalizeWord(match) {
  const isMeridiem = match[1] !== undefined;
  const isOclock = match[2] !== undefined;
  const isExclamation = match[3] !== undefined;
  const word = match[0].toLowerCase();
  if (isMeridiem) {
    return word.replace(/\.? ?m\.?$/, 'm');
  }
  if (isOclock) {
    return 'oclock';
  }
  // Only a priority keeps its "!", so that matchers cannot mistake "Wow!" for one.
  return isExclamation ? '.' : (CANONICAL_WORDS.get(word) ?? word);
}

/**
 * Splits `text` into lower-case words and single punctuation marks. A URL, an
 * e-mail address, a possessive or a hyphenated compound is one word, so no
 * matcher sees a keyword inside it.
 *
 * @returns {{ words: string[], startOffsets: number[], endOffsets: number[] }}
 *   Parallel arrays; the offsets index `text`.
 */
export function splitWords(text) {
  const words = [];
  const startOffsets = [];
  const endOffsets = [];
  let match = WORD_PATTERN.exec(text);
  while (match !== null) {
    words.push(normalizeWord(match));
    startOffsets.push(match.index);
    endOffsets.push(WORD_PATTERN.lastIndex);
    match = WORD_PATTERN.exec(text);
  }
  return { words, startOffsets, endOffsets };
}
