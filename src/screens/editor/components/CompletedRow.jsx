import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { CheckCircle } from '../../../components/tasks/CheckCircle';
import { useTaskCommands } from '../../../components/tasks/useTaskCommands';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { getTimestampDate } from '../../../utils/dates';
import { formatInlineDate } from '../../../utils/formatting';

export const CompletedRow = ({ task }) => {
  const { t } = useTranslation();
  const { toggleTask } = useTaskCommands();
  const formatOptions = useFormatOptions();
  const date = formatInlineDate(
    getTimestampDate(task.completedAt),
    formatOptions,
  );
  return (
    <Card className="mt-3">
      <ListRow
        leading={<CheckCircle isChecked />}
        label={t('editor.completed', { date })}
        value={t('editor.reopen')}
        hasChevron={false}
        onPress={() => toggleTask(task)}
      />
    </Card>
  );
};
