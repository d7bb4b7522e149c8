import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePresentOverlay } from '../../context/OverlayContext';
import { useActions, useAppState } from '../../context/StoreContext';
import { useShowToast, useToastCommands } from '../../context/ToastContext';
import { RecoveryDialog } from './RecoveryDialog';
import { useExactAlarmNotice } from './useExactAlarmNotice';

function describeFailure(t, { kind, cause }) {
  if (kind !== 'invalidValue') {
    return t(`errors.${kind}`);
  }
  const field = t([`backup.fields.${cause.fieldName}`, 'backup.fields.other']);
  return t('invalidValue', { field });
}

function useFailureNotice() {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const failure = useAppState(state => state.failure);
  useEffect(() => {
    if (failure) {
      showToast({ message: describeFailure(t, failure), isError: true });
    }
  }, [failure, showToast, t]);
}

function useRecoveryNotice() {
  const presentOverlay = usePresentOverlay();
  const { acknowledgeRecovery } = useActions();
  const notice = useAppState(state => state.recoveryNotice);
  useEffect(() => {
    // Only OK closes it, so a tapped notification cannot hide it unread.
    const showNotice = () =>
      presentOverlay(RecoveryDialog, { notice }).then(isRead =>
        isRead ? acknowledgeRecovery() : showNotice(),
      );
    if (Object.keys(notice).length > 0) {
      showNotice();
    }
  }, [acknowledgeRecovery, notice, presentOverlay]);
}

/** An import or an erase expires every Undo, so none stays on offer. */
function useUndoExpiry() {
  const { clearUndoStack } = useToastCommands();
  const replacementCount = useAppState(state => state.replacementCount);
  useEffect(() => {
    clearUndoStack();
  }, [clearUndoStack, replacementCount]);
}

/** Shows the store's `failure`, `recoveryNotice` and `needsExactAlarms` on any screen. */
export const AppNotices = () => {
  useFailureNotice();
  useRecoveryNotice();
  useUndoExpiry();
  useExactAlarmNotice();
  return null;
};
