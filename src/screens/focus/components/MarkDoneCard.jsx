import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { CheckCircle } from '../../../components/tasks/CheckCircle';
import { useTaskCommands } from '../../../components/tasks/useTaskCommands';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { useScreenData } from '../../../context/useScreenData';
import { canSetHabitDay } from '../../../domain/habits/days';
import { isHabit } from '../../../domain/habits/schedule';
import { isTaskChecked } from '../../../domain/tasks/filters';
import { formatInlineDate } from '../../../utils/formatting';

/** Completes a one-off `task`, or checks a habit on `date` if that day can be set. */
export const MarkDoneCard = ({ task, date }) => {
  const { t } = useTranslation();
  const { toggleTask, setHabitDay } = useTaskCommands();
  const formatOptions = useFormatOptions();
  const { habitChecks, today } = useScreenData('habitChecks', 'today');
  if (isHabit(task) && !canSetHabitDay(task, date, today)) {
    return null;
  }

  const isChecked = isTaskChecked(task, habitChecks, date);
  const caption = t(isChecked ? 'focus.markedDone' : 'focus.markDone', {
    context: isHabit(task) && date !== today ? 'earlier' : undefined,
    date: formatInlineDate(date, formatOptions),
  });
  const toggleDone = () =>
    isHabit(task)
      ? setHabitDay(task, date, isChecked ? 'none' : 'done')
      : toggleTask(task);

  return (
    <Card>
      <ListRow
        role="checkbox"
        aria-checked={isChecked}
        leading={<CheckCircle isChecked={isChecked} />}
        label={task.title}
        caption={caption}
        hasChevron={false}
        onPress={toggleDone}
      />
    </Card>
  );
};
