import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, MAX_FONT_SCALES } from '../../../components/AppText';
import { AppTextInput } from '../../../components/forms/AppTextInput';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/forms/FieldError';
import { useTaskErrorMessage } from '../../../components/tasks/useTaskErrorMessage';
import { CheckCircle } from '../../../components/tasks/CheckCircle';
import { Touchable } from '../../../components/Touchable';
import { useAppState } from '../../../context/StoreContext';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { isHabit } from '../../../domain/habits/schedule';
import { canToggleTask, isTaskChecked } from '../../../domain/tasks/filters';
import { findTaskError } from '../../../domain/tasks/task';
import { getTimestampDate } from '../../../utils/dates';
import { formatInlineDate } from '../../../utils/formatting';

/** The check circle, the title and the notes. */
export const TitleCard = ({ editor, onToggle }) => {
  const { t } = useTranslation();
  const { task, changes, draft, editFields } = editor;
  const formatOptions = useFormatOptions();
  const { today } = formatOptions;
  const habitChecks = useAppState(state => state.habitChecks);
  const error = findTaskError(draft);
  const errorMessage = useTaskErrorMessage(draft);
  const isChecked = isTaskChecked(draft, habitChecks, today);

  return (
    <Card className="flex-row items-start pb-1 pr-4">
      <Touchable
        role="checkbox"
        aria-label={t(isHabit(draft) ? 'editor.doneToday' : 'editor.done')}
        aria-checked={isChecked}
        disabled={error !== null || !canToggleTask(draft, habitChecks, today)}
        className="h-row w-indent items-center justify-center pl-1"
        onPress={onToggle}
      >
        <CheckCircle isChecked={isChecked} priority={draft.priority} />
      </Touchable>
      <View className="flex-1">
        <AppTextInput
          multiline
          label={t('editor.title')}
          placeholder={t('editor.title')}
          value={changes.title ?? task.title}
          // A valid title shows whole; a longer one scrolls, to keep its error in view.
          className={`pb-1 pt-3.5 text-headline font-bold ${error === 'titleTooLong' ? 'max-h-56' : ''}`}
          maxFontSizeMultiplier={MAX_FONT_SCALES.headline}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          onChangeText={title => editFields({ title })}
        />
        <FieldError message={error?.startsWith('title') && errorMessage} />
        <AppTextInput
          multiline
          label={t('editor.notes')}
          placeholder={t('editor.notes')}
          value={changes.notes ?? task.notes ?? ''}
          className="max-h-40 pb-3 pt-1 text-section"
          textAlignVertical="top"
          onChangeText={notes => editFields({ notes })}
        />
        {task.status === 'done' && (
          <AppText variant="label" tone="primary" className="pb-3">
            {t('editor.completed', {
              date: formatInlineDate(
                getTimestampDate(task.completedAt),
                formatOptions,
              ),
            })}
          </AppText>
        )}
      </View>
    </Card>
  );
};
