import { groupBy } from '../../../utils/collections';
import { DIGIT_KEY, getWordKey } from '../splitWords';

/**
 * @typedef {object} Reader
 * @property {string[]} firstKeys the keys of the words that it can start at
 * @property {(line: object, index: number) => ?{ value: *, endIndex: number }} read
 *   `endIndex` is the index of the first word that it did not consume.
 */

function createResult(value, index) {
  return value === null || value === undefined
    ? null
    : { value, endIndex: index + 1 };
}

function createLiteralReader(words) {
  const firstKeys = words.map(getWordKey);
  // A reader is called only at one of its keys, which decides all but a number.
  const read = firstKeys.includes(DIGIT_KEY)
    ? (line, index) =>
        words.includes(line.words[index]) ? createResult(true, index) : null
    : (_, index) => createResult(true, index);
  return { firstKeys, read };
}

function createSlotReader(slot) {
  if (slot instanceof Map) {
    return {
      firstKeys: Array.from(slot.keys()),
      read: (line, index) => createResult(slot.get(line.words[index]), index),
    };
  }
  if (slot instanceof RegExp) {
    return {
      firstKeys: [DIGIT_KEY],
      read: (line, index) => createResult(slot.exec(line.words[index]), index),
    };
  }
  return slot;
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

function createEdge(term, rows, slots) {
  const slotName = term[0] === '{' ? term.slice(1, -1) : null;
  return {
    slotName,
    reader: slotName
      ? createSlotReader(slots[slotName])
      : createLiteralReader(term.split('|')),
    nextRows: rows.map(row => ({ ...row, terms: row.terms.slice(1) })),
    slots,
    node: null,
  };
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
  const edges = Array.from(rowsByTerm, ([term, termRows]) =>
    createEdge(term, termRows, slots),
  );
  return { finalRows, edgesByKey: indexByFirstKey(edges, edge => edge.reader) };
}

function createPosition({ line: { words, options }, index }, endIndex) {
  return {
    words,
    options,
    index,
    endIndex,
    previousWord: words[index - 1],
    nextWord: words[endIndex],
  };
}

function acceptRow({ result, rank }, { value: lastValue, endIndex }, search) {
  const { best } = search;
  const isPreferred =
    best === null ||
    endIndex > best.endIndex ||
    (endIndex === best.endIndex && rank < best.rank);
  if (!isPreferred) {
    return;
  }
  const value =
    typeof result === 'function'
      ? result(search.values, createPosition(search, endIndex))
      : (result ?? lastValue);
  if (value !== null) {
    search.best = { value, endIndex, rank };
  }
}

function followEdge(edge, termResult, search) {
  edge.node ??= createNode(edge.nextRows, edge.slots);
  const { slotName, node } = edge;
  const nextEdges = node.edgesByKey.get(search.line.keys[termResult.endIndex]);
  if (nextEdges === undefined && node.finalRows.length === 0) {
    return;
  }
  if (slotName) {
    search.values[slotName] = termResult.value;
  }
  if (nextEdges !== undefined) {
    searchEdges(nextEdges, termResult.endIndex, search);
  }
  for (let rowIndex = 0; rowIndex < node.finalRows.length; rowIndex += 1) {
    acceptRow(node.finalRows[rowIndex], termResult, search);
  }
  if (slotName) {
    search.values[slotName] = undefined;
  }
}

// The search loops by index, because an iterator per word is measurable on Hermes.
function searchEdges(edges, index, search) {
  for (let edgeIndex = 0; edgeIndex < edges.length; edgeIndex += 1) {
    const edge = edges[edgeIndex];
    const termResult = edge.reader.read(search.line, index);
    if (termResult !== null) {
      followEdge(edge, termResult, search);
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
 *   Without `result`, the value is that of the pattern's last slot.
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
      let longest = null;
      const candidates = readersByKey.get(line.keys[index]) ?? [];
      for (let rank = 0; rank < candidates.length; rank += 1) {
        const result = candidates[rank].read(line, index);
        if (result !== null && result.endIndex > (longest?.endIndex ?? 0)) {
          longest = result;
        }
      }
      return longest;
    },
  };
}
