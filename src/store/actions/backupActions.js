import { BackupError } from '../../domain/backup/BackupError';
import { createBackup } from '../../domain/backup/createBackup';
import {
  assertBackupSize,
  exceedsBackupSize,
  parseBackup,
} from '../../domain/backup/parseBackup';
import { isFeatureAllowed } from '../../domain/premium/limits';
import { logError } from '../../utils/logError';
import { replaceAllData } from './replaceAllData';

const LOCKED_RESULT = { error: 'backupLocked' };

export function createBackupActions(context) {
  const { services, persistence, refreshAndGetState } = context;
  const isLocked = () => !isFeatureAllowed('backup', refreshAndGetState());

  /**
   * Resolves to `{ isShared, isTooLarge }`. `isShared` is false when the sheet
   * was dismissed; `isTooLarge` is true when import would refuse the file.
   */
  async function exportBackup() {
    if (isLocked()) {
      return LOCKED_RESULT;
    }
    const state = refreshAndGetState();
    try {
      const file = createBackup(state, state.now);
      const isTooLarge = exceedsBackupSize(file.text);
      const isShared = await services.backupFiles.shareFile(file);
      return { isShared, isTooLarge };
    } catch (error) {
      logError('exportBackup', error);
      return { error: 'exportFailed' };
    }
  }

  /**
   * Changes nothing. Resolves to `{ backup }`, which is null when the picker
   * was dismissed, or to `{ error, path }` with the fields of a BackupError.
   */
  async function pickBackup() {
    if (isLocked()) {
      return LOCKED_RESULT;
    }
    try {
      const file = await services.backupFiles.pickFile();
      if (file === null) {
        return { backup: null };
      }
      assertBackupSize(file.byteCount);
      return { backup: parseBackup(await file.readText()) };
    } catch (error) {
      logError('pickBackup', error);
      if (error instanceof BackupError) {
        return { error: error.code, path: error.path };
      }
      const isMisencoded = error instanceof URIError;
      return { error: isMisencoded ? 'notUtf8' : 'unreadable', path: [] };
    }
  }

  /** @param backup a result of parseBackup */
  function importBackup(backup) {
    return isLocked()
      ? LOCKED_RESULT
      : replaceAllData(context, backup, persistence.replaceData);
  }

  return { exportBackup, pickBackup, importBackup };
}
