/** Each of `wordLists` is a string of words, separated by spaces. */
export function createWordSet(...wordLists) {
  return new Set(wordLists.join(' ').split(' '));
}

/** Maps each word of a key of `valueByWords` to that key's value. */
export function createWordMap(valueByWords) {
  return new Map(
    Object.entries(valueByWords).flatMap(([words, value]) =>
      words.split(' ').map(word => [word, value]),
    ),
  );
}

export function includesAny(words, wordSet) {
  return words.some(word => wordSet.has(word));
}
