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

export function findById(records, id) {
  return records.find(record => record.id === id);
}

export function replaceRecord(records, replacement) {
  return records.map(record =>
    record.id === replacement.id ? replacement : record,
  );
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
