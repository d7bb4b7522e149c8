import { diffRecords } from '../../domain/records/diffRecords';

/**
 * The difference between two versions of a list.
 * @typedef {object} ListPatch
 * @property {string[]} removedIds
 * @property {[index: number, record: object][]} insertions by ascending index
 * @property {[id: string, fieldName: string, value?: *][]} updates a missing
 *   value removes the field
 */

function listUpdates([record, previousRecord]) {
  return Object.keys({ ...previousRecord, ...record })
    .filter(name => record[name] !== previousRecord[name])
    .map(name =>
      record[name] === undefined
        ? [record.id, name]
        : [record.id, name, record[name]],
    );
}

/** @returns {ListPatch} */
export function createListPatch(previousRecords, records) {
  const { removedIds, insertions, edits } = diffRecords(
    previousRecords,
    records,
  );
  return { removedIds, insertions, updates: edits.flatMap(listUpdates) };
}

/** Gives the same result for the list before the patch and for the list after it. */
export function applyListPatch(text, { removedIds, insertions, updates }) {
  const staleIds = new Set(
    removedIds.concat(insertions.map(([, record]) => record.id)),
  );
  const records = JSON.parse(text).filter(record => !staleIds.has(record.id));
  const recordById = new Map(records.map(record => [record.id, record]));
  updates.forEach(([id, name, value]) => {
    recordById.get(id)[name] = value;
  });
  insertions.forEach(([index, record]) => records.splice(index, 0, record));
  return JSON.stringify(records);
}
