import { faLink } from '@fortawesome/free-solid-svg-icons/faLink';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { useTaskPicker } from './useTaskPicker';

/** Shows the linked `task`, and opens the picker. */
export const LinkedTaskCard = ({ task, includesFinished, onPick }) => {
  const { t } = useTranslation();
  const pickTask = useTaskPicker({ task, includesFinished, onPick });
  return (
    <Card testID="linked-task">
      <ListRow
        icon={faLink}
        iconTone="focus"
        label={task?.title ?? t('focus.linkTask')}
        aria-label={task && t('focus.linkedTask', { title: task.title })}
        tone={task ? 'foreground' : 'foreground-muted'}
        onPress={pickTask}
      />
    </Card>
  );
};
