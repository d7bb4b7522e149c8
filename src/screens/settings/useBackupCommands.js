import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/hooks/useConfirm';
import { useFeatureGate } from '../../components/hooks/useFeatureGate';
import { usePresentOverlay } from '../../context/OverlayContext';
import { useAppStore } from '../../context/StoreContext';
import { useShowToast } from '../../context/ToastContext';
import { isFeatureAllowed } from '../../domain/premium/limits';
import { ImportDialog } from './components/ImportDialog';
import { describeBackupError } from './describeBackupError';

// iOS presents no share sheet or picker while the paywall is still sliding out.
const PAYWALL_DISMISSAL_MS = 600;

function waitForDuration(durationMs) {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/** The first callback runs before the pending render is painted, the second after. */
function waitForPaint() {
  return new Promise(resolve =>
    requestAnimationFrame(() => requestAnimationFrame(resolve)),
  );
}

/** `busyCommand` is 'export', 'import' or null. */
export function useBackupCommands() {
  const { t } = useTranslation();
  const { actions, getState } = useAppStore();
  const requestFeature = useFeatureGate();
  const presentOverlay = usePresentOverlay();
  const askConfirmation = useConfirm();
  const showToast = useShowToast();
  const [busyCommand, setBusyCommand] = useState(null);

  /** `runAction` can block the thread for a second, so the spinner goes first. */
  async function runWhileBusy(command, runAction, waitForUi = waitForPaint) {
    setBusyCommand(command);
    await waitForUi();
    const result = await runAction();
    setBusyCommand(null);
    return result;
  }

  /** Resolves to an empty result when the user leaves the paywall without Premium. */
  async function runWhenAllowed(command, runAction) {
    if (isFeatureAllowed('backup', getState())) {
      return runWhileBusy(command, runAction);
    }
    return (await requestFeature('backup'))
      ? runWhileBusy(command, runAction, () =>
          waitForDuration(PAYWALL_DISMISSAL_MS),
        )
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
