import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/overlays/useConfirm';
import { useFeatureGate } from '../../components/premium/useFeatureGate';
import { MAX_BACKUP_MEGABYTES } from '../../constants/limits';
import { usePresentOverlay } from '../../context/OverlayContext';
import { useActions } from '../../context/StoreContext';
import { useShowToast } from '../../context/ToastContext';
import { ImportDialog } from './components/ImportDialog';
import { describeBackupError } from './describeBackupError';

/** The first callback runs before the pending render is painted, the second after. */
function waitForPaint() {
  return new Promise(resolve =>
    requestAnimationFrame(() => requestAnimationFrame(resolve)),
  );
}

/** `busyCommand` is 'export', 'import' or null. */
export function useBackupCommands() {
  const { t } = useTranslation();
  const actions = useActions();
  const requestFeature = useFeatureGate();
  const presentOverlay = usePresentOverlay();
  const askConfirmation = useConfirm();
  const showToast = useShowToast();
  const [busyCommand, setBusyCommand] = useState(null);

  /** `runAction` blocks the thread on a large backup, so the spinner goes first. */
  async function runWhileBusy(command, runAction) {
    setBusyCommand(command);
    await waitForPaint();
    const result = await runAction();
    setBusyCommand(null);
    return result;
  }

  /** Resolves to an empty result when the user leaves the paywall without Premium. */
  async function runWhenAllowed(command, runAction) {
    return (await requestFeature('backup'))
      ? runWhileBusy(command, runAction)
      : {};
  }

  function showError(title, message) {
    const icon = faTriangleExclamation;
    askConfirmation({ icon, tone: 'danger', title, message });
  }

  function showImportError(result) {
    const cause = describeBackupError(result, t);
    showError(
      t('backup.importErrorTitle'),
      t('backup.importErrorMessage', { cause }),
    );
  }

  async function exportBackup() {
    const result = await runWhenAllowed('export', actions.exportBackup);
    if (result.error) {
      showError(t('backup.exportErrorTitle'), describeBackupError(result, t));
    } else if (result.isTooLarge) {
      showError(
        t('backup.tooLargeTitle'),
        t('backup.tooLargeMessage', { megabytes: MAX_BACKUP_MEGABYTES }),
      );
    } else if (result.isShared) {
      showToast({ message: t('backup.exported') });
    }
  }

  async function replaceData(backup) {
    const result = await runWhileBusy('import', () =>
      actions.importBackup(backup),
    );
    if (result.error) {
      showImportError(result);
    } else {
      showToast({ message: t('backup.imported') });
    }
  }

  async function importBackup() {
    const result = await runWhenAllowed('import', actions.pickBackup);
    const { backup } = result;
    if (result.error) {
      showImportError(result);
    } else if (backup && (await presentOverlay(ImportDialog, { backup }))) {
      await replaceData(backup);
    }
  }

  return { busyCommand, exportBackup, importBackup };
}
