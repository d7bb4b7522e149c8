import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './useConfirm';

/** Returns a function that resolves to true when unsaved edits may be dropped. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const askConfirmation = useConfirm();
  return useCallback(
    () =>
      askConfirmation({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        tone: 'danger',
      }),
    [askConfirmation, t],
  );
}
