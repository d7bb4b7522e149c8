import { useTranslation } from 'react-i18next';
import { Legend } from '../charts/Legend';

const SWATCH_BY_STATUS = {
  done: 'primary',
  missed: 'muted',
  pending: 'outlined',
  unscheduled: 'dashed',
};

export const HabitLegend = ({ statuses }) => {
  const { t } = useTranslation();
  const items = statuses.map(status => ({
    swatch: SWATCH_BY_STATUS[status],
    label: t(`stats.habits.statuses.${status}`),
  }));
  return <Legend items={items} />;
};
