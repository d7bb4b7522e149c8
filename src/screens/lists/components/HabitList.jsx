import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useHasLargeText } from '../../../components/layout/useHasLargeText';
import { useScrollProps } from '../../../components/layout/useScrollProps';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { describeHabitState } from '../../../components/tasks/describeTask';
import { TaskSectionHeader } from '../../../components/tasks/TaskSectionHeader';
import { useTaskCommands } from '../../../components/tasks/useTaskCommands';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { useScreenData } from '../../../context/useScreenData';
import { getCheckedDates } from '../../../domain/habits/checkIndex';
import { listRecentHabitDays } from '../../../domain/habits/days';
import { computeCurrentStreak } from '../../../domain/habits/streaks';
import { HabitCard } from './HabitCard';

const InactiveHabitRow = ({ habit, onOpen, onResume }) => {
  const { t } = useTranslation();
  const formatOptions = useFormatOptions();
  const hasLargeText = useHasLargeText();
  const { icon, text } = describeHabitState(habit, { formatOptions, t });
  return (
    <View className={hasLargeText ? 'items-end' : 'flex-row items-center'}>
      <ListRow
        icon={icon}
        label={habit.title}
        aria-label={`${habit.title}, ${text}`}
        hasChevron={false}
        className={hasLargeText ? 'w-full' : 'flex-1'}
        onPress={() => onOpen(habit)}
      />
      <Button
        label={t('habitList.resume')}
        aria-label={t('habitList.resumeHabit', { title: habit.title })}
        variant="plain"
        size="small"
        onPress={() => onResume(habit)}
      />
    </View>
  );
};

/** A card for each active habit, then a row for each paused or finished one. */
export const HabitList = ({ ref, sections, header, emptyState }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { habitChecks, today } = useScreenData('habitChecks', 'today');
  const { setHabitDay, resumeHabit } = useTaskCommands();
  const scrollProps = useScrollProps();
  const findSection = kind => sections.find(section => section.kind === kind);
  const activeSection = findSection('activeHabits');
  const inactiveSection = findSection('inactiveHabits');
  const openHistory = useCallback(
    habit => navigation.navigate('HabitHistory', { taskId: habit.id }),
    [navigation],
  );

  const renderItem = ({ item: habit }) => {
    const checkedDates = getCheckedDates(habitChecks, habit.id);
    const days = listRecentHabitDays(habit, checkedDates, today);
    return (
      <HabitCard
        habit={habit}
        streak={computeCurrentStreak(habit, checkedDates, today)}
        firstDate={days[0].date}
        dayStatuses={days.map(day => day.status)}
        onOpen={openHistory}
        onSetDay={setHabitDay}
      />
    );
  };

  const footer = (
    <>
      {activeSection && (
        <AppText
          variant="caption"
          tone="foreground-muted"
          className="px-1 pt-3 text-center"
        >
          {t('habitList.hint')}
        </AppText>
      )}
      {inactiveSection && (
        <>
          <TaskSectionHeader section={inactiveSection} />
          <RowGroup>
            {inactiveSection.tasks.map(habit => (
              <InactiveHabitRow
                key={habit.id}
                habit={habit}
                onOpen={openHistory}
                onResume={resumeHabit}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );

  return (
    <FlatList
      ref={ref}
      data={activeSection?.tasks}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={inactiveSection ? null : emptyState}
      ListFooterComponent={footer}
      // On Android, clipping takes the focus from the entry bar in the header.
      removeClippedSubviews={false}
      {...scrollProps}
    />
  );
};
