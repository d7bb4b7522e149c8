import { FORMAT_VERSION } from '../../constants/app';
import { FIRST_FORMAT_VERSION } from '../../domain/migrations/migrateData';
import { LIST_RECORDS, SINGLE_RECORDS } from '../../domain/records';
import { logError } from '../../utils/logError';
import { createAtomicStorage } from './atomicStorage';
import { createListPatch } from './listPatch';
import { createListSerializer } from './listSerializer';
import { readStoredData } from './readStoredData';
import { createRecoveryStorage } from './recoveryStorage';

const DATA_KEYS = Object.keys({ ...LIST_RECORDS, ...SINGLE_RECORDS });
const VERSION_KEY = 'formatVersion';
const VERSION_ENTRY = [VERSION_KEY, String(FORMAT_VERSION)];

function parseVersion(text) {
  return Math.max(Number.parseInt(text, 10) || 0, FIRST_FORMAT_VERSION);
}

function countListRecords(keys, data) {
  return keys
    .filter(key => key in LIST_RECORDS)
    .reduce((count, key) => count + data[key].length, 0);
}

/** Reads and writes the stored part of the state. A failed write throws. */
export function createPersistence(services) {
  const { storage } = services;
  const atomicStorage = createAtomicStorage(storage);
  const recovery = createRecoveryStorage(services);
  const serializerByKey = Object.fromEntries(
    Object.keys(LIST_RECORDS).map(key => [key, createListSerializer()]),
  );
  // The copies, the migration and the repairs that loadData found necessary.
  // They precede every other write, so that none replaces text without a copy.
  let launchWrites = [];

  function createEntries(keys, data) {
    return keys.map(key => {
      const serializeValue = serializerByKey[key] ?? JSON.stringify;
      return [key, data[key] ? serializeValue(data[key]) : null];
    });
  }

  function createJournalEntries(keys, sourceData, targetData) {
    return keys.map(key =>
      key in LIST_RECORDS
        ? [key, createListPatch(sourceData[key], targetData[key])]
        : createEntries([key], targetData)[0],
    );
  }

  function finishPendingWrites() {
    atomicStorage.flushJournal();
    while (launchWrites.length > 0) {
      atomicStorage.writeWithUndo(launchWrites[0]);
      launchWrites.shift();
    }
  }

  /** Leaves a store of a newer format unread and unchanged. */
  function loadData() {
    const [[, versionText], ...allEntries] = atomicStorage.readEntries([
      VERSION_KEY,
      ...DATA_KEYS,
    ]);
    const version = parseVersion(versionText);
    if (version > FORMAT_VERSION) {
      return { data: {}, recoveryNotice: {}, isUpdateRequired: true };
    }
    const entries = allEntries.filter(([, text]) => text !== null);
    const { data, migratedKeys, damage } = readStoredData(entries, version);
    const recoveryNotice = { ...recovery.readNotice(), ...damage };
    entries.forEach(([key, text]) => {
      const isUnchanged = !(key in damage) && !migratedKeys.includes(key);
      if (key in LIST_RECORDS && isUnchanged) {
        serializerByKey[key] = createListSerializer({ list: data[key], text });
      }
    });

    if (version < FORMAT_VERSION) {
      launchWrites = [[...createEntries(migratedKeys, data), VERSION_ENTRY]];
    }
    const damagedEntries = entries.filter(([key]) => key in damage);
    if (damagedEntries.length > 0) {
      logError('loadData', new Error(`set aside ${JSON.stringify(damage)}`));
      launchWrites = [
        ...recovery
          .createEntries(damagedEntries, recoveryNotice)
          .map(entry => [entry]),
        ...launchWrites,
        ...createEntries(Object.keys(damage), data).map(entry => [entry]),
      ];
    }
    try {
      finishPendingWrites();
    } catch (error) {
      logError('finishPendingWrites', error);
    }
    return { data, recoveryNotice, isUpdateRequired: false };
  }

  /**
   * Writes the keys of `changes` that differ from `data`. A deletion's journal
   * lists ids, not records, so that it fits on a nearly full disk.
   */
  function saveChanges(changes, data) {
    finishPendingWrites();
    const keys = Object.keys(changes).filter(key => changes[key] !== data[key]);
    const entries = createEntries(keys, changes);
    if (keys.length <= 1) {
      atomicStorage.writeWithUndo(entries);
    } else if (countListRecords(keys, changes) < countListRecords(keys, data)) {
      const redoEntries = createJournalEntries(keys, data, changes);
      atomicStorage.writeWithRedo(entries, redoEntries);
    } else {
      const undoEntries = createJournalEntries(keys, changes, data);
      atomicStorage.writeWithUndo(entries, undoEntries);
    }
  }

  function replaceData(data) {
    finishPendingWrites();
    atomicStorage.writeWithUndo(createEntries(DATA_KEYS, data));
  }

  /** Skips the pending writes, which may not fit on the disk and which `emptyData` supersedes. */
  function eraseData(emptyData) {
    const entries = createEntries(DATA_KEYS, emptyData);
    atomicStorage.writeWithRedo([...entries, VERSION_ENTRY]);
    launchWrites = [];
  }

  /** Removes the recovery copies, and what the file retains of replaced text. */
  function purgeOldData() {
    atomicStorage.flushJournal();
    recovery.deleteAll();
    storage.purgeDeletedData();
  }

  function deleteRecoveryNotice() {
    finishPendingWrites();
    recovery.deleteNotice();
  }

  return {
    loadData,
    saveChanges,
    replaceData,
    eraseData,
    purgeOldData,
    deleteRecoveryNotice,
    readRecoveryCopies: recovery.readCopies,
    hasRecoveryCopies: recovery.hasCopies,
  };
}
