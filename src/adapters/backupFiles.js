import {
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import { readTextFile, writeTextFile } from './textFiles';

// On Android, react-native-share can expose only files in the cache directory.
const BACKUP_DIRECTORY = `${RNFS.CachesDirectoryPath}/backups`;

async function pickDocument() {
  // Android providers often label JSON as plain text or as binary data.
  const type =
    Platform.OS === 'android'
      ? [types.json, types.plainText, 'application/octet-stream']
      : [types.json, types.plainText];
  try {
    // 'open' reads the file in place, whereas 'import' copies it on iOS.
    const [document] = await pick({ mode: 'open', type });
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

/** react-native-fs reads content URIs, but does not percent-decode file URIs. */
function toReadablePath(uri) {
  return uri.startsWith('file://') ? decodeURIComponent(uri) : uri;
}

/** A native message holds the user's file name, which must not be logged. */
function rejectWithoutFileName(error) {
  throw error instanceof URIError
    ? error
    : new Error(`reading the picked file failed with code ${error.code}`);
}

async function deleteIfExists(path) {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

/** For a provider that reports no size. The copy is streamed, not loaded. */
async function measureByteCount(path) {
  const copyPath = `${BACKUP_DIRECTORY}/size-probe`;
  await RNFS.mkdir(BACKUP_DIRECTORY);
  try {
    await RNFS.copyFile(path, copyPath);
    return (await RNFS.stat(copyPath)).size;
  } finally {
    await deleteIfExists(copyPath);
  }
}

export function createBackupFiles() {
  return {
    /** The file stays cached, because an Android target reads it later. */
    async shareFile({ fileName, text }) {
      const path = `${BACKUP_DIRECTORY}/${fileName}`;
      await RNFS.mkdir(BACKUP_DIRECTORY);
      await writeTextFile(path, text);
      const { success } = await Share.open({
        url: `file://${path}`,
        type: 'application/json',
        failOnCancel: false,
      });
      return success;
    },

    /** `readText` works once, because it gives up the access to the file. */
    async pickFile() {
      const document = await pickDocument();
      if (document === null) {
        return null;
      }
      const path = toReadablePath(document.uri);
      return {
        byteCount:
          document.size ??
          (await measureByteCount(path).catch(rejectWithoutFileName)),
        async readText() {
          try {
            return await readTextFile(path).catch(rejectWithoutFileName);
          } finally {
            await releaseSecureAccess([document.uri]);
          }
        },
      };
    },

    deleteCachedFiles: () => deleteIfExists(BACKUP_DIRECTORY),
  };
}
