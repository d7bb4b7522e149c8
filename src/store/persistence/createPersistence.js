import { FORMAT_VERSION } from '../../constants/app';
import { createAtomicStorage } from './atomicStorage';
import { createListSerializer } from './listSerializer';
import { SHAPE_CHECKS } from './shapes';

const VERSION_KEY = 'formatVersion';
const RECOVERY_KEY_PREFIX = 'recovery.';

/** @returns the value, or undefined when `text` is not a valid value of `key` */
function parseValue(key, text) {
  try {
    const value = JSON.parse(text);
    return SHAPE_CHECKS[key](value) ? value : undefined;
  } catch {
    return undefined;
  }
}

/** Reads and writes the stored part of the state. A failed write throws. */
export function createPersistence({ storage, clock }) {
  const { readTexts, writeTexts } = createAtomicStorage(storage);
  const listSerializers = {
    tasks: createListSerializer(),
    habitChecks: createListSerializer(),
    focusSessions: createListSerializer(),
  };
  let unreadableEntries = [];

  function serializeEntry([key, value]) {
    if (value === null) {
      return [key, null];
    }
    if (listSerializers[key]) {
      return [key, listSerializers[key](value)];
    }
    return [key, JSON.stringify(value)];
  }

  /** @returns {{data: object, unreadableKeys: string[]}} absent keys are omitted */
  function loadData() {
    const data = {};
    unreadableEntries = [];
    readTexts(Object.keys(SHAPE_CHECKS))
      .filter(([, text]) => text !== null)
      .forEach(([key, text]) => {
        const value = parseValue(key, text);
        if (value === undefined) {
          unreadableEntries.push([key, text]);
        } else {
          data[key] = value;
        }
      });
    return { data, unreadableKeys: unreadableEntries.map(([key]) => key) };
  }

  /** Runs before every write, so that no write replaces text that has no copy. */
  function moveUnreadableTexts() {
    const suffix = clock.getNow().getTime();
    unreadableEntries.forEach(([key, text]) => {
      writeTexts([[`${RECOVERY_KEY_PREFIX}${key}.${suffix}`, text]]);
      writeTexts([[key, null]]);
    });
    unreadableEntries = [];
  }

  function saveData(changes) {
    moveUnreadableTexts();
    if (storage.get(VERSION_KEY) === undefined) {
      storage.set(VERSION_KEY, String(FORMAT_VERSION));
    }
    writeTexts(Object.entries(changes).map(serializeEntry));
  }

  /** Removes the recovery copies, and what the file retains of replaced text. */
  function purgeOldData() {
    storage
      .getKeys()
      .filter(key => key.startsWith(RECOVERY_KEY_PREFIX))
      .forEach(key => storage.delete(key));
    storage.purgeDeletedData();
  }

  return { loadData, saveData, purgeOldData };
}
