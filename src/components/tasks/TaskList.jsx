import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { DURATIONS_MS } from '../../constants/tokens';
import { useServices } from '../../context/ServicesContext';
import { useScreenData } from '../../context/useScreenData';
import { getCheckedDates } from '../../domain/habits/checkIndex';
import { listRecentHabitDays } from '../../domain/habits/days';
import { isHabit } from '../../domain/habits/schedule';
import { computeCurrentStreak } from '../../domain/habits/streaks';
import { canReminderFire } from '../../domain/reminders/canReminderFire';
import {
  canToggleTask,
  getRowStatus,
  isLate,
} from '../../domain/tasks/filters';
import { findById } from '../../utils/collections';
import { getLocalDate } from '../../utils/dates';
import { useScrollProps } from '../layout/useScrollProps';
import { TaskRow } from './TaskRow';
import { TaskSectionHeader } from './TaskSectionHeader';
import { useCurrentMinute } from './useCurrentMinute';
import { useListItems } from './useListItems';
import { useTaskCommands } from './useTaskCommands';

const ROW_TRANSITION = LinearTransition.duration(DURATIONS_MS.sheet);

// The first section header already has this padding.
const styles = StyleSheet.create({ withoutHeader: { paddingTop: 0 } });

function getRowState(task, data, now) {
  const { habitChecks, today } = data;
  return {
    status: getRowStatus(task, habitChecks, today),
    canCheck: canToggleTask(task, habitChecks, today),
    isLate: isLate(task, habitChecks, now),
    isReminded: canReminderFire(task, data, now),
  };
}

function getHabitState(habit, { habitChecks, today }, showsWeek) {
  const checkedDates = getCheckedDates(habitChecks, habit.id);
  return {
    streak: computeCurrentStreak(habit, checkedDates, today),
    dayStatuses: showsWeek
      ? listRecentHabitDays(habit, checkedDates, today).map(day => day.status)
      : undefined,
  };
}

function useRowCommands(freezeWithToggledTask) {
  const { clock } = useServices();
  const navigation = useNavigation();
  const commands = useTaskCommands();
  return useMemo(
    () => ({
      ...commands,
      openTask(task) {
        Keyboard.dismiss();
        navigation.navigate('TaskEditor', { taskId: task.id });
      },
      toggleTask(task) {
        if (commands.toggleTask(task) && !isHabit(task)) {
          freezeWithToggledTask(task.id);
        }
      },
      setHabitToday: (habit, status) =>
        commands.setHabitDay(habit, getLocalDate(clock.getNow()), status),
    }),
    [clock, commands, freezeWithToggledTask, navigation],
  );
}

/**
 * The virtualised list behind Today, the lists and search. A section may carry
 * its own `header` and `footer` elements. The words of `query` are highlighted.
 */
export const TaskList = ({
  ref,
  sections,
  header,
  emptyState,
  query,
  showsDate = false,
  showsCategory = true,
  showsWeek = false,
}) => {
  const data = useScreenData(
    'habitChecks',
    'categories',
    'settings',
    'notificationPermission',
    'today',
  );
  const now = useCurrentMinute();
  const { items, freezeWithToggledTask } = useListItems(sections);
  const commands = useRowCommands(freezeWithToggledTask);
  const scrollProps = useScrollProps();

  const renderItem = ({ item }) => {
    const { element, section, task } = item;
    if (!task) {
      return element ?? <TaskSectionHeader section={section} />;
    }
    return (
      <TaskRow
        task={task}
        category={showsCategory && findById(data.categories, task.categoryId)}
        isFirst={item.isFirst}
        isLast={item.isLast}
        query={query}
        showsDate={showsDate}
        commands={commands}
        {...getRowState(task, data, now)}
        {...(isHabit(task) && getHabitState(task, data, showsWeek))}
        {...(item.status && { status: item.status })}
      />
    );
  };

  return (
    <Animated.FlatList
      ref={ref}
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      itemLayoutAnimation={ROW_TRANSITION}
      initialNumToRender={14}
      // A search mounts its rows again at each keystroke, so it mounts fewer.
      windowSize={query ? 3 : 7}
      // On Android, clipping takes the focus from the entry bar in the header.
      removeClippedSubviews={false}
      {...scrollProps}
      contentContainerStyle={[
        scrollProps.contentContainerStyle,
        !header && styles.withoutHeader,
      ]}
    />
  );
};
