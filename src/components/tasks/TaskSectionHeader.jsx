import { useTranslation } from 'react-i18next';
import { useFormatOptions } from '../../context/useFormatOptions';
import { isTaskChecked } from '../../domain/tasks/filters';
import { formatCount, formatRelativeDate } from '../../utils/formatting';
import { SectionHeader } from '../SectionHeader';

export const TaskSectionHeader = ({
  section: { kind, date, tasks },
  habitChecks,
}) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();

  function getDetail() {
    if (kind === 'today') {
      return t('sections.left', { count: tasks.length });
    }
    if (kind === 'habits' || kind === 'habitsToday') {
      const checked = tasks.filter(task =>
        isTaskChecked(task, habitChecks, formatOptions.today),
      ).length;
      return t('sections.checkedOf', { checked, total: tasks.length });
    }
    return formatCount(tasks.length);
  }

  return (
    <SectionHeader
      title={
        date ? formatRelativeDate(date, formatOptions) : t(`sections.${kind}`)
      }
      tone={kind === 'overdue' ? 'danger' : undefined}
      detail={getDetail()}
    />
  );
};
