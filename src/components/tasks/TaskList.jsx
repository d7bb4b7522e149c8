import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { DURATIONS_MS } from '../../constants/tokens';
import { useScreenData } from '../../context/useScreenData';
import { getCheckedDates } from '../../domain/habits/checkIndex';
import { isHabit } from '../../domain/habits/schedule';
import { computeCurrentStreak } from '../../domain/habits/streaks';
import { canToggleTask, isTaskChecked } from '../../domain/tasks/filters';
import { findById } from '../../utils/collections';
import { useScrollProps } from '../hooks/useScrollProps';
import { TaskRow } from './TaskRow';
import { TaskSectionHeader } from './TaskSectionHeader';
import { useListItems } from './useListItems';
import { useTaskCommands } from './useTaskCommands';

const ROW_TRANSITION = LinearTransition.duration(DURATIONS_MS.sheet);

function getCheckState({ task, isToggled = false }, habitChecks, today) {
  return {
    isChecked: isTaskChecked(task, habitChecks, today) !== isToggled,
    canCheck: canToggleTask(task, habitChecks, today),
    streak: isHabit(task)
      ? computeCurrentStreak(task, getCheckedDates(habitChecks, task.id), today)
      : 0,
  };
}

function useRowCommands(rowRouteName, holdToggledRow) {
  const navigation = useNavigation();
  const commands = useTaskCommands();
  return useMemo(
    () => ({
      ...commands,
      openTask(task) {
        Keyboard.dismiss();
        navigation.navigate(rowRouteName, { taskId: task.id });
      },
      toggleTask(task) {
        if (commands.toggleTask(task) && !isHabit(task)) {
          holdToggledRow(task.id);
        }
      },
    }),
    [commands, holdToggledRow, navigation, rowRouteName],
  );
}

/** The virtualised list behind Today and every list. A row opens `rowRouteName`. */
export const TaskList = ({
  ref,
  sections,
  header,
  emptyState,
  showsDate = false,
  showsCategory = true,
  rowRouteName = 'TaskEditor',
}) => {
  const { habitChecks, categories, today } = useScreenData(
    'habitChecks',
    'categories',
    'today',
  );
  const { items, holdToggledRow } = useListItems(sections);
  const commands = useRowCommands(rowRouteName, holdToggledRow);
  const scrollProps = useScrollProps();

  const renderItem = ({ item }) =>
    item.section ? (
      <TaskSectionHeader section={item.section} habitChecks={habitChecks} />
    ) : (
      <TaskRow
        task={item.task}
        category={
          showsCategory ? findById(categories, item.task.categoryId) : undefined
        }
        isFirst={item.isFirst}
        isLast={item.isLast}
        showsDate={showsDate}
        commands={commands}
        {...getCheckState(item, habitChecks, today)}
      />
    );

  return (
    <Animated.FlatList
      ref={ref}
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      itemLayoutAnimation={ROW_TRANSITION}
      initialNumToRender={14}
      windowSize={7}
      // On Android, clipping takes the focus from the entry bar in the header.
      removeClippedSubviews={false}
      {...scrollProps}
    />
  );
};
