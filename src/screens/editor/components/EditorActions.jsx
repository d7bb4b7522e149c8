import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { useAppState } from '../../../context/StoreContext';
import { sumTaskFocusSeconds } from '../../../domain/focus/totals';
import { isActiveHabit, isHabit } from '../../../domain/habits/schedule';
import { formatDuration } from '../../../utils/formatting';

export const EditorActions = ({ task, draft, isValid, commands }) => {
  const { t } = useTranslation();
  const today = useAppState(state => state.today);
  const focusSessions = useAppState(state => state.focusSessions);
  const focusSeconds = useMemo(
    () => sumTaskFocusSeconds(focusSessions, task.id),
    [focusSessions, task.id],
  );
  const isActive = isActiveHabit(draft, today);
  // Resume would remove a past end date that `draft` has only just been given.
  const isEnding = isActiveHabit(task, today) && !isActive;

  return (
    <View className="gap-1 pt-3">
      <Button
        icon={faPlay}
        label={t('editor.startFocus')}
        detail={
          focusSeconds > 0 &&
          t('editor.focusTotal', { duration: formatDuration(focusSeconds) })
        }
        variant="tinted"
        tone="focus"
        disabled={!isValid}
        onPress={commands.saveAndStartFocus}
      />
      <View className="flex-row flex-wrap justify-center">
        {isHabit(task) && isHabit(draft) && !isEnding && (
          <Button
            icon={isActive ? faPause : faRotateRight}
            label={t(isActive ? 'editor.pause' : 'editor.resume')}
            variant="plain"
            tone={isActive ? 'foreground-muted' : 'primary'}
            size="small"
            disabled={!isValid}
            onPress={isActive ? commands.saveAndPause : commands.saveAndResume}
          />
        )}
        <Button
          icon={faTrash}
          label={t('common.delete')}
          variant="plain"
          tone="danger"
          size="small"
          onPress={commands.deleteAndClose}
        />
      </View>
    </View>
  );
};
