import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Dialog } from './Dialog';

/** Without `confirmLabel` it is a notice with one OK button. */
export const ConfirmDialog = ({
  confirmLabel,
  cancelLabel,
  tone,
  onClose,
  ...dialogProps
}) => {
  const { t } = useTranslation();
  return (
    <Dialog
      tone={tone}
      onDismiss={onClose}
      {...dialogProps}
      buttons={
        <>
          <Button
            label={confirmLabel ?? t('common.ok')}
            tone={confirmLabel && tone === 'danger' ? 'danger' : 'primary'}
            onPress={() => onClose(true)}
          />
          {confirmLabel && (
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="neutral"
              onPress={() => onClose(false)}
            />
          )}
        </>
      }
    />
  );
};
