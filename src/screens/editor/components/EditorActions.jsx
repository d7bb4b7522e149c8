import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';

export const EditorActions = ({ canStartFocus, onStartFocus, onDelete }) => {
  const { t } = useTranslation();
  return (
    <View className="mt-5 flex-row flex-wrap gap-2.5">
      <Button
        icon={faPlay}
        label={t('editor.startFocus')}
        variant="tinted"
        tone="focus"
        className="grow"
        disabled={!canStartFocus}
        onPress={onStartFocus}
      />
      <Button
        icon={faTrash}
        label={t('common.delete')}
        variant="tinted"
        tone="danger"
        className="grow"
        onPress={onDelete}
      />
    </View>
  );
};
