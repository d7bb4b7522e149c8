import { startsWithDigit } from './splitWords';

/**
 * @typedef {object} Reader
 * @property {string[]} firstKeys the keys of the words that it can start at
 * @property {(line: object, index: number) => ?{ value: *, endIndex: number }} read
 *   `endIndex` is the index of the first word that it did not consume.
 */

// The key of every word that starts with a digit.
const DIGIT_KEY = '0';

function getWordKey(word) {
  return startsWithDigit(word) ? DIGIT_KEY : word;
}

function createWordReader(firstKeys, getValue) {
  return {
    firstKeys,
    read({ words }, index) {
      const value = index < words.length ? getValue(words[index]) : null;
      return value === undefined || value === null
        ? null
        : { value, endIndex: index + 1 };
    },
  };
}

function createSlotReader(slot) {
  if (slot instanceof Map) {
    return createWordReader(Array.from(slot.keys()), word => slot.get(word));
  }
  return slot instanceof RegExp
    ? createWordReader([DIGIT_KEY], word => slot.exec(word))
    : slot;
}

function compileTerm(source, slots) {
  const isOptional = source.endsWith('?');
  const body = isOptional ? source.slice(0, -1) : source;
  if (body[0] === '{') {
    const name = body.slice(1, -1);
    return { isOptional, name, reader: createSlotReader(slots[name]) };
  }
  return { isOptional, words: body.split('|') };
}

function listFirstKeys(terms) {
  const requiredIndex = terms.findIndex(term => !term.isOptional);
  return terms
    .slice(0, requiredIndex + 1)
    .flatMap(term => term.reader?.firstKeys ?? term.words.map(getWordKey));
}

// An optional term that matches is always consumed; there is no backtracking.
function readTerms(terms, line, startIndex, values) {
  let index = startIndex;
  for (let termIndex = 0; termIndex < terms.length; termIndex += 1) {
    const term = terms[termIndex];
    const result = term.reader?.read(line, index);
    if (result) {
      values[term.name] = result.value;
      index = result.endIndex;
    } else if (term.words?.includes(line.words[index])) {
      index += 1;
    } else if (!term.isOptional) {
      return -1;
    }
  }
  return index;
}

function readLongestPhrase(phrases, line, index) {
  let longest = null;
  phrases.forEach(({ terms, result }) => {
    const values = {};
    const endIndex = readTerms(terms, line, index, values);
    if (endIndex <= (longest?.endIndex ?? index)) {
      return;
    }
    const { words, options } = line;
    const value =
      typeof result === 'function'
        ? result(values, {
            words,
            options,
            index,
            endIndex,
            previousWord: words[index - 1],
            nextWord: words[endIndex],
          })
        : result;
    if (value !== null) {
      longest = { value, endIndex };
    }
  });
  return longest;
}

/**
 * Compiles rows of `[pattern, result]`. A pattern is a sequence of terms: a
 * word, alternatives (`on|by`) or a slot (`{month}`), each optional with a
 * final `?`. The longest phrase is read, and of equal ones the first.
 *
 * @param {Object<string, Map | RegExp | Reader>} slots a Map reads one of its
 *   words, and a RegExp one word that starts with a digit
 * @param {Array} rows `result` is the phrase's value, or a function of the
 *   slots' values and the position that returns it, or null to reject the row
 * @returns {Reader}
 */
export function createPhraseTable(slots, rows) {
  const phrasesByKey = new Map();
  rows.forEach(([pattern, result]) => {
    const terms = pattern.split(' ').map(term => compileTerm(term, slots));
    const phrase = { terms, result };
    new Set(listFirstKeys(terms)).forEach(key => {
      phrasesByKey.set(key, (phrasesByKey.get(key) ?? []).concat(phrase));
    });
  });
  return {
    firstKeys: Array.from(phrasesByKey.keys()),
    read(line, index) {
      const phrases = phrasesByKey.get(getWordKey(line.words[index]));
      if (!phrases) {
        return null;
      }
      // Many rows start with the same slot, so each is read once per index.
      line.resultCaches[index] ??= new Map();
      const cache = line.resultCaches[index];
      if (!cache.has(phrases)) {
        cache.set(phrases, readLongestPhrase(phrases, line, index));
      }
      return cache.get(phrases);
    },
  };
}

/** @returns {Reader} reads the longest phrase of any of `readers` */
export function joinReaders(readers) {
  return createPhraseTable(
    readers,
    readers.map((_, index) => [`{${index}}`, values => values[index]]),
  );
}
