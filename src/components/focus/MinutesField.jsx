import { useTranslation } from 'react-i18next';
import { TextField } from '../forms/TextField';

/** The typed length of a session. */
export const MinutesField = props => {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('focus.customLabel')}
      inputMode="numeric"
      selectTextOnFocus
      submitBehavior="submit"
      {...props}
    />
  );
};
