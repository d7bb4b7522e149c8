import { memoizeByIdentity } from '../../utils/collections';
import { normalizeWhitespace } from '../../utils/text';
import { compareByDueDate, sortByNewestCompletion } from './order';

const EXCERPT_WORDS_BEFORE = 2;
const EXCERPT_WORDS_AFTER = 12;

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

// The characters that NFD does not reduce to the letter that a keyboard offers.
const REPLACEMENTS = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  ς: 'σ',
  '’': "'",
};
const REPLACEABLE_PATTERN = new RegExp(
  `[\u0300-\u036f${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);

function removeAccents(text) {
  return text
    .normalize('NFD')
    .replace(REPLACEABLE_PATTERN, match => REPLACEMENTS[match] ?? '');
}

/** Removes case and accents. The result may differ from `text` in length. */
function foldText(text) {
  const lowerCaseText = text.toLowerCase();
  // Hermes calls the platform for each `normalize`, through JNI on Android.
  return NON_ASCII_PATTERN.test(lowerCaseText)
    ? removeAccents(lowerCaseText)
    : lowerCaseText;
}

const getFoldedText = memoizeByIdentity(({ title, notes }) =>
  foldText(notes ? `${title}\n${notes}` : title),
);

function listQueryWords(query) {
  return normalizeWhitespace(foldText(query)).split(' ').filter(Boolean);
}

/**
 * The part of a search that does not depend on the query.
 * @returns {{task: object, foldedText: string}[]} the open tasks by due date,
 * then the completed ones, newest first
 */
export function buildSearchIndex(tasks) {
  return tasks
    .filter(task => task.status === 'open')
    .sort(compareByDueDate)
    .concat(
      sortByNewestCompletion(tasks.filter(task => task.status === 'done')),
    )
    .map(task => ({ task, foldedText: getFoldedText(task) }));
}

/**
 * @returns {object[]} the tasks whose title and notes together contain every
 * word of `query`, ignoring case and accents. A blank `query` matches every task.
 */
export function querySearchIndex(searchIndex, query) {
  return listQueryWords(query)
    .reduce(
      (entries, word) =>
        entries.filter(entry => entry.foldedText.includes(word)),
      searchIndex,
    )
    .map(entry => entry.task);
}

/** Both steps at once, for a list that is short enough to index on each keystroke. */
export function searchTasks(tasks, query) {
  return querySearchIndex(buildSearchIndex(tasks), query);
}

/**
 * @returns {{text: string, isMatch: boolean}[]} `text` cut at the start and the
 * end of each occurrence of a word of `query`
 */
export function splitByMatches(text, query) {
  const characters = Array.from(text);
  const foldedCharacters = characters.map(foldText);
  const foldedText = foldedCharacters.join('');
  const matchFlags = new Array(foldedText.length).fill(false);
  for (const word of listQueryWords(query)) {
    let index = foldedText.indexOf(word);
    while (index >= 0) {
      matchFlags.fill(true, index, index + word.length);
      index = foldedText.indexOf(word, index + word.length);
    }
  }

  const segments = [];
  let foldedLength = 0;
  characters.forEach((character, index) => {
    // A combining accent folds to nothing, so it takes the flag of its letter.
    foldedLength += foldedCharacters[index].length;
    const isMatch = matchFlags[foldedLength - 1] ?? false;
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += character;
    } else {
      segments.push({ text: character, isMatch });
    }
  });
  return segments;
}

/** @returns {?string} the words of `notes` around the first match of `query` */
export function findNoteExcerpt(notes, query) {
  const queryWords = listQueryWords(query);
  const words = normalizeWhitespace(notes).split(' ');
  const matchIndex = words.findIndex(word =>
    queryWords.some(queryWord => foldText(word).includes(queryWord)),
  );
  if (matchIndex < 0) {
    return null;
  }
  const startIndex = Math.max(0, matchIndex - EXCERPT_WORDS_BEFORE);
  const excerpt = words
    .slice(startIndex, matchIndex + 1 + EXCERPT_WORDS_AFTER)
    .join(' ');
  return startIndex > 0 ? `… ${excerpt}` : excerpt;
}
