import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { CheckCircle } from '../../../components/tasks/CheckCircle';
import { useTaskCommands } from '../../../components/tasks/useTaskCommands';
import { useScreenData } from '../../../context/useScreenData';
import { canToggleTask, isTaskChecked } from '../../../domain/tasks/filters';

/** Ticks the linked task. A habit that is not scheduled today has no card. */
export const MarkDoneCard = ({ task }) => {
  const { t } = useTranslation();
  const { toggleTask } = useTaskCommands();
  const { habitChecks, today } = useScreenData('habitChecks', 'today');
  if (!canToggleTask(task, habitChecks, today)) {
    return null;
  }

  const isChecked = isTaskChecked(task, habitChecks, today);
  return (
    <Card>
      <ListRow
        role="checkbox"
        aria-checked={isChecked}
        leading={<CheckCircle isChecked={isChecked} />}
        label={task.title}
        caption={t(isChecked ? 'focus.markedDone' : 'focus.markDone')}
        hasChevron={false}
        onPress={() => toggleTask(task)}
      />
    </Card>
  );
};
