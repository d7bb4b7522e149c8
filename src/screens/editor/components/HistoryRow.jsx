import { faFire } from '@fortawesome/free-solid-svg-icons/faFire';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { useAppState } from '../../../context/StoreContext';
import { isHabit } from '../../../domain/habits/schedule';
import { computeCurrentStreak } from '../../../domain/habits/streaks';

export const HistoryRow = ({ task, checkedDates, ...rowProps }) => {
  const { t } = useTranslation();
  const today = useAppState(state => state.today);
  const streak = isHabit(task)
    ? computeCurrentStreak(task, checkedDates, today)
    : 0;
  return (
    <ListRow
      icon={faFire}
      iconTone="streak"
      label={t('editor.history')}
      value={streak > 0 ? t('editor.streak', { count: streak }) : undefined}
      {...rowProps}
    />
  );
};
