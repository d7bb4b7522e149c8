const CHUNK_SIZE = 64;

function hasSameRecords(first, second) {
  return (
    first.length === second.length &&
    first.every((record, index) => record === second[index])
  );
}

/**
 * Returns a JSON.stringify for successive versions of one list of immutable
 * records. It reuses the text of each chunk whose records did not change.
 */
export function createListSerializer() {
  let chunks = [];

  return function serializeList(list) {
    const nextChunks = [];
    for (let start = 0; start < list.length; start += CHUNK_SIZE) {
      const records = list.slice(start, start + CHUNK_SIZE);
      const chunk = chunks[nextChunks.length];
      nextChunks.push(
        chunk && hasSameRecords(chunk.records, records)
          ? chunk
          : { records, text: JSON.stringify(records).slice(1, -1) },
      );
    }
    chunks = nextChunks;
    return `[${chunks.map(chunk => chunk.text).join(',')}]`;
  };
}
