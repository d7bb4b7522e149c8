import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePresentOverlay } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { useActions, useAppState } from '../context/StoreContext';
import { useShowToast } from '../context/ToastContext';
import { useConfirm } from './hooks/useConfirm';
import { RecoveryDialog } from './RecoveryDialog';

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

function useExactAlarmNotice() {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const askConfirmation = useConfirm();
  const { updateSettings } = useActions();
  const isDue = useAppState(
    state => state.needsExactAlarms && !state.settings.exactAlarmsExplained,
  );
  useEffect(() => {
    if (!isDue) {
      return;
    }
    askConfirmation({
      icon: faClock,
      tone: 'focus',
      title: t('exactAlarms.title'),
      message: t('exactAlarms.message'),
      confirmLabel: t('exactAlarms.allow'),
      cancelLabel: t('common.notNow'),
    }).then(isAccepted => {
      updateSettings({ exactAlarmsExplained: true });
      if (isAccepted) {
        notifier.openExactAlarmSettings();
      }
    });
  }, [askConfirmation, isDue, notifier, t, updateSettings]);
}

/** Tells the user what the store reports, whichever screen is open. */
export const AppNotices = () => {
  useFailureNotice();
  useRecoveryNotice();
  useExactAlarmNotice();
  return null;
};
