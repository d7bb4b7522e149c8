import { logError } from '../../utils/logError';
import { applyListPatch } from './listPatch';

// Format version 1 gave the key its name, and may have left a journal in it.
const JOURNAL_KEY = 'rollback';

/**
 * Makes a write of several keys all or nothing. A journal is stored first and
 * deleted last. While it exists, after a kill or a failed write, reads apply it
 * to the stored texts and the next write stores the result.
 *
 * An entry is a [key, text] pair; a null text deletes the key. A journal entry
 * may hold a ListPatch in place of the text.
 */
export function createAtomicStorage(storage) {
  function writeEntries(entries) {
    entries.forEach(([key, text]) =>
      text === null ? storage.delete(key) : storage.set(key, text),
    );
  }

  function readJournal() {
    try {
      return new Map(JSON.parse(storage.get(JOURNAL_KEY) ?? '[]'));
    } catch (error) {
      // An unreadable journal was never stored whole, so no key changed after it.
      logError('readJournal', error);
      return new Map();
    }
  }

  function resolveText(key, journalValue) {
    if (journalValue === null || typeof journalValue === 'string') {
      return journalValue;
    }
    const text = storage.get(key) ?? null;
    try {
      return journalValue ? applyListPatch(text ?? '[]', journalValue) : text;
    } catch (error) {
      // The damaged text is returned, so that the reader sets it aside.
      logError('applyListPatch', error);
      return text;
    }
  }

  function readEntries(keys) {
    const journal = readJournal();
    return keys.map(key => [key, resolveText(key, journal.get(key))]);
  }

  function flushJournal() {
    if (storage.get(JOURNAL_KEY) !== undefined) {
      const keys = Array.from(readJournal().keys());
      writeEntries([...readEntries(keys), [JOURNAL_KEY, null]]);
    }
  }

  /**
   * Takes effect when the journal is deleted.
   * @param [undoEntries] restore the previous texts; by default, copies of them
   */
  function writeWithUndo(entries, undoEntries) {
    flushJournal();
    if (entries.length <= 1) {
      writeEntries(entries);
      return;
    }
    const journal = undoEntries ?? readEntries(entries.map(([key]) => key));
    storage.set(JOURNAL_KEY, JSON.stringify(journal));
    writeEntries([...entries, [JOURNAL_KEY, null]]);
  }

  /**
   * Takes effect when the journal is stored, and needs no space for a copy of
   * the previous texts. It replaces an earlier journal, so call flushJournal
   * first unless `entries` holds every key.
   * @param [redoEntries] produce the same texts as `entries`
   */
  function writeWithRedo(entries, redoEntries = entries) {
    storage.set(JOURNAL_KEY, JSON.stringify(redoEntries));
    try {
      writeEntries([...entries, [JOURNAL_KEY, null]]);
    } catch (error) {
      logError('writeWithRedo', error);
    }
  }

  return { readEntries, flushJournal, writeWithUndo, writeWithRedo };
}
