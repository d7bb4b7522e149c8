import { BackupError } from '../../domain/backup/BackupError';
import { createBackup } from '../../domain/backup/createBackup';
import { assertBackupSize, parseBackup } from '../../domain/backup/parseBackup';
import { isFeatureAllowed } from '../../domain/premium/limits';
import { replaceAllData } from './replaceAllData';

const LOCKED_RESULT = { error: 'backupLocked' };

export function createBackupActions(context) {
  const { services, getCurrentState } = context;
  const isLocked = () => !isFeatureAllowed('backup', getCurrentState());

  /** Resolves to `{ isShared }`, which is false when the sheet was dismissed. */
  async function exportBackup() {
    if (isLocked()) {
      return LOCKED_RESULT;
    }
    const state = getCurrentState();
    try {
      const file = createBackup(state, state.now);
      return { isShared: await services.backupFiles.shareFile(file) };
    } catch {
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
      return error instanceof BackupError
        ? { error: error.code, path: error.path }
        : { error: 'unreadable', path: [] };
    }
  }

  /** @param backup a result of parseBackup */
  function importBackup(backup) {
    return isLocked() ? LOCKED_RESULT : replaceAllData(context, backup);
  }

  return { exportBackup, pickBackup, importBackup };
}
