const ROLLBACK_KEY = 'rollback';

/**
 * Makes a write of several keys all or nothing. The previous texts are stored
 * under one key first, and deleting that key commits the write. While it exists,
 * after a kill or a failed write, reads return the previous texts and the next
 * write restores them.
 *
 * An entry is a [key, text] pair; a null text deletes the key.
 */
export function createAtomicStorage(storage) {
  function writeEntries(entries) {
    entries.forEach(([key, text]) =>
      text === null ? storage.delete(key) : storage.set(key, text),
    );
  }

  function readRollbackEntries() {
    try {
      return Array.from(new Map(JSON.parse(storage.get(ROLLBACK_KEY) ?? '[]')));
    } catch {
      // An unreadable record was never stored whole, so no key changed after it.
      return [];
    }
  }

  function readTexts(keys) {
    const previousTexts = new Map(readRollbackEntries());
    return keys.map(key => [
      key,
      (previousTexts.has(key) ? previousTexts.get(key) : storage.get(key)) ??
        null,
    ]);
  }

  function writeTexts(entries) {
    if (storage.get(ROLLBACK_KEY) !== undefined) {
      writeEntries([...readRollbackEntries(), [ROLLBACK_KEY, null]]);
    }
    if (entries.length <= 1) {
      writeEntries(entries);
      return;
    }
    const rollbackText = JSON.stringify(readTexts(entries.map(([key]) => key)));
    writeEntries([
      [ROLLBACK_KEY, rollbackText],
      ...entries,
      [ROLLBACK_KEY, null],
    ]);
  }

  return { readTexts, writeTexts };
}
