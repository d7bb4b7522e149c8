const CHUNK_SIZE = 64;
// The quotes inside a JSON string are escaped, so no string can contain this.
const RECORD_SEPARATOR = '},{"id":';

/**
 * Consecutive records, and their JSON without the brackets of the list.
 * @typedef {{records: object[], text: string}} Chunk
 */

/** @returns {Chunk[]} none unless `text` has one separator between any two records */
function splitIntoChunks({ list, text }) {
  // The index of the bracket or comma before each record.
  const offsets = [text.indexOf('[')];
  let index = text.indexOf(RECORD_SEPARATOR);
  while (index >= 0) {
    offsets.push(index + 1);
    index = text.indexOf(RECORD_SEPARATOR, index + 1);
  }
  if (offsets.length !== list.length) {
    return [];
  }
  const chunks = [];
  for (let start = 0; start < list.length; start += CHUNK_SIZE) {
    const end = start + CHUNK_SIZE;
    const endOffset = offsets[end] ?? text.lastIndexOf(']');
    chunks.push({
      records: list.slice(start, end),
      text: text.slice(offsets[start] + 1, endOffset),
    });
  }
  return chunks;
}

function isChunkAt({ records }, list, start) {
  for (let index = 0; index < records.length; index += 1) {
    if (records[index] !== list[start + index]) {
      return false;
    }
  }
  return true;
}

/** A new chunk ends where a known one begins, so a removal shifts no later chunk. */
function getChunkAt(list, start, chunkByFirstRecord) {
  const knownChunk = chunkByFirstRecord.get(list[start]);
  if (knownChunk && isChunkAt(knownChunk, list, start)) {
    return knownChunk;
  }
  const maxEnd = Math.min(start + CHUNK_SIZE, list.length);
  let end = start + 1;
  while (end < maxEnd && !chunkByFirstRecord.has(list[end])) {
    end += 1;
  }
  const records = list.slice(start, end);
  return { records, text: JSON.stringify(records).slice(1, -1) };
}

/**
 * Returns a JSON.stringify for successive versions of one list of immutable
 * records. It reuses the text of each chunk whose records did not change.
 * @param {{list: object[], text: string}} [stored] the first version and the
 *   text that it was parsed from, which is not read before the first call
 */
export function createListSerializer(stored = { list: [], text: '[]' }) {
  let previous = stored;

  return function serializeList(list) {
    const knownChunks = previous.chunks ?? splitIntoChunks(previous);
    const chunkByFirstRecord = new Map(
      knownChunks.map(chunk => [chunk.records[0], chunk]),
    );
    const chunks = [];
    let start = 0;
    while (start < list.length) {
      const chunk = getChunkAt(list, start, chunkByFirstRecord);
      chunks.push(chunk);
      start += chunk.records.length;
    }
    previous = { chunks };
    // The brackets are part of the join, so that the text is copied only once.
    const parts = chunks.flatMap(({ text }) => [',', text]).slice(1);
    return ['[', ...parts, ']'].join('');
  };
}
