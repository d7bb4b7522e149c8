import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useTranslation } from 'react-i18next';
import { isHabit } from '../../domain/habits/schedule';
import { Button } from '../Button';
import { Dialog } from '../overlays/Dialog';

function getTaskKind(task) {
  if (task.recurrence) {
    return 'series';
  }
  return isHabit(task) ? 'habit' : 'task';
}

/**
 * Names the records that are deleted with `task`. Closes with 'delete', with 'skip'
 * for one occurrence of a series, or with undefined.
 */
export const DeleteTaskDialog = ({ task, checkCount, onClose }) => {
  const { t } = useTranslation();
  const kind = getTaskKind(task);
  const isSeries = kind === 'series';
  const sentences = [
    t(isSeries ? 'deleteTask.seriesMessage' : 'deleteTask.message', {
      title: task.title,
    }),
    task.status === 'done' && t('deleteTask.completion'),
    checkCount > 0 &&
      t(isSeries ? 'deleteTask.seriesChecks' : 'deleteTask.checks', {
        count: checkCount,
      }),
  ];
  return (
    <Dialog
      icon={isSeries ? faRepeat : faTrash}
      tone={isSeries ? 'primary' : 'danger'}
      title={t(`deleteTask.titles.${kind}`)}
      message={sentences.filter(Boolean).join(' ')}
      onDismiss={onClose}
      buttons={
        <>
          {isSeries && (
            <Button
              label={t('deleteTask.skip')}
              onPress={() => onClose('skip')}
            />
          )}
          <Button
            label={t(isSeries ? 'deleteTask.endSeries' : 'common.delete')}
            variant={isSeries ? 'tinted' : 'filled'}
            tone="danger"
            onPress={() => onClose('delete')}
          />
          <Button
            label={t('common.cancel')}
            variant="neutral"
            onPress={() => onClose()}
          />
        </>
      }
    />
  );
};
