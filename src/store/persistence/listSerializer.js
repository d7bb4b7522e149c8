const CHUNK_SIZE = 64;

function hasSameRecords(first, second, start, end) {
  for (let index = start; index < end; index += 1) {
    if (first[index] !== second[index]) {
      return false;
    }
  }
  return true;
}

/**
 * Returns a JSON.stringify for successive versions of one list of immutable
 * records. It reuses the text of each chunk whose records did not change.
 */
export function createListSerializer() {
  let previousList = [];
  let previousTexts = [];

  return function serializeList(list) {
    const texts = [];
    for (let start = 0; start < list.length; start += CHUNK_SIZE) {
      const end = start + CHUNK_SIZE;
      texts.push(
        hasSameRecords(list, previousList, start, end)
          ? previousTexts[texts.length]
          : JSON.stringify(list.slice(start, end)).slice(1, -1),
      );
    }
    previousList = list;
    previousTexts = texts;
    // The brackets are part of the join, so that the text is copied only once.
    const parts = texts.flatMap(text => [',', text]).slice(1);
    return ['[', ...parts, ']'].join('');
  };
}
