import { useTranslation } from 'react-i18next';
import { useFormatOptions } from '../../context/useFormatOptions';
import { useScreenData } from '../../context/useScreenData';
import { countHabitProgress } from '../../domain/tasks/countTasks';
import { formatCount, formatRelativeDate } from '../../utils/formatting';
import { SectionHeader } from '../SectionHeader';

/** "3 left" for today's tasks, "1 of 3" for the habits planned today, or else the row count. */
export function useSectionCount({ kind, tasks }) {
  const { t } = useTranslation();
  const { habitChecks, today } = useScreenData('habitChecks', 'today');
  if (kind === 'today') {
    return t('sections.left', { count: tasks.length });
  }
  const progress =
    kind === 'habits' ? countHabitProgress(tasks, habitChecks, today) : null;
  return progress?.plannedCount > 0
    ? t('sections.checkedOf', progress)
    : formatCount(tasks.length);
}

export const TaskSectionHeader = ({ section }) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const { kind, date } = section;
  return (
    <SectionHeader
      title={
        date ? formatRelativeDate(date, formatOptions) : t(`sections.${kind}`)
      }
      tone={kind === 'overdue' ? 'danger' : undefined}
      detail={useSectionCount(section)}
    />
  );
};
