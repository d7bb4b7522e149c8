import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useActions, useAppState } from '../context/StoreContext';
import { useShowToast } from '../context/ToastContext';
import { useConfirm } from './hooks/useConfirm';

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
  const { t } = useTranslation();
  const askConfirmation = useConfirm();
  const { acknowledgeRecovery } = useActions();
  const unreadableKeys = useAppState(state => state.unreadableKeys);
  useEffect(() => {
    const names = unreadableKeys
      .map(key => t(`recovery.keys.${key}`))
      .join(', ');
    // Only OK closes it, so a tapped notification cannot hide it unread.
    const showNotice = () =>
      askConfirmation({
        icon: faTriangleExclamation,
        tone: 'streak',
        title: t('recovery.title'),
        message: t('recovery.message', { names }),
      }).then(isRead => (isRead ? acknowledgeRecovery() : showNotice()));
    if (unreadableKeys.length > 0) {
      showNotice();
    }
  }, [acknowledgeRecovery, askConfirmation, t, unreadableKeys]);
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
