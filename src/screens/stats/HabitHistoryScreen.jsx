import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGoBackWhen } from '../../components/hooks/useGoBackWhen';
import { IconButton } from '../../components/IconButton';
import { PageHeader } from '../../components/PageHeader';
import { Screen } from '../../components/Screen';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useScreenData } from '../../context/useScreenData';
import { isHabit } from '../../domain/habits/schedule';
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
  const [pageIndex, setPageIndex] = useState(0);
  const habit = findById(tasks, taskId);
  const hasHabit = habit !== undefined && isHabit(habit);
  useGoBackWhen(!hasHabit);

  if (!hasHabit) {
    return <Screen />;
  }

  const history = computeHabitHistory(habit, habitChecks, {
    pageIndex,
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
      <View className="gap-3 pt-1">
        <StreakCard habit={habit} history={history} />
        <MonthCard
          calendar={history.calendar}
          pageIndex={pageIndex}
          onChangePage={setPageIndex}
        />
        <WeekdayCard taskId={taskId} history={history} />
      </View>
    </ScrollScreen>
  );
};
