import { createRecoveryFile } from '../../domain/backup/createBackup';
import { logError } from '../../utils/logError';

export function createRecoveryActions({
  services,
  persistence,
  refreshAndGetState,
  setState,
}) {
  /** After a failed write the notice shows again at the next launch. */
  function acknowledgeRecovery() {
    try {
      persistence.deleteRecoveryNotice();
    } catch (error) {
      logError('acknowledgeRecovery', error);
    }
    setState({ recoveryNotice: {} });
    return {};
  }

  /** Needs no Premium. Resolves to `{ isShared }`, like exportBackup. */
  async function shareRecoveryCopies() {
    try {
      const copies = persistence.readRecoveryCopies();
      const file = createRecoveryFile(copies, refreshAndGetState().now);
      return { isShared: await services.backupFiles.shareFile(file) };
    } catch (error) {
      logError('shareRecoveryCopies', error);
      return { error: 'exportFailed' };
    }
  }

  return { acknowledgeRecovery, shareRecoveryCopies };
}
