import { useTranslation } from 'react-i18next';
import { AppTextInput } from '../../../components/AppTextInput';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/FieldError';

export const TextFields = ({ title, notes, error, onChange }) => {
  const { t } = useTranslation();
  return (
    <Card className="px-4 py-2">
      <AppTextInput
        multiline
        label={t('editor.title')}
        placeholder={t('editor.title')}
        value={title}
        className="max-h-56 py-2 text-figure font-bold"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={text => onChange({ title: text })}
      />
      <FieldError message={error} />
      <AppTextInput
        multiline
        label={t('editor.notes')}
        placeholder={t('editor.notes')}
        value={notes}
        className="max-h-40 pb-3 pt-1 text-section"
        textAlignVertical="top"
        onChangeText={text => onChange({ notes: text })}
      />
    </Card>
  );
};
