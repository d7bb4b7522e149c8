import RNFS from 'react-native-fs';
import { createMMKV } from 'react-native-mmkv';
import { logError } from '../utils/logError';

const MMKV_DIRECTORY = `${RNFS.DocumentDirectoryPath}/mmkv`;
const FILLER_KEY = 'purgeFiller';
const MAX_PAGE_BYTES = 65536;

export function createStorage() {
  // The default strategy discards every key when one byte is corrupt.
  const mmkv = createMMKV({
    id: 'sorrel',
    recoveryStrategy: 'recover-on-error',
  });

  RNFS.mkdir(MMKV_DIRECTORY, { NSURLIsExcludedFromBackupKey: true }).catch(
    error => logError('excludeFromCloudBackup', error),
  );

  return {
    get: key => mmkv.getString(key),

    set(key, text) {
      mmkv.set(key, text);
    },

    delete(key) {
      // `remove` returns false both for a missing key and for a failed write.
      if (!mmkv.remove(key) && mmkv.contains(key)) {
        throw new Error(`MMKV failed to remove key "${key}"`);
      }
    },

    getKeys: () => mmkv.getAllKeys(),

    /**
     * `trim` leaves stale bytes after the live entries, in a file of one page
     * or at most twice their size. A larger filler forces a compaction and
     * overwrites those bytes. The live entries are never removed, so an
     * interruption loses nothing.
     */
    purgeDeletedData() {
      mmkv.trim();
      mmkv.set(FILLER_KEY, new ArrayBuffer(2 * mmkv.byteSize + MAX_PAGE_BYTES));
      mmkv.remove(FILLER_KEY);
      mmkv.trim();
    },
  };
}
