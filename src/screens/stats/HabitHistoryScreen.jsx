import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGoBackWhen } from '../../components/navigation/useGoBackWhen';
import { IconButton } from '../../components/IconButton';
import { PageHeader } from '../../components/layout/PageHeader';
import { Screen } from '../../components/layout/Screen';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useScreenData } from '../../context/useScreenData';
import { getCheckedDates } from '../../domain/habits/checkIndex';
import { hasHabitHistory } from '../../domain/habits/schedule';
import { computeHabitHistory } from '../../domain/statistics/computeHabitHistory';
import { findById } from '../../utils/collections';
import { toLocalInstant } from '../../utils/dates';
import { MonthCard } from './habit/MonthCard';
import { StreakCard } from './habit/StreakCard';
import { WeekdayCard } from './habit/WeekdayCard';

export const HabitHistoryScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { taskId } = route.params;
  const { tasks, habitChecks, settings, today } = useScreenData(
    'tasks',
    'habitChecks',
    'settings',
    'today',
  );
  const habit = findById(tasks, taskId);
  const checkedDates = getCheckedDates(habitChecks, taskId);
  const hasHistory =
    habit !== undefined && hasHabitHistory(habit, checkedDates);
  useGoBackWhen(!hasHistory);

  if (!hasHistory) {
    return <Screen />;
  }

  const history = computeHabitHistory(habit, habitChecks, {
    now: toLocalInstant(today, '12:00'),
    weekStart: settings.weekStart,
  });
  const editButton = (
    <IconButton
      icon={faPen}
      label={t('habitHistory.edit')}
      onPress={() => navigation.navigate('TaskEditor', { taskId })}
    />
  );

  return (
    <ScrollScreen
      header={<PageHeader title={habit.title} accessory={editButton} />}
    >
      <View className="gap-3">
        <StreakCard habit={habit} history={history} />
        <MonthCard key={taskId} habit={habit} checkedDates={checkedDates} />
        {history.completionRate !== null && (
          <WeekdayCard taskId={taskId} history={history} />
        )}
      </View>
    </ScrollScreen>
  );
};
