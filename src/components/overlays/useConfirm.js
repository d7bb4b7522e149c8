import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { usePresentOverlay } from '../../context/OverlayContext';
import { ConfirmDialog } from './ConfirmDialog';

/**
 * Returns `askConfirmation(props)`, which shows a ConfirmDialog. It resolves to
 * true or false for its two buttons, and undefined when it is dismissed.
 */
export function useConfirm() {
  const presentOverlay = usePresentOverlay();
  return useCallback(
    props => presentOverlay(ConfirmDialog, props),
    [presentOverlay],
  );
}

/** Returns a function that resolves to true when unsaved edits may be dropped. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const askConfirmation = useConfirm();
  return useCallback(
    () =>
      askConfirmation({
        icon: faPen,
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        tone: 'danger',
      }),
    [askConfirmation, t],
  );
}
