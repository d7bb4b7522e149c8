import { groupBy } from '../../../utils/collections';
import { DIGIT_KEY, getWordKey } from '../splitWords';

/**
 * @typedef {object} Reader
 * @property {string[]} firstKeys the keys of the words that it can start at
 * @property {(line: object, index: number) => ?{ value: *, endIndex: number }} read
 *   `endIndex` is the index of the first word that it did not consume.
 */

function createWordReader(firstKeys, getValue) {
  return {
    firstKeys,
    read(line, index) {
      const value = getValue(line.words[index]) ?? null;
      return value === null ? null : { value, endIndex: index + 1 };
    },
  };
}

function createReader(term, slots) {
  if (term[0] !== '{') {
    const words = term.split('|');
    return createWordReader(
      words.map(getWordKey),
      word => words.includes(word) || null,
    );
  }
  const slot = slots[term.slice(1, -1)];
  if (slot instanceof Map) {
    return createWordReader(Array.from(slot.keys()), word => slot.get(word));
  }
  return slot instanceof RegExp
    ? createWordReader([DIGIT_KEY], word => slot.exec(word))
    : slot;
}

function indexByFirstKey(items, getReader) {
  const itemsByKey = new Map();
  items.forEach(item =>
    getReader(item).firstKeys.forEach(key => {
      itemsByKey.set(key, (itemsByKey.get(key) ?? []).concat(item));
    }),
  );
  return itemsByKey;
}

// A row that starts with an optional term stands for two rows.
function expandRow(row) {
  const [term, ...terms] = row.terms;
  return term?.endsWith('?')
    ? [
        { ...row, terms: [term.slice(0, -1), ...terms] },
        ...expandRow({ ...row, terms }),
      ]
    : [row];
}

// The patterns form a trie with one edge per term, so a shared prefix is read
// once. A node is built on first use, which keeps the work out of the launch.
function createNode(rows, slots) {
  const rowsByTerm = groupBy(
    rows.flatMap(expandRow),
    ({ terms }) => terms[0] ?? '',
  );
  const finalRows = rowsByTerm.get('') ?? [];
  rowsByTerm.delete('');
  const edges = Array.from(rowsByTerm, ([term, termRows]) => ({
    name: term[0] === '{' ? term.slice(1, -1) : '',
    reader: createReader(term, slots),
    nextRows: termRows.map(row => ({ ...row, terms: row.terms.slice(1) })),
    slots,
    node: null,
  }));
  return { finalRows, edgesByKey: indexByFirstKey(edges, edge => edge.reader) };
}

function acceptRow({ result, rank }, endIndex, search) {
  const { line, index, values, best } = search;
  const isPreferred =
    best === null ||
    endIndex > best.endIndex ||
    (endIndex === best.endIndex && rank < best.rank);
  if (!isPreferred) {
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
    search.best = { value, endIndex, rank };
  }
}

function followEdge(edge, { value, endIndex }, search) {
  edge.node ??= createNode(edge.nextRows, edge.slots);
  const { finalRows, edgesByKey } = edge.node;
  const nextEdges = edgesByKey.get(search.line.keys[endIndex]);
  if (nextEdges === undefined && finalRows.length === 0) {
    return;
  }
  search.values[edge.name] = value;
  if (nextEdges !== undefined) {
    searchEdges(nextEdges, endIndex, search);
  }
  for (let rowIndex = 0; rowIndex < finalRows.length; rowIndex += 1) {
    acceptRow(finalRows[rowIndex], endIndex, search);
  }
  search.values[edge.name] = undefined;
}

function searchEdges(edges, index, search) {
  for (let edgeIndex = 0; edgeIndex < edges.length; edgeIndex += 1) {
    const result = edges[edgeIndex].reader.read(search.line, index);
    if (result !== null) {
      followEdge(edges[edgeIndex], result, search);
    }
  }
}

/**
 * Compiles rows of `[pattern, result]`. A pattern is a sequence of terms: a
 * word, alternatives (`on|by`) or a slot (`{month}`), each optional with a
 * final `?`. The longest phrase is read, and of equal ones the first.
 *
 * @param {Object<string, Map | RegExp | Reader>} slots a Map reads one of its
 *   words, and a RegExp one word that starts with a digit
 * @param {Array} rows `result` is the phrase's value, or a function of the
 *   slots' values and the position that returns it, or null to reject the row. The
 *   position is `{ words, options, index, endIndex, previousWord, nextWord }`.
 * @returns {Reader}
 */
export function createPhraseTable(slots, rows) {
  const { edgesByKey } = createNode(
    rows.map(([pattern, result], rank) => ({
      terms: pattern.split(' '),
      result,
      rank,
    })),
    slots,
  );
  // Tables share slots, so a table is often asked for one index several times.
  let lastSearch = { line: null };
  return {
    firstKeys: Array.from(edgesByKey.keys()),
    read(line, index) {
      if (lastSearch.line !== line || lastSearch.index !== index) {
        const search = { line, index, values: {}, best: null };
        searchEdges(edgesByKey.get(line.keys[index]) ?? [], index, search);
        lastSearch = search;
      }
      return lastSearch.best;
    },
  };
}

/** @returns {Reader} reads the longest phrase of any of `readers`, and of equal ones the first */
export function joinReaders(readers) {
  const readersByKey = indexByFirstKey(readers, reader => reader);
  return {
    firstKeys: Array.from(readersByKey.keys()),
    read(line, index) {
      const candidates = readersByKey.get(line.keys[index]);
      let longest = null;
      for (let rank = 0; rank < (candidates?.length ?? 0); rank += 1) {
        const result = candidates[rank].read(line, index);
        if (result !== null && result.endIndex > (longest?.endIndex ?? 0)) {
          longest = result;
        }
      }
      return longest;
    },
  };
}
