import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useTextField } from '../../../components/forms/useTextField';
import { Dialog } from '../../../components/overlays/Dialog';
import { TextField } from '../../../components/forms/TextField';

/** Closes with true once the user has typed the word, in any letter case. */
export const EraseDialog = ({ onClose }) => {
  const { t } = useTranslation();
  const { text, setError, fieldProps } = useTextField();
  const word = t('erase.word');
  const isMatch = text.trim().toUpperCase() === word;

  const submitText = () =>
    isMatch ? onClose(true) : setError(t('erase.mismatch', { word }));

  return (
    <Dialog
      icon={faTrash}
      tone="danger"
      title={t('erase.title')}
      message={t('erase.message')}
      onDismiss={onClose}
      buttons={
        <>
          <Button
            label={t('erase.confirm')}
            tone="danger"
            disabled={!isMatch}
            onPress={submitText}
          />
          <Button
            label={t('common.cancel')}
            variant="neutral"
            onPress={() => onClose(false)}
          />
        </>
      }
    >
      <TextField
        label={t('erase.label', { word })}
        {...fieldProps}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submitText}
      />
    </Dialog>
  );
};
