/** @returns {Map} the items of each key, in their original order */
export function groupBy(items, getKey) {
  const groups = new Map();
  items.forEach(item => {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  });
  return groups;
}

// Searches backwards: new records are appended, and are the ones in use.
function findIndexById(records, id) {
  let index = records.length - 1;
  while (index >= 0 && records[index].id !== id) {
    index -= 1;
  }
  return index;
}

export function findById(records, id) {
  return records[findIndexById(records, id)];
}

export function replaceRecord(records, replacement) {
  const index = findIndexById(records, replacement.id);
  const nextRecords = records.slice();
  if (index >= 0) {
    nextRecords[index] = replacement;
  }
  return nextRecords;
}

export function removeById(records, id) {
  return records.filter(record => record.id !== id);
}

/** Caches `compute` by the identity of its one immutable object argument. */
export function memoizeByIdentity(compute) {
  const results = new WeakMap();
  return argument => {
    if (!results.has(argument)) {
      results.set(argument, compute(argument));
    }
    return results.get(argument);
  };
}

/** For many look-ups in one immutable list; the result is shared and read-only. */
export const indexById = memoizeByIdentity(records => {
  const recordById = new Map();
  records.forEach(record => {
    recordById.set(record.id, record);
  });
  return recordById;
});

/** A copy of `record` without the fields in `names`. */
export function omitFields(record, names) {
  const copy = { ...record };
  names.forEach(name => delete copy[name]);
  return copy;
}
